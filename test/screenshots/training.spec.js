import {generateCourse} from '../../dev/seed/generateCourse.js';
import {runCourse} from '../e2e/support/liveRace.js';
import {dragAcross} from '../e2e/support/raceSteps.js';
import {expect, test} from './support/fixtures.js';
import {buildFullRecords} from './support/records.js';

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

test('a free run', async ({app}) => {
  await app.launchSignedIn();
  await app.captureRoute('live-strength-empty', 'LiveStrength');
  await app.pressButton('Back');
  await app.openTab('Training');
  await app.pressButton('Start a free run');
  await app.pressButton('Pause');
  await app.captureScreen('live-run-empty');
});
