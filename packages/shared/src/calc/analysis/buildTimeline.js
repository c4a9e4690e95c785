import {clampNumber, getRaceStartMs} from '../core/index.js';
import {locateOnCourseInSteps} from './locateOnCourse.js';
import {sampleTrack} from './sampleTrack.js';
import {trimSamples} from './trimSamples.js';

const MIN_SAMPLE_COUNT = 8;
const MIN_RECORDED_SHARE = 0.3;
// A recording that begins or ends this close to an end of the race reaches it.
const ENDPOINT_TOLERANCE_M = 150;
// Shares of the race's distance or time: a negligible difference, and the largest measuring error.
const NEGLIGIBLE_SHARE = 0.03;
const MAX_ERROR_SHARE = 0.2;
// An unrecorded part cannot have been run more than this many times faster than the recorded part.
const MAX_UNRECORDED_SPEED_FACTOR = 2.5;

const measureDurationS = samples => samples.at(-1).timeS - samples[0].timeS;

/** The race distance of each sample by the distance run. */
function locateByDistance(samples, {race, distanceM, elapsedS}) {
  const runM = samples.map(sample => sample.distanceM - samples[0].distanceM);
  const coverage = runM.at(-1) / distanceM;
  const missingS = elapsedS ? elapsedS - measureDurationS(samples) : 0;
  if (missingS > NEGLIGIBLE_SHARE * elapsedS && coverage < 1 - NEGLIGIBLE_SHARE) {
    // A delay far beyond the missing time means that the race's start time is wrong.
    const delayShare = (samples[0].timeS - getRaceStartMs(race) / 1000) / missingS;
    const headShare = delayShare > 2 ? 0 : clampNumber(delayShare, 0, 1);
    return runM.map(value => value + headShare * (distanceM - runM.at(-1)));
  }
  return Math.abs(coverage - 1) <= MAX_ERROR_SHARE ? runM.map(value => value / coverage) : runM;
}

/** Adds the unrecorded start and end as gaps. Returns null when `located` cannot be the whole outcome. */
function completeTimeline(located, {race, distanceM, elapsedS, isFinished}) {
  const [first, last] = [located[0], located.at(-1)];
  const recordedM = last.distanceM - first.distanceM;
  const recordedS = measureDurationS(located);
  const missingS = elapsedS ? elapsedS - recordedS : 0;
  if (recordedM < MIN_RECORDED_SHARE * distanceM) return null;
  if (last.distanceM > (1 + MAX_ERROR_SHARE) * distanceM) return null;

  const dropNegligible = lengthM => (lengthM > ENDPOINT_TOLERANCE_M ? lengthM : 0);
  const headM = dropNegligible(first.distanceM);
  let tailM = dropNegligible(distanceM - last.distanceM);
  let endM = Math.min(race.distanceM, distanceM + dropNegligible(last.distanceM - distanceM));
  const reachableM = (MAX_UNRECORDED_SPEED_FACTOR * missingS * recordedM) / recordedS;
  // The distance of a DNF is the runner's estimate, so the recording may correct it.
  if (!isFinished && headM + tailM > reachableM && tailM <= MAX_ERROR_SHARE * distanceM) {
    [tailM, endM] = [0, last.distanceM];
  }
  const missingM = headM + tailM;
  const unallocatedS = missingM > 0 ? 0 : missingS;
  if (missingM > Math.max(reachableM, NEGLIGIBLE_SHARE * distanceM)) return null;
  if (unallocatedS > MAX_ERROR_SHARE * recordedS) return null;

  const headS = headM && (missingS * headM) / missingM;
  const startS = first.timeS - headS;
  if (!headM) first.distanceM = 0;
  if (!tailM) last.distanceM = endM;
  first.kind = 'gap';
  const samples = [
    ...(headM ? [{...first, timeS: startS, distanceM: 0}] : []),
    ...located,
    ...(tailM
      ? [{...last, timeS: last.timeS + missingS - headS, distanceM: endM, kind: 'gap'}]
      : []),
  ];
  for (const sample of samples) sample.distanceM = Math.min(sample.distanceM, endM);
  return {samples, startMs: startS * 1000, unallocatedS, recordedToM: last.distanceM};
}

function alignSamples(samples, distancesM, outcome) {
  if (!distancesM) return null;
  // Without a time, the race ends where the recording first reaches the distance.
  const reachedM = Math.min(outcome.distanceM, distancesM.at(-1));
  const endIndex = outcome.elapsedS
    ? samples.length
    : distancesM.findIndex(distanceM => distanceM >= reachedM) + 1;
  const located = samples.slice(0, endIndex).map(({timeS, elevationM, kind}, index) => ({
    timeS,
    elevationM,
    kind,
    distanceM: distancesM[index],
  }));
  return completeTimeline(located, outcome);
}

/**
 * Aligns `track` with the race. `outcome` is `{race, course, isFinished, distanceM, elapsedS}`, where
 * `elapsedS` may be null. Returns `{samples, startMs, unallocatedS, recordedToM, isOnCourse}` with samples
 * in race distance, or null when the track does not fit. `unallocatedS` is official time beyond a
 * complete recording, such as the wait between the gun and the start line.
 */
export function* buildTimelineInSteps(track, outcome) {
  if (track.timesMs.length < MIN_SAMPLE_COUNT) return null;
  const allSamples = sampleTrack(track);
  yield;
  const samples = trimSamples(allSamples, outcome);
  if (samples.length < MIN_SAMPLE_COUNT) return null;
  const distancesM = yield* locateOnCourseInSteps(samples, outcome);
  yield;
  const onCourse = alignSamples(samples, distancesM, outcome);
  const timeline = onCourse ?? alignSamples(samples, locateByDistance(samples, outcome), outcome);
  return timeline && {...timeline, isOnCourse: onCourse !== null};
}
