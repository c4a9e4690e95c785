import {
  clampNumber,
  computeDistanceM,
  findFloorIndex,
  getRaceStartMs,
  interpolateSeries,
} from '../../core/index.js';
import {createRaceProfile} from '../../course/index.js';
import {createCourseMatcher} from '../../live/index.js';
import {measureDurationS, measureHeadShare} from './locateByDistance.js';
import {NEGLIGIBLE_SHARE} from './trimSamples.js';

const MAX_OFFSET_M = 100;
const MIN_ON_COURSE_SHARE = 0.6;
const MATCH_INTERVAL_S = 45;
const MATCH_INTERVAL_M = 100;
const MATCHES_PER_STEP = 100;

/** Matching is the costly step, so the samples between these are located by the distance run. */
function selectMatchedIndexes(samples) {
  const indexes = [0];
  let previous = samples[0];
  for (let index = 1; index < samples.length; index++) {
    const sample = samples[index];
    const isDue =
      samples[index + 1]?.kind !== 'moving' ||
      sample.timeS - previous.timeS >= MATCH_INTERVAL_S ||
      sample.distanceM - previous.distanceM >= MATCH_INTERVAL_M;
    // The samples of a stop share the `distanceM` of its first position.
    if (!isDue || sample.kind === 'stop') continue;
    indexes.push(index);
    previous = sample;
  }
  return indexes;
}

/** The longest subsequence of `matches` whose progress never decreases. It drops temporary mismatches. */
function selectAdvancingMatches(matches) {
  const tails = [];
  const tailsM = [];
  for (const match of matches) {
    const {progressM} = match;
    let length = tails.length;
    if (progressM < tailsM[length - 1]) {
      length = progressM < tailsM[0] ? 0 : findFloorIndex(tailsM, progressM) + 1;
    }
    tails[length] = {match, previous: tails[length - 1]};
    tailsM[length] = progressM;
  }
  const selected = [];
  for (let node = tails.at(-1); node; node = node.previous) selected.push(node.match);
  return selected.reverse();
}

/** The options with which the matcher finds the lap of a recording that began in mid-race. */
function describeLateStart(samples, {race, elapsedS, distanceM}) {
  const missingS = elapsedS - measureDurationS(samples);
  const runM = samples.at(-1).distanceM - samples[0].distanceM;
  const isLate =
    missingS > NEGLIGIBLE_SHARE * elapsedS &&
    runM < (1 - NEGLIGIBLE_SHARE) * distanceM &&
    measureHeadShare(samples, race, missingS) < 2;
  if (!isLate) return undefined;
  return {
    startMs: Math.max(getRaceStartMs(race), (samples[0].timeS - missingS) * 1000),
    targetS: (elapsedS * race.distanceM) / distanceM,
  };
}

/** The race distance of each sample by its position, or null when the samples follow another line. */
export function* locateOnCourseInSteps(samples, outcome) {
  const {race, course, isFinished} = outcome;
  if (!course || samples[0].lat === null) return null;
  const matcher = createCourseMatcher(course, null, describeLateStart(samples, outcome));
  const {getPointAt} = createRaceProfile(course, course);
  const scale = race.distanceM / course.distanceM;
  const matchedIndexes = selectMatchedIndexes(samples);
  const matches = [];
  for (const [listIndex, index] of matchedIndexes.entries()) {
    if (listIndex % MATCHES_PER_STEP === 0) yield;
    const {lat, lon, timeS, distanceM} = samples[index];
    const {progressM} = matcher.matchPosition({lat, lon, timeMs: timeS * 1000});
    // The matcher keeps its last progress, at first 0, for a position that it cannot place.
    const point = getPointAt(progressM);
    if (computeDistanceM(lat, lon, point.lat, point.lon) <= MAX_OFFSET_M)
      matches.push({index, distanceM, progressM: progressM * scale});
  }
  const anchors = selectAdvancingMatches(matches);
  if (anchors.length < MIN_ON_COURSE_SHARE * matchedIndexes.length) return null;

  const runM = anchors.map(anchor => anchor.distanceM);
  const matchedM = anchors.map(anchor => anchor.progressM);
  let anchorIndex = 0;
  let reachedM = 0;
  return samples.map(({distanceM}, index) => {
    // After the last match of a DNF the runner has left the course.
    const beyondM =
      Math.min(0, distanceM - runM[0]) + (isFinished ? Math.max(0, distanceM - runM.at(-1)) : 0);
    const progressM =
      anchors[anchorIndex]?.index === index
        ? matchedM[anchorIndex++]
        : interpolateSeries(runM, matchedM, distanceM) + beyondM;
    return (reachedM = clampNumber(progressM, reachedM, race.distanceM));
  });
}
