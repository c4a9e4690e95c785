import {useIsFocused} from '@react-navigation/native';
import Mountain from 'lucide-react-native/icons/mountain';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {
  Badge,
  Button,
  Card,
  Metric,
  Row,
  Section,
  Text,
  useAction,
} from '../../components/index.js';
import {useTerrainAbility} from '../../data/progress/useProgress.js';
import {classifyTimeRatio, formatDeviationPct} from '../../i18n/analysis/analysisFormatters.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';
import {EmptySectionCard} from './EmptySectionCard.jsx';

const ABILITY_TONES = {strength: 'accent', balanced: 'neutral', weakness: 'warning'};

function AbilityCard({name, slope: {verticalMPerH, ability, ratio}}) {
  const {t} = useTranslation();
  const {fontScale} = useWindowDimensions();
  const {formatElevationValue, unitLabels} = useUnitFormatters();
  return (
    <Card accessible testID={`ability-${name}`} style={{flexGrow: 1, flexBasis: 140 * fontScale}}>
      <Metric
        variant="title"
        label={t(`progress.ability.${name}`)}
        unit={t('progress.ability.unit', {unit: unitLabels.elevation})}
        value={formatElevationValue(verticalMPerH)}
      />
      <Badge tone={ABILITY_TONES[ability]} label={t(`progress.ability.${ability}`)} />
      <Text variant="caption" color="textMuted">
        {t(`progress.ability.${classifyTimeRatio(ratio)}`, {percent: formatDeviationPct(ratio)})}
      </Text>
    </Card>
  );
}

/** Renders nothing for a runner without a mountain run. */
export function AbilitySection() {
  const {t} = useTranslation();
  const {ability, downloadRuns} = useTerrainAbility(useIsFocused());
  const [readRuns, isReading] = useAction(downloadRuns);
  const {remoteRuns = [], ...slopesByName} = ability ?? {};
  const slopes = Object.entries(slopesByName).filter(([, slope]) => slope);
  if (slopes.length === 0 && remoteRuns.length === 0) return null;
  return (
    <Section title={t('progress.ability.title')}>
      {slopes.length > 0 ? (
        <>
          <Row isWrapping gap="sm" align="stretch">
            {slopes.map(([name, slope]) => (
              <AbilityCard key={name} name={name} slope={slope} />
            ))}
          </Row>
          <Text variant="caption" color="textMuted">
            {t('progress.ability.source', {count: slopes[0][1].recordingCount})}
          </Text>
        </>
      ) : (
        <EmptySectionCard
          icon={Mountain}
          message={t('progress.ability.empty', {count: remoteRuns.length})}
        >
          <Button
            isCompact
            variant="secondary"
            label={t('progress.ability.download')}
            isPending={isReading}
            onPress={readRuns}
          />
        </EmptySectionCard>
      )}
    </Section>
  );
}
