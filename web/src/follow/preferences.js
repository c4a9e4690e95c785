// Browsers that block site data throw on any use of localStorage; a choice then lasts until reload.
const STORAGE_KEY = 'followerPreferences';

/** The `units` and `timeZone` that the follower has chosen, if any. */
export function loadPreferences() {
  try {
    return JSON.parse(localStorage.getItem(STORAGE_KEY)) ?? {};
  } catch {
    return {};
  }
}

/** Returns whether `preferences` were stored. */
export function savePreferences(preferences) {
  try {
    localStorage.setItem(STORAGE_KEY, JSON.stringify(preferences));
    return true;
  } catch {
    return false;
  }
}
