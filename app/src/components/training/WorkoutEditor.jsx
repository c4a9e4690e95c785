import {roundToMultiple} from '@ridgepace/shared';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {useEffect} from 'react';
import {useFormState} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useTrainingActions} from '../../data/training/useTraining.js';
import {describePlanSessionTargets} from '../../i18n/describePlanSession.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';
import {Button, Text, confirmDeletion, useAction, useRecordForm} from '../index.js';
import {
  WorkoutTargetFields,
  buildTargetValues,
  createTargetsSchema,
} from './WorkoutTargetFields.jsx';

const buildValues = ({record, units}) =>
  buildTargetValues({durationS: record.editedDurationS, elevGainM: record.editedElevGainM}, units);

const createSchema = ({record, units}) =>
  createTargetsSchema({units, exactGainM: record.editedElevGainM}).transform(
    ({durationS, elevGainM}) => ({
      editedDurationS: durationS,
      // Null would mean the plan's gain.
      editedElevGainM: elevGainM ?? (record.editedElevGainM && 0),
    }),
  );

/** The content of the workout's sheet while it is edited, because iOS cannot replace one sheet with another. */
export function WorkoutEditor({planSession, onDirtyChange, onClose}) {
  const {t} = useTranslation();
  const formatters = useUnitFormatters();
  const {saveSessionTargets, deletePlanSession} = useTrainingActions();
  const {id, isOwn, prescribed, targetDurationS, targetElevGainM} = planSession;
  const form = useRecordForm({
    type: 'planSession',
    record: {
      id,
      editedDurationS: roundToMultiple(targetDurationS, 60),
      editedElevGainM: targetElevGainM,
    },
    currentId: id,
    buildValues,
    createSchema,
  });
  const [restoreTargets] = useAction(async () => {
    await saveSessionTargets(id, {editedDurationS: null, editedElevGainM: null});
    onClose();
  });
  const [deleteWorkout] = useAction(async () => {
    if (await confirmDeletion({title: t('training.edit.deleteTitle')})) await deletePlanSession(id);
  });

  const [saveTargets, isSaving] = useAction(() =>
    form.handleSubmit(async changes => {
      if (Object.keys(changes).length > 0) await saveSessionTargets(id, changes);
      onClose();
    })(),
  );
  const {isDirty} = useFormState({control: form.control});
  useEffect(() => onDirtyChange(isDirty), [onDirtyChange, isDirty]);

  return (
    <>
      <WorkoutTargetFields control={form.control} isStrength={planSession.kind === 'strength'} />
      {!isOwn && (
        <Text variant="caption" color="textMuted">
          {t('training.edit.prescribed', {
            targets: describePlanSessionTargets({...planSession, ...prescribed}, formatters),
          })}
        </Text>
      )}
      <Button label={t('common.save')} isPending={isSaving} onPress={saveTargets} />
      {isOwn && (
        <Button
          variant="danger"
          icon={Trash}
          label={t('training.edit.delete')}
          onPress={deleteWorkout}
        />
      )}
      {prescribed && !isOwn && (
        <Button
          variant="secondary"
          icon={Undo2}
          label={t('training.edit.restore')}
          onPress={restoreTargets}
        />
      )}
    </>
  );
}
