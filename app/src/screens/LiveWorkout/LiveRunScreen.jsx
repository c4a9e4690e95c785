import {computeCurrentPace, computeMovingPace, getActiveS} from '@ridgepace/shared';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {HeroCard, ListGroup, Metric, MetricRow, Notice, Screen} from '../../components/index.js';
import {DiscardRow} from '../../components/recording/DiscardRow.jsx';
import {EndedRecordingState} from '../../components/recording/EndedRecordingState.jsx';
import {RecordingClock} from '../../components/recording/RecordingClock.jsx';
import {RecordingMap} from '../../components/recording/RecordingMap.jsx';
import {
  BlockedAlertsNotice,
  RecordingNotices,
} from '../../components/recording/RecordingNotices.jsx';
import {useIsShortWindow} from '../../components/useIsShortWindow.js';
import {useRecorderState, useRecordingNowMs} from '../../data/live/recorder/useRecording.js';
import {useWakeLock} from '../../data/useWakeLock.js';
import {useRunActions} from '../../data/live/workouts/useWorkouts.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';
import {IndoorTotalsSheet} from './IndoorTotalsSheet.jsx';
import {RunStepCard} from './RunStepCard.jsx';
import {useWorkoutSave} from './useWorkoutSave.js';
import {WorkoutControls} from './WorkoutControls.jsx';

// Below the step card there is room only for the figures, so the map follows them.
const MAP_LAST_STYLE = {flexDirection: 'column-reverse'};

function RunMetrics({recording, recentPoints, nowMs, isCompact}) {
  const {t} = useTranslation();
  const {unitLabels, formatDistanceValue, formatElevationValue, formatPaceValue} =
    useUnitFormatters();
  const {distanceM, elevGainM} = recording.odometer;
  const formatPace = paceSPerKm => (paceSPerKm ? formatPaceValue(paceSPerKm) : t('common.noValue'));
  const currentPace =
    recording.pausedAtMs === null ? computeCurrentPace(recentPoints, nowMs) : null;
  const averagePace = computeMovingPace(distanceM, getActiveS(recording, nowMs));
  const metrics = [
    {name: 'distance', unit: unitLabels.distance, value: formatDistanceValue(distanceM, 2)},
    {name: 'pace', unit: unitLabels.pace, value: formatPace(currentPace)},
    {name: 'gain', unit: unitLabels.elevation, value: formatElevationValue(elevGainM)},
    {name: 'averagePace', unit: unitLabels.pace, value: formatPace(averagePace)},
  ];
  return (
    <MetricRow>
      {metrics.map(({name, ...metric}) => (
        <Metric
          key={name}
          testID={`run-${name}`}
          variant={isCompact ? 'heading' : 'title'}
          label={t(`workouts.run.metrics.${name}`)}
          style={{flexGrow: 1, flexBasis: '40%'}}
          {...metric}
        />
      ))}
    </MetricRow>
  );
}

function LiveRunContent({recording, recentPoints}) {
  const {t} = useTranslation();
  const {discardRun} = useRunActions();
  const nowMs = useRecordingNowMs(recording);
  const {steps, interruptedAtMs} = recording.details;
  const hasSteps = steps.length > 0;
  const isCompact = useIsShortWindow() && hasSteps;
  useWakeLock(recording.pausedAtMs === null);
  return (
    <>
      <RecordingNotices />
      {recording.pausedAtMs === interruptedAtMs && (
        <Notice
          tone="warning"
          title={t('workouts.run.interrupted.title')}
          message={t('workouts.run.interrupted.message')}
        />
      )}
      {hasSteps && <RunStepCard recording={recording} nowMs={nowMs} />}
      <HeroCard
        artwork={<RecordingMap position={recentPoints.at(-1)} height={260} />}
        style={hasSteps && MAP_LAST_STYLE}
      >
        <RecordingClock
          recording={recording}
          label={t('workouts.run.time')}
          isSecondary={isCompact}
        />
        <RunMetrics
          recording={recording}
          recentPoints={recentPoints}
          nowMs={nowMs}
          isCompact={isCompact}
        />
      </HeroCard>
      <BlockedAlertsNotice message={t('workouts.run.alertsBlocked')} />
      <ListGroup>
        <DiscardRow onDiscard={discardRun} />
      </ListGroup>
    </>
  );
}

export function LiveRunScreen() {
  const {t} = useTranslation();
  const {recording: anyRecording, recentPoints} = useRecorderState();
  const recording = anyRecording?.kind === 'run' ? anyRecording : null;
  const actions = useRunActions();
  const [saveRun, isSaving] = useWorkoutSave(actions.stopRun);
  const [isAskingForTotals, setIsAskingForTotals] = useState(false);

  async function askForTotals() {
    const isIndoors = await actions.isRunIndoors();
    setIsAskingForTotals(isIndoors);
    return isIndoors;
  }

  if (recording?.endMs !== null) {
    return (
      <Screen title={t('workouts.run.title')}>
        <EndedRecordingState recording={recording} isSaving={isSaving} onSave={saveRun} />
      </Screen>
    );
  }
  const {steps, cursor} = recording.details;
  return (
    <Screen
      title={recording.name}
      footer={
        <WorkoutControls
          isPaused={recording.pausedAtMs !== null}
          onPause={actions.pauseRun}
          onResume={actions.resumeRun}
          onSkip={cursor.stepIndex < steps.length - 1 ? actions.skipStep : null}
          onStop={saveRun}
          onDiscard={actions.discardRun}
          getActiveS={actions.getActiveS}
          askForTotals={askForTotals}
        />
      }
    >
      <LiveRunContent recording={recording} recentPoints={recentPoints} />
      {isAskingForTotals && (
        <IndoorTotalsSheet onSave={saveRun} onClose={() => setIsAskingForTotals(false)} />
      )}
    </Screen>
  );
}
