import {buildPolylinePath} from './pathData.js';

const PADDING = 10;
// The axis spans at least this share of the time, so that a small change looks small.
const MIN_SPAN_SHARE = 0.06;
const MIN_SPAN_S = 180;
const MAX_TICK_COUNT = 4;
const TICK_STEPS_S = [1, 2, 5, 10, 15, 30, 60, 120, 300, 600, 1440, 6000].map(
  minutes => 60 * minutes,
);

/** SVG paths and ticks for the `weeks` of `buildEstimateTrend`. A longer time is drawn higher. */
export function buildTrendLayout({weeks, width, height}) {
  const knownWeeks = weeks.filter(week => week.estimatedS !== null);
  const timesS = knownWeeks.map(week => week.estimatedS);
  const [fastestS, slowestS] = [Math.min(...timesS), Math.max(...timesS)];
  const spanS = Math.max(1.2 * (slowestS - fastestS), MIN_SPAN_SHARE * slowestS, MIN_SPAN_S);
  const minS = (fastestS + slowestS - spanS) / 2;
  const getY = timeS => height - PADDING - ((height - 2 * PADDING) * (timeS - minS)) / spanS;
  const points = knownWeeks.map(week => ({
    ...week,
    x: PADDING + ((width - 2 * PADDING) * weeks.indexOf(week)) / (weeks.length - 1),
    y: getY(week.estimatedS),
  }));
  const stepS = TICK_STEPS_S.find(step => spanS / step < MAX_TICK_COUNT) ?? spanS;
  const linePath = buildPolylinePath(points);
  return {
    points,
    linePath,
    fillPath: `${linePath}V${height}H${PADDING}Z`,
    ticks: Array.from(
      {length: MAX_TICK_COUNT},
      (_, index) => (Math.ceil(minS / stepS) + index) * stepS,
    )
      .filter(timeS => timeS > 0 && timeS <= minS + spanS)
      .map(timeS => ({timeS, offset: getY(timeS)})),
  };
}
