import {useNavigation} from '@react-navigation/native';
import {getPlanSessionStatus} from '@ridgepace/shared';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useActivity} from '../../data/activities/useActivities.js';
import {useTrainingActions} from '../../data/training/useTraining.js';
import {useToday} from '../../data/useClock.js';
import {
  describeTotals,
  getWorkoutName,
  getWorkoutPurpose,
  isPrescribedByTime,
} from '../../i18n/describePlanSession.js';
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
import {RehearsalSection} from './RehearsalSection.jsx';
import {StartWorkoutButton} from './StartWorkoutButton.jsx';
import {WorkoutEditor} from './WorkoutEditor.jsx';
import {WorkoutSteps} from './WorkoutSteps.jsx';

function WorkoutTargets({planSession}) {
  const {t} = useTranslation();
  const {unitLabels, formatDistanceValue, formatElevationValue} = useUnitFormatters();
  const {targetDistanceM, targetDurationS, targetElevGainM, exercises} = planSession;
  return (
    <MetricRow justify="flex-start" gap="xl">
      {targetDistanceM > 0 && !isPrescribedByTime(planSession) && (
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

export function WorkoutSheet({planSession, onClose}) {
  const {t} = useTranslation();
  const today = useToday();
  const {completePlanSession, skipPlanSession, reopenPlanSession, movePlanSessions} =
    useTrainingActions();
  const [isMoving, setIsMoving] = useState(false);
  const [isEditing, setIsEditing] = useState(false);
  const [isDirty, setIsDirty] = useState(false);
  const [editAndClose] = useAction(async (saveEdit, argument = planSession.id) => {
    await saveEdit(argument);
    onClose();
  });
  const [undoEdit] = useAction(() => reopenPlanSession(planSession.id));
  const status = getPlanSessionStatus(planSession, today);

  if (isEditing) {
    const stopEditing = () => setIsEditing(false);
    return (
      <Sheet
        label={getWorkoutName(planSession)}
        title={t('training.edit.title')}
        hasUnsavedChanges={isDirty}
        onClose={stopEditing}
      >
        <WorkoutEditor planSession={planSession} onDirtyChange={setIsDirty} onClose={stopEditing} />
      </Sheet>
    );
  }
  if (isMoving) {
    return (
      <Sheet
        label={getWorkoutName(planSession)}
        title={t('training.move.title')}
        onClose={() => setIsMoving(false)}
      >
        <MoveOptions
          planSession={planSession}
          today={today}
          onSelect={moves => editAndClose(movePlanSessions, moves)}
        />
      </Sheet>
    );
  }

  const footer =
    planSession.done || planSession.isSkipped ? (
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
            icon={Pencil}
            label={t('training.edit.action')}
            onPress={() => setIsEditing(true)}
          />
          <ActionTile
            icon={SkipForward}
            label={t('common.skip')}
            onPress={() => editAndClose(skipPlanSession)}
          />
          <ActionTile
            icon={Check}
            label={t('training.session.markDone')}
            onPress={() => editAndClose(completePlanSession)}
          />
        </Row>
        <StartWorkoutButton planSession={planSession} onStart={onClose} />
      </>
    );

  return (
    <Sheet
      label={joinDetails([
        formatDate(planSession.date, 'weekdayDayMonth'),
        t(`training.statuses.${status}`),
      ])}
      title={getWorkoutName(planSession)}
      footer={footer}
      onClose={onClose}
    >
      <WorkoutTargets planSession={planSession} />
      {planSession.done && <LinkedActivity activityId={planSession.activityId} onOpen={onClose} />}
      <Text>{getWorkoutPurpose(planSession)}</Text>
      {status === 'missed' && <Text color="textMuted">{t('training.session.missedAdvice')}</Text>}
      <RehearsalSection planSession={planSession} onLeave={onClose} />
      <WorkoutSteps planSession={planSession} />
    </Sheet>
  );
}

const useStyles = defineStyles(({colors, radii, spacing}) => ({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
