/** Presses `buttonName` in the app, then answers the consent page as `athleteId`. */
export async function answerConsent(
  app,
  buttonName,
  {athleteId, answer = 'Authorize', hasScopes = true},
) {
  const consentPagePromise = app.page.waitForEvent('popup');
  await app.pressButton(buttonName);
  const consentPage = await consentPagePromise;
  await consentPage.getByLabel('Athlete').selectOption(athleteId);
  for (const checkbox of await consentPage.getByRole('checkbox').all()) {
    await checkbox.setChecked(hasScopes);
  }
  await consentPage.getByRole('button', {name: answer}).click({noWaitAfter: true});
}
