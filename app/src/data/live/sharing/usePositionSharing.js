import {useStore} from 'zustand';
import {SHARE_DURATION_MS} from '@ridgepace/shared';
import {EXPIRY_WARNING_MS} from './expiryNotifications.js';
import {useRuntime} from '../../contexts.js';
import {useUntilFinish} from '../../raceLinks/useRaceLinks.js';
import {useRaceNowMs} from '../recorder/useRecording.js';

// Renewing a younger link would gain too little to be worth sending to everyone.
const MIN_RENEWAL_AGE_MS = SHARE_DURATION_MS / 2;

function getLinkStatus({share, endedShare, raceId, isUntilFinish, nowMs}) {
  if (nowMs >= share?.expiresAtMs) return isUntilFinish ? 'extended' : 'expired';
  if (share) return nowMs >= share.expiresAtMs - EXPIRY_WARNING_MS ? 'expiring' : 'active';
  if (endedShare?.raceId !== raceId) return 'none';
  return endedShare.isExpired ? 'expired' : 'revoked';
}

/**
 * `linkStatus` is that of the follow link: 'none', 'active', 'expiring' (its last hour), 'expired',
 * 'extended' (expired, while sharing continues for race links) or 'revoked' (by the server).
 */
export function usePositionSharing({race, targetS, startMs}) {
  const {sharing} = useRuntime();
  const {activeShare, endedShare, queuedCount, isStopQueued, isOnline} = useStore(sharing.store);
  const nowMs = useRaceNowMs();
  const [isUntilFinish] = useUntilFinish(race.id);
  const share = activeShare?.raceId === race.id ? activeShare : null;
  const expiresAtMs = share?.expiresAtMs ?? nowMs + SHARE_DURATION_MS;
  return {
    isSharing: share !== null,
    linkStatus: getLinkStatus({share, endedShare, raceId: race.id, isUntilFinish, nowMs}),
    expiresAtMs,
    isUntilFinish,
    remainingAtStartMs: expiresAtMs - (startMs ?? nowMs),
    isRaceLongerThanLink: Boolean(targetS) && (startMs ?? nowMs) + targetS * 1000 > expiresAtMs,
    isRenewable: nowMs + SHARE_DURATION_MS - expiresAtMs >= MIN_RENEWAL_AGE_MS,
    queuedCount,
    isStopQueued,
    isOnline,
    startSharing: () => sharing.startSharing({race, targetS, startMs}),
    stopSharing: () => sharing.stopSharing('stopped'),
    openShareSheet: sharing.openShareSheet,
  };
}
