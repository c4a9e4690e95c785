import {
  PLAN_SESSION_KINDS,
  addCalendarDays,
  findPlacementConflict,
  isExcusedSession,
} from '@ridgepace/shared';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {
  EditorSheet,
  FormChoiceField,
  FormDateTimeField,
  IconLabel,
  useRecordForm,
} from '../../components/index.js';
import {
  WorkoutTargetFields,
  buildTargetValues,
  createTargetsSchema,
} from '../../components/training/WorkoutTargetFields.jsx';
import {usePlanState, useTrainingActions} from '../../data/training/useTraining.js';
import {formatDate} from '../../i18n/formatters.js';

const DEFAULT_DURATION_S = 45 * 60;

/** `lastWeek` is the last of the plan's weeks. `onAdd(date)` is called after the workout is saved. */
export function AddWorkoutSheet({initialDate, lastWeek, onAdd, onClose}) {
  const {t} = useTranslation();
  const state = usePlanState();
  const {addPlanSession} = useTrainingActions();
  const lastDate = addCalendarDays(lastWeek.weekStartDate, 6);
  const dateSchema = z
    .string()
    .refine(
      value => value >= state.today && value <= lastDate,
      t('training.add.outsidePlan', {date: formatDate(lastDate, 'medium')}),
    )
    .refine(
      value => !isExcusedSession({isOwn: true, date: value}, state.absences),
      t('training.add.ill'),
    );
  const form = useRecordForm({
    type: 'planSession',
    buildValues: ({units}) => ({
      kind: state.plan.format === 'strength' ? 'strength' : 'easy',
      date: initialDate,
      ...buildTargetValues({durationS: DEFAULT_DURATION_S}, units),
    }),
    createSchema: ({units}) =>
      createTargetsSchema({units, shape: {kind: z.enum(PLAN_SESSION_KINDS), date: dateSchema}}),
  });
  const {control} = form;
  const {kind, date} = useWatch({control});
  const conflict = state.plan && findPlacementConflict(state, {kind, workout: kind}, date);

  async function saveWorkout(workout) {
    await addPlanSession(workout);
    onAdd(workout.date);
  }

  return (
    <EditorSheet
      form={form}
      title={t('training.add.action')}
      submitLabel={t('training.add.submit')}
      onSave={saveWorkout}
      onClose={onClose}
    >
      <FormChoiceField
        control={control}
        name="kind"
        label={t('training.add.kind')}
        options={PLAN_SESSION_KINDS.map(value => ({value, label: t(`training.kinds.${value}`)}))}
      />
      <FormDateTimeField control={control} name="date" mode="date" label={t('training.add.date')} />
      {conflict && (
        <IconLabel
          icon={TriangleAlert}
          color="warning"
          label={t(`training.move.conflicts.${conflict}`)}
        />
      )}
      <WorkoutTargetFields control={control} isStrength={kind === 'strength'} />
    </EditorSheet>
  );
}
