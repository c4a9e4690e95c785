import {formatDuration, formatDurationWithUnits} from '../formatters.js';
import {i18n} from '../index.js';
import {formatDeviationPct} from './analysisFormatters.js';
import {describeStretch, getPaceContext} from './describeSections.js';

const MIN_ROUNDED_DISTANCE_M = 20_000;

const formatFade = ({ratio, expectedRatio}) => ({
  fade: formatDeviationPct(ratio),
  expectedFade: formatDeviationPct(expectedRatio),
});

const formatSlope = ({ratio, verticalMPerH, paceSPerKm}, format) => ({
  percent: formatDeviationPct(ratio),
  rate: format.formatElevation(verticalMPerH),
  targetRate: format.formatElevation(verticalMPerH * ratio),
  pace: format.formatPace(paceSPerKm),
  targetPace: format.formatPace(paceSPerKm / ratio),
});

function classifyBuildUp({isKnown, isLongRunShort, isWeekShort}) {
  if (!isKnown) return 'unknown';
  if (isLongRunShort) return isWeekShort ? 'short' : 'shortLongRun';
  return isWeekShort ? 'shortWeek' : 'ready';
}

export function formatBuildUp({buildUp}, format) {
  const formatRequired = distanceM =>
    format.formatDistance(distanceM, distanceM < MIN_ROUNDED_DISTANCE_M ? 1 : 0);
  const values = {
    longRun: format.formatDistance(buildUp.peakLongRunM),
    week: format.formatDistance(buildUp.peakWeekM),
    requiredLongRun: formatRequired(buildUp.requiredLongRunM),
    requiredWeek: formatRequired(buildUp.requiredWeekM),
  };
  return {
    ...values,
    buildUp: i18n.t(`analysis.buildUp.${buildUp.isKnown ? 'peaks' : 'noPeaks'}`, values),
    buildUpAction: i18n.t(`analysis.buildUp.actions.${classifyBuildUp(buildUp)}`, values),
  };
}

// The values that each advice code's catalogue entries interpolate.
const VALUE_FORMATTERS = {
  fastStart: ({pacing: {firstQuarter, isLevel}, fade}, format) => ({
    context: getPaceContext(isLevel),
    ...formatFade(fade),
    percent: formatDeviationPct(firstQuarter.ratio),
    pace: format.formatPace(firstQuarter.paceSPerKm),
    targetPace: format.formatPace(firstQuarter.paceSPerKm / firstQuarter.ratio),
  }),
  climbing: ({terrain}, format) => formatSlope(terrain.climbing, format),
  descending: ({terrain}, format) => formatSlope(terrain.descending, format),
  stops: ({stops: {count, stoppedS, plannedS, isPlanEntered}}) => ({
    count,
    context: isPlanEntered ? 'planned' : undefined,
    stopped: formatDurationWithUnits(stoppedS),
    planned: formatDurationWithUnits(plannedS),
    saving: formatDurationWithUnits((stoppedS - plannedS) / count),
  }),
  heat: ({heat}, format) => ({
    distance: format.formatDistance(heat.distanceM),
    threshold: format.formatTemperature(heat.minTemperatureC),
    percent: formatDeviationPct(heat.ratio),
  }),
  fuelling: ({collapse, intake}, format) => ({
    stretch: describeStretch(collapse, format),
    percent: formatDeviationPct(collapse.ratio),
    reported: intake.reportedGelCount,
    planned: Math.round(intake.plannedGelCount),
    interval: formatDurationWithUnits(intake.gelIntervalS),
  }),
  underTraining: (analysis, format) => ({
    ...formatBuildUp(analysis, format),
    ...formatFade(analysis.fade),
  }),
  injury: ({recovery}) => recovery,
  stomach: ({carbsGPerH}) => ({carbsGPerH}),
  exhaustion: formatBuildUp,
  cutoff: ({reachedM}, format) => ({distance: format.formatDistance(reachedM)}),
  weather: () => ({}),
  buildUp: (analysis, format) => ({
    ...formatBuildUp(analysis, format),
    context: classifyBuildUp(analysis.buildUp),
  }),
  recovery: ({recovery, reachedM}, format) => ({
    ...recovery,
    distance: format.formatDistance(reachedM, 0),
  }),
  nextRace: ({nextRace}) => ({name: nextRace.race.name, time: formatDuration(nextRace.predictedS)}),
};

/** `{code, title, cost, signal, action}` for one item of `analysis.advice`. `cost` may be null. */
export function describeAdvice({code, costS}, analysis, format) {
  const cost = costS ? formatDurationWithUnits(costS) : null;
  const values = {...VALUE_FORMATTERS[code](analysis, format), cost};
  const [title, signal, action] = ['title', 'signal', 'action'].map(part =>
    i18n.t(`analysis.advice.${code}.${part}`, values),
  );
  return {code, title, cost, signal, action};
}
