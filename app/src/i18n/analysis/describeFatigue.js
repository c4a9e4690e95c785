import {formatDuration, formatDurationWithUnits, formatNumber} from '../formatters.js';
import {i18n} from '../index.js';
import {
  buildParagraphs,
  classifyTimeRatio,
  formatDeviationPct,
  includesStops,
} from './analysisFormatters.js';
import {describeLocation} from './describeLocations.js';

const MIN_REPORTED_GAP_S = 60;

function describeFade(analysis, formatters) {
  const {fade, verdict, isEffortKnown, isLevel} = analysis;
  if (!fade) return [i18n.t('analysis.fatigue.halfwayUnknown')];
  const values = {
    context: verdict,
    basis: i18n.t(isLevel ? 'analysis.fatigue.distance' : 'analysis.fatigue.effort'),
    halfway: describeLocation(fade.halfwayM, analysis, formatters),
    share: formatNumber(100 * fade.firstShare),
    first: formatDuration(fade.firstHalfS),
    second: formatDuration(fade.secondHalfS),
    percent: formatDeviationPct(fade.ratio),
    expected: formatDeviationPct(fade.expectedRatio),
    excess: formatDurationWithUnits(fade.excessS),
    stops: includesStops(analysis) ? i18n.t('analysis.stopsIncluded') : '',
  };
  const division = values.share === formatNumber(50) ? 'halves' : 'parts';
  const isPlainHalf = isLevel && division === 'halves' && verdict !== 'dnf';
  return [
    i18n.t(`analysis.fatigue.${division}.${isPlainHalf ? 'plainFirst' : 'first'}`, values),
    i18n.t(`analysis.fatigue.${division}.${classifyTimeRatio(fade.ratio)}`, values),
    i18n.t(`analysis.fatigue.expected.${classifyTimeRatio(fade.expectedRatio)}`, values),
    i18n.t(`analysis.fatigue.fade.${isEffortKnown ? fade.level : 'noProfile'}`, values),
  ];
}

function describeStops(analysis, formatters) {
  const {stops, recording, hasUntimedStops} = analysis;
  if (!stops) return hasUntimedStops && i18n.t('analysis.fatigue.stopsUnknown');
  if (stops.count === 0)
    return recording && stops.plannedS > 0 && i18n.t('analysis.fatigue.noStops');
  return i18n.t(recording ? 'analysis.fatigue.stops' : 'analysis.fatigue.timedStops', {
    count: stops.count,
    time: formatDurationWithUnits(stops.stoppedS),
    longest: formatDurationWithUnits(stops.longest.durationS),
    location: describeLocation(stops.longest.distanceM, analysis, formatters),
  });
}

export const describeIntake = ({intake}) =>
  intake &&
  i18n.t('analysis.fatigue.intake', {
    count: intake.reportedGelCount,
    planned: Math.round(intake.plannedGelCount),
  });

export function describeFatigue(analysis, formatters) {
  const {hasSplits, heat, timeCategories} = analysis;
  if (!hasSplits)
    return buildParagraphs([i18n.t('analysis.fatigue.totalsOnly'), describeIntake(analysis)]);
  const gapS = timeCategories?.find(category => category.code === 'gap')?.actualS;
  return buildParagraphs(describeFade(analysis, formatters), [
    describeStops(analysis, formatters),
    gapS >= MIN_REPORTED_GAP_S &&
      i18n.t('analysis.fatigue.gaps', {time: formatDurationWithUnits(gapS)}),
    heat &&
      i18n.t('analysis.fatigue.heat', {
        distance: formatters.formatDistance(heat.distanceM),
        threshold: formatters.formatTemperature(heat.minTemperatureC),
        peak: formatters.formatTemperature(heat.maxTemperatureC),
      }),
    describeIntake(analysis),
  ]);
}

/** How the recording and the result differ at either end, as one paragraph or null. */
export function describeRecording(analysis, formatters) {
  if (!analysis.recording) return null;
  const {startDelayS, surplusS, fromM, toM} = analysis.recording;
  const figures = {
    head: fromM > 0 && formatters.formatDistance(fromM),
    tail: toM < analysis.distanceM && formatters.formatDistance(analysis.distanceM - toM),
    startDelay: startDelayS >= MIN_REPORTED_GAP_S && formatDurationWithUnits(startDelayS),
    surplus: surplusS >= MIN_REPORTED_GAP_S && formatDurationWithUnits(surplusS),
  };
  const sentences = Object.entries(figures).map(
    ([name, figure]) => figure && i18n.t(`analysis.recording.${name}`, {figure}),
  );
  return buildParagraphs(sentences)[0] ?? null;
}
