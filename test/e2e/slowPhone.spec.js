import {generateCourse} from '../../dev/seed/generateCourse.js';
import {createRaceSeedRecord} from '../../dev/seed/races.js';
import {buildTrainingRecords} from '../builders/records.js';
import {expect, test} from './support/fixtures.js';
import {fillFields} from './support/raceSteps.js';

test.use({viewport: {width: 390, height: 1800}});

/** Runs in the page. React resumes a background render by a message, so other updates now interrupt it. */
function delayBackgroundRenders() {
  const {postMessage} = MessagePort.prototype;
  MessagePort.prototype.postMessage = function postDelayedMessage(...parameters) {
    setTimeout(() => postMessage.apply(this, parameters), 50);
  };
}

test('the plan survives checkpoints that are added while its list is being drawn', async ({
  app,
  page,
}) => {
  const date = `${new Date().getFullYear() + 1}-08-07`;
  const race = {id: 'race', name: 'Five Peaks', type: 'trail', date, startTime: '08:00'};
  const course = generateCourse({distanceM: 31_000, elevGainM: 2200, waypointCount: 0});
  await app.launchSignedIn({
    records: [...buildTrainingRecords(), createRaceSeedRecord(race, course)],
  });
  await app.navigateTo('RacePlan', {raceId: 'race'});
  await app.pressButton('Add checkpoints');
  await page.evaluate(delayBackgroundRenders);
  for (const [index, distance] of ['7.5', '12', '16', '20', '26'].entries()) {
    await app.pressButton('Add checkpoint');
    await fillFields(app, {Name: `Hut ${index + 1}`, 'Distance from start': distance});
    if (index % 2 === 0) await page.getByRole('radio', {name: 'Clock time'}).click();
    await app.pressButton('Save');
  }
  await app.pressButton('Back');
  await expect(page.getByTestId('station-3')).toContainText('Hut 3');
});
