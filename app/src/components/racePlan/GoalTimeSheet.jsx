import {RACE_PLAN_LIMITS, isGoalTimePlausible, listGoalTimes, reviseGoals} from '@ridgepace/shared';
import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {useRacePlanActions} from '../../data/racePlan/useRacePlanActions.js';
import {usePlanRecord} from '../../data/racePlan/useRacePlanRecords.js';
import {describeOdds} from '../../i18n/describeOdds.js';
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

const FIELD_NAMES = ['first', 'second', 'third'];

function GoalField({control, name, schema, planning: {times, schedules}}) {
  const {t} = useTranslation();
  const goalS = schema.safeParse(useWatch({control, name})).data;
  const odds =
    goalS &&
    schedules &&
    describeOdds(times.finishEstimate, goalS, schedules.scheduleGoal(goalS).extraStopS);
  return (
    <FormDurationField
      control={control}
      name={name}
      label={t(`racePlan.goal.fields.${name}`)}
      hint={odds ?? t('racePlan.goal.hint')}
      parts={['hours', 'minutes']}
    />
  );
}

export function GoalTimeSheet({planning, onClose}) {
  const {race, times} = planning;
  const {finishEstimate} = times;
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
  const mapFields = getValue =>
    Object.fromEntries(FIELD_NAMES.map((name, index) => [name, getValue(index)]));
  const form = useRecordForm({
    type: 'racePlan',
    record: {...usePlanRecord(race.id), id: race.id},
    buildValues: ({record}) =>
      mapFields(index => formatDurationInput(listGoalTimes(record)[index])),
    createSchema: ({record}) =>
      z
        .object(mapFields(() => goalSchema))
        .transform(values => reviseGoals(record, Object.values(values))),
  });
  const savedTimesS = listGoalTimes(form.record);
  const [fieldCount, setFieldCount] = useState(Math.max(1, savedTimesS.length));
  const [removeGoals, isRemoving] = useAction(async () => {
    await savePlanFields({goalS: null, otherGoalsS: []});
    onClose();
  });

  async function saveGoals(changes, fields) {
    const consequence = t('racePlan.goal.consequence');
    for (const finishS of listGoalTimes(fields).filter(timeS => !savedTimesS.includes(timeS))) {
      const isConfirmed = await confirmPlausibility({
        race,
        result: {finishS},
        times,
        formatPace,
        consequence,
      });
      if (!isConfirmed) return false;
    }
    return savePlanFields(changes);
  }

  return (
    <EditorSheet form={form} title={t('racePlan.goal.title')} onSave={saveGoals} onClose={onClose}>
      <Text color="textMuted">
        {finishEstimate
          ? t('racePlan.goal.withEstimate', {time: formatFinishTime(finishEstimate.estimatedS)})
          : t('racePlan.goal.withoutEstimate')}
      </Text>
      {FIELD_NAMES.slice(0, fieldCount).map(name => (
        <GoalField
          key={name}
          control={form.control}
          name={name}
          schema={goalSchema}
          planning={planning}
        />
      ))}
      {fieldCount < FIELD_NAMES.length && (
        <Button
          isCompact
          variant="muted"
          icon={Plus}
          label={t('racePlan.goal.add')}
          onPress={() => setFieldCount(fieldCount + 1)}
        />
      )}
      {savedTimesS.length > 1 && (
        <Text variant="caption" color="textMuted">
          {t('racePlan.goal.removeHint')}
        </Text>
      )}
      {savedTimesS.length > 0 && (
        <Button
          isCompact
          variant="secondary"
          label={t('racePlan.goal.remove', {count: savedTimesS.length})}
          isPending={isRemoving}
          onPress={removeGoals}
        />
      )}
    </EditorSheet>
  );
}
