import {CONDITION_THRESHOLDS, computeConditionsEffectS, resolveConditions} from '@ridgepace/shared';
import {formatDurationWithUnits, joinDetails} from './formatters.js';
import {i18n} from './index.js';

/** "Technical ground · 31 °C forecast"; empty when nothing is known about the conditions of `race`. */
export function describeConditions(race, {formatTemperature, formatElevation}) {
  const {ground, highC, altitudeM} = resolveConditions(race);
  return joinDetails([
    ground && ground !== 'usual' && i18n.t('prediction.why.steps.ground.title', {context: ground}),
    highC !== null &&
      i18n.t('prediction.conditions.high.summary', {
        context: race.expectedHighC === null ? 'forecast' : undefined,
        temperature: formatTemperature(highC),
      }),
    altitudeM > CONDITION_THRESHOLDS.altitudeM &&
      i18n.t('prediction.conditions.altitude.summary', {altitude: formatElevation(altitudeM)}),
  ]);
}

/** "Conditions add 52 min", or null when they change `finishEstimate` by less than half a minute. */
export function describeConditionsEffect(race, finishEstimate) {
  const effectS = computeConditionsEffectS(race, finishEstimate);
  if (effectS === 0) return null;
  return i18n.t('prediction.conditions.effect', {
    context: effectS < 0 ? 'faster' : undefined,
    duration: formatDurationWithUnits(effectS),
  });
}
