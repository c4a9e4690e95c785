import {useNavigation} from '@react-navigation/native';
import {computePredictionErrorPct, selectDistinctPlanS} from '@ridgepace/shared';
import Timer from 'lucide-react-native/icons/timer';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {DivergingBar} from '../../components/charts/DivergingBar.jsx';
import {Column, ListGroup, Row, Section, Text, Touchable} from '../../components/index.js';
import {PlanTimeLine} from '../../components/races/PlanTimeLine.jsx';
import {getDifferenceColor, prefixSign} from '../../i18n/analysis/analysisFormatters.js';
import {formatDate, formatDuration, formatNumber} from '../../i18n/formatters.js';
import {useTheme} from '../../theme/index.js';
import {EmptySectionCard} from './EmptySectionCard.jsx';

const COLLAPSED_RACE_COUNT = 5;
// The axis always spans this much on both sides, so that a small error looks small.
const MIN_AXIS_PCT = 15;

function RaceProgressRow({step, axisValues}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {spacing} = useTheme();
  const {race, finishS, predictedS} = step;
  const color = getDifferenceColor(finishS - predictedS);
  return (
    <Touchable
      testID="race-progress"
      style={{gap: spacing.sm, paddingVertical: spacing.lg}}
      onPress={() => navigation.navigate('Analysis', {raceId: race.id})}
    >
      <Text variant="bodyStrong">{race.name}</Text>
      <Row justify="space-between" align="baseline" style={{marginTop: -spacing.sm}}>
        <Text variant="caption" color="textMuted">
          {formatDate(race.date, 'medium')}
        </Text>
        <Text variant="subheading" color={color}>
          {prefixSign(
            finishS - predictedS,
            `${formatNumber(Math.abs(computePredictionErrorPct(step)), 1)}%`,
          )}
        </Text>
      </Row>
      <DivergingBar value={computePredictionErrorPct(step)} values={axisValues} />
      <Column gap="none">
        <Text variant="caption" color="textMuted">
          {t('progress.races.times', {
            predicted: formatDuration(predictedS),
            actual: formatDuration(finishS),
          })}
        </Text>
        <PlanTimeLine variant="caption" color="textMuted" plannedS={selectDistinctPlanS(step)} />
      </Column>
    </Touchable>
  );
}

/** Predicted against actual time for each calibration step, newest first. */
export function RaceProgressSection({steps}) {
  const {t} = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleSteps = steps.slice(isExpanded ? 0 : -COLLAPSED_RACE_COUNT).reverse();
  const axisPct = Math.max(
    MIN_AXIS_PCT,
    ...visibleSteps.map(step => Math.abs(computePredictionErrorPct(step))),
  );
  const showAll = {label: t('progress.races.showAll'), onPress: () => setIsExpanded(true)};
  return (
    <Section
      title={t('progress.races.title')}
      action={visibleSteps.length < steps.length && showAll}
    >
      {steps.length > 0 ? (
        <ListGroup>
          {visibleSteps.map(step => (
            <RaceProgressRow key={step.race.id} step={step} axisValues={[-axisPct, axisPct]} />
          ))}
        </ListGroup>
      ) : (
        <EmptySectionCard icon={Timer} message={t('progress.races.empty')} />
      )}
    </Section>
  );
}
