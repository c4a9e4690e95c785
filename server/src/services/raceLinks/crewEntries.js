import {buildPassageId, findEntryFault, isValidChange} from '@ridgepace/shared';
import {ApiError} from '../../ApiError.js';
import * as repository from '../../repositories/raceLinks.js';
import {countAttempt} from '../account/attemptLimits.js';
import {getClockDate} from '../getClockDate.js';
import {hashToken} from '../secretTokens.js';
import {createEndedError} from '../sharing.js';
import {applyChanges} from '../sync/applyChanges.js';
import {deriveProgress, runWithSharedRace} from './progress.js';

const MAX_HISTORY_LENGTH = 8;

const findCurrentEntry = history => history.findLast(entry => !entry.isUndone);

/** A field's `history`, in the order of entry, with `entry` applied. Repeating it changes nothing. */
function addToHistory(history, {timeMs, enteredAtMs, undoneEntryMs}, nowMs) {
  if (undoneEntryMs !== undefined)
    return history.map(old => (old.enteredAtMs === undoneEntryMs ? {...old, isUndone: true} : old));
  if (history.some(old => old.enteredAtMs === enteredAtMs && old.timeMs === timeMs)) return history;
  // An entry from a clock that is ahead must not outrank later corrections.
  return [...history, {timeMs, enteredAtMs, orderMs: Math.min(enteredAtMs, nowMs)}]
    .sort((left, right) => left.orderMs - right.orderMs)
    .slice(-MAX_HISTORY_LENGTH);
}

/**
 * The sync `changes` that write `entries` to the runner's `passage` records, and the new `entryTimes`.
 * The time entered last wins, in any order of arrival. An undo withdraws only its own entry, so it
 * keeps a time from another phone that its page had not received.
 */
function mergeEntries({id: writerId, raceId, version, ...sharedRace}, entries, nowMs) {
  const entryTimes = {...sharedRace.entryTimes};
  const stamp = {writerId, sequence: version};
  const changesById = new Map();
  for (const {stationId, fieldName, ...entry} of entries) {
    const key = `${stationId}/${fieldName}`;
    const history = entryTimes[key] ?? [];
    entryTimes[key] = addToHistory(history, entry, nowMs);
    const current = findCurrentEntry(entryTimes[key]);
    if (current === findCurrentEntry(history)) continue;
    // The history lacks a time that was entered through links which have since ended.
    const {timeMs} = current ?? entry;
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
