import {useMemo} from 'react';
import {useRuntime} from '../contexts.js';
import {useLiveRaceId} from '../live/race/useLiveRaceId.js';
import {saveRace} from './saveRace.js';

export function useRaceActions() {
  const {database, liveRace} = useRuntime();
  const liveRaceId = useLiveRaceId();
  return useMemo(
    () => ({
      saveRace: options => saveRace(database, options),
      renameRace: (id, name) => database.saveRecord('race', {id, name}),
      async deleteRace(id) {
        await database.deleteRecord('race', id);
        if (id === liveRaceId) await liveRace.endRace('abandoned');
      },
    }),
    [database, liveRace, liveRaceId],
  );
}
