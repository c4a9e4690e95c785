import {expect, test} from '@playwright/test';
import {readRouteLog} from './support/routeLog.js';

test('every registered route is captured', async () => {
  const entries = await readRouteLog(test.info());
  expect(new Set(entries.map(entry => entry.capturedName))).toEqual(
    new Set(entries.flatMap(entry => entry.registeredNames)),
  );
});
