import {useTranslation} from 'react-i18next';
import {showToast, useAction, useScreenExit} from '../../components/index.js';

/** Returns `[saveWorkout, isSaving]`. `stopWorkout` resolves to the id of the activity, which then opens. */
export function useWorkoutSave(stopWorkout) {
  const {t} = useTranslation();
  const exit = useScreenExit();
  return useAction(async typedTotals => {
    const activityId = await stopWorkout(typedTotals);
    showToast(t('workouts.saved'));
    exit.replace('ActivityDetail', {activityId});
  });
}
