import {readCourses} from '../../app/src/data/races/pickCourse.js';
import {openLocalFile} from './openLocalFile.js';

export async function inspectCourse({filePath}) {
  const courses = await readCourses({clock: {getNowMs: Date.now}}, await openLocalFile(filePath));
  return {
    courses: courses.map(({name, distanceM, elevGainM, elevLossM, waypoints}) => ({
      name,
      distanceM: Math.round(distanceM),
      elevGainM,
      elevLossM,
      waypointCount: waypoints.length,
    })),
  };
}
