/** A URL that opens the device's own map app. Apple's systems do not handle `geo:`. */
export function buildMapUrl({lat, lon, name}, userAgent) {
  // Android ends the label at a parenthesis, and encodeURIComponent throws on an unpaired surrogate.
  const label = encodeURIComponent(name.replace(/[()\p{Surrogate}]/gu, ''));
  return /iPhone|iPad|Macintosh/.test(userAgent)
    ? `maps://?ll=${lat},${lon}&q=${label}`
    : `geo:${lat},${lon}?q=${lat},${lon}(${label})`;
}
