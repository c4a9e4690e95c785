import {parseDecimal} from '../core/index.js';

const AXES = {lat: {limit: 90, hemispheres: 'NS'}, lon: {limit: 180, hemispheres: 'EW'}};
const ANGLE_PATTERN = /^([-−+]?)([\d.,]+) *(?:[°º] *(?:([\d.,]+)['′’] *(?:([\d.,]+)["″”])?)?)?$/;
// Splits after the latitude's hemisphere, at a semicolon, or after a number that has its decimals.
const PAIR_PATTERNS = [
  /^(.*\d.*[NS])[\s,;]+(.*\d.*)$/i,
  /^(.+);(.+)$/,
  /^(.*\d[.,]\d+°?)[\s,]+(.*\d[.,]\d.*)$/,
];

/** Degrees on `axis` ('lat' or 'lon') from `-6.87`, `6,87 W` or `6°52'12"W`; null when invalid. */
export function parseCoordinate(text, axis) {
  const {limit, hemispheres} = AXES[axis];
  const upperText = text.trim().toUpperCase();
  const hemisphere = /^[NSEW]|[NSEW]$/.exec(upperText)?.[0] ?? '';
  const match = ANGLE_PATTERN.exec(upperText.replace(hemisphere, '').trim());
  if (!match || !hemispheres.includes(hemisphere) || (hemisphere && match[1])) return null;
  const [degrees, minutes, seconds] = match.slice(2).map((part = '0') => parseDecimal(part).value);
  const magnitude = degrees + minutes / 60 + seconds / 3600;
  if (!(magnitude <= limit && minutes < 60 && seconds < 60)) return null;
  return /[-−]/.test(match[1]) || hemisphere === hemispheres[1] ? -magnitude : magnitude;
}

/** `[latitudeText, longitudeText]` when `text` is a valid pair, as copied from a map; otherwise null. */
export function splitCoordinatePair(text) {
  const pairs = PAIR_PATTERNS.map(pattern =>
    pattern
      .exec(text.trim())
      ?.slice(1)
      .map(part => part.trim()),
  );
  const isValid = pair =>
    pair && parseCoordinate(pair[0], 'lat') !== null && parseCoordinate(pair[1], 'lon') !== null;
  return pairs.find(isValid) ?? null;
}
