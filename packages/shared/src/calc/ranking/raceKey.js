import {normalizeName} from './normalizeName.js';

/**
 * `<name>:<year>`, without case, accents, punctuation, spaces or the year repeated in `name`.
 * Returns null when no letter or digit remains. Stored community times depend on this format.
 */
export function buildRaceKey(name, date) {
  const year = date.slice(0, 4);
  const shortYearPattern = new RegExp(`['’‘]${year.slice(2)}(?!\\w)`, 'g');
  const yearPattern = new RegExp(`(^|\\D)${year}(?!\\d)`, 'g');
  const compactName = normalizeName(name.replace(shortYearPattern, ' '))
    .replace(yearPattern, '$1')
    .replaceAll(' ', '');
  return compactName ? `${compactName}:${year}` : null;
}
