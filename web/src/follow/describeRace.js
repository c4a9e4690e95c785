import {
  MINUTE_MS,
  createDateFormatters,
  createUnitFormatters,
  formatDurationWithUnits,
  isNearCheckpoint,
  roundScheduleMs,
} from '@ridgepace/shared';
import {createElevationProfile} from './shareState.js';

const NO_SIGNAL_MS = 5 * MINUTE_MS;
const NO_VALUE = '–';

/** Time since an instant is rounded down; time until one, where `ageMs` is negative, is rounded up. */
const formatTimeSpan = ageMs => formatDurationWithUnits(Math.floor(ageMs / MINUTE_MS) * 60);

function createFormatters(race, {units, timeZone, regionalSettings}) {
  const zone = timeZone === 'race' ? race : {utcOffsets: null};
  const {formatRaceTime, formatScheduleTime} = createDateFormatters(regionalSettings);
  return {
    ...createUnitFormatters(units),
    formatTime: timeMs => (timeMs == null ? NO_VALUE : formatRaceTime(zone, timeMs)),
    formatArrival: timeMs => (timeMs == null ? NO_VALUE : formatScheduleTime(zone, timeMs)),
  };
}

function describeSignal({position, isConnected}, nowMs, {formatTime}) {
  const status = position
    ? `Last position ${formatTime(position.timeMs)}`
    : 'Waiting for the first position';
  if (!isConnected) {
    return {
      signal: 'lost',
      status,
      noticeTitle: 'Reconnecting…',
      noticeText: 'This page lost its connection. It catches up by itself once it is back.',
    };
  }
  if (!position) return {signal: 'waiting', status};
  if (nowMs - position.timeMs < NO_SIGNAL_MS) return {signal: 'live', status};
  return {
    signal: 'lost',
    status: `Last position ${formatTimeSpan(nowMs - position.timeMs)} ago`,
    noticeTitle: `No signal since ${formatTime(position.timeMs)}`,
    noticeText: 'Gaps in phone coverage are common. The track fills in when the signal returns.',
  };
}

function listStops({race, timing, position}, progressM) {
  const stops = [
    ...race.checkpoints.map((checkpoint, index) => ({
      ...checkpoint,
      number: String(index + 1),
      timeMs: timing?.checkpointTimesMs[index],
    })),
    {name: 'Finish', distanceM: Math.round(race.distanceM), timeMs: timing?.projectedFinishMs},
  ];
  // The phone records an arrival a little short of the checkpoint, where the runner may then stay. It
  // keeps a later time for one that lies beyond its listed distance.
  function isReached({number, distanceM, timeMs}) {
    const hasArrived = timeMs != null && timeMs <= position?.timeMs;
    return number && timeMs != null ? hasArrived : hasArrived || distanceM <= progressM;
  }
  const nextStop = stops.find(stop => !isReached(stop));
  return stops.map(stop => {
    if (isReached(stop)) return {...stop, state: 'passed'};
    return {...stop, state: stop === nextStop ? 'next' : 'later'};
  });
}

function describeStopState(stop, progressM) {
  if (stop.state !== 'passed') return stop.timeMs == null ? '' : 'Expected';
  return isNearCheckpoint(stop, progressM) ? 'Arrived' : 'Passed';
}

/** A past time is not rounded, because that could show a minute that has yet to come. */
function describeStopTime({state, timeMs}, {formatTime, formatArrival}) {
  if (timeMs == null) return '';
  return state === 'passed' ? formatTime(timeMs) : formatArrival(timeMs);
}

function describeWait(timeMs, nowMs) {
  if (timeMs == null) return '';
  if (timeMs - nowMs >= MINUTE_MS) return `in ${formatTimeSpan(nowMs - roundScheduleMs(timeMs))}`;
  return nowMs - timeMs < NO_SIGNAL_MS ? 'about now' : 'may have passed';
}

/** Every text on the page. `preferences` is `{units, timeZone: 'race' | 'local', regionalSettings}`. */
export function describeRace(state, preferences, serverNowMs) {
  const {race, timing, position} = state;
  // The runner's clock, which stamps positions and estimates, can be ahead of the server's.
  const nowMs = Math.max(serverNowMs, position?.timeMs ?? 0);
  const formatters = createFormatters(race, preferences);
  const {formatDistance, formatDistanceValue, formatElevation, formatTime, formatArrival} =
    formatters;
  const progressM = position?.progressM ?? 0;
  const stops = listStops(state, progressM);
  const nextStop = stops.find(stop => stop.state === 'next');
  const point = position && createElevationProfile(state)?.getPointAt(progressM);
  const climb = `${formatElevation(race.elevGainM)} total climb`;
  const [raceTime, localTime] = ['race', 'local'].map(timeZone =>
    createFormatters(race, {...preferences, timeZone}).formatTime(nowMs),
  );
  return {
    ...describeSignal(state, nowMs, formatters),
    name: race.name,
    distanceLabel: `${position ? 'Distance done' : 'Race distance'}, ${preferences.units}`,
    distanceDone: formatDistanceValue(position ? progressM : race.distanceM),
    distanceTotal: position && `of ${formatDistanceValue(race.distanceM)}`,
    progressShare: progressM / race.distanceM,
    elapsedLabel: timing?.startMs > nowMs ? 'Starts in' : 'Race time',
    elapsed: timing?.startMs == null ? NO_VALUE : formatTimeSpan(nowMs - timing.startMs),
    projectedFinish: formatArrival(timing?.projectedFinishMs),
    ...(position &&
      nextStop && {
        nextName: nextStop.name,
        nextDistance:
          nextStop.distanceM > progressM
            ? `${formatDistance(nextStop.distanceM - progressM)} to go`
            : 'Close by',
        nextTime: formatArrival(nextStop.timeMs),
        nextWait: describeWait(nextStop.timeMs, nowMs),
      }),
    elevationSummary: point ? `At ${formatElevation(point.elevationM)} · ${climb}` : climb,
    stops: stops.map(stop => ({
      ...stop,
      distance: formatDistance(stop.distanceM),
      time: describeStopTime(stop, formatters),
      timeLabel: describeStopState(stop, progressM),
    })),
    isInOtherTimeZone: raceTime !== localTime,
    timeZoneNote: preferences.timeZone === 'race' ? 'Local time at the race' : 'Your local time',
    coordinates: position && `${position.lat.toFixed(5)}, ${position.lon.toFixed(5)}`,
    footnote: `Expected times are estimates from the pace so far, so be there early. This link works until ${formatTime(state.expiresAtMs)} at the latest.`,
  };
}
