import {zodResolver} from '@hookform/resolvers/zod';
import {selectChangedFields} from '@ridgepace/shared';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {usePinnedUnits} from '../../data/profile/useUnits.jsx';
import {useRecord} from '../../data/useRecords.js';

/**
 * react-hook-form for a `record` of `type`; it is absent or partial if it is new. `buildValues` returns
 * the form's initial values, and `createSchema` the schema that turns them into record fields. Both receive
 * `{record, units}` as they were when the form opened, because a sync can change either.
 *
 * `handleSubmit(onValid, onInvalid)` calls `onValid(changes, fields)`. `changes` is what must be saved:
 * only those `fields` that the runner changed, so that another phone's edits stay.
 */
export function useRecordForm({type, record, buildValues, createSchema}) {
  const [opening] = useState({record, units: usePinnedUnits()});
  const [defaultValues] = useState(() => buildValues(opening));
  const currentRecord = useRecord(type, opening.record?.id);
  const form = useForm({
    defaultValues,
    resolver: (...parameters) => zodResolver(createSchema(opening))(...parameters),
  });
  const selectChanges = fields =>
    selectChangedFields(type, {fields, initialRecord: opening.record, currentRecord});
  return {
    ...form,
    ...opening,
    handleSubmit: (onValid, onInvalid) =>
      form.handleSubmit(fields => onValid(selectChanges(fields), fields), onInvalid),
  };
}
