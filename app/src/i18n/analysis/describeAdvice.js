import {MIN_FUELLED_DURATION_S} from '@ridgepace/shared';
import {formatDuration, formatDurationWithUnits} from '../formatters.js';
import {i18n} from '../index.js';
import {formatFinishTime} from '../racePlan/timeLabels.js';
import {classifyTimeRatio, formatDeviationPct} from './analysisFormatters.js';
import {describeBuildUp} from './describeBuildUp.js';
import {describeIntake} from './describeFatigue.js';
import {describeLocation, describeStation, describeStretch} from './describeLocations.js';
import {getPaceName} from './describePace.js';

// From this length, climbs are hiked and gels alone are not enough.
const ULTRA_DISTANCE_M = 45_000;

const formatFade = ({ratio, expectedRatio}) => ({
  fade: formatDeviationPct(ratio),
  expectedFade: i18n.t('analysis.signals.expectedFade', {
    context: classifyTimeRatio(expectedRatio),
    percent: formatDeviationPct(expectedRatio),
  }),
});

const formatSlope = ({ratio, verticalMPerH, paceSPerKm}, formatters) => ({
  percent: formatDeviationPct(ratio),
  rate: formatters.formatElevation(verticalMPerH),
  targetRate: formatters.formatElevation(verticalMPerH * ratio),
  pace: formatters.formatPace(paceSPerKm),
  targetPace: formatters.formatPace(paceSPerKm / ratio),
});

function formatDeviation(expectedS, analysis, formatters) {
  return {
    location: describeLocation(analysis.distanceM, analysis, formatters),
    expected: formatFinishTime(expectedS),
    difference: formatDurationWithUnits(analysis.elapsedS - expectedS),
    percent: formatDeviationPct(analysis.elapsedS / expectedS),
  };
}

// The values that the catalogue's entries interpolate, by signal.
const SIGNAL_FORMATTERS = {
  fastStart(analysis, formatters) {
    const {toM, elapsedS, ratio, paceSPerKm} = analysis.pacing.firstQuarter;
    return {
      ...formatFade(analysis.fade),
      context: analysis.pacing.isByLeg ? 'station' : undefined,
      time: formatFinishTime(elapsedS),
      expected: formatFinishTime(elapsedS / ratio),
      location: describeLocation(toM, analysis, formatters),
      paceName: getPaceName(analysis.pacing),
      percent: formatDeviationPct(ratio),
      pace: formatters.formatPace(paceSPerKm),
      targetPace: formatters.formatPace(paceSPerKm / ratio),
    };
  },
  climbing: ({terrain}, formatters) => formatSlope(terrain.climbing, formatters),
  descending: ({terrain}, formatters) => formatSlope(terrain.descending, formatters),
  stops(analysis, formatters) {
    const {count, stoppedS, plannedS, isPlanEntered, longest} = analysis.stops;
    const usualContext = plannedS > 0 ? undefined : 'none';
    return {
      count,
      context: isPlanEntered ? 'planned' : usualContext,
      location: describeLocation(longest.distanceM, analysis, formatters),
      stopped: formatDurationWithUnits(stoppedS),
      planned: formatDurationWithUnits(plannedS),
      excess: formatDurationWithUnits(stoppedS - plannedS),
      saving: formatDurationWithUnits((stoppedS - plannedS) / count),
    };
  },
  heat: ({heat}, formatters) => ({
    distance: formatters.formatDistance(heat.distanceM),
    threshold: formatters.formatTemperature(heat.minTemperatureC),
    percent: formatDeviationPct(heat.ratio),
  }),
  fuelling: (analysis, formatters) => ({
    stretch: describeStretch(analysis.collapse, analysis, formatters),
    percent: formatDeviationPct(analysis.collapse.ratio),
  }),
  underTraining: ({fade}) => formatFade(fade),
  fade(analysis, formatters) {
    const {fade, elapsedS} = analysis;
    const isFuelled = elapsedS >= MIN_FUELLED_DURATION_S;
    const formatTime = isFuelled ? formatFinishTime : formatDuration;
    return {
      ...formatFade(fade),
      context: isFuelled ? 'fuelled' : undefined,
      location: describeLocation(fade.halfwayM, analysis, formatters),
      time: formatTime(fade.firstHalfS),
      expected: formatTime(fade.expectedFirstHalfS),
    };
  },
  lead: (analysis, formatters) => ({
    context: 'lead',
    ...formatDeviation(analysis.estimatedS ?? analysis.targetS, analysis, formatters),
  }),
  delay: (analysis, formatters) => formatDeviation(analysis.targetS, analysis, formatters),
  hotDay: ({hotHighC}, formatters) => ({high: formatters.formatTemperature(hotHighC)}),
  cutoff: ({cutoff}, formatters) => ({
    location: describeStation(cutoff.station, formatters),
    limit: formatFinishTime(cutoff.cutoffS),
    expected: formatFinishTime(cutoff.arrivalS),
  }),
};

// The same, by advice code.
const ADVICE_FORMATTERS = {
  fuelling: analysis => ({
    intake: describeIntake(analysis),
    interval: formatDurationWithUnits(analysis.intake.gelIntervalS),
  }),
  stretch: ({concentratedLoss: loss, ...analysis}, formatters) => ({
    stretch: describeStretch(loss, analysis, formatters),
    percent: formatDeviationPct(1 + loss.lossS / loss.targetS),
  }),
  goal: ({targetS, elapsedS, paceSPerKm}, formatters) => ({
    percent: formatDeviationPct(elapsedS / targetS),
    pace: formatters.formatPace(paceSPerKm),
  }),
  underTraining: describeBuildUp,
  buildUp: describeBuildUp,
  injury: ({recovery, abandon}) => ({...recovery, context: abandon.confidence}),
  stomach: ({carbsGPerH}) => ({carbsGPerH}),
  cutoff: (analysis, formatters) => ({
    location: describeLocation(analysis.reachedM, analysis, formatters),
  }),
  recovery: ({recovery, reachedM}, formatters) => ({
    ...recovery,
    ...(reachedM === 0 && {context: 'notStarted'}),
    distance: formatters.formatDistance(reachedM, 0),
  }),
  nextRace: ({nextRace: {race, estimatedS}}) => ({
    name: race.name,
    time: formatDurationWithUnits(estimatedS),
  }),
};

/** `{code, title, cost, signal, action, planNote}` for one item of `analysis.advice`. `cost` and `planNote` may be null. */
export function describeAdvice({code, signal, costS, emphasis}, analysis, formatters) {
  const cost = costS ? formatDurationWithUnits(costS) : null;
  const values = {
    context: analysis.race.distanceM >= ULTRA_DISTANCE_M ? 'ultra' : undefined,
    ...ADVICE_FORMATTERS[code]?.(analysis, formatters),
    ...SIGNAL_FORMATTERS[signal]?.(analysis, formatters),
  };
  const evidence = i18n.t(
    signal ? `analysis.signals.${signal}` : `analysis.advice.${code}.signal`,
    values,
  );
  const hasCostSentence = cost && code !== 'stops';
  return {
    code,
    cost,
    planNote: emphasis && i18n.t('analysis.inTraining', {context: emphasis}),
    title: i18n.t(`analysis.advice.${code}.title`, values),
    signal: hasCostSentence ? `${evidence} ${i18n.t('analysis.cost', {cost})}` : evidence,
    action: i18n.t(`analysis.advice.${code}.action`, values),
  };
}
