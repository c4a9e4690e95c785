// A sample is `{timeS, distanceM, lat, lon, elevationM, kind}`. `kind` is 'moving', 'stop' or 'gap',
// and describes the interval that ends at the sample.
import {HOUR_S, computeDistanceM, computeMedian, interpolateSeries} from '../../core/index.js';

const SAMPLE_INTERVAL_MS = 15_000;
const STOP_RADIUS_M = 25;
const MIN_STOP_S = 120;
// On the steepest climbs a moving runner also stays within the radius, but keeps gaining height.
const MAX_STOP_RISE_M_PER_S = 200 / HOUR_S;
const MIN_GAP_S = 120;
// A watch in battery-saving mode records minutes apart, so a gap is also relative to its usual interval.
const GAP_INTERVAL_FACTOR = 4;

function thinTrack({timesMs, distancesM, elevationsM, lats, lons}) {
  const samples = [];
  let nextTimeMs = -Infinity;
  for (let index = 0; index < timesMs.length; index++) {
    const timeMs = timesMs[index];
    // The point before a long interval is kept, so that the interval keeps its exact length.
    if (timeMs < nextTimeMs && timesMs[index + 1] - timeMs < SAMPLE_INTERVAL_MS) continue;
    nextTimeMs = timeMs + SAMPLE_INTERVAL_MS;
    samples.push({
      timeS: timeMs / 1000,
      distanceM: distancesM[index],
      lat: lats && lats[index],
      lon: lons && lons[index],
      elevationM: elevationsM && elevationsM[index],
      kind: 'moving',
    });
  }
  return samples;
}

/** The samples of the parts that the track omits as drift. They were recorded, so they are no gaps. */
function listDriftSamples({timesMs, distancesM, omittedParts = []}) {
  return omittedParts
    .filter(({reason}) => reason === 'drift')
    .flatMap(({points}) => thinTrack(points).slice(1, -1))
    .map(sample => ({
      ...sample,
      distanceM: interpolateSeries(timesMs, distancesM, sample.timeS * 1000),
    }));
}

function measureDisplacementM(from, to) {
  return from.lat === null
    ? to.distanceM - from.distanceM
    : computeDistanceM(from.lat, from.lon, to.lat, to.lon);
}

function markGaps(samples) {
  const intervalsS = samples.slice(1).map((sample, index) => sample.timeS - samples[index].timeS);
  const minGapS = Math.max(MIN_GAP_S, GAP_INTERVAL_FACTOR * computeMedian(intervalsS));
  intervalsS.forEach((intervalS, index) => {
    if (intervalS > minGapS) samples[index + 1].kind = 'gap';
  });
}

/** A pause that resumes within the stop radius is a stop, because the position is known on both sides. */
function markStops(samples) {
  for (let fromIndex = 0; fromIndex < samples.length - 1; fromIndex++) {
    let toIndex = fromIndex;
    while (
      toIndex + 1 < samples.length &&
      measureDisplacementM(samples[fromIndex], samples[toIndex + 1]) <= STOP_RADIUS_M
    ) {
      toIndex++;
    }
    const durationS = samples[toIndex].timeS - samples[fromIndex].timeS;
    const riseM = samples[toIndex].elevationM - samples[fromIndex].elevationM;
    if (durationS < MIN_STOP_S || riseM > MAX_STOP_RISE_M_PER_S * durationS) continue;
    for (let index = fromIndex + 1; index <= toIndex; index++) samples[index].kind = 'stop';
    fromIndex = toIndex - 1;
  }
}

function measureStepM(from, to) {
  const recordedM = to.distanceM - from.distanceM;
  if (to.kind === 'stop') return 0;
  return to.kind === 'gap' ? Math.max(recordedM, measureDisplacementM(from, to)) : recordedM;
}

/** Thins and classifies `track`. `distanceM` excludes the drift during stops and bridges each gap. */
export function* sampleTrackInSteps(track) {
  const samples = thinTrack(track);
  yield;
  const driftSamples = listDriftSamples(track);
  for (const sample of driftSamples) samples.push(sample);
  if (driftSamples.length > 0) samples.sort((left, right) => left.timeS - right.timeS);
  markGaps(samples);
  markStops(samples);
  yield;
  const stepsM = samples.map((sample, index) => index && measureStepM(samples[index - 1], sample));
  let distanceM = 0;
  samples.forEach((sample, index) => {
    distanceM += Math.max(0, stepsM[index]);
    sample.distanceM = distanceM;
  });
  return samples;
}
