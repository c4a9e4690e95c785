import {zodResolver} from '@hookform/resolvers/zod';
import {pickFields, selectChangedFields} from '@ridgepace/shared';
import {useRef, useState} from 'react';
import {useForm} from 'react-hook-form';
import {usePinnedUnits} from '../../data/profile/useUnits.jsx';
import {useRecord} from '../../data/useRecords.js';

/**
 * react-hook-form for a `record` of `type`; it is absent or partial if it is new. `buildValues` returns
 * the form's initial values, and `createSchema` the schema that turns them into record fields. Both receive
 * `{record, units}` as they were when the form opened, because a sync can change either.
 *
 * `handleSubmit(onValid, onInvalid)` calls `onValid(changes, fields)`. `changes` is what must be saved:
 * only those `fields` that the runner changed, so that another phone's edits stay. `currentId` names
 * the record that has replaced `record` since the form opened, if its type allows that.
 */
export function useRecordForm({type, record, currentId, buildValues, createSchema}) {
  const [opening] = useState({record, units: usePinnedUnits()});
  const [defaultValues] = useState(() => buildValues(opening));
  const currentRecord = useRecord(type, currentId ?? opening.record?.id);
  const form = useForm({
    defaultValues,
    resolver: (...parameters) => zodResolver(createSchema(opening))(...parameters),
  });
  // A form that stays open after saving must also save the return of a field to its opening value.
  const submittedNamesRef = useRef([]);

  function selectChanges(fields) {
    const changes = {
      ...pickFields(fields, submittedNamesRef.current),
      ...selectChangedFields(type, {fields, initialRecord: opening.record, currentRecord}),
    };
    submittedNamesRef.current = Object.keys(changes);
    return changes;
  }

  return {
    ...form,
    ...opening,
    handleSubmit: (onValid, onInvalid) =>
      form.handleSubmit(fields => onValid(selectChanges(fields), fields), onInvalid),
  };
}
