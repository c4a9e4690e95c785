import {useNavigation} from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../data/contexts.js';
import {useIsRunLive} from '../../data/live/recorder/useRecording.js';
import {
  useRunActions,
  useStrengthActions,
  useStrengthWorkout,
} from '../../data/live/workouts/useWorkouts.js';
import {getSlotId} from '../../data/training/planSessionIds.js';
import {getWorkoutName} from '../../i18n/describePlanSession.js';
import {Button, useAction} from '../index.js';
import {startOrPromptForLocation} from '../recording/promptForLocation.js';

/** Starts the planned `planSession`, or a free run without one. `onStart` is called before its screen opens. */
export function StartWorkoutButton({planSession, onStart, ...buttonProps}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {linking} = useServices();
  const {startRun} = useRunActions();
  const {startWorkout} = useStrengthActions();
  const sessionId = planSession?.id ?? null;
  const isStrength = planSession?.kind === 'strength';
  const isRunLive = useIsRunLive(sessionId);
  const isLive = getSlotId(useStrengthWorkout()?.sessionId) === getSlotId(sessionId) || isRunLive;

  const [openWorkout, isPending] = useAction(async () => {
    const name = planSession ? getWorkoutName(planSession) : t('workouts.run.free');
    const startSession = () => (isStrength ? startWorkout : startRun)({planSession, name});
    if (!isLive && !(await startOrPromptForLocation(startSession, linking))) return;
    onStart?.();
    navigation.navigate(isStrength ? 'LiveStrength' : 'LiveRun', {sessionId});
  });

  return (
    <Button
      icon={Play}
      label={t(planSession ? 'workouts.start' : 'workouts.startFree')}
      isPending={isPending}
      onPress={openWorkout}
      {...buttonProps}
      {...(isLive && {label: t('workouts.open')})}
    />
  );
}
