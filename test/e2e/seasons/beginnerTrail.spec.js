// The past result is a flat 10 km in 3,900 s. The race is 32.81 flat km, so its realistic finish is
// fatigue(3,900 × 3.281^1.1 × 1.03) = 14,844 × (14,844 / 7,200)^0.15 = 16,545 s.
import {getMeridianLat} from '../../builders/meridianCourse.js';
import {signUp} from '../support/account.js';
import {expect, test} from '../support/fixtures.js';
import {emitFixes, endLiveRace} from '../support/liveRace.js';
import {fillFields, saveRaceForm} from '../support/raceSteps.js';
import {advanceClocksTo, returnToTab, saveSheet} from './seasonSteps.js';

test.use({timezoneId: 'Europe/London'});

/** Fixes due north, `stepM` apart, from just after `fromM` to `toM`. */
const listFixes = (fromM, toM, stepM) =>
  Array.from({length: (toM - fromM) / stepM}, (_, index) => ({
    lat: getMeridianLat(fromM + (index + 1) * stepM),
    lon: 6,
    elevationM: 200,
  }));

test('a beginner on Android without a source misses a week, falls ill and abandons a 30 km trail', async ({
  app,
  backend,
  page,
}) => {
  backend.clock.setNowMs(Date.parse('2027-11-01T08:00Z'));
  const phone = {app, backend};
  const training = app.getScreen('Training');
  const getRun = date => training.getByTestId(`session-${date}-easy`);

  async function markRunDone(date) {
    await advanceClocksTo(phone, `${date}T18:00Z`);
    await getRun(date).click();
    await saveSheet(app, 'Mark done');
    await expect(getRun(date)).toContainText('Done');
  }

  await test.step('one past result gives a first time but no prediction, and the plan warns', async () => {
    await app.launchApp({platform: 'android'});
    await signUp(app);
    await app.pressButton('Continue');
    await expect(page.getByTestId('source-strava')).toBeVisible();
    await expect(page.getByTestId(/source-health/)).toContainText('Health Connect');
    await app.pressButton('Add a past result');
    await page.getByRole('radio', {name: '10K'}).click();
    await fillFields(app, {
      'Elevation gain': '0',
      'Finish time, hours': '1',
      'Finish time, minutes': '5',
      Date: '2027-04-18',
    });
    await app.pressButton('Save result');
    await app.pressButton('Continue');
    await app.pressButton('Add your next race');
    const detail = await saveRaceForm(app, {
      'Race name': 'Moor 30',
      Date: '2027-11-28',
      'Start time': '09:00',
      Distance: '30',
      'Elevation gain': '450',
    });
    await expect(detail.getByTestId('finish-times')).toContainText(/4:36\shRough/);
    await expect(detail).toContainText(/Need more training data.*0 of 3/);

    await returnToTab(app, 'Training', 1);
    await app.pressButton('Create a plan');
    await page.getByRole('radio', {name: 'Running only'}).click();
    await app.pressButton('Create plan');
    // 60% of the race distance.
    await expect(training).toContainText('this race calls for 18.0 km');
  });

  await test.step('one workout is recorded and two are marked done', async () => {
    await advanceClocksTo(phone, '2027-11-02T18:00Z');
    await app.pressButton('Start workout');
    await expect(app.getScreen('LiveRun')).toContainText('Step 1 of 16');
    await emitFixes(phone, listFixes(0, 2400, 10));
    await app.pressButton('Stop');
    await app.pressButton('Stop and save');
    await expect(app.getScreen('ActivityDetail')).toContainText(/2\.3[89]/);
    await app.pressButton('Back');
    await expect(getRun('2027-11-02')).toContainText('Done');
    await markRunDone('2027-11-04');
    await markRunDone('2027-11-06');
  });

  await test.step('after a missed week, the first stage is repeated', async () => {
    await advanceClocksTo(phone, '2027-11-15T08:00Z');
    await expect(training).toContainText('After 8 days without running');
    // 8 × (60 s of running and 90 s of walking).
    await expect(getRun('2027-11-16')).toContainText(/Run and walk.*20\smin/);
    await app.pressButton('Got it');
    await expect(training).not.toContainText('Your plan has changed');
  });

  await test.step('a workout is shortened, and three days of illness have none', async () => {
    await getRun('2027-11-16').click();
    await app.pressButton('Edit');
    await app.getField('Time, minutes').fill('15');
    await app.pressButton('Save');
    // 6 × (60 s + 90 s).
    await expect(app.getSheet()).toContainText('Repeat 6 times');
    await saveSheet(app, 'Close');
    await markRunDone('2027-11-16');

    await advanceClocksTo(phone, '2027-11-18T08:00Z');
    await expect(training.getByTestId(/^session-/)).toHaveCount(3);
    await app.pressButton('Ill or away');
    await app.getField('Last day').fill('2027-11-20');
    await saveSheet(app);
    await expect(training.getByTestId(/^absence-/)).toHaveCount(3);
    await expect(training.getByTestId(/^session-/)).toHaveText([/15\smin/]);
    await markRunDone('2027-11-23');
  });

  await test.step('the race is abandoned after 18 km', async () => {
    await advanceClocksTo(phone, '2027-11-28T09:00Z');
    await app.openTab('Home');
    await app.pressButton('Open race');
    await app.pressButton('Start live');
    const live = app.getScreen('LiveRace');
    await expect(live).toContainText('Realistic 4:36');
    // 9 km in 75 min, then 9 km in 125 min.
    await emitFixes(phone, [...listFixes(0, 9000, 10), ...listFixes(9000, 18_000, 6)]);
    await expect(live.getByTestId('live-distance')).toContainText(/18\.0.*12\.0/);
    await endLiveRace(app, 'Abandon');
    await expect(page.getByRole('radio', {name: 'Did not finish'})).toBeChecked();
    await app.pressButton('Save result');
  });

  await test.step('the analysis names the training, and the plan allows recovery', async () => {
    await expect(page.getByTestId('analysis-hero')).toContainText(/3:20:\d\d/);
    const abandon = page.getByTestId('analysis-abandon');
    await expect(abandon).toContainText('You covered 18.0 km of 30.0 km, 60% of the distance.');
    await expect(page.getByTestId('analysis-fatigue')).toContainText(/6[67]% longer/);
    await expect(abandon).toContainText('The likely limiter was training volume.');
    await expect(abandon).toContainText('a long run of 2.4 km');
    await expect(page.getByTestId('advice-item')).toContainText([
      'Build more endurance',
      'Start more gently',
    ]);
    await expect(page.getByTestId('factor-change')).toContainText('stays 1.00');

    const home = await returnToTab(app, 'Home', 2);
    await advanceClocksTo(phone, '2027-11-29T08:00Z');
    // Under 30 km there are two days without running, which rules out the usual Tuesday.
    await expect(home.getByTestId('today-workout')).toContainText('Next: Run and walk, Thu 2 Dec');
    const profile = await returnToTab(app, 'Profile');
    await expect(profile).toContainText('1 of 15 unlocked');
  });
});
