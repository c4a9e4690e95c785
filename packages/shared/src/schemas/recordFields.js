// Which fields of a record are written together. Forms, the phone's outbox and the server share these rules.
import {isSameValue} from './common.js';
import {recordTypes} from './recordTypes.js';

/** The fields `names` of `record`, without those that it lacks. */
export const pickFields = (record, names) =>
  Object.fromEntries(
    names.filter(name => Object.hasOwn(record, name)).map(name => [name, record[name]]),
  );

/** `names` and the other members of their `fieldGroups`. */
export function expandFieldGroups(type, names) {
  const groups = recordTypes[type].fieldGroups.filter(group =>
    group.some(name => names.includes(name)),
  );
  return [...new Set([...names, ...groups.flat()])];
}

/** The fields of `source` to write over `target`: `names`, and those of each constraint that they would violate. */
export function selectMergedFields(type, {source, target, names}) {
  const merged = {...target, ...pickFields(source, names)};
  const constrainedNames = recordTypes[type].constraints
    .filter(({isSatisfied}) => isSatisfied(target) && !isSatisfied(merged))
    .flatMap(({fieldNames}) => expandFieldGroups(type, fieldNames));
  return pickFields(source, [...names, ...constrainedNames]);
}

/**
 * The part of a form's `fields` to save: what differs from `initialRecord`, with which the form opened, so
 * that edits which have since reached `currentRecord` stay. Without a `currentRecord` it is every field.
 */
export function selectChangedFields(type, {fields, initialRecord, currentRecord}) {
  if (!currentRecord) return fields;
  const changedNames = Object.keys(fields).filter(
    name => !isSameValue(fields[name], initialRecord?.[name] ?? null),
  );
  return selectMergedFields(type, {
    source: fields,
    target: currentRecord,
    names: expandFieldGroups(type, changedNames),
  });
}
