import {generateCourse} from '../../dev/seed/generateCourse.js';
import {buildCoursePoints, buildGpx, buildLinePoints, buildMultiTrackGpx} from '../builders/gpx.js';
import {chooseFiles, dragAcross, saveRaceForm} from '../e2e/support/raceSteps.js';
import {captureScreen} from './support/captureScreen.js';
import {expect, test} from './support/fixtures.js';
import {LONG_CHECKPOINT_NAME, buildFullRecords} from './support/records.js';

const params = {raceId: 'seed-next-race'};

test('races', async ({app}) => {
  await app.launchSignedIn({records: buildFullRecords()});
  await app.captureScreen('home');
  await app.openTab('Races');
  await app.captureScreen('races');
  await dragAcross(app.getScreen('Races').getByTestId('race-row').first(), 0.8, 0.3);
  await expect(app.getField('Race name')).toBeVisible();
  await app.captureScreen('races-rename', {maxHeight: 932});
  await app.captureRoute('race-detail', 'RaceDetail', params);
  await app.captureRoute('splits', 'Splits', params, {maxHeight: 1200});
  await app.getScreen('Splits').getByRole('radio', {name: 'Prediction'}).click();
  await app.captureScreen('splits-prediction', {maxHeight: 1500});
  await app.captureRoute('race-form', 'RaceForm', params);
  await chooseFiles(app, 'Replace', {'course.gpx': '<gpx><trk>'});
  await expect(app.page.getByRole('alert')).toBeVisible();
  await app.captureScreen('race-form-error', {maxHeight: 932});
});

test('race plan', async ({app, openSeparatePage}) => {
  await app.launchSignedIn({records: buildFullRecords()});
  await app.captureRoute('race-plan', 'RacePlan', params);
  await app.pressButton('Crew sheet');
  await expect.poll(app.listSharedItems).toHaveLength(1);
  await app.pressButton('Goal time');
  await app.captureSheet('race-plan-goal');
  await app.captureRoute('nutrition', 'Nutrition', params, {maxHeight: 3000});
  await app.captureRoute('checkpoints', 'Checkpoints', params);
  const checkpoints = app.getScreen('Checkpoints');
  await checkpoints.getByRole('button', {name: LONG_CHECKPOINT_NAME}).click();
  await app.captureSheet('checkpoint-form');
  await checkpoints.getByRole('button', {name: /^Finish/}).click();
  await app.captureSheet('checkpoint-finish');

  const crewPage = await openSeparatePage();
  await crewPage.setContent((await app.listSharedItems())[0].text);
  await captureScreen(crewPage, 'crew-sheet');
});

test('an ultra in miles', async ({app}) => {
  await app.launchSignedIn({records: buildFullRecords({units: 'mi'})});
  const ultraParams = {raceId: 'seed-target-race'};
  await app.captureRoute('race-detail-miles', 'RaceDetail', ultraParams);
  await app.captureRoute('race-plan-miles', 'RacePlan', ultraParams, {maxHeight: 3000});
  await app.captureRoute('nutrition-miles', 'Nutrition', ultraParams, {maxHeight: 2000});
  await app.pressButton('Back');
  await app.pressButton('Goal time');
  await app.getField('Goal time, hours').fill('18');
  await app.pressButton('Save');
  await expect(app.getSheet()).toBeHidden();
  await app.page.getByRole('radio', {name: 'Goal C'}).click();
  await app.captureScreen('race-plan-missed-cutoff');
});

test('a course with many waypoints', async ({app, page}) => {
  const points = buildLinePoints({distanceM: 30_000, elevGainM: 1500});
  const waypoints = Array.from({length: 14}, (_, index) => ({
    ...points[Math.round((points.length * (index + 1)) / 15)],
    name: [LONG_CHECKPOINT_NAME, 'Aid station 1', 'Aid station 2'][index] ?? `Junction ${index}`,
  }));
  await app.launchSignedIn();
  await app.navigateTo('RaceForm');
  await app.getField('Search for a place').fill('Chamo');
  await expect(page.getByText(/^Chamonix/).first()).toBeVisible();
  await app.captureScreen('race-form-search');
  await chooseFiles(app, 'Choose course file', {'course.gpx': buildGpx({points, waypoints})});
  await expect(page.getByRole('button', {name: 'Replace'})).toBeVisible();
  await saveRaceForm(app, {'Race name': 'Valley Trail', Date: '2027-07-17'});
  const raceParams = await page.evaluate(() => window.phone.navigationRef.getCurrentRoute().params);
  await app.navigateTo('WaypointPicker', raceParams);
  await page.getByRole('checkbox', {name: 'Aid station 1'}).click();
  await page.getByRole('radio', {name: 'All (14)'}).click();
  await app.captureScreen('waypoint-picker', {maxHeight: 932});
  await app.getField('Search waypoints').fill('Summit');
  await app.captureScreen('waypoint-picker-empty');
});

test('a file with several race distances', async ({app, page}) => {
  const tracks = [
    {name: 'Grand Trail des Aiguilles Rouges 54 km', distanceM: 54_000, elevGainM: 3600},
    {name: 'Trail 24 km', distanceM: 24_000, elevGainM: 1300},
  ].map(({name, ...totals}, seed) => ({
    name,
    points: buildCoursePoints(generateCourse({...totals, seed}), {stepM: 50}),
  }));
  await app.launchSignedIn();
  await app.navigateTo('RaceForm');
  await chooseFiles(app, 'Choose course file', {'courses.gpx': buildMultiTrackGpx(tracks)});
  await expect(app.getSheet()).toBeVisible();
  await app.captureScreen('race-form-course-choice');
  await page.getByRole('radio', {name: /Trail 24 km/}).click();
  await expect(page.getByRole('button', {name: 'Change course'})).toBeVisible();
  await app.captureScreen('race-form-course-chosen');
});
