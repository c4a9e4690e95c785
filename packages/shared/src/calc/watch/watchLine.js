import {createRaceProfile} from '../course/index.js';

// The stored line is simplified in plan view only, so long edges get points that restore the elevation.
const MAX_POINT_SPACING_M = 50;

/** `course` as `{lats, lons, elevationsM, distancesM, segmentStarts}`, in the course's own distances. */
export function buildWatchLine(course) {
  const {getPointAt} = createRaceProfile(course, course);
  const line = {lats: [], lons: [], elevationsM: [], distancesM: [], segmentStarts: []};
  const segmentStarts = new Set([0, ...course.segmentStarts]);
  function addPoint({lat, lon, elevationM, distanceM}) {
    line.lats.push(lat);
    line.lons.push(lon);
    line.elevationsM.push(elevationM);
    line.distancesM.push(distanceM);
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
    const {elevationM, distanceM} = getPointAt(toM);
    addPoint({lat: course.lats[index], lon: course.lons[index], elevationM, distanceM});
  });
  return line;
}
