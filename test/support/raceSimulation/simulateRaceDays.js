import {setImmediate} from 'node:timers/promises';
import {createRaceSeedRecord} from '../../../dev/seed/races.js';
import {createRandom} from '../../../dev/seed/random.js';
import {buildTrainingRecords} from '../../builders/records.js';
import {createManualClock, launchRecordingPhone} from '../recordingPhone.js';
import {STEP_S} from './createWalker.js';
import {drawRaceDay} from './drawRaceDay.js';

const RACE_ID = 'simulated-race';
const SCHEDULE = {
  date: '2027-06-12',
  startTime: '07:00',
  utcOffsets: [{fromMs: 0, offsetMinutes: 0}],
};
const SCHEDULED_MS = Date.parse('2027-06-12T07:00Z');
const MAX_TIME_ERROR_S = 60;
const MAX_DISTANCE_ERROR_M = 300;
const FIXES_PER_WRITE = 500;

/** Stations are about 10 km apart, and listed up to 800 m from where they are. */
function buildEvent({name, course, isRoad}) {
  const stationCount = Math.max(2, Math.round(course.distanceM / 10_000) - 1);
  const stationsM = Array.from(
    {length: stationCount},
    (_, index) => (course.distanceM * (index + 1)) / (stationCount + 1),
  );
  const records = [
    createRaceSeedRecord({id: RACE_ID, name, type: isRoad ? 'road' : 'trail', ...SCHEDULE}, course),
    ...stationsM.map((stationM, index) => ({
      type: 'checkpoint',
      fields: {
        id: `checkpoint-${index}`,
        raceId: RACE_ID,
        name: `Station ${index + 1}`,
        distanceM: Math.round(stationM + (isRoad ? 100 : 800) * Math.sin(index)),
      },
    })),
    ...buildTrainingRecords(SCHEDULED_MS),
  ];
  return {name, course, isRoad, stationsM, records};
}

/** Plays `day` to the app's data layer, which is never corrected, and resolves to the ending that it offers. */
async function playRaceDay(records, {fixes, scheduledS, pressS, outages, clockSteps, truth}) {
  const firstIndex = Math.floor(pressS / STEP_S);
  const clock = createManualClock(
    SCHEDULED_MS + Math.round(firstIndex * STEP_S - scheduledS) * 1000,
  );
  const phone = await launchRecordingPhone({records, clock});
  const {services} = phone;
  try {
    await phone.startRace(RACE_ID);
    for (let index = firstIndex; index < fixes.length; index++) {
      const timeS = (index + 1) * STEP_S;
      const isNow = eventS => eventS <= timeS && eventS > timeS - STEP_S;
      clock.advanceTime(STEP_S * 1000);
      for (const step of clockSteps.filter(event => isNow(event.timeS)))
        services.clock.stepSystemTime(Math.round(step.stepS * 1000));
      if (outages.some(({toS, isKill}) => isKill && isNow(toS))) {
        await setImmediate();
        await phone.killApp();
      }
      if (!outages.some(({fromS, toS}) => timeS > fromS && timeS <= toS))
        services.locationProvider.emitFix(fixes[index]);
      if (index % FIXES_PER_WRITE === 0) await setImmediate();
    }
    return await phone.runtime.liveRace.endRace(truth.outcome);
  } finally {
    await phone.stopApp();
  }
}

/**
 * Simulates the races `indexes` of the series `seed` on `courses`, each `{name, course, isRoad}`. Resolves to
 * one `{index, label, questionCode, timeErrorS, distanceErrorM, isAccurate}` per race.
 */
export async function simulateRaceDays(courses, {seed, indexes}) {
  const events = courses.map(buildEvent);
  const results = [];
  for (const index of indexes) {
    const event = events[index % events.length];
    const day = drawRaceDay(event, createRandom(seed * 100_000 + index));
    const {finishS, reached, question} = await playRaceDay(event.records, day);
    const {outcome, elapsedS, distanceM} = day.truth;
    const timeErrorS = (outcome === 'finished' ? finishS : reached.elapsedS) - elapsedS;
    const distanceErrorM = outcome === 'finished' ? 0 : Math.round(reached.distanceM - distanceM);
    results.push({
      index,
      label: `${event.name}: ${day.label}`,
      questionCode: question?.code ?? null,
      timeErrorS,
      distanceErrorM,
      isAccurate:
        Math.abs(timeErrorS) <= MAX_TIME_ERROR_S &&
        Math.abs(distanceErrorM) <= MAX_DISTANCE_ERROR_M,
    });
  }
  return results;
}
