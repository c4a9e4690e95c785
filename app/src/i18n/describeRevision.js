import {countCalendarDays} from '@ridgepace/shared';
import {formatDate} from './formatters.js';
import {i18n} from './index.js';

// The runner's own changes need no explanation, and a break has its own text.
const UNEXPLAINED_CAUSES = ['created', 'settingsChanged', 'absencesChanged', 'missedDays'];
const MAX_NOTICE_AGE_DAYS = 7;

/** Why the plan last changed, or '' if that needs no telling on `today`. */
export function describeRevision({basis, format, revisions}, today) {
  if (!basis) return '';
  const {trainingBreak} = basis;
  const cause = basis.cause ?? basis.reason;
  const isExplained =
    !UNEXPLAINED_CAUSES.includes(cause) &&
    countCalendarDays(revisions.at(-1).fromDate, today) <= MAX_NOTICE_AGE_DAYS;
  const sentences = isExplained
    ? [i18n.t([`training.revisions.causes.${cause}`, 'training.revisions.causes.rulesUpdated'])]
    : [];
  if (today <= trainingBreak?.easyUntilDate) {
    const gapKey = format === 'strength' ? 'strength' : trainingBreak.gapClass;
    const date = formatDate(trainingBreak.easyUntilDate, 'weekdayDayMonth');
    sentences.push(
      i18n.t(`training.revisions.gaps.${gapKey}`, {count: trainingBreak.dayCount, date}),
    );
  }
  return sentences.join(' ');
}
