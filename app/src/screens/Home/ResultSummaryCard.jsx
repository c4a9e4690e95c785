import {useNavigation} from '@react-navigation/native';
import {classifyResult, getResultTotals} from '@ridgepace/shared';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useTranslation} from 'react-i18next';
import {useRaceTimes} from '../../data/prediction/useRaceTimes.js';
import {formatTimeDifference} from '../../i18n/analysis/analysisFormatters.js';
import {formatDuration} from '../../i18n/formatters.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';
import {Badge, Card, Column, Icon, Row, Text} from '../../components/index.js';

/** A result and its verdict, as one button that opens the analysis. `children` adds a finding. */
export function ResultSummaryCard({race, result, caption, children, testID}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatDistance} = useUnitFormatters();
  const times = useRaceTimes(race);
  const {isFinished, distanceM, elapsedS} = getResultTotals(race, result);
  const differenceS =
    isFinished && times.finishEstimate && elapsedS - times.finishEstimate.estimatedS;
  return (
    <Card testID={testID} onPress={() => navigation.navigate('Analysis', {raceId: race.id})}>
      <Column gap="xs">
        <Text variant="caption" color="textMuted">
          {caption}
        </Text>
        <Row isWrapping gap="sm" justify="space-between">
          <Text variant="title">
            {isFinished
              ? formatDuration(elapsedS)
              : t('results.dnfAt', {distance: formatDistance(distanceM)})}
          </Text>
          {differenceS ? (
            <Column>
              <Badge
                tone={differenceS < 0 ? 'accent' : 'neutral'}
                label={formatTimeDifference(differenceS)}
              />
            </Column>
          ) : null}
        </Row>
        {isFinished && (
          <Text variant="bodyStrong">
            {t(`analysis.verdicts.${classifyResult(result, times)}`)}
          </Text>
        )}
        {children}
      </Column>
      <Row gap="xs">
        <Text variant="bodyStrong" color="accent">
          {t('analysis.open')}
        </Text>
        <Icon icon={ChevronRight} color="accent" size={18} />
      </Row>
    </Card>
  );
}
