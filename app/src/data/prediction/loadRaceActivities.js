import {DAY_MS, REFERENCE_RULES, memoizeByIdentity} from '@ridgepace/shared';

// Covers any time zone, and the copies of a workout that starts at the end of a month.
const MARGIN_DAY_COUNT = 3;

/** The race dates for which `loadRaceActivities` has completed. */
export const getLoadedRaceDates = memoizeByIdentity(() => new Set());

/** The period whose activities can affect the times of a race on `date`. */
export const getRaceActivityRange = ({date}) => ({
  fromMs: Date.parse(date) - (REFERENCE_RULES.windowDays + MARGIN_DAY_COUNT) * DAY_MS,
  toMs: Date.parse(date) + MARGIN_DAY_COUNT * DAY_MS,
});

/** Loads the activities of each race's day and reference window that launch left in storage. */
export async function loadRaceActivities(database, races) {
  await database.loadRecordsInRanges('activity', races.map(getRaceActivityRange));
  for (const {date} of races) getLoadedRaceDates(database).add(date);
}
