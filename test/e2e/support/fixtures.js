import {test as baseTest, expect} from '@playwright/test';
import {startBuiltApp} from '../../support/startBuiltApp.js';
import {createAppDriver} from './createAppDriver.js';

const NON_LOOPBACK_URL_PATTERN = /^(https?|wss?):\/\/(?!(localhost|127\.0\.0\.1)[:/])/;

/** Records page errors, and blocks and records requests that would leave this machine. */
async function guardContext(context, violations) {
  context.on('weberror', webError => violations.push(`Page error: ${webError.error().stack}`));
  await context.route(NON_LOOPBACK_URL_PATTERN, route => {
    violations.push(`Non-loopback request: ${route.request().url()}`);
    return route.abort();
  });
  context.on('page', page =>
    page.on('websocket', socket => {
      if (NON_LOOPBACK_URL_PATTERN.test(socket.url()))
        violations.push(`Non-loopback socket: ${socket.url()}`);
    }),
  );
}

export const test = baseTest.extend({
  workerBackend: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, provideFixture) => {
      const {backend, close} = await startBuiltApp();
      await provideFixture(backend);
      await close();
    },
    {scope: 'worker', timeout: 120_000},
  ],

  async backend({workerBackend}, provideFixture) {
    // A test's page outlives this fixture, and its replay can still advance the clock, so the reset comes first.
    workerBackend.controls.setPhoneOffline(false);
    workerBackend.clock.setNowMs(Date.now());
    await workerBackend.startServer();
    await provideFixture(workerBackend);
  },

  violations: [
    async ({context}, provideFixture) => {
      const violations = [];
      await guardContext(context, violations);
      await provideFixture(violations);
      expect(violations).toEqual([]);
    },
    {auto: true},
  ],

  /** Opens a page in a separate browser context: a follower's browser or a second phone. */
  async openSeparatePage({browser, violations}, provideFixture) {
    const contexts = [];
    await provideFixture(async contextOptions => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      await guardContext(context, violations);
      return context.newPage();
    });
    await Promise.all(contexts.map(context => context.close()));
  },

  async app({page, backend}, provideFixture) {
    await provideFixture(await createAppDriver(page, backend));
  },
});

export {expect};
