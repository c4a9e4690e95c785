import {zodResolver} from '@hookform/resolvers/zod';
import {DAY_MS, MINUTE_MS, clampNumber, getRaceTimeMs, getRaceWallClock} from '@ridgepace/shared';
import {useState} from 'react';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {formatRaceTime} from '../../i18n/formatters.js';
import {i18n} from '../../i18n/index.js';
import {Button, EditorSheet, FormDateTimeField, ListGroup, SwitchRow} from '../index.js';

/**
 * The instant from `fromMs` to `toMs` with the race-local `time` that is nearest to `nearMs`, or undefined.
 * The form has no seconds, so an untouched time stays `nearMs`.
 */
function findInstantMs(race, time, {fromMs, toMs, nearMs}) {
  const candidatesMs = [nearMs - DAY_MS, nearMs, nearMs + DAY_MS]
    .map(dayMs => getRaceTimeMs(race, getRaceWallClock(race, dayMs).date, time))
    .filter(timeMs => timeMs > fromMs - MINUTE_MS && timeMs <= toMs)
    .sort((left, right) => Math.abs(left - nearMs) - Math.abs(right - nearMs));
  if (candidatesMs.length === 0) return undefined;
  const isUntouched = getRaceWallClock(race, nearMs).time === time;
  return clampNumber(isUntouched ? nearMs : candidatesMs[0], fromMs, toMs);
}

const createPassageSchema = (race, {fromMs, toMs}, initial) =>
  z
    .object({arrival: z.string(), hasLeft: z.boolean(), departure: z.string()})
    .transform((values, context) => {
      function parseTime(name, earliestMs) {
        const range = {fromMs: earliestMs, toMs, nearMs: initial[`${name}Ms`]};
        const timeMs = findInstantMs(race, values[name], range);
        if (timeMs !== undefined) return timeMs;
        const [from, to] = [earliestMs, toMs].map(boundMs => formatRaceTime(race, boundMs));
        const message = i18n.t('live.passages.outOfRange', {from, to});
        context.addIssue({code: 'custom', path: [name], message});
        return earliestMs;
      }
      const arrivalMs = parseTime('arrival', fromMs);
      return {arrivalMs, departureMs: values.hasLeft ? parseTime('departure', arrivalMs) : null};
    });

/**
 * Edits the `{arrivalMs, departureMs}` of `passage`, which must lie within `bounds`, a `{fromMs, toMs}`.
 * The optional `onReject` withdraws the passage.
 */
export function PassageSheet({
  race,
  title,
  passage,
  bounds,
  suggestedDepartureMs = bounds.toMs,
  departureLabel,
  onSave,
  onReject,
  onClose,
}) {
  const {t} = useTranslation();
  const [initial] = useState(() => ({
    arrivalMs: passage.arrivalMs ?? passage.departureMs ?? bounds.toMs,
    departureMs: passage.departureMs ?? suggestedDepartureMs,
  }));
  const form = useForm({
    defaultValues: {
      arrival: getRaceWallClock(race, initial.arrivalMs).time,
      hasLeft: passage.departureMs !== null,
      departure: getRaceWallClock(race, initial.departureMs).time,
    },
    resolver: zodResolver(createPassageSchema(race, bounds, initial)),
  });
  const {control} = form;
  const {value: hasLeft, onChange: setHasLeft} = useController({control, name: 'hasLeft'}).field;
  const renderTimeField = name => (
    <FormDateTimeField
      control={control}
      name={name}
      mode="time"
      label={t(`live.passages.fields.${name}`)}
    />
  );
  return (
    <EditorSheet form={form} title={title} onSave={times => onSave(times)} onClose={onClose}>
      {renderTimeField('arrival')}
      <ListGroup>
        <SwitchRow
          title={departureLabel ?? t('live.passages.hasLeft')}
          isOn={hasLeft}
          onChange={setHasLeft}
        />
      </ListGroup>
      {hasLeft && renderTimeField('departure')}
      {onReject && (
        <Button isCompact variant="danger" label={t('live.passages.reject')} onPress={onReject} />
      )}
    </EditorSheet>
  );
}
