import {computeActivityEffortPace, computeActivityPace} from '@ridgepace/shared';
import {useTranslation} from 'react-i18next';
import {Column, MetricTile, MetricRow} from '../../components/index.js';
import {formatDuration, formatNumber} from '../../i18n/formatters.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';

export function ActivityMetrics({activity, hasHeartRateChart}) {
  const {t} = useTranslation();
  const {unitLabels, formatElevationValue, formatPaceValue} = useUnitFormatters();
  const {elapsedTimeS, isElevationUnknown, isLossEstimated, averageHeartRateBpm} = activity;
  const raceHint = activity.isRaceElevation && t('activities.metrics.fromRace');
  const effortPaceSPerKm = computeActivityEffortPace(activity);

  const renderElevation = (name, hint) => (
    <MetricTile
      label={t(`activities.metrics.${name}`)}
      unit={unitLabels.elevation}
      value={isElevationUnknown ? t('common.noValue') : formatElevationValue(activity[name])}
      hint={isElevationUnknown ? t('activities.metrics.unknown') : raceHint || hint}
    />
  );

  // A figure that the hero or the heart rate chart already shows is not repeated.
  const hasEffortPace = Math.round(effortPaceSPerKm) !== Math.round(computeActivityPace(activity));
  const hasStops = elapsedTimeS > activity.movingTimeS;
  const hasHeartRate = averageHeartRateBpm !== null && !hasHeartRateChart;
  const hasElevation = !(activity.isIndoor && activity.elevGainM === 0);
  const hasSecondRow = hasEffortPace || hasStops || hasHeartRate;
  if (!hasElevation && !hasSecondRow) return null;

  return (
    <Column gap="sm">
      {hasElevation && (
        <MetricRow gap="sm">
          {renderElevation('elevGainM')}
          {renderElevation('elevLossM', isLossEstimated && t('activities.metrics.estimated'))}
        </MetricRow>
      )}
      {hasSecondRow && (
        <MetricRow gap="sm">
          {hasEffortPace && (
            <MetricTile
              label={t('activities.metrics.effortPace')}
              unit={unitLabels.pace}
              value={formatPaceValue(effortPaceSPerKm)}
              hint={t('activities.metrics.effortPaceHint')}
            />
          )}
          {hasStops && (
            <MetricTile
              label={t('activities.metrics.elapsedTime')}
              value={formatDuration(elapsedTimeS)}
              hint={t('activities.metrics.elapsedTimeHint')}
            />
          )}
          {hasHeartRate && (
            <MetricTile
              label={t('activities.heartRate.title')}
              unit={t('activities.heartRate.unit')}
              value={formatNumber(averageHeartRateBpm)}
              hint={t('activities.heartRate.average')}
            />
          )}
        </MetricRow>
      )}
    </Column>
  );
}
