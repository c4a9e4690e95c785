import {DAY_MS, HOUR_MS} from '@ridgepace/shared';
import {buildRace} from '../builders/records.js';
import {buildTrainingHistory} from '../builders/training.js';
import {expect, test} from './support/fixtures.js';

const TUESDAY = '2027-03-02';
const MOUNTAIN_RECORDS = [
  {type: 'race', fields: buildRace({date: '2027-06-19'})},
  ...buildTrainingHistory(TUESDAY, [0, 10, 12, 0, 20, 8, 0], {gainMPerKm: 20, paceS: 320}).map(
    fields => ({type: 'activity', fields}),
  ),
];

test.beforeEach(({backend}) => backend.clock.setNowMs(Date.parse(`${TUESDAY}T05:00Z`)));

const getRow = (app, date, kind) =>
  app.getScreen('Training').getByTestId(`session-${date}-${kind}`);
const listReminders = app =>
  app.page.evaluate(() => window.phone.services.notificationScheduler.listScheduled());
const listRecords = (app, type) =>
  app.page.evaluate(name => window.phone.getRuntime().database.listRecords(name), type);
const listKinds = async app =>
  [...new Set((await listRecords(app, 'planSession')).map(({kind}) => kind))].sort();

async function openSetup(app, formatName) {
  await app.openTab('Training');
  await app.pressButton('Create a plan');
  await app.page.getByRole('radio', {name: formatName}).click();
}

test('a full plan: create, tick, move, skip, miss a week and reset', async ({
  app,
  page,
  backend,
}) => {
  await app.launchSignedIn({records: MOUNTAIN_RECORDS});
  await openSetup(app, 'Full plan');
  await expect(app.getScreen('PlanSetup')).toContainText('You averaged 50.0 km a week');
  await app.auditScreen('plan-setup');
  await app.pressButton('Create plan');
  const screen = app.getScreen('Training');
  await expect(screen).toContainText('Week 1 of 16');
  expect(await listKinds(app)).toEqual(['easy', 'hills', 'intervals', 'long', 'strength']);

  await app.openTab('Home');
  await page.getByTestId('today-workout').getByText('Hill repeats').click();
  await expect(app.getSheet()).toContainText('Repeat 6 times');
  await expect(app.getSheet().getByRole('button', {name: 'Start workout'})).toBeVisible();
  await app.auditScreen('workout-sheet');
  await app.pressButton('Mark done');
  await app.openTab('Training');
  await expect(getRow(app, TUESDAY, 'hills')).toContainText('Done');
  await expect(screen.getByTestId('week-workouts')).toContainText('1 / 6');

  await getRow(app, '2027-03-06', 'long').click();
  await app.pressButton('Move');
  await expect(page.getByTestId('move-2027-03-03')).toContainText(
    'Too close to a hard or long run',
  );
  await app.auditScreen('workout-move');
  await page.getByTestId('move-2027-03-07').click();
  await getRow(app, '2027-03-06', 'easy').click();
  await app.pressButton('Skip');
  await expect(getRow(app, '2027-03-06', 'easy')).toContainText('Skipped');
  await app.restartApp();
  await app.openTab('Training');
  await page.getByRole('radio', {name: 'Sun 7 Mar, 1 workout'}).click();
  await expect(getRow(app, '2027-03-07', 'long')).toBeInViewport();
  await app.auditScreen('training-plan');
  await app.pressButton('Next week');
  await expect(screen.getByTestId('week-distance')).toContainText('50.0');

  // Offline, the phone cannot rule out workouts on another phone, so it asks.
  backend.controls.setPhoneOffline(true);
  await app.advanceTime(9 * DAY_MS);
  await expect(screen).toContainText('No workouts found for 8 days');
  await app.auditScreen('training-gap');
  await app.pressButton('Ease me back in');
  await expect(screen).toContainText('After 8 days without running');
  await app.openTab('Home');
  await expect(page.getByTestId('today-workout')).toContainText('Your plan has changed');
  await app.pressButton('Got it');
  await app.openTab('Training');
  await expect(screen).not.toContainText('Your plan has changed');

  await app.pressButton('Reset plan');
  await app.pressButton('Cancel');
  await expect.poll(() => listReminders(app)).toHaveLength(40);
  await app.pressButton('Reset plan');
  await page.getByTestId('confirmation').getByRole('button', {name: 'Reset plan'}).click();
  await expect(screen.getByRole('button', {name: 'Create a plan'})).toBeVisible();
  await app.auditScreen('training-empty');
  expect(await listRecords(app, 'trainingPlan')).toMatchObject([{status: 'reset'}]);
  expect((await listRecords(app, 'planSession')).filter(({date}) => date >= '2027-03-11')).toEqual(
    [],
  );
  await expect.poll(() => listReminders(app)).toEqual([]);
});

test('the runner edits and adds a workout, marks illness, has no hills, and changes format', async ({
  app,
  page,
}) => {
  await app.launchSignedIn({records: MOUNTAIN_RECORDS});
  await openSetup(app, 'Running only');
  await page.getByRole('switch', {name: 'I have no hills nearby'}).click();
  await app.pressButton('Create plan');
  const screen = app.getScreen('Training');
  await expect(getRow(app, TUESDAY, 'hills')).toContainText('Stair repeats');
  // 50 km with 1,000 m are 62.5 effort km at 320 s.
  await expect(screen.getByTestId('readiness-weekS')).toContainText(
    /5\.6\sh.*Typical finisher 6\.5\sh/,
  );

  await getRow(app, '2027-03-06', 'long').click();
  await app.pressButton('Edit');
  await app.getField('Time, hours').fill('1');
  await app.getField('Time, minutes').fill('30');
  await app.getField('Gain').fill('300');
  await app.pressButton('Save');
  await expect(app.getSheet()).toContainText('Steps');
  await app.pressButton('Close');
  await expect(getRow(app, '2027-03-06', 'long')).toContainText(/Edited.*1\sh\s30\smin.*300\sm/);

  await app.pressButton('Add a workout');
  await page.getByRole('radio', {name: 'Strength', exact: true}).click();
  await app.pressButton('Add workout');
  await expect(getRow(app, TUESDAY, 'strength')).toContainText('Added by you');
  await app.pressButton('Ill or away');
  await app.pressButton('Save');
  await expect(getRow(app, TUESDAY, 'hills')).toHaveCount(0);
  await screen.getByTestId(`absence-${TUESDAY}`).click();
  await app.pressButton('I can train after all');
  await expect(getRow(app, TUESDAY, 'hills')).toContainText('Stair repeats');
  await expect(getRow(app, TUESDAY, 'strength')).toContainText('Added by you');

  await getRow(app, TUESDAY, 'hills').click();
  await app.pressButton('Mark done');
  await app.pressButton('Plan settings');
  await page.getByRole('radio', {name: 'Strength only'}).click();
  for (const name of ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday'])
    await page.getByRole('checkbox', {name}).click();
  await expect(page.getByRole('radio', {name: 'Strength only'})).toContainText(
    'One guided workout',
  );
  await app.pressButton('Update plan');
  await expect(screen).toContainText('Peak week, min');
});

test('a running-only plan for a beginner warns when the race is out of reach', async ({
  app,
  page,
}) => {
  const race = buildRace({
    name: 'Semi-marathon international des vignobles de la Côte de Nuit',
    date: '2027-06-06',
    type: 'road',
    distanceM: 21_100,
    elevGainM: 90,
  });
  await app.launchSignedIn({
    records: [
      {type: 'race', fields: race},
      {type: 'profile', fields: {id: 'profile', units: 'mi'}},
    ],
  });
  await openSetup(app, 'Running only');
  for (const name of ['Monday', 'Tuesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'])
    await page.getByRole('checkbox', {name}).click();
  await app.pressButton('Create plan');
  await expect(app.getScreen('PlanSetup').getByText('Choose at least 2 days.')).toBeInViewport();
  for (const name of ['Friday', 'Sunday']) await page.getByRole('checkbox', {name}).click();
  await expect(app.getScreen('PlanSetup')).toContainText('Starting with run and walk');
  await app.pressButton('Create plan');

  for (const date of ['2027-03-03', '2027-03-05', '2027-03-07'])
    await expect(getRow(app, date, 'easy')).toContainText('Run and walk');
  expect(await listKinds(app)).not.toContain('strength');
  await expect(page.getByTestId('week-distance')).toHaveCount(0);
  await app.auditScreen('training-beginner');
  await app.pressButton('See your options');
  // 60% of 21.1 km is 7.9 miles.
  await expect(app.getSheet()).toContainText('this race calls for 7.9 mi');
  await app.auditScreen('training-options');
  await page.getByRole('button', {name: 'Choose a later race'}).click();
  await expect(app.getScreen('RaceForm')).toContainText('Edit race');
  await app.pressButton('Back');

  await app.pressButton('Plan settings');
  await page.getByRole('radio', {name: 'No target race'}).click();
  await app.pressButton('Update plan');
  await expect(app.getScreen('Training')).toContainText('Week 1 of 12');
  await expect(app.getScreen('Training')).not.toContainText('See your options');
});

test('a strength-only plan: a denied permission is explained, and a reminder opens its workout', async ({
  app,
  page,
}) => {
  const setPermission = permission =>
    page.evaluate(value => {
      window.phone.services.notificationScheduler.setPermission(value);
      window.phone.returnToForeground();
    }, permission);
  await app.launchSignedIn({platform: 'android'});
  await setPermission('denied');
  await openSetup(app, 'Strength only');
  await app.pressButton('Create plan');
  await expect(app.getScreen('Training')).toContainText('Notifications are turned off');
  expect(await listKinds(app)).toEqual(['strength']);
  await app.auditScreen('training-strength');

  await app.openTab('Home');
  await expect(page.getByTestId('today-workout')).toBeVisible();
  await app.auditScreen('home-today');
  await app.navigateTo('Settings');
  await setPermission('granted');
  await app.getField('Reminder time').fill('18:30');
  await expect
    .poll(async () => Math.min(...(await listReminders(app)).map(({timeMs}) => timeMs)))
    .toBe(Date.parse(`${TUESDAY}T17:30Z`));

  await app.advanceTime(13 * HOUR_MS);
  await page.evaluate(async () => {
    const {listShown, pressNotification} = window.phone.services.notificationScheduler;
    await pressNotification((await listShown())[0].id);
  });
  await expect(app.getSheet().getByRole('heading', {name: 'Foundation strength'})).toBeVisible();
  await app.auditScreen('strength-sheet');
  await app.pressButton('Close');
  await app.getScreen('Training').getByRole('switch', {name: 'Workout reminders'}).click();
  await expect.poll(() => listReminders(app)).toEqual([]);
});
