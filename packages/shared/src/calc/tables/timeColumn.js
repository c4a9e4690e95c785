// Turns a column of times into seconds after the start. An entry is `{time, distanceM}`, in course order.
import {RACE_PLAN_LIMITS} from '../../schemas/racePlan.js';
import {
  HOUR_S,
  MIN_HUMAN_PACE_S_PER_KM,
  addCalendarDays,
  computeEffortKm,
  computeMedian,
  getWeekdayIndex,
  sumBy,
} from '../core/index.js';
import {TYPICAL_CUTOFF_PACE_S_PER_EFFORT_KM} from '../racePlan/cutoffSuggestion.js';
import {resolveCutoffS} from '../racePlan/schedule.js';

export const DAY_S = 24 * HOUR_S;
const MAX_PACE_S_PER_M = 2.4;
const MAX_FIRST_WAIT_S = 6 * HOUR_S;
// On a short leg, a time slightly before the previous one is a mistake, and not on the next day.
const MAX_REVERSAL_S = 3 * HOUR_S;
const USUAL_PACE_LOG_RANGE = 0.5;
const HEADER_HINT_WEIGHT = 0.15;
// Some Japanese tables continue the clock beyond 24:00.
const BEYOND_DAY_WEIGHT = 0.2;
// Some American tables have a 12-hour clock without "am" and "pm".
const HALF_DAY_PENALTY = 0.1;
const AMBIGUOUS_MISFIT_DIFFERENCE = 0.05;

function listRaceDays(race) {
  return Array.from({length: RACE_PLAN_LIMITS.maxCutoffDayOffset + 1}, (_, dayOffset) => {
    const date = addCalendarDays(race.date, dayOffset);
    const [, month, dayOfMonth] = date.split('-').map(Number);
    return {dayOffset, month, dayOfMonth, weekdayIndex: getWeekdayIndex(date)};
  });
}

/** The race days that `day` can mean. A date is read in whichever order of day and month fits the race. */
function filterNamedDays(raceDays, {dayOffset, numbers, weekdayIndexes}) {
  if (dayOffset !== null) return raceDays.filter(day => day.dayOffset === dayOffset);
  const datedDays = raceDays.filter(({month, dayOfMonth}) => {
    const otherNumbers = numbers.filter((_, index) => index !== numbers.indexOf(dayOfMonth));
    return numbers.includes(dayOfMonth) && (numbers.length === 1 || otherNumbers.includes(month));
  });
  return datedDays.length > 0
    ? datedDays
    : raceDays.filter(day => weekdayIndexes.includes(day.weekdayIndex));
}

function convertToCutoff(clockS) {
  const parts = [Math.floor((clockS % DAY_S) / HOUR_S), Math.floor(clockS / 60) % 60];
  const time = parts.map(part => String(part).padStart(2, '0')).join(':');
  return {kind: 'clock', dayOffset: Math.floor(clockS / DAY_S), time};
}

/**
 * Each time is on its named day or, without one that fits, the first after the previous time that a
 * runner can reach. `periodS` is that of the table's clock.
 */
function resolveClockTimes(entries, race, periodS) {
  const raceDays = listRaceDays(race);
  const [hours, minutes] = race.startTime.split(':').map(Number);
  const startS = hours * HOUR_S + minutes * 60;
  let previous = {clockS: startS, distanceM: 0};
  let hasDayMismatch = false;
  const values = entries.map(({time: {valueS, day}, distanceM}, index) => {
    const maxLegS = (distanceM - previous.distanceM) * MAX_PACE_S_PER_M;
    const reversalS = index > 0 && maxLegS < DAY_S - MAX_REVERSAL_S ? MAX_REVERSAL_S : 0;
    const earliestS = Math.max(
      previous.clockS - reversalS,
      startS + (distanceM / 1000) * MIN_HUMAN_PACE_S_PER_KM,
    );
    const periodCount = Math.max(0, Math.ceil((earliestS - valueS) / periodS));
    const latestS = previous.clockS + maxLegS + (index === 0 ? MAX_FIRST_WAIT_S : DAY_S);
    const namedS =
      day && !hasDayMismatch
        ? filterNamedDays(raceDays, day)
            .map(({dayOffset}) => dayOffset * DAY_S + valueS)
            .find(clockS => clockS >= previous.clockS - reversalS && clockS <= latestS)
        : undefined;
    // Organisers disagree on the day to which midnight belongs.
    hasDayMismatch ||= Boolean(day) && namedS === undefined && valueS % DAY_S !== 0;
    previous = {clockS: namedS ?? periodCount * periodS + valueS, distanceM};
    // A first cut-off just before a wrong start time would move all the others by a day.
    hasDayMismatch ||= index === 0 && previous.clockS > latestS;
    const cutoff = convertToCutoff(previous.clockS);
    return {cutoff, elapsedS: resolveCutoffS(race, cutoff) + (valueS % 60)};
  });
  return {values, hasDayMismatch};
}

const resolveElapsedTimes = entries => ({
  values: entries.map(({time: {valueS: elapsedS}}) => ({
    cutoff: {kind: 'elapsed', elapsedS},
    elapsedS,
  })),
  hasDayMismatch: false,
});

/** How uneven and how unusual the paces from the start are, on a logarithmic scale. */
function measureMisfit(entries, values, race) {
  const logPaces = values.map(({elapsedS}, index) =>
    Math.log(Math.max(1, elapsedS) / entries[index].distanceM),
  );
  const median = computeMedian(logPaces);
  const typicalPace =
    (TYPICAL_CUTOFF_PACE_S_PER_EFFORT_KM * computeEffortKm(race)) / race.distanceM;
  const deviation = Math.abs(median - Math.log(typicalPace));
  return (
    sumBy(logPaces, logPace => Math.abs(logPace - median)) / logPaces.length +
    0.3 * Math.max(0, deviation - USUAL_PACE_LOG_RANGE) +
    0.02 * deviation
  );
}

/**
 * Reads `entries`, which must not be empty, as clock or elapsed times: as `chosenKind`, as the cells
 * say, or by the more even pace. `hintedKind` is the header's. Returns `{kind, isAmbiguous, misfit,
 * hasDayMismatch, values: [{cutoff, elapsedS}]}`.
 */
export function resolveTimes({entries, race, chosenKind, hintedKind}) {
  const isStated = kind => entries.some(({time}) => time.kind === kind);
  const statedKind = chosenKind ?? ['clock', 'elapsed'].find(isStated);
  const isBeyondDay = entries.some(({time}) => time.valueS > DAY_S);
  const canLackMeridiem = entries.every(
    ({time}) => !time.kind && time.valueS >= HOUR_S && time.valueS < 13 * HOUR_S,
  );
  const [best, ...others] = [
    {kind: 'clock', periodS: DAY_S},
    ...(canLackMeridiem ? [{kind: 'clock', periodS: DAY_S / 2, penalty: HALF_DAY_PENALTY}] : []),
    {kind: 'elapsed'},
  ]
    .filter(({kind}) => kind === (statedKind ?? kind))
    .map(({kind, periodS, penalty = 0}) => {
      const resolved = periodS
        ? resolveClockTimes(entries, race, periodS)
        : resolveElapsedTimes(entries);
      const misfit = measureMisfit(entries, resolved.values, race);
      const cost =
        misfit +
        penalty -
        (kind === hintedKind ? HEADER_HINT_WEIGHT : 0) -
        (kind === 'elapsed' && isBeyondDay ? BEYOND_DAY_WEIGHT : 0);
      return {kind, misfit, cost, ...resolved};
    })
    .sort((left, right) => left.cost - right.cost);
  const other = others.find(({kind}) => kind !== best.kind);
  const isAmbiguous =
    Boolean(other) &&
    other.cost - best.cost < AMBIGUOUS_MISFIT_DIFFERENCE &&
    other.values[0].elapsedS !== best.values[0].elapsedS;
  return {...best, isAmbiguous};
}
