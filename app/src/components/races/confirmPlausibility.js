import {computePaceSPerKm, findImplausibility, getResultTotals} from '@ridgepace/shared';
import {formatDurationWithUnits} from '../../i18n/formatters.js';
import {i18n} from '../../i18n/index.js';
import {requestConfirmation} from '../index.js';

/** Asks the runner to confirm a `result` time that looks mistyped. `consequence` ends the message. */
export function confirmPlausibility({race, result, times, formatPace, consequence}) {
  const implausibility = findImplausibility({race, result, times});
  if (!implausibility) return true;
  const {distanceM, elapsedS} = getResultTotals(race, result);
  return requestConfirmation({
    title: i18n.t('results.implausible.title'),
    message: i18n.t(`results.implausible.${implausibility}`, {
      time: formatDurationWithUnits(elapsedS),
      pace: formatPace(computePaceSPerKm(elapsedS, distanceM)),
      consequence,
    }),
    confirmLabel: i18n.t('results.implausible.confirm'),
    cancelLabel: i18n.t('results.implausible.cancel'),
  });
}
