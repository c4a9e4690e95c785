import {encode} from 'uqr';

const QUIET_ZONE_WIDTH = 4;

/** The SVG `path` of the dark modules of `text`'s QR code, in a square of `size` with its quiet zone. */
export function buildQrCode(text) {
  const {data, size} = encode(text, {ecc: 'M', border: QUIET_ZONE_WIDTH});
  const modules = data.flatMap((row, y) =>
    row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')),
  );
  return {size, path: modules.join('')};
}
