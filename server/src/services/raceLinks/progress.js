// A shared race's progress and lifetime follow the account's synced records, whichever phone wrote them.
import {
  HOUR_MS,
  computeLinkExpiryMs,
  getRaceStartMs,
  isSameValue,
  sharedProgressSchema,
} from '@ridgepace/shared';
import {runTransaction} from '../../database.js';
import * as repository from '../../repositories/raceLinks.js';
import {lockUser} from '../../repositories/users.js';
import {getClockDate} from '../getClockDate.js';

const CHILD_TYPES = ['passage', 'raceResult', 'withdrawal'];
// A deleted link cannot return, so a mistyped date or result can be corrected for this long.
const CORRECTION_PERIOD_MS = HOUR_MS;

/** Runs `operation(client, sharedRace)` under the lock that every change to a user's links holds. */
export const runWithSharedRace = ({pool, clock}, key, operation) =>
  runTransaction(pool, async client => {
    await lockUser(client, {userId: key.userId});
    return operation(client, await repository.selectSharedRace(client, key, getClockDate(clock)));
  });

/** Resolves to the current `{progress, expiresAtMs}` of `sharedRace`, or to null without a synced race. */
export async function deriveProgress({clock}, client, sharedRace) {
  const {plan, source, progress: previous, expiresAtMs: previousExpiryMs = 0} = sharedRace;
  const rows = await repository.selectRaceRecords(client, sharedRace, CHILD_TYPES);
  const listRecords = type => rows.filter(row => row.type === type).map(row => row.record);
  const [[race], [result], [withdrawal]] = ['race', 'raceResult', 'withdrawal'].map(listRecords);
  if (!race) return null;

  const nowMs = clock.getNowMs();
  const finishS = result?.finishS ?? null;
  const timeMs = withdrawal?.timeMs ?? previous?.withdrawal?.timeMs ?? nowMs;
  const progress = sharedProgressSchema.parse({
    scheduledStartMs: getRaceStartMs({
      ...race,
      utcOffsets: race.utcOffsets ?? plan.race.utcOffsets,
    }),
    records: listRecords('passage'),
    finishS,
    withdrawal:
      finishS === null && (result || withdrawal) ? {timeMs, isConfirmed: Boolean(result)} : null,
  });
  const expiresAtMs = Math.max(
    computeLinkExpiryMs({schedule: plan.schedule, progress, limitS: source.limitS}),
    Math.min(previousExpiryMs, nowMs + CORRECTION_PERIOD_MS),
  );
  return {progress, expiresAtMs: Math.round(expiresAtMs)};
}

/** Brings the user's race links up to date with the pushed `changes`. */
export async function refreshRaceLinks(context, userId, changes) {
  const {pool, clock, realtime} = context;
  if (!changes.some(({type}) => type === 'race' || CHILD_TYPES.includes(type))) return;
  for (const {raceId} of await repository.selectUserRaces(pool, userId, getClockDate(clock))) {
    const linkIds = await runWithSharedRace(context, {userId, raceId}, async (client, stored) => {
      const derived = stored && (await deriveProgress(context, client, stored));
      if (!derived || isSameValue(derived.progress, stored.progress)) return [];
      await repository.updateProgress(client, {...stored, ...derived});
      return stored.linkIds;
    });
    await realtime.announceUpdate(...linkIds);
  }
}
