import {computeDistanceAtPaceM, computeTerrainPaceS, floorMetres} from './paces.js';

// On steeper ground the effort sets the pace, so a step has no target.
const MAX_PACED_GAIN_M_PER_KM = 15;
const STRIDE_COUNT = 4;
const STRIDE_STEPS = [
  {kind: 'work', durationS: 20},
  {kind: 'recovery', durationS: 70},
];
const STRIDES_S = STRIDE_COUNT * (STRIDE_STEPS[0].durationS + STRIDE_STEPS[1].durationS);
const RACE_PACE_COOL_DOWN_M = 1500;

/** A step of `distanceM` with `paceSPerKm` as its target, if the runner's paces are known. */
export const buildDistanceStep = (kind, distanceM, paces, paceSPerKm = paces.easy) => ({
  kind,
  distanceM,
  ...(paces.tempo && paceSPerKm && {paceSPerKm: Math.round(paceSPerKm)}),
});

/** A continuous run at easy effort. `gainMPerKm` is null when the plan prescribes no gain. */
export function buildEasyRun({kind = 'easy', workout, distanceM, gainMPerKm, paces}) {
  const paceS = computeTerrainPaceS(paces, gainMPerKm ?? 0);
  return {
    kind,
    workout,
    targetDistanceM: distanceM,
    targetDurationS: Math.floor((distanceM / 1000) * paceS),
    targetElevGainM: gainMPerKm === null ? null : floorMetres((gainMPerKm * distanceM) / 1000),
    steps: [
      buildDistanceStep(
        'run',
        distanceM,
        paces,
        gainMPerKm > MAX_PACED_GAIN_M_PER_KM ? null : paceS,
      ),
    ],
  };
}

/** Replaces the end of the easy `run` with strides, if the run is long enough to warm up for them. */
export function addStrides(run, paces) {
  const stridesM = floorMetres(computeDistanceAtPaceM(STRIDES_S, paces.easy));
  if (run.targetDistanceM < 3 * stridesM) return run;
  return {
    ...run,
    workout: 'strides',
    steps: [
      {...run.steps[0], distanceM: run.targetDistanceM - stridesM},
      {kind: 'repeat', repeatCount: STRIDE_COUNT, steps: STRIDE_STEPS},
    ],
  };
}

/** Puts `racePaceM` at race pace near the end of the long `run`. */
export function addRacePace(run, racePaceM, paces) {
  const [easyStep] = run.steps;
  const savedS = (racePaceM / 1000) * (paces.easy - (paces.race ?? paces.easy));
  return {
    ...run,
    workout: 'racePaceLong',
    targetDurationS: Math.round(run.targetDurationS - savedS),
    steps: [
      {...easyStep, distanceM: run.targetDistanceM - racePaceM - RACE_PACE_COOL_DOWN_M},
      buildDistanceStep('work', racePaceM, paces, paces.race ?? null),
      buildDistanceStep('coolDown', RACE_PACE_COOL_DOWN_M, paces),
    ],
  };
}
