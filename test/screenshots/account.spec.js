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
