import {CREW_ENTRIES_PATH, MAX_ENTRY_BATCH_SIZE} from '@ridgepace/shared';

const REQUEST_TIMEOUT_MS = 20_000;

/**
 * Keeps each crew entry in `copy` until the server has answered. `onSaved` gets that response, and
 * `onFailure` the API's error or that of the network.
 */
export function createEntryQueue({serverUrl, shareToken, copy, onSaved, onFailure}) {
  let isSending = false;

  async function sendBatch(entries) {
    const response = await fetch(serverUrl + CREW_ENTRIES_PATH, {
      method: 'POST',
      headers: {'Content-Type': 'application/json'},
      body: JSON.stringify({shareToken, entries}),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    const result = await response.json();
    if (!result.progress) throw result.error;
    const isSent = queued => entries.some(entry => entry.enteredAtMs === queued.enteredAtMs);
    copy.writeEntries(copy.readEntries().filter(queued => !isSent(queued)));
    onSaved(result);
  }

  async function flushEntries() {
    if (isSending) return;
    isSending = true;
    try {
      while (copy.readEntries().length > 0)
        await sendBatch(copy.readEntries().slice(0, MAX_ENTRY_BATCH_SIZE));
    } catch (error) {
      onFailure(error);
    }
    isSending = false;
  }

  return {
    flushEntries,
    addEntry(entry) {
      copy.writeEntries([...copy.readEntries(), entry]);
      flushEntries();
    },
  };
}
