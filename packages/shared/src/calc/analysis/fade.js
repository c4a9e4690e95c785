export const FADE_MARGIN = 0.08;
// Shares of the effort covered: the longest gap to interpolate across, and how far off a station may be.
const MAX_HALFWAY_GAP_SHARE = 0.05;
const MAX_STATION_OFFSET_SHARE = 0.17;

/** 'heavy', 'typical' or 'light', against the usual slowdown for the duration. */
function classifyFade(ratio, expectedRatio) {
  if (ratio > expectedRatio + FADE_MARGIN) return 'heavy';
  return ratio < expectedRatio - FADE_MARGIN / 2 ? 'light' : 'typical';
}

/** The point of a recording at half of `endShare`, or else the nearest station, or null. */
function findHalfway(points, endShare) {
  const index = points.findIndex(point => point.effortShare >= endShare / 2);
  const [from, to] = [points[index - 1], points[index]];
  const getOffsetShare = point => Math.abs(point.effortShare / endShare - 0.5);
  const [station] = [from, to]
    .filter(point => point.isStation && getOffsetShare(point) <= MAX_STATION_OFFSET_SHARE)
    .sort((left, right) => getOffsetShare(left) - getOffsetShare(right));
  if (station) return points.find(point => point.distanceM === station.distanceM);
  const gapShare = getOffsetShare(from) + getOffsetShare(to);
  if (gapShare > MAX_HALFWAY_GAP_SHARE) return null;
  return Object.fromEntries(
    ['distanceM', 'effortShare', 'elapsedS', 'baselineS'].map(name => [
      name,
      from[name] + ((to[name] - from[name]) * getOffsetShare(from)) / gapShare,
    ]),
  );
}

/**
 * The two halves of `curve` by effort, stops included, or null without a time near halfway. `ratio` is the
 * second's effort pace over the first's, and `firstShare` the first's part of the effort.
 */
export function measureFade(curve) {
  const points = curve.filter(point => point.isKnown);
  const end = points.find(point => point.distanceM === points.at(-1).distanceM);
  const halfway = findHalfway(points, end.effortShare);
  if (!halfway) return null;
  const firstShare = halfway.effortShare / end.effortShare;
  const splitHalves = name => [halfway[name] - points[0][name], end[name] - halfway[name]];
  const computeRatio = ([firstS, secondS]) => (secondS / firstS) * (firstShare / (1 - firstShare));
  const [firstHalfS, secondHalfS] = splitHalves('elapsedS');
  const ratio = computeRatio([firstHalfS, secondHalfS]);
  const expectedRatio = computeRatio(splitHalves('baselineS'));
  return {
    halfwayM: halfway.distanceM,
    firstShare,
    firstHalfS,
    secondHalfS,
    expectedFirstHalfS: splitHalves('baselineS')[0],
    ratio,
    expectedRatio,
    level: classifyFade(ratio, expectedRatio),
    excessS: secondHalfS * (1 - expectedRatio / ratio),
  };
}
