import {
  addCalendarDays,
  convertToClockCutoff,
  estimateCutoffS,
  inferCutoffDayOffset,
  listCutoffDayOffsets,
  resolveCutoffS,
} from '@ridgepace/shared';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useCheckpoints} from '../../data/racePlan/useRacePlanRecords.js';
import {formatDate, formatDurationWithUnits} from '../../i18n/formatters.js';
import {ChipGroup, DateTimeField, Field, FormDurationField, SegmentedControl} from '../index.js';

const CUTOFF_KINDS = ['none', 'clock', 'elapsed'];

/** Edits the form's `cutoff`. The day follows the clock time and `distanceM` until the runner picks one. */
export function CutoffFields({form, planning: {race, profile}, savedStation, distanceM}) {
  const {t} = useTranslation();
  const checkpoints = useCheckpoints(race.id);
  const [isDayPicked, setIsDayPicked] = useState(false);
  const {control} = form;
  const {field: kind} = useController({control, name: 'cutoff.kind'});
  const {field: time} = useController({control, name: 'cutoff.time'});
  const {field: day, fieldState} = useController({control, name: 'cutoff.dayOffset'});

  function getExpectedS() {
    const savedS = resolveCutoffS(race, savedStation.cutoff);
    if (savedS > 0) return (savedS * distanceM) / savedStation.distanceM;
    const others = checkpoints.filter(checkpoint => checkpoint.id !== savedStation.id);
    return estimateCutoffS({race, profile, checkpoints: others, distanceM});
  }

  function changeTime(value) {
    time.onChange(value);
    day.onChange(
      isDayPicked
        ? day.value
        : inferCutoffDayOffset({race, time: value, expectedS: getExpectedS()}),
    );
  }

  const followedDistanceRef = useRef(distanceM);
  const updateDay = useEffectEvent(() => time.value && changeTime(time.value));
  useEffect(() => {
    if (followedDistanceRef.current !== distanceM) updateDay();
    followedDistanceRef.current = distanceM;
  }, [distanceM]);

  function changeKind(value) {
    if (value === 'clock' && !time.value)
      changeTime(convertToClockCutoff(race, getExpectedS()).time);
    kind.onChange(value);
  }

  function changeDay(value) {
    setIsDayPicked(true);
    day.onChange(value);
  }

  function describeClockCutoff() {
    const cutoffS = resolveCutoffS(race, {kind: 'clock', dayOffset: day.value, time: time.value});
    return cutoffS > 0
      ? t('racePlan.form.afterStart', {duration: formatDurationWithUnits(cutoffS)})
      : null;
  }

  return (
    <>
      <Field label={t('racePlan.form.cutoff')}>
        <SegmentedControl
          label={t('racePlan.form.cutoff')}
          options={CUTOFF_KINDS.map(value => ({value, label: t(`racePlan.form.kinds.${value}`)}))}
          value={kind.value}
          onChange={changeKind}
        />
      </Field>
      {kind.value === 'elapsed' && (
        <FormDurationField
          control={control}
          name="cutoff.elapsedS"
          label={t('racePlan.form.elapsed')}
          parts={['hours', 'minutes']}
        />
      )}
      {kind.value === 'clock' && (
        <>
          <DateTimeField
            mode="time"
            label={t('racePlan.form.time')}
            value={time.value}
            onChange={changeTime}
          />
          <Field error={fieldState.error?.message} hint={describeClockCutoff()}>
            <ChipGroup
              label={t('racePlan.form.day')}
              options={listCutoffDayOffsets(profile, day.value).map(value => ({
                value,
                label: formatDate(addCalendarDays(race.date, value), 'weekdayDayMonth'),
              }))}
              value={day.value}
              onChange={changeDay}
            />
          </Field>
        </>
      )}
    </>
  );
}
