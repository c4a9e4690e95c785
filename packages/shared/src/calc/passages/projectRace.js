// The projection of the live screen and of the followers' page. It imports no schema library.
import {projectArrivals} from '../arrivals/projectArrivals.js';
import {computeCurveS, solveFinishS} from '../arrivals/timeShare.js';
import {computeCutoffMarginS} from '../racePlan/cutoffs.js';

// Without a target, the pace over less than this share of the effort is not extrapolated.
const MIN_UNPLANNED_SHARE = 0.02;
// Before the first passage, a delay within this share is partly a queue or a fast start, not a pace.
const SETTLING_SHARE = 0.05;

/** `passages` as those of `projectArrivals`. A departure alone implies the planned stop. */
function listTimedPassages(stations, passages, startMs) {
  let previousS = 0;
  return stations.flatMap(({id, stopS}, legIndex) => {
    const {arrivalMs = null, departureMs = null} = passages[id] ?? {};
    if (arrivalMs === null && departureMs === null) return [];
    const departureS = departureMs === null ? null : (departureMs - startMs) / 1000;
    const arrivalS =
      arrivalMs === null
        ? Math.max(departureS - stopS, (previousS + departureS) / 2)
        : (arrivalMs - startMs) / 1000;
    previousS = departureS ?? arrivalS;
    return {legIndex, arrivalS, departureS};
  });
}

/** The latest news. `nextIndex` is the first station not reached; `effortShare` is null at a station. */
function locateRunner(stations, lastPassage, progress) {
  const passedIndex = lastPassage?.legIndex ?? -1;
  const passageS = lastPassage ? (lastPassage.departureS ?? lastPassage.arrivalS) : null;
  const atStation = {nextIndex: passedIndex + 1, effortShare: null, seenS: passageS};
  if (!(progress?.elapsedS > (passageS ?? 0)) || passedIndex === stations.length - 1)
    return atStation;
  const passedShare = stations[passedIndex]?.effortShare ?? 0;
  const effortShare = Math.min(1, Math.max(passedShare, progress.effortShare));
  if (effortShare === passedShare && lastPassage?.departureS === null)
    return {...atStation, seenS: progress.elapsedS};
  const nextIndex = stations.findIndex(
    (station, index) => index > passedIndex && station.effortShare >= effortShare,
  );
  return {nextIndex, effortShare, seenS: progress.elapsedS};
}

function projectFromStation({target, stations, timed, location: {seenS}}) {
  const last = timed.at(-1);
  if (!last) return {delayS: null, windows: projectArrivals({target, legs: stations})};
  const {arrivalS, stopS} = stations[last.legIndex];
  const departureS = last.departureS ?? Math.max(seenS, last.arrivalS + stopS);
  const passages = [...timed.slice(0, -1), {...last, departureS}];
  return {
    delayS: departureS - arrivalS - stopS,
    windows: projectArrivals({target, legs: stations, passages}),
  };
}

/** Treats the runner's position as one more station, without a stop. */
function projectFromPosition({target, stations, timed, location: {nextIndex, effortShare, seenS}}) {
  const from = stations[nextIndex - 1] ?? {effortShare: 0, arrivalS: 0, stopS: 0, usualStopS: 0};
  const to = stations[nextIndex];
  const [fromS, hereS, toS] = [from.effortShare, effortShare, to.effortShare].map(share =>
    computeCurveS(share, target.baseS),
  );
  const legShare = (hereS - fromS) / (toS - fromS) || 0;
  const plannedDepartureS = from.arrivalS + from.stopS;
  const delayS = seenS - plannedDepartureS - legShare * (to.arrivalS - plannedDepartureS);

  const last = timed.at(-1);
  const hasDeparture = last?.legIndex === nextIndex - 1 && last.departureS !== null;
  const stopS = hasDeparture ? last.departureS - last.arrivalS : from.stopS;
  // The curve spreads the usual stop over the next leg, although the runner has already taken it.
  const prepaidS = (1 - legShare) * Math.min(stopS, from.usualStopS);
  const offsetS =
    last || to.arrivalS === null ? 0 : delayS * Math.max(0, 1 - effortShare / SETTLING_SHARE);
  const legs = [...stations];
  legs.splice(nextIndex, 0, {effortShare, usualStopS: 0, extraStopS: offsetS});
  const passages = [...timed, {legIndex: nextIndex, arrivalS: seenS - prepaidS - offsetS}];
  const windows = projectArrivals({target, legs, passages});
  return {delayS, windows: windows.filter((_, index) => index !== nextIndex)};
}

function projectWindows({baseS, targetSd, stations}, timed, location) {
  const projectFrom = location.effortShare === null ? projectFromStation : projectFromPosition;
  if (baseS) return projectFrom({target: {baseS, targetSd}, stations, timed, location});
  const effortShare = location.effortShare ?? stations[location.nextIndex - 1]?.effortShare;
  if (!(effortShare >= MIN_UNPLANNED_SHARE && location.seenS > 0))
    return {delayS: null, windows: []};
  const target = {baseS: solveFinishS({effortShare, elapsedS: location.seenS})};
  return {...projectFrom({target, stations, timed, location}), delayS: null};
}

function selectExpectedStatus(window, nowS) {
  if (!window || nowS <= window.arrivalS) return 'ahead';
  return nowS <= window.lateS ? 'due' : 'overdue';
}

/**
 * Every station's times at `nowMs`. `schedule` comes from `buildStationSchedule`, `startMs` and `passages`
 * from `resolvePassages`, and the optional `progress` is the `{effortShare, timeMs}` of the last position.
 * No expected time is before `nowMs`. A station without news does not delay the later ones, because the
 * runner may have passed it unseen. `delayS` is positive behind the target.
 */
export function projectRace({
  schedule,
  startMs = schedule.startMs,
  passages = {},
  progress,
  nowMs,
}) {
  const timed = listTimedPassages(schedule.stations, passages, startMs);
  const location = locateRunner(
    schedule.stations,
    timed.at(-1),
    progress && {...progress, elapsedS: (progress.timeMs - startMs) / 1000},
  );
  const {delayS, windows} = projectWindows(schedule, timed, location);
  const convertToMs = elapsedS => (elapsedS == null ? null : startMs + Math.round(elapsedS * 1000));
  const lastSeenMs = convertToMs(location.seenS);
  const isFinished = location.nextIndex === schedule.stations.length;
  const isStopped = location.effortShare === null && timed.at(-1)?.departureS === null;

  function selectStatus(index) {
    if (index >= location.nextIndex)
      return selectExpectedStatus(windows[index], (nowMs - startMs) / 1000);
    return isStopped && index === location.nextIndex - 1 ? 'arrived' : 'passed';
  }

  const stations = schedule.stations.map((station, index) => {
    const {arrivalMs = null, departureMs = null} = passages[station.id] ?? {};
    const status = selectStatus(index);
    const getExpectedMs = name =>
      windows[index] ? Math.max(nowMs, convertToMs(windows[index][name])) : null;
    const expectedMs = getExpectedMs('arrivalS');
    const {cutoffS, isClockCutoff} = station;
    const cutoffMs =
      cutoffS === null ? null : (isClockCutoff ? schedule.startMs : startMs) + cutoffS * 1000;

    /** Margins count to the departure, because most races close the exit of a station. */
    function computeMarginS() {
      const timeMs = departureMs ?? arrivalMs ?? expectedMs;
      if (cutoffMs === null || timeMs === null) return null;
      const spentS = status === 'arrived' ? (lastSeenMs - timeMs) / 1000 : 0;
      const stopS = status === 'passed' ? 0 : Math.max(station.stopS, spentS);
      return computeCutoffMarginS({cutoffMs, arrivalMs: timeMs, stopS});
    }

    return {
      ...station,
      status,
      plannedMs: convertToMs(station.arrivalS),
      arrivalMs,
      departureMs,
      expectedMs,
      earlyMs: getExpectedMs('earlyS'),
      lateMs: getExpectedMs('lateS'),
      crewDeadlineMs: getExpectedMs('crewDeadlineS'),
      cutoffMs,
      marginS: computeMarginS(),
      isClosed: !isFinished && status !== 'passed' && cutoffMs !== null && nowMs > cutoffMs,
    };
  });
  const finish = stations.at(-1);
  return {
    delayS,
    finishMs: finish.arrivalMs ?? finish.expectedMs,
    isFinished,
    lastSeenMs,
    stations,
  };
}
