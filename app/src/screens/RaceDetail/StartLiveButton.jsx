import {useNavigation} from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import Radio from 'lucide-react-native/icons/radio';
import {useTranslation} from 'react-i18next';
import {Button, useAction} from '../../components/index.js';
import {startOrPromptForLocation} from '../../components/recording/promptForLocation.js';
import {useServices} from '../../data/contexts.js';
import {useLiveRaceActions} from '../../data/live/race/useLiveRace.js';
import {useLiveRaceId} from '../../data/live/race/useLiveRaceId.js';
import {useRecord} from '../../data/useRecords.js';

/** Starts `race`, or leads back to it while it is live. A race with a result has no button. */
export function StartLiveButton({race, ...buttonProps}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {linking} = useServices();
  const {startRace} = useLiveRaceActions();
  const isLive = useLiveRaceId() === race.id;
  const result = useRecord('raceResult', race.id);
  const [openRace, isPending] = useAction(async () => {
    if (isLive || (await startOrPromptForLocation(() => startRace(race), linking)))
      navigation.navigate('LiveRace', {raceId: race.id}, {pop: true});
  });
  if (result && !isLive) return null;
  return (
    <Button
      icon={isLive ? Radio : Play}
      label={t(isLive ? 'live.open' : 'live.start')}
      isPending={isPending}
      onPress={openRace}
      {...buttonProps}
    />
  );
}
