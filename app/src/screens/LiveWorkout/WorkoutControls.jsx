import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Square from 'lucide-react-native/icons/square';
import {useTranslation} from 'react-i18next';
import {Button, IconButton, Row, requestConfirmation, useAction} from '../../components/index.js';

const FilledSquare = props => <Square fill={props.color} {...props} />;

/** A live workout's footer. Stop asks first; Skip is absent without `onSkip`. */
export function WorkoutControls({isPaused, onPause, onResume, onSkip, onStop}) {
  const {t} = useTranslation();
  const [togglePause] = useAction(() => (isPaused ? onResume() : onPause()));
  const [skipAhead] = useAction(() => onSkip());

  async function confirmStop() {
    const isConfirmed = await requestConfirmation({
      title: t('workouts.stop.title'),
      message: t('workouts.stop.message'),
      confirmLabel: t('workouts.stop.confirm'),
      cancelLabel: t('live.keepGoing'),
    });
    if (isConfirmed) await onStop();
  }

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
