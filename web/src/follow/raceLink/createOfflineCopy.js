const STATE_PREFIX = 'raceLink/';
const ENTRIES_PREFIX = 'crewEntries/';

/** A race link's last state and unsent entries in this browser. */
export function createOfflineCopy(storage, shareToken) {
  const [stateKey, entriesKey] = [STATE_PREFIX + shareToken, ENTRIES_PREFIX + shareToken];
  return {
    readState: () => storage.readValue(stateKey),
    writeState: state => storage.writeValue(stateKey, state),
    // Read on each use, because another tab can change them.
    readEntries: () => storage.readValue(entriesKey) ?? [],
    writeEntries: entries => storage.writeValue(entriesKey, entries.length > 0 ? entries : null),
    areEntriesPersisted: () => storage.isPersisted(entriesKey),
    eraseCopy: () => [stateKey, entriesKey].forEach(key => storage.writeValue(key, null)),
  };
}

/** Covers links that are never opened again. */
export function eraseExpiredCopies(storage, browserNowMs) {
  for (const key of storage.listKeys().filter(name => name.startsWith(STATE_PREFIX))) {
    const copy = createOfflineCopy(storage, key.slice(STATE_PREFIX.length));
    const state = copy.readState();
    if (!(browserNowMs + state?.clockOffsetMs < state?.expiresAtMs)) copy.eraseCopy();
  }
}
