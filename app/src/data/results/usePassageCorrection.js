import {useRuntime} from '../contexts.js';
import {getRacePassages, writePassage} from '../passages/passageRecords.js';
import {useDatabaseValue} from '../useDatabaseValue.js';

/** `{startMs, saveTimes}`: the instant from which station times count, and the action that corrects them. */
export function usePassageCorrection(raceId, stationId) {
  const {database} = useRuntime();
  return {
    startMs: useDatabaseValue(() => getRacePassages(database, raceId)?.startMs),
    saveTimes: times =>
      database.runTransaction(transaction =>
        writePassage(transaction, {
          ...times,
          raceId,
          stationId,
          source: 'correction',
          rejectedUntilMs: null,
        }),
      ),
  };
}
