import {MAX_MENTAL_NOTE_LENGTH, RACE_LIMITS} from '@ridgepace/shared';
import Trash2 from 'lucide-react-native/icons/trash-2';
import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {useMentalEntryActions} from '../../data/mental/useMentalLog.js';
import {useToday} from '../../data/useClock.js';
import {
  Button,
  FormDateTimeField,
  FormTextField,
  IconButton,
  Row,
  Sheet,
  confirmDeletion,
  createTextSchema,
  useAction,
  useRecordForm,
} from '../index.js';
import {RaceLinkField} from './RaceLinkField.jsx';
import {RatingField} from './RatingField.jsx';
import {RATING_SCALES} from './ratingScales.js';

function createEntrySchema(t, lastDate) {
  const ratingSchema = z.number(t('mental.form.ratingRequired'));
  return z.object({
    date: z.iso
      .date(t('mental.form.dateRequired'))
      .refine(date => date >= RACE_LIMITS.minDate, t('mental.form.dateTooEarly'))
      .refine(date => date <= lastDate, t('mental.form.dateInFuture')),
    mood: ratingSchema,
    confidence: ratingSchema,
    note: createTextSchema({maximum: MAX_MENTAL_NOTE_LENGTH, isOptional: true}).transform(
      note => note ?? '',
    ),
    raceId: z.string().nullable(),
  });
}

/** Edits `entry`. An entry without an `id` is new, and may preset `race`. */
export function MentalEntrySheet({entry, onClose}) {
  const {t} = useTranslation();
  const today = useToday();
  const {saveEntry, deleteEntry} = useMentalEntryActions();
  const {id, date = today, mood = null, confidence = null, note = '', race} = entry;
  const values = {date, mood, confidence, note, raceId: race?.id ?? null};
  const {control, handleSubmit, formState} = useRecordForm({
    type: 'mentalEntry',
    record: {id, ...values},
    buildValues: () => values,
    // An entry saved in a time zone further east can be dated tomorrow.
    createSchema: ({record}) => createEntrySchema(t, record.date > today ? record.date : today),
  });
  const [scrollView, setScrollView] = useState(null);
  const noteLength = useWatch({control, name: 'note'}).length;

  const [submitEntry, isSaving] = useAction(
    handleSubmit(
      async changes => {
        await saveEntry(id, changes);
        onClose();
      },
      // A rating cannot take the focus, which is what scrolls a text field's error into view.
      errors => (errors.mood || errors.confidence) && scrollView.scrollTo({y: 0}),
    ),
  );
  const [confirmAndDelete] = useAction(async () => {
    const isConfirmed = await confirmDeletion({
      title: t('mental.deletion.title'),
      message: t('mental.deletion.message'),
    });
    if (!isConfirmed) return;
    await deleteEntry(id);
    onClose();
  });

  return (
    <Sheet
      label={t('mental.title')}
      title={t(id ? 'mental.form.editTitle' : 'mental.form.addTitle')}
      scrollRef={setScrollView}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
      footer={
        <Row gap="sm">
          {id && (
            <IconButton
              icon={Trash2}
              variant="danger"
              size={56}
              label={t('mental.deletion.action')}
              onPress={confirmAndDelete}
            />
          )}
          <Button
            label={t('mental.form.save')}
            isPending={isSaving}
            style={{flex: 1}}
            onPress={submitEntry}
          />
        </Row>
      }
    >
      {RATING_SCALES.map(({name}) => (
        <RatingField key={name} control={control} name={name} />
      ))}
      <FormTextField
        multiline
        control={control}
        name="note"
        label={t('mental.form.note')}
        placeholder={t('mental.form.notePlaceholder')}
        hint={t('mental.form.noteLength', {length: noteLength, maximum: MAX_MENTAL_NOTE_LENGTH})}
      />
      <FormDateTimeField control={control} name="date" mode="date" label={t('mental.form.date')} />
      <RaceLinkField control={control} />
    </Sheet>
  );
}
