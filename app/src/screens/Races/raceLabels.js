import {countCalendarDays} from '@ridgepace/shared';
import {formatDuration} from '../../i18n/formatters.js';
import {i18n} from '../../i18n/index.js';

/** Badge props for a race: its countdown, its outcome, or that it is live. */
export function describeRaceStatus({race, result, status}, today) {
  const describe = (key, tone, values) => ({label: i18n.t(`races.status.${key}`, values), tone});
  if (status === 'live') return describe('live', 'danger');
  if (status === 'dnf') return describe('dnf', 'warning');
  if (status === 'finished') {
    return describe('finished', 'accent', {time: formatDuration(result.finishS)});
  }
  const dayCount = countCalendarDays(today, race.date);
  if (dayCount < 0) return describe('awaitingResult', 'neutral');
  return describe(['today', 'tomorrow'][dayCount] ?? 'inDays', 'accent', {dayCount});
}
