import {formatDuration} from '../../i18n/formatters.js';
import {i18n} from '../../i18n/index.js';

/** The `title`, `amount` and `target` texts of a run step. `target` is null without a pace. */
export function describeRunStep(step, {formatDistance, formatPace}) {
  const {kind, repeatIndex, repeatCount, durationS, distanceM, paceSPerKm} = step;
  const name = i18n.t(`training.steps.${kind}`);
  return {
    title:
      repeatCount > 1
        ? i18n.t('workouts.run.repeat', {name, number: repeatIndex + 1, total: repeatCount})
        : name,
    amount: durationS == null ? formatDistance(distanceM) : formatDuration(durationS),
    target: paceSPerKm ? i18n.t('workouts.run.target', {pace: formatPace(paceSPerKm)}) : null,
  };
}
