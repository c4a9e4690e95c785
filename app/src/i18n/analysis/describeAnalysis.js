import {formatNumber} from '../formatters.js';
import {i18n} from '../index.js';
import {buildParagraphs, classifyTimeRatio, formatDeviationPct} from './analysisFormatters.js';
import {describeAdvice} from './describeAdvice.js';
import {describeFatigue, describeRecording} from './describeFatigue.js';
import {describeLocation} from './describeLocations.js';
import {describePace} from './describePace.js';
import {describeSummary, describeVerdict, nameAbandonCause} from './describeSummary.js';
import {describeTerrain} from './describeTerrain.js';

function describeAbandon(analysis, advice, formatters) {
  const {abandon, race, reachedM, distanceM, recording} = analysis;
  if (!abandon) return [];
  return buildParagraphs(
    [
      i18n.t(reachedM > 0 ? 'analysis.abandon.covered' : 'analysis.abandon.notStarted', {
        distance: formatters.formatDistance(reachedM),
        total: formatters.formatDistance(race.distanceM),
        percent: formatNumber((100 * reachedM) / race.distanceM),
      }),
      formatters.formatDistance(reachedM) !== formatters.formatDistance(distanceM) &&
        i18n.t(recording ? 'analysis.abandon.recordedScope' : 'analysis.abandon.timedScope', {
          distance: formatters.formatDistance(distanceM),
          location: describeLocation(distanceM, analysis, formatters),
        }),
    ],
    [
      (reachedM > 0 || abandon.confidence === 'stated') &&
        i18n.t(`analysis.abandon.limiter.${abandon.confidence}`, {
          limiter: nameAbandonCause(abandon),
        }),
      abandon.signal && advice[0].signal,
    ],
  );
}

function describeComparison({comparison, effortPaceSPerKm}, formatters) {
  if (!comparison) return [];
  const ratio = 1 + comparison.deltaVsPrevPct / 100;
  const expectedRatio = 1 + comparison.expectedDeltaPct / 100;
  const expectedLevel = classifyTimeRatio(expectedRatio, 0.01);
  return buildParagraphs([
    i18n.t(`analysis.comparison.${classifyTimeRatio(ratio)}`, {
      name: comparison.race.name,
      pace: formatters.formatPace(effortPaceSPerKm),
      previousPace: formatters.formatPace(comparison.effortPaceSPerKm),
      percent: formatDeviationPct(ratio),
    }),
    expectedLevel !== 'level' &&
      i18n.t(`analysis.comparison.expected.${expectedLevel}`, {
        percent: formatDeviationPct(expectedRatio),
      }),
  ]);
}

/** The text of the findings `analysis`, in the units of `formatters`. A section is a list of paragraphs. */
export function describeAnalysis(analysis, formatters) {
  const advice = analysis.advice.map(item => describeAdvice(item, analysis, formatters));
  return {
    headline: describeVerdict(analysis),
    summary: describeSummary(analysis, formatters),
    recordingNote: describeRecording(analysis, formatters),
    sections: {
      abandon: describeAbandon(analysis, advice, formatters),
      pace: describePace(analysis, formatters),
      terrain: describeTerrain(analysis, formatters),
      fatigue: describeFatigue(analysis, formatters),
      comparison: describeComparison(analysis, formatters),
    },
    advice,
  };
}
