import {useMemo} from 'react';
import {useRuntime} from '../contexts.js';
import {useLiveRaceId} from '../liveRace/useLiveRaceId.js';
import {pickCourse} from './pickCourse.js';
import {saveRace} from './saveRace.js';

export function useRaceActions() {
  const {database, liveRace, services} = useRuntime();
  const liveRaceId = useLiveRaceId();
  return useMemo(
    () => ({
      saveRace: options => saveRace(database, options),
      renameRace: (id, name) => database.saveRecord('race', {id, name}),
      async deleteRace(id) {
        await database.deleteRecord('race', id);
        if (id === liveRaceId) await liveRace.endRace('abandoned');
      },
      pickCourse: () => pickCourse(services.filePicker),
    }),
    [database, liveRace, liveRaceId, services],
  );
}
