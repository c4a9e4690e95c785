import {computeDistanceM, normalizeName} from '@ridgepace/shared';
import {PREFIX_LENGTH} from './createNameIndex.js';
import {abbreviateSaint, loadPlaceIndex} from './placeIndex.js';
import {findTimeZone} from './timeZones.js';

const MAX_RESULT_COUNT = 8;
const MAX_WORD_COUNT = 10;
// Before unknown words, a shorter name such as "La" or "San" is the start of an unlisted place.
const MIN_STANDALONE_NAME_LENGTH = 5;
const NEARBY_RADIUS_M = 100_000;
// A place outranks the main name of another with an alternate one only if it is much larger.
const ALTERNATE_NAME_WEIGHT = 0.2;

const splitWords = text => abbreviateSaint(normalizeName(text)).split(' ', MAX_WORD_COUNT);

/** 0 for a whole name, 1 for its start, 2 for a later word and 3 for the start of an alternate name. */
function getNameRank({isNameStart, isNameEnd}, isAlternate) {
  if (isNameStart && isNameEnd) return 0;
  if (isAlternate) return 3;
  return isNameStart ? 1 : 2;
}

/** Only the last of `areaWords` may be incomplete, and it then ranks behind the start of a name. */
function matchArea(area, areaWords) {
  const missingWords = areaWords.filter(word => !area.words.includes(` ${word} `));
  const lastWord = areaWords.at(-1);
  const isIncomplete = missingWords.includes(lastWord) && area.words.includes(` ${lastWord}`);
  return {
    unknownWordCount: missingWords.length - Number(isIncomplete),
    areaRank: Number(isIncomplete) + (areaWords.length > 0 ? 0.5 : 0),
  };
}

/** The places for one division of the text into `name` and `areaWords`. `isExplicit` means by a comma. */
function* findCandidates(index, {name, areaWords, isExplicit}) {
  const areaMatches = new Map();
  for (const isAlternate of [false, true]) {
    for (const match of isAlternate ? index.findAlternateNames(name) : index.findNames(name)) {
      if (isAlternate && !match.isNameStart) continue;
      if (areaWords.length > 0 && !isExplicit && !match.isWordEnd) continue;
      const [city, area] = [index.cities[match.itemIndex], index.areas[match.itemIndex]];
      const nameRank = getNameRank(match, isAlternate);
      if (!areaMatches.has(area)) areaMatches.set(area, matchArea(area, areaWords));
      const {unknownWordCount, areaRank} = areaMatches.get(area);
      const isStandalone = nameRank === 0 && name.length >= MIN_STANDALONE_NAME_LENGTH;
      if (unknownWordCount > 0 && !isStandalone && !isExplicit) continue;
      const weight = city.population * (isAlternate ? ALTERNATE_NAME_WEIGHT : 1);
      yield {city, area, unknownWordCount, isNearby: false, rank: nameRank + areaRank, weight};
    }
  }
}

function* listDivisions(text) {
  const words = splitWords(text);
  const wordCountBeforeComma = splitWords(text.split(',')[0]).filter(Boolean).length;
  if (wordCountBeforeComma === 0) return;
  for (let wordCount = 1; wordCount <= words.length; wordCount++) {
    const name = words.slice(0, wordCount).join(' ');
    if (name.length < PREFIX_LENGTH) continue;
    yield {name, areaWords: words.slice(wordCount), isExplicit: wordCount === wordCountBeforeComma};
  }
}

const compareCandidates = (left, right) =>
  left.unknownWordCount - right.unknownWordCount ||
  right.isNearby - left.isNearby ||
  left.rank - right.rank ||
  right.weight - left.weight;

/** Returns the best MAX_RESULT_COUNT of the sorted `results` and `candidate`, one per place. */
function addResult(results, candidate) {
  const lastResult = results[MAX_RESULT_COUNT - 1];
  if (lastResult && compareCandidates(candidate, lastResult) >= 0) return results;
  return [...results, candidate]
    .sort(compareCandidates)
    .filter((result, index, sorted) => sorted.findIndex(({city}) => city === result.city) === index)
    .slice(0, MAX_RESULT_COUNT);
}

function isNearPosition(city, position) {
  const [lon, lat] = city.loc.coordinates;
  return computeDistanceM(lat, lon, position.lat, position.lon) <= NEARBY_RADIUS_M;
}

async function convertToPlace({city: {cityId, name, loc}, area}) {
  const [lon, lat] = loc.coordinates;
  const timeZone = await findTimeZone(lat, lon);
  return {id: cityId, name, region: area.regionName, country: area.countryName, lat, lon, timeZone};
}

/** `text` is a name, optionally followed by a region or country. Places near `lat` and `lon` come first. */
export async function searchPlaces(text, {lat, lon} = {}) {
  const index = await loadPlaceIndex();
  const position = lat !== undefined && lon !== undefined && {lat, lon};
  let results = [];
  for (const division of listDivisions(text)) {
    for (const candidate of findCandidates(index, division)) {
      if (position) candidate.isNearby = isNearPosition(candidate.city, position);
      results = addResult(results, candidate);
    }
  }
  const bestResults = results.filter(
    result => result.unknownWordCount === results[0].unknownWordCount,
  );
  return {places: await Promise.all(bestResults.map(convertToPlace))};
}
