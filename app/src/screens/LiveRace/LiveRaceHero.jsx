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

function TargetComparison({
  plan: {predictedS, goalS, targetS, target, schedules},
  delayS,
  isStale,
}) {
  const {t} = useTranslation();
  const estimateS = schedules?.estimate?.finishS;
  const hasExtraStops = schedules?.estimate?.extraStopS >= ON_TARGET_TOLERANCE_S;
  const times = joinDetails([
    predictedS && t('live.predicted', {time: formatHoursMinutes(predictedS)}),
    estimateS &&
      t(hasExtraStops ? 'live.estimateWithStops' : 'live.estimate', {
        time: formatHoursMinutes(estimateS),
      }),
    goalS && t('live.goal', {time: formatHoursMinutes(goalS)}),
  ]);
  const direction = delayS > 0 ? 'behind' : 'ahead';
  const pacing = Math.abs(delayS) < ON_TARGET_TOLERANCE_S ? 'level' : direction;
  const color = pacing === 'behind' ? 'warning' : 'accent';
  return (
    <Column gap="none">
      {delayS !== null && (
        <Text variant="subheading" color={isStale ? 'textMuted' : color}>
          {t(`live.pacing.${target.kind}.${pacing}`, {
            duration: formatDurationWithUnits(delayS),
            time: formatHoursMinutes(targetS),
          })}
        </Text>
      )}
      <Text color="textMuted">{times || t('live.noPrediction')}</Text>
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
  const seenMs = recording.details.progress.timeMs ?? recording.startMs;
  return (
    <HeroCard testID="live-hero">
      {isStale && (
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
