import {DAY_MS, HOUR_S, addCalendarDays} from '../core/index.js';
import {pickFields} from '../../schemas/recordFields.js';
import {ELEVATION_FIELD_NAMES} from './activityEdits.js';
import {hasSimilarDistance} from './matchActivities.js';
import {getRecordedDistanceM, isListRow} from './mergeActivities.js';

const RECENT_DAY_COUNT = 182;
const MIN_LONG_DISTANCE_M = 30_000;
const MIN_LONG_TIME_S = 4 * HOUR_S;
const ON_FOOT_FIELD_NAMES = ['startAt', 'distanceM', 'movingTimeS', 'elapsedTimeS', 'omittedParts'];
const GAIN_FIELD_NAMES = [...ELEVATION_FIELD_NAMES, 'isGainStated'];
// Their values in an activity from a list.
const RECORDING_DEFAULTS = {
  track: null,
  trackPolyline: null,
  omittedParts: [],
  hasRestoredParts: false,
  isTruncated: false,
};

/**
 * Returns `isTrackUseful(activity)` for a whole history, whose every track would fill the phone and the
 * account's quota. It holds for recent and long activities, and for those around one of `races`.
 */
export function createTrackFilter({races, nowMs}) {
  const recentStartAt = new Date(nowMs - RECENT_DAY_COUNT * DAY_MS).toISOString();
  // A start's UTC date can be the day before or after the race's local date.
  const raceDates = new Set(
    races.flatMap(({date}) => [-1, 0, 1].map(dayCount => addCalendarDays(date, dayCount))),
  );
  return ({startAt, distanceM, movingTimeS, isRace = false}) =>
    isRace ||
    startAt >= recentStartAt ||
    distanceM >= MIN_LONG_DISTANCE_M ||
    movingTimeS >= MIN_LONG_TIME_S ||
    raceDates.has(startAt.slice(0, 10));
}

/** Whether a file's `fields` cover the same ground as the `stored` activity, which may have been cropped. */
const isSameRecording = (stored, fields) =>
  hasSimilarDistance(stored, fields) ||
  hasSimilarDistance(stored, {distanceM: getRecordedDistanceM(fields)});

/** Whether `fields` go on where the file of `stored` ended, or add the watch's totals to its track. */
function isBetterRecording(stored, fields) {
  if (stored.isTruncated) {
    const storedM = getRecordedDistanceM(stored);
    return fields.trackPolyline
      ? !fields.isTruncated || getRecordedDistanceM(fields) > storedM
      : fields.distanceM > storedM && !hasSimilarDistance(fields, {distanceM: storedM});
  }
  const addsTotals = fields.isGainStated && !stored.isGainStated && !stored.hasRestoredParts;
  return stored.trackPolyline && fields.track && addsTotals && isSameRecording(stored, fields);
}

/** The names of those `fields` that improve on the track and figures of `stored`, the same recording. */
function listMeasuredNames(stored, fields) {
  const includesOmittedParts =
    isListRow(stored) &&
    Math.abs(stored.distanceM - getRecordedDistanceM(fields)) <
      Math.abs(stored.distanceM - fields.distanceM);
  const lacksElevation = stored.isElevationUnknown && !fields.isIndoor && !stored.isIndoor;
  // A stated gain includes the lift that `stored` leaves out.
  const addsStatedGain =
    fields.isGainStated && !stored.isGainStated && !stored.omittedParts?.length;
  const takesElevation =
    !fields.isElevationUnknown &&
    !stored.hasRestoredParts &&
    (includesOmittedParts || lacksElevation || addsStatedGain);
  return [
    ...['track', 'trackPolyline'].filter(name => fields[name] && !stored[name]),
    ...(includesOmittedParts ? ON_FOOT_FIELD_NAMES : []),
    ...(takesElevation ? GAIN_FIELD_NAMES : []),
  ];
}

/** Those `fields` of a second import that improve on the `stored` activity. The runner's edits stay. */
export function selectImprovedFields(stored, fields) {
  const names = ['name', 'deviceName', 'averageHeartRateBpm', 'isRace'].filter(
    name => fields[name] && !stored[name],
  );
  if (fields.isKindStated && !stored.isKindStated) names.push('kind', 'isKindStated');
  if (fields.isIndoor && isListRow(stored)) names.push('isIndoor');
  const measured = {...stored, ...stored.recordedValues};
  if (isBetterRecording(measured, fields)) {
    names.push(...Object.keys(RECORDING_DEFAULTS), ...ON_FOOT_FIELD_NAMES, ...GAIN_FIELD_NAMES);
    if (fields.averageHeartRateBpm) names.push('averageHeartRateBpm');
  } else if (isSameRecording(measured, fields)) names.push(...listMeasuredNames(measured, fields));
  return pickFields(
    {...RECORDING_DEFAULTS, ...fields},
    names.filter(name => !Object.hasOwn(stored.edits ?? {}, name)),
  );
}
