import {addCalendarDays, getWeekStartDate, parseCourse} from '@ridgepace/shared';
import {generateCourse} from '../../dev/seed/generateCourse.js';
import {createRaceSeedRecord} from '../../dev/seed/races.js';
import {buildCoursePoints, buildGpx} from '../builders/gpx.js';
import {buildTrainingRecords} from '../builders/records.js';
import {auditScreen} from './support/auditScreen.js';
import {expect, test} from './support/fixtures.js';

const MARKUP_NAME = '<b>A & B</b>';
const SEPTEMBER_FRIDAY = addCalendarDays(
  getWeekStartDate(`${new Date().getFullYear() + 1}-09-10`),
  4,
);

// The races are in the Alps, six hours ahead of the phone.
test.use({timezoneId: 'America/New_York', viewport: {width: 390, height: 1800}});

async function addRaceFromGpx(app, gpxText) {
  await app.navigateTo('RaceForm');
  await app.page.evaluate(text => {
    const bytes = new TextEncoder().encode(text);
    window.phone.services.filePicker.queueFiles([{name: 'course.gpx', bytes}]);
  }, gpxText);
  await app.page.getByRole('button', {name: 'Choose course file'}).click();
  await expect(app.getField('Distance')).not.toHaveValue('');
  await app.getField('Race name').fill('Night Ridge 50');
  await app.getField('Date').fill(SEPTEMBER_FRIDAY);
  await app.getField('Start time').fill('18:00');
  await app.page.getByRole('radio', {name: 'Ultra'}).click();
  await app.pressButton('Save race');
  await app.page.waitForFunction(
    () => window.phone.getRuntime().database.listRecords('race')[0]?.utcOffsets,
  );
}

async function saveSheet(app) {
  await app.pressButton('Save');
  await expect(app.getSheet()).toBeHidden();
}

test('waypoints become checkpoints with cut-offs, a crew sheet and a watch GPX', async ({
  app,
  page,
  openSeparatePage,
}) => {
  const course = generateCourse({distanceM: 50_000, elevGainM: 3000, waypointCount: 4});
  await app.launchSignedIn({records: buildTrainingRecords()});
  await addRaceFromGpx(
    app,
    buildGpx({points: buildCoursePoints(course), waypoints: course.waypoints}),
  );
  await app.pressButton('Race plan');
  const plan = app.getScreen('RacePlan');
  await expect(plan).toContainText('Weather unavailable');
  await app.auditScreen('race-plan-empty');
  await app.pressButton('Goal time');
  await app.getField('Goal time, hours').fill('12');
  await saveSheet(app);

  await app.pressButton('Add checkpoints');
  await app.pressButton('Pick from GPX');
  await app.pressButton('Select all');
  await page.getByRole('checkbox', {name: 'Old Sawmill'}).click();
  await app.pressButton('Add 3 checkpoints');
  const checkpoints = app.getScreen('Checkpoints');
  await checkpoints.getByRole('button', {name: 'Ibex Pass'}).click();
  await app.getField('Name').fill(MARKUP_NAME);
  await app.getField('Planned stop').fill('10');
  await page.getByRole('radio', {name: 'Clock time'}).click();
  await app.getField('Local closing time').fill('02:30');
  await expect(page.getByRole('radio', {name: /^Sat/})).toBeChecked();
  await expect(app.getSheet()).toContainText('8 h 30 min after the start');
  await page.getByRole('switch', {name: 'Crew access'}).click();
  await app.auditScreen('checkpoint-form');
  await saveSheet(app);
  await checkpoints.getByRole('button', {name: 'Finish'}).click();
  await app.getField('Time after the start, hours').fill('13');
  await saveSheet(app);
  await app.auditScreen('checkpoints');
  await app.pressButton('Back');

  // 12 h from Friday 18:00, with a slow end of 14 h 24 min, against a limit of 13 h.
  const tightestCutoff = plan.getByTestId('tightest-cutoff');
  await expect(tightestCutoff).toContainText('+1 hFinish closes Sat 07:00');
  await expect(tightestCutoff).toContainText('On a slow day you miss it by 1 h 24 min.');
  await expect(plan).toContainText(/Dark Fri\s(19|20):\d\d – Sat\s07:\d\d/);
  await expect(plan.getByTestId('station-2')).toContainText('Cut-off Sat 02:30');
  await expect(plan.getByTestId('leg-3')).toContainText('Headlamp needed');
  await expect(plan.getByTestId('station-4')).toContainText('Sat 06:00');
  await expect(plan.getByTestId('station-4')).toContainText('03:36 – 08:24');
  await app.auditScreen('race-plan');

  await app.pressButton('Crew sheet');
  await app.pressButton('Export');
  await app.pressButton('Watch GPX');
  const [crewSheet, watchGpx] = await app.listSharedItems();
  expect(crewSheet).toMatchObject({
    fileName: 'Night Ridge 50 crew sheet.html',
    mimeType: 'text/html',
  });
  const crewPage = await openSeparatePage({viewport: {width: 390, height: 844}, offline: true});
  await crewPage.setContent(crewSheet.text);
  await expect(crewPage.getByRole('heading', {level: 1})).toHaveText('Night Ridge 50');
  await expect(crewPage.getByRole('row', {name: MARKUP_NAME})).toContainText('Sat 02:30');
  await expect(crewPage.getByRole('row', {name: 'Finish'})).toContainText('Sat 06:00');
  await expect(crewPage.getByText('Crew ready by')).toHaveCount(1);
  await expect(crewPage.locator('b, script, link, [src]')).toHaveCount(0);
  await auditScreen(crewPage, 'crew-sheet');

  const reimported = parseCourse(new TextEncoder().encode(watchGpx.text));
  expect(reimported.waypoints.map(({name}) => name).sort()).toEqual(
    ['Larch Refuge', MARKUP_NAME, 'Blue Lake', 'Finish'].sort(),
  );
  expect(reimported.distanceM / 50_000).toBeCloseTo(1, 2);
});

test('a lap waypoint gives one checkpoint per chosen pass, and others are typed in miles', async ({
  app,
  page,
}) => {
  const course = generateCourse({
    distanceM: 48_280,
    elevGainM: 900,
    lapCount: 3,
    waypointCount: 20,
  });
  const waypoints = course.waypoints.map((waypoint, index) => ({
    ...waypoint,
    type: null,
    name: {4: 'Ravitaillement', 9: 'Église'}[index] ?? 'Marshal',
  }));
  const race = {
    id: 'race',
    name: 'Three Laps',
    date: SEPTEMBER_FRIDAY,
    startTime: '08:00',
    type: 'trail',
  };
  await app.launchSignedIn({
    records: [
      {type: 'profile', fields: {id: 'profile', units: 'mi'}},
      createRaceSeedRecord(race, {...course, waypoints}),
    ],
  });
  await app.navigateTo('Checkpoints', {raceId: 'race'});
  await app.pressButton('Pick from GPX');
  await expect(page.getByRole('radio', {name: 'Aid stations (1)'})).toBeChecked();
  await page.getByRole('checkbox', {name: 'Ravitaillement'}).click();
  await page
    .getByRole('checkbox', {name: /^\d+\.\d\smi$/})
    .first()
    .click();
  await app.auditScreen('waypoint-picker');
  await app.getField('Search waypoints').fill('eglise');
  await page.getByRole('checkbox', {name: 'Église'}).click();
  await app.pressButton('Add 5 checkpoints');
  const screen = app.getScreen('Checkpoints');
  await expect(screen.getByRole('button', {name: 'Ravitaillement'})).toHaveCount(2);

  await app.pressButton('Add by hand');
  await app.getField('Name').fill('Last gate');
  await app.getField('Distance from start').fill('31');
  await app.pressButton('Save');
  await expect(app.getSheet().getByRole('alert')).toHaveText(
    'Enter a point between the start and the finish at 30.0 mi.',
  );
  await app.getField('Distance from start').fill('28,5');
  await app.pressButton('Close');
  await app.pressButton('Keep editing');
  await saveSheet(app);
  const typedRow = screen.getByRole('button', {name: 'Last gate'});
  await expect(typedRow).toContainText('28.5 mi');

  await typedRow.click();
  await app.pressButton('Delete checkpoint');
  await app.pressButton('Delete');
  await expect(app.getSheet()).toBeHidden();
  await expect(typedRow).toBeHidden();
});
