import {useTranslation} from 'react-i18next';
import {useRaceActions} from '../../data/races/useRaceActions.js';
import {confirmDeletion, showToast, useAction} from '../index.js';

const MESSAGE_KEYS = {planned: 'planned', live: 'live', finished: 'completed', dnf: 'completed'};

/** Returns a function that deletes `{race, status}` after a confirmation, then calls `onDeleted`. */
export function useDeleteRace(onDeleted) {
  const {t} = useTranslation();
  const {deleteRace} = useRaceActions();
  const [confirmAndDelete] = useAction(async ({race, status}) => {
    const isConfirmed = await confirmDeletion({
      title: t('races.delete.title', {name: race.name}),
      message: t(`races.delete.messages.${MESSAGE_KEYS[status]}`),
    });
    if (!isConfirmed) return;
    await deleteRace(race.id);
    onDeleted?.();
    showToast(t('races.delete.done'));
  });
  return confirmAndDelete;
}
