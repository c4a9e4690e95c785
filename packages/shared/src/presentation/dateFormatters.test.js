import {expect, test} from 'vitest';
import {createDateFormatters, isMonthFirstLocale} from './index.js';

const american = createDateFormatters({uses24HourClock: false, isMonthFirst: true});

test.each([
  ['00:00', '12:00 am'],
  ['00:59', '12:59 am'],
  ['07:05', '7:05 am'],
  ['11:59', '11:59 am'],
  ['12:00', '12:00 pm'],
  ['23:59', '11:59 pm'],
])('%s is %s on a 12-hour clock', (time, expected) => {
  expect(american.formatClockTime(time)).toBe(expected.replace(' ', '\u00a0'));
  expect(createDateFormatters().formatClockTime(time)).toBe(time);
});

test('an expected time that rounds up to midnight names the next day', () => {
  const race = {utcOffsets: [{fromMs: 0, offsetMinutes: -420}]};
  const timeMs = Date.parse('2027-06-27T06:59:40Z');
  expect(american.formatRaceTime(race, timeMs)).toBe('Sat 11:59\u00a0pm');
  expect(american.formatScheduleTime(race, timeMs)).toBe('Sun 12:00\u00a0am');
});

test('dates follow the order of the locale', () => {
  expect(american.formatDate('2027-06-13')).toBe('Sun, Jun 13, 2027');
  expect(createDateFormatters().formatDate('2027-06-13')).toBe('Sun 13 Jun 2027');
  const locales = ['en-US', 'en-GB', 'en-AU', 'de-DE', 'fr', 'ja-JP', 'ar-EG', 'fa-IR', 'hu-HU'];
  expect(locales.filter(isMonthFirstLocale)).toEqual(['en-US', 'ja-JP', 'fa-IR', 'hu-HU']);
});
