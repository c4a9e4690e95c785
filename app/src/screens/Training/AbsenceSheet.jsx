import {ABSENCE_REASONS, countCalendarDays} from '@ridgepace/shared';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {
  Button,
  EditorSheet,
  FormChoiceField,
  FormDateTimeField,
  Text,
  useAction,
  useRecordForm,
} from '../../components/index.js';
import {useTrainingActions} from '../../data/training/useTraining.js';
import {i18n} from '../../i18n/index.js';

const MAX_DAY_COUNT = 120;

function createSchema() {
  const describeFault = code => ({
    path: ['toDate'],
    message: i18n.t(`training.absence.faults.${code}`, {count: MAX_DAY_COUNT}),
  });
  return z
    .object({reason: z.enum(ABSENCE_REASONS), fromDate: z.string(), toDate: z.string()})
    .refine(({fromDate, toDate}) => toDate >= fromDate, describeFault('order'))
    .refine(
      ({fromDate, toDate}) => countCalendarDays(fromDate, toDate) < MAX_DAY_COUNT,
      describeFault('length'),
    );
}

/** Edits `absence`, or without its `id` creates it and calls `onAdd(fromDate)`. */
export function AbsenceSheet({absence, onAdd, onClose}) {
  const {t} = useTranslation();
  const {saveAbsence, deleteAbsence} = useTrainingActions();
  const form = useRecordForm({
    type: 'absence',
    record: absence,
    buildValues: ({record: {id, ...values}}) => values,
    createSchema,
  });
  const {control, setValue} = form;
  const {reason, toDate} = useWatch({control});
  const [removeAbsence] = useAction(async () => {
    await deleteAbsence(absence.id);
    onClose();
  });

  async function saveChanges(changes) {
    await saveAbsence({id: absence.id, ...changes});
    if (!absence.id) onAdd(changes.fromDate);
  }

  function changeFromDate(date) {
    setValue('fromDate', date, {shouldDirty: true});
    if (date > toDate) setValue('toDate', date, {shouldDirty: true});
  }

  return (
    <EditorSheet
      form={form}
      title={t('training.absence.action')}
      onSave={saveChanges}
      onClose={onClose}
    >
      <FormChoiceField
        isSegmented
        control={control}
        name="reason"
        label={t('training.absence.reason')}
        options={ABSENCE_REASONS.map(value => ({
          value,
          label: t(`training.absence.reasons.${value}.name`),
        }))}
      />
      <FormDateTimeField
        control={control}
        name="fromDate"
        mode="date"
        label={t('training.absence.from')}
        onChange={changeFromDate}
      />
      <FormDateTimeField
        control={control}
        name="toDate"
        mode="date"
        label={t('training.absence.to')}
      />
      <Text color="textMuted">{t(`training.absence.reasons.${reason}.effect`)}</Text>
      {absence.id && (
        <Button
          variant="secondary"
          icon={Undo2}
          label={t('training.absence.remove')}
          onPress={removeAbsence}
        />
      )}
    </EditorSheet>
  );
}
