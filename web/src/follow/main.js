import {h, render} from 'preact';
import {readRegionalSettings} from '../readRegionalSettings.js';
import {Page} from './components/Page.jsx';
import {createLinkSession} from './createLinkSession.js';
import {createStorage} from './createStorage.js';

const TICK_INTERVAL_MS = 5000;
const PREFERENCES_KEY = 'followerPreferences';

const regionalSettings = readRegionalSettings();
const storage = createStorage(() => localStorage);
let workerRegistration;

function savePreferences(changes) {
  storage.writeValue(PREFERENCES_KEY, {...storage.readValue(PREFERENCES_KEY), ...changes});
  renderPage();
}

function renderPage() {
  const view = session.getView();
  const defaults = {units: view.state?.race.units, timeZone: 'race'};
  const preferences = {...defaults, ...storage.readValue(PREFERENCES_KEY), regionalSettings};
  const props = {view, session, preferences, onPreferencesChange: savePreferences};
  render(h(Page, props), document.getElementById('page'));
  // Without a worker, as in an app's built-in browser, the page works offline until it is reloaded.
  if (view.state?.plan) {
    workerRegistration ??= navigator.serviceWorker
      ?.register('/offlineWorker.js', {scope: '/follow'})
      .catch(console.warn);
  }
}

const session = createLinkSession({
  serverUrl: location.origin,
  // A link copied from a message can include the punctuation after it.
  shareToken: location.hash.match(/\w+/)?.[0] ?? '',
  storage,
  getBrowserNowMs: () => Date.now(),
  onChange: renderPage,
});

renderPage();
setInterval(session.handleTick, TICK_INTERVAL_MS);
document.addEventListener('visibilitychange', session.handleTick);
// A new link differs only in its fragment, so opening it in this tab does not load a new document.
window.addEventListener('hashchange', () => location.reload());
