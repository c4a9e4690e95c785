// The reference is 10 km in 3,000 s and the race 260.93 effort km, so the prediction is
// 3,000 × 26.093^1.06 = 95,202 s. The goal is 137,820 s, over four equal laps with a 20-minute stop after
// each of the first three. The usual stop is 820 s, so the time without extra stops is 136,680 s. With a pace
// drift of 0.08 × ln(37.967) = 0.2909, the laps end after 26,784, 59,524, 97,701 and 137,820 s.
// Smoothing makes the laps differ by a few seconds, so clock times may fall in either of two minutes.
import {HOUR_S} from '@ridgepace/shared';
import FitParser from 'fit-file-parser';
import {generateCourse} from '../../../dev/seed/generateCourse.js';
import {buildCoursePoints, buildGpx} from '../../builders/gpx.js';
import {signUp} from '../support/account.js';
import {expect, test} from '../support/fixtures.js';
import {endLiveRace} from '../support/liveRace.js';
import {chooseFiles, fillFields, saveRaceForm} from '../support/raceSteps.js';
import {STATION_TABLE, createRunner} from './mountainRunner.js';
import {
  advanceClocksTo,
  buildWatchExport,
  confirmEmail,
  listWeeklyRuns,
  returnToTab,
  saveSheet,
  takeSharedItem,
} from './seasonSteps.js';

test.use({timezoneId: 'America/New_York'});

async function openSharedLink(app, viewer) {
  const {message} = await takeSharedItem(app);
  await viewer.goto(message.split(' ').at(-1));
  await expect(viewer.getByRole('heading', {name: 'Four Valleys 100'})).toBeVisible();
}

test('a first mountain 100-miler abroad, with crew, hours offline and a restart', async ({
  app,
  backend,
  page,
  openSeparatePage,
}) => {
  test.slow();
  backend.clock.setNowMs(Date.parse('2027-08-16T12:00Z'));
  const course = generateCourse({distanceM: 160_934, elevGainM: 8000, lapCount: 4});
  const runUntil = createRunner({app, backend}, course);
  const live = app.getScreen('LiveRace');
  const nextStation = live.getByTestId('next-station');
  const plan = app.getScreen('RacePlan');
  const crew = await openSeparatePage();
  const follower = await openSeparatePage({timezoneId: 'America/Denver'});
  const getFollowerRow = name => follower.getByRole('listitem').filter({hasText: name});

  await test.step('sign up and import a watch export', async () => {
    const runs = listWeeklyRuns(backend.clock.getNowMs(), 6, [
      [1, 18, 6300],
      [2, 32, 11_500],
      [4, 15, 5100],
      [6, 10, 3000],
    ]);
    await app.launchApp();
    const {email} = await signUp(app);
    await app.pressButton('Continue');
    await chooseFiles(app, 'Choose files', {'export.zip': buildWatchExport(runs)});
    await expect(page.getByTestId('file-outcome')).toContainText('24 runs and hikes added');
    await app.pressButton('Continue');
    await app.pressButton('Done');
    await confirmEmail({app, backend}, email);
  });

  await test.step('add the race from New York', async () => {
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
  });

  await test.step('a pasted table, stops and three goals give the schedule', async () => {
    await app.pressButton('Race plan');
    await app.pressButton('Paste a table');
    await app.getField('Table').fill(STATION_TABLE);
    await app.pressButton('Save 3 checkpoints');
    await plan.getByRole('radio', {name: 'Table'}).click();
    for (const number of [1, 2, 3]) {
      await plan.getByTestId(`plan-row-${number}`).click();
      await app.getField('Planned stop').fill('20');
      await saveSheet(app);
    }
    await app.pressButton('Goal time');
    await app.pressButton('Add another goal');
    await app.pressButton('Add another goal');
    await fillFields(app, {
      'Goal time, hours': '38',
      'Goal time, minutes': '17',
      'Second goal, hours': '30',
      'Third goal, hours': '35',
    });
    await saveSheet(app);
    // Less 1,475 s of extra stops, against 32:48 with spreads of 0.182 and 0.254: 23%, 61% and 77%.
    await expect(plan.getByRole('radio', {name: /^Goal [ABC]/})).toContainText([
      /30:00.*2\sin\s10/,
      /35:00.*6\sin\s10/,
      /38:17.*8\sin\s10/,
    ]);
    await expect(plan.getByTestId('tightest-cutoff')).toContainText(
      /\+[78]\smin.*Lap one closes Sat\s01:54/,
    );
    await expect(plan.getByTestId('plan-row-2')).toHaveAccessibleName(/Arrive Sat\s10:3[12]/);
    await expect(plan.getByTestId('plan-row-4')).toHaveAccessibleName(
      /Arrive Sun\s08:17.*Margin \+7\sh\s43\smin/,
    );
  });

  await test.step('own food fills the bags', async () => {
    await app.pressButton(/^Nutrition/);
    await app.pressButton(/^My food/);
    await app.pressButton('Choose products');
    await app.pressButton('New product');
    await fillFields(app, {Name: 'Rice ball', Carbs: '30', Sodium: '200'});
    await app.pressButton('Save');
    await app.pressButton('Done');
    await app.pressButton('Back');
    await app.pressButton(/^Kit and bags/);
    await app.pressButton('Add items to Lap three');
    await app.getField('Items, one on each line').fill('Spare battery');
    await saveSheet(app, 'Add');
    await page.getByRole('checkbox', {name: 'Spare battery'}).click();
    // One every 30 min: 33 by the end of lap two, 54 by the end of lap three and 77 in all.
    await expect(page.getByTestId('checklist')).toContainText(
      [33, 21, 23].map(count => `${count} × Rice ball`),
    );
    await app.pressButton('Back');
    await app.pressButton('Back');
  });

  await test.step('the plan reaches the watch and the crew', async () => {
    await app.pressButton('Export');
    await app.pressButton('Watch FIT course');
    const {bytes} = await takeSharedItem(app);
    await saveSheet(app, 'Close');
    const fit = await new FitParser({force: false, mode: 'list'}).parseAsync(Buffer.from(bytes));
    expect(fit.course_points.map(({name}) => name).join()).toMatch(
      /^Lap one 01:2[67],Lap two 10:3[12],Lap three 21:0[89],Finish 08:17$/,
    );

    await app.pressButton(/^Crew and family/);
    await app.pressButton('Create crew link');
    await openSharedLink(app, crew);
    await crew.getByRole('button', {name: /First crew stop/}).click();
    await expect(crew.getByRole('dialog')).toContainText(
      /Lap three.*23\s×\sRice ball.*Spare battery/,
    );
    await crew.getByRole('button', {name: 'Close'}).click();

    await returnToTab(app, 'Training', 3);
    await app.pressButton('Create a plan');
    await app.pressButton('Create plan');
    await expect(app.getScreen('Training')).toContainText('11 days to Four Valleys 100');
  });

  await test.step('on the start line, a follower sees the times of the plan', async () => {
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
    await expect(page.getByTestId('active-banner')).toContainText('Recording');
    await runUntil(18 * HOUR_S);
    await app.pressButton('Open race');
    await app.pressButton('Open live race');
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
    await runUntil(97_900);
    await expect(getFollowerRow('Lap three')).toContainText(/Sat\s21:0[89]\s*Arrived/);
  });

  await test.step('the In and Out of the crew replace the times from GPS', async () => {
    await expect(live.getByTestId('station-supplies')).toContainText('23 × Rice ball');
    await crew.getByRole('listitem').filter({hasText: 'Lap three'}).getByRole('button').click();
    await crew.getByRole('button', {name: /time in$/}).click();
    await crew.getByLabel(/local time/i).fill('21:11');
    await crew.getByRole('button', {name: 'Save'}).click();
    await runUntil(100_550);
    // The page reads the server's clock when it loads.
    await crew.reload();
    await crew.getByRole('button', {name: 'Out now'}).click();
    await expect(crew.getByRole('listitem').filter({hasText: 'Lap three'})).toContainText(
      /21:11\s*Out 21:5[56]/,
    );
    await runUntil(28.5 * HOUR_S);
    await expect(live).toContainText('30 min behind');
    await app.pressButton('Checkpoint times');
    await expect(app.getSheet()).toContainText(/Lap three.*In Sat\s21:11.*Out Sat\s21:5[56]/);
    await app.pressButton('Close');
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
    await expect(crew.getByText(/Crossed the line Sun\s08:4[67]/)).toBeVisible();

    const training = await returnToTab(app, 'Training', 2);
    await expect(training).toContainText('After your race come rest and easy running.');
    const profile = await returnToTab(app, 'Profile');
    await expect(profile.getByRole('button', {name: '100K finisher, unlocked'})).toBeVisible();
  });

  await test.step('the debrief finds the long stop, and the next edition keeps its note', async () => {
    await app.openTab('Home');
    await page.getByTestId('analysis-teaser').click();
    await expect(page.getByTestId('costliest-times')).toContainText('Stop at Lap three');
    const row = page.getByTestId('station-times').filter({hasText: 'Lap three'});
    // The crew's times: in 27:11 after the start, and out 44 min 50 s later.
    await expect(row).toHaveAccessibleName(
      /Arrival 27:11, planned 27:0[89].*Stop 0:45, planned 0:20, \+0:25/,
    );
    await expect(page.getByTestId('station-totals')).toContainText('In all+0:30');
    await row.click();
    await app.getField('Your note on this leg').fill('Do not sit down');
    await saveSheet(app);

    await app.pressButton('Race it again');
    await app.pressButton('Add race');
    // 52 weeks later.
    await expect(app.getScreen('RaceDetail')).toContainText('Fri 25 Aug 2028');
    await app.pressButton('Race plan');
    await expect(plan.getByTestId('plan-row-1')).toHaveAccessibleName(/Cut-off Sat\s01:54/);
    await expect(plan).toContainText('Do not sit down');
    await app.pressButton(/^Kit and bags/);
    await expect(page.getByRole('checkbox', {name: 'Spare battery'})).not.toBeChecked();
  });
});
