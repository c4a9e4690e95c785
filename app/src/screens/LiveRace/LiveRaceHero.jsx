import {useTranslation} from 'react-i18next';
import {Column, HeroCard, Metric, MetricRow, ProgressBar, Text} from '../../components/index.js';
import {RecordingClock} from '../../components/recording/RecordingClock.jsx';
import {RecordingMap} from '../../components/recording/RecordingMap.jsx';
import {useMetricVariant} from '../../components/useMetricVariant.js';
import {
  formatDurationWithUnits,
  formatHoursMinutes,
  formatScheduleTime,
  joinDetails,
} from '../../i18n/formatters.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';

const ON_PLAN_TOLERANCE_S = 60;

function PlanComparison({plan: {predictedS, estimatedS, goalS}, delayS}) {
  const {t} = useTranslation();
  const times = joinDetails([
    predictedS && t('live.predicted', {time: formatHoursMinutes(predictedS)}),
    estimatedS && t('live.estimate', {time: formatHoursMinutes(estimatedS)}),
    goalS && t('live.goal', {time: formatHoursMinutes(goalS)}),
  ]);
  const direction = delayS > 0 ? 'behind' : 'ahead';
  const pacing = Math.abs(delayS) < ON_PLAN_TOLERANCE_S ? 'onPlan' : direction;
  return (
    <Column gap="none">
      {delayS !== null && (
        <Text variant="subheading" color={pacing === 'behind' ? 'warning' : 'accent'}>
          {t(`live.pacing.${pacing}`, {duration: formatDurationWithUnits(delayS)})}
        </Text>
      )}
      <Text color="textMuted">{times || t('live.noPrediction')}</Text>
    </Column>
  );
}

export function LiveRaceHero({recording, plan, outlook}) {
  const {t} = useTranslation();
  const {unitLabels, formatDistanceValue, formatElevationValue} = useUnitFormatters();
  const variant = useMetricVariant();
  const {progress, isOffCourse} = recording.details;
  const finish = outlook.stops.at(-1);
  const hasProjection = outlook.projectedS !== null;
  return (
    <HeroCard
      artwork={
        <RecordingMap
          line={plan.course}
          position={recording.lastFix}
          prefersFollowing={isOffCourse && progress.progressM > 0}
        />
      }
    >
      <Column gap="none">
        <RecordingClock recording={recording} label={t('live.elapsed')} />
        <PlanComparison plan={plan} delayS={progress.progressM > 0 ? outlook.delayS : null} />
      </Column>
      <ProgressBar label={t('live.progress')} fraction={progress.progressM / finish.distanceM} />
      <MetricRow>
        <Metric
          testID="live-distance"
          variant={variant}
          label={t('live.distance')}
          unit={unitLabels.distance}
          value={formatDistanceValue(progress.progressM)}
          hint={t('live.toGo', {distance: formatDistanceValue(finish.remainingM)})}
        />
        <Metric
          variant={variant}
          label={t('live.climbLeft')}
          unit={unitLabels.elevation}
          value={formatElevationValue(finish.remainingGainM)}
          hint={t('live.ofTotal', {total: formatElevationValue(plan.profile.elevGainM)})}
        />
        <Metric
          testID="live-projection"
          variant={variant}
          label={t('live.projected')}
          value={hasProjection ? formatHoursMinutes(outlook.projectedS) : t('common.noValue')}
          hint={
            hasProjection &&
            t('live.projectedAt', {time: formatScheduleTime(plan.race, finish.timeMs)})
          }
        />
      </MetricRow>
    </HeroCard>
  );
}
