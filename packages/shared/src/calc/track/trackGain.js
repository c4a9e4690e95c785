// GPS altitude wanders by several metres over a few hundred, which looks like rolling ground. Real slopes
// differ in that the runner is slower up them than down them.
import {computeMedian, interpolateSeries, sumBy} from '../core/index.js';
import {
  buildElevationProfile,
  computeMovingMean,
  findTurningIndexes,
  getLevelledElevations,
  listSlopes,
  sumGainAndLoss,
} from '../course/elevationProfile.js';

const MAX_RIPPLE_RISE_M = 15;
const MAX_RIPPLE_LENGTH_M = 300;
// Fewer ripples add little gain, and are too few to compare paces.
const MIN_RIPPLE_COUNT = 8;
const MIN_RIPPLES_PER_KM = 1;
// With less of all rise and fall than this, they lie on hills, which decide the pace.
const MIN_RIPPLE_SHARE = 0.25;
// A real slope changes the pace by 2 to 4% for each 1% of grade.
const MIN_PACE_RESPONSE = 0.35;
const NOISY_WINDOW_M = 800;
const MIN_HILL_RISE_M = 20;

/** The short, low slopes of `profile`, each `{riseM, grade, paceSPerM}`. */
function listRipples({timesMs, distancesM}, profile) {
  const getTimeS = index => interpolateSeries(distancesM, timesMs, index * profile.stepM) / 1000;
  return listSlopes(getLevelledElevations(profile)).flatMap(({fromIndex, toIndex, riseM}) => {
    const lengthM = (toIndex - fromIndex) * profile.stepM;
    if (Math.abs(riseM) > MAX_RIPPLE_RISE_M || lengthM > MAX_RIPPLE_LENGTH_M) return [];
    const paceSPerM = (getTimeS(toIndex) - getTimeS(fromIndex)) / lengthM;
    return {riseM, grade: riseM / lengthM, paceSPerM};
  });
}

function isAltitudeNoisy(track, profile, {elevGainM, elevLossM}) {
  const ripples = listRipples(track, profile);
  const [climbs, descents] = [1, -1].map(sign => ripples.filter(({grade}) => sign * grade > 0));
  const getMedian = (slopes, name) => computeMedian(slopes.map(slope => slope[name]));
  const paceChange = Math.log(getMedian(climbs, 'paceSPerM') / getMedian(descents, 'paceSPerM'));
  const gradeChange = getMedian(climbs, 'grade') - getMedian(descents, 'grade');
  const minCount = Math.max(
    MIN_RIPPLE_COUNT,
    (MIN_RIPPLES_PER_KM * track.distancesM.at(-1)) / 1000,
  );
  return (
    ripples.length >= minCount &&
    sumBy(ripples, ({riseM}) => Math.abs(riseM)) >= MIN_RIPPLE_SHARE * (elevGainM + elevLossM) &&
    paceChange < MIN_PACE_RESPONSE * gradeChange
  );
}

/** `{elevGainM, elevLossM}` of a track, as for a course but with a wider window if its altitude is noisy. */
export function measureGainAndLoss(track) {
  if (!track.elevationsM || track.distancesM.at(-1) < 1) return {elevGainM: 0, elevLossM: 0};
  const profile = buildElevationProfile(track);
  const totals = sumGainAndLoss(profile);
  return isAltitudeNoisy(track, profile, totals) ? sumGainAndLoss(smoothRipples(profile)) : totals;
}

/** Smooths between the tops and bottoms of the hills, which keep their height. */
function smoothRipples(profile) {
  const elevationsM = getLevelledElevations(profile);
  const radius = Math.round(NOISY_WINDOW_M / 2 / profile.stepM);
  const turningIndexes = findTurningIndexes(elevationsM, MIN_HILL_RISE_M);
  const boundaries = [0, ...turningIndexes, elevationsM.length - 1];
  return {
    elevationsM: boundaries
      .slice(1)
      .flatMap((toIndex, index) =>
        computeMovingMean(elevationsM.slice(boundaries[index], toIndex + 1), radius),
      ),
  };
}
