import {formatDurationWithUnits, formatNumber} from '../formatters.js';
import {i18n} from '../index.js';
import {formatDeviationPct} from './analysisFormatters.js';
import {describeAdvice, formatBuildUp} from './describeAdvice.js';
import {
  buildParagraphs,
  describeComparison,
  describeFatigue,
  describePace,
  describeTerrain,
} from './describeSections.js';

const getLimiterName = code => i18n.t(`analysis.limiters.${code}`);

/** The one sentence under the headline. */
export function describeSummary({verdict, hasSplits, limiters, abandon, fade, reachedM}) {
  if (abandon) {
    const key = abandon.source === 'stated' ? 'statedReason' : 'likelyLimiter';
    return abandon.code
      ? i18n.t(`analysis.summary.${key}`, {limiter: getLimiterName(abandon.code)})
      : i18n.t(reachedM === 0 ? 'analysis.summary.notStarted' : 'analysis.summary.dnf');
  }
  const isGoodResult = verdict === 'faster' || verdict === 'onTarget';
  const context = isGoodResult ? 'good' : undefined;
  if (!hasSplits) return i18n.t('analysis.summary.totalsOnly', {context});
  if (limiters.length === 0) return i18n.t(`analysis.summary.${fade ? 'even' : 'partial'}`);
  return i18n.t('analysis.summary.limiter', {
    context,
    limiter: getLimiterName(limiters[0].code),
    cost: formatDurationWithUnits(limiters[0].costS),
  });
}

function describeAbandonEvidence(analysis, formatters) {
  const {abandon, elapsedS, predictedS, intake} = analysis;
  if (!abandon.code) return [i18n.t(`analysis.abandon.noLimiter.${abandon.source}`)];
  const limiter = getLimiterName(abandon.code);
  if (abandon.source === 'stated') return [i18n.t('analysis.abandon.stated', {limiter})];
  const evidence =
    abandon.source === 'splits'
      ? describeAdvice(abandon, analysis, formatters).signal
      : i18n.t(`analysis.abandon.evidence.${abandon.code}`, {
          ...formatBuildUp(analysis, formatters),
          percent: formatDeviationPct(elapsedS / predictedS),
          reported: intake?.reportedGelCount,
          planned: Math.round(intake?.plannedGelCount),
        });
  return [i18n.t('analysis.abandon.likely', {limiter}), evidence];
}

function describeAbandon(analysis, formatters) {
  const {abandon, race, reachedM, distanceM} = analysis;
  if (!abandon) return [];
  return buildParagraphs(
    [
      i18n.t('analysis.abandon.covered', {
        distance: formatters.formatDistance(reachedM),
        total: formatters.formatDistance(race.distanceM),
        percent: formatNumber((100 * reachedM) / race.distanceM),
      }),
      i18n.t(`analysis.abandon.${Math.abs(reachedM - distanceM) < 1 ? 'scope' : 'recordedScope'}`, {
        distance: formatters.formatDistance(distanceM),
      }),
    ],
    describeAbandonEvidence(analysis, formatters),
    [abandon.source !== 'stated' && i18n.t('analysis.abandon.addReason')],
  );
}

/** The text of the findings `analysis`, in the units of `formatters`. A section is a list of paragraphs. */
export function describeAnalysis(analysis, formatters) {
  return {
    headline: i18n.t(`analysis.verdicts.${analysis.verdict}`),
    summary: describeSummary(analysis),
    sections: {
      abandon: describeAbandon(analysis, formatters),
      pace: describePace(analysis, formatters),
      terrain: describeTerrain(analysis, formatters),
      fatigue: describeFatigue(analysis, formatters),
      comparison: describeComparison(analysis, formatters),
    },
    advice: analysis.advice.map(item => describeAdvice(item, analysis, formatters)),
  };
}
