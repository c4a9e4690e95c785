import {useCallback} from 'react';
import {buildRaceKey, rankingEndpoints} from '@ridgepace/shared';
import {useRuntime} from '../contexts.js';
import {useAsyncValue} from '../useAsyncValue.js';
import {useRecord} from '../useRecords.js';
import {saveRankingEntry} from './rankingUploads.js';

function getUploadStatus({finishS, entry, upload}) {
  if (!finishS) return 'unavailable';
  if (entry?.isUploaded) return 'uploaded';
  return upload?.isRequested ? 'queued' : 'available';
}

/** `raceKey` is null until the runner confirms the public name. `revision` changes with each upload. */
export function useRaceRanking(race) {
  const {database} = useRuntime();
  const finishS = useRecord('raceResult', race.id)?.finishS ?? null;
  const entry = useRecord('rankingEntry', race.id);
  const upload = useRecord('rankingUpload', race.id);
  return {
    finishS,
    publicName: entry?.publicName ?? race.name,
    raceKey: entry && buildRaceKey(entry.publicName, race.date),
    uploadStatus: getUploadStatus({finishS, entry, upload}),
    revision: JSON.stringify([entry?.isUploaded, upload?.sentTime]),
    saveEntry: fields => saveRankingEntry(database, {raceId: race.id, ...fields}),
  };
}

/** `reloadValue` also retries a queued upload. */
export function useRankingSummary(raceKey, finishS) {
  const {api, ranking} = useRuntime();
  const summary = useAsyncValue(
    useCallback(
      () => api.callEndpoint(rankingEndpoints.getSummary, {query: {raceKey, finishS}}),
      [api, raceKey, finishS],
    ),
  );
  return {
    ...summary,
    reloadValue() {
      ranking.reconcileUploads();
      summary.reloadValue();
    },
  };
}

export function useRankingPage(raceKey, pageIndex) {
  const {api} = useRuntime();
  return useAsyncValue(
    useCallback(
      () => api.callEndpoint(rankingEndpoints.listTimes, {query: {raceKey, pageIndex}}),
      [api, raceKey, pageIndex],
    ),
  );
}
