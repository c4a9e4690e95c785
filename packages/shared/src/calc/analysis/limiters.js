export const FAST_START_MARGIN = 0.05;
export const HEAT_MARGIN = 0.05;
// A smaller cost is within the noise of a GPS recording.
const MIN_COST_S = 60;
const MIN_COST_SHARE = 0.005;
// A limiter explains a delay if it cost at least this share of it.
const MIN_EXPLAINED_SHARE = 1 / 3;

// Such a reason for a DNF explains the slowing before it.
const FADE_EXPLAINING_REASONS = ['injury', 'weather'];

export const isExplainedBy = (limiter, delayS) => limiter?.costS >= MIN_EXPLAINED_SHARE * delayS;

/** The limiters that fire, as `{code, signal, costS}` by descending cost. Costs overlap: never add them. */
export function detectLimiters(findings, {dnfReason}) {
  const {elapsedS, pacing, fade, terrain, stops, heat, collapse, intake, buildUp} = findings;
  const hasFaded =
    findings.isEffortKnown &&
    fade?.level === 'heavy' &&
    !FADE_EXPLAINING_REASONS.includes(dnfReason);
  const isFastStart = hasFaded && pacing.firstQuarter?.ratio <= 1 - FAST_START_MARGIN;
  const getSlopeCostS = slope => (slope?.ability === 'weakness' ? slope.excessS : 0);
  const costsS = {
    fastStart: isFastStart ? fade.excessS / 2 : 0,
    climbing: getSlopeCostS(terrain?.climbing),
    descending: getSlopeCostS(terrain?.descending),
    stops: stops?.stoppedS > stops?.limitS ? stops.stoppedS - stops.plannedS : 0,
    heat: heat?.ratio >= 1 + HEAT_MARGIN ? heat.excessS : 0,
    fuelling: collapse && intake?.isLow ? collapse.excessS : 0,
    underTraining: buildUp.isShort && hasFaded && !isFastStart ? fade.excessS : 0,
  };
  return Object.entries(costsS)
    .map(([code, costS]) => ({code, signal: code, costS}))
    .filter(({costS}) => costS >= Math.max(MIN_COST_S, MIN_COST_SHARE * elapsedS))
    .sort((left, right) => right.costS - left.costS);
}
