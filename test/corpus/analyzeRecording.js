import fs from 'node:fs';
import {analyzeRace, measureSplits, parseCourse} from '@ridgepace/shared';
import {describeAnalysis} from '../../app/src/i18n/analysis/describeAnalysis.js';
import {createUnitFormatters} from '../../app/src/i18n/formatters.js';
import {buildRace} from '../builders/records.js';
import {parseTrack} from '../builders/tracks.js';
import {getCorpusPath} from '../support/corpus.js';

const readGpx = name => fs.readFileSync(getCorpusPath('gpx', `${name}.gpx`));

/** Analyses the corpus recording of the race `name`. Race totals default to those of its course file. */
export function analyzeRecording({name, raceFields, result, times, hasCourse = true, editTrack}) {
  const course = parseCourse(readGpx(name));
  const track = parseTrack(readGpx(`${name}-recording`));
  const {distanceM, elevGainM, elevLossM} = course;
  const race = buildRace({distanceM, elevGainM, elevLossM, ...raceFields});
  const inputs = {race, result, times, course: hasCourse ? course : null};
  const splits = measureSplits({...inputs, track: editTrack?.(track) ?? track});
  const analysis = analyzeRace({...inputs, splits});
  return {analysis, text: describeAnalysis(analysis, createUnitFormatters('km'))};
}
