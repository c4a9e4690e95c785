import {normalizeName} from './normalizeName.js';

// Keys of version 1.1 have no word boundaries, so these also take the first letters of a following
// word. They do so for every spelling of the unit alike.
const KILOMETRE_PATTERN = /(\dk)(?:ilomet(?:er|r[eoi])|[ms])+/g;
const MILE_PATTERN = /(\dm)(?:le|[irs])+/g;

/**
 * `<name>:<year>`, without case, accents, punctuation or the year repeated in `name`. Returns null when
 * no letter or digit remains.
 */
export function buildReadableRaceKey(name, date) {
  const year = date.slice(0, 4);
  const shortYearPattern = new RegExp(`['’‘]${year.slice(2)}(?!\\w)`, 'g');
  const yearPattern = new RegExp(`(^|\\D)${year}(?!\\d)`, 'g');
  const words = normalizeName(name.replace(shortYearPattern, ' '))
    .replace(yearPattern, '$1')
    .match(/\S+/g);
  return words && `${words.join(' ')}:${year}`;
}

/** Removes spaces and the spelling of distance units. Stored community times depend on this format. */
export const canonicalizeRaceKey = raceKey =>
  raceKey.replaceAll(' ', '').replace(KILOMETRE_PATTERN, '$1').replace(MILE_PATTERN, '$1');

/** The key under which the times of one race and year are compared, or null. */
export function buildRaceKey(name, date) {
  const readableKey = buildReadableRaceKey(name, date);
  return readableKey && canonicalizeRaceKey(readableKey);
}
