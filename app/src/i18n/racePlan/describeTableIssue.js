import {formatClockTime, formatDate} from '../formatters.js';
import {i18n} from '../index.js';

/** The message for one of the `issues` of `readCheckpointTable`. */
export const describeTableIssue = ({code, name, ...values}, race) =>
  i18n.t(`planTables.issues.${code}`, {
    ...values,
    name: name ?? i18n.t('planTables.unnamedRow'),
    start: `${formatDate(race.date)}, ${formatClockTime(race.startTime)}`,
  });
