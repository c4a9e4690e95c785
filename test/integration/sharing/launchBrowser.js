import {HOUR_MS} from '@ridgepace/shared';
import {onTestFinished} from 'vitest';
import {startTcpRelay} from '../../../dev/backend/startTcpRelay.js';
import {pollValue} from '../../../server/test/sharing/sharingFixture.js';
import {createLinkSession} from '../../../web/src/follow/createLinkSession.js';
import {createStorage} from '../../../web/src/follow/createStorage.js';
import {projectRaceLink} from '../../../web/src/follow/raceLink/projectRaceLink.js';

/** The page's data layer in a browser with its own storage, network and wrong clock. `openPage` also reloads. */
export async function launchBrowser(server, url) {
  const network = await startTcpRelay({port: Number(new URL(server.url).port)});
  const items = Object.create({
    getItem: key => items[key] ?? null,
    setItem: (key, text) => (items[key] = text),
    removeItem: key => delete items[key],
  });
  const browser = {
    network,
    items,
    openPage() {
      browser.session?.stopFollowing();
      browser.session = createLinkSession({
        serverUrl: network.url,
        shareToken: new URL(url).hash.slice(1),
        storage: createStorage(() => items),
        getBrowserNowMs: () => server.clock.getNowMs() + 3 * HOUR_MS,
        onChange() {},
      });
    },
    getView: () => browser.session.getView(),
    projectRace() {
      const {state, entries, nowMs} = browser.getView();
      return projectRaceLink(state, entries, nowMs);
    },
  };
  onTestFinished(() => {
    browser.session.stopFollowing();
    network.close();
  });
  browser.openPage();
  await pollValue(() => browser.getView().state).not.toBeNull();
  return browser;
}
