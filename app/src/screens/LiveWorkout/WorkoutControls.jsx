import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Square from 'lucide-react-native/icons/square';
import {useTranslation} from 'react-i18next';
import {
  Button,
  IconButton,
  Row,
  requestConfirmation,
  useAction,
  useScreenExit,
} from '../../components/index.js';
import {MIN_WORKOUT_S} from '../../data/live/workouts/useWorkouts.js';
import {formatDurationWithUnits} from '../../i18n/formatters.js';

const FilledSquare = props => <Square fill={props.color} {...props} />;

/**
 * A live workout's footer; Skip is absent without `onSkip`. Stop asks first, unless `askForTotals` resolves
 * to true, and offers to discard a workout that has only just begun.
 */
export function WorkoutControls({
  isPaused,
  getActiveS,
  askForTotals,
  onPause,
  onResume,
  onSkip,
  onStop,
  onDiscard,
}) {
  const {t} = useTranslation();
  const exit = useScreenExit();
  const [togglePause] = useAction(() => (isPaused ? onResume() : onPause()));
  const [skipAhead] = useAction(() => onSkip());

  async function offerDiscard() {
    const answer = await requestConfirmation({
      title: t('workouts.short.title'),
      message: t('workouts.short.message', {
        duration: formatDurationWithUnits(Math.max(1, getActiveS())),
      }),
      confirmLabel: t('common.discard.confirm'),
      alternativeLabel: t('workouts.stop.confirm'),
      cancelLabel: t('live.keepGoing'),
      isDestructive: true,
    });
    if (answer === 'alternative') return onStop();
    if (!answer) return;
    await onDiscard();
    exit.goBack();
  }

  const [confirmStop] = useAction(async () => {
    if (getActiveS() < MIN_WORKOUT_S) return offerDiscard();
    if (await askForTotals?.()) return;
    const isConfirmed = await requestConfirmation({
      title: t('workouts.stop.title'),
      message: t('workouts.stop.message'),
      confirmLabel: t('workouts.stop.confirm'),
      cancelLabel: t('live.keepGoing'),
    });
    if (isConfirmed) await onStop();
  });

  const stopProps = {
    icon: FilledSquare,
    variant: 'danger',
    label: t('workouts.stop.action'),
    onPress: confirmStop,
  };
  return (
    <Row gap="sm">
      {onSkip ? (
        <IconButton size={56} {...stopProps} />
      ) : (
        <Button style={{flexGrow: 1}} {...stopProps} />
      )}
      <Button
        icon={isPaused ? Play : Pause}
        label={t(isPaused ? 'workouts.resume' : 'workouts.pause')}
        style={{flexGrow: 2, flexShrink: 1}}
        onPress={togglePause}
      />
      {onSkip && (
        <IconButton size={56} icon={SkipForward} label={t('common.skip')} onPress={skipAhead} />
      )}
    </Row>
  );
}
