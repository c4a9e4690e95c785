import {expect} from '@playwright/test';
import {FIX_INTERVAL_MS} from '../../../dev/fakes/locationProvider.js';
import {listCourseFixes} from '../../builders/liveRace.js';

/** Presses "Start live" on the race's detail screen, and resolves to the live screen. */
export async function startLiveRace(app, raceId) {
  await app.navigateTo('RaceDetail', {raceId});
  await app.pressButton('Start live');
  const screen = app.getScreen('LiveRace');
  await expect(screen.getByRole('timer')).toBeVisible();
  return screen;
}

/** Delivers `fixes` 5 s apart, and advances the phone's and the server's clocks by that time. */
export async function emitFixes({app, backend}, fixes) {
  backend.clock.advanceTime(fixes.length * FIX_INTERVAL_MS);
  await app.page.evaluate(list => window.phone.services.locationProvider.emitFixes(list), fixes);
}

/** Runs the stretch `{fromM, toM, stepM}` of `course`. */
export const runCourse = (fixtures, course, stretch) =>
  emitFixes(fixtures, listCourseFixes(course, stretch));

/** `action` is 'Finish' or 'Abandon'. Resolves when the result screen is open. */
export async function endLiveRace(app, action = 'Finish') {
  await app.pressButton(action);
  await app.pressButton(`${action} race`);
  await expect(app.getScreen('ResultEntry')).toBeVisible();
}
