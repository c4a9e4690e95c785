// The reference is 10 km in 3,000 s and the race 260.93 effort km, so the prediction is
// 3,000 × 26.093^1.06 = 95,202 s. The goal is 137,820 s, over four equal laps with a 20-minute stop after
// each of the first three. The usual stop is 820 s, so the time without extra stops is 136,680 s. With a pace
// drift of 0.08 × ln(37.967) = 0.2909, the laps end after 26,784, 59,524, 97,701 and 137,820 s.
// Smoothing makes the laps differ by a few seconds, so clock times may fall in either of two minutes.
import {HOUR_S, createRaceProfile, interpolateSeries} from '@ridgepace/shared';
import {generateCourse} from '../../../dev/seed/generateCourse.js';
import {buildCoursePoints, buildGpx} from '../../builders/gpx.js';
import {signUp} from '../support/account.js';
import {expect, test} from '../support/fixtures.js';
import {endLiveRace} from '../support/liveRace.js';
import {chooseFiles, fillFields, saveRaceForm} from '../support/raceSteps.js';
import {answerConsent} from '../support/strava.js';
import {
  advanceClocksTo,
  convertToStravaFields,
  listWeeklyRuns,
  returnToTab,
  saveSheet,
} from './seasonSteps.js';

const START_MS = Date.parse('2027-08-27T18:00+02:00');
const LAP_ENDS_S = [0, 26_784, 59_524, 97_701, 137_820];
const PLANNED_STOP_S = 1200;
const PACE_DRIFT = 0.2909;
// The runner keeps to the plan, except for 30 minutes more at the last stop.
const STOPS_S = [1200, 1200, 3000];
const STEPS_PER_LAP = 1000;
// Just under the interval at which the recorder sees a gap.
const FIX_INTERVAL_S = 50;

test.use({timezoneId: 'America/New_York'});

function listRaceFixes(course) {
  const {getPointAt, distanceM} = createRaceProfile(course, course);
  const timesS = [];
  const distancesM = [];
  const getTimeShare = pointM => {
    const {effortShare: share} = getPointAt(pointM);
    return share - PACE_DRIFT * share * (1 - share) * (1 - 0.6 * share ** 3);
  };
  const lapEndShares = LAP_ENDS_S.map((_, index) => getTimeShare((distanceM * index) / 4));
  const movingTimesS = LAP_ENDS_S.map(
    (endS, index) => endS - Math.max(0, index - 1) * PLANNED_STOP_S,
  );
  let stoppedS = 0;
  for (let index = 0; index <= 4 * STEPS_PER_LAP; index++) {
    const pointM = (distanceM * index) / (4 * STEPS_PER_LAP);
    const arrivalS = stoppedS + interpolateSeries(lapEndShares, movingTimesS, getTimeShare(pointM));
    const stopS = STOPS_S[index / STEPS_PER_LAP - 1] ?? 0;
    for (const timeS of new Set([arrivalS, arrivalS + stopS])) {
      timesS.push(timeS);
      distancesM.push(pointM);
    }
    stoppedS += stopS;
  }
  return Array.from({length: timesS.at(-1) / FIX_INTERVAL_S + 2}, (_, index) => {
    const elapsedS = Math.min(Math.round(timesS.at(-1)), index * FIX_INTERVAL_S);
    const {lat, lon, elevationM} = getPointAt(interpolateSeries(timesS, distancesM, elapsedS));
    return {lat, lon, elevationM, timeMs: START_MS + elapsedS * 1000};
  });
}

/** Returns `runUntil(elapsedS)`, which delivers the fixes up to that race time and moves both clocks. */
function createRunner({app, backend}, course) {
  const pendingFixes = listRaceFixes(course);
  return async function runUntil(elapsedS) {
    const lastIndex = pendingFixes.findLastIndex(fix => fix.timeMs <= START_MS + elapsedS * 1000);
    const fixes = pendingFixes.splice(0, lastIndex + 1);
    backend.clock.setNowMs(fixes.at(-1).timeMs);
    await app.page.evaluate(json => {
      const {clock, locationProvider} = window.phone.services;
      for (const fix of JSON.parse(json)) {
        clock.setNowMs(fix.timeMs);
        locationProvider.emitFix(fix);
      }
      window.phone.returnToForeground();
    }, JSON.stringify(fixes));
  };
}

async function addCheckpoint(app, name, distance, cutoffTime) {
  await app.pressButton('Add checkpoint');
  await fillFields(app, {Name: name, 'Distance from start': distance, 'Planned stop': '20'});
  await app.page.getByRole('radio', {name: 'Clock time'}).click();
  await app.getField('Local closing time').fill(cutoffTime);
  await saveSheet(app);
}

async function openSharedLink(app, follower) {
  await expect.poll(() => app.listSharedItems()).toHaveLength(1);
  const [{message}] = await app.listSharedItems();
  await follower.goto(message.split(' ').at(-1));
  await expect(follower.getByRole('heading', {name: 'Four Valleys 100'})).toBeVisible();
}

test('a first mountain 100-miler abroad, with crew, hours offline and a restart', async ({
  app,
  backend,
  page,
  openSeparatePage,
}) => {
  backend.clock.setNowMs(Date.parse('2027-08-16T12:00Z'));
  const course = generateCourse({distanceM: 160_934, elevGainM: 8000, lapCount: 4});
  const runUntil = createRunner({app, backend}, course);
  const live = app.getScreen('LiveRace');
  const nextStation = live.getByTestId('next-station');
  const follower = await openSeparatePage({timezoneId: 'America/Denver'});
  const getFollowerRow = name => follower.getByRole('listitem').filter({hasText: name});

  await test.step('sign up and import from Strava', async () => {
    const runs = listWeeklyRuns(backend.clock.getNowMs(), 6, [
      [1, 18, 6300],
      [2, 32, 11_500],
      [4, 15, 5100],
      [6, 10, 3000],
    ]);
    const athleteId = backend.controls.createStravaAthlete(runs.map(convertToStravaFields));
    await app.launchApp();
    await signUp(app);
    await app.pressButton('Continue');
    await answerConsent(app, 'Connect with Strava', {athleteId});
    await expect(page.getByText('24 imported, 0 skipped')).toBeVisible();
    await app.pressButton('Continue');
    await app.pressButton('Done');
  });

  await test.step('add the race and its cut-offs from New York', async () => {
    await app.pressButton('Add your first race');
    await chooseFiles(app, 'Choose course file', {
      'course.gpx': buildGpx({name: 'Four Valleys 100', points: buildCoursePoints(course)}),
    });
    await expect(app.getField('Race name')).toHaveValue('Four Valleys 100');
    await page.getByRole('radio', {name: '100 mi'}).click();
    const detail = await saveRaceForm(app, {
      Date: '2027-08-27',
      'Start time': '18:00',
      'Elevation gain': '8000',
      'Elevation loss': '8000',
    });
    await expect(detail).toContainText('18:00 at the race');
    await expect(detail.getByTestId('predicted-time')).toContainText('26:26:4');
    await expect(detail.getByTestId('estimated-time')).toContainText('32:48');

    await app.pressButton('Race plan');
    await app.pressButton('Goal time');
    await fillFields(app, {'Goal time, hours': '38', 'Goal time, minutes': '17'});
    await saveSheet(app);
    await app.pressButton('Add checkpoints');
    await addCheckpoint(app, 'Lap one', '40.234', '01:54');
    await addCheckpoint(app, 'Lap two', '80.467', '12:00');
    await addCheckpoint(app, 'Lap three', '120.701', '23:00');
    await app.pressButton('Back');
    const plan = app.getScreen('RacePlan');
    await expect(plan.getByTestId('tightest-cutoff')).toContainText(
      /\+[78]\smin.*Lap one closes Sat\s01:54/,
    );
    await expect(plan.getByTestId('station-2')).toContainText(/Sat\s10:3[12]/);
    await expect(plan.getByTestId('station-4')).toContainText('Sun 08:17');

    await returnToTab(app, 'Training', 2);
    await app.pressButton('Create a plan');
    await app.pressButton('Create plan');
    await expect(app.getScreen('Training')).toContainText('11 days to Four Valleys 100');
  });

  await test.step('on the start line, the crew sees the times of the plan', async () => {
    await advanceClocksTo({app, backend}, '2027-08-27T17:40:01+02:00');
    await app.openTab('Home');
    await app.pressButton('Open race');
    await app.pressButton('Start live');
    await expect(live).toContainText('Starts in');
    await live.getByRole('switch', {name: 'Share position'}).click();
    await openSharedLink(app, follower);
    await expect(live).toContainText('until Sat 17:40');
    await runUntil(3 * HOUR_S);
    await expect(live).toContainText('On time for');
    await expect(nextStation).toContainText(/Lap one.*01:2[67].*[78]\smin inside the cut-off/);
    await expect(getFollowerRow('Lap two')).toContainText(/Sat\s10:3[12]\s*Expected/);
    await expect(getFollowerRow('Finish')).toContainText(/Sun\s08:1[5-7]/);
  });

  await test.step('a planned stop keeps its cut-off in view and moves no estimate', async () => {
    await runUntil(26_784 + 900);
    await expect(live).toContainText(/Probably atLap one.*Closes Sat\s01:54.*Lap two/);
    await expect(live).toContainText('On time for');
    await expect(live.getByTestId('live-projection')).toContainText(/38:(1[4-9]|20)/);
    // The first fix of the stop is at 26,800 s.
    await expect(getFollowerRow('Lap one')).toContainText(/Sat\s01:26\s*Arrived/);
    await app.auditScreen('live-at-checkpoint');
  });

  await test.step('ten hours offline and a restart lose nothing', async () => {
    backend.controls.setPhoneOffline(true);
    await runUntil(12 * HOUR_S);
    // One position per fix after 27,650 s.
    await expect(live).toContainText('311 newer positions are saved');
    await follower.reload();
    await expect(follower.getByText('No signal since Sat 01:40')).toBeVisible();

    await app.restartApp();
    await app.pressButton('Open race');
    await app.pressButton('Open live race');
    await runUntil(18 * HOUR_S);
    await expect(live).toContainText('743 newer positions are saved');
    await expect(live).toContainText('On time for');
    backend.controls.setPhoneOffline(false);
    await app.advanceTime(0);
    await expect(getFollowerRow('Lap two')).toContainText(/Sat\s10:3[12]\s*Passed/);
    await expect(follower.getByText('Last position Sat 12:00')).toBeVisible();
    await expect(
      live.getByTestId('share-position').getByRole('button', {name: 'Share a new link'}),
    ).toBeVisible();
  });

  await test.step('the link runs out after 24 hours, and a new one carries on', async () => {
    await runUntil(24 * HOUR_S);
    await expect(follower.getByText('This link ran out')).toBeVisible();
    await expect(live).toContainText('Your follow link has run out');
    await app.pressButton('Share a new link');
    await openSharedLink(app, follower);
    await runUntil(28.5 * HOUR_S);
    await expect(live).toContainText('30 min behind');
    await expect(getFollowerRow('Lap three')).toContainText(/Sat\s21:0[89]\s*Passed/);
  });

  await test.step('Finish, pressed late, gives the time at the line and its analysis', async () => {
    await runUntil(Infinity);
    await advanceClocksTo({app, backend}, '2027-08-29T09:15+02:00');
    await endLiveRace(app);
    await expect(follower.getByText('The runner has finished the race.')).toBeVisible();
    await expect(page.getByRole('radio', {name: /Four Valleys/})).toContainText('Fri 18:00');
    await app.pressButton('Save result');
    await expect(page.getByTestId('analysis-hero')).toContainText(/38:4[67]:\d\d/);
    // 0.7 + 0.3 × 139,626 / 95,202.
    await expect(page.getByTestId('factor-change')).toContainText('1.00 → 1.14');
    await expect(page.getByTestId('advice-item').first()).toContainText(
      /You stopped for 1\sh\s(2[7-9]|3[0-3])\smin and planned 1\sh\./,
    );

    const training = await returnToTab(app, 'Training', 2);
    await expect(training).toContainText('After your race come rest and easy running.');
    const profile = await returnToTab(app, 'Profile');
    await expect(profile.getByRole('button', {name: '100K finisher, unlocked'})).toBeVisible();
  });
});
