import {useNavigation} from '@react-navigation/native';
import Watch from 'lucide-react-native/icons/watch';
import {useTranslation} from 'react-i18next';
import {Button, requestConfirmation, useAction} from '../../components/index.js';
import {useLiveRaceActions} from '../../data/live/race/useLiveRace.js';
import {useCheckpoints} from '../../data/racePlan/useRacePlanRecords.js';

/** Starts a race that follows taps at its checkpoints. A race without any has no such button. */
export function StartWithoutGpsButton({race}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {startRace} = useLiveRaceActions();
  const checkpoints = useCheckpoints(race.id);
  const [confirmStart, isPending] = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('live.withoutGps.title'),
      message: t('live.withoutGps.message'),
      confirmLabel: t('live.withoutGps.confirm'),
    });
    if (!isConfirmed) return;
    await startRace(race, {isGpsOff: true});
    navigation.navigate('LiveRace', {raceId: race.id}, {pop: true});
  });
  if (checkpoints.length === 0) return null;
  return (
    <Button
      variant="link"
      icon={Watch}
      label={t('live.withoutGps.action')}
      isPending={isPending}
      onPress={confirmStart}
    />
  );
}
