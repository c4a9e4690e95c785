import {randomUUID} from 'node:crypto';
import {expect} from '@playwright/test';

async function submitCredentials(app, buttonName, {email, password}) {
  await app.pressButton(buttonName);
  await app.getField('Email').fill(email);
  await app.getField('Password').fill(password);
  await app.pressButton(buttonName);
}

/** From Welcome to Onboarding. Resolves to the new `{email, password}`. */
export async function signUp(app) {
  const credentials = {
    email: `runner-${randomUUID().slice(0, 8)}@ridgepace.test`,
    password: 'sign-up-password',
  };
  await submitCredentials(app, 'Create account', credentials);
  await expect(app.getScreen('Onboarding')).toBeVisible();
  return credentials;
}

/** From Welcome to Home. */
export async function signIn(app, credentials) {
  await submitCredentials(app, 'Sign in', credentials);
  await expect(app.getScreen('Home')).toBeVisible();
}

/** Opens the link of the next mail to `email` in the phone's browser. Resolves to that page. */
export async function openLandingPage(app, backend, email) {
  const landingPage = await app.page.context().newPage();
  await landingPage.goto((await backend.mail.takeMessage(email)).url);
  await expect(landingPage.getByRole('link', {name: 'Open Ridgepace'})).toBeVisible();
  return landingPage;
}

/** Follows the next mail to `email` through its landing page into the app. */
export async function openEmailLink(app, backend, email) {
  const landingPage = await openLandingPage(app, backend, email);
  await landingPage.getByRole('link', {name: 'Open Ridgepace'}).click();
  await app.page.bringToFront();
}

export async function openSettings(app) {
  await app.openTab('Profile');
  await app.pressButton('Settings');
  await expect(app.getScreen('Settings')).toBeVisible();
}
