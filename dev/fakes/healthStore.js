import {DAY_MS, HOUR_MS} from '@ridgepace/shared';
import {createAppleHealthStore} from '../../app/src/device/createAppleHealthStore.js';
import {createHealthConnectStore} from '../../app/src/device/createHealthConnectStore.js';
import {createFakeHealthConnect} from './healthConnect.js';
import {createFakeHealthKit} from './healthKit.js';
import {generateSampleWorkouts, generateWorkout} from './sampleWorkouts.js';

const SHARED_WORKOUT_COUNT = 4;

const buildUuid = startMs => `00000000-0000-4000-8000-${startMs.toString(16).padStart(12, '0')}`;

export const listRoutePoints = ({timesMs, lats, lons, elevationsM}) =>
  timesMs.map((timeMs, index) => ({
    timeMs,
    lat: lats[index],
    lon: lons[index],
    elevationM: elevationsM[index],
  }));

function convertToHealthWorkout({sportType, track, summary}) {
  const [startMs] = track.timesMs;
  return {
    uuid: buildUuid(startMs),
    activityType: {Ride: 'cycling', Hike: 'hiking'}[sportType] ?? 'running',
    startMs,
    durationS: summary.movingTimeS,
    distanceM: summary.distanceM,
    elevGainM: summary.elevGainM,
    heartRateBpm: sportType === 'Hike' ? 118 : 149,
    routes: [listRoutePoints(track)],
  };
}

/** Three runs and a ride that the Strava fake has too, a hike and a treadmill run. */
function createInitialWorkouts(nowMs) {
  const sharedWorkouts = generateSampleWorkouts(nowMs, SHARED_WORKOUT_COUNT);
  const [latestStartMs] = sharedWorkouts[0].track.timesMs;
  const hike = generateWorkout({
    startMs: latestStartMs - 10 * DAY_MS,
    sportType: 'Hike',
    elevGainM: 650,
    paceS: 620,
  });
  const startMs = latestStartMs - 3 * DAY_MS;
  return [
    ...[...sharedWorkouts, hike].map(convertToHealthWorkout),
    {uuid: buildUuid(startMs), startMs, durationS: 2100, distanceM: 6500, isIndoor: true},
  ];
}

/** The real adapter over the fake library, together with the library's controls. */
export function createFakeHealthStore({clock, deviceState, linking, platform}) {
  const createLibrary = platform === 'ios' ? createFakeHealthKit : createFakeHealthConnect;
  const {healthKit, healthConnect, controls} = createLibrary({
    clock,
    deviceState,
    createInitialWorkouts: () => createInitialWorkouts(clock.getNowMs()),
  });
  let generatedCount = 0;
  return {
    ...(healthKit
      ? createAppleHealthStore({healthKit})
      : createHealthConnectStore({healthConnect, linking, apiLevel: 36})),
    ...controls,
    addGeneratedRun() {
      const startMs = clock.getNowMs() - 2 * ++generatedCount * HOUR_MS;
      controls.addWorkouts([convertToHealthWorkout(generateWorkout({startMs}))]);
    },
  };
}
