import fc from 'fast-check';
import {expect, test} from 'vitest';
import {INITIAL_RACE_PROGRESS, computeRaceOutlook} from '@ridgepace/shared';
import {formatScheduleTime} from '../../app/src/i18n/formatters.js';
import {createClockFormatters} from '../../app/src/i18n/racePlan/timeLabels.js';
import {describeRace} from '../../web/src/follow/describeRace.js';
import {buildCheckpoint, planRace} from '../builders/racePlan.js';
import {buildRace} from '../builders/records.js';

const race = buildRace({utcOffsets: [{fromMs: 0, offsetMinutes: 345}]});
const STOP_MINUTES = 7;
const checkpoints = [
  buildCheckpoint(20, {
    stopMinutes: STOP_MINUTES,
    cutoff: {kind: 'clock', dayOffset: 0, time: '11:00'},
  }),
];

const parseMinuteOfDay = text => 60 * Number(text.slice(-5, -3)) + Number(text.slice(-2));

test('the plan, the live screen and the follower page show one arrival, and its margin', () => {
  fc.assert(
    fc.property(fc.integer({min: 5 * 3600, max: 16 * 3600}), estimatedS => {
      const {legs, profile, startMs, finishS} = planRace({race, checkpoints, estimatedS});
      const [station] = computeRaceOutlook({
        plan: {
          race,
          profile,
          checkpoints,
          target: {kind: 'goal', finishS, targetSd: {early: 0.1, late: 0.1}},
        },
        startMs,
        progress: INITIAL_RACE_PROGRESS,
        nowMs: startMs,
      }).stations;
      const page = describeRace(
        {race: {...race, checkpoints}, timing: {startMs, checkpointTimesMs: [station.expectedMs]}},
        {units: 'km', timeZone: 'race'},
        startMs,
      );

      const {formatClock} = createClockFormatters(race);
      const planText = formatClock(legs[0].arrivalS).replace('\u00a0', ' ');
      expect(page.stops[0].time).toBe(planText);
      expect(formatScheduleTime(race, station.expectedMs)).toBe(planText);
      const expectedMarginS = 60 * (11 * 60 - parseMinuteOfDay(planText) - STOP_MINUTES);
      expect([legs[0].cutoff.marginS, station.marginS]).toEqual([expectedMarginS, expectedMarginS]);
    }),
    {numRuns: 500},
  );
});
