import {createUser} from '../../dev/seed/createUser.js';
import {openEmailLink, openLandingPage, openSettings, signIn, signUp} from './support/account.js';
import {auditScreen} from './support/auditScreen.js';
import {expect, test} from './support/fixtures.js';

test('a new runner signs up, corrects the address and confirms it', async ({
  app,
  backend,
  page,
}) => {
  await app.launchApp();
  await expect(page.getByText('Know your finish before you start.')).toBeVisible();
  await app.auditScreen('welcome');
  const {email} = await signUp(app);
  await expect(app.getScreen('Onboarding')).toContainText('Confirm your email to turn on backup');

  await app.getField('Birth year (optional)').fill('88');
  await app.pressButton('Continue');
  await expect(page.getByRole('alert')).toContainText('Enter a value from');
  await app.getField('Birth year (optional)').fill('1988');
  await page.getByRole('radio', {name: 'Female'}).click();
  await page.getByRole('radio', {name: 'Miles'}).click();
  await app.auditScreen('onboarding-details');
  await app.pressButton('Continue');
  await expect(page.getByRole('button', {name: 'Connect with Strava'})).toBeVisible();
  await app.auditScreen('onboarding-sources');
  await app.pressButton('Skip');
  await expect(app.getScreen('Home')).toBeVisible();

  await app.openTab('Profile');
  await expect(app.getScreen('Profile')).toContainText(`Open the link we sent to ${email}`);
  await app.auditScreen('profile-unconfirmed');
  await app.pressButton('Change address');
  await app.getField('Email').fill(`Corrected.${email} `);
  await app.pressButton('Send link');
  await expect(app.getSheet()).toBeHidden();
  await openEmailLink(app, backend, `corrected.${email}`);
  await expect(app.getScreen('Profile')).not.toContainText('Confirm your email');

  const sql = `SELECT record FROM sync_records JOIN users ON users.id = user_id
    WHERE email = $1 AND password_hash IS NOT NULL AND type = 'profile'`;
  await expect
    .poll(async () => (await backend.context.pool.query(sql, [`corrected.${email}`])).rows)
    .toMatchObject([{record: {birthYear: 1988, sex: 'female', units: 'mi'}}]);
});

test('a magic link through SMTP creates an account, and onboarding imports a source', async ({
  app,
  backend,
  page,
}) => {
  const email = 'magic.link@ridgepace.test';
  await app.launchApp();
  await app.pressButton('Create account');
  await app.pressButton('Email me a link');
  await expect(page.getByRole('alert')).toHaveText('Enter an email address like name@example.com.');
  await app.getField('Email').fill(email);
  await app.auditScreen('sign-up');
  await app.pressButton('Email me a link');
  await expect(app.getScreen('MagicLinkSent')).toContainText(email);
  await app.auditScreen('magic-link-sent');

  await openEmailLink(app, backend, email);
  await expect(app.getScreen('Onboarding')).toBeVisible();
  await app.restartApp();
  await app.pressButton('Continue');
  await app.pressButton('Connect Apple Health');
  await app.getScreen('OnboardingSources').getByRole('button', {name: 'Continue'}).click();
  await expect(page.getByTestId('import-health')).toContainText('Updated');
  await app.auditScreen('onboarding-import');
  await app.pressButton('Done');
  await expect(app.getScreen('Home')).toBeVisible();
});

test('a runner who forgot the password signs in by link and sets a new one', async ({
  app,
  backend,
  page,
}) => {
  const {email} = await createUser(backend.context, {isEmailConfirmed: false});
  await app.launchApp();
  await app.pressButton('Sign in');
  await app.getField('Email').fill(email);
  await app.getField('Password').fill('forgotten-password');
  await app.getField('Password').press('Enter');
  await expect(page.getByRole('alert')).toContainText('do not match');
  await app.auditScreen('sign-in-refused');

  await app.pressButton('Email me a link');
  await openEmailLink(app, backend, email);
  await expect(page.getByTestId('confirmation')).toContainText('Set a new password?');
  await expect(app.getScreen('Home')).toBeVisible();
  await app.pressButton('Set password');
  await app.getField('New password').fill('remembered-password');
  await app.auditScreen('settings-password');
  await app.pressButton('Save');
  await expect(app.getSheet()).toBeHidden();
  await expect(page.getByText('Password saved')).toBeVisible();

  await app.pressButton('Sign out');
  await page.getByTestId('confirmation').getByRole('button', {name: 'Sign out'}).click();
  await expect(app.getScreen('Welcome')).toBeVisible();
  const {token} = backend.mail.messages.find(message => message.to === email);
  const usedUrl = `ridgepace://sign-in?purpose=sign-in&token=${token}`;
  await page.evaluate(url => window.phone.services.linking.deliverUrl(url), usedUrl);
  await expect(page.getByRole('alert')).toContainText('expired or was already used');
  await signIn(app, {email, password: 'remembered-password'});
});

test('a signed-in runner needs the current password or a link to set a new one', async ({
  app,
  backend,
  page,
}) => {
  const {email} = await app.launchSignedIn();
  await app.navigateTo('Settings', {sheet: 'password'});
  await app.getField('Current password').fill('forgotten-password');
  await app.getField('New password').fill('replacement-password');
  await app.pressButton('Save');
  await expect(page.getByRole('alert')).toHaveText('That is not your current password.');
  await app.pressButton('Forgot it? Email me a link');
  await openEmailLink(app, backend, email);
  await expect(app.getField('Current password')).toBeHidden();
  await app.pressButton('Save');
  await expect(page.getByText('Password saved')).toBeVisible();
});

test('the app notices a confirmation made in a browser', async ({app, backend, page}) => {
  const user = await createUser(backend.context, {isEmailConfirmed: false});
  await app.launchSignedIn({user});
  await openSettings(app);
  await expect(page.getByTestId('sync-status')).toContainText('Backup is off');
  await app.pressButton('Send link');

  const landingPage = await openLandingPage(app, backend, user.email);
  await landingPage.getByLabel('Password').fill('wrong-password');
  await landingPage.getByRole('button', {name: 'Confirm email'}).click();
  await expect(landingPage.getByRole('alert')).toContainText('not the password');
  await auditScreen(landingPage, 'web-confirm-email');
  await landingPage.getByLabel('Password').fill(user.password);
  await landingPage.getByRole('button', {name: 'Confirm email'}).click();
  await expect(landingPage.getByRole('heading', {name: 'Email confirmed'})).toBeVisible();
  await landingPage.close();

  await page.evaluate(() => window.phone.returnToForeground());
  await expect(page.getByTestId('sync-status')).toContainText('Backed up');
});
