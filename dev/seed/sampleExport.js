import {DAY_MS, METRES_PER_DEGREE, summarizeTrack} from '@ridgepace/shared';
import {gzipSync, strToU8, zipSync} from 'fflate';
import {buildStravaList} from '../../test/builders/activityLists.js';
import {buildFitActivity} from '../../test/builders/fit.js';
import {generateCourse} from './generateCourse.js';
import {generateTrack} from './generateTrack.js';

const RUN_NAMES = ['Larch loop', 'Two bridges', 'Chapel climb', 'Old mule track'];
const DRIVE = {pointCount: 60, stepM: 150, stepS: 10};

function listPoints({timesMs, lats, lons, elevationsM}) {
  return timesMs.map((timeMs, index) => {
    const riseM = elevationsM[index] - elevationsM[Math.max(0, index - 12)];
    const heartRateBpm = 148 + 22 * Math.tanh(riseM / 30) - 35 * Math.exp(-index / 15);
    return {
      timeMs,
      lat: lats[index],
      lon: lons[index],
      elevationM: elevationsM[index],
      heartRateBpm,
    };
  });
}

const listDrivePoints = ({lat, timeMs, ...point}) =>
  Array.from({length: DRIVE.pointCount}, (_, index) => ({
    ...point,
    lat: lat + ((index + 1) * DRIVE.stepM) / METRES_PER_DEGREE,
    timeMs: timeMs + (index + 1) * DRIVE.stepS * 1000,
    heartRateBpm: 85,
  }));

/** A Strava export with a ride and four runs. The watch was left running on the drive home from the latest. */
export function buildSampleExport(nowMs) {
  const contentsByName = {};
  const runs = RUN_NAMES.map((name, index) => {
    const startMs = 1000 * Math.round((nowMs - (1 + 3 * index) * DAY_MS) / 1000);
    const course = generateCourse({
      distanceM: 11_000 + 1500 * index,
      elevGainM: 480,
      seed: index + 1,
    });
    const track = generateTrack({course, startMs, paceS: 310});
    const row = {...summarizeTrack(track), name, startMs, fileName: `activities/${index}.fit.gz`};
    const points = listPoints(track);
    if (index === 0) {
      points.push(...listDrivePoints(points.at(-1)));
      row.distanceM += DRIVE.pointCount * DRIVE.stepM;
    }
    contentsByName[row.fileName] = gzipSync(buildFitActivity({points}));
    return row;
  });
  const list = buildStravaList([...runs, {startMs: nowMs - 2 * DAY_MS, type: 'Ride'}]);
  return zipSync({...contentsByName, 'activities.csv': strToU8(list)});
}

/** The export as a file for the fake file picker or receiver. */
export const buildSampleExportFile = nowMs => ({
  name: 'export_1234.zip',
  bytes: buildSampleExport(nowMs),
});
