import {createUser} from '../../../dev/seed/createUser.js';
import {auditScreen} from './auditScreen.js';

/** Operates the app in `page`. In `page.evaluate`, the fakes are `window.phone.services`. */
export async function createAppDriver(page, backend) {
  const pendingSeeds = [];
  await page.exposeFunction('takePhoneSeed', () => pendingSeeds.shift());
  const waitUntilReady = () =>
    page.waitForFunction(() => window.phone?.navigationRef.isReady(), null, {timeout: 60_000});

  const app = {
    page,
    /** Opens the app on a phone whose clock equals the server's. */
    async launchApp({platform = 'ios'} = {}) {
      const initialState = {platform, clockOffsetMs: backend.clock.getNowMs() - Date.now()};
      await page.addInitScript(state => {
        if (!location.pathname.endsWith('phone.html')) return;
        for (const [key, value] of Object.entries(state))
          localStorage[`device/${key}`] ??= JSON.stringify(value);
      }, initialState);
      await page.goto(`${backend.appUrl}/phone.html`);
      await waitUntilReady();
    },

    /** Launches with seed `records` on the phone, signed in as `user` or a new account. Returns the user. */
    async launchSignedIn({user, records = [], ...launchOptions} = {}) {
      user ??= await createUser(backend.context);
      pendingSeeds.push(JSON.stringify({user, records}));
      await app.launchApp(launchOptions);
      return user;
    },

    /** Discards all memory state, as a process kill does. */
    async restartApp() {
      await page.reload();
      await waitUntilReady();
    },

    /** Advances the phone's and the server's clocks, then returns the app to the foreground. */
    async advanceTime(durationMs) {
      backend.clock.advanceTime(durationMs);
      await page.evaluate(duration => {
        window.phone.services.clock.advanceTime(duration);
        window.phone.returnToForeground();
      }, durationMs);
    },

    getScreen: routeName => page.getByTestId(`screen-${routeName}`).last(),
    getSheet: () => page.getByTestId('sheet'),
    getField: label => page.getByLabel(label, {exact: true}).filter({visible: true}).last(),
    /** A sheet or confirmation is rendered last, so its button wins over one of the same name below it. */
    pressButton: name => page.getByRole('button', {name, exact: true}).last().click(),
    openTab: name => page.getByRole('tab', {name}).click(),
    navigateTo: (routeName, params) =>
      page.evaluate(target => window.phone.navigationRef.navigate(...target), [routeName, params]),
    listSharedItems: () => page.evaluate(() => window.phone.services.shareSheet.sharedItems),
    auditScreen: name => auditScreen(page, name),
  };
  return app;
}
