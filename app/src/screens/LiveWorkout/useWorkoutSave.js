import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {showToast, useAction} from '../../components/index.js';

/** Returns `[saveWorkout, isSaving]`. `stopWorkout` resolves to the id of the activity, which then opens. */
export function useWorkoutSave(stopWorkout) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return useAction(async typedTotals => {
    const activityId = await stopWorkout(typedTotals);
    showToast(t('workouts.saved'));
    // After Back during the save, this would replace the tabs.
    if (navigation.isFocused()) navigation.replace('ActivityDetail', {activityId});
  });
}
