import {useNavigation} from '@react-navigation/native';
import Radio from 'lucide-react-native/icons/radio';
import {useRecorderState} from '../../data/live/recorder/useRecording.js';
import {RecordingBanner} from './ActiveBanner.jsx';

export function LiveRaceBanner() {
  const navigation = useNavigation();
  const {recording} = useRecorderState();
  if (recording?.kind !== 'race') return null;
  const {raceId, progress} = recording.details;
  return (
    <RecordingBanner
      icon={Radio}
      recording={recording}
      distanceM={progress.progressM}
      onPress={() => navigation.navigate('LiveRace', {raceId})}
    />
  );
}
