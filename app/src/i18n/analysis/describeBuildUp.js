import {roundToMultiple} from '@ridgepace/shared';
import {formatDurationWithUnits} from '../formatters.js';
import {i18n} from '../index.js';
import {joinWords} from './analysisFormatters.js';

const FIGURE_ORDER = ['longRunM', 'weekM', 'weekS', 'weekGainM', 'longestDayS'];
const MIN_ROUNDED_DISTANCE_M = 20_000;
const DURATION_STEP_S = 600;
const GAIN_STEP_M = 50;

/** The `field` of each of `figures` in words, such as "a long run of 25 km and a week of 42 km". */
function listFigures(figures, field, formatters) {
  function formatValue(name, value) {
    if (name === 'weekGainM')
      return formatters.formatElevation(roundToMultiple(value, GAIN_STEP_M));
    if (name === 'weekS' || name === 'longestDayS')
      return formatDurationWithUnits(roundToMultiple(value, DURATION_STEP_S));
    return formatters.formatDistance(value, value < MIN_ROUNDED_DISTANCE_M ? 1 : 0);
  }
  const phrases = [...figures]
    .sort((left, right) => FIGURE_ORDER.indexOf(left.name) - FIGURE_ORDER.indexOf(right.name))
    .map(figure =>
      i18n.t(`analysis.buildUp.figures.${figure.name}`, {
        value: formatValue(figure.name, figure[field]),
      }),
    );
  return joinWords(phrases, 'and');
}

/** `{context, training, trainingAction}`: the training before the race against what its length needs. */
export function describeBuildUp({buildUp: {isKnown, isShort, figures}, abandon}, formatters) {
  const readyContext = abandon ? 'enough' : 'ready';
  const knownContext = isShort ? 'short' : readyContext;
  const context = isKnown ? knownContext : 'unknown';
  const compared = figures.filter(figure => !isShort || figure.isShort);
  const values = {
    done: listFigures(figures, 'value', formatters),
    minimum: listFigures(compared, 'minimum', formatters),
    median: compared[0].median && listFigures(compared, 'median', formatters),
  };
  return {
    context,
    training: [
      i18n.t(isKnown ? 'analysis.buildUp.done' : 'analysis.buildUp.unknown', values),
      isShort &&
        i18n.t(values.median ? 'analysis.buildUp.finishers' : 'analysis.buildUp.short', values),
    ]
      .filter(Boolean)
      .join(' '),
    trainingAction: i18n.t(`analysis.buildUp.actions.${context}`, values),
  };
}
