import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {requestConfirmation, useAction} from '../../components/index.js';
import {useLiveRaceActions} from '../../data/live/race/useLiveRace.js';
import {formatDuration} from '../../i18n/formatters.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';

// With more than this share of the distance left, Finish was probably pressed by mistake.
const EARLY_FINISH_SHARE = 0.05;

/** `confirmEnding(outcome)` asks first; `saveRace(outcome)` ends the race and opens its result. */
export function useRaceEnding({recording, plan}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatDistance} = useUnitFormatters();
  const {getRaceInterval, endRace} = useLiveRaceActions();

  const [saveRace, isSaving] = useAction(async (outcome, interval) => {
    const {activityId} = await endRace(outcome, interval);
    if (!plan) return navigation.replace('ActivityDetail', {activityId});
    navigation.replace('ResultEntry', {raceId: plan.race.id, liveActivityId: activityId});
  });

  async function confirmEnding(outcome) {
    // The clock stops at the first press, not at the confirmation.
    const interval = getRaceInterval(outcome);
    const {progressM} = recording.details.progress;
    const remainingM = plan.race.distanceM - progressM;
    const isEarly = outcome === 'finished' && remainingM > plan.race.distanceM * EARLY_FINISH_SHARE;
    const isConfirmed = await requestConfirmation({
      title: t(`live.${outcome}.title`),
      message: t(`live.${outcome}.${isEarly ? 'earlyMessage' : 'message'}`, {
        time: formatDuration((interval.endMs - interval.startMs) / 1000),
        progress: formatDistance(progressM),
        remaining: formatDistance(remainingM),
      }),
      confirmLabel: t(`live.${outcome}.confirm`),
      cancelLabel: t('live.keepGoing'),
      isDestructive: outcome === 'abandoned',
    });
    if (isConfirmed) await saveRace(outcome, interval);
  }

  return {confirmEnding, saveRace, isSaving};
}
