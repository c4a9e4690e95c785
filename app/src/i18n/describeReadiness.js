import {HOUR_S} from '@ridgepace/shared';
import {formatNumber} from './formatters.js';
import {i18n} from './index.js';

const roundToTen = value => Math.round(value / 10) * 10;

/** `{formatValue, unit, formatFigure}` for the readiness figure `name`; `formatFigure` adds the unit. */
export function createFigureFormatter(
  name,
  {unitLabels, formatDistanceValue, formatElevationValue},
) {
  const hours = [
    durationS => formatNumber(durationS / HOUR_S, 1),
    i18n.t('common.duration.symbols.hours'),
  ];
  const distance = [formatDistanceValue, unitLabels.distance];
  const [formatValue, unit] = {
    weekS: hours,
    longestDayS: hours,
    weekGainM: [gainM => formatElevationValue(roundToTen(gainM)), unitLabels.elevation],
    longRunM: distance,
    weekM: distance,
  }[name];
  return {formatValue, unit, formatFigure: value => `${formatValue(value)}\u00a0${unit}`};
}

/** One sentence on a figure of `readiness.shortfalls`. */
export function describeShortfall({name, value, minimum}, formatters) {
  const {formatFigure} = createFigureFormatter(name, formatters);
  const [peak, required] = [value, minimum].map(formatFigure);
  return i18n.t(`training.readiness.shortfalls.${name}`, {
    peak: peak === required ? i18n.t('training.readiness.justUnder', {figure: peak}) : peak,
    required,
  });
}

/** One sentence on the largest gap to the finishers' median. */
export function describeLargestGap({comparison, activityCount}, formatters) {
  const {figures, largestGap} = comparison;
  const stage = figures[0].planned === null ? 'done' : 'planned';
  if (stage === 'done' && activityCount === 0) return i18n.t('training.readiness.noTraining');
  if (!largestGap) return i18n.t(`training.readiness.gaps.${stage}.none`);
  const {formatFigure} = createFigureFormatter(largestGap.name, formatters);
  return i18n.t(`training.readiness.gaps.${stage}.${largestGap.name}`, {
    value: formatFigure(largestGap.value),
    median: formatFigure(largestGap.median),
  });
}
