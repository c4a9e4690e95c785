import {useNavigation} from '@react-navigation/native';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Footprints from 'lucide-react-native/icons/footprints';
import {useTranslation} from 'react-i18next';
import {useRecorderState} from '../../data/live/recorder/useRecording.js';
import {useStrengthTimer, useStrengthWorkout} from '../../data/live/workouts/useWorkouts.js';
import {formatStopwatch} from '../../i18n/formatters.js';
import {ActiveBanner, RecordingBanner} from './ActiveBanner.jsx';

function StrengthBanner({workout, onPress}) {
  const {t} = useTranslation();
  const {phase, activeS} = useStrengthTimer(workout, 1000);
  const isPaused = workout.pausedAtMs !== null;
  const runningKey = isPaused ? 'live.paused' : `workouts.strength.phases.${phase?.kind}`;
  return (
    <ActiveBanner
      icon={Dumbbell}
      title={workout.name}
      status={t(phase ? runningKey : 'live.banner.unsaved')}
      clockText={formatStopwatch(activeS)}
      isWarning={isPaused || !phase}
      onPress={onPress}
    />
  );
}

export function WorkoutBanner() {
  const navigation = useNavigation();
  const {recording} = useRecorderState();
  const workout = useStrengthWorkout();
  if (workout)
    return <StrengthBanner workout={workout} onPress={() => navigation.navigate('LiveStrength')} />;
  if (recording?.kind !== 'run') return null;
  return (
    <RecordingBanner
      icon={Footprints}
      recording={recording}
      distanceM={recording.odometer.distanceM}
      onPress={() => navigation.navigate('LiveRun')}
    />
  );
}
