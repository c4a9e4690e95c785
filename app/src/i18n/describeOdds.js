import {computeFinishOdds} from '@ridgepace/shared';
import {i18n} from './index.js';
import {formatFinishTime} from './racePlan/timeLabels.js';

const EXTREME_KEYS = {0: 'lowest', 10: 'highest'};

/** "about 3 in 10" for a finish within `timeS`, of which `extraStopS` go to long stops. Null without an estimate. */
export function formatOdds(finishEstimate, timeS, extraStopS = 0) {
  if (!finishEstimate) return null;
  const tenths = Math.round(10 * computeFinishOdds(finishEstimate, timeS - extraStopS));
  return i18n.t(`prediction.odds.${EXTREME_KEYS[tenths] ?? 'about'}`, {tenths});
}

/** "Under 24:00: about 3 in 10, if you finish". Null without an estimate. */
export function describeOdds(finishEstimate, timeS, extraStopS) {
  const odds = formatOdds(finishEstimate, timeS, extraStopS);
  return odds && i18n.t('prediction.odds.sentence', {time: formatFinishTime(timeS), odds});
}
