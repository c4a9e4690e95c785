// A time is `{valueS, hasSeconds, kind, day}`. `kind` is 'clock', 'elapsed' or, if the text does not say, null.
import {HOUR_S} from '../core/index.js';
import {listWeekdayIndexes} from './vocabulary.js';

const MERIDIEM = String.raw`(?: ?([ap])\.? ?m\b\.?|([ap])\b)`;
export const TIME_SOURCE = [
  String.raw`\d{1,3}:[0-5]\d(?::[0-5]\d(?:[.,]\d+)?)?${MERIDIEM}?`,
  String.raw`\d{1,2}(?:\.[0-5]\d)?${MERIDIEM}`,
  String.raw`\d{1,3}(?:[.,]\d+)? ?(?:hours?|hrs?|h|u|時間?)(?![a-z])(?: ?[0-5]?\d ?(?:min|mn|m|'|分)(?: ?[0-5]\d ?s)?|[0-5]\d)?`,
].join('|');
const TIME_PATTERN = new RegExp(String.raw`(?<![\d:])(?:${TIME_SOURCE})`, 'g');
const MAX_OTHER_LETTER_COUNT = 24;
const MAX_TEXT_LENGTH = 80;

/** `{weekdayIndexes, numbers, dayOffset}` from the text beside a time, or null if it names no day. */
function parseDay(text) {
  const [, ordinal] = /\b(?:day|jour|tag|dia|giorno|[dj]) ?(\d)\b/.exec(text) ?? [];
  const [, increment] = /\+ ?(\d)(?!\d)/.exec(text) ?? [];
  const dayOffset = increment ? Number(increment) : ordinal ? ordinal - 1 : null;
  const words = text.replace(/\d[月日]|曜日/g, ' ').match(/[a-z]+|[月火水木金土日]/g) ?? [];
  const weekdayIndexes = words.flatMap(listWeekdayIndexes);
  const numbers = dayOffset === null ? (text.match(/(?<!\d)\d{1,2}(?!\d)/g) ?? []).map(Number) : [];
  const hasDay = dayOffset !== null || weekdayIndexes.length + numbers.length > 0;
  return hasDay ? {weekdayIndexes, numbers, dayOffset} : null;
}

function parseTime(text, dayText) {
  const [hours, minutes = 0, seconds] = text
    .replace(/^(\d+)\.(\d\d ?[ap])/, '$1:$2')
    .match(/\d+(?:[.,]\d+)?/g)
    .map(digits => Number(digits.replace(',', '.')));
  const meridiem = /[ap]/.exec(text)?.[0];
  const [, dayCount] = /(\d+) ?(?:days?|d|j)\b/.exec(dayText) ?? [];
  const isElapsed = dayCount !== undefined && !dayText.includes('+');
  const totalHours = meridiem
    ? (hours % 12) + (meridiem === 'p' ? 12 : 0)
    : hours + (isElapsed ? 24 * dayCount : 0);
  const day = isElapsed ? null : parseDay(dayText);
  const isClock = meridiem || day || /uhr/.test(dayText);
  return {
    valueS: Math.round(totalHours * HOUR_S + minutes * 60 + (seconds ?? 0)),
    hasSeconds: seconds !== undefined,
    kind: isClock ? 'clock' : isElapsed || /hour|hr|時間/.test(text) ? 'elapsed' : null,
    day,
  };
}

/** Rewrites "15.30" and "1530", which are times only beside a day or a unit, or with `isTimeExpected`. */
function insertColon(text, isTimeExpected) {
  const hasContext =
    isTimeExpected ||
    /\d ?(uhr|h|[ap]m)\b|\d{4} ?hrs/.test(text) ||
    (text.match(/[a-z]+/g) ?? []).some(
      word => word !== 'mi' && listWeekdayIndexes(word).length > 0,
    );
  if (!hasContext || /\d:\d|\dh\d|[.,]\d+ ?(hr|hour)/.test(text)) return text;
  if (/^\d{1,2}([.,]\d|[.,][6-9]\d)?$/.test(text)) return `${text}h`;
  return text.replace(/^(.*)(?<![\d./-])(\d{1,2})[.,]?([0-5]\d)(?![\d./])/, '$1$2:$3');
}

/** The times in a cell, in order: one, or several as in "8:00 – 13:15". Empty for any other text. */
export function parseTimes(cellText, isTimeExpected = false) {
  if (cellText.length > MAX_TEXT_LENGTH) return [];
  const plainText = cellText
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/(\d)t(\d\d:[\d:.]+)(z|[+-]\d\d:?\d\d)?/, '$1 $2')
    .replace(/(?<![\d:.])(\d\d?) ?uhr/, '$1:00 uhr')
    .replace(/(\d) h ([0-5]\d)\b/g, '$1h$2')
    .replace(/(12(:00)? ?(pm)? ?)?\(?\b(noon|midday|midi)\b\)?/, '12:00 pm')
    // Organisers disagree on the day to which midnight belongs.
    .replace(/^\D*(12(:00)?\D*)?\b(midnight|minuit)\b\D*$/, '12:00 am')
    .replace(/^(.*\d[:h].*)\([^)]*\d ?[:h][^)]*\)/, '$1');
  const text = insertColon(plainText, isTimeExpected);
  const matches = [...text.matchAll(TIME_PATTERN)];
  if (matches.length === 0) return [];
  const gaps = text.replace(TIME_PATTERN, '\n').split('\n');
  if (gaps.join('').replace(/[^a-z]/g, '').length > MAX_OTHER_LETTER_COUNT) return [];
  if (/^\d{4}$/.test(plainText)) return [{...parseTime(text, ''), kind: 'clock'}];
  if (matches.length === 1) return [parseTime(matches[0][0], gaps.join(' '))];
  const gapOffset = parseDay(gaps[0]) ? 0 : 1;
  return matches.map((match, index) => parseTime(match[0], gaps[index + gapOffset]));
}
