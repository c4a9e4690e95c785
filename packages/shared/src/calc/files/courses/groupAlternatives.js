// The lines of a file are either stages of one course, or alternatives such as an event's race distances.
import {computeDistanceM, interpolateSeries} from '../../core/index.js';
import {locateWaypoints} from '../../course/locateWaypoints.js';
import {accumulateDistancesInSteps} from '../../track/pointList.js';

// Every pair is compared. A file with more long lines is a path network or one course in many pieces.
const MAX_COMPARED_LINE_COUNT = 20;
const MAX_GROUPED_LINE_COUNT = 200;
const MIN_ALTERNATIVE_M = 1000;
const SAME_PLACE_RADIUS_M = 250;
const SAMPLE_COUNT = 20;
const MAX_SHARED_OFFSET_M = 50;
const SPACING_TOLERANCE = 0.3;
const MIN_SHARED_SHARE = 0.25;

const STAGE_NAME_PATTERN =
  /(stage|leg|lap|loop|part|section|segment|day|[eé]tap[ae]|etappe|tappa|tramo|boucle|runde|teil|jour|tag)\W{0,3}\d+(?![\d.,]*\s?(k|mi))/i;
const DISTANCE_NAME_PATTERN = /\d\s?(km?|mi(les?|ler)?|m)\b|marat[hoó]/i;

const isSamePlace = (from, to) =>
  computeDistanceM(from.lat, from.lon, to.lat, to.lon) <= SAME_PLACE_RADIUS_M;
const isLoop = ({start, finish}) => isSamePlace(start, finish);
const hasName = (pattern, shapes) => shapes.every(({line}) => pattern.test(line.name ?? ''));
const areConnected = (left, right) =>
  [left.start, left.finish].some(
    end => isSamePlace(end, right.start) || isSamePlace(end, right.finish),
  );

function* measureShapeInSteps(line) {
  const {lats, lons, segmentStarts} = line;
  const distancesM = yield* accumulateDistancesInSteps(lats, lons, segmentStarts);
  const lengthM = distancesM.at(-1);
  const samples = Array.from({length: SAMPLE_COUNT + 1}, (_, sampleIndex) => {
    const getValue = values =>
      interpolateSeries(distancesM, values, (sampleIndex * lengthM) / SAMPLE_COUNT);
    return {sampleIndex, lat: getValue(lats), lon: getValue(lons)};
  });
  return {line, distancesM, lengthM, samples, start: samples[0], finish: samples.at(-1)};
}

/** Whether much of `shorter` follows `longer` in the same direction. The way back of an out-and-back does not. */
function isPathShared(shorter, longer) {
  const passLists = [];
  for (const sample of locateWaypoints(
    [{...longer.line, distancesM: longer.distancesM}],
    shorter.samples,
  )) {
    if (sample.offsetM <= MAX_SHARED_OFFSET_M)
      passLists[sample.sampleIndex] = sample.passDistancesM;
  }
  const spacingM = shorter.lengthM / SAMPLE_COUNT;
  const isNextPass = (fromM, toM) =>
    Math.abs(toM - fromM - spacingM) <= SPACING_TOLERANCE * spacingM;
  const sharedSteps = passLists.filter((passesM, index) =>
    passesM.some(fromM => passLists[index + 1]?.some(toM => isNextPass(fromM, toM))),
  );
  return sharedSteps.length >= MIN_SHARED_SHARE * SAMPLE_COUNT;
}

function areAlternatives(left, right) {
  const pair = [left, right].sort((first, second) => first.lengthM - second.lengthM);
  if (hasName(STAGE_NAME_PATTERN, pair)) return false;
  if (pair.every(isLoop) && isSamePlace(left.start, right.start)) return true;
  const isSequence = isSamePlace(left.finish, right.start) || isSamePlace(right.finish, left.start);
  if (isSequence && !pair.some(isLoop)) return false;
  const isSameEvent = areConnected(left, right) || pair.every(isLoop);
  return (isSameEvent && hasName(DISTANCE_NAME_PATTERN, pair)) || isPathShared(...pair);
}

/** `shape` and all of `candidates` that are connected to it, directly or through each other. */
function collectConnected(shape, candidates) {
  const group = new Set([shape]);
  for (const member of group) {
    for (const candidate of candidates) {
      if (!group.has(candidate) && areConnected(member, candidate)) group.add(candidate);
    }
  }
  return group;
}

/** The lines of each course that `lines` offer, as `{name, lines, isAllLoops}`. */
export function* groupAlternativesInSteps(lines) {
  const whole = {name: null, lines};
  if (lines.length === 1 || lines.length > MAX_GROUPED_LINE_COUNT) return [whole];
  const shapes = [];
  for (const line of lines) shapes.push(yield* measureShapeInSteps(line));
  const longShapes = shapes.filter(shape => shape.lengthM >= MIN_ALTERNATIVE_M);
  if (longShapes.length > MAX_COMPARED_LINE_COUNT) return [whole];

  const alternatives = new Set();
  for (const [index, left] of longShapes.entries()) {
    for (const right of longShapes.slice(index + 1)) {
      if (areAlternatives(left, right)) alternatives.add(left).add(right);
      yield;
    }
  }
  if (alternatives.size === 0) return [whole];

  // A line that is named for its distance is a race of its own, not a stage that the alternatives share.
  const isComplete = shape => hasName(DISTANCE_NAME_PATTERN, [shape]);
  const stages = shapes.filter(shape => !alternatives.has(shape) && !isComplete(shape));
  const usedShapes = new Set();
  const choices = [];
  for (const shape of [...longShapes.filter(item => alternatives.has(item)), ...longShapes]) {
    if (usedShapes.has(shape)) continue;
    const group = collectConnected(shape, isComplete(shape) ? [] : stages);
    group.forEach(member => usedShapes.add(member));
    const members = shapes.filter(member => group.has(member));
    choices.push({name: shape.line.name, lines: members.map(member => member.line)});
  }
  // Loops from one place can also be the laps of one race.
  const mayBeLaps = [...alternatives].every(shape => isLoop(shape) && !isComplete(shape));
  return mayBeLaps ? [...choices, {...whole, isAllLoops: true}] : choices;
}
