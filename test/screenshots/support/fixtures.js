import {seedForecast} from '../../../dev/seed/weather.js';
import {test as baseTest, expect} from '../../e2e/support/fixtures.js';
import {captureScreen} from './captureScreen.js';
import {NOW_MS} from './records.js';
import {logCapturedRoute} from './routeLog.js';

export const test = baseTest.extend({
  async backend({backend}, provideFixture) {
    backend.clock.setNowMs(NOW_MS);
    await seedForecast(backend.context);
    await provideFixture(backend);
  },

  async app({app, page}, provideFixture, testInfo) {
    async function captureCurrentScreen(screenName, options) {
      await expect(page.getByRole('progressbar', {name: 'Loading'})).toHaveCount(0);
      await captureScreen(page, screenName, options);
      await logCapturedRoute(page, testInfo);
    }

    await provideFixture({
      ...app,
      captureScreen: captureCurrentScreen,
      async captureRoute(screenName, routeName, params, options) {
        await app.navigateTo(routeName, params);
        await expect(app.getScreen(routeName)).toBeVisible();
        await captureCurrentScreen(screenName, options);
      },
      /** Captures the open sheet, then closes it. */
      async captureSheet(screenName) {
        await expect(app.getSheet()).toBeVisible();
        await captureCurrentScreen(screenName);
        await app.pressButton('Close');
      },
    });
  },
});

export {expect};
