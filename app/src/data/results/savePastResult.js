import {CodedError, findRaceActivities, hasSimilarDistance} from '@ridgepace/shared';
import {v4 as createUuid} from 'uuid';
import {listActivities} from '../activities/listActivities.js';
import {loadRaceActivities} from '../prediction/loadRaceActivities.js';

const DEFAULT_START_TIME = '08:00';
const RECORDING_TIME_TOLERANCE = 0.05;

/** The id of the activity that matches `race` in day, distance and time, or null. */
function findRecordingId(database, race, finishS) {
  const {suggestion} = findRaceActivities(race, listActivities(database));
  const recordedS = suggestion?.elapsedTimeS ?? suggestion?.movingTimeS;
  return Math.abs(recordedS / finishS - 1) <= RECORDING_TIME_TOLERANCE ? suggestion.id : null;
}

/** Saves a race with its finish in one transaction. A stored race of that day and distance gets the finish. */
export async function savePastResult({database}, {finishS, ...raceFields}) {
  await loadRaceActivities(database, [raceFields]);
  await database.runTransaction(transaction => {
    const storedRace = database
      .listRecords('race')
      .find(race => race.date === raceFields.date && hasSimilarDistance(race, raceFields));
    if (database.getRecord('raceResult', storedRace?.id)) {
      throw new CodedError('resultExists', `Race "${storedRace.id}" already has a result.`);
    }
    const race = storedRace ?? {
      id: createUuid(),
      startTime: DEFAULT_START_TIME,
      elevLossM: raceFields.elevGainM,
      ...raceFields,
    };
    if (!storedRace) transaction.saveRecord('race', race);
    const activityId = findRecordingId(database, race, finishS);
    transaction.saveRecord('raceResult', {id: race.id, finishS, activityId});
  });
}
