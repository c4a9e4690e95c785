import {buildGpxDocument} from '../activities/index.js';
import {createRaceProfile} from '../course/index.js';

// The stored line is simplified in plan view only, so long edges get points that restore the elevation.
const MAX_POINT_SPACING_M = 50;

function densifyLine(course, getPointAt) {
  const line = {lats: [], lons: [], elevationsM: [], segmentStarts: []};
  const segmentStarts = new Set([0, ...course.segmentStarts]);
  function addPoint({lat, lon, elevationM}) {
    line.lats.push(lat);
    line.lons.push(lon);
    line.elevationsM.push(elevationM);
  }

  course.distancesM.forEach((toM, index) => {
    if (segmentStarts.has(index)) {
      line.segmentStarts.push(line.lats.length);
    } else {
      const fromM = course.distancesM[index - 1];
      const stepCount = Math.ceil((toM - fromM) / MAX_POINT_SPACING_M);
      for (let step = 1; step < stepCount; step++) {
        addPoint(getPointAt(fromM + ((toM - fromM) * step) / stepCount));
      }
    }
    const {elevationM} = getPointAt(toM);
    addPoint({lat: course.lats[index], lon: course.lons[index], elevationM});
  });
  return line;
}

/** GPX text of `course` with a waypoint on the line for each checkpoint leg of a race plan. */
export function buildWatchGpx({race, course, legs, describeLeg}) {
  return buildGpxDocument({
    name: race.name,
    ...densifyLine(course, createRaceProfile(course, course).getPointAt),
    waypoints: legs
      .filter(leg => leg.checkpoint)
      .map(leg => ({
        name: leg.checkpoint.name,
        description: describeLeg?.(leg),
        type: leg.checkpoint.hasWater ? 'WATER' : 'GENERIC',
        lat: leg.lat,
        lon: leg.lon,
        elevationM: leg.elevationM,
      })),
  });
}
