import {
  MAX_PACED_GAIN_M_PER_KM,
  computeDistanceAtPaceM,
  computeTerrainPaceS,
  floorMetres,
} from './paces.js';

const STRIDE_COUNT = 4;
const STRIDE_STEPS = [
  {kind: 'work', durationS: 20},
  {kind: 'recovery', durationS: 70},
];
const STRIDES_S = STRIDE_COUNT * (STRIDE_STEPS[0].durationS + STRIDE_STEPS[1].durationS);
const RACE_PACE_COOL_DOWN_M = 1500;

/** A step of `distanceM` with `paceSPerKm` as its target, if the runner's paces are known. */
const buildDistanceStep = (kind, distanceM, paces, paceSPerKm = paces.easy) => ({
  kind,
  distanceM,
  ...(paces.tempo && paceSPerKm && {paceSPerKm: Math.round(paceSPerKm)}),
});

/** A step of `distanceM` at easy effort. On steep ground it has no pace. */
export const buildEasyStep = (kind, distanceM, paces, gainMPerKm) =>
  buildDistanceStep(
    kind,
    distanceM,
    paces,
    gainMPerKm > MAX_PACED_GAIN_M_PER_KM ? null : computeTerrainPaceS(paces, gainMPerKm),
  );

/**
 * A continuous run at easy effort, of `distanceM` or as far as `maxDurationS` allows. `gainMPerKm` is null
 * when the plan prescribes no gain.
 */
export function buildEasyRun({kind = 'easy', workout, distanceM, maxDurationS, gainMPerKm, paces}) {
  const paceS = computeTerrainPaceS(paces, gainMPerKm ?? 0);
  const targetDistanceM = floorMetres(
    Math.min(distanceM, computeDistanceAtPaceM(maxDurationS, paceS)),
  );
  return {
    kind,
    workout,
    targetDistanceM,
    targetDurationS: Math.floor((targetDistanceM / 1000) * paceS),
    targetElevGainM:
      gainMPerKm === null ? null : floorMetres((gainMPerKm * targetDistanceM) / 1000),
    steps: [buildEasyStep('run', targetDistanceM, paces, gainMPerKm ?? 0)],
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
