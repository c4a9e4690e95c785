// An edit is stored in the activity's flag as well as in its record, so that it outranks every copy of
// the workout, including one that arrives later.
import {EDITABLE_ACTIVITY_FIELDS, getEditFieldName} from '../../schemas/activities.js';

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

/** `record` with the runner's choices from its `flag`, for `groupActivities`. */
export function applyActivityFlag(record, flag) {
  if (!flag) return record;
  const edits = {};
  for (const name of EDITABLE_ACTIVITY_FIELDS) {
    const edit = flag[getEditFieldName(name)];
    // Any other value in the record is a later edit, by a version that writes only the record.
    if (edit) edits[name] = edit.replacedValues.includes(record[name]) ? edit.value : record[name];
  }
  const {isExcluded, isConfirmed, separateIds} = flag;
  return {...record, isExcluded, isConfirmed, separateIds, edits};
}
