import {MINUTE_MS, formatDurationWithUnits, formatStopwatch, joinDetails} from '@ridgepace/shared';
import {describeExpected, describeStations} from './describeStation.js';
import {readFollowLinkOutlook} from './followLinkOutlook.js';
import {NO_VALUE, createFormatters, describeWait, formatTimeSpan} from './formatters.js';
import {projectRaceLink} from './raceLink/projectRaceLink.js';
import {createElevationProfile} from './shareState.js';
import {t} from './translate.js';

const NO_SIGNAL_MS = 5 * MINUTE_MS;
// The server's heartbeat comes every 25 s. A phone that wakes up takes a while to notice a dead socket.
const MAX_SILENCE_MS = MINUTE_MS;

function describeRunnerSignal({plan, role, position}, {ending, lastSeenMs}, {formatTime}, nowMs) {
  if (plan && (ending || !position || lastSeenMs > position.timeMs + NO_SIGNAL_MS)) {
    const hasNews = lastSeenMs && !ending;
    const status = hasNews
      ? t('signal.lastNews', {time: formatTime(lastSeenMs)})
      : t(`roles.${role}`);
    return {signal: 'waiting', status};
  }
  if (!position) return {signal: 'waiting', status: t('signal.waiting')};
  const time = formatTime(position.timeMs);
  if (ending || nowMs - position.timeMs < NO_SIGNAL_MS)
    return {signal: 'live', status: t('signal.lastPosition', {time})};
  return {
    signal: 'lost',
    status: t('signal.positionAge', {age: formatTimeSpan(nowMs - position.timeMs)}),
    noticeTitle: t('signal.lost.title', {time}),
    noticeText: t('signal.lost.text'),
  };
}

/** Replaces the runner's signal, about which a disconnected page knows nothing. */
function describeConnection({plan, connection, updatedAtMs}, nowMs) {
  const ageMs = nowMs - updatedAtMs;
  if (connection === 'online' && !(plan && ageMs > MAX_SILENCE_MS)) return null;
  if (!plan) {
    const [noticeTitle, noticeText] = [
      t('signal.reconnecting.title'),
      t('signal.reconnecting.text'),
    ];
    return {signal: 'lost', noticeTitle, noticeText};
  }
  // A crew is offline for hours, so this takes no more room than the usual status.
  const isOffline = connection === 'offline';
  const age =
    ageMs < MINUTE_MS ? t('time.justNow') : t('time.ago', {duration: formatTimeSpan(ageMs)});
  return {
    signal: isOffline ? 'lost' : 'waiting',
    status: t(`signal.connections.${isOffline ? 'offline' : 'connecting'}`, {age}),
    noticeTitle: undefined,
  };
}

function describeDelay({plan}, {delayS, ending}) {
  if (!plan?.schedule.targetS || ending) return null;
  const {kind, targetS} = plan.schedule;
  const target = t(`progress.targets.${kind}`, {time: formatDurationWithUnits(targetS)});
  if (delayS === null) return {title: t('progress.noNews'), text: t('progress.planned', {target})};
  const name = Math.abs(delayS) < 60 ? 'onPlan' : delayS > 0 ? 'behind' : 'ahead';
  return {
    title: t(`progress.${name}`, {duration: formatDurationWithUnits(delayS)}),
    text: t('progress.against', {target}),
  };
}

function describeClock({startMs, ending, stations}, formatters, nowMs) {
  if (ending) {
    return {
      elapsedLabel: t('progress.finishTime'),
      elapsed: ending.finishS === null ? NO_VALUE : formatStopwatch(ending.finishS),
      finishLabel: t('station.finished'),
      projectedFinish: formatters.formatTime(ending.timeMs),
    };
  }
  return {
    elapsedLabel: t(startMs > nowMs ? 'progress.startsIn' : 'progress.raceTime'),
    elapsed: startMs === null ? NO_VALUE : formatTimeSpan(nowMs - startMs),
    finishLabel: t('progress.projectedFinish'),
    projectedFinish: describeExpected(stations.at(-1), formatters, nowMs),
  };
}

function describeNextStation(station, progressM, formatters, nowMs) {
  const distance = formatters.formatDistance(station.distanceM - progressM);
  return {
    nextName: station.name,
    nextDistance: t(station.distanceM > progressM ? 'station.toGo' : 'station.closeBy', {distance}),
    nextTime: describeExpected(station, formatters, nowMs),
    nextWait:
      station.status === 'overdue'
        ? t('station.mayHavePassed')
        : describeWait(station.expectedMs, nowMs),
  };
}

/**
 * The texts that every kind of link shares, with the `outlook` and `formatters` behind them. `preferences`
 * is `{units, timeZone: 'race' | 'local', regionalSettings}`, and `entries` are the crew's unsent ones.
 */
export function describeRace(state, preferences, serverNowMs, entries = []) {
  const {race, plan, position} = state;
  // The runner's clock, which stamps positions and estimates, can be ahead of the server's.
  const nowMs = Math.max(serverNowMs, position?.timeMs ?? 0);
  const outlook = plan
    ? projectRaceLink(state, entries, nowMs)
    : readFollowLinkOutlook(state, nowMs);
  const {progressM} = outlook;
  const formatters = createFormatters(race, preferences);
  const {formatDistanceValue, formatElevation, formatTime, unitLabels} = formatters;
  const stops = describeStations([outlook.start ?? [], outlook.stations].flat(), formatters, nowMs);
  const nextStop = position && stops.find(stop => stop.state === 'next');
  const point = position && createElevationProfile(state)?.getPointAt(progressM);
  const [raceTime, localTime] = ['race', 'local'].map(timeZone =>
    createFormatters(race, {...preferences, timeZone}).formatTime(nowMs),
  );
  const footnoteName = plan ? (outlook.ending ? 'ended' : 'raceLink') : 'followLink';
  const hasProgress = progressM !== null;
  const total = formatDistanceValue(race.distanceM);
  return {
    ...{outlook, formatters, nowMs, stops},
    ...describeRunnerSignal(state, outlook, formatters, nowMs),
    ...describeConnection(state, serverNowMs),
    ...describeClock(outlook, formatters, nowMs),
    ...(nextStop && describeNextStation(nextStop, progressM, formatters, nowMs)),
    delay: describeDelay(state, outlook),
    distanceLabel: t(hasProgress ? 'progress.done' : 'progress.distance', unitLabels),
    distanceDone: hasProgress ? formatDistanceValue(progressM) : total,
    distanceTotal: hasProgress && t('progress.total', {total}),
    progressShare: progressM / race.distanceM,
    elevationSummary: joinDetails([
      point && t('profile.elevation', {elevation: formatElevation(point.elevationM)}),
      t('profile.climb', {elevation: formatElevation(race.elevGainM)}),
    ]),
    isInOtherTimeZone: raceTime !== localTime,
    timeZoneNote: t(`timeZone.notes.${preferences.timeZone}`),
    coordinates: position && `${position.lat.toFixed(5)}, ${position.lon.toFixed(5)}`,
    footnote: t(`footnote.${footnoteName}`, {time: formatTime(state.expiresAtMs)}),
  };
}
