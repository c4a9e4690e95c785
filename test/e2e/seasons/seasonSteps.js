import {DAY_MS} from '@ridgepace/shared';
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

export async function saveSheet(app, buttonName = 'Save') {
  await app.pressButton(buttonName);
  await expect(app.getSheet()).toBeHidden();
}

/** Presses Back `screenCount` times, then opens the tab `name`. Resolves to its screen. */
export async function returnToTab(app, name, screenCount = 0) {
  for (let index = 0; index < screenCount; index++) await app.pressButton('Back');
  await app.openTab(name);
  return app.getScreen(name);
}
