import {generateCourse} from '../../dev/seed/generateCourse.js';
import {buildRace, buildSeedRecords} from '../builders/records.js';
import {buildRunOn, buildTrainingHistory} from '../builders/training.js';
import {runCourse} from '../e2e/support/liveRace.js';
import {dragAcross} from '../e2e/support/raceSteps.js';
import {expect, test} from './support/fixtures.js';
import {LONG_RACE_NAME, buildFullRecords} from './support/records.js';

test('training plan and workouts', async ({app, backend, page}) => {
  const openWorkout = kindPattern =>
    app
      .getScreen('Training')
      .getByTestId(new RegExp(`^session-.*-(${kindPattern})$`))
      .first()
      .click();
  await app.launchSignedIn({records: buildFullRecords()});
  await app.openTab('Training');
  await app.captureScreen('training');
  await app.pressButton('Previous week');
  await app.captureScreen('training-past-week', {maxHeight: 1600});
  await openWorkout('long');
  await app.captureSheet('workout-done');
  await app.pressButton('Today');
  await app.pressButton('Reset plan');
  await app.captureScreen('training-reset');
  await app.pressButton('Reset plan');

  await app.pressButton('Create a plan');
  await page.getByRole('radio', {name: 'Aiguilles Ultra'}).click();
  await app.captureScreen('plan-setup');
  await app.pressButton('Create plan');
  await expect(app.getScreen('Training')).toContainText('Week 1 of');
  await app.captureScreen('training-new');

  await dragAcross(app.getScreen('Training').getByRole('slider'), 0.9, 4.5 / 13);
  await page.getByTestId('overview-week').click();
  await expect(app.getScreen('Training').getByText('Week 5 of 13')).toBeInViewport();
  await openWorkout('hills|intervals');
  await app.pressButton('Move');
  await app.captureSheet('workout-move');
  await app.captureScreen('workout-run');
  await app.pressButton('Start workout');
  await expect(app.getScreen('LiveRun').getByTestId('run-step')).toBeVisible();
  await runCourse({app, backend}, generateCourse({distanceM: 6000, elevGainM: 200}), {toM: 1400});
  await app.captureScreen('live-run');
  await app.pressButton('Stop');
  await app.pressButton('Stop and save');
  await expect(app.getScreen('ActivityDetail')).toBeVisible();
  await app.pressButton('Back');

  await openWorkout('strength');
  await app.captureScreen('workout-strength');
  await app.pressButton('Start workout');
  await app.getScreen('LiveStrength').getByRole('button', {name: 'Skip'}).click();
  await app.captureScreen('live-strength');
  await app.navigateTo('Tabs', {screen: 'Home'});
  await app.captureScreen('home-recording');
});

test('an ultra season', async ({app, page}) => {
  const races = [
    {
      id: 'target',
      name: LONG_RACE_NAME,
      date: '2027-11-05',
      startTime: '18:00',
      distanceM: 171_000,
      elevGainM: 10_000,
      elevLossM: 10_000,
      startLat: 45.92,
      startLon: 6.87,
    },
    {name: 'Lakeside Half', date: '2027-07-03', type: 'road', distanceM: 21_100, elevGainM: 60},
    {name: 'Three Passes 100', date: '2027-08-28', distanceM: 100_000, elevGainM: 5200},
  ].map(buildRace);
  const activities = [
    ...buildTrainingHistory('2027-06-07', [0, 13, 12, 14, 0, 27, 14], {paceS: 280, gainMPerKm: 23}),
    buildRunOn('2027-05-01', 38_000, {gainMPerKm: 50}),
  ];
  await app.launchSignedIn({
    records: [...buildSeedRecords('race', races), ...buildSeedRecords('activity', activities)],
  });
  await app.openTab('Training');
  await app.pressButton('Create a plan');
  const noHills = page.getByRole('switch', {name: 'I have no hills nearby'});
  await noHills.click();
  await app.captureScreen('plan-setup-no-hills');
  await noHills.click();
  await app.pressButton('Create plan');

  await app.getScreen('Training').getByTestId('session-2027-06-12-long').click();
  await app.pressButton('Edit');
  await app.captureSheet('workout-edit');
  await app.pressButton('Close');
  await app.pressButton('Add a workout');
  await app.captureScreen('workout-add');
  await app.pressButton('Add workout');
  await page.getByRole('radio', {name: /^Thu 10 Jun/}).click();
  await app.pressButton('Ill or away');
  await app.captureScreen('training-absence');
  await app.pressButton('Save');
  await expect(page.getByTestId('absence-2027-06-10')).toBeVisible();
  await app.captureScreen('training-ultra');
  await app.pressButton('Season');
  await app.captureScreen('season');
  await page.getByTestId('season-target').getByRole('button').click();
  await app.getScreen('RaceDetail').getByTestId('readiness').click();
  await app.captureScreen('race-readiness');
  await app.pressButton('Open Training');

  const sessionId = await page.evaluate(() => {
    const records = window.phone.getRuntime().database.listRecords('planSession');
    return records.findLast(({workout}) => workout.startsWith('night')).id;
  });
  await app.navigateTo('Tabs', {screen: 'Training', params: {sessionId}});
  await app.captureSheet('workout-long-day');
});

test('a free run', async ({app}) => {
  await app.launchSignedIn();
  await app.captureRoute('live-strength-empty', 'LiveStrength');
  await app.pressButton('Back');
  await app.openTab('Training');
  await app.pressButton('Start a free run');
  await app.pressButton('Pause');
  await app.captureScreen('live-run-empty');
  await app.pressButton('Stop');
  await app.captureScreen('live-run-discard');
  await app.pressButton('Keep going');
  await app.pressButton('Resume');
  await app.advanceTime(20 * 60_000);
  await app.pressButton('Stop');
  await app.captureSheet('live-run-indoor');
});
