/** Adds the reference count that the library lacks. `acquireLock` returns its release function. */
export function createWakeLock({keepAwake}) {
  const holders = new Set();
  return {
    acquireLock() {
      function releaseLock() {
        if (holders.delete(releaseLock) && holders.size === 0) keepAwake.deactivateKeepAwake();
      }
      holders.add(releaseLock);
      keepAwake.activateKeepAwake();
      return releaseLock;
    },
  };
}
