import {RACE_PLAN_LIMITS, isGoalTimePlausible} from '@ridgepace/shared';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {useRacePlanActions} from '../../data/racePlan/useRacePlanActions.js';
import {formatFinishTime} from '../../i18n/racePlan/timeLabels.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';
import {EditorSheet} from '../form/EditorSheet.jsx';
import {
  Button,
  FormDurationField,
  Text,
  createDurationSchema,
  formatDurationInput,
  useAction,
  useRecordForm,
} from '../index.js';
import {confirmPlausibility} from '../races/confirmPlausibility.js';

export function GoalTimeSheet({race, times, onClose}) {
  const {goalS, finishEstimate} = times;
  const {t} = useTranslation();
  const {formatPace} = useUnitFormatters();
  const {savePlanFields} = useRacePlanActions(race.id);
  const goalSchema = createDurationSchema({
    maximumS: RACE_PLAN_LIMITS.maxDurationS,
    isOptional: true,
  }).refine(
    durationS => durationS === null || isGoalTimePlausible(race, durationS),
    t('racePlan.goal.implausible'),
  );
  const form = useRecordForm({
    type: 'racePlan',
    record: {id: race.id, goalS},
    buildValues: () => ({goalS: formatDurationInput(goalS)}),
    createSchema: () => z.object({goalS: goalSchema}),
  });
  const [removeGoal, isRemoving] = useAction(async () => {
    await savePlanFields({goalS: null});
    onClose();
  });

  async function saveGoal(changes, {goalS: finishS}) {
    const consequence = t('racePlan.goal.consequence');
    const isConfirmed =
      finishS === null ||
      (await confirmPlausibility({race, result: {finishS}, times, formatPace, consequence}));
    return isConfirmed && savePlanFields(changes);
  }

  return (
    <EditorSheet form={form} title={t('racePlan.goal.title')} onSave={saveGoal} onClose={onClose}>
      <Text color="textMuted">
        {finishEstimate
          ? t('racePlan.goal.withEstimate', {time: formatFinishTime(finishEstimate.estimatedS)})
          : t('racePlan.goal.withoutEstimate')}
      </Text>
      <FormDurationField
        control={form.control}
        name="goalS"
        label={t('racePlan.goal.title')}
        hint={t('racePlan.goal.hint')}
        parts={['hours', 'minutes']}
      />
      {goalS !== null && (
        <Button
          isCompact
          variant="secondary"
          label={t('racePlan.goal.remove')}
          isPending={isRemoving}
          onPress={removeGoal}
        />
      )}
    </EditorSheet>
  );
}
