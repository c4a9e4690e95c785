import {zodResolver} from '@hookform/resolvers/zod';
import {RACE_PLAN_LIMITS} from '@ridgepace/shared';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {
  Button,
  EditorSheet,
  FormTextField,
  Text,
  createTextSchema,
  useAction,
} from '../../components/index.js';
import {usePassageCorrection} from '../../data/results/usePassageCorrection.js';

const NOTE_SCHEMA = z.object({
  text: createTextSchema({maximum: RACE_PLAN_LIMITS.maxNoteLength, isOptional: true}),
});

export const joinNotes = leg => leg.notes.map(note => note.text).join('\n');

/** Edits the note on a `leg` of `useLegNotes`. An empty text deletes it. `onEditTimes` is optional. */
export function LegNoteSheet({raceId, leg, title, onSave, onEditTimes, onClose}) {
  const {t} = useTranslation();
  const form = useForm({defaultValues: {text: joinNotes(leg)}, resolver: zodResolver(NOTE_SCHEMA)});
  const {isDirty} = form.formState;
  const {saveTimes} = usePassageCorrection(raceId, leg.id);
  const [removeTimes] = useAction(() => saveTimes({arrivalMs: null, departureMs: null}));
  const sourceKey = leg.isEstimated ? 'estimated' : leg.source;

  async function saveNote({text}) {
    if (isDirty) await onSave(leg, text);
  }

  const [saveAndEditTimes] = useAction(
    form.handleSubmit(async values => {
      await saveNote(values);
      onEditTimes();
    }),
  );

  return (
    <EditorSheet
      form={form}
      label={t('analysis.notes.title')}
      title={title}
      onSave={saveNote}
      onClose={onClose}
    >
      <FormTextField
        multiline
        control={form.control}
        name="text"
        label={t('analysis.notes.label')}
        hint={t('analysis.notes.hint')}
      />
      {sourceKey && (
        <Text variant="caption" color="textMuted">
          {t(`analysis.stations.sources.${sourceKey}`)}
        </Text>
      )}
      {onEditTimes && (
        <Button
          isCompact
          variant="secondary"
          label={t('analysis.stations.editTimes')}
          onPress={saveAndEditTimes}
        />
      )}
      {leg.source === 'correction' && (
        <Button variant="link" label={t('analysis.stations.removeTimes')} onPress={removeTimes} />
      )}
    </EditorSheet>
  );
}
