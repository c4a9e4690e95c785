import {DAY_MS, HOUR_S, addCalendarDays} from '../core/index.js';
import {pickFields} from '../../schemas/recordFields.js';
import {ELEVATION_FIELD_NAMES} from './activityEdits.js';
import {hasSimilarDistance} from './matchActivities.js';
import {getRecordedDistanceM} from './mergeActivities.js';

const RECENT_DAY_COUNT = 182;
const MIN_LONG_DISTANCE_M = 30_000;
const MIN_LONG_TIME_S = 4 * HOUR_S;
const ON_FOOT_FIELD_NAMES = ['startAt', 'distanceM', 'movingTimeS', 'elapsedTimeS', 'omittedParts'];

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
export const isSameRecording = (stored, fields) =>
  hasSimilarDistance(stored, fields) ||
  hasSimilarDistance(stored, {distanceM: getRecordedDistanceM(fields)});

/** The names of the file's `fields` that improve on the figures of `stored`, which came from a list. */
function listMeasuredNames(stored, fields) {
  const includesOmittedParts =
    Math.abs(stored.distanceM - getRecordedDistanceM(fields)) <
    Math.abs(stored.distanceM - fields.distanceM);
  const lacksElevation = stored.isElevationUnknown && !fields.isIndoor;
  const takesElevation = !fields.isElevationUnknown && (includesOmittedParts || lacksElevation);
  return [
    'trackPolyline',
    ...(includesOmittedParts ? ON_FOOT_FIELD_NAMES : []),
    ...(takesElevation ? [...ELEVATION_FIELD_NAMES, 'isGainStated'] : []),
  ];
}

/** Those `fields` of a second import of the `stored` activity that it lacks. The runner's edits stay. */
export function selectMissingFields(stored, fields) {
  const isFromList = !stored.track && !stored.trackPolyline;
  const names = [
    'name',
    'deviceName',
    'averageHeartRateBpm',
    'isRace',
    ...(isFromList ? ['isIndoor'] : []),
  ].filter(name => fields[name] && !stored[name]);
  // The same file again must not undo an edit from before edits were marked.
  const isOtherSource = isFromList || !fields.trackPolyline;
  if (isOtherSource && fields.isKindStated && !stored.isKindStated)
    names.push('kind', 'isKindStated');
  if (isFromList && fields.trackPolyline && isSameRecording(stored, fields))
    names.push(...listMeasuredNames(stored, fields));
  return pickFields(
    fields,
    names.filter(name => !Object.hasOwn(stored.edits ?? {}, name)),
  );
}
