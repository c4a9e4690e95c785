import {countDaysToRace, getRaceWallClock} from '@ridgepace/shared';
import {requestConfirmation} from '../../components/index.js';
import {formatDate} from '../../i18n/formatters.js';
import {i18n} from '../../i18n/index.js';

/** Resolves to the date on which `race` was run, or to null if the runner does not move a later race to today. */
export async function confirmRaceDate(race, nowMs) {
  if (countDaysToRace(race, nowMs) <= 0) return race.date;
  const isConfirmed = await requestConfirmation({
    title: i18n.t('results.futureRace.title'),
    message: i18n.t('results.futureRace.message', {date: formatDate(race.date)}),
    confirmLabel: i18n.t('results.futureRace.confirm'),
  });
  return isConfirmed ? getRaceWallClock(race, nowMs).date : null;
}
