import {useMemo} from 'react';
import {v4 as createUuid} from 'uuid';
import {buildMentalTrend} from '@ridgepace/shared';
import {useRuntime} from '../contexts.js';
import {useRecords} from '../useRecords.js';

const getSortKey = entry => `${entry.date} ${entry.createdAt} ${entry.id}`;

/** Entries, newest first, each with its `race` or null. With `raceId`, only those linked to it. */
export function useMentalEntries(raceId) {
  const entries = useRecords('mentalEntry');
  const races = useRecords('race');
  return useMemo(() => {
    const racesById = new Map(races.map(race => [race.id, race]));
    return entries
      .filter(entry => !raceId || entry.raceId === raceId)
      .sort((left, right) => (getSortKey(left) < getSortKey(right) ? 1 : -1))
      .map(entry => ({...entry, race: racesById.get(entry.raceId) ?? null}));
  }, [entries, races, raceId]);
}

export function useMentalTrend() {
  const entries = useRecords('mentalEntry');
  const races = useRecords('race');
  return useMemo(() => buildMentalTrend({entries, races}), [entries, races]);
}

export function useMentalEntryActions() {
  const {database, services} = useRuntime();
  return {
    /** Creates an entry when `entryId` is undefined. */
    saveEntry: (entryId, fields) =>
      database.saveRecord('mentalEntry', {
        ...fields,
        id: entryId ?? createUuid(),
        ...(!entryId && {createdAt: new Date(services.clock.getNowMs()).toISOString()}),
      }),
    deleteEntry: entryId => database.deleteRecord('mentalEntry', entryId),
  };
}
