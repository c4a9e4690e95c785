import {runSteps, sumBy} from '../../core/index.js';
import {createCourseTerrain, createRecordedTerrain, createSegments} from '../raceTerrain.js';
import {getResultTotals} from '../resultTotals.js';
import {buildTimelineInSteps} from './buildTimeline.js';

const SEGMENT_LENGTH_M = 100;
const MIN_DISTANCE_M = 1000;
// Stops this close together are one visit, for example to the tables and the toilet of an aid station.
const STOP_MERGE_DISTANCE_M = 500;

function listSegmentEnds(endM) {
  const count = Math.ceil(endM / SEGMENT_LENGTH_M);
  return Array.from({length: count}, (_, index) => endM * ((index + 1) / count));
}

/** Adds each interval's time, and its share of the length, to the segments that it overlaps. */
function distributeIntervals({samples, startDelayS}, segments) {
  let segmentIndex = 0;
  for (let index = 1; index < samples.length; index++) {
    const {kind, timeS, distanceM: toM} = samples[index];
    const durationS = timeS - samples[index - 1].timeS;
    let fromM = samples[index - 1].distanceM;
    const lengthM = toM - fromM;
    for (; ; segmentIndex++) {
      const segment = segments[segmentIndex];
      const isLastOverlap = toM <= segment.toM || segmentIndex === segments.length - 1;
      const overlapM = (isLastOverlap ? toM : segment.toM) - fromM;
      segment.durationsS[kind] += lengthM > 0 ? (durationS * overlapM) / lengthM : durationS;
      segment.shares[kind] += overlapM / segment.distanceM;
      if (isLastOverlap) break;
      fromM = segment.toM;
    }
  }
  let elapsedS = startDelayS;
  for (const segment of segments) {
    const {moving, stop, gap} = segment.durationsS;
    elapsedS += moving + stop + gap;
    segment.elapsedS = elapsedS;
  }
}

function listStops({samples, startMs}) {
  const stops = [];
  samples.forEach(({kind, timeS, distanceM}, index) => {
    if (kind !== 'stop') return;
    const durationS = timeS - samples[index - 1].timeS;
    const lastStop = stops.at(-1);
    if (distanceM - lastStop?.distanceM <= STOP_MERGE_DISTANCE_M) lastStop.durationS += durationS;
    else stops.push({distanceM, durationS, startS: samples[index - 1].timeS - startMs / 1000});
  });
  return stops;
}

/**
 * The actual splits of `result` from any timed `track`: `{segments, stops, terrain}` with the figures of
 * `buildTimelineInSteps`, or null when the track does not fit the result. A segment is about 100 m long; its
 * `durationsS` and `shares` give its time and the share of its length by kind: moving, stop and gap.
 */
export function* measureSplitsInSteps({race, result, course = null, track}) {
  const totals = getResultTotals(race, result);
  if (totals.distanceM < MIN_DISTANCE_M) return null;
  const timeline = yield* buildTimelineInSteps(track, {race, course, ...totals});
  if (!timeline) return null;
  yield;
  const {samples, ...figures} = timeline;
  const terrain = timeline.isOnCourse
    ? createCourseTerrain(race, course)
    : createRecordedTerrain(race, timeline);
  yield;
  const segments = createSegments(terrain, listSegmentEnds(samples.at(-1).distanceM));
  distributeIntervals(timeline, segments);
  const movedM = sumBy(segments, segment => segment.shares.moving * segment.distanceM);
  if (movedM < MIN_DISTANCE_M / 2) return null;
  return {...figures, segments, terrain, stops: listStops(timeline)};
}

export const measureSplits = inputs => runSteps(measureSplitsInSteps(inputs));
