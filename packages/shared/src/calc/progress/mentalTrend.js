import {addCalendarDays, countCalendarDays, sumBy} from '../core/index.js';

const TREND_DAY_COUNT = 120;
// A race this close to the first or last entry explains it, so the axis extends to include it.
const RACE_MARGIN_DAY_COUNT = 14;

/**
 * Daily means of mood and confidence over the TREND_DAY_COUNT days up to the newest entry, with the
 * races of that period. `fraction` runs from 0 at `fromDate` to 1 at `toDate`. Returns null with
 * fewer than two days.
 */
export function buildMentalTrend({entries, races}) {
  const allDates = [...new Set(entries.map(entry => entry.date))].sort();
  const lastDate = allDates.at(-1);
  const dates = allDates.filter(date => countCalendarDays(date, lastDate) <= TREND_DAY_COUNT);
  if (dates.length < 2) return null;

  const firstRaceDate = addCalendarDays(dates[0], -RACE_MARGIN_DAY_COUNT);
  const lastRaceDate = addCalendarDays(lastDate, RACE_MARGIN_DAY_COUNT);
  const markedRaces = races
    .filter(race => race.date >= firstRaceDate && race.date <= lastRaceDate)
    .sort((left, right) => countCalendarDays(right.date, left.date));
  const axisDates = [...dates, ...markedRaces.map(race => race.date)].sort();
  const [fromDate, toDate] = [axisDates[0], axisDates.at(-1)];
  const getFraction = date =>
    countCalendarDays(fromDate, date) / countCalendarDays(fromDate, toDate);

  const days = dates.map(date => {
    const dayEntries = entries.filter(entry => entry.date === date);
    return {date, fraction: getFraction(date), ...averageRatings(dayEntries)};
  });
  return {
    fromDate,
    toDate,
    days,
    means: averageRatings(days),
    raceMarkers: markedRaces.map(race => ({race, fraction: getFraction(race.date)})),
  };
}

function averageRatings(items) {
  return {
    mood: sumBy(items, item => item.mood) / items.length,
    confidence: sumBy(items, item => item.confidence) / items.length,
  };
}
