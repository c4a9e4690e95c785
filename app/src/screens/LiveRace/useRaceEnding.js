import {useTranslation} from 'react-i18next';
import {requestConfirmation, useAction, useScreenExit} from '../../components/index.js';
import {useLiveRaceActions} from '../../data/live/race/useLiveRace.js';
import {formatDuration} from '../../i18n/formatters.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';

/** `confirmEnding(outcome)` asks first; `saveRace(outcome)` ends the race and opens the result form. */
export function useRaceEnding({recording, plan}) {
  const {t} = useTranslation();
  const exit = useScreenExit();
  const {formatDistance} = useUnitFormatters();
  const {assessRace, endRace} = useLiveRaceActions();

  const [saveRace, isSaving] = useAction(async (outcome, ending) => {
    await endRace(outcome, ending);
    if (plan) exit.replace('ResultEntry', {raceId: plan.race.id});
    else if (recording.isGpsOff) exit.goBack();
    else exit.replace('ActivityDetail', {activityId: recording.id});
  });

  async function confirmEnding(outcome) {
    // The clock stops at the first press, not at the confirmation.
    const ending = assessRace(outcome);
    const {distanceM} = ending.reached;
    const isEarly = outcome === 'finished' && !ending.isFinish;
    const isConfirmed = await requestConfirmation({
      title: t(`live.${outcome}.title`),
      message: t(`live.${outcome}.${isEarly ? 'earlyMessage' : 'message'}`, {
        time: formatDuration(ending.finishS),
        progress: formatDistance(distanceM),
        remaining: formatDistance(plan.race.distanceM - distanceM),
      }),
      confirmLabel: t(`live.${outcome}.confirm`),
      cancelLabel: t('live.keepGoing'),
      isDestructive: !ending.isFinish,
    });
    if (isConfirmed) await saveRace(outcome, ending);
  }

  return {confirmEnding, saveRace, isSaving};
}
