import {DAY_MS, encodeTrack, summarizeTrack} from '@ridgepace/shared';
import {generateCourse} from '../../dev/seed/generateCourse.js';
import {createRaceSeedRecord} from '../../dev/seed/races.js';
import {simulateRace} from '../../dev/seed/simulateRace.js';
import {buildLiveRace} from '../builders/liveRace.js';
import {
  buildRace,
  buildSeedRecords,
  buildTrainingRecords,
  getRelativeDate,
} from '../builders/records.js';
import {buildCheckpoints} from '../builders/startPlan.js';
import {buildLegTrack} from '../builders/tracks.js';
import {expect, test} from './support/fixtures.js';
import {endLiveRace, runCourse, startLiveRace} from './support/liveRace.js';

const listTrainingRecords = () => buildTrainingRecords(Date.now() - 4 * DAY_MS);

async function openResultEntry(app, raceName) {
  await app.openTab('Races');
  await app.getScreen('Races').getByText(raceName).click();
  await app.getScreen('RaceDetail').getByRole('button', {name: 'Enter result'}).click();
}

async function fillFinishTime(app, text) {
  for (const [index, part] of ['hours', 'minutes', 'seconds'].entries()) {
    await app.getField(`Finish time, ${part}`).fill(text.split(':')[index]);
  }
}

async function expectFactors(app, {flat, mountain}) {
  await app.page.evaluate(() =>
    window.phone.navigationRef.navigate('Tabs', {screen: 'Profile'}, {pop: true}),
  );
  await expect(app.page.getByTestId('flat-factor')).toContainText(flat);
  await expect(app.page.getByTestId('mountain-factor')).toContainText(mountain);
}

test('acceptance 5: a mountain finish 10% slower raises only the mountain factor, by 0.03', async ({
  app,
  page,
}) => {
  const races = [
    buildRace({date: getRelativeDate(-2)}),
    buildRace({name: 'Next 50K', date: getRelativeDate(30)}),
  ];
  await app.launchSignedIn({
    records: [...listTrainingRecords(), ...buildSeedRecords('race', races)],
  });
  await openResultEntry(app, 'Ridge 50K');
  // 3,000 s × (87.5 / 10)^1.06 = 29,899 s.
  await expect(page.getByText('Predicted from your best run: 8:18:19')).toBeVisible();

  await app.pressButton('Save result');
  await expect(page.getByRole('alert').getByText('Enter a time.')).toBeVisible();
  await fillFinishTime(app, ':9:08');
  await app.pressButton('Save result');
  await expect(page.getByTestId('confirmation')).toContainText('far faster than expected');
  await app.pressButton('Check the time');
  await fillFinishTime(app, '9:08:09');
  await app.auditScreen('result-entry');
  await app.pressButton('Save result');

  const hero = await page.getByTestId('analysis-hero').boundingBox();
  await expect(page.getByTestId('toast')).toHaveText('6 goals unlocked, including First finish');
  await expect
    .poll(async () => (await page.getByTestId('toast').boundingBox()).y, {intervals: [50]})
    .toBeGreaterThanOrEqual(hero.y + hero.height);
  await expect(page.getByTestId('factor-change')).toHaveText('Mountain factor1.00 → 1.03');
  await expect(page.getByTestId('range-change')).toContainText('±12% → ±10%');
  await expect(page.getByTestId('next-race-change')).toContainText('8:18:19 → 8:33:16');
  await expect(page.getByTestId('analysis-hero')).toContainText(
    /1\sh\s2\d\smin over your realistic finish.*best run: 8:18:19/,
  );
  await expect(page.getByText('Totals only')).toBeVisible();
  await expect(page.getByTestId('advice-item')).toHaveCount(3);
  await expect(page.getByText('6 goals unlocked')).toBeHidden();
  await app.auditScreen('analysis-totals');
  await expectFactors(app, {flat: '1.00', mountain: '1.03'});

  await page.getByTestId('race-progress').click();
  await app.pressButton('Edit result');
  await fillFinishTime(app, '25:00:00');
  await app.pressButton('Save result');
  await app.pressButton('Yes, save it');
  await expect(page.getByTestId('analysis-hero')).toContainText('25:00:00');
  await expect(page.getByTestId('factor-change')).toContainText('1.00 → 1.60');

  await app.pressButton('Edit result');
  await app.pressButton('Delete result');
  await app.pressButton('Delete');
  await expect(app.getScreen('Profile')).toBeVisible();
  await expectFactors(app, {flat: '1.00', mountain: '1.00'});
  await expect(page.getByRole('button', {name: 'First finish, unlocked'})).toBeVisible();
});

test('acceptance 6: a DNF at km 60 has an abandon section and changes no factor', async ({
  app,
  page,
}) => {
  const race = buildRace({name: 'Ridge 100K', date: getRelativeDate(-2), distanceM: 100_000});
  await app.launchSignedIn({
    records: [
      ...buildTrainingRecords(Date.now() - 20 * DAY_MS),
      ...buildSeedRecords('race', [race]),
    ],
  });
  await openResultEntry(app, 'Ridge 100K');
  await page.getByRole('radio', {name: 'Did not finish'}).click();
  await app.getField('Distance reached').fill('160');
  await app.pressButton('Save result');
  await expect(page.getByText('Enter a value from 0 to 100 km.')).toBeVisible();
  await app.auditScreen('result-entry-dnf');
  await app.pressButton('Back');
  await app.pressButton('Keep editing');
  await app.getField('Distance reached').fill('60');
  await app.pressButton('Save result');

  const abandonSection = page.getByTestId('analysis-abandon');
  await expect(abandonSection.getByRole('heading', {name: 'Abandon'})).toBeVisible();
  await expect(abandonSection).toContainText('You covered 60.0 km of 100.0 km');
  await expect(abandonSection).toContainText('The likely limiter was training volume');
  await expect(abandonSection).toContainText('a long day of 1 h');
  await expect(page.getByTestId('factor-change')).toContainText('stays 1.00');
  await app.auditScreen('analysis-dnf');

  await abandonSection.getByRole('radio', {name: 'Stomach'}).click();
  await expect(abandonSection).toContainText('You stopped because of stomach trouble');
  await expectFactors(app, {flat: '1.00', mountain: '1.00'});
});

test('a suggested recording gives splits, a chart, a limiter and a teaser, in miles', async ({
  app,
  page,
}) => {
  const course = generateCourse({distanceM: 50_000, elevGainM: 3000});
  const date = getRelativeDate(-2);
  const {track, elapsedS} = simulateRace({
    course,
    startMs: Date.parse(`${date}T06:00:00Z`),
    movingS: 28_000,
    stops: [{distanceM: 32_187, durationS: 1200}],
    getPaceFactor: point => (point.gradePct <= -5 ? 1.25 : 1),
    intervalS: 15,
  });
  const name = 'Grand Trail of the Seven Summits and the Three Glacier Lakes';
  await app.launchSignedIn({
    records: [
      ...listTrainingRecords(),
      {type: 'profile', fields: {id: 'profile', units: 'mi'}},
      ...buildSeedRecords(
        'goal',
        ['firstRace', 'mountainRace', 'raceDistance42', 'raceDistance50'].map(id => ({
          id,
          unlockedAt: '2026-01-01T00:00:00.000Z',
        })),
      ),
      createRaceSeedRecord(buildRace({name, date}), course),
      {
        type: 'activity',
        fields: {
          id: 'run',
          source: 'live',
          kind: 'trail',
          name: 'Race day',
          ...summarizeTrack(track),
        },
        blobs: {track: encodeTrack(track)},
      },
    ],
  });
  await openResultEntry(app, name);
  await expect(page.getByRole('radio', {name: /Race day/})).toBeChecked();
  await expect(app.getField('Finish time, seconds')).toHaveValue(String(elapsedS % 60));
  await app.auditScreen('result-entry-suggestion');
  await app.pressButton('Save result');

  await expect(page.getByTestId('advice-item').first()).toContainText('Work on your descending');
  // The stop includes the walk through its 25 m radius.
  await expect(page.getByTestId('analysis-fatigue')).toContainText(
    /once, for 2[01]\smin at 20\.0\smi/,
  );
  await expect(page.getByTestId('time-categories')).toContainText(/Stops2[01]\smin\+1[34]/);
  await expect(app.getScreen('Analysis')).not.toContainText(/\bkm\b/);
  await page.getByRole('slider', {name: 'Time gained and lost along the course'}).click();
  await expect(page.getByTestId('time-readout')).toContainText(/Distance1[2-5]\.\d/);
  await app.auditScreen('analysis-splits');

  await app.pressButton('All your splits');
  await expect(page.getByTestId('actual-split').first()).toHaveAccessibleName(/^Mile 1: split/);
  await app.auditScreen('actual-splits');
  await app.restartApp();
  await expect(page.getByTestId('analysis-teaser')).toContainText('descending, about');
  await app.auditScreen('home-teaser');
  await page.getByTestId('analysis-teaser').click();
  await expect(page.getByTestId('time-categories')).toBeVisible();
});

test('official splits give a station table, and its note returns when the race is copied', async ({
  app,
  page,
}) => {
  const race = buildRace({date: getRelativeDate(-2), elevGainM: 100, elevLossM: 100});
  const checkpoints = buildCheckpoints([
    ['Mill', 12],
    ['Bridge', 25],
    ['Lake', 38],
  ]);
  await app.launchSignedIn({
    records: [
      {type: 'race', fields: race},
      {type: 'racePlan', fields: {id: race.id, goalS: 19_800}},
      ...buildSeedRecords(
        'checkpoint',
        checkpoints.map(fields => ({...fields, raceId: race.id})),
      ),
    ],
  });
  await openResultEntry(app, race.name);
  await fillFinishTime(app, '6:00:00');
  await app.pressButton('Save result');
  await app.pressButton('Paste official splits');
  await app
    .getField('Your splits')
    .fill('Mill\t1:05:00\nBridge\t2:25:00\nLake\t4:25:00\nFinish\t6:04:00');
  await app.pressButton('Use these splits');
  await app.pressButton('Use 6:04:00');

  await expect(page.getByTestId('analysis-hero')).toContainText('34 min over your goal');
  await expect(page.getByTestId('station-totals')).toHaveText('In all+0:34+0:34');
  await expect(page.getByTestId('costliest-times')).toContainText('Bridge to Lake');
  await page.getByTestId('station-times').filter({hasText: 'Lake'}).click();
  await app.getField('Your note on this leg').fill('Eat before the <b>dam</b>');
  await app.pressButton('Change arrival or departure');
  await app.getField('In').fill('09:30');
  await app.pressButton('Save');
  await expect(app.getSheet().getByRole('alert')).toBeVisible();
  await app.getField('In').fill('11:20');
  await app.pressButton('Save');
  await expect(page.getByTestId('station-times').nth(2)).toHaveAccessibleName(/Arrival 4:20/);
  await app.pressButton('Race it again');
  await app.pressButton('Add race');
  await app.pressButton('Race plan');
  await expect(page.getByTestId('earlier-notes')).toContainText('Eat before the <b>dam</b>');

  await app.navigateTo('Analysis', {raceId: race.id});
  await app.pressButton('Open the next edition');
  await expect(app.getScreen('RaceDetail').getByRole('button', {name: 'Race plan'})).toBeVisible();
});

test('a past result with an approximate date is offered its recording, and a typo is not a wait', async ({
  app,
  page,
}) => {
  const month = getRelativeDate(-45).slice(0, 7);
  const totals = {type: 'road', distanceM: 42_195, elevGainM: 0, elevLossM: 0};
  const race = buildRace({...totals, date: `${month}-01`});
  const track = buildLegTrack(Date.parse(`${month}-20T09:00Z`), [{...totals, durationS: 10_290}]);
  await app.launchSignedIn({
    records: [
      {type: 'race', fields: race},
      {type: 'raceResult', fields: {id: race.id, finishS: 10_291}},
      {
        type: 'activity',
        fields: {id: 'run', source: 'live', kind: 'run', ...summarizeTrack(track)},
        blobs: {track: encodeTrack(track)},
      },
    ],
  });
  await page.getByTestId('analysis-teaser').click();
  await expect(page.getByText('Is this your race?')).toBeVisible();
  await app.pressButton('Use this recording and its date');
  await expect(page.getByTestId('time-plot')).toBeVisible();
  await expect(page.getByTestId('analysis-hero')).toContainText(/\b20\b/);

  await app.pressButton('Edit result');
  await fillFinishTime(app, '3:21:31');
  await app.pressButton('Save result');
  await expect(page.getByText('The linked recording does not fit')).toBeVisible();
  await app.pressButton('Check the result');
  await expect(app.getField('Finish time, minutes')).toHaveValue('21');
});

test('an abandoned live race is prefilled and analysed from its recording', async ({
  app,
  backend,
  page,
}) => {
  const {raceId, course, records} = buildLiveRace();
  await app.launchSignedIn({records});
  await startLiveRace(app, raceId);
  await runCourse({app, backend}, course, {toM: 3000});
  await endLiveRace(app, 'Abandon');
  await expect(page.getByRole('heading', {name: 'Confirm result'})).toBeVisible();
  await expect(app.getField('Distance reached')).toHaveValue(/^(3|2\.99)$/);
  await app.pressButton('Save result');
  await app.pressButton('Move it to today and save');
  await expect(page.getByTestId('analysis-abandon')).toContainText('3.0 km of 12.0 km');
  await expect(page.getByTestId('time-categories')).toContainText('Climbs');
});
