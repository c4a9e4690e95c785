import {decodeCourse} from '@ridgepace/shared';
import {runCourse, startLiveRace} from '../../e2e/support/liveRace.js';
import {NEXT_RACE_START_MS, findRace} from './records.js';

/** Starts the seed's next race at its start time. Resolves to its `course` and `runStretch(fromM, toM)`. */
export async function startNextRace({app, backend}, records) {
  const raceId = 'seed-next-race';
  const course = decodeCourse(findRace(records, raceId).blobs.course);
  await app.advanceTime(NEXT_RACE_START_MS - backend.clock.getNowMs());
  await startLiveRace(app, raceId);
  return {
    course,
    runStretch: (fromM, toM) => runCourse({app, backend}, course, {fromM, toM, stepM: 8.5}),
  };
}
