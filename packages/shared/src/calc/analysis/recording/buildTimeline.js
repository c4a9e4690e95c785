import {getRaceStartMs} from '../../core/index.js';
import {MAX_RUNNING_SPEED_M_PER_S} from '../../live/createPaceModel.js';
import {computeMaxSpeed} from '../computeMaxSpeed.js';
import {
  MAX_ERROR_SHARE,
  isWholeDistance,
  locateByDistance,
  measureDurationS,
  measureHeadShare,
} from './locateByDistance.js';
import {locateOnCourseInSteps} from './locateOnCourse.js';
import {sampleTrackInSteps} from './sampleTrack.js';
import {NEGLIGIBLE_SHARE, trimSamples} from './trimSamples.js';

const MIN_SAMPLE_COUNT = 8;
const MIN_RECORDED_SHARE = 0.3;
// A recording that begins or ends this close to an end of the race reaches it.
const ENDPOINT_TOLERANCE_M = 150;
const POSITION_ERROR_M = 15;
const UNRECORDED_SPEED_FACTORS = [1.15, 2.5];
// A longer wait behind the line must show in the recording, or in its start time.
const CREDIBLE_START_DELAY_S = 900;
const START_TIME_TOLERANCE_S = 300;

/** Stretches `samples` linearly, so that they run from `fromM` to `toM`. */
function stretchSamples(samples, fromM, toM) {
  const firstM = samples[0].distanceM;
  const scale = (toM - fromM) / (samples.at(-1).distanceM - firstM);
  for (const sample of samples)
    sample.distanceM = Math.min(toM, fromM + (sample.distanceM - firstM) * scale);
  samples.at(-1).distanceM = toM;
}

/** The unrecorded `{headM, tailM}` and the race's `endM`, or null when `located` cannot be the race. */
function measureMissingParts(located, {race, distanceM, isFinished}, reachableM) {
  const lastM = located.at(-1).distanceM;
  const dropNegligible = lengthM => (lengthM > ENDPOINT_TOLERANCE_M ? lengthM : 0);
  const headM = dropNegligible(located[0].distanceM);
  let tailM = dropNegligible(distanceM - lastM);
  let endM = Math.min(race.distanceM, distanceM + dropNegligible(lastM - distanceM));
  // The distance of a DNF is the runner's estimate, so the recording may correct it.
  if (!isFinished && headM + tailM > reachableM && tailM <= MAX_ERROR_SHARE * distanceM)
    [tailM, endM] = [0, Math.min(race.distanceM, lastM)];
  if (headM + tailM <= reachableM) return {headM, tailM, endM};
  return headM + tailM <= NEGLIGIBLE_SHARE * distanceM ? {headM: 0, tailM: 0, endM} : null;
}

/** Whether the runner can have waited `delayS` behind the start line, which they crossed at `lineTimeS`. */
const isCredibleWait = (delayS, lineTimeS, {race, trackStartS}) =>
  delayS <= CREDIBLE_START_DELAY_S + lineTimeS - trackStartS ||
  Math.abs(lineTimeS - delayS - getRaceStartMs(race) / 1000) <= START_TIME_TOLERANCE_S;

/** Adds the unrecorded start and end as gaps. Returns null when `located` cannot be the whole outcome. */
function completeTimeline(located, outcome) {
  const {race, distanceM, elapsedS, isFinished} = outcome;
  const [first, last] = [located[0], located.at(-1)];
  const recordedM = last.distanceM - first.distanceM;
  const recordedS = measureDurationS(located);
  const missingS = elapsedS ? elapsedS - recordedS : 0;
  if (recordedM < MIN_RECORDED_SHARE * distanceM) return null;
  if (last.distanceM > (1 + MAX_ERROR_SHARE) * distanceM) return null;
  if (missingS < -NEGLIGIBLE_SHARE * recordedS) return null;

  const maxSpeed = computeMaxSpeed(recordedM / recordedS, UNRECORDED_SPEED_FACTORS);
  const parts = measureMissingParts(located, outcome, maxSpeed * Math.max(0, missingS));
  if (!parts) return null;
  const {headM, tailM, endM} = parts;
  const unallocatedS = headM + tailM > 0 ? 0 : missingS;
  const excessS = Math.max(0, unallocatedS);
  const startDelayS = isCredibleWait(excessS, first.timeS, outcome) ? excessS : 0;
  // The rest followed the recording. The time of a DNF is the runner's estimate, so it may be further off.
  if (excessS - startDelayS > (isFinished ? NEGLIGIBLE_SHARE : MAX_ERROR_SHARE) * recordedS)
    return null;

  const clockedS = missingS * measureHeadShare(located, race, missingS);
  const isClockCredible =
    tailM > 0 && headM <= maxSpeed * clockedS && tailM <= maxSpeed * (missingS - clockedS);
  const headS = headM && (isClockCredible ? clockedS : (missingS * headM) / (headM + tailM));
  stretchSamples(located, headM, endM - tailM);
  first.kind = 'gap';
  return {
    samples: [
      ...(headM ? [{...first, timeS: first.timeS - headS, distanceM: 0}] : []),
      ...located,
      ...(tailM || excessS > startDelayS
        ? [{...last, timeS: last.timeS + missingS - headS, distanceM: endM, kind: 'gap'}]
        : []),
    ],
    startMs: (first.timeS - headS - startDelayS) * 1000,
    startDelayS,
    surplusS: Math.max(0, -unallocatedS),
    recordedFromM: first.distanceM,
    recordedToM: last.distanceM,
  };
}

function alignSamples(samples, distancesM, outcome) {
  if (!distancesM) return null;
  // Without a time, the race ends where the recording first reaches the distance.
  const reachedM = Math.min(outcome.distanceM, distancesM.at(-1));
  const endIndex = outcome.elapsedS
    ? samples.length
    : distancesM.findIndex(distanceM => distanceM >= reachedM) + 1;
  let skippedM = 0;
  const located = samples
    .map(({timeS, elevationM, kind}, index) => {
      const maxAdvanceM =
        MAX_RUNNING_SPEED_M_PER_S * (timeS - samples[index - 1]?.timeS) + POSITION_ERROR_M;
      // Nobody ran this part: the course was shortened on the day, or the position jumped.
      const advanceM = distancesM[index] - distancesM[index - 1];
      const isSkipped = advanceM > maxAdvanceM;
      if (isSkipped) skippedM += advanceM;
      return {timeS, elevationM, kind: isSkipped ? 'gap' : kind, distanceM: distancesM[index]};
    })
    .slice(Math.max(0, distancesM.lastIndexOf(0)), endIndex);
  const isRun = isWholeDistance(outcome.race, outcome.race.distanceM - skippedM);
  return isRun && located.length >= MIN_SAMPLE_COUNT ? completeTimeline(located, outcome) : null;
}

/**
 * Aligns `track` with the race. `totals` is `{race, course, isFinished, distanceM, elapsedS}`, where
 * `elapsedS` may be null. Returns `{samples, startMs, startDelayS, surplusS, recordedFromM, recordedToM,
 * isOnCourse}` with samples in race distance, or null when the track does not fit. `startDelayS` is the
 * result's time before the start line, and `surplusS` the recording's time beyond the result.
 */
export function* buildTimelineInSteps(track, totals) {
  if (track.timesMs.length < MIN_SAMPLE_COUNT) return null;
  const outcome = {...totals, trackStartS: track.timesMs[0] / 1000};
  const allSamples = yield* sampleTrackInSteps(track);
  yield;
  const samples = trimSamples(allSamples, outcome);
  if (samples.length < MIN_SAMPLE_COUNT) return null;
  const distancesM = yield* locateOnCourseInSteps(samples, outcome);
  yield;
  const onCourse = alignSamples(samples, distancesM, outcome);
  const timeline = onCourse ?? alignSamples(samples, locateByDistance(samples, outcome), outcome);
  return timeline && {...timeline, isOnCourse: onCourse !== null};
}
