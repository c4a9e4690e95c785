// The stations and the runner of mountainHundred.spec.js, whose header derives these times.
import {createRaceProfile, interpolateSeries} from '@ridgepace/shared';

export const STATION_TABLE = `Aid station\tKm\tCut-off\tCrew\tDrop bag
Start\t0\tFri 18:00\tNo\tNo
Lap one\t40.234\tSat 01:54\tNo\tNo
Lap two\t80.467\tSat 12:00\tNo\tYes
Lap three\t120.701\tSat 23:00\tYes\tNo
Finish\t160.934\tSun 16:00\tYes\tNo`;

const START_MS = Date.parse('2027-08-27T18:00+02:00');
const LAP_ENDS_S = [0, 26_784, 59_524, 97_701, 137_820];
const PLANNED_STOP_S = 1200;
const PACE_DRIFT = 0.2909;
// The runner keeps to the plan, except for 30 minutes more at the last stop.
const STOPS_S = [1200, 1200, 3000];
const STEPS_PER_LAP = 1000;
// Just under the interval at which the recorder sees a gap.
const FIX_INTERVAL_S = 50;
const SHARE_INTERVAL_MS = 15_000;
const QUEUE_TIMEOUT_MS = 60_000;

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
export function createRunner({app, backend}, course) {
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
    // Each shared position is a storage transaction, so a long stretch takes seconds to be queued.
    await app.page.waitForFunction(
      minTimeMs => {
        const {activeShare} = window.phone.getRuntime().sharing.store.getState();
        return !activeShare || activeShare.lastTimeMs >= minTimeMs;
      },
      fixes.at(-1).timeMs - SHARE_INTERVAL_MS,
      {polling: 200, timeout: QUEUE_TIMEOUT_MS},
    );
  };
}
