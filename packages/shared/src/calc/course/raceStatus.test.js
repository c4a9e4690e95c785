import {expect, test} from 'vitest';
import {buildRace} from '../../../../../test/builders/records.js';
import {HOUR_MS, getLocalTimeMs, getRaceStartMs, groupRaces, suggestRaceType} from '../../index.js';

test('groups races into targets and past races', () => {
  const dates = {
    autumn: '2026-10-01',
    today: '2026-06-15',
    finishedToday: '2026-06-15',
    secondDay: '2026-06-14',
    abandoned: '2026-06-10',
    lastWeek: '2026-06-08',
  };
  const options = {
    races: Object.entries(dates).map(([id, date]) => buildRace({id, date})),
    results: [
      {id: 'finishedToday', finishS: 9000, dnfKm: null},
      {id: 'abandoned', finishS: null, dnfKm: 0},
    ],
    liveRaceId: 'secondDay',
  };
  const {targets, past, awaitingResult} = groupRaces({
    ...options,
    nowMs: getLocalTimeMs('2026-06-15', '12:00'),
  });
  const describeEntry = ({race, status}) => `${race.id} ${status}`;
  expect(targets.map(describeEntry)).toEqual(['secondDay live', 'today planned', 'autumn planned']);
  expect(past.map(describeEntry)).toEqual([
    'finishedToday finished',
    'abandoned dnf',
    'lastWeek planned',
  ]);
  expect(awaitingResult.race.id).toBe('lastWeek');
  expect(groupRaces({...options, nowMs: getLocalTimeMs('2026-06-30')}).awaitingResult).toBeNull();

  const recorded = groupRaces({
    ...options,
    nowMs: getLocalTimeMs('2026-06-15', '12:00'),
    hasRecording: () => true,
  });
  expect(recorded.targets.map(describeEntry)).toEqual(['secondDay live', 'autumn planned']);
  expect(recorded.awaitingResult.race.id).toBe('today');
});

// The offsets are 26 hours apart, so in any zone the phone's date differs from that of one race.
test.each([-720, 840])('follows a race at UTC offset %i min by its own clock', offsetMinutes => {
  const race = buildRace({startTime: '20:00', utcOffsets: [{fromMs: 0, offsetMinutes}]});
  const describeAt = elapsedHours => {
    const {targets, awaitingResult} = groupRaces({
      races: [race],
      results: [],
      nowMs: getRaceStartMs(race) + elapsedHours * HOUR_MS,
      getSlowEndS: () => 10 * 3600,
    });
    const {phase, dayCount, isUnderWay} = targets[0] ?? awaitingResult;
    return [targets.length, phase, dayCount, isUnderWay];
  };
  expect([-21, -19, -2, 9, 11].map(describeAt)).toEqual([
    [1, 'planning', 1, false],
    [1, 'racing', 0, false],
    [1, 'racing', 0, false],
    [1, 'racing', -1, true],
    [0, 'over', -1, false],
  ]);
});

test.each([
  [{distanceM: 43_200, elevGainM: 80}, 'road'],
  [{distanceM: 31_000, elevGainM: 2200}, 'trail'],
  [{distanceM: 10_000}, 'trail'],
  [{distanceM: 50_000, elevGainM: 0}, 'ultra'],
])('%j suggests %s', (totals, expected) => {
  expect(suggestRaceType(totals)).toBe(expected);
});
