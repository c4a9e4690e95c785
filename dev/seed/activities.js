import {
  MINUTE_MS,
  addCalendarDays,
  encodeTrack,
  getLocalDate,
  getLocalTimeMs,
  getWeekStartDate,
  summarizeTrack,
} from '@ridgepace/shared';
import {generateCourse} from './generateCourse.js';
import {generateTrack} from './generateTrack.js';
import {createRandom} from './random.js';

const WEEK_COUNT = 44;
const TRACKED_WEEK_COUNT = 4;
const MISSED_SESSION_SHARE = 0.06;
// The runner was this much slower in the first week.
const FITNESS_GAIN = 0.07;

// `paceS` is seconds per effort km. A route is `[name, distance in km, gain in m]`.
const WORKOUTS = {
  easy: {
    kind: 'run',
    paceS: 318,
    routes: [
      ['River path', 9.6, 70],
      ['Lake loop', 10.8, 130],
      ['Valley floor', 8.7, 55],
    ],
  },
  recovery: {
    kind: 'run',
    paceS: 345,
    routes: [
      ['Recovery jog', 6.4, 40],
      ['Village loop', 7.9, 85],
    ],
  },
  quality: {
    kind: 'run',
    paceS: 282,
    routes: [
      ['Tempo run', 12.2, 90],
      ['5 × 1 km', 10.4, 45],
      ['Progression run', 13.1, 150],
    ],
  },
  hills: {
    kind: 'trail',
    paceS: 305,
    routes: [
      ['Forest climb', 11.3, 620],
      ['Balcony trail', 13.6, 710],
      ['Waterfall loop', 9.8, 540],
    ],
  },
  long: {
    kind: 'trail',
    paceS: 322,
    routes: [
      ['Two passes', 26.4, 1580],
      ['High pasture long run', 21.7, 1150],
      ['Refuge and back', 23.9, 1390],
    ],
  },
  hike: {kind: 'hike', paceS: 600, routes: [['Glacier hike', 12.5, 940]]},
};

// From Tuesday to Sunday. Every fourth week is lighter.
const BUILD_WEEK = ['quality', 'easy', 'hills', 'strength', 'long', 'recovery'];
const LIGHT_WEEK = ['easy', 'recovery', 'hills', 'strength', 'easy', 'hike'];

function createStrengthSeed({id, startMs, random}) {
  const fields = {
    id,
    source: 'live',
    kind: 'strength',
    name: 'Legs and core',
    startAt: new Date(startMs).toISOString(),
    distanceM: 0,
    movingTimeS: Math.round(1500 + 600 * random()),
    elevGainM: 0,
    elevLossM: 0,
  };
  return {type: 'activity', fields};
}

const coursesByName = new Map();

function createRunSeed({id, startMs, random, workout, weeksAgo}) {
  const [name, distanceKm, elevGainM] =
    workout.routes[Math.floor(random() * workout.routes.length)];
  if (!coursesByName.has(name)) {
    coursesByName.set(
      name,
      generateCourse({distanceM: distanceKm * 1000, elevGainM, seed: elevGainM}),
    );
  }
  const hasTrack = workout.kind === 'trail' && weeksAgo < TRACKED_WEEK_COUNT;
  const track = generateTrack({
    course: coursesByName.get(name),
    startMs,
    paceS: workout.paceS * (0.97 + 0.06 * random() + (FITNESS_GAIN * weeksAgo) / WEEK_COUNT),
    stepM: hasTrack ? 25 : 60 + 60 * random(),
  });
  return {
    type: 'activity',
    fields: {id, source: 'live', kind: workout.kind, name, ...summarizeTrack(track)},
    blobs: hasTrack ? {track: encodeTrack(track)} : {},
  };
}

/** A bike ride that was saved as a run, which the finish times set aside. */
function createMislabelledRideSeed(today) {
  const startAt = new Date(getLocalTimeMs(addCalendarDays(today, -100), '17:30')).toISOString();
  const totals = {distanceM: 24_300, movingTimeS: 4710, elevGainM: 110, elevLossM: 110};
  const fields = {id: 'seed-ride', source: 'live', kind: 'run', name: 'Evening run', startAt};
  return {type: 'activity', fields: {...fields, ...totals}};
}

/** Ten months of training, up to yesterday, for a mountain runner who covers about 60 km a week. */
export function createActivitySeed({nowMs}) {
  const random = createRandom(60);
  const today = getLocalDate(nowMs);
  const records = [createMislabelledRideSeed(today)];
  for (let weeksAgo = WEEK_COUNT - 1; weeksAgo >= 0; weeksAgo--) {
    (weeksAgo % 4 === 3 ? LIGHT_WEEK : BUILD_WEEK).forEach((workoutName, dayIndex) => {
      const date = addCalendarDays(getWeekStartDate(today), 1 + dayIndex - 7 * weeksAgo);
      const isMissed = random() < MISSED_SESSION_SHARE && weeksAgo >= TRACKED_WEEK_COUNT;
      if (isMissed || date >= today) return;
      const earliestStartMs = getLocalTimeMs(date, dayIndex >= 4 ? '08:00' : '06:30');
      const startMs = earliestStartMs + Math.round(50 * random()) * MINUTE_MS;
      const createSeed = workoutName === 'strength' ? createStrengthSeed : createRunSeed;
      const workout = WORKOUTS[workoutName];
      records.push(createSeed({id: `seed-activity-${date}`, startMs, random, workout, weeksAgo}));
    });
  }
  return records;
}
