import {useTranslation} from 'react-i18next';
import {Button, ListGroup, Screen} from '../../components/index.js';
import {DiscardRow} from '../../components/recording/DiscardRow.jsx';
import {EndedRecordingState} from '../../components/recording/EndedRecordingState.jsx';
import {useWakeLock} from '../../data/useWakeLock.js';
import {
  useStrengthActions,
  useStrengthCues,
  useStrengthTimer,
  useStrengthWorkout,
} from '../../data/live/workouts/useWorkouts.js';
import {StrengthGuide, StrengthSummary} from './StrengthGuide.jsx';
import {useWorkoutSave} from './useWorkoutSave.js';
import {WorkoutControls} from './WorkoutControls.jsx';

const REFRESH_INTERVAL_MS = 200;

function ActiveStrengthScreen({workout, onSave}) {
  const {t} = useTranslation();
  const {pauseWorkout, resumeWorkout, skipPhase, discardWorkout} = useStrengthActions();
  const timerState = useStrengthTimer(workout, REFRESH_INTERVAL_MS);
  const isComplete = timerState.phase === null;
  const isPaused = workout.pausedAtMs !== null;
  const Content = isComplete ? StrengthSummary : StrengthGuide;
  useStrengthCues(timerState);
  useWakeLock(!isComplete && !isPaused);
  return (
    <Screen
      title={workout.name}
      footer={
        isComplete ? (
          <Button label={t('workouts.strength.save')} onPress={onSave} />
        ) : (
          <WorkoutControls
            isPaused={isPaused}
            onPause={pauseWorkout}
            onResume={resumeWorkout}
            onSkip={skipPhase}
            onStop={onSave}
            onDiscard={discardWorkout}
            getActiveS={() => timerState.activeS}
          />
        )
      }
    >
      <Content workout={workout} timerState={timerState} />
      <ListGroup>
        <DiscardRow onDiscard={discardWorkout} />
      </ListGroup>
    </Screen>
  );
}

export function LiveStrengthScreen() {
  const {t} = useTranslation();
  const workout = useStrengthWorkout();
  const [saveWorkout, isSaving] = useWorkoutSave(useStrengthActions().stopWorkout);
  if (workout) return <ActiveStrengthScreen workout={workout} onSave={saveWorkout} />;
  return (
    <Screen title={t('training.kinds.strength')}>
      <EndedRecordingState isSaving={isSaving} />
    </Screen>
  );
}
