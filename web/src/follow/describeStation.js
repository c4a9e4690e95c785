import {FINISH_ID, MINUTE_MS, START_ID, formatDurationWithUnits} from '@ridgepace/shared';
import {NO_VALUE} from './formatters.js';
import {t} from './translate.js';

const TIGHT_MARGIN_S = 30 * 60;

const isReached = ({status}) => status === 'passed' || status === 'arrived';

export const getStationName = ({id, name}) =>
  name ?? t(id === START_ID ? 'station.start' : 'station.finish');

/** The expected arrival, which is never a time in the past. */
export function describeExpected({status, expectedMs}, {formatArrival}, nowMs) {
  if (status === 'overdue') return t('station.overdue');
  if (expectedMs == null) return NO_VALUE;
  return expectedMs - nowMs < MINUTE_MS ? t('station.due') : formatArrival(expectedMs);
}

export function describeWindow({status, expectedMs, earlyMs, lateMs}, formatters, nowMs) {
  if (status === 'overdue' || expectedMs == null) return '';
  const [from, to] = [earlyMs, lateMs].map(formatters.formatArrival);
  return earlyMs > nowMs
    ? t('station.window', {from, to: formatters.shortenTime(to, from)})
    : t('station.windowEnd', {to});
}

/** `{value, detail, isWarning}`, or null without a cut-off. */
export function describeCutoff(station, {formatArrival}) {
  const {status, cutoffMs, marginS, isClosed} = station;
  if (cutoffMs == null) return null;
  const value = formatArrival(cutoffMs);
  // Without news the runner may have passed in good time.
  if (status === 'overdue' || marginS === null) return {value};
  if (isClosed && status !== 'arrived')
    return {value, detail: t('station.closed'), isWarning: true};
  const duration = formatDurationWithUnits(marginS);
  return {
    value,
    detail: t(marginS < 0 ? 'station.marginOver' : 'station.margin', {duration}),
    isWarning: marginS < TIGHT_MARGIN_S,
  };
}

function describeTime(station, formatters, nowMs) {
  const {id, status, arrivalMs, departureMs, expectedMs, plannedMs} = station;
  const {formatTime, shortenTime} = formatters;
  if (id === START_ID) {
    const label = departureMs && status === 'passed' ? 'started' : 'scheduled';
    return {time: formatTime(departureMs ?? plannedMs), timeLabel: t(`station.${label}`)};
  }
  if (!isReached(station)) {
    if (expectedMs == null) return {time: '', timeLabel: ''};
    const timeLabel = status === 'overdue' ? '' : t('station.expected');
    return {time: describeExpected(station, formatters, nowMs), timeLabel};
  }
  if (arrivalMs === null) {
    return departureMs === null
      ? {time: '', timeLabel: t(`station.${status}`)}
      : {time: formatTime(departureMs), timeLabel: t('station.left')};
  }
  const time = formatTime(arrivalMs);
  if (id === FINISH_ID) return {time, timeLabel: t('station.finished')};
  return {
    time,
    timeLabel:
      departureMs - arrivalMs >= MINUTE_MS
        ? t('station.leftAt', {time: shortenTime(formatTime(departureMs), time)})
        : t(`station.${status}`),
  };
}

/** Adds the texts of a station's row to each of `stations`. */
export function describeStations(stations, formatters, nowMs) {
  const {formatArrival, formatDistance} = formatters;
  const next = stations.find(station => !isReached(station) && station.status !== 'unreached');
  let checkpointCount = 0;
  return stations.map(station => {
    const {name, distanceM, hasCrewAccess, plannedMs, cutoffMs} = station;
    const texts = describeTime(station, formatters, nowMs);
    const plannedTime = formatArrival(plannedMs);
    return {
      ...station,
      ...texts,
      name: getStationName(station),
      number: name ? String(++checkpointCount) : '',
      state: isReached(station) ? 'passed' : station === next ? 'next' : 'later',
      priority: 2 * Number(station === next) + Number(Boolean(hasCrewAccess)),
      distance: formatDistance(distanceM),
      scheduleTexts: [
        plannedMs && plannedTime !== texts.time && t('station.plannedAt', {time: plannedTime}),
        cutoffMs && t('station.cutoffAt', {time: formatArrival(cutoffMs)}),
      ].filter(Boolean),
    };
  });
}
