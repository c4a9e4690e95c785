import {computeRaceTimes} from '@ridgepace/shared';
import {getModelInputs} from './modelInputs.js';

const NO_TIMES = {prediction: null, finishEstimate: null, reference: null, qualifyingCount: 0};

/** `race` may be null. `targetS` is the goal, else the finish estimate, else null. */
export function deriveRaceTimes({goalS = null, ...inputs}) {
  const times = inputs.race ? computeRaceTimes(inputs) : NO_TIMES;
  return {...times, goalS, targetS: goalS ?? times.finishEstimate?.estimatedS ?? null};
}

export function getRaceTimes(database, race, nowMs) {
  return deriveRaceTimes({
    ...getModelInputs(database, race, nowMs),
    goalS: database.getRecord('racePlan', race?.id)?.goalS,
  });
}
