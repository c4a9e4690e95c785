import {addCalendarDays, getWeekStartDate, parseCourse, sumBy} from '@ridgepace/shared';
import {generateCourse} from '../../dev/seed/generateCourse.js';
import {createRaceSeedRecord} from '../../dev/seed/races.js';
import {buildCoursePoints, buildGpx} from '../builders/gpx.js';
import {buildTrainingRecords} from '../builders/records.js';
import {CHECKPOINT_TABLE, FINISHER_SPLITS} from '../builders/tables.js';
import {auditScreen} from './support/auditScreen.js';
import {expect, test} from './support/fixtures.js';
import {chooseFiles, fillFields, saveRaceForm} from './support/raceSteps.js';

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
  await app.pressButton('Pick waypoints');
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
  await checkpoints.getByRole('button', {name: /^Finish/}).click();
  await app.getField('Time after the start, hours').fill('13');
  await saveSheet(app);
  await app.auditScreen('checkpoints');
  await app.pressButton('Back');

  // 12 h from Friday 18:00, with a window of exp(±0.1282) on the time without extra stops,
  // against a limit of 13 h.
  const tightestCutoff = plan.getByTestId('tightest-cutoff');
  await expect(tightestCutoff).toContainText('+1 hFinish closes Sat 07:00');
  await expect(tightestCutoff).toContainText('On a slow day you miss it by 38 min.');
  await expect(plan).toContainText(/Dark Fri\s(19|20):\d\d – Sat\s07:\d\d/);
  await expect(plan.getByTestId('station-2')).toContainText('Cut-off Sat 02:30');
  await expect(plan.getByTestId('leg-3')).toContainText('Headlamp needed');
  await expect(plan.getByTestId('station-4')).toContainText('Sat 06:00');
  await expect(plan.getByTestId('station-4')).toContainText('04:34 – 07:38');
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
  await expect(crewPage.getByText('Be there by')).toHaveCount(1);
  await expect(crewPage.locator('b, script, link, [src]')).toHaveCount(0);
  await auditScreen(crewPage, 'crew-sheet');

  const reimported = parseCourse(new TextEncoder().encode(watchGpx.text));
  expect(reimported.waypoints.map(({name}) => name).sort()).toEqual(
    ['Larch Refuge', MARKUP_NAME, 'Blue Lake', 'Finish'].sort(),
  );
  expect(reimported.distanceM / 50_000).toBeCloseTo(1, 2);
});

test('a pasted table becomes a plan with three goals, and its revision keeps the notes', async ({
  app,
  page,
}) => {
  const race = {
    id: 'race',
    name: 'Ridge 68',
    date: SEPTEMBER_FRIDAY,
    startTime: '05:00',
    type: 'ultra',
  };
  const course = generateCourse({distanceM: 68_000, elevGainM: 4100, waypointCount: 0});
  await app.launchSignedIn({
    records: [...buildTrainingRecords(), createRaceSeedRecord(race, course)],
  });
  await app.navigateTo('RacePlan', {raceId: 'race'});
  const plan = app.getScreen('RacePlan');
  await app.pressButton('Paste a table');
  await app.getField('Table').fill(CHECKPOINT_TABLE);
  await expect(page.getByText('The race’s distance becomes 69.2 km.')).toBeVisible();
  await app.pressButton('Drop bag: Drop bag');
  await page.getByRole('radio', {name: 'Pacer', exact: true}).click();
  await app.pressButton('Save 7 checkpoints');

  await expect(plan.getByTestId('station-1')).toContainText('Chapel6.2 km');
  await plan.getByRole('radio', {name: 'Table'}).click();
  const lakeRow = plan.getByTestId('plan-row-4');
  await expect(lakeRow).toHaveAccessibleName(
    /Blue Lake, 34.6\skm.*Crew.*Pacer.*Cut-off Fri\s13:30/,
  );
  const readArrival = async () => /Arrive [^,]+/.exec(await lakeRow.getAttribute('aria-label'))[0];
  const arrival = await readArrival();
  await lakeRow.click();
  await fillFields(app, {'Planned stop': '30', Note: 'Sleep'});
  await saveSheet(app);
  await expect(plan).toContainText(/Your longer stops add 2[89]\smin/);
  expect(await readArrival()).toBe(arrival);

  await app.pressButton('Goal time');
  await app.pressButton('Add another goal');
  await app.pressButton('Add another goal');
  await fillFields(app, {
    'Goal time, hours': '12',
    'Second goal, hours': '11',
    'Third goal, hours': '14',
  });
  await saveSheet(app);
  await expect(plan.getByRole('radio', {name: /Goal B.*12:00.*in 10/})).toBeChecked();
  await plan.getByRole('radio', {name: 'Goal C'}).click();
  await expect(plan.getByTestId('plan-row-8')).toHaveAccessibleName(
    /Arrive Fri\s19:00, Cut-off Sat\s01:00, Margin \+6\sh/,
  );
  const goalArrival = await readArrival();

  await app.pressButton('Checkpoints');
  await page.getByRole('button', {name: 'Paste a table'}).click();
  await chooseFiles(app, 'Open a CSV file', {
    'stations.csv': CHECKPOINT_TABLE.replaceAll('\t', ';').replace('13:30', '14:00'),
  });
  await app.pressButton('Save 7 checkpoints');
  await page.getByRole('button', {name: 'Past finishers'}).click();
  await app.getField('Splits').fill(FINISHER_SPLITS);
  await app.pressButton('Add 2 finishers');
  await expect(app.getField('Splits')).toHaveValue('');
  await app.pressButton('Back');
  await app.pressButton('Back');
  await expect.poll(readArrival).not.toBe(goalArrival);
  await expect(lakeRow).toHaveAccessibleName(/Cut-off Fri\s14:00/);
  await lakeRow.click();
  await expect(app.getField('Note')).toHaveValue('Sleep');
});

test('from a course file and a table to a shared crew sheet takes at most 20 taps', async ({
  app,
  page,
}) => {
  // Taps in the phone's own dialogs, which the browser does not have.
  const systemTapCounts = {file: 1, date: 3, startTime: 4, paste: 2, shareTarget: 1};
  const course = generateCourse({distanceM: 68_000, elevGainM: 4100, waypointCount: 0});
  await app.launchSignedIn({records: buildTrainingRecords()});
  await page.evaluate(() => {
    window.tapCount = 0;
    document.addEventListener('pointerdown', () => window.tapCount++, {capture: true});
  });
  await app.openTab('Races');
  await app.pressButton('Add race');
  await chooseFiles(app, 'Choose course file', {
    'course.gpx': buildGpx({name: 'Ridge 68', points: buildCoursePoints(course, {stepM: 50})}),
  });
  await expect(app.getField('Race name')).toHaveValue('Ridge 68');
  await saveRaceForm(app, {Date: SEPTEMBER_FRIDAY, 'Start time': '05:00'});
  await app.pressButton('Race plan');
  await app.pressButton('Paste a table');
  await app.getField('Table').fill(CHECKPOINT_TABLE);
  await app.pressButton('Save 7 checkpoints');
  await app.pressButton('Crew sheet');

  await expect
    .poll(app.listSharedItems)
    .toMatchObject([{text: expect.stringMatching(/Blue Lake.*Fri\s13:30/s)}]);
  const tapCount = await page.evaluate(() => window.tapCount);
  expect(tapCount + sumBy(Object.values(systemTapCounts), Number)).toBeLessThanOrEqual(20);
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
  await app.pressButton('Pick waypoints');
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
