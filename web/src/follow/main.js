import {readRegionalSettings} from '../readRegionalSettings.js';
import {createRaceView} from './createRaceView.js';
import {followShare} from './followShare.js';
import {BUSY_MESSAGE, UNREACHABLE_MESSAGE, getEndMessage} from './messages.js';
import {loadPreferences, savePreferences} from './preferences.js';
import {applyPositions, applySnapshot} from './shareState.js';

const RENDER_INTERVAL_MS = 5000;

const regionalSettings = readRegionalSettings();
const preferences = loadPreferences();
let state = null;
let raceView = null;

const getServerNowMs = () => Date.now() + state.clockOffsetMs;
const isExpired = () => state !== null && getServerNowMs() >= state.expiresAtMs;

function showMessage({title, text}) {
  document.title = `${title} · Ridgepace`;
  document.getElementById('message').hidden = false;
  document.getElementById('message-title').textContent = title;
  document.getElementById('message-text').textContent = text;
}

function endSharing(reason) {
  // The server gives no reason to a page that was offline when the link ran out.
  showMessage(getEndMessage(reason ?? (isExpired() ? 'expired' : null)));
  stopFollowing();
  raceView?.removeView();
  raceView = null;
  state = null;
}

function renderPage(nextState = state) {
  state = nextState;
  if (!state) return;
  if (isExpired() && !state.isConnected) return endSharing('expired');
  raceView ??= createRaceView(state);
  const defaults = {units: state.race.units, timeZone: 'race', regionalSettings};
  raceView.renderRace(state, {...defaults, ...preferences}, getServerNowMs());
}

const stopFollowing = followShare({
  serverUrl: location.origin,
  // A link copied from a message can include the punctuation after it.
  shareToken: location.hash.match(/\w+/)?.[0] ?? '',
  onSnapshot: snapshot => renderPage(applySnapshot(state, snapshot, Date.now())),
  onPosition: update => renderPage(applyPositions(state, update)),
  onOffline: ({isBusy}) =>
    state
      ? renderPage({...state, isConnected: false})
      : showMessage(isBusy ? BUSY_MESSAGE : UNREACHABLE_MESSAGE),
  onEnded: endSharing,
});

setInterval(renderPage, RENDER_INTERVAL_MS);
document.addEventListener('visibilitychange', () => renderPage());
document.addEventListener('change', ({target}) => {
  preferences[target.name] = target.value;
  savePreferences(preferences);
  renderPage();
});
// A new link differs only in its fragment, so opening it in this tab does not load a new document.
window.addEventListener('hashchange', () => location.reload());
