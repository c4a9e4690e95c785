import {clampNumber, computeEffortKm, convertToMetric, memoizeByIdentity} from '../core/index.js';
import {getLevelledElevations, listSlopes} from './elevationProfile.js';
import {wrapLongitude} from './line.js';

const GRADE_SPAN_M = 100;
// A shorter remainder does not show in two decimals, so it belongs to the last whole split.
const MIN_SPLIT_SHARE = 0.006;

/** Share of the total rise in `direction` (1 or -1) at each sample, or null when there is none. */
function accumulateShares(levelledM, slopes, direction) {
  const ownSlopes = slopes.filter(slope => slope.riseM * direction > 0);
  if (ownSlopes.length === 0) return null;
  const totalM = ownSlopes.reduce((sumM, slope) => sumM + slope.riseM, 0);
  const shares = new Float64Array(levelledM.length);
  let share = 0;
  let filledIndex = 0;
  for (const {fromIndex, toIndex} of ownSlopes) {
    shares.fill(share, filledIndex, fromIndex);
    const baseShare = share;
    for (let index = fromIndex; index <= toIndex; index++) {
      const reachedShare = baseShare + (levelledM[index] - levelledM[fromIndex]) / totalM;
      if (reachedShare > share) share = reachedShare;
      shares[index] = share;
    }
    filledIndex = toIndex;
  }
  return shares.fill(1, filledIndex);
}

function buildCourseTables({profile, distancesM}) {
  const {elevationsM, stepM} = profile;
  const levelledM = getLevelledElevations(profile);
  const slopes = listSlopes(levelledM);
  const edgeIndexes = new Int32Array(elevationsM.length);
  const lastEdgeIndex = distancesM.length - 2;
  let minElevationM = Infinity;
  let maxElevationM = -Infinity;
  for (let index = 0, edgeIndex = 0; index < elevationsM.length; index++) {
    while (edgeIndex < lastEdgeIndex && distancesM[edgeIndex + 1] < index * stepM) edgeIndex++;
    edgeIndexes[index] = edgeIndex;
    if (elevationsM[index] < minElevationM) minElevationM = elevationsM[index];
    if (elevationsM[index] > maxElevationM) maxElevationM = elevationsM[index];
  }
  return {
    levelledM,
    edgeIndexes,
    minElevationM,
    maxElevationM,
    gainShares: accumulateShares(levelledM, slopes, 1),
    lossShares: accumulateShares(levelledM, slopes, -1),
  };
}

const getCourseTables = memoizeByIdentity(buildCourseTables);

/** Interpolates equally spaced `values` at `share`, from 0 to 1, of their extent. */
function interpolateAtShare(values, share) {
  const fractionalIndex = share * (values.length - 1);
  const index = Math.floor(fractionalIndex);
  if (index === fractionalIndex) return values[index];
  return values[index] + (values[index + 1] - values[index]) * (fractionalIndex - index);
}

function getCoursePoint(course, {levelledM, edgeIndexes}, share) {
  const {lats, lons, distancesM} = course;
  const alongM = share * course.distanceM;
  let index = edgeIndexes[Math.floor(share * (edgeIndexes.length - 1))];
  while (index < distancesM.length - 2 && distancesM[index + 1] < alongM) index++;
  const edgeShare = (alongM - distancesM[index]) / (distancesM[index + 1] - distancesM[index] || 1);

  const reach = GRADE_SPAN_M / 2 / course.distanceM;
  const fromShare = Math.max(0, share - reach);
  const toShare = Math.min(1, share + reach);
  const riseM = interpolateAtShare(levelledM, toShare) - interpolateAtShare(levelledM, fromShare);
  return {
    elevationM: interpolateAtShare(course.profile.elevationsM, share),
    gradePct: (100 * riseM) / ((toShare - fromShare) * course.distanceM),
    lat: lats[index] + (lats[index + 1] - lats[index]) * edgeShare,
    lon: wrapLongitude(lons[index] + wrapLongitude(lons[index + 1] - lons[index]) * edgeShare),
  };
}

/**
 * Constant-time look-ups by race distance. The race's totals are distributed as on `course`, or evenly
 * when it is null. A course distance times `distanceScale` is a race distance.
 */
export function createRaceProfile(race, course = null) {
  const {distanceM} = race;
  const elevGainM = race.elevGainM ?? 0;
  const elevLossM = race.elevLossM ?? elevGainM;
  const effortKm = computeEffortKm(race);
  const tables = course && getCourseTables(course);
  const gainShares = tables?.gainShares ?? [0, 1];
  const lossShares = tables?.lossShares ?? [0, 1];
  const startPoint = {
    elevationM: null,
    gradePct: null,
    lat: race.startLat ?? null,
    lon: race.startLon ?? null,
  };

  function getTotalsAt(requestedM) {
    const reachedM = clampNumber(requestedM, 0, distanceM);
    return {
      distanceM: reachedM,
      elevGainM: elevGainM * interpolateAtShare(gainShares, reachedM / distanceM),
      elevLossM: elevLossM * interpolateAtShare(lossShares, reachedM / distanceM),
    };
  }

  return {
    distanceM,
    elevGainM,
    elevLossM,
    effortKm,
    hasCourse: course !== null,
    distanceScale: course ? distanceM / course.distanceM : 1,
    minElevationM: tables?.minElevationM ?? null,
    maxElevationM: tables?.maxElevationM ?? null,
    getEffortShare: requestedM => computeEffortKm(getTotalsAt(requestedM)) / effortKm,
    getPointAt(requestedM) {
      const totals = getTotalsAt(requestedM);
      const {elevationM, gradePct, lat, lon} = course
        ? getCoursePoint(course, tables, totals.distanceM / distanceM)
        : startPoint;
      return {
        distanceM: totals.distanceM,
        gainM: totals.elevGainM,
        lossM: totals.elevLossM,
        effortShare: computeEffortKm(totals) / effortKm,
        elevationM,
        gradePct,
        lat,
        lon,
      };
    },
  };
}

/** The points of `profile` at `stepCount` equal steps, including the start and the finish. */
export function sampleRaceProfile(profile, stepCount) {
  return Array.from({length: stepCount + 1}, (_, index) =>
    profile.getPointAt((profile.distanceM * index) / stepCount),
  );
}

/** The distance at the end of each kilometre or mile. The last one is `distanceM`. */
export function listSplitDistances(distanceM, units = 'km') {
  const splitM = convertToMetric(1, 'distance', units);
  const wholeCount = Math.max(0, Math.floor(distanceM / splitM - MIN_SPLIT_SHARE));
  return [...Array.from({length: wholeCount}, (_, index) => (index + 1) * splitM), distanceM];
}
