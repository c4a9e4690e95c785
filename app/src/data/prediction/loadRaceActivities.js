import {DAY_MS, REFERENCE_RULES} from '@ridgepace/shared';

// Covers any time zone, and the copies of a workout that starts at the end of a month.
const MARGIN_DAY_COUNT = 3;

/** Loads the activities of each race's day and reference window that launch left in storage. */
export function loadRaceActivities(database, races) {
  return database.loadRecordsInRanges(
    'activity',
    races.map(({date}) => ({
      fromMs: Date.parse(date) - (REFERENCE_RULES.windowDays + MARGIN_DAY_COUNT) * DAY_MS,
      toMs: Date.parse(date) + MARGIN_DAY_COUNT * DAY_MS,
    })),
  );
}
