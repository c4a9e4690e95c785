const FAST_START_MAX_RATIO = 0.95;
const HEAT_MIN_RATIO = 1.05;
// A smaller cost is within the noise of a GPS recording.
const MIN_COST_S = 60;
const MIN_COST_SHARE = 0.005;
// Below this share of the required long run, the training explains a DNF better than the splits do.
const MIN_LONG_RUN_SHARE = 0.5;
const MIN_LIMITER_ADVICE_COUNT = 2;
const MAX_ADVICE_COUNT = 4;

/** The limiters that fire, as `{code, costS}` by descending cost. Costs overlap: never add them. */
export function detectLimiters(findings) {
  const {elapsedS, pacing, fade, terrain, stops, heat, collapse, intake, buildUp} = findings;
  const hasFaded = fade?.level === 'heavy';
  const isFastStart = hasFaded && pacing.firstQuarter?.ratio <= FAST_START_MAX_RATIO;
  const getSlopeCostS = slope => (slope?.ability === 'weakness' ? slope.excessS : 0);
  const costsS = {
    fastStart: isFastStart ? fade.excessS / 2 : 0,
    climbing: getSlopeCostS(terrain.climbing),
    descending: getSlopeCostS(terrain.descending),
    stops: stops.stoppedS - stops.plannedStopS,
    heat: heat?.ratio >= HEAT_MIN_RATIO ? heat.excessS : 0,
    fuelling: collapse && intake?.isLow ? collapse.excessS : 0,
    underTraining: buildUp.isShort && hasFaded && !isFastStart ? fade.excessS : 0,
  };
  return Object.entries(costsS)
    .map(([code, costS]) => ({code, costS}))
    .filter(({costS}) => costS >= Math.max(MIN_COST_S, MIN_COST_SHARE * elapsedS))
    .sort((left, right) => right.costS - left.costS);
}

const isFarBeyondTraining = ({buildUp: {isShort, peakLongRunM, requiredLongRunM}, distanceM}) =>
  isShort && peakLongRunM < MIN_LONG_RUN_SHARE * Math.min(requiredLongRunM, distanceM);

/**
 * The likely limiter of a DNF as `{code, source}`. A stated reason overrides the splits, and the splits
 * override what the totals suggest, except for a race far beyond the training. `code` is null when
 * nothing stands out.
 */
export function explainAbandon({dnfReason}, findings) {
  const {limiters, hasSplits, elapsedS, predictedS, intake, buildUp} = findings;
  if (dnfReason && dnfReason !== 'other') return {code: dnfReason, source: 'stated'};
  if (dnfReason) return {code: null, source: 'stated'};
  if (hasSplits && isFarBeyondTraining(findings)) return {code: 'underTraining', source: 'totals'};
  if (limiters.length > 0) return {...limiters[0], source: 'splits'};
  const signals = {
    fastStart:
      !hasSplits &&
      findings.isEffortKnown &&
      elapsedS &&
      elapsedS <= FAST_START_MAX_RATIO * predictedS,
    fuelling: intake?.isLow,
    underTraining: buildUp.isShort && findings.distanceM > buildUp.peakLongRunM,
  };
  const code = Object.keys(signals).find(name => signals[name]) ?? null;
  return {code, source: hasSplits && !code ? 'splits' : 'totals'};
}

/** Two to four items, each `{code, costS?}`, with the most valuable first. */
export function selectAdvice({limiters, abandon, nextRace}) {
  const hasStatedReason = abandon?.source === 'stated' && abandon.code;
  const advice = [...(hasStatedReason ? [{code: abandon.code}] : []), ...limiters];
  const coversBuildUp = () =>
    advice.some(({code}) => ['buildUp', 'underTraining', 'exhaustion'].includes(code));
  if (abandon?.code === 'underTraining' && !coversBuildUp()) advice.unshift({code: 'buildUp'});
  if (limiters.length < MIN_LIMITER_ADVICE_COUNT) {
    if (!coversBuildUp()) advice.push({code: 'buildUp'});
    if (abandon?.code !== 'injury') advice.push({code: 'recovery'});
    if (nextRace) advice.push({code: 'nextRace'});
  }
  return advice.slice(0, MAX_ADVICE_COUNT);
}
