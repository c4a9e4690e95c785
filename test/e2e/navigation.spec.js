import {expect, test} from './support/fixtures.js';

test('every tab opens on a new account', async ({app}) => {
  await app.launchSignedIn();
  for (const name of ['Races', 'Training', 'History', 'Profile', 'Home']) {
    await app.openTab(name);
    await expect(app.getScreen(name)).toBeVisible();
    await app.auditScreen(`tab-${name.toLowerCase()}-empty`);
  }
});
