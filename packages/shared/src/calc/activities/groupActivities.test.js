import fc from 'fast-check';
import {expect, test} from 'vitest';
import {buildActivity} from '../../../../../test/builders/records.js';
import {selectReference} from '../prediction/index.js';
import {groupActivities, regroupActivities, summarizeActivityMonths} from './index.js';

const buildAt = (time, fields) => buildActivity({startAt: `2026-06-10T${time}Z`, ...fields});
const listMemberIds = activities =>
  groupActivities(activities).map(activity => activity.members.map(member => member.id));

test('copies from Strava and Health count once toward volume and the three-activity minimum', () => {
  const activities = [
    buildAt('07:00:00', {id: 'strava', source: 'strava', externalId: '1'}),
    buildAt('07:00:20', {id: 'health', source: 'health', externalId: 'A', distanceM: 10_200}),
    buildAt('17:00:00', {id: 'evening', source: 'strava', externalId: '2', distanceM: 8000}),
  ];
  expect(listMemberIds(activities)).toEqual([['evening'], ['strava', 'health']]);
  expect(summarizeActivityMonths(groupActivities(activities))[0].distanceM).toBe(18_000);
  expect(selectReference({activities, nowMs: Date.parse('2026-06-11')})).toMatchObject({
    reference: null,
    qualifyingCount: 2,
  });
});

// The first activity is 10 km from 07:00 to 07:50 unless a row overrides it.
test.each([
  [
    'starts 5 min apart, distances 10% apart',
    {movingTimeS: 600},
    '07:05:00',
    {distanceM: 9000, movingTimeS: 600},
    1,
  ],
  ['starts over 5 min apart', {movingTimeS: 600}, '07:05:01', {movingTimeS: 600}, 2],
  [
    'distances over 10% apart',
    {movingTimeS: 600},
    '07:05:00',
    {distanceM: 8990, movingTimeS: 600},
    2,
  ],
  ['80% overlap', {}, '07:10:00', {distanceM: 7000}, 1],
  ['under 80% overlap', {}, '07:10:01', {distanceM: 7000}, 2],
  ['a fragment inside the workout', {}, '07:20:00', {distanceM: 2000, movingTimeS: 600}, 1],
  ['a cool-down right after it', {}, '07:50:00', {distanceM: 2000, movingTimeS: 600}, 2],
  ['a copy of another kind', {}, '07:00:10', {kind: 'hike'}, 1],
  ['a strength session', {}, '07:00:10', {kind: 'strength', distanceM: 0}, 2],
  ['a run while the watch was paused', {elapsedTimeS: 36_000}, '12:00:00', {}, 2],
  [
    'a shorter run with the same default start',
    {source: 'manual'},
    '07:00:00',
    {distanceM: 5000, movingTimeS: 1500},
    2,
  ],
])('%s', (title, firstFields, time, secondFields, expectedCount) => {
  const first = buildAt('07:00:00', {source: 'strava', ...firstFields});
  expect(groupActivities([first, buildAt(time, secondFields)])).toHaveLength(expectedCount);
});

test('six 800 m repeats, 4:40 apart and each from two sources, stay six', () => {
  const activities = ['strava', 'health'].flatMap(source =>
    Array.from({length: 6}, (_, index) => {
      const startAt = new Date(Date.UTC(2026, 5, 10, 7) + index * 280_000).toISOString();
      return buildActivity({source, startAt, distanceM: 800, movingTimeS: 170});
    }),
  );
  expect(listMemberIds(activities).map(ids => ids.length)).toEqual([2, 2, 2, 2, 2, 2]);
});

test('a third copy does not rejoin separated activities', () => {
  expect(
    listMemberIds([
      buildAt('07:00:00', {id: 'mine', separateIds: ['other']}),
      buildAt('07:01:00', {id: 'other', source: 'live', distanceM: 9500}),
      buildAt('07:01:05', {id: 'other-copy', source: 'strava', distanceM: 9510}),
    ]),
  ).toEqual([['other', 'other-copy'], ['mine']]);
});

test('a start in an unknown time zone matches the same run hours away, but not the next day’s', () => {
  const activities = [
    buildAt('07:00:10', {id: 'row', externalId: '1', localStart: '2026-06-10T07:00'}),
    buildAt('16:00:10', {id: 'abroad', source: 'strava', distanceM: 10_004}),
    buildActivity({id: 'next-day', source: 'strava', startAt: '2026-06-11T07:00:10Z'}),
  ];
  expect(listMemberIds(activities)).toEqual([['next-day'], ['abroad', 'row']]);
});

test('a list that was imported in two time zones counts once, and its equal runs stay apart', () => {
  const buildRow = (id, time, localTime) =>
    buildAt(time, {id, externalId: id, localStart: `2026-06-10T${localTime}`});
  const activities = [
    buildRow('morning', '07:00:00', '07:00'),
    buildRow('evening', '18:00:00', '18:00'),
    buildRow('morning-abroad', '01:00:00', '07:00'),
    buildRow('evening-abroad', '12:00:00', '18:00'),
  ];
  expect(listMemberIds(activities)).toEqual([
    ['evening', 'evening-abroad'],
    ['morning', 'morning-abroad'],
  ]);
});

test('records with the same source and externalId count once, as the last one', () => {
  const identity = {source: 'strava', externalId: '7'};
  const activities = [
    buildAt('07:00:00', identity),
    buildAt('15:00:00', {...identity, id: 'last'}),
  ];
  expect(listMemberIds(activities)).toEqual([['last']]);
});

test('a hidden start matches by date and closest distance, across sources only', () => {
  const hidden = {source: 'strava', isStartTimeHidden: true};
  const activities = [
    buildAt('12:00:00', {...hidden, id: 'hidden-1'}),
    buildAt('12:00:00', {...hidden, id: 'hidden-2', distanceM: 20_000}),
    buildAt('12:00:00', {...hidden, id: 'hidden-3', distanceM: 20_000}),
    buildAt('06:00:00', {id: 'morning', source: 'health', distanceM: 10_600}),
    buildAt('19:00:00', {id: 'evening', source: 'health', distanceM: 10_100}),
    buildActivity({id: 'next-day', source: 'health', startAt: '2026-06-11T06:00:00Z'}),
  ];
  expect(listMemberIds(activities)).toEqual([
    ['next-day'],
    ['hidden-1', 'evening'],
    ['hidden-2'],
    ['hidden-3'],
    ['morning'],
  ]);
  expect(groupActivities(activities)[1].startAt).toBe('2026-06-10T19:00:00Z');
});

test('the result is reused until the array changes', () => {
  const activities = [buildAt('07:00:00')];
  expect(groupActivities(activities)).toBe(groupActivities(activities));
  activities.push(buildAt('17:00:00'));
  expect(groupActivities(activities)).toHaveLength(2);
});

test('groups are the connected components of the matching rule, in any input order', () => {
  const sampleArbitrary = fc.record({
    startMinute: fc.nat(600),
    minutes: fc.integer({min: 1, max: 120}),
    distanceM: fc.integer({min: 500, max: 20_000}),
    source: fc.constantFrom('strava', 'health', 'live'),
  });
  function isMatch(left, right) {
    const overlap =
      Math.min(left.startMinute + left.minutes, right.startMinute + right.minutes) -
      Math.max(left.startMinute, right.startMinute);
    const isSimilar =
      Math.abs(left.startMinute - right.startMinute) <= 5 &&
      2 * overlap >= Math.min(left.minutes, right.minutes) &&
      10 * Math.abs(left.distanceM - right.distanceM) <= Math.max(left.distanceM, right.distanceM);
    return isSimilar || 5 * overlap >= 4 * Math.min(left.minutes, right.minutes);
  }
  const normalizeGroups = groups => groups.map(ids => [...ids].sort().join()).sort();

  const samplesArbitrary = fc.uniqueArray(sampleArbitrary, {
    selector: sample => sample.startMinute,
    maxLength: 25,
    size: 'max',
  });
  fc.assert(
    fc.property(samplesArbitrary, samples => {
      const components = samples.reduce((groups, sample) => {
        const touched = groups.filter(group => group.some(other => isMatch(sample, other)));
        return [...groups.filter(group => !touched.includes(group)), [sample, ...touched.flat()]];
      }, []);
      const activities = samples.map(({startMinute, minutes, ...fields}) =>
        buildActivity({
          ...fields,
          id: String(startMinute),
          startAt: new Date(Date.UTC(2026, 5, 10, 0, startMinute)).toISOString(),
          movingTimeS: minutes * 60,
        }),
      );
      expect(normalizeGroups(listMemberIds(activities))).toEqual(
        normalizeGroups(components.map(group => group.map(sample => sample.startMinute))),
      );
      const groups = groupActivities(activities);
      expect(groupActivities([...activities].reverse())).toEqual(groups);
      expect(groupActivities([...groups])).toEqual(groups);
    }),
  );
});

test('regrouping after additions, edits and deletions equals grouping everything again', () => {
  const changeArbitrary = fc.record({
    id: fc.nat(30).map(String),
    isDeletion: fc.nat(4).map(value => value === 0),
    dayIndex: fc.nat(6),
    startMinute: fc.nat(180),
    movingTimeS: fc.integer({min: 600, max: 7200}),
    distanceM: fc.integer({min: 8000, max: 12_000}),
    source: fc.constantFrom('strava', 'health', 'live'),
  });
  fc.assert(
    fc.property(fc.array(changeArbitrary, {maxLength: 40, size: 'max'}), changes => {
      const records = new Map();
      let groups = [];
      changes.forEach(({isDeletion, dayIndex, startMinute, ...fields}, index) => {
        const startAt = new Date(Date.UTC(2026, 5, dayIndex, 7, startMinute, index)).toISOString();
        const removedRecords = [records.get(fields.id)].filter(Boolean);
        const addedRecords = isDeletion ? [] : [buildActivity({...fields, startAt})];
        records.delete(fields.id);
        for (const record of addedRecords) records.set(record.id, record);
        groups = regroupActivities(groups, {removedRecords, addedRecords});
      });
      expect(groups).toEqual(groupActivities([...records.values()]));
    }),
  );
});

test('regrouping keeps the identity of an unchanged workout', () => {
  const groups = groupActivities([buildAt('07:00:00')]);
  const change = {removedRecords: [], addedRecords: [buildAt('17:00:00')]};
  expect(regroupActivities(groups, change)[1]).toBe(groups[0]);
});
