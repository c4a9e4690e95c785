import {createUser} from '../../dev/seed/createUser.js';
import {insertCommunityTimes} from '../../dev/seed/ranking.js';
import {redeemMagicLink, sendMagicLink} from '../../server/src/services/account/magicLinks.js';
import {buildRace} from '../builders/records.js';
import {openLandingPage, openSettings, signUp} from '../e2e/support/account.js';
import {captureScreen} from './support/captureScreen.js';
import {expect, test} from './support/fixtures.js';

test('sign-in, onboarding and settings', async ({app, backend, page}) => {
  await app.launchApp();
  await app.captureScreen('welcome');
  await app.pressButton('Create account');
  await app.captureScreen('sign-up');
  await app.pressButton('Back');
  await app.pressButton('Sign in');
  await app.getField('Email').fill('runner@ridgepace.test');
  await app.getField('Password').fill('wrong-password');
  await app.pressButton('Sign in');
  await expect(page.getByRole('alert')).toBeVisible();
  await app.captureScreen('sign-in-refused');
  await app.pressButton('Email me a link');
  await expect(app.getScreen('MagicLinkSent')).toBeVisible();
  await app.captureScreen('magic-link-sent');
  const signInPage = await openLandingPage(app, backend, 'runner@ridgepace.test');
  await captureScreen(signInPage, 'web-sign-in');
  await signInPage.close();

  await app.restartApp();
  const {email} = await signUp(app);
  await app.captureScreen('onboarding-details');
  await app.pressButton('Continue');
  await app.captureScreen('onboarding-sources');
  await app.pressButton('Connect Apple Health');
  await app.getScreen('OnboardingSources').getByRole('button', {name: 'Continue'}).click();
  await app.captureScreen('onboarding-import');
  await app.getScreen('OnboardingImport').getByRole('button').last().click();

  await openSettings(app);
  await app.captureScreen('settings');
  for (const [buttonName, screenName] of [
    ['Change address', 'settings-email'],
    ['Personal details', 'settings-details'],
    ['Set password', 'settings-password'],
    ['Credits', 'settings-credits'],
  ]) {
    await app.pressButton(buttonName);
    await app.captureSheet(screenName);
  }
  await app.pressButton('Delete account');
  await app.captureScreen('settings-delete');
  await app.pressButton('Cancel');
  await app.captureRoute('subscription', 'Subscription');
  await captureScreen(await openLandingPage(app, backend, email), 'web-confirm-email');
});

test('privacy and deletion pages', async ({backend, page}) => {
  const {email} = await createUser(backend.context);
  async function captureView(screenName, heading) {
    await expect(page.getByRole('heading', {level: 1})).toHaveText(heading);
    await captureScreen(page, screenName);
  }

  await page.goto(`${backend.serverUrl}/privacy`);
  await captureView('web-privacy', 'Privacy policy');
  await page.getByRole('link', {name: 'Delete account'}).click();
  await captureView('web-delete-request', 'Delete your account');
  await page.getByLabel('Email').fill(email);
  await page.getByRole('button', {name: 'Email me a link'}).click();
  await captureView('web-delete-sent', 'Check your inbox');
  await page.goto((await backend.mail.takeMessage(email)).url);
  await captureView('web-delete-confirm', 'Delete your account?');
  await page.getByRole('button', {name: 'Delete everything'}).click();
  await captureView('web-delete-done', 'Your account was deleted');
});

test('records of a mistyped address', async ({app, backend, page}) => {
  const user = await createUser(backend.context, {isEmailConfirmed: false});
  const race = buildRace({name: 'Larch Trail', date: '2099-06-13'});
  await app.launchSignedIn({user, records: [{type: 'race', fields: race}]});
  await sendMagicLink(backend.context, user.email);
  await redeemMagicLink(backend.context, (await backend.mail.takeMessage(user.email)).token);
  await page.evaluate(() => window.phone.returnToForeground());
  await expect(app.getScreen('Welcome')).toContainText('Did you mistype your email?');
  await app.captureScreen('welcome-claimed');

  await signUp(app);
  await expect(page.getByRole('button', {name: 'Bring over my data'})).toBeVisible();
  await app.captureScreen('onboarding-transfer');
  await app.pressButton('Erase it');
  await app.captureScreen('transfer-erase');
  await app.pressButton('Cancel');
  await app.pressButton('Bring over my data');
  await app.getField('Earlier password').fill('wrong-password');
  await app.pressButton('Move my data');
  await expect(page.getByRole('alert')).toContainText('not the earlier account’s password');
  await app.captureScreen('transfer-password');
  await app.getField('Earlier password').fill(user.password);
  await app.pressButton('Move my data');
  await expect(page.getByText('Your data is now in this account')).toBeVisible();
  await app.pressButton('Continue');
  await app.pressButton('Skip');
  await expect(app.getScreen('Home')).toContainText(race.name);
});

test('backup, restore and password states', async ({app, backend}) => {
  backend.controls.setPhoneOffline(true);
  await app.launchSignedIn();
  await expect(app.getScreen('Home')).toContainText('Could not restore your data');
  await app.captureScreen('home-restore-failed');
  await app.openTab('Profile');
  await app.captureScreen('profile-restore-failed');

  backend.controls.setPhoneOffline(false);
  await app.launchSignedIn({
    user: await createUser(backend.context, {isEmailConfirmed: false}),
    records: [{type: 'race', fields: buildRace({date: '2099-06-13'})}],
  });
  await app.captureScreen('home-backup-off');
  await app.navigateTo('Settings', {sheet: 'password'});
  await app.pressButton('Forgot it? Email me a link');
  await expect(app.getSheet()).toContainText('We sent a sign-in link');
  await app.captureSheet('settings-password-link');
});

test('a ranking time from another phone', async ({app, backend, page}) => {
  const {pool} = backend.context;
  const race = buildRace({name: 'Larch Trail 50K'});
  for (const [name, timeCount] of [
    [race.name, 12],
    ['Larch Trail 100 miles', 3],
  ]) {
    await insertCommunityTimes(pool, {race: {...race, name}, typicalS: 30_000, timeCount});
  }
  const raceKey = 'larchtrail50k:2026';
  const {rows} = await pool.query('SELECT finish_s FROM community_times WHERE race_key = $1', [
    raceKey,
  ]);
  const time = {raceKey, finishS: rows[0].finish_s, terrainClass: 'mountain'};
  await app.launchSignedIn({
    records: [
      {type: 'profile', fields: {id: 'profile', rankingOptIn: true}},
      {type: 'race', fields: race},
      {type: 'raceResult', fields: {id: race.id, finishS: time.finishS - 60}},
      {
        type: 'rankingEntry',
        fields: {id: race.id, publicName: 'Larch Trail 50 km', isUploaded: true},
      },
      {type: 'rankedTime', fields: {id: race.id, time}},
    ],
  });
  await app.navigateTo('Ranking', {raceId: race.id});
  await expect(page.getByTestId('standing')).toContainText(/Your position.*of 12/);
  await expect(page.getByTestId('ranked-time').filter({hasText: 'You'})).toBeVisible();
  await app.captureScreen('ranking-locked');
  await app.pressButton('Change race name');
  await expect(page.getByRole('radio')).toHaveCount(2);
  await app.captureSheet('ranking-suggestions');
});
