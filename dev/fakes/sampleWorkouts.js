import {DAY_MS, HOUR_MS, MINUTE_MS, summarizeTrack} from '@ridgepace/shared';
import {generateCourse} from '../seed/generateCourse.js';
import {generateTrack} from '../seed/generateTrack.js';

// Days ago, Strava sport type, name, distance in km, gain in m and seconds per effort km.
const SAMPLE_WORKOUTS = [
  [1, 'Run', 'Afternoon run', 8.2, 60, 322],
  [3, 'TrailRun', 'Ridge loop', 16.4, 920, 318],
  [5, 'Ride', 'Valley ride', 38, 420, 130],
  [6, 'Run', 'Steady ten', 10.1, 80, 296],
  [8, 'Run', 'Easy miles', 7.4, 45, 338],
  [10, 'TrailRun', 'Summit long run', 24.3, 1460, 331],
  [13, 'Run', 'Lakeside tempo', 12, 95, 288],
  [15, 'Ride', 'Recovery spin', 22, 150, 145],
  [17, 'TrailRun', 'Pine forest trail', 14.8, 690, 314],
  [20, 'Run', 'Lunch run', 6.9, 50, 327],
  [22, 'Run', 'Canal path', 15.2, 70, 319],
  [24, 'TrailRun', 'Hill repeats', 11.5, 740, 309],
];

/** A generated workout as `{sportType, name, track, summary}`, for the Strava and health store fakes. */
export function generateWorkout({
  startMs,
  sportType = 'Run',
  name = 'New run',
  distanceKm = 9,
  elevGainM = 110,
  paceS = 320,
}) {
  const course = generateCourse({distanceM: distanceKm * 1000, elevGainM, seed: paceS});
  const track = generateTrack({course, startMs, paceS, stepM: 50});
  return {sportType, name, track, summary: summarizeTrack(track)};
}

/** The first `count` of ten runs and two rides. Their times depend only on the date, so both fakes agree. */
export function generateSampleWorkouts(nowMs, count) {
  const todayMs = Math.floor(nowMs / DAY_MS) * DAY_MS;
  return SAMPLE_WORKOUTS.slice(0, count).map(
    ([daysAgo, sportType, name, distanceKm, elevGainM, paceS]) => {
      const startMs = todayMs - daysAgo * DAY_MS + 14 * HOUR_MS + 2 * daysAgo * MINUTE_MS;
      return generateWorkout({startMs, sportType, name, distanceKm, elevGainM, paceS});
    },
  );
}
