import {DAY_MS} from '@ridgepace/shared';
import {zipSync} from 'fflate';
import {buildFitActivity} from '../../builders/fit.js';
import {getMeridianLat} from '../../builders/meridianCourse.js';
import {openEmailLink} from '../support/account.js';
import {expect} from '../support/fixtures.js';

/** Moves the phone and the server forward to `instant`, an ISO string. */
export const advanceClocksTo = ({app, backend}, instant) =>
  app.advanceTime(Date.parse(instant) - backend.clock.getNowMs());

/** Flat runs in the `weekCount` weeks before `nowMs`. `weeklyRuns` holds `[daysAgo, km, durationS]`. */
export const listWeeklyRuns = (nowMs, weekCount, weeklyRuns) =>
  Array.from({length: weekCount}, (_, weekIndex) =>
    weeklyRuns.map(([daysAgo, distanceKm, durationS]) => ({
      startMs: nowMs - (7 * weekIndex + daysAgo) * DAY_MS,
      distanceM: distanceKm * 1000,
      durationS,
    })),
  ).flat();

export const convertToStravaFields = ({startMs, distanceM, durationS}) => ({
  startMs,
  distance: distanceM,
  moving_time: durationS,
  elapsed_time: durationS,
  total_elevation_gain: 0,
});

function buildFitRun({startMs, distanceM, durationS}) {
  const points = Array.from({length: distanceM / 100 + 1}, (_, index) => ({
    timeMs: startMs + (1000 * durationS * index * 100) / distanceM,
    lat: getMeridianLat(index * 100),
    lon: 6,
    elevationM: 200,
  }));
  return buildFitActivity({points, session: {distanceM, elevGainM: 0, elevLossM: 0}});
}

/** A ZIP with one FIT file for each of `runs`, which come from `listWeeklyRuns`. */
export const buildWatchExport = runs =>
  zipSync(Object.fromEntries(runs.map(run => [`${run.startMs}.fit`, buildFitRun(run)])));

/** Opens the link mailed to `email`, from a Home that asks for it. */
export async function confirmEmail({app, backend}, email) {
  const reminder = app.getScreen('Home').getByText('Confirm your email');
  await expect(reminder).toBeVisible();
  await openEmailLink(app, backend, email);
  await expect(reminder).toBeHidden();
}

export async function saveSheet(app, buttonName = 'Save') {
  await app.pressButton(buttonName);
  await expect(app.getSheet()).toBeHidden();
}

/** Resolves to the next item that the app shares, and empties the share sheet. */
export async function takeSharedItem(app) {
  await expect.poll(app.listSharedItems).toHaveLength(1);
  return app.page.evaluate(() => window.phone.services.shareSheet.sharedItems.pop());
}

/** Presses Back `screenCount` times, then opens the tab `name`. Resolves to its screen. */
export async function returnToTab(app, name, screenCount = 0) {
  for (let index = 0; index < screenCount; index++) await app.pressButton('Back');
  await app.openTab(name);
  return app.getScreen(name);
}
