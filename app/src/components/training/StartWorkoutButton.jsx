import {useNavigation} from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../data/contexts.js';
import {useIsRunLive} from '../../data/recording/useRecording.js';
import {
  useRunActions,
  useStrengthActions,
  useStrengthWorkout,
} from '../../data/workouts/useWorkouts.js';
import {getWorkoutName} from '../../i18n/describeSession.js';
import {Button, useAction} from '../index.js';
import {startOrPromptForLocation} from '../recording/promptForLocation.js';

/** Starts the planned `session`, or a free run without one. `onStart` is called before its screen opens. */
export function StartWorkoutButton({session, onStart, ...buttonProps}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {linking} = useServices();
  const {startRun} = useRunActions();
  const {startWorkout} = useStrengthActions();
  const sessionId = session?.id ?? null;
  const isStrength = session?.kind === 'strength';
  const isRunLive = useIsRunLive(sessionId);
  const isLive = useStrengthWorkout()?.sessionId === sessionId || isRunLive;

  const [openWorkout, isPending] = useAction(async () => {
    const name = session ? getWorkoutName(session) : t('workouts.run.free');
    const startSession = () => (isStrength ? startWorkout : startRun)({session, name});
    if (!isLive && !(await startOrPromptForLocation(startSession, linking))) return;
    onStart?.();
    navigation.navigate(isStrength ? 'LiveStrength' : 'LiveRun', {sessionId});
  });

  return (
    <Button
      icon={Play}
      label={t(session ? 'workouts.start' : 'workouts.startFree')}
      isPending={isPending}
      onPress={openWorkout}
      {...buttonProps}
      {...(isLive && {label: t('workouts.open')})}
    />
  );
}
