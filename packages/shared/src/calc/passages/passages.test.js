import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {buildRace} from '../../../../../test/builders/records.js';
import {
  buildPlanSchedules,
  buildStationSchedule,
  createRaceProfile,
  predictArrival,
  projectRace,
  resolvePassages,
  stationScheduleSchema,
} from '../../index.js';

describe('resolvePassages', () => {
  const toMs = minutes => (minutes == null ? null : minutes * 60_000);

  /** An entry is `[stationId, source, arrival, departure, fields]`, in minutes. */
  function resolveMinutes(...entries) {
    const records = entries.map(([stationId, source, arrival, departure, fields]) => ({
      stationId,
      source,
      arrivalMs: toMs(arrival),
      departureMs: toMs(departure),
      ...fields,
    }));
    const {passages} = resolvePassages({records, stationIds: ['a', 'b', 'finish'], startMs: 0});
    return Object.entries(passages).map(([id, {arrivalMs, departureMs}]) => [
      id,
      arrivalMs && arrivalMs / 60_000,
      departureMs && departureMs / 60_000,
    ]);
  }

  test("takes each time from its best source, the runner's correction first", () => {
    expect(
      resolveMinutes(['a', 'gps', 60, 75], ['a', 'correction', 62], ['a', 'crew', 61, 72]),
    ).toEqual([['a', 62, 72]]);
  });

  test('drops a time that contradicts a better one or precedes the start', () => {
    expect(
      resolveMinutes(['a', 'crew', 130], ['a', 'gps', 60], ['b', 'tap', 120], ['gone', 'tap', 9]),
    ).toEqual([
      ['a', 60, null],
      ['b', 120, null],
    ]);
    expect(resolveMinutes(['start', 'gps', null, 70], ['a', 'tap', 60])).toEqual([]);
  });

  test('ignores the departure of a source that timed another location', () => {
    expect(resolveMinutes(['a', 'tap', 60], ['a', 'gps', 72, 72])).toEqual([['a', 60, null]]);
  });

  test('a rejection hides earlier passages only', () => {
    const rejection = ['a', 'correction', null, null, {rejectedUntilMs: toMs(65)}];
    expect(resolveMinutes(rejection, ['a', 'crew', 60, 66])).toEqual([]);
    expect(resolveMinutes(rejection, ['a', 'crew', 60], ['a', 'gps', 80])).toEqual([
      ['a', 80, null],
    ]);
  });
});

describe('projectRace', () => {
  const race = buildRace({distanceM: 100_000, elevGainM: 0, elevLossM: 0});
  const profile = createRaceProfile(race);
  const checkpoints = [
    {id: 'a', name: 'A', distanceM: 30_000, stopMinutes: 20},
    {id: 'b', name: 'B', distanceM: 60_000, cutoff: {kind: 'elapsed', elapsedS: 12 * 3600}},
  ];
  const {target, windows} = buildPlanSchedules({race, profile, checkpoints, goalS: 72_000});
  const buildSchedule = fields =>
    buildStationSchedule({race, profile, checkpoints, target, startMs: 0, ...fields});
  const schedule = buildSchedule();

  test('is the plan before the start, from a schedule that is plain JSON', () => {
    expect(stationScheduleSchema.parse(JSON.parse(JSON.stringify(schedule)))).toEqual(schedule);
    expect(projectRace({schedule, nowMs: -1}).stations).toMatchObject(
      windows.map(({arrivalS, crewDeadlineS}) => ({
        status: 'ahead',
        expectedMs: arrivalS * 1000,
        crewDeadlineMs: crewDeadlineS * 1000,
      })),
    );
  });

  test('equals predictArrival after a passage', () => {
    const {stations} = projectRace({
      schedule: buildSchedule({checkpoints: [{id: 'a', distanceM: 30_000}]}),
      passages: {a: {arrivalMs: 20e6}},
      nowMs: 20e6,
    });
    const passages = [{effortShare: 0.3, elapsedS: 20_000}];
    const {arrivalS} = predictArrival({passages, targetS: 72_000, effortShare: 1});
    expect(stations).toMatchObject([
      {status: 'arrived'},
      {expectedMs: Math.round(arrivalS) * 1000},
    ]);
  });

  test('keeps the target for a runner who is on plan anywhere on the course', () => {
    fc.assert(
      fc.property(fc.integer({min: 1, max: 99_999}), progressM => {
        const passed = target.legs.filter(leg => leg.toM < progressM);
        const timeMs = target.getElapsedS(progressM) * 1000;
        const {delayS, finishMs} = projectRace({
          schedule,
          passages: Object.fromEntries(
            passed.map(({checkpoint, arrivalS, departureS}) => [
              checkpoint.id,
              {arrivalMs: arrivalS * 1000, departureMs: departureS * 1000},
            ]),
          ),
          progress: {effortShare: progressM / 100_000, timeMs},
          nowMs: timeMs,
        });
        expect(Math.abs(delayS)).toBeLessThan(2);
        expect(Math.abs(finishMs - 72e6)).toBeLessThan(10_000);
      }),
    );
  });

  test('adds a queue of ten minutes at the start about once', () => {
    const progress = {effortShare: 0.0005, timeMs: 600_000};
    const {finishMs} = projectRace({schedule, progress, nowMs: 600_000});
    expect(finishMs - 72e6).toBeGreaterThan(540_000);
    expect(finishMs - 72e6).toBeLessThan(900_000);
  });

  test('without news, a station falls due, then overdue and closed, and the finish stays', () => {
    const projectAt = hours => projectRace({schedule, nowMs: hours * 3.6e6}).stations;
    expect(projectAt(11.5)[1]).toMatchObject({status: 'due', marginS: 1800, isClosed: false});
    expect(projectAt(14).slice(1)).toMatchObject([
      {status: 'overdue', marginS: -7200, isClosed: true},
      {status: 'ahead', expectedMs: 72e6},
    ]);
  });

  test('stops at the first arrival at the line', () => {
    expect(
      projectRace({
        schedule,
        passages: {finish: {arrivalMs: 73e6}},
        progress: {effortShare: 0.99, timeMs: 80e6},
        nowMs: 90e6,
      }),
    ).toMatchObject({isFinished: true, finishMs: 73e6, delayS: 1000});
  });

  test('gives ordered times that are never in the past, with or without a target', () => {
    const times = fc.option(fc.nat(200e6));
    const shares = fc.double({min: 0, max: 1, noNaN: true});
    const schedules = fc.constantFrom(schedule, buildSchedule({target: null}));
    fc.assert(
      fc.property(
        fc.record({schedule: schedules, nowMs: fc.nat(200e6)}),
        fc.record({stationId: fc.constantFrom('a', 'b'), arrivalMs: times, departureMs: times}),
        fc.option(fc.record({effortShare: shares, timeMs: fc.nat(200e6)})),
        (inputs, record, progress) => {
          const records = [{...record, source: 'crew'}];
          const resolved = resolvePassages({records, stationIds: ['a', 'b'], startMs: 0});
          let previousMs = inputs.nowMs;
          for (const station of projectRace({...inputs, ...resolved, progress}).stations) {
            const {crewDeadlineMs, earlyMs, expectedMs, lateMs} = station;
            if (expectedMs === null) continue;
            const timesMs = [inputs.nowMs, crewDeadlineMs, earlyMs, expectedMs, lateMs];
            expect(timesMs).toEqual(timesMs.toSorted((left, right) => left - right));
            expect(expectedMs).toBeGreaterThanOrEqual(previousMs);
            previousMs = expectedMs;
          }
        },
      ),
    );
  });
});
