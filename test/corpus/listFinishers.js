import {parseCourse} from '@ridgepace/shared';
import {getTotals, groupRows, readGroupedRows} from '../../bench/accuracy/readRaceData.js';
import {buildRace} from '../builders/records.js';
import {buildCheckpoints} from '../builders/startPlan.js';
import {readGpx} from './loadRecordedRace.js';

/** The `{race, course, checkpoints, result}` of each finisher of the race `raceId` in splits.csv. */
export function listFinishers({raceId, courseName, stationNames = []}) {
  const rows = readGroupedRows('checkpoints.csv', 'race_id').get(raceId);
  const race = buildRace({...getTotals(rows.at(-1)), type: courseName ? 'ultra' : 'road'});
  const course = courseName ? parseCourse(readGpx(courseName)) : null;
  const checkpoints = buildCheckpoints(
    rows
      .slice(1, -1)
      .map((row, index) => [stationNames[index] ?? `Point ${index + 1}`, row.distance_m / 1000]),
  );
  const runners = groupRows(readGroupedRows('splits.csv', 'race_id').get(raceId), 'runner_id');
  return Array.from(runners.values(), splits => {
    const officialSplits = checkpoints.map(({id, name, distanceM}, index) => ({
      name,
      checkpointId: id,
      distanceShare: distanceM / race.distanceM,
      elapsedS: splits[index].elapsed_s,
      departureS: null,
    }));
    return {race, course, checkpoints, result: {finishS: splits.at(-1).elapsed_s, officialSplits}};
  });
}
