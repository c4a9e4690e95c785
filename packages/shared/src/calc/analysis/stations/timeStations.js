import {findFloorIndex, getRaceStartMs, interpolateSeries} from '../../core/index.js';
import {FINISH_ID, resolvePassages} from '../../passages/index.js';
import {computeFlatKm} from '../../prediction/fatigueModel.js';
import {isUnrecorded} from '../baseline.js';
import {computeMaxSpeed} from '../computeMaxSpeed.js';
import {STATION_RADIUS_M, findNearestPoint} from './listStations.js';

// The id of the point at which a DNF ended, if that is no station.
const END_ID = 'end';
// Without a course, a recording's distances drift from the organiser's by up to this share of the race.
const DISTANCE_DRIFT_SHARE = 0.015;
const LEG_SPEED_FACTORS = [1.7, 4];
// The mean speed assumed for a DNF without a time. It admits legs down to 3:20 per km.
const UNTIMED_SPEED_M_PER_S = 2.5;

/** The times of each station from `passageRecords` and from its official split. */
function listPassageTimes({race, stations, passageRecords}) {
  const resolveRecords = records =>
    resolvePassages({
      records,
      stationIds: stations.map(({id}) => id),
      startMs: getRaceStartMs(race),
    });
  const {startMs} = resolveRecords(passageRecords);
  const officialRecords = stations
    .filter(({official}) => official)
    .map(({id, official: {elapsedS, departureS}}) => ({
      stationId: id,
      source: 'organiser',
      arrivalMs: startMs + elapsedS * 1000,
      departureMs: departureS && startMs + departureS * 1000,
    }));
  const {passages} = resolveRecords([...passageRecords, ...officialRecords]);
  return stations.map(({id, scheduled}) => {
    if (!passages[id]) return null;
    const {arrivalMs, departureMs, source, isEstimated} = passages[id];
    // A departure alone is taken to follow the planned stop, so the delay that it shows is exact.
    const timeMs = arrivalMs ?? departureMs - (scheduled?.stopS ?? 0) * 1000;
    return {
      source,
      isEstimated: isEstimated || arrivalMs === null,
      arrivalS: (timeMs - startMs) / 1000,
      stopS: departureMs === null || isEstimated ? null : (departureMs - timeMs) / 1000,
    };
  });
}

/** The times of each station from the recording: those of its nearest stop, or of passing it. */
function listRecordedTimes({race, stations, splits}) {
  if (!splits) return [];
  const {segments, stops, startDelayS, isOnCourse} = splits;
  const distancesM = [0, ...segments.map(segment => segment.toM)];
  const elapsedTimesS = [startDelayS, ...segments.map(segment => segment.elapsedS)];
  const radiusM = Math.max(
    STATION_RADIUS_M,
    isOnCourse ? 0 : DISTANCE_DRIFT_SHARE * race.distanceM,
  );
  return stations.map(station => {
    const {distanceM} = station;
    const times = {source: 'recording', isEstimated: false};
    const stop = findNearestPoint(stops, distanceM, radiusM);
    if (stop && findNearestPoint(stations, stop.distanceM, radiusM) === station)
      return {...times, arrivalS: stop.startS, stopS: stop.durationS};
    const segment = segments[findFloorIndex(distancesM, distanceM)];
    if (!segment || isUnrecorded(segment)) return null;
    return {...times, arrivalS: interpolateSeries(distancesM, elapsedTimesS, distanceM), stopS: 0};
  });
}

/** For each station, the first times in `candidateLists` that a runner can reach from those accepted so far. */
function selectPossibleTimes(stations, candidateLists, end, terrain) {
  function getFlatM({distanceM}) {
    const {gainM, lossM} = terrain.getPointAt(distanceM);
    return terrain.isKnown
      ? 1000 * computeFlatKm({distanceM, elevGainM: gainM, elevLossM: lossM})
      : distanceM;
  }
  const maxSpeed = computeMaxSpeed(
    end.elapsedS ? getFlatM(end) / end.elapsedS : UNTIMED_SPEED_M_PER_S,
    LEG_SPEED_FACTORS,
  );
  const isReachable = (from, to) =>
    getFlatM(to) - getFlatM(from) <= maxSpeed * (to.arrivalS - from.arrivalS - from.stopS);
  const accepted = [
    {distanceM: 0, arrivalS: 0, stopS: end.startDelayS},
    ...stations.map(() => null),
    {distanceM: end.distanceM, arrivalS: end.elapsedS ?? Infinity},
  ];
  for (const candidates of candidateLists) {
    stations.forEach(({distanceM}, index) => {
      if (accepted[index + 1] || !candidates[index]) return;
      const times = {...candidates[index], distanceM};
      const previous = accepted.slice(0, index + 1).findLast(Boolean);
      if (
        isReachable(previous, times) &&
        isReachable(times, accepted.slice(index + 2).find(Boolean))
      )
        accepted[index + 1] = times;
    });
  }
  return stations.map((station, index) => ({
    ...station,
    arrivalS: null,
    stopS: null,
    source: null,
    isEstimated: false,
    minElapsedS: station.distanceM && getFlatM(station) / maxSpeed,
    ...accepted[index + 1],
  }));
}

/** `stations` up to `distanceM`, where the last one is. */
function listReachedStations(stations, {isFinished, distanceM}) {
  if (isFinished) return stations;
  const last = findNearestPoint(stations.slice(0, -1), distanceM) ?? {id: END_ID, name: null};
  const earlier = stations.filter(station => station !== last && station.distanceM < distanceM);
  return [...earlier, {...last, distanceM}];
}

/**
 * The `stations` that the runner reached, each with `{arrivalS, stopS, source, isEstimated, minElapsedS}`.
 * A time is null if unknown, and `minElapsedS` is the time from the start at the highest credible speed.
 * The last one is the end of `outcome`, `{isFinished, distanceM, elapsedS}`. A DNF without a
 * time ends at its last timed station.
 */
export function timeStations({outcome, ...inputs}) {
  const {splits} = inputs;
  const stations = listReachedStations(inputs.stations, outcome);
  const passageTimes = listPassageTimes({...inputs, stations});
  // The result has the time of the finish.
  if (stations.at(-1).id === FINISH_ID) passageTimes.pop();
  const timed = selectPossibleTimes(
    stations,
    [
      passageTimes.map(times => times?.source !== 'gps' && !times?.isEstimated && times),
      listRecordedTimes({...inputs, stations}).slice(0, -1),
      passageTimes,
      // A departure that was entered far too late leaves a valid arrival.
      passageTimes.map(times => times && {...times, stopS: null}),
    ],
    {...outcome, startDelayS: splits?.startDelayS ?? 0},
    inputs.terrain,
  );
  const last = timed.at(-1);
  if (!outcome.elapsedS) {
    const count = timed.findLastIndex(({arrivalS}) => arrivalS !== null) + 1;
    return count > 0 ? [...timed.slice(0, count - 1), {...timed[count - 1], stopS: null}] : timed;
  }
  last.stopS = last.arrivalS && outcome.elapsedS - last.arrivalS;
  last.arrivalS ??= outcome.elapsedS;
  return timed;
}

/** The `{fromS, toS}` within which `timeStations` accepts times for `station`, given its timed neighbours. */
export function computeStationBounds(stations, station) {
  const timed = stations.filter(other => other.arrivalS !== null && !other.isEstimated);
  const previous = timed.findLast(other => other.distanceM < station.distanceM);
  const next = timed.find(other => other.distanceM > station.distanceM) ?? stations.at(-1);
  const offsetS = previous ? previous.arrivalS + previous.stopS - previous.minElapsedS : 0;
  return {
    fromS: Math.ceil(station.minElapsedS + offsetS),
    toS: Math.floor(station.minElapsedS + next.arrivalS - next.minElapsedS),
  };
}
