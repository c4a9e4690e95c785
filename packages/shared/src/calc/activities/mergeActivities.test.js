import {describe, expect, test} from 'vitest';
import {buildActivity, buildRace} from '../../../../../test/builders/records.js';
import {applyRaceElevation, groupActivities} from './index.js';

const buildAt = (time, fields) => buildActivity({startAt: `2026-06-10T${time}Z`, ...fields});

describe('the merged activity', () => {
  const strava = buildAt('07:00:05', {
    id: 'strava',
    source: 'strava',
    name: 'Ridge',
    elevGainM: 400,
  });

  test.each([
    ['a recording that stopped early', {source: 'live', distanceM: 4000, movingTimeS: 1200}],
    ['a typed entry', {source: 'manual'}],
    ['a record without elevation', {source: 'live', isElevationUnknown: true}],
  ])('takes no figure from %s', (title, fields) => {
    expect(groupActivities([buildAt('07:00:00', fields), strava])).toMatchObject([
      {id: 'strava', distanceM: 10_000, movingTimeS: 3000, elevGainM: 400},
    ]);
  });

  test('prefers an own recording, and keeps the name and flags of any member', () => {
    const live = buildAt('07:00:00', {id: 'live', source: 'live'});
    expect(groupActivities([{...strava, isExcluded: true, isIndoor: true}, live])).toMatchObject([
      {id: 'live', name: 'Ridge', isExcluded: true, isIndoor: true},
    ]);
  });

  test('takes the type and name that Strava states over those guessed for a file', () => {
    const file = buildAt('07:00:00', {
      externalId: '1',
      kind: 'trail',
      name: 'Track 001',
      trackPolyline: '??',
    });
    expect(
      groupActivities([file, {...strava, kind: 'hike', averageHeartRateBpm: 118}]),
    ).toMatchObject([{id: file.id, kind: 'hike', name: 'Ridge', averageHeartRateBpm: 118}]);
  });

  test('takes a watch’s gain over a phone’s, and the net climb that only the phone knows', () => {
    const live = buildAt('07:00:00', {source: 'live', elevGainM: 650, elevLossM: 350});
    expect(
      groupActivities([live, {...strava, elevLossM: 400, isLossEstimated: true}]),
    ).toMatchObject([{id: live.id, elevGainM: 400, elevLossM: 100, isLossEstimated: false}]);
  });

  test('leaves out a drive that another copy includes', () => {
    const omittedParts = [{reason: 'vehicle', distanceM: 20_000, durationS: 900, elevGainM: 350}];
    const file = buildAt('07:00:00', {externalId: '1', elevGainM: 50, omittedParts});
    expect(
      groupActivities([file, {...strava, distanceM: 30_000, movingTimeS: 3900}]),
    ).toMatchObject([{distanceM: 10_000, movingTimeS: 3000, elevGainM: 50}]);
  });
});

describe('a race’s recording', () => {
  const race = buildRace({date: '2026-06-10', distanceM: 42_195, elevGainM: 73, elevLossM: 75});
  const totals = {distanceM: 42_700, movingTimeS: 10_260, elevGainM: 416, elevLossM: 410};

  test.each([
    ['is linked', {}, {activityId: 'race', finishS: 10_260}, 73],
    ['has the finish’s day, distance and time', {}, {finishS: 10_260}, 73],
    ['has another time', {}, {finishS: 15_000}, 416],
    ['ends at a DNF with more gain than the course', {distanceM: 30_000}, {activityId: 'race'}, 73],
    ['ends at a DNF with less', {distanceM: 30_000, elevGainM: 50}, {activityId: 'race'}, 50],
    ['has an edited gain', {edits: {elevGainM: 90}}, {activityId: 'race', finishS: 10_260}, 90],
  ])('that %s', (title, fields, result, expectedGainM) => {
    const groups = groupActivities([
      buildAt('07:15:00', {id: 'race', ...totals, ...fields}),
      buildAt('18:00:00', {elevGainM: 200}),
    ]);
    const results = [{race, ...result}];
    const corrected = applyRaceElevation(groups, results);
    expect(corrected.map(activity => activity.elevGainM)).toEqual([200, expectedGainM]);
    expect(applyRaceElevation(groups, results)).toBe(corrected);
    expect(applyRaceElevation(groupActivities(corrected), results)).toBe(corrected);
    expect(applyRaceElevation(groups, structuredClone(results))[1]).toBe(corrected[1]);
  });
});
