import {useCallback} from 'react';
import {useStore} from 'zustand';
import {buildRaceKey, buildReadableRaceKey, rankingEndpoints} from '@ridgepace/shared';
import {useRuntime, useSessionState} from '../contexts.js';
import {useAsyncValue} from '../useAsyncValue.js';
import {useDatabaseValue} from '../useDatabaseValue.js';
import {useDebouncedValue} from '../useDebouncedValue.js';
import {useRecord} from '../useRecords.js';
import {buildCommunityTime, findOtherPhoneTime, isSameRanking, isSameTime} from './rankedTimes.js';
import {saveRankingEntry} from './rankingUploads.js';

function useQueueStatus() {
  const isRateLimited = useStore(useRuntime().ranking.store, state => state.isRateLimited);
  if (!useSessionState().user?.isEmailConfirmed) return 'unconfirmed';
  return isRateLimited ? 'rateLimited' : 'queued';
}

/**
 * `raceKey` is null until the runner confirms the public name. `uploadedS` is the time that the account
 * has uploaded, and `isListed` whether it is under `raceKey`. `revision` changes with each upload.
 */
export function useRaceRanking(race) {
  const {database} = useRuntime();
  const result = useRecord('raceResult', race.id);
  const entry = useRecord('rankingEntry', race.id);
  const upload = useRecord('rankingUpload', race.id);
  const queueStatus = useQueueStatus();
  const finishS = result?.finishS ?? null;
  const publicName = entry?.publicName ?? race.name;
  const raceKey = buildRaceKey(publicName, race.date);
  const resultTime = buildCommunityTime({race, result, entry: {publicName}});
  const otherPhoneTime = useDatabaseValue(() =>
    findOtherPhoneTime(database, {raceId: race.id, raceKey}),
  );
  const uploadedTime = upload?.sentTime ?? otherPhoneTime;

  function getUploadStatus() {
    if (uploadedTime && isSameTime(uploadedTime, resultTime)) return 'uploaded';
    if (otherPhoneTime) return 'locked';
    if (!finishS) return 'unavailable';
    if (entry && !resultTime) return 'impossible';
    return upload?.isRequested ? queueStatus : 'available';
  }

  return {
    finishS,
    publicName,
    raceKey: entry && raceKey,
    uploadStatus: getUploadStatus(),
    uploadedS: uploadedTime?.finishS ?? null,
    isListed: Boolean(uploadedTime && raceKey && isSameRanking(uploadedTime.raceKey, raceKey)),
    revision: JSON.stringify(uploadedTime),
    saveEntry: fields => saveRankingEntry(database, {raceId: race.id, ...fields}),
  };
}

/** The `{name, timeCount}` of rankings that resemble `typedName`. Empty while loading or offline. */
export function useSimilarRaces(typedName, date) {
  const {api} = useRuntime();
  const raceKey = useDebouncedValue(buildReadableRaceKey(typedName, date));
  const {value} = useAsyncValue(
    useCallback(
      () => raceKey && api.callEndpoint(rankingEndpoints.listSimilarRaces, {query: {raceKey}}),
      [api, raceKey],
    ),
  );
  return value?.races ?? [];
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
