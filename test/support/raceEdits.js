import {buildRace} from '../builders/records.js';

export const RACE_IDS = ['first', 'second'];
export const EDIT_KINDS = ['name', 'name', 'startTime', 'course', 'delete'];

/** A race as three independent values. The course and its distance are one value. */
export async function readRaceState(database, id) {
  const race = database.getRecord('race', id);
  return (
    race && {
      name: race.name,
      startTime: race.startTime,
      course: `${race.distanceM}:${race.course && (await database.readBlob(race.course))}`,
    }
  );
}

/** Applies an edit whose value is unique to `step`, and returns the names of the values that it set. */
export async function editRace(database, {kind, raceId: id}, step) {
  const isNew = !database.getRecord('race', id);
  await database.runTransaction(transaction => {
    if (isNew)
      return transaction.saveRecord('race', buildRace({id, name: `Created ${step}`, course: null}));
    if (kind === 'delete') return transaction.deleteRecord('race', id);
    const edits = {
      name: {name: `Renamed ${step}`},
      startTime: {startTime: `08:${10 + step}`},
      course: {distanceM: 60_000 + step, course: transaction.createBlob(`course ${step}`)},
    };
    transaction.saveRecord('race', {id, ...edits[kind]});
  });
  return isNew || kind === 'delete' ? ['name', 'startTime', 'course'] : [kind];
}
