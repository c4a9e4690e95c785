import {buildGpxDocument} from '../activities/index.js';
import {buildWatchLine} from './watchLine.js';

/** GPX text of `course` with a waypoint on the line at the end of each of a race plan's `legs`. */
export function buildWatchGpx({race, course, legs, finishName, describeLeg}) {
  return buildGpxDocument({
    name: race.name,
    ...buildWatchLine(course),
    waypoints: legs.map(leg => ({
      name: leg.checkpoint?.name ?? finishName,
      description: describeLeg?.(leg),
      type: leg.checkpoint?.hasWater ? 'WATER' : 'GENERIC',
      lat: leg.lat,
      lon: leg.lon,
      elevationM: leg.elevationM,
    })),
  });
}
