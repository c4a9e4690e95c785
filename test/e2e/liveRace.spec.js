import {
  HOUR_MS,
  METRES_PER_DEGREE,
  MINUTE_MS,
  getLocalOffsetMinutes,
  getLocalWallClock,
  getRaceStartMs,
} from '@ridgepace/shared';
import {seedForecast} from '../../dev/seed/weather.js';
import {buildLinePoints} from '../builders/gpx.js';
import {buildLiveRace, listCourseFixes} from '../builders/liveRace.js';
import {buildRace} from '../builders/records.js';
import {expect, test} from './support/fixtures.js';
import {emitFixes, endLiveRace, runCourse, startLiveRace} from './support/liveRace.js';

const readDevice = app =>
  app.page.evaluate(async () => {
    const {locationProvider, linking, notificationScheduler, wakeLock} = window.phone.services;
    return {
      isWatching: locationProvider.isWatching(),
      isAwake: wakeLock.isHeld,
      openedUrls: linking.openedUrls,
      alertTitles: (await notificationScheduler.listShown()).map(request => request.title),
    };
  });

/** The device's state can change after the screen's. */
const expectDevice = (app, state) => expect.poll(() => readDevice(app)).toMatchObject(state);

const readRecord = (app, type, id) =>
  app.page.evaluate(key => window.phone.getRuntime().database.getRecord(...key), [type, id]);

/** The schedule fields of a race that starts `delayMs` from now, to the minute. */
function buildSchedule(delayMs) {
  const gunMs = Date.now() + delayMs;
  const {date, time} = getLocalWallClock(gunMs);
  const utcOffsets = [{fromMs: 0, offsetMinutes: getLocalOffsetMinutes(gunMs)}];
  return {date, startTime: time, utcOffsets, utcOffsetsDate: date};
}

const setPermission = (app, permission) =>
  app.page.evaluate(value => {
    window.phone.services.locationProvider.setPermission(value);
    window.phone.returnToForeground();
  }, permission);

test('acceptance 8: with location denied, Start live prompts and does not track', async ({app}) => {
  const {raceId, records} = buildLiveRace();
  await app.launchSignedIn({records});
  await app.navigateTo('RaceDetail', {raceId});
  const prompt = app.page.getByTestId('confirmation');

  await setPermission(app, 'denied');
  await app.pressButton('Start live');
  await expect(prompt).toContainText('Location permission needed');
  await app.auditScreen('live-permission');
  await app.pressButton('Open phone settings');

  await setPermission(app, 'approximate');
  await app.pressButton('Start live');
  await expect(prompt).toContainText('Precise location needed');
  await app.pressButton('Not now');

  await expect(app.getScreen('LiveRace')).toHaveCount(0);
  await expectDevice(app, {isWatching: false, openedUrls: ['app-settings:']});
  expect(await readRecord(app, 'prediction', raceId)).toBeNull();

  await setPermission(app, 'granted');
  await app.pressButton('Start live');
  await expect(app.getScreen('LiveRace')).toContainText('Finding GPS');
  await expectDevice(app, {isWatching: true, isAwake: true});
  expect(await readRecord(app, 'prediction', raceId)).not.toBeNull();

  const check = app.page.getByTestId('start-check');
  await expect(check).toContainText(/Follow link.*Ready.*Precise location/);
  await app.page.evaluate(() => window.phone.services.storageReserve.setFreeBytes(50e6));
  await setPermission(app, 'approximate');
  await expect(check.getByRole('button', {name: 'Allow location'})).toBeVisible();
  await app.pressButton('Free up storage');
  await expectDevice(app, {openedUrls: ['app-settings:', 'storage-settings:']});

  await app.pressButton('Discard without saving');
  await app.pressButton('Discard');
  await expect(app.page.getByRole('button', {name: 'Start live'})).toBeVisible();
  await expectDevice(app, {isWatching: false, isAwake: false});
});

test('a race is followed offline through a wrong turn and a restart to its result', async ({
  app,
  backend,
}) => {
  const fixtures = {app, backend};
  const {raceId, course, records} = buildLiveRace();
  const ibexPass = records.find(record => record.fields.id === 'checkpoint-2');
  ibexPass.fields.cutoff = {kind: 'elapsed', elapsedS: 2 * 3600};
  await seedForecast(backend.context, {temperatureC: 20});
  await app.launchSignedIn({records});
  const screen = await startLiveRace(app, raceId);
  // 3,000 s × (19.5 / 10 effort km)^1.06 = 6,089 s.
  await expect(screen).toContainText('Predicted 1:41');
  await expect(screen.getByTestId('live-weather')).toContainText('°C');
  backend.controls.setPhoneOffline(true);

  await runCourse(fixtures, course, {toM: 4500, stepM: 10});
  await expect(screen.getByTestId('live-distance')).toHaveText(/4\.5\s*7\.5 to go/);
  await expect(screen.getByRole('timer')).toHaveText(/^0:3[789]:\d\d$/);
  await expect(screen).toContainText(/\d\smin behind a realistic 1:15/);
  await expect(screen.getByTestId('next-station')).toContainText(
    /Ibex Pass.*3\.5.*inside the cut-off/,
  );
  // 60 g/h in 25 g gels: the third falls due at 62.5 minutes.
  await expect(screen.getByTestId('nutrition-cue')).toContainText(/Gel 3 is due in 2\d\smin/);
  await expect(screen.getByTestId('profile-position')).toBeVisible();
  await app.auditScreen('live-race');

  const [junction] = listCourseFixes(course, {fromM: 4500, toM: 4500});
  const detour = Array.from({length: 20}, (_, index) => ({
    ...junction,
    lat: junction.lat + (index * 14) / METRES_PER_DEGREE,
  }));
  await emitFixes(fixtures, detour);
  await expect(screen.getByRole('alert')).toContainText('Off course');
  await expectDevice(app, {alertTitles: expect.arrayContaining(['Off course'])});
  await app.auditScreen('live-race-off-course');
  await emitFixes(fixtures, detour.reverse());
  await expect(screen.getByText('Off course')).toHaveCount(0);

  await app.restartApp();
  await runCourse(fixtures, course, {fromM: 4500, toM: 9000});
  await expect(app.page.getByTestId('active-banner')).toContainText(/Recording · 9\.0\skm/);
  await app.auditScreen('live-banner');
  await app.page.getByTestId('active-banner').click();
  await expect(screen.getByTestId('next-station')).toContainText('Finish');
  await expect(screen.getByTestId('live-weather')).toContainText('°C');

  await runCourse(fixtures, course, {fromM: 9000});
  await expect(screen).toContainText('You reached the finish');
  await endLiveRace(app);
  expect(await readRecord(app, 'raceResult', raceId)).toBeNull();
  const {value: result} = await readRecord(app, 'localValue', 'resultOffer');
  // 451 + 40 + 301 + 201 fixes, 5 s apart.
  expect(result.finishS).toBeGreaterThanOrEqual(993 * 5 - 10);
  expect(result.finishS).toBeLessThan(993 * 5 + 300);
  await expectDevice(app, {isWatching: false, isAwake: false, alertTitles: []});
  await app.navigateTo('Tabs', {screen: 'History'});
  await expect(app.getScreen('History')).toContainText('Balcony Trail');
});

test('a race without a course or prediction waits for the gun and can be abandoned', async ({
  app,
  backend,
}) => {
  const race = buildRace({
    name: 'The Very Long Traverse of the Northern and Southern Ridges',
    ...buildSchedule(20 * MINUTE_MS),
  });
  const profile = {type: 'profile', fields: {id: 'profile', units: 'mi'}};
  backend.controls.setPhoneOffline(true);
  await app.launchSignedIn({records: [{type: 'race', fields: race}, profile]});
  const screen = await startLiveRace(app, race.id);
  await expect(screen).toContainText(/Starts in.*0:1\d:\d\d.*No prediction/);
  await expect(screen).toContainText('Weather unavailable');
  await app.auditScreen('live-race-waiting');

  await screen.getByRole('button', {name: /Actual start/}).click();
  await app.getField('Date').fill('2020-01-01');
  await app.pressButton('Save');
  await expect(app.getSheet().getByRole('alert')).toContainText('within 24 hours');
  await app.auditScreen('live-actual-start');
  await app.pressButton('Start now');
  await expect(screen).toContainText('Elapsed');

  await emitFixes({app, backend}, buildLinePoints({distanceM: 8055, stepM: 15}));
  await expect(screen.getByTestId('live-distance')).toHaveText(/mi\s*5\.0\s*26\.1 to go/);
  await expect(screen.getByTestId('nutrition-cue')).toContainText('Next mile');

  await setPermission(app, 'disabled');
  await expect(screen.getByRole('alert')).toContainText('Location is turned off');
  await app.auditScreen('live-race-no-course');
  await setPermission(app, 'granted');
  await expect(screen.getByRole('alert')).toHaveCount(0);

  await endLiveRace(app, 'Abandon');
  await expect(app.getField('Distance reached')).toHaveValue(/^5\.0\d$/);
});

test('a race without GPS follows In and Out, a corrected time and a switched target', async ({
  app,
  backend,
}) => {
  const {raceId, records} = buildLiveRace({elevGainM: 0});
  const gunMs = getRaceStartMs(Object.assign(records[0].fields, buildSchedule(10 * MINUTE_MS)));
  Object.assign(records[1].fields, {note: 'Change socks', hasDropBag: true});
  const plan = {type: 'racePlan', fields: {id: raceId, goalS: 2700, otherGoalsS: [3600]}};
  await app.launchSignedIn({records: [...records, plan]});
  await setPermission(app, 'denied');
  await app.navigateTo('RaceDetail', {raceId});
  await app.pressButton('Race without GPS');
  await app.pressButton('Start without GPS');
  const screen = app.getScreen('LiveRace');
  await expect(screen).toContainText('GPS not used');

  await app.advanceTime(gunMs + 25 * MINUTE_MS - backend.clock.getNowMs());
  await expect(screen.getByRole('button', {name: 'I’m already at Ibex Pass'})).toBeVisible();
  await screen.getByRole('button', {name: 'In', exact: true}).dblclick({delay: 50});
  await expect(screen).toContainText(/1[01]\smin behind your 0:45 goal/);
  await expect(screen.getByTestId('station-supplies')).toContainText(/Change socks.*Your bag.*gel/);
  await app.auditScreen('live-race-without-gps');
  await app.advanceTime(1000);
  await app.pressButton('Out');
  await expect(screen.getByTestId('next-station')).toContainText('Ibex Pass');

  await app.pressButton(/^Actual start/);
  await app.getField('Date').fill(getLocalWallClock(gunMs + 2 * HOUR_MS).date);
  await app.getField('Time at the race').fill(getLocalWallClock(gunMs + 2 * HOUR_MS).time);
  await app.pressButton('Save');
  await expect(app.getSheet().getByRole('alert')).toContainText('already passed a checkpoint');
  await app.pressButton('Close');
  await app.pressButton('Discard');

  await app.pressButton(/^Target/);
  await app.getSheet().getByRole('radio', {name: /1:00/}).click();
  await app.pressButton('Close');
  await expect(screen).toContainText(/[56]\smin behind your 1:00 goal/);

  await app.pressButton('Checkpoint times');
  await app.pressButton(/^Larch Refuge/);
  const {arrivalMs} = await readRecord(app, 'passage', `${raceId}:checkpoint-1:tap`);
  const fillArrival = async offsetMinutes => {
    const {time} = getLocalWallClock(arrivalMs + offsetMinutes * MINUTE_MS);
    await app.getField('In').fill(time);
    await app.pressButton('Save');
    return time;
  };
  await fillArrival(-60);
  await expect(app.getSheet().getByRole('alert')).toContainText('Choose a time from');
  await expect(app.getSheet()).toContainText(new RegExp(`In \\w+ ${await fillArrival(-5)}`));
  await expectDevice(app, {isWatching: false, isAwake: false});
});
