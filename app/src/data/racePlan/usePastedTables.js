import {useDeferredValue, useMemo} from 'react';
import {
  CodedError,
  mergeCheckpointTable,
  readCheckpointTable,
  readSplitsTable,
} from '@ridgepace/shared';
import {useServices} from '../contexts.js';
import {useRecord} from '../useRecords.js';
import {readTableFile} from './readTableFile.js';
import {useCheckpointPartition} from './useRacePlanRecords.js';

/** `{value}` or, for a text that `readText` refuses, `{error}`. An empty text gives neither. */
function tryReading(text, readText) {
  try {
    return text.trim() ? {value: readText()} : {};
  } catch (error) {
    if (error instanceof CodedError) return {error};
    throw error;
  }
}

/** Returns `pickTableText()`, which resolves to null on cancel. */
export function useTableFilePicker() {
  const {filePicker} = useServices();
  return async function pickTableText() {
    const [file] = await filePicker.pickFiles({allowMultiple: false});
    return file ? readTableFile(file) : null;
  };
}

/** `{table, merge, error}`: the results of `readCheckpointTable` and `mergeCheckpointTable`. */
export function useCheckpointTable({race, course}, {text: typedText, choices, keepsRaceDistance}) {
  const text = useDeferredValue(typedText);
  const partition = useCheckpointPartition(race.id);
  // The distance of a race that has been run is part of its result.
  const isDistanceFixed = Boolean(useRecord('raceResult', race.id));
  const {value: table, error} = useMemo(
    () => tryReading(text, () => readCheckpointTable({text, race, choices})),
    [text, race, choices],
  );
  const merge = useMemo(
    () =>
      table &&
      mergeCheckpointTable({
        table,
        race,
        course,
        checkpoints: Object.values(partition).flat(),
        keepsRaceDistance,
        isDistanceFixed,
      }),
    [table, race, course, partition, keepsRaceDistance, isDistanceFixed],
  );
  return {table, merge, error};
}

/** `{finishers, error}`, as from `readSplitsTable`. */
export function useSplitsTable({race, checkpoints}, typedText) {
  const text = useDeferredValue(typedText);
  const {value, error} = useMemo(
    () => tryReading(text, () => readSplitsTable({text, race, checkpoints})),
    [text, race, checkpoints],
  );
  return {finishers: value?.finishers ?? [], error};
}
