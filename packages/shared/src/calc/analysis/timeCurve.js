// A point of a curve is `{distanceM, elevationM, isKnown}`. A known one also has `effortShare` and the
// cumulative `elapsedS`, `targetS` and `baselineS`, and `isStation` if its time is that of a station.
import {
  MIN_HUMAN_PACE_S_PER_KM,
  computePaceSPerKm,
  findFloorIndex,
  interpolateSeries,
} from '../core/index.js';
import {listSplitDistances} from '../course/index.js';
import {isUnrecorded} from './baseline.js';
import {compareDistances} from './stations/listStations.js';

const PROFILE_POINT_COUNT = 300;

/** The curve of a recording whose `segments` have a baseline. */
export function listSegmentPoints(segments, startDelayS) {
  const start = {distanceM: 0, effortShare: 0, targetS: 0, isKnown: true};
  return [
    {...start, elevationM: segments[0].elevationM, elapsedS: startDelayS, baselineS: startDelayS},
    ...segments.map((segment, index) => ({
      distanceM: segment.toM,
      effortShare: segment.effortShare,
      targetS: segment.targetElapsedS,
      // The time at the end comes from the result, also where the recording does not reach it.
      isKnown: !isUnrecorded(segment) || index === segments.length - 1,
      elevationM: segment.elevationM,
      elapsedS: segment.elapsedS,
      baselineS: startDelayS + segment.baselineElapsedS,
    })),
  ];
}

/** The recording's curve, if there are `segments`, with the times of the `stations` that it misses. */
export function buildTimeCurve({segments, stations, terrain, getBaselineS, startDelayS, surplusS}) {
  const endM = stations.at(-1).distanceM;
  const getElevationM = distanceM => terrain.getPointAt(distanceM).elevationM;
  const points = segments
    ? listSegmentPoints(segments, startDelayS)
    : Array.from({length: PROFILE_POINT_COUNT}, (_, index) => {
        const distanceM = (endM * index) / PROFILE_POINT_COUNT;
        const times = index === 0 && {effortShare: 0, elapsedS: 0, targetS: 0, baselineS: 0};
        return {distanceM, elevationM: getElevationM(distanceM), isKnown: index === 0, ...times};
      });
  const distancesM = points.map(point => point.distanceM);
  const isMissed = ({distanceM}) =>
    distanceM === endM
      ? !segments || surplusS > 0
      : !points[findFloorIndex(distancesM, distanceM) + 1]?.isKnown;
  const stationPoints = stations
    .filter(station => station.arrivalS !== null && isMissed(station))
    .flatMap(({distanceM, arrivalS, stopS, plannedArrivalS, plannedStopS}) => {
      const {effortShare, elevationM} = terrain.getPointAt(distanceM);
      const arrival = {
        distanceM,
        elevationM,
        effortShare,
        isKnown: true,
        isStation: true,
        elapsedS: arrivalS,
        targetS: plannedArrivalS,
        baselineS: startDelayS + getBaselineS(effortShare),
      };
      if (!stopS) return arrival;
      return [
        arrival,
        {...arrival, elapsedS: arrivalS + stopS, targetS: plannedArrivalS + plannedStopS},
      ];
    });
  return stationPoints.length > 0 ? [...points, ...stationPoints].sort(compareDistances) : points;
}

/**
 * One row `{distanceM, splitS, elapsedS, differenceS}` per kilometre or mile of a recording's `curve`. A
 * time that falls in a gap is null, as is a split over a part that nobody ran.
 */
export function listActualSplits(curve, units) {
  const points = curve.filter(point => !point.isStation);
  const [distancesM, elapsedTimesS, targetTimesS] = ['distanceM', 'elapsedS', 'targetS'].map(name =>
    points.map(point => point[name]),
  );
  let previous = points[0];
  return listSplitDistances(distancesM.at(-1), units).map(distanceM => {
    const index = findFloorIndex(distancesM, distanceM);
    const {isKnown} = points[index + 1] ?? points[index];
    const elapsedS = isKnown ? interpolateSeries(distancesM, elapsedTimesS, distanceM) : null;
    const splitS = isKnown && previous.elapsedS !== null ? elapsedS - previous.elapsedS : null;
    const isRun =
      computePaceSPerKm(splitS, distanceM - previous.distanceM) >= MIN_HUMAN_PACE_S_PER_KM;
    const targetS = interpolateSeries(distancesM, targetTimesS, distanceM);
    previous = {
      distanceM,
      splitS: isRun ? splitS : null,
      elapsedS,
      differenceS: isKnown ? elapsedS - targetS : null,
    };
    return previous;
  });
}
