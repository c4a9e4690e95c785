import {isOwnActivity, listSeparateIds} from '@ridgepace/shared';
import {useTranslation} from 'react-i18next';
import {DeleteActivityButton} from '../../components/activities/DeleteActivityButton.jsx';
import {
  Button,
  Screen,
  requestConfirmation,
  showToast,
  useAction,
  useDiscardGuard,
  useRecordForm,
  useScreenExit,
} from '../../components/index.js';
import {MissingActivityScreen} from '../../components/MissingRecordScreens.jsx';
import {useActivityLookup} from '../../data/activities/useActivities.js';
import {useActivityActions} from '../../data/activities/useActivityActions.js';
import {useServices} from '../../data/contexts.js';
import {formatActivityStart, getActivityTitle} from '../../i18n/describeActivity.js';
import {ActivityFormFields} from './ActivityFormFields.jsx';
import {buildActivityFormValues, createActivityFormSchema} from './activityFormSchema.js';

/** Edits the merged `activity`, or its member `copy`. Both are absent for a new activity. */
function ActivityForm({activity, copy}) {
  const exit = useScreenExit();
  const {t} = useTranslation();
  const {clock} = useServices();
  const {saveActivity, findCoincidingActivity} = useActivityActions();
  const {control, handleSubmit, formState, record} = useRecordForm({
    type: 'activity',
    record: copy ?? activity,
    buildValues: opening => buildActivityFormValues({...opening, nowMs: clock.getNowMs()}),
    createSchema: opening => createActivityFormSchema({...opening, clock}),
  });
  const allowLeaving = useDiscardGuard(formState.isDirty);

  async function confirmMerge(fields) {
    const knownIds = activity
      ? [...activity.members.map(member => member.id), ...listSeparateIds(activity)]
      : [];
    const other = await findCoincidingActivity(fields, knownIds);
    if (!other) return true;
    return requestConfirmation({
      title: t('activities.form.overlap.title'),
      message: t('activities.form.overlap.message', {
        name: getActivityTitle(other),
        start: formatActivityStart(other, 'weekdayDayMonth'),
      }),
      confirmLabel: t('activities.form.overlap.confirm'),
      cancelLabel: t('common.discard.cancel'),
    });
  }

  const [submitForm, isSaving] = useAction(
    handleSubmit(async (changes, fields) => {
      if (!(await confirmMerge(fields))) return;
      await saveActivity(changes, record);
      showToast(t('activities.form.saved'));
      allowLeaving();
      exit.goBack();
    }),
  );

  function leaveAfterDeletion() {
    allowLeaving();
    exit.popTo('Tabs', {screen: 'History'});
  }

  return (
    <Screen
      title={t(record ? 'activities.form.editTitle' : 'activities.form.addTitle')}
      footer={
        <Button label={t('activities.form.save')} isPending={isSaving} onPress={submitForm} />
      }
    >
      <ActivityFormFields control={control} record={record} />
      {copy && (
        <DeleteActivityButton
          activity={activity}
          members={[record]}
          onDeleted={leaveAfterDeletion}
        />
      )}
    </Screen>
  );
}

export function ActivityFormScreen({route}) {
  const activityId = route.params?.activityId;
  const lookup = useActivityLookup(activityId);
  const member = lookup.activity?.members.filter(isOwnActivity).find(({id}) => id === activityId);
  if (activityId && !member) return <MissingActivityScreen lookup={lookup} />;
  return (
    <ActivityForm
      key={activityId}
      activity={lookup.activity}
      copy={route.params?.isCopy ? member : null}
    />
  );
}
