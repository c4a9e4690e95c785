import {hasSimilarDistance, isSameCourse} from '@ridgepace/shared';
import {loadCourse} from '../races/loadCourse.js';
import {memoizeByRace} from '../recordChanges.js';

export const listLegNotes = memoizeByRace(['legNote'], (database, raceId) =>
  database
    .listRecords('legNote')
    .filter(note => note.raceId === raceId)
    .sort((left, right) => left.toShare - right.toShare),
);

/** Replaces the `notes` of the `leg`, `{id, name, fromM, distanceM, notes}`, by `text`, or by none if it is null. */
export function saveLegNote(database, race, leg, text) {
  const id = `${race.id}:${leg.id}`;
  return database.runTransaction(transaction => {
    for (const note of leg.notes) {
      if (note.id !== id || !text) transaction.deleteRecord('legNote', note.id);
    }
    if (!text) return;
    transaction.saveRecord('legNote', {
      id,
      raceId: race.id,
      stationId: leg.id,
      stationName: leg.name,
      fromShare: leg.fromM / race.distanceM,
      toShare: Math.min(1, leg.distanceM / race.distanceM),
      text,
    });
  });
}

/** Resolves to the notes of earlier races on the course of `race`, each with its `race`, the latest first. */
export async function loadEarlierLegNotes(database, race) {
  const earlierRaces = database
    .listRecords('race')
    .filter(other => other.date < race.date && hasSimilarDistance(other, race))
    .filter(other => listLegNotes(database, other.id).length > 0)
    .sort((left, right) => (left.date < right.date ? 1 : -1));
  const addCourse = async record => ({race: record, course: await loadCourse(database, record)});
  const notes = [];
  for (const other of earlierRaces) {
    if (isSameCourse(await addCourse(race), await addCourse(other)))
      notes.push(...listLegNotes(database, other.id).map(note => ({...note, race: other})));
  }
  return notes;
}
