import {addCalendarDays, countCalendarDays, findDateConflict} from '@ridgepace/shared';
import {formatDate} from './formatters.js';
import {i18n} from './index.js';

// The runner's own changes need no explanation, and a break has its own text.
const UNEXPLAINED_CAUSES = ['created', 'settingsChanged', 'absencesChanged', 'missedDays'];
const MAX_NOTICE_AGE_DAYS = 7;

/** A race or an illness can keep the days after a break easy too, and recovery from a race replaces its rules. */
function describeBreak(basis, format) {
  const {gapClass, dayCount, returnDate, easyUntilDate} = basis.trainingBreak;
  if (basis.otherRaces.some(({date, hasResult}) => hasResult && date >= returnDate)) return [];
  const gapKey = format === 'strength' ? 'strength' : gapClass;
  const sentence = i18n.t(`training.revisions.gaps.${gapKey}`, {count: dayCount});
  const hasHardWorkouts =
    ['repeat', 'reduce'].includes(gapKey) &&
    !findDateConflict({kind: 'intervals'}, addCalendarDays(easyUntilDate, 1), basis);
  const date = formatDate(easyUntilDate, 'weekdayDayMonth');
  return hasHardWorkouts
    ? [sentence, i18n.t('training.revisions.gaps.hardWorkouts', {date})]
    : [sentence];
}

/** Why the plan last changed, or '' if that needs no telling on `today`. */
export function describeRevision({basis, format, revisions}, today) {
  if (!basis) return '';
  const cause = basis.cause ?? basis.reason;
  const isExplained =
    !UNEXPLAINED_CAUSES.includes(cause) &&
    countCalendarDays(revisions.at(-1).fromDate, today) <= MAX_NOTICE_AGE_DAYS;
  const sentences = isExplained
    ? [i18n.t([`training.revisions.causes.${cause}`, 'training.revisions.causes.rulesUpdated'])]
    : [];
  if (today <= basis.trainingBreak?.easyUntilDate) sentences.push(...describeBreak(basis, format));
  return sentences.join(' ');
}
