import {DAY_MS, HOUR_MS} from '@ridgepace/shared';
import {launchLinkedRace} from '../../dev/seed/linkedRace.js';
import {buildLiveRace} from '../builders/liveRace.js';
import {captureScreen} from './support/captureScreen.js';
import {expect, test} from './support/fixtures.js';
import {NOW_MS} from './support/records.js';

test('race links', async ({app}) => {
  const {raceId, records} = buildLiveRace({nowMs: NOW_MS});
  const goal = {type: 'racePlan', fields: {id: raceId, goalS: 30 * 3600}};
  await app.launchSignedIn({records: [...records, goal]});
  await app.captureRoute('race-links-empty', 'RaceLinks', {raceId});
  await app.pressButton('Create crew link');
  await app.pressButton('QR code');
  await app.captureSheet('race-link-code');
  await app.captureScreen('race-links');
});

test('crew page', async ({backend, page}) => {
  const startMs = NOW_MS + 6 * DAY_MS;
  const race = await launchLinkedRace(backend, startMs);
  const pressButton = name => page.getByRole('button', {name}).first().click();

  async function capturePage(screenName, expectedText, options = {maxHeight: 1000}) {
    await expect(page.getByText(expectedText).first()).toBeVisible();
    await captureScreen(page, screenName, options);
  }

  async function openAtHour(hours, paceRatio) {
    backend.clock.setNowMs(startMs + hours * HOUR_MS);
    if (paceRatio) await race.recordPassages(paceRatio);
    await page.reload();
  }

  try {
    await page.goto(race.crewUrl);
    await capturePage('crew-countdown', 'Starts in', {});
    await openAtHour(6, 1.06);
    await capturePage('crew', /behind/, {});
    await pressButton(/^Then/);
    await capturePage('crew-station', 'A pacer joins here');
    await pressButton('Add time in');
    await pressButton('Save');
    await capturePage('crew-entry', /Is it the right checkpoint/);
    await pressButton('Close');

    await openAtHour(8.8);
    await capturePage('crew-overdue', /The expected time has passed/);
    await backend.stopServer();
    await pressButton('In now');
    await capturePage('crew-offline', '1 time not sent yet');
    await backend.startServer();

    const withdrawal = {id: race.raceId, timeMs: backend.clock.getNowMs()};
    await race.runtime.database.saveRecord('withdrawal', withdrawal);
    await capturePage('crew-withdrawn', 'No longer racing');
    await race.runtime.database.deleteRecord('withdrawal', race.raceId);
    await openAtHour(20, 1.24);
    await capturePage('crew-finished', /Crossed the line/);
  } finally {
    await race.stopPhone();
  }
});
