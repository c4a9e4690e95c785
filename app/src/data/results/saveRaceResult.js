const EMPTY_OUTCOME = {finishS: null, dnfKm: null, dnfElapsedS: null, dnfReason: null};

/**
 * Creates or replaces the result of `race`. `fields` has `finishS`, or `dnfKm` with the optional
 * `dnfElapsedS` and `dnfReason`. An omitted `activityId` or `reportedGelCount` keeps its saved value.
 */
export async function saveRaceResult(runtime, race, fields) {
  await runtime.database.saveRecord('raceResult', {...EMPTY_OUTCOME, ...fields, id: race.id});
}
