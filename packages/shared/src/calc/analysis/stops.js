import {sumBy} from '../core/index.js';
import {findMaximumBy} from './pacing.js';
import {MIN_STOP_SHARE} from './target.js';

// Without typed stops, stopping is excessive beyond both this factor of the usual and MIN_STOP_SHARE.
const USUAL_STOP_FACTOR = 1.5;

function listRecordedStops(splits, segments, stations) {
  const stops = splits.stops.map(stop => ({
    ...stop,
    distanceM: stations.find(({arrivalS}) => arrivalS === stop.startS)?.distanceM ?? stop.distanceM,
  }));
  return [stops, sumBy(segments, ({targetStopS, shares}) => targetStopS * (1 - shares.gap))];
}

function listStationStops(stations) {
  const timed = stations.slice(0, -1).filter(({stopS}) => stopS !== null);
  if (timed.length === 0) return [];
  const stops = timed.flatMap(({distanceM, stopS}) =>
    stopS > 0 ? {distanceM, durationS: stopS} : [],
  );
  return [stops, sumBy(timed, station => station.plannedStopS)];
}

/**
 * The stops of the recording or, without one, those timed at stations, against the plan for the same parts.
 * Beyond `limitS` they are a limiter. Returns null if no stop was timed.
 */
export function measureStops({splits, segments, target, elapsedS}) {
  const {stations, hasTypedStops} = target;
  const [stops, plannedS] = splits
    ? listRecordedStops(splits, segments, stations)
    : listStationStops(stations);
  if (!stops) return null;
  return {
    count: stops.length,
    stoppedS: sumBy(stops, stop => stop.durationS),
    plannedS,
    limitS: hasTypedStops
      ? plannedS
      : Math.max(USUAL_STOP_FACTOR * plannedS, MIN_STOP_SHARE * elapsedS),
    isPlanEntered: hasTypedStops,
    longest: findMaximumBy(stops, stop => stop.durationS),
  };
}
