import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {DAY_MS, getRaceStartMs, getRaceTimeMs, getRaceWallClock} from '@ridgepace/shared';
import {Button, FormDateTimeField, Sheet, Text, useAction} from '../../components/index.js';
import {useLiveRaceActions} from '../../data/live/race/useLiveRace.js';
import {formatRaceTime} from '../../i18n/formatters.js';

const MAX_START_SHIFT_MS = DAY_MS;

export function ActualStartSheet({plan: {race}, recording, outlook, isAtStart, onClose}) {
  const {t} = useTranslation();
  const {clock, setActualStart} = useLiveRaceActions();
  const isPlausible = startMs => Math.abs(startMs - recording.createdMs) <= MAX_START_SHIFT_MS;
  const hasPassage = outlook.stations.some(({source}) => source !== null);
  const {control, handleSubmit, formState} = useForm({
    defaultValues: getRaceWallClock(race, recording.startMs),
    resolver: zodResolver(
      z
        .object({date: z.string(), time: z.string()})
        .refine(({date, time}) => isPlausible(getRaceTimeMs(race, date, time)), {
          path: ['time'],
          message: t('live.actualStart.tooFar', {time: formatRaceTime(race, recording.createdMs)}),
        })
        .refine(
          ({date, time}) => !hasPassage || getRaceTimeMs(race, date, time) <= clock.getNowMs(),
          {
            path: ['time'],
            message: t('live.actualStart.future'),
          },
        ),
    ),
  });
  const {isDirty} = formState;
  const [saveStart, isSaving] = useAction(async startMs => {
    await setActualStart(startMs);
    onClose();
  });
  // The form has no seconds, so an untouched one must not round the start.
  const submitForm = handleSubmit(({date, time}) =>
    isDirty ? saveStart(getRaceTimeMs(race, date, time)) : onClose(),
  );
  const scheduledMs = getRaceStartMs(race);
  const scheduledTime = formatRaceTime(race, scheduledMs);

  return (
    <Sheet
      title={t('live.actualStart.title')}
      hasUnsavedChanges={isDirty}
      footer={<Button label={t('common.save')} isPending={isSaving} onPress={submitForm} />}
      onClose={onClose}
    >
      <Text color="textMuted">{t('live.actualStart.explanation')}</Text>
      <FormDateTimeField
        control={control}
        name="date"
        mode="date"
        label={t('live.actualStart.date')}
      />
      <FormDateTimeField
        control={control}
        name="time"
        mode="time"
        label={t('live.actualStart.time')}
      />
      {isAtStart && (
        <Button
          isCompact
          variant="muted"
          label={t('live.actualStart.now')}
          onPress={() => saveStart(clock.getNowMs())}
        />
      )}
      {isPlausible(scheduledMs) && scheduledTime !== formatRaceTime(race, recording.startMs) && (
        <Button
          isCompact
          variant="muted"
          label={t('live.actualStart.scheduled', {time: scheduledTime})}
          onPress={() => saveStart(scheduledMs)}
        />
      )}
    </Sheet>
  );
}
