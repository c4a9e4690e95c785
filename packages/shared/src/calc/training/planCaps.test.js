import fc from 'fast-check';
import {expect, test} from 'vitest';
import {buildTrainingHistory} from '../../../../../test/builders/training.js';
import {groupPlanWeeks, listPlanViolations} from '../../../../../test/support/checkTrainingPlan.js';
import {addCalendarDays, generateTrainingPlan, recordTypes} from '../../index.js';

const RUN_COUNT = Number(process.env.PROPERTY_RUN_COUNT ?? 300);
const MONDAY = '2027-01-04';
const generateInteger = (min, max) => fc.noBias(fc.integer({min, max}));

const raceArbitrary = fc.record({
  dayCount: generateInteger(1, 364),
  type: fc.constantFrom('road', 'trail', 'ultra'),
  distanceKm: fc.constantFrom(1, 5, 10, 21.1, 30, 42.2, 50, 60, 100, 170, 400),
  gainMPerKm: fc.constantFrom(0, 5, 15, 19.9, 20, 35, 60, 150),
});

const inputArbitrary = fc
  .record({
    weekKm: fc.oneof(generateInteger(0, 160), generateInteger(0, 160), fc.nat(20)),
    dayWeights: fc.array(fc.constantFrom(0, 1, 1, 2, 3), {minLength: 7, maxLength: 7}),
    paceS: generateInteger(220, 600),
    gainMPerKm: fc.constantFrom(0, 10, 40),
    startOffset: fc.nat(6),
    race: fc.option(raceArbitrary, {freq: 8}),
    format: fc.constantFrom('full', 'full', 'running', 'strength'),
    availableDays: fc.option(fc.subarray([0, 1, 2, 3, 4, 5, 6], {minLength: 2}), {nil: undefined}),
    longRunDay: fc.nat(6),
    hillAccess: fc.constantFrom('hills', 'hills', 'hills', 'stairs', 'treadmill'),
    age: fc.constantFrom(undefined, 49, 50),
    limiter: fc.constantFrom(null, 'climbing', 'descending', 'underTraining', 'fuelling'),
  })
  .map(({weekKm, dayWeights, paceS, gainMPerKm, startOffset, race, limiter, ...options}) => {
    const startDate = addCalendarDays(MONDAY, startOffset);
    const totalWeight = dayWeights.reduce((total, weight) => total + weight) || 1;
    const dailyKm = dayWeights.map(weight => (weekKm * weight) / totalWeight);
    return {
      ...options,
      startDate,
      traits: {limiters: limiter ? [limiter] : []},
      history: [dailyKm, {paceS, gainMPerKm}],
      race: race && {
        date: addCalendarDays(startDate, race.dayCount),
        type: race.type,
        distanceM: race.distanceKm * 1000,
        elevGainM: Math.min(15_000, race.distanceKm * race.gainMPerKm),
      },
    };
  });

test('every plan holds every cap', () => {
  fc.assert(
    fc.property(inputArbitrary, ({history, ...options}) => {
      const input = {...options, activities: buildTrainingHistory(options.startDate, ...history)};
      expect(listPlanViolations(generateTrainingPlan(input), input)).toEqual([]);
    }),
    {numRuns: RUN_COUNT},
  );
});

test('plans keep the rest and easy days after any other race, and every session can be stored', () => {
  const recoveryArbitrary = fc.constantFrom([10, 2, 5], [42, 4, 14], [100, 7, 21], [170, 10, 28]);
  fc.assert(
    fc.property(
      inputArbitrary,
      recoveryArbitrary,
      generateInteger(-28, 60),
      fc.constantFrom(undefined, 'A', 'B', 'C'),
      ({history, ...options}, [raceKm, restDays, easyDays], offset, priority) => {
        const date = addCalendarDays(options.startDate, offset);
        const planSessions = generateTrainingPlan({
          ...options,
          planId: 'plan-1',
          activities: buildTrainingHistory(options.startDate, ...history),
          otherRaces: [{date, distanceM: raceKm * 1000, priority}],
        });
        const listWithin = dayCount =>
          planSessions.filter(
            planSession =>
              planSession.date >= date && planSession.date <= addCalendarDays(date, dayCount),
          );
        expect(listWithin(restDays)).toEqual([]);
        expect(listWithin(easyDays).filter(({kind}) => kind !== 'easy')).toEqual([]);
        for (const planSession of planSessions)
          recordTypes.planSession.schema.parse({...planSession, revisionKey: '1.test'});
      },
    ),
    {numRuns: Math.ceil(RUN_COUNT / 3)},
  );
});

test('a plan with room starts at the baseline, grows and tapers', () => {
  fc.assert(
    fc.property(
      generateInteger(12, 60),
      generateInteger(12, 52),
      fc.constantFrom(0, 3000),
      (weekKm, weekCount, elevGainM) => {
        const planSessions = generateTrainingPlan({
          startDate: MONDAY,
          format: 'running',
          activities: buildTrainingHistory(
            MONDAY,
            [0, 0.2, 0, 0.25, 0, 0.35, 0.2].map(share => share * weekKm),
          ),
          race: {
            date: addCalendarDays(MONDAY, weekCount * 7 - 1),
            type: 'ultra',
            distanceM: 55_000,
            elevGainM,
          },
        });
        const distancesKm = groupPlanWeeks(planSessions, MONDAY).map(week => week.distanceM / 1000);
        const peakKm = Math.max(...distancesKm);
        expect(distancesKm[0]).toBeCloseTo(weekKm, 1);
        expect(peakKm).toBeGreaterThan(1.25 * weekKm);
        expect(distancesKm.at(-2) / peakKm).toBeGreaterThan(0.55);
      },
    ),
    {numRuns: Math.ceil(RUN_COUNT / 6)},
  );
});
