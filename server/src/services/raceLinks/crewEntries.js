import {buildPassageId, findEntryFault, isValidChange} from '@ridgepace/shared';
import {ApiError} from '../../ApiError.js';
import * as repository from '../../repositories/raceLinks.js';
import {countAttempt} from '../account/attemptLimits.js';
import {getClockDate} from '../getClockDate.js';
import {hashToken} from '../secretTokens.js';
import {createEndedError} from '../sharing.js';
import {applyChanges} from '../sync/applyChanges.js';
import {deriveProgress, runWithSharedRace} from './progress.js';

/**
 * The sync `changes` that write `entries` to the runner's `passage` records, and the new `entryTimes`.
 * The time entered last wins, so neither a delayed nor a repeated request undoes a correction.
 */
function mergeEntries({id: writerId, raceId, version, ...sharedRace}, entries, nowMs) {
  const entryTimes = {...sharedRace.entryTimes};
  const stamp = {writerId, sequence: version};
  const changesById = new Map();
  for (const {stationId, fieldName, timeMs, ...entry} of entries) {
    const key = `${stationId}/${fieldName}`;
    if (entry.enteredAtMs < entryTimes[key]) continue;
    entryTimes[key] = Math.min(entry.enteredAtMs, nowMs);
    const fields = {raceId, stationId, source: 'crew'};
    const id = buildPassageId(fields);
    const {record, edits} = changesById.get(id) ?? {record: {id, ...fields}, edits: {id: stamp}};
    changesById.set(id, {
      type: 'passage',
      id,
      record: {...record, [fieldName]: timeMs},
      edits: {...edits, [fieldName]: stamp},
    });
  }
  return {entryTimes, changes: [...changesById.values()].filter(isValidChange)};
}

export async function saveCrewEntries(context, {shareToken, entries}) {
  const {pool, clock, realtime} = context;
  const link = await repository.selectLink(pool, hashToken(shareToken), getClockDate(clock));
  if (!link) throw createEndedError();
  if (link.role !== 'crew') {
    throw new ApiError(403, 'crewLinkRequired', `A ${link.role} link cannot enter times.`);
  }
  await countAttempt(context, 'crewEntriesByLink', link.id);

  const {linkIds, ...response} = await runWithSharedRace(context, link, async (client, stored) => {
    if (!stored?.linkIds.includes(link.id)) throw createEndedError();
    const nowMs = clock.getNowMs();
    const validEntries = entries.filter(
      entry => !findEntryFault(entry, {...stored.plan, progress: stored.progress, nowMs}),
    );
    const {changes, entryTimes} = mergeEntries(stored, validEntries, nowMs);
    await applyChanges(client, link.userId, changes);
    const derived = await deriveProgress(context, client, stored);
    if (!derived) throw createEndedError();
    await repository.updateProgress(client, {...stored, ...derived, entryTimes});
    return {
      linkIds: stored.linkIds,
      version: stored.version + 1,
      progress: derived.progress,
      rejectedCount: entries.length - validEntries.length,
    };
  });
  await realtime.announceUpdate(...linkIds);
  return response;
}
