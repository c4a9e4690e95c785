import {CodedError} from '../../../CodedError.js';
import {runSteps} from '../../core/index.js';
import {recountActivityInSteps} from '../../track/omittedParts.js';
import {summarizeTrackInSteps} from '../../track/summarizeTrack.js';
import {RIDE_END_M} from '../../track/travel.js';
import {readDocumentsInSteps} from '../readDocuments.js';
import {checkActivityDate} from './activityDates.js';
import {applyStatedTotals, isCoveredByTrack} from './applyStatedTotals.js';
import {buildRecordedTrackInSteps} from './buildRecordedTrack.js';
import {classifyRecording, classifySport, isIndoorRecording} from './classifyRecording.js';
import {groupLinesInSteps} from './groupLines.js';
import {isPlannedRoute} from './isPlannedRoute.js';
import {repairRecordingInSteps} from './repairRecording.js';
import {MAX_PAUSE_MS} from './repairTimes.js';

// Twice the longest foot race, in distance and in time.
const MAX_DISTANCE_M = 10_000_000;
const MAX_ELAPSED_TIME_S = 10_000_000;

const createNoTimesError = () =>
  new CodedError('fileNoTimestamps', 'No recording has 2 points with distinct times.');

function assertPossibleTotals({distanceM, elapsedTimeS = 0}) {
  if (!(distanceM <= MAX_DISTANCE_M && elapsedTimeS <= MAX_ELAPSED_TIME_S)) {
    throw new CodedError(
      'fileDamaged',
      `distanceM ${distanceM} or elapsedTimeS ${elapsedTimeS} is impossible.`,
    );
  }
}

/** Returns `{fields, track, isGainStated}` with every part of the recording counted. */
function* measureRecordingInSteps(points, {isPartial}) {
  // A summary without a distance is a fragment, whose times cannot be trusted either.
  const totals = points.totals?.distanceM > 0 ? points.totals : {};
  // The records may have another clock than the summary.
  const offsetMs = totals.startMs - points.timesMs[0];
  const timesMs =
    Math.abs(offsetMs) > MAX_PAUSE_MS
      ? points.timesMs.map(timeMs => timeMs + offsetMs)
      : points.timesMs;
  if (timesMs.at(-1) > timesMs[0]) {
    const track = yield* buildRecordedTrackInSteps({...points, timesMs});
    assertPossibleTotals({distanceM: isPartial && totals.distanceM ? 0 : track.distancesM.at(-1)});
    const summary = yield* summarizeTrackInSteps(track);
    const isUsable =
      !isPartial ||
      (isCoveredByTrack(totals, summary) && !(summary.distanceM > 2 * totals.distanceM));
    const hasElevations = track.elevationsM !== null;
    if (isUsable) return {...applyStatedTotals(totals, summary, {hasElevations, isPartial}), track};
  }
  if (!totals.distanceM) throw createNoTimesError();
  return {...applyStatedTotals(totals, null), track: null};
}

/** The activity of a repaired point list, or null if it is not a run or hike. */
function* buildActivityInSteps(points, document, nowMs) {
  const whole = yield* measureRecordingInSteps(points, document);
  assertPossibleTotals(whole.fields);
  const options = {isOnFootOnly: true, isDistanceStated: points.totals?.distanceM > 0};
  const sportClass = classifySport(points.sport);
  const recorded = {fields: {...whole.fields, kind: sportClass}, track: whole.track};
  const onFoot = whole.track ? yield* recountActivityInSteps(recorded, options) : whole;
  const {track} = onFoot;
  const fields = {...whole.fields, ...onFoot.fields};
  const hasRide = fields.omittedParts.some(part => part.reason !== 'drift');
  if (hasRide && fields.distanceM < RIDE_END_M) return null;
  // Without a sport or a position, it is as likely a pool swim or a gym workout.
  if (!track?.lats && sportClass === null) return null;
  if (fields.movingTimeS === 0) throw new CodedError('recordingStationary', 'movingTimeS is 0.');
  const classification = classifyRecording(points.sport, {fields, track});
  if (!classification) return null;
  const activity = {
    fields: {
      ...fields,
      name: points.name ?? document.name,
      deviceName: document.deviceName,
      kind: classification.kind,
      isIndoor: isIndoorRecording(points.sport, track),
      isTruncated: document.isPartial,
    },
    track,
    isKindGuessed: classification.isKindGuessed,
    isGainStated: whole.isGainStated,
    isPlannedRoute: isPlannedRoute(whole.track, document),
  };
  return checkActivityDate(activity, nowMs);
}

function describeSkipped(reason, {totals, timesMs}) {
  const startMs = totals?.startMs ?? timesMs.find(Number.isFinite);
  return {reason, startAt: startMs === undefined ? null : new Date(startMs).toISOString()};
}

/** Adds the outcome of each activity in `document` to `activities`, `skipped` and `errors`. */
function* collectActivitiesInSteps(document, nowMs, {activities, skipped, errors}) {
  if (document.isOtherData) skipped.push({reason: 'notActivity', startAt: null});
  for (const line of yield* groupLinesInSteps(document.lines)) {
    if (classifySport(line.sport) === 'other') {
      skipped.push(describeSkipped('otherSport', line));
      continue;
    }
    const recordings = yield* repairRecordingInSteps(line);
    for (const points of recordings.length > 0 ? recordings : [{...line, timesMs: []}]) {
      try {
        const activity = yield* buildActivityInSteps(points, document, nowMs);
        if (activity) activities.push(activity);
        else skipped.push(describeSkipped('otherSport', points));
      } catch (error) {
        if (!(error instanceof CodedError)) throw error;
        errors.push(error);
        skipped.push(describeSkipped('unreadable', points));
      }
    }
  }
}

/** Why `documents` give nothing. `error` is the first refusal of one of their activities, if any. */
function explainEmptyResult(documents, error = createNoTimesError()) {
  if (error.code !== 'fileNoTimestamps') return error;
  if (documents.some(document => document.isPartial)) {
    return new CodedError('fileTruncated', 'The file ends before its second record.');
  }
  const hasLine = documents.some(({lines}) => lines.some(line => line.lats.length > 1));
  return hasLine ? error : new CodedError('fileTooFewPoints', 'No line has 2 points.');
}

export function* parseActivitiesInSteps(bytes, {nowMs}) {
  const documents = yield* readDocumentsInSteps(bytes, {isCourse: false});
  const outcomes = {activities: [], skipped: [], errors: []};
  for (const document of documents) yield* collectActivitiesInSteps(document, nowMs, outcomes);
  const {activities, skipped, errors} = outcomes;
  if (activities.length === 0 && skipped.length === errors.length) {
    throw explainEmptyResult(documents, errors[0]);
  }
  activities.sort(
    (left, right) => Date.parse(left.fields.startAt) - Date.parse(right.fields.startAt),
  );
  return {activities, skipped};
}

/**
 * Reads the runs and hikes in the file `bytes` as `{activities, skipped}`. An activity is `{fields, track,
 * isKindGuessed, isGainStated, isPlannedRoute, correctedStartAt}`, where `fields` are those of its record
 * and `track` may be null. A skipped one is `{reason, startAt}`. Throws a CodedError that names the cause
 * if the file gives nothing else.
 */
export const parseActivities = (bytes, options) => runSteps(parseActivitiesInSteps(bytes, options));
