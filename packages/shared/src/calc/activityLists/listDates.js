import {CodedError} from '../../CodedError.js';
import {DAY_MS, MINUTE_MS} from '../core/index.js';
import {foldCell} from './listValues.js';

// The start of each month's name in the languages of Strava's exports, as `foldCell` returns it.
const MONTH_PATTERNS = [
  'jan|ene|gen|sty|led|tammi|oca|янв',
  'feb|fev|peb|lut|uno|helmi|sub|фев',
  'mar(?!ras)|mr[tz]|maa[rl]|bre|mac|мар',
  'a[bpv]r|kwi|dub|huhti|nis|апр',
  'ma[gijy]|mei|kve|touko|ма[ия]',
  'jui?n|giu|hun|cze|cvn|kesa|haz|июн',
  'jui?l|lug|hul|lip|cvc|heina|tem|июл',
  'aug|aou|ag[otu]|ogo|sie|srp|elo|авг',
  'se[pt]|wrz|zar|syys|eyl|сен',
  'o[cktu]t|paz|rij|loka|eki|окт',
  'no[bv]|lis|marras|kas|ноя',
  'de[csz]|di[cs]|gru|pro|joulu|ara|дек',
];
const MONTH_PATTERN = new RegExp(`(?:^|[ .,/-])(?:(${MONTH_PATTERNS.join(')|(')}))`);
const TIME_PATTERNS = [
  /(\d\d?):(\d\d)(?::(\d\d))?(?:[.,]\d+)?(?:([-+])(\d\d):?(\d\d)$)?/,
  / (\d\d?)\.(\d\d)\.(\d\d)$/,
  / (\d\d?) ?[h時时시] ?(\d\d?) ?(?:min|分|분) ?(\d\d?)/,
];
const MORNING_PATTERN = /\d ?a\.? ?m\b|[上早]午|凌晨|清晨|午前|오전/;
const AFTERNOON_PATTERN = /\d ?p\.? ?m\b|[下中]午|晚上|午後|오후/;
const SERIAL_DATE_PATTERN = /^\d{5}[.,]\d+$/;
const SERIAL_EPOCH_MS = Date.UTC(1899, 11, 30);

function buildDateMs(year, month, day) {
  const dateMs = Date.UTC(year < 100 ? 2000 + year : year, month - 1, day);
  return month >= 1 && month <= 12 && new Date(dateMs).getUTCDate() === day ? dateMs : NaN;
}

function parseTimeOfDayMs(text, [, hours, minutes, seconds = 0, sign, zoneHours, zoneMinutes]) {
  if (hours > 23 || minutes > 59 || seconds > 59) return NaN;
  const isAfternoon = AFTERNOON_PATTERN.test(text);
  const hour = isAfternoon || MORNING_PATTERN.test(text) ? (hours % 12) + 12 * isAfternoon : hours;
  const offsetMinutes = sign ? Number(`${sign}1`) * (zoneHours * 60 + Number(zoneMinutes)) : 0;
  return (hour * 60 + Number(minutes) - offsetMinutes) * MINUTE_MS + seconds * 1000;
}

const createReadings = (dayFirst, monthFirst = dayFirst) => ({dayFirst, monthFirst});

/** The time in `cell` under each date order, as if it were UTC. An impossible reading is NaN. */
function parseReadings(cell) {
  const text = foldCell(cell);
  if (SERIAL_DATE_PATTERN.test(text)) {
    const elapsedS = Math.round((text.replace(',', '.') * DAY_MS) / 1000);
    return createReadings(SERIAL_EPOCH_MS + elapsedS * 1000);
  }
  const timeMatch = TIME_PATTERNS.reduce((match, pattern) => match ?? pattern.exec(text), null);
  if (!timeMatch) return createReadings(NaN);
  const timeOfDayMs = parseTimeOfDayMs(text, timeMatch);
  const buildTimeMs = (year, month, day) => buildDateMs(year, month, day) + timeOfDayMs;
  const numbers = (text.replace(timeMatch[0], ' ').match(/\d+/g) ?? []).map(Number);
  const [first, second, third] = numbers;
  if (numbers.length === 2) {
    const month = MONTH_PATTERN.exec(text)?.findLastIndex(Boolean);
    return createReadings(
      first > 31 ? buildTimeMs(first, month, second) : buildTimeMs(second, month, first),
    );
  }
  if (numbers.length !== 3) return createReadings(NaN);
  if (first > 31) return createReadings(buildTimeMs(first, second, third));
  const dayFirstMs = buildTimeMs(third, second, first);
  // No locale puts the month first between dots.
  return /\d\. ?\d+\./.test(text.replace(timeMatch[0], ''))
    ? createReadings(dayFirstMs)
    : createReadings(dayFirstMs, buildTimeMs(third, first, second));
}

/**
 * The wall-clock time in each of `cells` as UTC milliseconds, or NaN. `dateOrder` is 'dayFirst' or
 * 'monthFirst'; without it, the cells must settle the order.
 */
export function parseDateColumn(cells, dateOrder) {
  const readings = cells.map(parseReadings);
  const countValid = order => readings.filter(reading => !Number.isNaN(reading[order])).length;
  const dayFirstLead = countValid('dayFirst') - countValid('monthFirst');
  const ambiguousIndex = readings.findIndex(
    ({dayFirst, monthFirst}) => Math.abs(dayFirst - monthFirst) > 0,
  );
  if (!dateOrder && dayFirstLead === 0 && ambiguousIndex >= 0) {
    const value = cells[ambiguousIndex].trim().slice(0, 40);
    throw new CodedError('listDateOrderUnknown', `"${value}" fits both date orders.`, {value});
  }
  const order = dateOrder ?? (dayFirstLead < 0 ? 'monthFirst' : 'dayFirst');
  return readings.map(reading => reading[order]);
}

/** `wallClockMs`, a result of `parseDateColumn`, as an ISO date and time without an offset, or null. */
export const formatWallClock = wallClockMs =>
  wallClockMs ? new Date(wallClockMs).toISOString().slice(0, -1) : null;
