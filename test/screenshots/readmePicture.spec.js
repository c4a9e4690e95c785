import path from 'node:path';
import {themes} from '../../app/src/theme/tokens.js';
import {createSeedRecords} from '../../dev/seed/seedTestAccount.js';
import {OUTPUT_DIRECTORY} from './support/captureScreen.js';
import {emulatePhone} from './support/emulatePhone.js';
import {expect, test} from './support/fixtures.js';
import {NOW_MS} from './support/records.js';
import {startNextRace} from './support/steps.js';

const PHONE = {width: 390, height: 844, insets: {top: 20, bottom: 12}};
const MAX_BYTE_COUNT = 500_000;

function buildCompositeHtml(screenshots) {
  const images = screenshots.map(
    bytes => `<img src="data:image/png;base64,${bytes.toString('base64')}">`,
  );
  return `<style>
    main {display: flex; gap: 24px; width: max-content}
    img {border: 4px solid ${themes.dark.colors.border}; border-radius: 40px}
  </style>
  <main>${images.join('')}</main>`;
}

test('README picture', async ({app, backend, page, openSeparatePage}) => {
  async function takeScreenshot(colorScheme) {
    await page.emulateMedia({colorScheme});
    await emulatePhone(page, PHONE);
    return page.screenshot();
  }

  const records = createSeedRecords(NOW_MS);
  await app.launchSignedIn({records});
  await app.openTab('Training');
  for (let weekIndex = 0; weekIndex < 4; weekIndex++) await app.pressButton('Next week');
  await expect(page.getByTestId('toastAnimatedContainer')).toBeEmpty();
  const training = await takeScreenshot('light');

  await app.openTab('Home');
  const home = await takeScreenshot('light');

  await app.navigateTo('RacePlan', {raceId: 'seed-target-race'});
  await expect(page.getByTestId('tightest-cutoff')).toBeVisible();
  const racePlan = await takeScreenshot('dark');

  await app.navigateTo('Analysis', {raceId: 'seed-last-race'});
  await expect(page.getByTestId('time-categories')).toBeVisible();
  const analysis = await takeScreenshot('dark');

  const {runStretch} = await startNextRace({app, backend}, records);
  await runStretch(0, 9500);
  const liveRace = await takeScreenshot('light');

  const compositePage = await openSeparatePage({viewport: {width: 2200, height: 900}});
  await compositePage.setContent(
    buildCompositeHtml([home, racePlan, liveRace, analysis, training]),
  );
  const picture = await compositePage
    .locator('main')
    .screenshot({path: path.join(OUTPUT_DIRECTORY, 'screens.png'), omitBackground: true});
  expect(picture.length).toBeLessThan(MAX_BYTE_COUNT);
});
