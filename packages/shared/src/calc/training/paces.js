import {clampNumber, computeEffortKm, computeMedian} from '../core/index.js';
import {computeBasePredictionS} from '../prediction/timeModels.js';

// Paces are seconds per effort km, which equals the pace on level ground.
const DEFAULT_EASY_PACE_S = 450;
const MIN_PLAUSIBLE_PACE_S = 180;
const MAX_PLAUSIBLE_PACE_S = 900;
const MIN_EASY_TO_TEMPO_RATIO = 1.08;
const MAX_EASY_TO_TEMPO_RATIO = 1.35;
const SPEED_RACE = {distanceM: 5000};
const TEMPO_RACE = {distanceM: 15_000};
const DISTANCE_STEP_M = 10;

/** `{easy, tempo, speed, race}`. Only `easy` is set when `reference` cannot give running paces. */
export function computeTrainingPaces({runs, reference, race}) {
  const medianPaceS = computeMedian(
    runs
      .map(run => run.movingTimeS / computeEffortKm(run))
      .filter(paceS => paceS >= MIN_PLAUSIBLE_PACE_S && paceS <= MAX_PLAUSIBLE_PACE_S),
  );
  if (!reference || reference.activity.kind === 'hike' || medianPaceS === null) {
    return {easy: Math.round(medianPaceS ?? DEFAULT_EASY_PACE_S)};
  }
  const predictPaceS = course =>
    Math.round(computeBasePredictionS(course, reference) / computeEffortKm(course));
  const tempo = predictPaceS(TEMPO_RACE);
  const easy = Math.round(
    clampNumber(medianPaceS, tempo * MIN_EASY_TO_TEMPO_RATIO, tempo * MAX_EASY_TO_TEMPO_RATIO),
  );
  return {
    easy,
    tempo,
    speed: predictPaceS(SPEED_RACE),
    ...(race && {race: Math.min(easy, predictPaceS(race))}),
  };
}

/** Seconds per km at easy effort on a loop with `gainMPerKm` of ascent. */
export const computeTerrainPaceS = (paces, gainMPerKm) =>
  paces.easy * computeEffortKm({distanceM: 1000, elevGainM: gainMPerKm});

export const computeDistanceAtPaceM = (durationS, paceS) => (durationS / paceS) * 1000;

/** Rounds down, so that a value at a cap stays within it. */
export const floorMetres = valueM => Math.floor(valueM / DISTANCE_STEP_M + 1e-9) * DISTANCE_STEP_M;
