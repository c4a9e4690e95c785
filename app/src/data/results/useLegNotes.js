import {FINISH_ID, assignLegNotes} from '@ridgepace/shared';
import {useCallback, useMemo} from 'react';
import {useRuntime} from '../contexts.js';
import {useAsyncValue} from '../useAsyncValue.js';
import {useDatabaseValue} from '../useDatabaseValue.js';
import {useRecords} from '../useRecords.js';
import {listLegNotes, loadEarlierLegNotes, saveLegNote} from './legNotes.js';

/** `{legs, saveNote(leg, text)}`. Each leg is one of `stations` with the leg's `fromM` and `notes`. */
export function useLegNotes(race, stations) {
  const {database} = useRuntime();
  const notes = useDatabaseValue(() => listLegNotes(database, race.id));
  const noteLists = assignLegNotes(notes, stations, race.distanceM);
  return {
    legs: stations.map((station, index) => ({
      ...station,
      fromM: stations[index - 1]?.distanceM ?? 0,
      notes: noteLists[index],
    })),
    saveNote: (leg, text) => saveLegNote(database, race, leg, text),
  };
}

/** For each leg of a race plan, the notes from `loadEarlierLegNotes`. One for this very leg has no `stationName`. */
export function useEarlierLegNotes({race, checkpoints}) {
  const {database} = useRuntime();
  const allNotes = useRecords('legNote');
  const {value: notes} = useAsyncValue(
    useCallback(
      () => (allNotes.length > 0 ? loadEarlierLegNotes(database, race) : null),
      [database, race, allNotes],
    ),
  );
  return useMemo(() => {
    const finish = {id: FINISH_ID, name: null, distanceM: race.distanceM};
    const stations = [...checkpoints, finish];
    return assignLegNotes(notes ?? [], stations, race.distanceM).map((legNotes, index) =>
      legNotes.map(note =>
        note.stationName === stations[index].name ? {...note, stationName: null} : note,
      ),
    );
  }, [notes, race, checkpoints]);
}
