import {DAY_MS, addCalendarDays, getLocalDate} from '@ridgepace/shared';

let nextId = 1;

export function buildActivity(fields) {
  return {
    id: `activity-${nextId++}`,
    source: 'manual',
    kind: 'run',
    startAt: '2026-06-01T07:00:00.000Z',
    distanceM: 10_000,
    movingTimeS: 3000,
    elevGainM: 0,
    elevLossM: 0,
    ...fields,
  };
}

export function buildRace(fields) {
  return {
    id: `race-${nextId++}`,
    name: 'Ridge 50K',
    date: '2026-09-05',
    startTime: '07:00',
    type: 'ultra',
    distanceM: 50_000,
    elevGainM: 3000,
    elevLossM: 3000,
    ...fields,
  };
}

/** Three flat 10 km runs in the week before `nowMs`. The fastest takes 3,000 s and is the reference. */
export function buildQualifyingActivities(nowMs) {
  return [3000, 3300, 3600].map((movingTimeS, index) =>
    buildActivity({
      movingTimeS,
      startAt: new Date(nowMs - (index + 1) * 2 * DAY_MS).toISOString(),
    }),
  );
}

/** One seed record of `type` for each of `items`. */
export const buildSeedRecords = (type, items) => items.map(fields => ({type, fields}));

/** Seed records for a runner whose reference is 10 flat km in 3,000 s. */
export const buildTrainingRecords = (nowMs = Date.now()) =>
  buildSeedRecords('activity', buildQualifyingActivities(nowMs));

/** The local date `dayOffset` days after today. */
export const getRelativeDate = dayOffset => addCalendarDays(getLocalDate(Date.now()), dayOffset);
