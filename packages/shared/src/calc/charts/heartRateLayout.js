import {POINTS_PER_STEP} from '../core/index.js';
import {countAxisTicks, listAxisTicks, listQuantityTicks} from './axisTicks.js';
import {buildPolylinePath} from './pathData.js';

const MAX_SAMPLE_COUNT = 150;
const MIN_POINTS_PER_SAMPLE = 3;
const MIN_DISTANCE_M = 100;
// A steady run must look steady.
const MIN_SPAN_BPM = 40;
// The line is broken where more of the distance than this has no reading.
const MAX_GAP_SHARE = 0.05;
const PADDING = 8;
const TICK_SPACING = {distance: 50, heartRate: 30};

/**
 * `{samples: [{distanceM, bpm}], distanceM, maxBpm}` for a chart of `track`, or null without heart rates.
 * A sample is the mean over an equal part of the distance.
 */
export function* buildHeartRateCurveInSteps({distancesM, heartRatesBpm}) {
  const distanceM = distancesM.at(-1);
  if (!heartRatesBpm || distanceM < MIN_DISTANCE_M) return null;
  const sampleCount = Math.min(
    MAX_SAMPLE_COUNT,
    Math.ceil(distancesM.length / MIN_POINTS_PER_SAMPLE),
  );
  const stepM = distanceM / sampleCount;
  const buckets = Array.from({length: sampleCount + 1}, (_, index) => ({index, sum: 0, count: 0}));
  let maxBpm = 0;
  for (let index = 0; index < distancesM.length; index++) {
    if (index % POINTS_PER_STEP === 0) yield;
    const bpm = heartRatesBpm[index];
    const bucket = buckets[Math.round(distancesM[index] / stepM)];
    if (!bpm || !bucket) continue;
    bucket.sum += bpm;
    bucket.count++;
    maxBpm = Math.max(maxBpm, bpm);
  }
  const samples = buckets
    .filter(bucket => bucket.count > 0)
    .map(({index, sum, count}) => ({distanceM: index * stepM, bpm: sum / count}));
  return samples.length < 2
    ? null
    : {samples, distanceM, maxBpm, maxGapM: Math.max(1.5 * stepM, MAX_GAP_SHARE * distanceM)};
}

/** SVG paths and ticks for a `curve` of `buildHeartRateCurveInSteps`. */
export function buildHeartRateLayout({curve, units, width, height}) {
  const {samples, distanceM, maxGapM} = curve;
  const ratesBpm = samples.map(sample => sample.bpm);
  const [lowestBpm, highestBpm] = [Math.min(...ratesBpm), Math.max(...ratesBpm)];
  const spanBpm = Math.max(MIN_SPAN_BPM, highestBpm - lowestBpm);
  const topBpm = (lowestBpm + highestBpm + spanBpm) / 2;
  const getX = sampleM => (width * sampleM) / distanceM;
  const getY = bpm => PADDING + ((height - 2 * PADDING) * (topBpm - bpm)) / spanBpm;
  const locateSample = sample => ({x: getX(sample.distanceM), y: getY(sample.bpm)});

  const lines = [];
  samples.forEach((sample, index) => {
    if (index === 0 || sample.distanceM - samples[index - 1].distanceM > maxGapM) lines.push([]);
    lines.at(-1).push(locateSample(sample));
  });
  const maxCount = countAxisTicks(width, TICK_SPACING.distance);
  return {
    locateSample,
    linePath: lines.map(buildPolylinePath).join(''),
    areaPath: lines
      .map(line => `${buildPolylinePath(line)}V${height}H${line[0].x.toFixed(1)}Z`)
      .join(''),
    heartRateTicks: listAxisTicks(topBpm - spanBpm, topBpm, height / TICK_SPACING.heartRate).map(
      value => ({value, offset: getY(value)}),
    ),
    distanceTicks: listQuantityTicks({
      quantity: 'distance',
      units,
      maximum: distanceM,
      maxCount,
      getOffset: getX,
    }),
  };
}
