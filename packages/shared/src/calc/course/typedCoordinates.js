import {normalizeTypedText, parseDecimal} from '../core/index.js';

const AXES = {lat: {limit: 90, hemispheres: 'NS'}, lon: {limit: 180, hemispheres: 'EW'}};
const ANGLE_PATTERN =
  /^([-+]?)([\d.,]+) *(?:° *(?:([\d.,]+)(?:['′’] *(?:([\d.,]+)['′’"”]{0,2})?)?)?)?$/;
// Splits at a hemisphere, at a separator that no number contains, or after a number that has its decimals.
const PAIR_PATTERNS = [
  /^(.*\d.*[NS])[\s,;]*(.*\d.*)$/i,
  /^([NS].+?)[\s,;]*([EW].+)$/i,
  /^(.+)(?:[;/]|, )(.+)$/,
  /^(.*\d[.,]\d+°?)[\s,]+(.*\d[.,]\d.*)$/,
];

// Some keyboards offer the ordinal indicator for the degree sign, and NFKC would make it a letter.
const normalizeAngles = text => normalizeTypedText(text.replaceAll('º', '°'));

/** Degrees on `axis` ('lat' or 'lon') from `-6.87`, `6,87 W` or `6°52'12"W`; null when invalid. */
export function parseCoordinate(text, axis) {
  const {limit, hemispheres} = AXES[axis];
  const upperText = normalizeAngles(text).toUpperCase();
  const hemisphere = /^[NSEW]|[NSEW]$/.exec(upperText)?.[0] ?? '';
  const match = ANGLE_PATTERN.exec(upperText.replace(hemisphere, '').trim());
  if (!match || !hemispheres.includes(hemisphere) || (hemisphere && match[1])) return null;
  const [degrees, minutes, seconds] = match.slice(2).map((part = '0') => parseDecimal(part).value);
  const magnitude = degrees + minutes / 60 + seconds / 3600;
  if (!(magnitude <= limit && minutes < 60 && seconds < 60)) return null;
  return match[1] === '-' || hemisphere === hemispheres[1] ? -magnitude : magnitude;
}

/** `[latitudeText, longitudeText]` when `text` is a valid pair, as copied from a map; otherwise null. */
export function splitCoordinatePair(text) {
  const pairText = normalizeAngles(text).replace(/^[([]|[)\]]$/g, '');
  const pairs = PAIR_PATTERNS.map(pattern =>
    pattern
      .exec(pairText)
      ?.slice(1)
      .map(part => part.trim()),
  );
  const isValid = pair =>
    pair && parseCoordinate(pair[0], 'lat') !== null && parseCoordinate(pair[1], 'lon') !== null;
  return pairs.find(isValid) ?? null;
}
