import {listLinkedIds} from '@ridgepace/shared';
import Trash from 'lucide-react-native/icons/trash-2';
import {useTranslation} from 'react-i18next';
import {useActivityActions} from '../../data/activities/useActivityActions.js';
import {useRaceResults} from '../../data/prediction/useRaceResults.js';
import {getActivityTitle} from '../../i18n/describeActivity.js';
import {Button, confirmDeletion, showToast, useAction} from '../index.js';

/** Deletes `members` of `activity` after asking, then calls `onDeleted`. */
export function DeleteActivityButton({activity, members, onDeleted}) {
  const {t} = useTranslation();
  const {deleteActivities} = useActivityActions();
  const hasOtherCopies = members.length < activity.members.length;
  const raceName = useRaceResults().find(result =>
    members.some(({id}) => listLinkedIds(result).includes(id)),
  )?.race.name;
  const lastCopyKey = raceName ? 'activities.delete.raceMessage' : 'activities.delete.message';

  const [handlePress, isPending] = useAction(async () => {
    const isConfirmed = await confirmDeletion({
      title: t('activities.delete.title', {name: getActivityTitle(members[0])}),
      message: t(hasOtherCopies ? 'activities.delete.copyMessage' : lastCopyKey, {raceName}),
    });
    if (!isConfirmed) return;
    await deleteActivities(members);
    showToast(t('activities.delete.done'));
    onDeleted();
  });

  return (
    <Button
      variant="danger"
      icon={Trash}
      label={t('activities.delete.action')}
      isPending={isPending}
      onPress={handlePress}
    />
  );
}
