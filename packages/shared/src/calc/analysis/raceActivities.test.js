import {describe, expect, it} from 'vitest';
import {buildActivity, buildRace} from '../../../../../test/builders/records.js';
import {
  HOUR_MS,
  addResultActivities,
  findRaceActivities,
  getRaceStartMs,
  groupActivities,
  listOtherParts,
  measureRecordings,
  suggestRecordings,
  sumBy,
} from '../../index.js';

const race = buildRace({distanceM: 40_000, elevGainM: 1000, elevLossM: 1000, type: 'trail'});

/** A run of `distanceKm` at 6:00 per km that begins `hours` after the start. */
const buildRun = (hours, distanceKm) =>
  buildActivity({
    distanceM: distanceKm * 1000,
    movingTimeS: distanceKm * 360,
    startAt: new Date(getRaceStartMs(race) + hours * HOUR_MS).toISOString(),
  });
const [warmUp, whole, firstPart, secondPart, nextDay, nextWeek] = [
  [-0.5, 2],
  [0.1, 40.6],
  [0, 25],
  [2.6, 14],
  [26, 40],
  [168, 40],
].map(run => buildRun(...run));

describe('recordings of a race', () => {
  it('suggests the activity of race distance, not the warm-up or another day', () => {
    expect(findRaceActivities(race, [nextWeek, nextDay, warmUp, whole])).toEqual({
      candidates: [whole, warmUp, nextDay],
      suggestion: whole,
    });
    expect(findRaceActivities(race, [warmUp, nextDay]).suggestion).toBeNull();
  });

  it('suggests two files of one race, and for a DNF the file of its distance', () => {
    const candidates = [secondPart, warmUp, firstPart];
    expect(suggestRecordings(race, candidates)).toEqual([firstPart, secondPart]);
    expect(suggestRecordings(race, candidates, 24_000)).toEqual([firstPart]);
    expect(suggestRecordings(race, candidates, 8000)).toEqual([]);
    expect(measureRecordings([secondPart, firstPart])).toEqual({
      distanceM: 39_000,
      elapsedS: 4 * 3600,
    });
  });

  it('offers further files only for an incomplete recording', () => {
    const candidates = [whole, firstPart, secondPart, nextDay];
    expect(listOtherParts(race, firstPart, candidates)).toEqual([secondPart]);
    expect(listOtherParts(race, whole, [warmUp, ...candidates])).toEqual([]);
  });
});

describe('a result as training', () => {
  const finish = {finishS: 14_400};

  it.each([
    ['a finish without a recording', finish, [], 40],
    ['a finish after a recorded warm-up', finish, [warmUp], 42],
    ['a DNF without a time', {dnfKm: 25}, [], 25],
    ['a race that was not started', {dnfKm: 0}, [], 0],
    ['a finish whose recording is not linked', finish, [whole], 40.6],
    ['a finish that is dated a week off', finish, [nextWeek], 40],
    ['a finish and a slower run of its distance', {finishS: 14_000}, [nextWeek], 80],
    ['a DNF whose recording began at another time', {dnfKm: 25}, [buildRun(10, 24)], 24],
    [
      'a finish that links a recording of another day',
      {...finish, activityId: nextWeek.id},
      [nextWeek],
      40,
    ],
    ['a finish after a flat battery', {...finish, activityId: firstPart.id}, [firstPart], 40],
    ['a finish in two files', finish, [firstPart, secondPart], 39],
  ])('counts %s once', (_, result, activities, expectedKm) => {
    const training = addResultActivities(groupActivities(activities), [{...result, race}]);
    for (const list of [training, groupActivities([...training])]) {
      expect(sumBy(list, activity => activity.distanceM)).toBeCloseTo(expectedKm * 1000);
    }
  });

  it('has the time of a DNF, and its share of the gain', () => {
    expect(addResultActivities([], [{race, dnfKm: 10, dnfElapsedS: 4000}])).toMatchObject([
      {kind: 'trail', raceId: race.id, movingTimeS: 4000, elevGainM: 250},
    ]);
  });
});
