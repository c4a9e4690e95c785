import {normalizeName} from '../ranking/normalizeName.js';

const GENERIC_WORDS = new Set(
  `aid station checkpoint cp vp ravitaillement ravito refuge rifugio refugio col lac lake creek ridge
  road the les des del della der`.split(/\s+/),
);
const MIN_WORD_LENGTH = 3;

/** Returns `compareNames(left, right)`: 1 for the same name, 0 for names without a distinctive word in common. */
export function createNameComparator() {
  const termsByName = new Map();
  function getTerms(name) {
    if (!termsByName.has(name)) {
      const words = normalizeName(name ?? '').split(' ');
      termsByName.set(name, {
        key: words.join(''),
        words: words.filter(word => word.length >= MIN_WORD_LENGTH && !GENERIC_WORDS.has(word)),
      });
    }
    return termsByName.get(name);
  }
  return function compareNames(leftName, rightName) {
    const [left, right] = [getTerms(leftName), getTerms(rightName)];
    if (left.key === right.key) return left.key === '' ? 0 : 1;
    const sharedCount = left.words.filter(word => right.words.includes(word)).length;
    return sharedCount && (1.8 * sharedCount) / (left.words.length + right.words.length);
  };
}

/**
 * Pairs two lists in course order without crossings, for the highest sum of `getScore(station, other)`,
 * where 0 forbids a pair. Returns the item of `others`, or undefined, for each of `stations`.
 */
export function matchStations(stations, others, getScore) {
  const totals = [new Float64Array(others.length + 1)];
  for (const station of stations) {
    const above = totals.at(-1);
    const row = new Float64Array(others.length + 1);
    others.forEach((other, index) => {
      row[index + 1] = Math.max(
        row[index],
        above[index + 1],
        above[index] + getScore(station, other),
      );
    });
    totals.push(row);
  }
  const matches = stations.map(() => undefined);
  for (let row = stations.length, column = others.length; row > 0 && column > 0;) {
    if (totals[row][column] === totals[row][column - 1]) column--;
    else if (totals[row][column] === totals[row - 1][column]) row--;
    else matches[--row] = others[--column];
  }
  return matches;
}
