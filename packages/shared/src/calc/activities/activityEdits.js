// An edit is stored in the activity's flag as well as in its record, so that it outranks every copy of
// the workout, including one that arrives later.
import {EDITABLE_ACTIVITY_FIELDS, getEditFieldName} from '../../schemas/activities.js';
import {pickFields} from '../../schemas/recordFields.js';
import {buildElevationProfile, sumGainAndLoss} from '../course/elevationProfile.js';
import {measureGainAndLoss} from '../track/trackGain.js';
import {classifyRunKind} from './classifyActivity.js';

// A stored track is rounded to centimetres, which can add or remove a turning point of its profile.
const REMEASUREMENT_TOLERANCE_M = 4;

export const ELEVATION_FIELD_NAMES = [
  'elevGainM',
  'elevLossM',
  'isElevationUnknown',
  'isLossEstimated',
];

/** The names of those `fields` that differ from `original`. The elevation changes as a whole. */
export function listEditedNames(fields, original) {
  const isChanged = name => name in fields && fields[name] !== original[name];
  const hasNewElevation = ELEVATION_FIELD_NAMES.some(isChanged);
  return EDITABLE_ACTIVITY_FIELDS.filter(name =>
    ELEVATION_FIELD_NAMES.includes(name) ? hasNewElevation && name in fields : isChanged(name),
  );
}

/** The flag fields that record `edits`, values by field name, for `record` and its `flag`, if any. */
export function buildEditFields(record, flag, edits) {
  return Object.fromEntries(
    Object.entries(edits).map(([name, value]) => {
      const [firstValue = record[name]] = flag?.[getEditFieldName(name)]?.replacedValues ?? [];
      return [getEditFieldName(name), {value, replacedValues: [firstValue, record[name]]}];
    }),
  );
}

/** The flag fields that withdraw the edits of the fields `names`. */
export const buildClearedEditFields = names =>
  Object.fromEntries(names.map(name => [getEditFieldName(name), null]));

/** The newly measured `fields` of `member`, with the `recordedValues` that tell them from edits. */
export function addRecordedValues({recordedValues, edits = {}}, fields) {
  if (!recordedValues) return fields;
  const names = EDITABLE_ACTIVITY_FIELDS.filter(name => !Object.hasOwn(edits, name));
  return {...fields, recordedValues: {...recordedValues, ...pickFields(fields, names)}};
}

/**
 * The `recordedValues` of a `record` that was stored without them, from its `track`, if that is readable.
 * A name, and a kind that the terrain does not give, cannot be told from an edit and so count as one.
 */
export function deriveRecordedValues(record, track) {
  const values = {...pickFields(record, EDITABLE_ACTIVITY_FIELDS), name: null};
  if (track) {
    const distanceM = track.distancesM.at(-1);
    const isNear = ([name, value]) => Math.abs(value - record[name]) <= REMEASUREMENT_TOLERANCE_M;
    const isRecorded = totals => Object.entries(totals).every(isNear);
    // Version 1.1 had no filter for altitude noise.
    const hasUnfilteredGain =
      track.elevationsM &&
      distanceM >= 1 &&
      isRecorded(sumGainAndLoss(buildElevationProfile(track)));
    const measurements = [{distanceM}, hasUnfilteredGain ? {} : measureGainAndLoss(track)];
    Object.assign(values, ...measurements.filter(totals => !isRecorded(totals)));
  }
  return {...values, kind: classifyRunKind(values)};
}

/** `record` with the runner's `edits`, and their other choices from its `flag`, for `groupActivities`. */
export function applyActivityFlag(record, flag) {
  const recordedValues = record.recordedValues ?? flag?.recordedValues;
  // Version 1.1 writes an edit only into the record.
  const changedNames = recordedValues ? listEditedNames(recordedValues, record) : [];
  if (!flag && changedNames.length === 0) return record;
  const edits = pickFields(record, changedNames);
  for (const name of EDITABLE_ACTIVITY_FIELDS) {
    const edit = flag?.[getEditFieldName(name)];
    if (!edit) continue;
    // Any other value in the record is a later edit by that version.
    const isLatest = [recordedValues?.[name], ...edit.replacedValues].includes(record[name]);
    edits[name] = isLatest ? edit.value : record[name];
  }
  const {isExcluded, isConfirmed, separateIds} = flag ?? {};
  return {...record, isExcluded, isConfirmed, separateIds, recordedValues, edits};
}
