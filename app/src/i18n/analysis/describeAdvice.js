import {formatDurationWithUnits} from '../formatters.js';
import {i18n} from '../index.js';
import {formatDeviationPct} from './analysisFormatters.js';
import {describeStretch, getPaceContext} from './describeSections.js';

const MIN_ROUNDED_DISTANCE_M = 20_000;

const formatFade = ({ratio, expectedRatio}) => ({
  fade: formatDeviationPct(ratio),
  expectedFade: formatDeviationPct(expectedRatio),
});

const formatSlope = ({ratio, verticalMPerH, paceSPerKm}, formatters) => ({
  percent: formatDeviationPct(ratio),
  rate: formatters.formatElevation(verticalMPerH),
  targetRate: formatters.formatElevation(verticalMPerH * ratio),
  pace: formatters.formatPace(paceSPerKm),
  targetPace: formatters.formatPace(paceSPerKm / ratio),
});

function classifyBuildUp({isKnown, isLongRunShort, isWeekShort}) {
  if (!isKnown) return 'unknown';
  if (isLongRunShort) return isWeekShort ? 'short' : 'shortLongRun';
  return isWeekShort ? 'shortWeek' : 'ready';
}

export function formatBuildUp({buildUp}, formatters) {
  const formatRequired = distanceM =>
    formatters.formatDistance(distanceM, distanceM < MIN_ROUNDED_DISTANCE_M ? 1 : 0);
  const values = {
    longRun: formatters.formatDistance(buildUp.peakLongRunM),
    week: formatters.formatDistance(buildUp.peakWeekM),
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
  fastStart: ({pacing: {firstQuarter, isLevel}, fade}, formatters) => ({
    context: getPaceContext(isLevel),
    ...formatFade(fade),
    percent: formatDeviationPct(firstQuarter.ratio),
    pace: formatters.formatPace(firstQuarter.paceSPerKm),
    targetPace: formatters.formatPace(firstQuarter.paceSPerKm / firstQuarter.ratio),
  }),
  climbing: ({terrain}, formatters) => formatSlope(terrain.climbing, formatters),
  descending: ({terrain}, formatters) => formatSlope(terrain.descending, formatters),
  stops: ({stops: {count, stoppedS, plannedStopS, isPlanEntered}}) => ({
    count,
    context: isPlanEntered ? 'planned' : undefined,
    stopped: formatDurationWithUnits(stoppedS),
    planned: formatDurationWithUnits(plannedStopS),
    saving: formatDurationWithUnits((stoppedS - plannedStopS) / count),
  }),
  heat: ({heat}, formatters) => ({
    distance: formatters.formatDistance(heat.distanceM),
    threshold: formatters.formatTemperature(heat.minTemperatureC),
    percent: formatDeviationPct(heat.ratio),
  }),
  fuelling: ({collapse, intake}, formatters) => ({
    stretch: describeStretch(collapse, formatters),
    percent: formatDeviationPct(collapse.ratio),
    reported: intake.reportedGelCount,
    planned: Math.round(intake.plannedGelCount),
    interval: formatDurationWithUnits(intake.gelIntervalS),
  }),
  underTraining: (analysis, formatters) => ({
    ...formatBuildUp(analysis, formatters),
    ...formatFade(analysis.fade),
  }),
  injury: ({recovery}) => recovery,
  stomach: ({carbsGPerH}) => ({carbsGPerH}),
  exhaustion: formatBuildUp,
  cutoff: ({reachedM}, formatters) => ({distance: formatters.formatDistance(reachedM)}),
  weather: () => ({}),
  buildUp: (analysis, formatters) => ({
    ...formatBuildUp(analysis, formatters),
    context: classifyBuildUp(analysis.buildUp),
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

/** `{code, title, cost, signal, action}` for one item of `analysis.advice`. `cost` may be null. */
export function describeAdvice({code, costS}, analysis, formatters) {
  const cost = costS ? formatDurationWithUnits(costS) : null;
  const values = {...VALUE_FORMATTERS[code](analysis, formatters), cost};
  const [title, signal, action] = ['title', 'signal', 'action'].map(part =>
    i18n.t(`analysis.advice.${code}.${part}`, values),
  );
  return {code, title, cost, signal, action};
}
