import {formatDurationWithUnits} from '../formatters.js';
import {i18n} from '../index.js';
import {formatTargetGap, includesStops, joinWords} from './analysisFormatters.js';
import {describeLocation, describeStretch} from './describeLocations.js';

const getLimiterName = (code, context) => i18n.t(`analysis.limiters.${code}`, {context});

/** The limiter of a DNF or, if it is only a common one, those of such a race. */
export const nameAbandonCause = ({code, commonCodes = [code]}) =>
  joinWords(
    commonCodes.map(other => getLimiterName(other)),
    'or',
  );

/** The headline for a result of `compareWithTarget`. */
export const describeVerdict = ({verdict, targetKind, differenceS}) =>
  i18n.t(`analysis.verdicts.${verdict}`, {
    context: targetKind ?? undefined,
    difference: formatTargetGap({targetKind, differenceS}),
  });

function selectCauseKey({summary: {delay, cause}, hasSplits}) {
  if (cause === 'none') return delay === null ? 'even' : delay === 'spread' && 'tooFast';
  if (cause === 'unknown')
    return delay !== 'concentrated' && (hasSplits ? 'partial' : 'totalsOnly');
  return cause;
}

function describeLoss(analysis, formatters) {
  const {concentratedLoss: loss} = analysis;
  const stretchContext = includesStops(analysis) ? 'withStops' : undefined;
  const pointContext = loss.toM === 0 ? 'start' : 'stop';
  return i18n.t('analysis.summary.concentrated', {
    context: loss.fromM === loss.toM ? pointContext : stretchContext,
    loss: formatDurationWithUnits(loss.lossS),
    location: describeLocation(loss.toM, analysis, formatters),
    stretch: describeStretch(loss, analysis, formatters),
  });
}

/** One or two sentences under the headline: where the time went, and why. */
export function describeSummary(analysis, formatters) {
  const {abandon, summary, verdict, limiters, fade, reachedM} = analysis;
  if (abandon) {
    const isUnexplainedAbsence = reachedM === 0 && abandon.confidence !== 'stated';
    return i18n.t(
      `analysis.summary.dnf.${isUnexplainedAbsence ? 'notStarted' : abandon.confidence}`,
      {
        limiter: nameAbandonCause(abandon),
      },
    );
  }
  const causeKey = selectCauseKey(analysis);
  return [
    summary.delay === 'spread' && i18n.t('analysis.summary.spread'),
    summary.delay === 'concentrated' && describeLoss(analysis, formatters),
    causeKey &&
      i18n.t(`analysis.summary.causes.${causeKey}`, {
        context: verdict === 'ahead' || verdict === 'level' ? 'good' : analysis.targetKind,
        limiter:
          limiters[0] &&
          getLimiterName(limiters[0].code, causeKey === 'limiter' ? 'remedy' : undefined),
        cost: formatDurationWithUnits(limiters[0]?.costS ?? fade?.excessS ?? 0),
      }),
  ]
    .filter(Boolean)
    .join(' ');
}
