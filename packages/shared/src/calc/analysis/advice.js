import {isExplainedBy} from './limiters.js';

const MIN_LIMITER_ADVICE_COUNT = 2;
const MAX_ADVICE_COUNT = 4;
// A finish within this share of its target, or within a minute, ran to plan.
const ON_PLAN = {share: 0.02, minimumS: 60};
const TERRAIN_CODES = ['climbing', 'descending'];
const TRAINABLE_CODES = [
  ...TERRAIN_CODES,
  'fastStart',
  'stops',
  'heat',
  'fuelling',
  'underTraining',
];

/** The code under which a training plan works on the advice `code`, or null. */
function findEmphasis(code, {abandon, buildUp}) {
  if (code === abandon?.code && abandon.confidence === 'common') return null;
  if (code === 'buildUp') return buildUp.isShort ? 'underTraining' : null;
  if (code === 'stomach') return 'fuelling';
  return TRAINABLE_CODES.includes(code) ? code : null;
}

/** A plan works on one terrain skill and one other limiter. */
function addEmphases(advice, findings) {
  const usedKinds = new Set();
  return advice.map(item => {
    const emphasis = findEmphasis(item.code, findings);
    const kind = TERRAIN_CODES.includes(emphasis) ? 'terrain' : 'other';
    if (!emphasis || usedKinds.has(kind)) return {...item, emphasis: null};
    usedKinds.add(kind);
    return {...item, emphasis};
  });
}

/** The advice for what the summary of a finish says instead of naming a limiter, or null. */
function adviseOnSummary({summary, concentratedLoss, targetKind, fade}) {
  if (summary.cause === 'fade') return {code: 'fade', signal: 'fade', costS: fade.excessS};
  if (summary.delay === 'concentrated' && concentratedLoss.toM > concentratedLoss.fromM)
    return {code: 'stretch'};
  return summary.delay === 'spread' && targetKind === 'goal' ? {code: 'goal'} : null;
}

/** Two to four items `{code, signal?, costS?, emphasis}`, beginning with the limiter that the summary names. */
export function selectAdvice(findings) {
  const {limiters, abandon, buildUp, nextRace} = findings;
  const summaryAdvice = findings.summary && limiters.length === 0 && adviseOnSummary(findings);
  const advice = summaryAdvice ? [summaryAdvice] : [...limiters];
  const hasAdvice = code => advice.some(item => item.code === code);
  const isUnexplainedAbsence = findings.reachedM === 0 && abandon.confidence === 'common';
  if (abandon && !isUnexplainedAbsence) {
    if (!hasAdvice(abandon.code)) advice.push({code: abandon.code, signal: abandon.signal});
    advice.sort((left, right) => (right.code === abandon.code) - (left.code === abandon.code));
  }
  if (limiters.length < MIN_LIMITER_ADVICE_COUNT) {
    const others = [!hasAdvice('injury') && 'recovery', nextRace && 'nextRace'].filter(Boolean);
    // Praise for the training is no answer to a DNF, and unknown training adds nothing to a finding.
    const isOptional = buildUp.isKnown
      ? abandon && !buildUp.isShort
      : !abandon && advice.length > 0;
    const isNeeded = advice.length + others.length < MIN_LIMITER_ADVICE_COUNT;
    if (!hasAdvice('underTraining') && (!isOptional || isNeeded)) others.unshift('buildUp');
    advice.push(...others.map(code => ({code})));
  }
  return addEmphases(advice.slice(0, MAX_ADVICE_COUNT), findings);
}

/**
 * What the summary of a finish says: `{delay, cause}`. `delay` is null for a finish that ran to plan or better,
 * else 'concentrated', 'spread' or 'unknown'. `cause` is 'limiter', 'minorLimiter' if the largest one leaves most
 * of the delay unexplained, 'fade', 'none', or 'unknown' if the times are too few to tell.
 */
export function summarizeFinish(findings) {
  const {hasSplits, differenceS, targetS, limiters, fade, isEffortKnown} = findings;
  const isDelayed = differenceS > Math.max(ON_PLAN.minimumS, ON_PLAN.share * targetS);
  const isAssessed = hasSplits && isEffortKnown && fade !== null;

  function classifyDelay() {
    if (findings.concentratedLoss && isEffortKnown) return 'concentrated';
    return isAssessed ? 'spread' : 'unknown';
  }
  function classifyCause() {
    if (limiters.length > 0)
      return !isDelayed || isExplainedBy(limiters[0], differenceS) ? 'limiter' : 'minorLimiter';
    if (!isAssessed) return 'unknown';
    return fade.level === 'heavy' ? 'fade' : 'none';
  }
  return {delay: isDelayed ? classifyDelay() : null, cause: classifyCause()};
}
