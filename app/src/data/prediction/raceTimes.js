import {computePreRaceTimes, computeRaceTimes, restoreSavedTimes} from '@ridgepace/shared';
import {listActivities} from '../activities/listActivities.js';
import {listRaceResults} from './raceResults.js';

const NO_TIMES = {prediction: null, planTime: null, reference: null, qualifyingCount: 0};

function selectTimes({race, activities, results, nowMs}) {
  const result = results.find(candidate => candidate.race.id === race.id);
  if (result?.prediction) return restoreSavedTimes({race, record: result.prediction, activities});
  const times = computePreRaceTimes({race, activities, results, nowMs});
  // A past date without a result or earlier training still gets a time, from current training.
  return times.prediction || result ? times : computeRaceTimes({race, activities, results, nowMs});
}

/** `race` may be null. `targetS` is the goal time, else the plan time, else null. */
export function deriveRaceTimes({goalS = null, ...inputs}) {
  const times = inputs.race ? selectTimes(inputs) : NO_TIMES;
  return {...times, goalS, targetS: goalS ?? times.planTime?.plannedS ?? null};
}

export function getRaceTimes(database, race, nowMs) {
  return deriveRaceTimes({
    race,
    activities: listActivities(database),
    results: listRaceResults(database),
    goalS: database.getRecord('racePlan', race?.id)?.goalS,
    nowMs,
  });
}
