import {expect, test} from 'vitest';
import {HOUR_MS, MINUTE_MS, findLaterCheckpoint, isStationReachable} from '../../index.js';

test.each([
  [4000, 0, true],
  [8000, 0, false],
  [8000, 15, true],
])('from km 3, a station at %d m after %d min is reachable: %s', (distanceM, minutes, expected) => {
  const progress = {progressM: 3000, timeMs: HOUR_MS};
  expect(isStationReachable({distanceM}, progress, HOUR_MS + minutes * MINUTE_MS)).toBe(expected);
});

test.each([
  [3, undefined],
  [6, 'second'],
  [11, 'third'],
])('%d h without a tap, the likely later checkpoint is %s', (hours, expectedId) => {
  const stations = Object.entries({first: 2, second: 8, third: 12, finish: 13}).map(
    ([id, plannedHours]) => ({id, plannedMs: plannedHours * HOUR_MS, status: 'overdue'}),
  );
  const outlook = {stations, next: stations[0], schedule: {startMs: 0}, delayS: null};
  expect(findLaterCheckpoint(outlook, hours * HOUR_MS)?.id).toBe(expectedId);
});
