import {getScheduleWallClock} from '@ridgepace/shared';
import Timer from 'lucide-react-native/icons/timer';
import {useTranslation} from 'react-i18next';
import {Card, Column, Metric, MetricRow, Notice, Text} from '../../components/index.js';
import {useMetricVariant} from '../../components/useMetricVariant.js';
import {
  formatDate,
  formatDurationWithUnits,
  formatScheduleTime,
  splitClockTime,
} from '../../i18n/formatters.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';
import {getMarginTone} from './getMarginTone.js';
import {StationNotice} from './StationNotice.jsx';

function CutoffMargin({race, stop: {cutoffMs, marginS, stopS}}) {
  const {t} = useTranslation();
  const message = t(stopS > 0 ? 'live.cutoff.timeWithStop' : 'live.cutoff.time', {
    time: formatScheduleTime(race, cutoffMs),
    stop: formatDurationWithUnits(stopS),
  });
  if (marginS === null) return <Notice icon={Timer} message={message} />;
  return (
    <Notice
      icon={Timer}
      tone={getMarginTone(marginS)}
      title={t(marginS < 0 ? 'live.cutoff.late' : 'live.cutoff.inTime', {
        duration: formatDurationWithUnits(marginS),
      })}
      message={message}
    />
  );
}

/** The next checkpoint, or the finish, with the first cut-off from there on. */
export function NextStopCard({race, stops}) {
  const {t} = useTranslation();
  const {unitLabels, formatDistanceValue, formatElevationValue} = useUnitFormatters();
  const variant = useMetricVariant();
  const remainingStops = stops.filter(stop => !stop.isPassed && !stop.isDue);
  const [stop] = remainingStops;
  const cutoffStop = remainingStops.find(({cutoffMs}) => cutoffMs !== null);
  const arrival = stop.timeMs === null ? null : getScheduleWallClock(race, stop.timeMs);
  const arrivalClock = arrival && splitClockTime(arrival.time);
  const getName = ({checkpoint}) => checkpoint?.name ?? t('live.finishLine');
  return (
    <Card testID="next-stop">
      <StationNotice race={race} stops={stops} />
      <Column gap="xs">
        <Text variant="label" color="textMuted">
          {t(stop.checkpoint ? 'live.next.checkpoint' : 'live.next.finish')}
        </Text>
        <Text role="heading" aria-level={2} variant="heading">
          {getName(stop)}
        </Text>
      </Column>
      <MetricRow>
        <Metric
          variant={variant}
          label={t('live.next.distance')}
          unit={unitLabels.distance}
          value={formatDistanceValue(stop.remainingM)}
        />
        <Metric
          variant={variant}
          label={t('live.next.climb')}
          unit={unitLabels.elevation}
          value={formatElevationValue(stop.remainingGainM)}
          hint={
            stop.remainingLossM >= 1 &&
            t('live.next.descent', {loss: formatElevationValue(stop.remainingLossM)})
          }
        />
        <Metric
          variant={variant}
          label={t('live.next.arrival')}
          unit={arrivalClock?.period}
          value={arrivalClock?.digits ?? t('common.noValue')}
          hint={arrival && formatDate(arrival.date, 'longWeekday')}
        />
      </MetricRow>
      {cutoffStop && cutoffStop !== stop && (
        <Text variant="captionStrong" color="textMuted">
          {t('live.cutoff.later', {name: getName(cutoffStop)})}
        </Text>
      )}
      {cutoffStop && <CutoffMargin race={race} stop={cutoffStop} />}
    </Card>
  );
}
