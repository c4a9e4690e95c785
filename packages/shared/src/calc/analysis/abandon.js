// A signal is `{code, signal, strength}`: the limiter, the evidence for it, and that evidence as a
// multiple of its threshold.
import {ABILITY_MARGIN} from './classifyAbility.js';
import {LOW_INTAKE_SHARE} from './conditions.js';
import {FADE_MARGIN} from './fade.js';
import {FAST_START_MARGIN, HEAT_MARGIN, isExplainedBy} from './limiters.js';
import {findMaximumBy} from './pacing.js';

const DELAY_MARGIN = 0.15;
// Without a profile, a time to a point of a mountain race can be this far off its share by terrain alone.
const UNKNOWN_EFFORT_MARGIN = 0.15;
// A weaker signal is noise.
const MIN_STRENGTH = 0.25;
// The strength of a circumstance that no time confirms.
const CIRCUMSTANCE_STRENGTH = 0.5;
// Below this share of the required long run, the training explains a DNF better than the splits do.
const MIN_LONG_RUN_SHARE = 0.5;
const COMMON_CAUSES = [
  {belowM: 45_000, codes: ['injury', 'exhaustion']},
  {belowM: 100_000, codes: ['exhaustion', 'stomach', 'injury']},
  {belowM: Infinity, codes: ['stomach', 'cutoff', 'injury']},
];

/** The longest run or day as a share of its minimum or, if that is less, of what was reached in the race. */
function measureLongRunShare({buildUp, distanceM, elapsedS, estimatedS}) {
  const reached = {longRunM: distanceM, longestDayS: elapsedS ?? estimatedS ?? Infinity};
  const {name, value, minimum} = buildUp.figures.find(figure => figure.name in reached);
  return value / Math.min(minimum, reached[name]);
}

function listSplitSignals({pacing, fade, terrain, stops, heat, isEffortKnown}) {
  const strengths = {
    fastStart:
      isEffortKnown &&
      Math.min(
        (1 - pacing.firstQuarter?.ratio) / FAST_START_MARGIN,
        (fade?.ratio - fade?.expectedRatio) / FADE_MARGIN,
      ),
    climbing: (terrain?.climbing?.ratio - 1) / ABILITY_MARGIN,
    descending: (terrain?.descending?.ratio - 1) / ABILITY_MARGIN,
    stops:
      stops &&
      !stops.isPlanEntered &&
      (stops.stoppedS - stops.plannedS) / (stops.limitS - stops.plannedS),
    heat: (heat?.ratio - 1) / HEAT_MARGIN,
  };
  // One beyond its threshold would be among the limiters, had it cost any time.
  return Object.entries(strengths).map(([code, strength]) => ({
    code,
    signal: code,
    strength: Math.min(strength, 0.99),
  }));
}

function listTotalSignals(findings) {
  const {elapsedS, estimatedS, targetS, isEffortKnown, intake, buildUp, hotHighC} = findings;
  const marginShare = isEffortKnown ? 0 : UNKNOWN_EFFORT_MARGIN;
  const isCompared = Boolean(elapsedS && targetS);
  const leadShare = 1 - elapsedS / (estimatedS ?? targetS);
  // A delay behind a goal that was faster than the estimate says more about the goal.
  const delayShare = elapsedS / Math.max(targetS, estimatedS) - 1;
  const isBeyondTraining = buildUp.isShort && measureLongRunShare(findings) < 1;
  return [
    ['fastStart', 'lead', isCompared && (leadShare - marginShare) / FAST_START_MARGIN],
    ['exhaustion', 'delay', isCompared && (delayShare - marginShare) / DELAY_MARGIN],
    ['fuelling', 'intake', intake && (1 - intake.share) / (1 - LOW_INTAKE_SHARE)],
    ['underTraining', 'buildUp', buildUp.isShort && (isBeyondTraining ? 1 : CIRCUMSTANCE_STRENGTH)],
    ['heat', 'hotDay', hotHighC !== null && CIRCUMSTANCE_STRENGTH],
  ].map(([code, signal, strength]) => ({code, signal, strength}));
}

function inferLimiter(findings) {
  const {hasSplits, limiters, buildUp, cutoff, differenceS} = findings;
  if (hasSplits && buildUp.isShort && measureLongRunShare(findings) < MIN_LONG_RUN_SHARE)
    return {code: 'underTraining', signal: 'buildUp'};
  if (cutoff) return {code: 'cutoff', signal: 'cutoff'};
  const strongest = findMaximumBy(
    [...listTotalSignals(findings), ...(hasSplits ? listSplitSignals(findings) : [])].filter(
      ({strength}) => strength >= MIN_STRENGTH,
    ),
    signal => signal.strength,
  );
  const isDelayed = strongest?.signal === 'delay' && strongest.strength >= 1;
  // Unless they cost a cut-off, long stops are a symptom of what ends a race, not its cause.
  const limiter = limiters.find(({code}) => code !== 'stops');
  return limiter && (!isDelayed || isExplainedBy(limiter, differenceS)) ? limiter : strongest;
}

/**
 * The limiter of a DNF as `{code, signal, confidence}`. `confidence` is 'stated' for a reason but 'other',
 * 'likely' for a signal beyond its threshold, 'possible' for a weaker one, and otherwise 'common', with the
 * `commonCodes` for a race of that length. Only an inferred limiter has a `signal`.
 */
export function explainAbandon({dnfReason}, findings) {
  if (dnfReason && dnfReason !== 'other') return {code: dnfReason, confidence: 'stated'};
  const {strength, ...limiter} = (findings.reachedM > 0 && inferLimiter(findings)) || {};
  if (limiter.code) return {...limiter, confidence: strength < 1 ? 'possible' : 'likely'};
  const {codes} = COMMON_CAUSES.find(({belowM}) => findings.race.distanceM < belowM);
  return {code: codes[0], confidence: 'common', commonCodes: codes};
}
