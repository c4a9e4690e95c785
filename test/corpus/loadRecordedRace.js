import fs from 'node:fs';
import {getLocalWallClock, parseCourse} from '@ridgepace/shared';
import {buildRace} from '../builders/records.js';
import {parseTrack} from '../builders/tracks.js';
import {getCorpusPath} from '../support/corpus.js';

export const readGpx = name => fs.readFileSync(getCorpusPath('gpx', `${name}.gpx`));

/** The corpus `track` of the race `name`, with its `course`, and a `race` whose totals default to that. */
export function loadRecordedRace(name, raceFields, courseName = name) {
  const course = parseCourse(readGpx(courseName));
  const track = parseTrack(readGpx(`${name}-recording`));
  const {distanceM, elevGainM, elevLossM} = course;
  const {date, time: startTime} = getLocalWallClock(track.timesMs[0]);
  const race = buildRace({date, startTime, distanceM, elevGainM, elevLossM, ...raceFields});
  return {race, course, track};
}
