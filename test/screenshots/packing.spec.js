import {captureScreen} from './support/captureScreen.js';
import {expect, test} from './support/fixtures.js';
import {buildFullRecords} from './support/records.js';

const params = {raceId: 'seed-target-race'};
const emptyParams = {raceId: 'seed-next-race'};

test('my food', async ({app, page}) => {
  await app.launchSignedIn({records: buildFullRecords()});
  await app.captureRoute('my-food-empty', 'MyFood', emptyParams);
  await app.captureRoute('nutrition-own-food', 'Nutrition', params, {maxHeight: 1900});
  await app.captureRoute('my-food', 'MyFood', params);
  await page.getByRole('button', {name: 'Cup of soup'}).click();
  await app.captureSheet('my-food-meal');
  await app.pressButton('Add or remove');
  await app.captureScreen('my-food-products');
  await app.pressButton('Edit Rice ball');
  await app.captureScreen('my-food-product');
});

test('kit and bags', async ({app}) => {
  await app.launchSignedIn({records: buildFullRecords()});
  await app.captureRoute('kit', 'Kit', params);
  await app.pressButton('Add items to Start');
  await app.captureSheet('kit-add');
  await app.pressButton('Edit Poles');
  await app.captureSheet('kit-item');
  await app.navigateTo('Kit', emptyParams);
  await app.pressButton('Copy from another race');
  await app.captureSheet('kit-copy');
});

test('exports on a 12-hour clock', async ({app, page, openSeparatePage}) => {
  await app.launchSignedIn({records: buildFullRecords({units: 'mi'})});
  await app.navigateTo('RacePlan', params);
  await expect(page.getByRole('button', {name: 'Crew sheet'})).toBeVisible();
  await page.evaluate(() => {
    window.phone.services.region.setRegion({countryCode: 'US', uses24HourClock: false});
    window.phone.returnToForeground();
  });
  await expect(app.getScreen('RacePlan')).toContainText(/\d\sam/);
  await app.captureScreen('race-plan-12-hour', {maxHeight: 3200});
  await app.pressButton('Crew sheet');
  await app.pressButton('Export');
  await app.captureSheet('race-plan-export');

  const [{text}] = await app.listSharedItems();
  const crewPage = await openSeparatePage();
  await crewPage.setContent(text);
  await captureScreen(crewPage, 'crew-sheet-12-hour');
});
