import {
  getLinkFields,
  hasMember,
  isSameValue,
  listLinkedIds,
  listOtherParts,
  suggestRecordings,
} from '@ridgepace/shared';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {useWatch} from 'react-hook-form';
import {formatDurationInput} from '../../components/index.js';
import {useActivities, useActivity} from '../../data/activities/useActivities.js';
import {useFileImport} from '../../data/sources/files/useFileImport.js';
import {getRecordedValues, hasOwnTimes, readDnfDistanceM} from './resultForm.js';

const EMPTY_TIME = formatDurationInput(null);

const isEmptyValue = value => Object.values(value).join('').trim() === '';
const joinIds = activities => activities.map(activity => activity.id).join();

/** Calls `handleChange` when `key` changes, and not for its first value. */
function useChangeEffect(key, handleChange) {
  const previousKeyRef = useRef(key);
  const onChange = useEffectEvent(handleChange);
  useEffect(() => {
    if (previousKeyRef.current !== key) onChange();
    previousKeyRef.current = key;
  }, [key]);
}

/** The ids of the activities in the files that were imported last, if that was while this form was open. */
function useImportedIds() {
  const {outcomes, progress} = useFileImport();
  const [earlierOutcomes] = useState(outcomes);
  return progress || outcomes === earlierOutcomes
    ? []
    : outcomes.flatMap(outcome => outcome.activityId ?? []);
}

/**
 * Links the recordings of a result `form`: those that the runner chooses or imports, or else those that fit the
 * distance. They fill in the time and distance unless these are typed, or those of the `offer` stand.
 */
export function useRecordingLink({form, race, candidates, offer}) {
  const {control, getValues, setValue, formState, units} = form;
  const values = useWatch({control});
  const activities = useActivities();
  const findActivities = ids => [
    ...new Set(ids.flatMap(id => activities.find(activity => hasMember(activity, id)) ?? [])),
  ];
  const linked = useActivity(values.activityId) ? findActivities(listLinkedIds(values)) : [];
  const imported = findActivities(useImportedIds());
  const distanceM =
    values.outcome === 'dnf' ? readDnfDistanceM(values.distance, race, units) : race.distanceM;
  const suggested = distanceM ? suggestRecordings(race, candidates, distanceM) : [];
  const recordedValues = getRecordedValues(linked, {race, units, outcome: values.outcome});
  const isTimedByOffer = hasOwnTimes(offer, linked, race);
  // `isSuggested` holds while the link follows the typed distance, and `filled` what the link has filled in.
  const linkRef = useRef({isSuggested: !values.activityId, filled: recordedValues});
  const setOptions = {shouldDirty: true, shouldValidate: formState.isSubmitted};

  function linkRecordings(recordings, isSuggested = false) {
    linkRef.current.isSuggested = isSuggested;
    for (const [name, value] of Object.entries(getLinkFields(recordings)))
      setValue(name, value, setOptions);
  }

  function selectImported() {
    if (suggested.some(activity => imported.includes(activity))) return suggested;
    const best =
      candidates.find(activity => imported.includes(activity)) ??
      (imported.length === 1 && imported[0]);
    if (!best || linked.includes(best)) return [];
    const isOtherPart =
      linked.length > 0 && listOtherParts(race, linked[0], candidates).includes(best);
    return isOtherPart ? [...linked, best] : [best];
  }

  // The saved time of a finish is not that of a DNF, nor the reverse.
  useChangeEffect(values.outcome, () => {
    const {outcome: savedOutcome, time: savedTime} = formState.defaultValues;
    if (offer || isSameValue(savedTime, linkRef.current.filled.time)) return;
    const [from, to] =
      values.outcome === savedOutcome ? [EMPTY_TIME, savedTime] : [savedTime, EMPTY_TIME];
    if (isSameValue(getValues('time'), from)) setValue('time', to, setOptions);
  });
  useChangeEffect(joinIds(suggested), () => {
    if (linkRef.current.isSuggested) linkRecordings(suggested, true);
  });
  useChangeEffect(joinIds(imported), () => {
    const recordings = selectImported();
    if (recordings.length > 0) linkRecordings(recordings);
  });
  useChangeEffect(JSON.stringify(recordedValues), () => {
    for (const [name, value] of isTimedByOffer ? [] : Object.entries(recordedValues)) {
      // The distance that a suggestion follows is the runner's own.
      if (name === 'distance' && linkRef.current.isSuggested && values.outcome === 'dnf') continue;
      const current = getValues(name);
      const isUnlinkedByRunner = linked.length === 0 && !linkRef.current.isSuggested;
      const untypedValues = [linkRef.current.filled[name], offer && formState.defaultValues[name]];
      const isUntyped =
        isEmptyValue(current) || untypedValues.some(other => isSameValue(current, other));
      if (!isUnlinkedByRunner && isUntyped) setValue(name, value, setOptions);
    }
    linkRef.current.filled = recordedValues;
  });

  return {
    linked,
    isTimeRecorded: !isEmptyValue(values.time) && isSameValue(values.time, recordedValues.time),
    isPartial: !isTimedByOffer && linked.length > 0 && isEmptyValue(recordedValues.time),
    chooseRecordings(recordings) {
      if (recordings.length === 0 && suggested.length > 0)
        setValue('declinedActivityId', suggested[0].id, setOptions);
      linkRecordings(recordings);
    },
  };
}
