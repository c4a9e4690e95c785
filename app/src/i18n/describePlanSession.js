import {isLongDay} from '@ridgepace/shared';
import {formatDuration, formatDurationWithUnits, joinDetails} from './formatters.js';
import {i18n} from './index.js';

/** A workout code from a later release falls back to the text of the session's kind. */
const getWorkoutText = ({workout, kind, venue}, field) =>
  i18n.t([`training.workouts.${workout}.${field}`, `training.workouts.${kind}.${field}`], {
    context: venue ?? undefined,
  });

export const getWorkoutName = planSession => getWorkoutText(planSession, 'name');
export const getWorkoutPurpose = planSession => getWorkoutText(planSession, 'purpose');

/** "12.0 km · 1 h 5 min · ↑ 300 m" for `{distanceM, movingTimeS, elevGainM}`. */
export function describeTotals(
  {distanceM, movingTimeS, elevGainM},
  {formatDistance, formatElevation},
) {
  return joinDetails([
    distanceM && formatDistance(distanceM),
    movingTimeS && formatDurationWithUnits(movingTimeS),
    elevGainM >= 1 && i18n.t('training.session.gain', {gain: formatElevation(elevGainM)}),
  ]);
}

/** The distance of a beginner's run, a long day, an indoor climb or an added run is only an estimate. */
export const isPrescribedByTime = planSession =>
  planSession.phase === 'runWalk' ||
  planSession.isOwn ||
  Boolean(planSession.venue) ||
  isLongDay(planSession);

export function describePlanSessionTargets(planSession, formatters) {
  const {targetDistanceM, targetDurationS, targetElevGainM, exercises} = planSession;
  const distanceM = isPrescribedByTime(planSession) ? 0 : targetDistanceM;
  return joinDetails([
    describeTotals(
      {distanceM, movingTimeS: targetDurationS, elevGainM: targetElevGainM},
      formatters,
    ),
    exercises && i18n.t('training.session.exerciseCount', {count: exercises.length}),
  ]);
}

/** "90 s", "4 min" or "2 min 30 s": unlike `formatDurationWithUnits`, it does not round to minutes. */
export function formatStepDuration(durationS) {
  const seconds = durationS % 60;
  if (seconds === 0) return formatDurationWithUnits(durationS);
  if (durationS < 120) return i18n.t('common.duration.seconds', {seconds: durationS});
  return `${formatDurationWithUnits(durationS - seconds)} ${formatDurationWithUnits(seconds)}`;
}

/** The catalogue name of a step. A walk with gain is the climbing block of a run without hills. */
export const getStepCode = ({kind, elevGainM}) => (kind === 'walk' && elevGainM ? 'climb' : kind);

/** The `title`, `amount` and `target` texts of a run step. `target` is null without a pace. */
export function describeRunStep(step, {formatDistance, formatPace}) {
  const {repeatIndex, repeatCount, durationS, distanceM, paceSPerKm} = step;
  const name = i18n.t(`training.steps.${getStepCode(step)}`);
  return {
    title:
      repeatCount > 1
        ? i18n.t('workouts.run.repeat', {name, number: repeatIndex + 1, total: repeatCount})
        : name,
    amount: durationS == null ? formatDistance(distanceM) : formatDuration(durationS),
    target: paceSPerKm ? i18n.t('workouts.run.target', {pace: formatPace(paceSPerKm)}) : null,
  };
}
