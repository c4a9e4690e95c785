import {useMemo} from 'react';
import {useRuntime} from '../contexts.js';
import {pickCourse} from './pickCourse.js';
import {saveRace} from './saveRace.js';

export function useRaceActions() {
  const {database, services} = useRuntime();
  return useMemo(
    () => ({
      saveRace: options => saveRace(database, options),
      renameRace: (id, name) => database.saveRecord('race', {id, name}),
      deleteRace: id => database.deleteRecord('race', id),
      pickCourse: () => pickCourse(services.filePicker),
    }),
    [database, services],
  );
}
