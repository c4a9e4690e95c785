import {useTranslation} from 'react-i18next';
import {Badge, Column, Divider, HeroCard, Text} from '../../components/index.js';
import {RecordingClock} from '../../components/recording/RecordingClock.jsx';
import {
  formatDurationWithUnits,
  formatHoursMinutes,
  formatRaceTime,
  joinDetails,
} from '../../i18n/formatters.js';
import {StationButtons} from './StationButtons.jsx';
import {CurrentStation, DueStation, NextStation} from './StationFigures.jsx';

const ON_TARGET_TOLERANCE_S = 60;

/** The delay names the target. Until there is one, the estimate and the goal are listed. */
function TargetComparison({plan: {predictedS, targetS, target, schedules}, delayS, isStale}) {
  const {t} = useTranslation();
  const hasDelay = delayS !== null;
  const describeTime = (key, timeS) => timeS && t(key, {time: formatHoursMinutes(timeS)});
  const estimate = schedules?.estimate;
  const hasExtraStops = estimate?.extraStopS >= ON_TARGET_TOLERANCE_S;
  const times = joinDetails([
    describeTime('live.predicted', predictedS),
    !hasDelay &&
      describeTime(hasExtraStops ? 'live.estimateWithStops' : 'live.estimate', estimate?.finishS),
    !hasDelay && target?.kind === 'goal' && describeTime('live.goal', targetS),
    !target && !predictedS && t('live.noPrediction'),
  ]);
  const direction = delayS > 0 ? 'behind' : 'ahead';
  const pacing = Math.abs(delayS) < ON_TARGET_TOLERANCE_S ? 'level' : direction;
  const color = pacing === 'behind' ? 'warning' : 'accent';
  return (
    <Column gap="none">
      {hasDelay && (
        <Text variant="subheading" color={isStale ? 'textMuted' : color}>
          {t(`live.pacing.${target.kind}.${pacing}`, {
            duration: formatDurationWithUnits(delayS),
            time:
              target.kind === 'estimate' && hasExtraStops
                ? describeTime('live.withStops', targetS)
                : formatHoursMinutes(targetS),
          })}
        </Text>
      )}
      {times ? <Text color="textMuted">{times}</Text> : null}
    </Column>
  );
}

/** Leads with the current or next station; before the start and after the finish, with the clock. */
export function LiveRaceHero(liveRace) {
  const {t} = useTranslation();
  const {recording, plan, outlook, nowMs, isStale} = liveRace;
  const {current, finishedMs, progressM, delayS} = outlook;
  const isRacing = nowMs >= recording.startMs && finishedMs === null;
  const StationAhead = outlook.next?.isDue ? DueStation : NextStation;
  const Station = current ? CurrentStation : StationAhead;
  const seenMs = Math.max(
    recording.details.progress.timeMs ?? recording.startMs,
    ...outlook.stations.map(({arrivalMs, departureMs}) => departureMs ?? arrivalMs ?? 0),
  );
  return (
    <HeroCard testID="live-hero">
      {isStale && !recording.details.guard.hold && (
        <Badge tone="warning" label={t('live.stale', {time: formatRaceTime(plan.race, seenMs)})} />
      )}
      {isRacing && (
        <>
          <Station {...liveRace} />
          <StationButtons {...liveRace} />
          <Divider />
        </>
      )}
      <Column gap="none">
        <RecordingClock
          recording={{...recording, endMs: finishedMs}}
          label={t(finishedMs === null ? 'live.elapsed' : 'live.arrived.time')}
          isSecondary={isRacing}
        />
        <TargetComparison plan={plan} delayS={progressM > 0 ? delayS : null} isStale={isStale} />
      </Column>
    </HeroCard>
  );
}
