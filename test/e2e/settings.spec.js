import {buildTrack, encodeCourse, encodeTrack} from '@ridgepace/shared';
import {createUser} from '../../dev/seed/createUser.js';
import {generateCourse} from '../../dev/seed/generateCourse.js';
import {buildActivity, buildRace} from '../builders/records.js';
import {openSettings, signIn} from './support/account.js';
import {createAppDriver} from './support/createAppDriver.js';
import {expect, test} from './support/fixtures.js';

const BACKGROUNDS = {light: 'rgb(245, 246, 243)', dark: 'rgb(11, 15, 13)'};
const TRACK_START_AT = '2020-05-01T07:00:00.000Z';
const TRACK_POINTS = {
  timesMs: [0, 60_000, 120_000].map(offsetMs => Date.parse(TRACK_START_AT) + offsetMs),
  lats: [45, 45.002, 45.004],
  lons: [6, 6, 6],
  elevationsM: [1000, 1010, 1020],
};
const NOTE = 'Calm "enough"\n🙂';
const COURSE = generateCourse({distanceM: 20_000, elevGainM: 900, shape: 'loop', seed: 1});
const RECORDS = [
  {
    type: 'race',
    fields: buildRace({name: 'Larch Trail', date: '2099-06-01'}),
    blobs: {course: encodeCourse(COURSE)},
  },
  {
    type: 'activity',
    fields: buildActivity({startAt: TRACK_START_AT}),
    blobs: {track: encodeTrack(buildTrack(TRACK_POINTS))},
  },
  {
    type: 'mentalEntry',
    fields: {id: 'note', date: '2020-05-01', mood: 4, confidence: 3, note: NOTE},
  },
];

async function exportData(app) {
  await app.pressButton('Export all data');
  await expect.poll(app.listSharedItems).toHaveLength(1);
  return JSON.parse((await app.listSharedItems())[0].text);
}

test('acceptance 11: the dark theme applies while the phone is light', async ({app, page}) => {
  await page.emulateMedia({colorScheme: 'light'});
  await app.launchSignedIn();
  await openSettings(app);
  await expect(app.getScreen('Settings')).toHaveCSS('background-color', BACKGROUNDS.light);
  await expect(page.getByTestId('sync-status')).toContainText('Backed up');
  await app.auditScreen('settings');

  await page.getByRole('radio', {name: 'Dark'}).click();
  await expect(app.getScreen('Settings')).toHaveCSS('background-color', BACKGROUNDS.dark);
  await app.restartApp();
  await expect(app.getScreen('Home')).toHaveCSS('background-color', BACKGROUNDS.dark);

  await page.emulateMedia({colorScheme: 'dark'});
  await openSettings(app);
  await page.getByRole('radio', {name: 'Light'}).click();
  await expect(app.getScreen('Settings')).toHaveCSS('background-color', BACKGROUNDS.light);
  await page.getByRole('radio', {name: 'System'}).click();
  await expect(app.getScreen('Settings')).toHaveCSS('background-color', BACKGROUNDS.dark);
});

test('a new phone restores and exports everything, and deletion erases both phones', async ({
  app,
  backend,
  openSeparatePage,
}) => {
  const user = await app.launchSignedIn({records: RECORDS});
  await openSettings(app);
  await expect(app.page.getByTestId('sync-status')).toContainText('Backed up');

  const newApp = await createAppDriver(await openSeparatePage(), backend);
  await newApp.launchApp();
  await signIn(newApp, user);
  await expect(newApp.getScreen('Home')).toContainText('Larch Trail');
  await openSettings(newApp);
  await expect(newApp.page.getByTestId('sync-status')).toContainText('Backed up');
  const {metadata, records} = await exportData(newApp);
  expect(metadata.email).toBe(user.email);
  expect(records.race[0].course.lats).toHaveLength(COURSE.lats.length);
  expect(records.activity).toMatchObject([{startAt: TRACK_START_AT, track: TRACK_POINTS}]);
  expect(records.mentalEntry).toMatchObject([{note: NOTE}]);

  await newApp.pressButton('Delete account');
  await expect(newApp.page.getByTestId('confirmation')).toContainText('Delete your account?');
  await newApp.auditScreen('settings-delete');
  await newApp.pressButton('Delete everything');
  await expect(newApp.getScreen('Welcome')).toContainText('Your account was deleted');
  const listStoredKeys = ({page}) =>
    page.evaluate(() => window.phone.services.keyValueStorage.getAllKeys());
  await expect.poll(() => listStoredKeys(newApp)).toEqual(['device/formatVersion']);
  const {rows} = await backend.context.pool.query('SELECT FROM users WHERE id = $1', [user.id]);
  expect(rows).toEqual([]);

  await app.page.evaluate(() => window.phone.returnToForeground());
  await expect(app.getScreen('Welcome')).toContainText('Your account was deleted');
  await expect.poll(() => listStoredKeys(app)).toEqual(['device/formatVersion']);
  await app.auditScreen('welcome-deleted');
});

test('unsynced changes survive a sign-out and stay hidden from a second account', async ({
  app,
  backend,
  page,
}) => {
  backend.controls.setPhoneOffline(true);
  const user = await app.launchSignedIn({records: RECORDS});
  await openSettings(app);
  await expect(page.getByTestId('sync-status')).toContainText('Could not sync');
  await app.pressButton('Sign out');
  await expect(page.getByTestId('confirmation')).toContainText('changes are not backed up');
  await app.auditScreen('settings-sign-out-unsynced');
  await app.pressButton('Sign out anyway');
  await expect(app.getScreen('Welcome')).toBeVisible();

  backend.controls.setPhoneOffline(false);
  await signIn(app, await createUser(backend.context));
  await expect(app.getScreen('Home')).toContainText('Add your first race');
  await openSettings(app);
  expect(Object.values((await exportData(app)).records).flat()).toEqual([]);
  await app.pressButton('Sign out');
  await page.getByTestId('confirmation').getByRole('button', {name: 'Sign out'}).click();

  await signIn(app, user);
  await expect(app.getScreen('Home')).toContainText('Larch Trail');
});

test('a subscription can be cancelled, fail, succeed and be restored', async ({app, page}) => {
  const setOutcome = outcome =>
    page.evaluate(name => window.phone.services.billing.setOutcome(name), outcome);
  const listEntitlements = () => page.evaluate(() => window.phone.services.billing.entitlements());
  await app.launchSignedIn();
  await openSettings(app);
  await app.pressButton('Subscription');
  await page.getByRole('radio', {name: 'Monthly'}).click();
  await app.auditScreen('subscription');

  await setOutcome('cancel');
  await app.pressButton('Subscribe');
  expect(await listEntitlements()).toEqual([]);
  await expect(page.getByRole('alert')).toBeHidden();
  await setOutcome('failure');
  await app.pressButton('Subscribe');
  await expect(page.getByRole('alert')).toContainText('The app store could not complete this');
  await setOutcome('success');
  await app.pressButton('Subscribe');
  await expect(app.getScreen('Subscription')).toContainText('You are a supporter');
  expect(await listEntitlements()).toMatchObject([{productId: 'supporter.monthly'}]);

  await app.pressButton('Back');
  await page.evaluate(() => window.phone.services.billing.clearEntitlements());
  await app.pressButton('Subscription');
  await expect(page.getByRole('button', {name: 'Subscribe'})).toBeVisible();
  await app.pressButton('Restore purchases');
  await expect(app.getScreen('Subscription')).toContainText('You are a supporter');
});
