// The reference is 10 km in 2,700 s. With 328 ft of gain and loss the marathon is 43.445 effort km, so
// the prediction is 2,700 × 4.3445^1.06 = 12,811 s. The runner finishes in 13,080 s.
import {generateCourse} from '../../../dev/seed/generateCourse.js';
import {buildCoursePoints, buildGpx} from '../../builders/gpx.js';
import {signIn, signUp} from '../support/account.js';
import {createAppDriver} from '../support/createAppDriver.js';
import {expect, test} from '../support/fixtures.js';
import {endLiveRace} from '../support/liveRace.js';
import {chooseFiles, fillFields, saveRaceForm} from '../support/raceSteps.js';
import {answerConsent} from '../support/strava.js';
import {
  advanceClocksTo,
  confirmEmail,
  convertToStravaFields,
  listWeeklyRuns,
  returnToTab,
  saveSheet,
} from './seasonSteps.js';

const TIME_ZONE = 'America/Chicago';
const CHICAGO = {lat: 41.88, lon: -87.7, elevationM: 180};
// A later wave: 20 minutes after the scheduled start.
const RACE_RUN = {
  startMs: Date.parse('2027-10-10T07:50-05:00'),
  distanceM: 42_900,
  durationS: 13_080,
};
const METRIC_UNIT_PATTERN = /\bkm\b|\d\s(m|ml|L)\b/;

test.use({timezoneId: TIME_ZONE});

const convertToHealthWorkout = run => ({...run, uuid: `workout-${run.startMs}`, elevGainM: 0});
const expectNoMetricUnits = screen =>
  expect(screen).not.toContainText(METRIC_UNIT_PATTERN, {useInnerText: true});

const buildEvenPaceRoute = course =>
  buildCoursePoints(course, {stepM: 50}).map((point, index, {length}) => ({
    ...point,
    timeMs: RACE_RUN.startMs + Math.round((1000 * RACE_RUN.durationS * index) / (length - 1)),
  }));

test('a road marathon in miles, from two sources, run with a watch and no GPS on the phone', async ({
  app,
  backend,
  page,
  openSeparatePage,
}) => {
  backend.clock.setNowMs(Date.parse('2027-09-27T13:00Z'));
  const course = generateCourse({distanceM: RACE_RUN.distanceM, elevGainM: 100, start: CHICAGO});
  const runs = listWeeklyRuns(backend.clock.getNowMs(), 6, [
    [1, 8, 2700],
    [2, 28, 9000],
    [4, 12, 3800],
    [6, 10, 2700],
  ]);
  const athleteId = backend.controls.createStravaAthlete(runs.map(convertToStravaFields));
  let credentials;

  await test.step('sign up in miles, and connect both sources', async () => {
    await app.launchApp();
    await page.evaluate(
      workouts => window.phone.services.healthStore.setWorkouts(workouts),
      runs.map(convertToHealthWorkout),
    );
    credentials = await signUp(app);
    await page.getByRole('radio', {name: 'Miles'}).click();
    await app.pressButton('Continue');
    await answerConsent(app, 'Connect with Strava', {athleteId});
    await expect(page.getByText('24 imported, 0 skipped')).toHaveCount(1);
    await app.pressButton('Connect Apple Health');
    await expect(page.getByText('24 imported, 0 skipped')).toHaveCount(2);
    await app.pressButton('Continue');
    await app.pressButton('Done');
    await confirmEmail({app, backend}, credentials.email);
  });

  await test.step('a long course file takes the official distance, and a goal gives a pace', async () => {
    await app.pressButton('Add your first race');
    await chooseFiles(app, 'Choose course file', {
      'course.gpx': buildGpx({name: 'Lakefront Marathon', points: buildCoursePoints(course)}),
    });
    await expect(app.getField('Distance')).toHaveValue(/^26\.6/);
    await page.getByRole('radio', {name: 'Marathon'}).click();
    await expect(page.getByRole('radio', {name: 'Road'})).toBeChecked();
    const detail = await saveRaceForm(app, {
      Date: '2027-10-10',
      'Start time': '07:30',
      'Elevation gain': '328',
      'Elevation loss': '328',
    });
    await expect(detail.getByTestId('predicted-time')).toHaveText('3:33:31');
    await expectNoMetricUnits(detail);

    await app.pressButton('Race plan');
    await app.pressButton('Goal time');
    await fillFields(app, {'Goal time, hours': '3', 'Goal time, minutes': '40'});
    await saveSheet(app);
    // 220 min over 26.219 mi; 3.667 h at 60 g in 25 g gels, and at 500 ml.
    await expect(app.getScreen('RacePlan')).toContainText(
      /Average pace8:23\s\/mi.*9\sgels, 62\sfl\soz/,
    );
    await expectNoMetricUnits(app.getScreen('RacePlan'));
    await app.pressButton('Checkpoints');
    await app.pressButton('Add checkpoint');
    await fillFields(app, {Name: 'Halfway', 'Distance from start': '13.11'});
    await saveSheet(app);
  });

  await test.step('the training plan counts each workout once', async () => {
    const training = await returnToTab(app, 'Training', 3);
    await app.pressButton('Create a plan');
    await page.getByRole('radio', {name: 'Running only'}).click();
    // 58 km.
    await expect(app.getScreen('PlanSetup')).toContainText('You averaged 36.0 mi a week');
    await app.pressButton('Create plan');
    await expect(training).toContainText('13 days to Lakefront Marathon');
    // 18,200 s a week, and a longest run of 9,000 s.
    await expect(training.getByTestId('readiness-weekS')).toContainText(
      /In range5\.1\sh.*Typical finisher 5\.5\sh/i,
    );
    await expect(training.getByTestId('readiness-longestDayS')).toContainText(/Below most2\.5\sh/i);
    await expectNoMetricUnits(training);
  });

  await test.step('a 10K on the way allows a hard workout that week only as a C race', async () => {
    await app.openTab('Races');
    await app.pressButton('Add race');
    await page.getByRole('radio', {name: '10K'}).click();
    await saveRaceForm(app, {'Race name': 'Park 10K', Date: '2027-10-02', 'Elevation gain': '0'});
    const training = await returnToTab(app, 'Training', 1);
    const workouts = training.getByTestId(/^session-/);
    await expect(training).toContainText('5 days to Park 10K');
    await expect(workouts).toHaveText([/^Easy run/, /^Easy run/, /^Easy run/]);
    await app.pressButton(/^Season/);
    await expect(page.getByRole('radio', {name: 'B race'})).toBeChecked();
    await page.getByRole('radio', {name: 'C race'}).click();
    await expect(app.getScreen('Season')).toContainText('You run it as training');
    await app.pressButton('Back');
    // Six easy days precede a B race, and two a C race.
    await expect(workouts).toHaveText([/^Tempo intervals/, /^Easy run/, /^Easy run/]);
  });

  await test.step('without GPS, a later wave and a tap at halfway give the delay', async () => {
    await advanceClocksTo({app, backend}, '2027-10-10T07:50-05:00');
    await app.openTab('Home');
    await app.pressButton('Open race');
    await app.pressButton('Race without GPS');
    await app.pressButton('Start without GPS');
    const live = app.getScreen('LiveRace');
    await expect(live).toContainText('GPS not used');
    await expect(live).toContainText('your time counts from Sun 07:30');
    await app.pressButton('Change the start');
    await saveSheet(app, 'Start now');
    await advanceClocksTo({app, backend}, '2027-10-10T09:39-05:00');
    await app.pressButton('In');
    // The only climb is in the first half, which is 50.9% of the effort and 48.5% of the goal: 1:46:43.
    await expect(live).toContainText(/2\smin behind your 3:40 goal/);
    await expectNoMetricUnits(live);
    await app.pressButton('Out');

    // Finish is pressed 12 minutes after the line, so its time is left unconfirmed.
    await advanceClocksTo({app, backend}, '2027-10-10T11:40-05:00');
    await endLiveRace(app);
    await expect(app.getField('Finish time, minutes')).toHaveValue(/^(49|50)$/);
    await returnToTab(app, 'Home', 2);
  });

  await test.step('the recording from the watch prompts for the result, and gives the time', async () => {
    await backend.controls.addStravaActivity(athleteId, convertToStravaFields(RACE_RUN));
    await page.evaluate(workout => window.phone.services.healthStore.addWorkouts([workout]), {
      ...convertToHealthWorkout(RACE_RUN),
      routes: [buildEvenPaceRoute(course)],
    });
    await advanceClocksTo({app, backend}, '2027-10-10T14:00-05:00');
    await page.getByText('How did Lakefront Marathon go?').click();
    await expect(
      page.getByRole('radio', {checked: true}).filter({hasText: '3:38:00'}),
    ).toContainText('Sun 07:50');
    await expect(page.getByRole('radio').filter({hasText: '3:38:00'})).toHaveCount(1);
    await app.pressButton('Save result');

    await expect(page.getByTestId('station-times').first()).toHaveAccessibleName(
      /^Halfway.*Arrival 1:4[89]:\d\d, planned 1:46:[345]\d/,
    );
    const pace = page.getByTestId('analysis-pace');
    await expect(pace).toContainText('You finished 26.2 mi in 3:38:00, an average of 8:19 /mi.');
    await expect(pace).toContainText('You beat your goal of 3:40 by 2 min.');
    await expect(page.getByTestId('analysis-fatigue')).toContainText('an even split');
    // 0.7 + 0.3 × 13,080 / 12,811.
    await expect(page.getByTestId('factor-change')).toContainText('Flat factor1.00 → 1.01');
    await expectNoMetricUnits(app.getScreen('Analysis'));
  });

  await test.step('a second phone has the result, and deleting the race there undoes it here', async () => {
    const secondPage = await openSeparatePage({timezoneId: TIME_ZONE});
    const secondApp = await createAppDriver(secondPage, backend);
    await page.evaluate(() => window.phone.getRuntime().sync.syncNow());
    await secondApp.launchApp({platform: 'android'});
    await signIn(secondApp, credentials);
    await expect(secondPage.getByTestId('analysis-teaser')).toContainText('3:38:00');
    await secondApp.openTab('Races');
    await secondApp.getScreen('Races').getByText('Lakefront Marathon').click();
    await expect(secondPage.getByTestId('race-distance')).toContainText('26.2');
    await secondApp.pressButton('Delete race');
    await secondApp.pressButton('Delete');
    await expect(secondApp.getScreen('RaceDetail')).toBeHidden();
    await secondPage.evaluate(() => window.phone.getRuntime().sync.syncNow());

    await advanceClocksTo({app, backend}, '2027-10-10T15:00-05:00');
    await expect(page.getByTestId('analysis-pace')).toBeHidden();
    const profile = await returnToTab(app, 'Profile', 1);
    await expect(profile.getByTestId('flat-factor')).toContainText('1.00');
    await expect(profile.getByRole('button', {name: 'Marathoner, unlocked'})).toBeVisible();
    await app.openTab('History');
    await expect(page.getByTestId('activity-row').filter({hasText: '3:38:00'})).toHaveText([
      /Strava\s·\sApple Health/,
    ]);
  });
});
