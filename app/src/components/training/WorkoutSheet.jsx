import {useNavigation} from '@react-navigation/native';
import {getSessionStatus} from '@ridgepace/shared';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Check from 'lucide-react-native/icons/check';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useActivity} from '../../data/activities/useActivities.js';
import {useTrainingActions} from '../../data/training/useTraining.js';
import {useToday} from '../../data/useClock.js';
import {describeTotals, getWorkoutName, getWorkoutPurpose} from '../../i18n/describeSession.js';
import {formatDate, formatDurationWithUnits, joinDetails} from '../../i18n/formatters.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';
import {defineStyles} from '../../theme/index.js';
import {
  Button,
  DenseText,
  Icon,
  ListGroup,
  ListRow,
  Metric,
  MetricRow,
  Row,
  Sheet,
  Text,
  Touchable,
  useAction,
} from '../index.js';
import {MoveOptions} from './MoveOptions.jsx';
import {StartWorkoutButton} from './StartWorkoutButton.jsx';
import {WorkoutSteps} from './WorkoutSteps.jsx';

function WorkoutTargets({session}) {
  const {t} = useTranslation();
  const {unitLabels, formatDistanceValue, formatElevationValue} = useUnitFormatters();
  const {targetDistanceM, targetDurationS, targetElevGainM, exercises} = session;
  return (
    <MetricRow justify="flex-start" gap="xl">
      {targetDistanceM > 0 && (
        <Metric
          label={t('training.metrics.distance')}
          unit={unitLabels.distance}
          value={formatDistanceValue(targetDistanceM)}
        />
      )}
      {targetDurationS > 0 && (
        <Metric
          label={t('training.metrics.time')}
          value={formatDurationWithUnits(targetDurationS)}
        />
      )}
      {targetElevGainM > 0 && (
        <Metric
          label={t('training.metrics.gain')}
          unit={unitLabels.elevation}
          value={formatElevationValue(targetElevGainM)}
        />
      )}
      {exercises && (
        <Metric label={t('training.metrics.exercises')} value={String(exercises.length)} />
      )}
    </MetricRow>
  );
}

function LinkedActivity({activityId, onOpen}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const formatters = useUnitFormatters();
  const activity = useActivity(activityId);

  function openActivity() {
    onOpen();
    navigation.navigate('ActivityDetail', {activityId});
  }

  if (!activity) return null;
  return (
    <ListGroup>
      <ListRow
        icon={Check}
        color="accent"
        title={t('training.session.activity')}
        subtitle={describeTotals(activity, formatters)}
        onPress={openActivity}
      />
    </ListGroup>
  );
}

function ActionTile({icon, label, onPress}) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={styles.tile} onPress={onPress}>
      <Icon icon={icon} />
      <DenseText>
        <Text variant="captionStrong" align="center">
          {label}
        </Text>
      </DenseText>
    </Touchable>
  );
}

export function WorkoutSheet({session, onClose}) {
  const {t} = useTranslation();
  const today = useToday();
  const {completeSession, skipSession, reopenSession, moveSessions} = useTrainingActions();
  const [isMoving, setIsMoving] = useState(false);
  const [editAndClose] = useAction(async (saveEdit, argument = session.id) => {
    await saveEdit(argument);
    onClose();
  });
  const [undoEdit] = useAction(() => reopenSession(session.id));
  const status = getSessionStatus(session, today);

  if (isMoving) {
    return (
      <Sheet
        label={getWorkoutName(session)}
        title={t('training.move.title')}
        onClose={() => setIsMoving(false)}
      >
        <MoveOptions
          session={session}
          today={today}
          onSelect={moves => editAndClose(moveSessions, moves)}
        />
      </Sheet>
    );
  }

  const footer =
    session.done || session.isSkipped ? (
      <Button
        variant="secondary"
        icon={Undo2}
        label={t(`training.session.undo.${status}`)}
        onPress={undoEdit}
      />
    ) : (
      <>
        <Row gap="sm" align="stretch">
          <ActionTile
            icon={CalendarClock}
            label={t('training.session.move')}
            onPress={() => setIsMoving(true)}
          />
          <ActionTile
            icon={SkipForward}
            label={t('common.skip')}
            onPress={() => editAndClose(skipSession)}
          />
          <ActionTile
            icon={Check}
            label={t('training.session.markDone')}
            onPress={() => editAndClose(completeSession)}
          />
        </Row>
        <StartWorkoutButton session={session} onStart={onClose} />
      </>
    );

  return (
    <Sheet
      label={joinDetails([
        formatDate(session.date, 'weekdayDayMonth'),
        t(`training.statuses.${status}`),
      ])}
      title={getWorkoutName(session)}
      footer={footer}
      onClose={onClose}
    >
      <WorkoutTargets session={session} />
      {session.done && <LinkedActivity activityId={session.activityId} onOpen={onClose} />}
      <Text>{getWorkoutPurpose(session)}</Text>
      {status === 'missed' && <Text color="textMuted">{t('training.session.missedAdvice')}</Text>}
      <WorkoutSteps session={session} />
    </Sheet>
  );
}

const useStyles = defineStyles(({colors, radii, spacing}) => ({
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
