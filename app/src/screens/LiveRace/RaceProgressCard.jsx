import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card, Metric, MetricRow, ProgressBar} from '../../components/index.js';
import {RecordingMap} from '../../components/recording/RecordingMap.jsx';
import {useMetricVariant} from '../../components/useMetricVariant.js';
import {formatHoursMinutes, formatScheduleTime} from '../../i18n/formatters.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';
import {ThemeContext, defineStyles, inverseTheme} from '../../theme/index.js';

/** The map and the totals of the whole race. */
export function RaceProgressCard({recording, plan, outlook: {stations, progressM, projectedS}}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {unitLabels, formatDistanceValue, formatElevationValue} = useUnitFormatters();
  const variant = useMetricVariant();
  const finish = stations.at(-1);
  const finishMs = finish.arrivalMs ?? finish.expectedMs;
  return (
    <Card>
      {(plan.course || recording.lastFix) && (
        <View style={styles.map}>
          <ThemeContext value={inverseTheme}>
            <RecordingMap
              line={plan.course}
              position={recording.lastFix}
              prefersFollowing={recording.details.isOffCourse && progressM > 0}
            />
          </ThemeContext>
        </View>
      )}
      <ProgressBar label={t('live.progress')} fraction={progressM / finish.distanceM} />
      <MetricRow>
        <Metric
          testID="live-distance"
          variant={variant}
          label={t('live.distance')}
          unit={unitLabels.distance}
          value={formatDistanceValue(progressM)}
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
          value={projectedS === null ? t('common.noValue') : formatHoursMinutes(projectedS)}
          hint={
            finishMs !== null &&
            t('live.projectedAt', {time: formatScheduleTime(plan.race, finishMs)})
          }
        />
      </MetricRow>
    </Card>
  );
}

const useStyles = defineStyles(({colors, radii, spacing}) => ({
  map: {
    marginTop: -spacing.lg,
    marginHorizontal: -spacing.lg,
    marginBottom: spacing.xs,
    borderTopLeftRadius: radii.md,
    borderTopRightRadius: radii.md,
    backgroundColor: colors.surfaceInverse,
    overflow: 'hidden',
  },
}));
