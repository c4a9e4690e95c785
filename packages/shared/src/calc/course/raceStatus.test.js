import {expect, test} from 'vitest';
import {buildRace} from '../../../../../test/builders/records.js';
import {groupRaces, suggestRaceType} from '../../index.js';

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
  const {targets, past, awaitingResult} = groupRaces({...options, today: '2026-06-15'});
  const describeEntry = ({race, status}) => `${race.id} ${status}`;
  expect(targets.map(describeEntry)).toEqual(['secondDay live', 'today planned', 'autumn planned']);
  expect(past.map(describeEntry)).toEqual([
    'finishedToday finished',
    'abandoned dnf',
    'lastWeek planned',
  ]);
  expect(awaitingResult.race.id).toBe('lastWeek');
  expect(groupRaces({...options, today: '2026-06-30'}).awaitingResult).toBeNull();

  const recorded = groupRaces({...options, today: '2026-06-15', hasRecording: () => true});
  expect(recorded.targets.map(describeEntry)).toEqual(['secondDay live', 'autumn planned']);
  expect(recorded.awaitingResult.race.id).toBe('today');
});

test.each([
  [{distanceM: 43_200, elevGainM: 80}, 'road'],
  [{distanceM: 31_000, elevGainM: 2200}, 'trail'],
  [{distanceM: 10_000}, 'trail'],
  [{distanceM: 50_000, elevGainM: 0}, 'ultra'],
])('%j suggests %s', (totals, expected) => {
  expect(suggestRaceType(totals)).toBe(expected);
});
