import {computeEffortKm, runSteps, sumBy} from '../core/index.js';
import {buildElevationProfile, sumGainAndLoss} from '../course/elevationProfile.js';
import {createRaceProfile} from '../course/index.js';
import {buildTimelineInSteps} from './buildTimeline.js';
import {getResultTotals} from './resultTotals.js';

const SEGMENT_LENGTH_M = 100;
const MIN_DISTANCE_M = 1000;
const MIN_SLOPE = 0.05;
const MAX_LEVEL_SLOPE = 0.005;
// Stops this close together are one visit, for example to the tables and the toilet of an aid station.
const STOP_MERGE_DISTANCE_M = 500;

/** Terrain from the recorded elevations. What the race has beyond them is spread evenly over the rest. */
function createRecordedTerrain(race, {samples, recordedToM}) {
  const recordedSamples = samples.filter(sample => sample.distanceM <= recordedToM);
  const profile = buildElevationProfile({
    distancesM: recordedSamples.map(sample => sample.distanceM),
    elevationsM: recordedSamples.map(sample => sample.elevationM),
    segmentStarts: [0],
  });
  const remainingM = race.distanceM - recordedToM;
  const measured = remainingM > 0 ? sumGainAndLoss(profile) : race;
  const recorded = createRaceProfile(
    {
      distanceM: recordedToM,
      elevGainM: Math.min(measured.elevGainM, race.elevGainM),
      elevLossM: Math.min(measured.elevLossM, race.elevLossM),
    },
    {distanceM: recordedToM, profile, distancesM: [0, recordedToM], lats: [0, 0], lons: [0, 0]},
  );
  return function getPointAt(distanceM) {
    if (distanceM <= recordedToM) return recorded.getPointAt(distanceM);
    const share = (distanceM - recordedToM) / remainingM;
    return {
      gainM: recorded.elevGainM + share * (race.elevGainM - recorded.elevGainM),
      lossM: recorded.elevLossM + share * (race.elevLossM - recorded.elevLossM),
      elevationM: null,
    };
  };
}

function classifySlope(slope) {
  if (slope >= MIN_SLOPE) return 'climb';
  return slope <= -MIN_SLOPE ? 'descent' : 'flat';
}

/** On a level course the elevation data is mostly noise, so its effort is spread evenly. */
const isLevelCourse = race =>
  Math.max(race.elevGainM, race.elevLossM) < MAX_LEVEL_SLOPE * race.distanceM;

function createSegments(race, course, timeline) {
  const {samples, isOnCourse} = timeline;
  const hasRecordedTerrain = !isOnCourse && samples[0].elevationM !== null;
  const getPointAt = hasRecordedTerrain
    ? createRecordedTerrain(race, timeline)
    : createRaceProfile(race, isOnCourse ? course : null).getPointAt;
  const endM = samples.at(-1).distanceM;
  const count = Math.ceil(endM / SEGMENT_LENGTH_M);
  const distanceM = endM / count;
  const isLevel = isLevelCourse(race);
  const share = distanceM / race.distanceM;
  let from = getPointAt(0);
  return Array.from({length: count}, (_, index) => {
    const toM = Math.min(endM, (index + 1) * distanceM);
    const to = getPointAt(toM);
    const elevGainM = isLevel ? race.elevGainM * share : to.gainM - from.gainM;
    const elevLossM = isLevel ? race.elevLossM * share : to.lossM - from.lossM;
    from = to;
    return {
      toM,
      distanceM,
      riseM: elevGainM - elevLossM,
      elevationM: to.elevationM,
      effortKm: computeEffortKm({distanceM, elevGainM, elevLossM}),
      terrain:
        isLevel || isOnCourse || hasRecordedTerrain
          ? classifySlope((elevGainM - elevLossM) / distanceM)
          : 'unknown',
      durationsS: {moving: 0, stop: 0, gap: 0},
      shares: {moving: 0, stop: 0, gap: 0},
      elapsedS: 0,
    };
  });
}

/** Adds each interval's time, and its share of the length, to the segments that it overlaps. */
function distributeIntervals({samples, unallocatedS}, segments) {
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
  let elapsedS = unallocatedS;
  for (const segment of segments) {
    const {moving, stop, gap} = segment.durationsS;
    elapsedS += moving + stop + gap;
    segment.elapsedS = elapsedS;
  }
}

function listStops(samples) {
  const stops = [];
  samples.forEach(({kind, timeS, distanceM}, index) => {
    if (kind !== 'stop') return;
    const durationS = timeS - samples[index - 1].timeS;
    const lastStop = stops.at(-1);
    if (distanceM - lastStop?.distanceM <= STOP_MERGE_DISTANCE_M) lastStop.durationS += durationS;
    else stops.push({distanceM, durationS});
  });
  return stops;
}

/**
 * The actual splits of `result` from any timed `track`: `{segments, stops, startMs, unallocatedS,
 * isLevel}`, or null when the track does not fit the result. A segment is about 100 m long; its
 * `durationsS` and `shares` give its time and the share of its length by kind: moving, stop and gap.
 */
export function* measureSplitsInSteps({race, result, course = null, track}) {
  const totals = getResultTotals(race, result);
  if (totals.distanceM < MIN_DISTANCE_M) return null;
  const timeline = yield* buildTimelineInSteps(track, {race, course, ...totals});
  if (!timeline) return null;
  yield;
  const segments = createSegments(race, course, timeline);
  distributeIntervals(timeline, segments);
  const movedM = sumBy(segments, segment => segment.shares.moving * segment.distanceM);
  if (movedM < MIN_DISTANCE_M / 2) return null;
  const {samples, startMs, unallocatedS} = timeline;
  return {segments, stops: listStops(samples), startMs, unallocatedS, isLevel: isLevelCourse(race)};
}

export const measureSplits = inputs => runSteps(measureSplitsInSteps(inputs));
