import {addCalendarDays, getLocalDate} from '@ridgepace/shared';
import {generateCourse} from '../../dev/seed/generateCourse.js';
import {buildPlanRecords} from '../builders/training.js';
import {expect, test} from './support/fixtures.js';
import {runCourse} from './support/liveRace.js';

const COURSE = generateCourse({distanceM: 6000, elevGainM: 90});

/** Launches with `planSession` planned for today, and starts it from Home. */
async function startPlannedWorkout({app, backend}, planSession) {
  const date = addCalendarDays(getLocalDate(Date.now()), 1);
  // In the morning, so that the workout ends on the same day.
  backend.clock.setNowMs(Date.parse(`${date}T08:00:00Z`));
  await app.launchSignedIn({records: buildPlanRecords([{date, ...planSession}])});
  await app.pressButton('Start workout');
}

async function expectSavedAndTicked(app, historyText) {
  await expect(app.getScreen('ActivityDetail')).toBeVisible();
  await app.pressButton('Back');
  await expect(app.page.getByTestId('active-banner')).toHaveCount(0);
  await app.openTab('History');
  await expect(app.getScreen('History')).toContainText(historyText);
  await app.openTab('Training');
  await expect(app.getScreen('Training').getByRole('button', {name: /Done/})).toHaveCount(1);
}

test('a strength workout is guided, survives a restart, and is ticked in the plan', async ({
  app,
  backend,
}) => {
  await startPlannedWorkout(
    {app, backend},
    {
      kind: 'strength',
      exercises: [
        {code: 'splitSquat', sets: 2, workS: 300, restS: 240, isPerSide: true, isProgressed: true},
        {code: 'plank', sets: 1, workS: 300, restS: 240},
      ],
    },
  );
  const timer = app.getScreen('LiveStrength').getByTestId('strength-timer');
  await expect(timer).toContainText(/Warm up.*Next: Split squat/);

  await app.pressButton('Skip');
  await expect(timer).toContainText(/Work.*Split squat.*Set 1 of 2 · Left side.*Next: Plank/);
  await expect(app.getScreen('LiveStrength')).toContainText('Rest your rear foot on a chair.');
  await app.auditScreen('live-strength');

  // Both sides and the switch between them pass while the app is in the background.
  await app.advanceTime(605_000);
  await expect(timer).toContainText(/Rest.*Get ready: Set 2 of 2/);
  await app.auditScreen('live-strength-rest');
  const playedCues = await app.page.evaluate(() => window.phone.services.haptics.playedCues);
  expect(playedCues).toEqual(['impact', 'impact']);

  await app.pressButton('Pause');
  await expect(timer).toContainText('Paused');
  const pausedText = await timer.getByRole('timer').innerText();
  await app.advanceTime(900_000);
  await app.restartApp();
  await app.page.getByTestId('active-banner').click();
  await expect(timer.getByRole('timer')).toHaveText(pausedText);

  await app.pressButton('Resume');
  await expect(timer).toContainText('Rest');
  await app.advanceTime(1500_000);
  // Two sets of 605 s, two rests and the plank make 33:10, after some seconds of warm-up.
  await expect(timer).toContainText(/33:\d\d.*Workout complete/);
  await app.auditScreen('live-strength-complete');
  await app.pressButton('Save workout');
  await expectSavedAndTicked(app, 'Foundation strength');
});

test('a planned run cues its steps, ignores a pause, and is ticked in the plan', async ({
  app,
  backend,
}) => {
  const runStretch = (fromM, toM) => runCourse({app, backend}, COURSE, {fromM, toM});
  const intervalSteps = [
    {kind: 'work', distanceM: 1000, paceSPerKm: 270},
    {kind: 'recovery', durationS: 600},
  ];
  await startPlannedWorkout(
    {app, backend},
    {
      kind: 'intervals',
      steps: [
        {kind: 'warmUp', distanceM: 1490},
        {kind: 'repeat', repeatCount: 2, steps: intervalSteps},
      ],
    },
  );
  const screen = app.getScreen('LiveRun');
  const step = screen.getByTestId('run-step');
  await expect(step).toContainText(/Step 1 of 5.*Warm up.*Next: Run fast 1\/2/);

  await runStretch(0, 2100);
  await expect(step).toContainText(/Run fast 1\/2.*Aim for 4:30\s\/km.*0\.4\d/);
  // 15 m every 5 s.
  await expect(screen.getByTestId('run-pace')).toContainText(/5:3[2-5]/);
  // The first is 320 × 568 without its status bar.
  for (const [width, height] of [
    [320, 548],
    [390, 844],
  ]) {
    await app.page.setViewportSize({width, height});
    await expect(screen.getByTestId('run-gain')).toBeInViewport({ratio: 1});
  }
  await app.auditScreen('live-run');

  await app.pressButton('Pause');
  await expect(screen).toContainText('Paused');
  await runStretch(2100, 3000);
  await app.pressButton('Resume');
  await app.pressButton('Skip');
  await expect(step).toContainText(/Step 3 of 5.*Recover 1\/2/);
  await runStretch(3000, 6000);
  // 2.1 km before the pause and 3 km after it, less the corners that straight steps cut.
  await expect(step).toContainText('Step 5 of 5');
  await expect(screen.getByTestId('run-distance')).toContainText(/5\.0[6-9]/);

  await app.pressButton('Stop');
  await app.pressButton('Stop and save');
  await expectSavedAndTicked(app, /5\.1\skm/);
});

test('a false start can be discarded, and a treadmill run asks for its distance', async ({
  app,
  backend,
}) => {
  await startPlannedWorkout({app, backend}, {kind: 'long'});
  await app.pressButton('Stop');
  await app.page.getByTestId('confirmation').getByRole('button', {name: 'Discard'}).click();
  await app.pressButton('Start workout');
  await expect(app.getScreen('LiveRun')).toBeVisible();
  await app.advanceTime(40 * 60_000);
  await app.pressButton('Stop');
  await app.getField('Distance').fill('7,2');
  await app.pressButton('Stop and save');
  await expectSavedAndTicked(app, /7\.2\skm.*40/);
});

test('the dev panel replays a free run across a restart, and an interrupted run can be saved', async ({
  app,
  backend,
  page,
}) => {
  await app.launchSignedIn();
  await page.setViewportSize({width: 1280, height: 960});
  await page.goto(backend.appUrl);
  const phone = page.frameLocator('#phone');
  const pressButton = (scope, name) => scope.getByRole('button', {name, exact: true}).click();
  const banner = phone.getByTestId('active-banner');

  await page.getByLabel('Replay speed').selectOption('60');
  await pressButton(page, 'Replay a 10 km loop');
  await phone.getByRole('tab', {name: 'Training'}).click();
  await expect(phone.getByRole('button', {name: 'Create a plan'})).toBeVisible();
  await pressButton(phone, 'Start a free run');
  await expect(phone.getByTestId('run-distance')).toContainText(/\.[1-9]/);
  await pressButton(page, 'Restart app');
  await expect(banner).toContainText('Recording');
  await page.getByLabel('Replay speed').selectOption('1200');
  await expect(banner).toContainText(/10\.0\skm/, {timeout: 30_000});

  await pressButton(page, 'End replay');
  await expect(page.getByRole('button', {name: 'End replay'})).toBeHidden();
  await pressButton(page, '+1 hour');
  await pressButton(page, 'Restart app');
  await expect(banner).toContainText(/Paused · 10\.0\skm\s*1:0\d:\d\d/);
  await banner.click();
  await expect(phone.getByText('Recording was interrupted')).toBeVisible();
  await pressButton(phone, 'Stop');
  await pressButton(phone, 'Stop and save');
  await expect(phone.getByTestId('screen-ActivityDetail')).toContainText('Free run');
});
