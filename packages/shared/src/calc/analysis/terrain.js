import {HOUR_S, computePaceSPerKm, sumBy} from '../core/index.js';
import {addBaseline, compareWithRest, sumSegments} from './baseline.js';
import {classifyAbility} from './classifyAbility.js';
import {measureFade} from './fade.js';
import {listSegmentPoints} from './timeCurve.js';

// Natural logarithm of the largest ratio between the end and the start that the baseline is tilted by.
const MAX_EXTRA_FADE = 1;

/**
 * Tilts the baseline by the slowdown that the runner had beyond it, so that a fade is not blamed on the
 * terrain that happens to come last. The slope is a weighted regression within each terrain.
 */
function allowForExtraFade(segments) {
  let covariance = 0;
  let variance = 0;
  for (const terrain of ['climb', 'descent', 'flat']) {
    const part = segments.filter(segment => segment.terrain === terrain);
    const {movingS, baselineS} = sumSegments(part);
    if (movingS === 0 || baselineS === 0) continue;
    const meanShare = sumBy(part, segment => segment.effortShare * segment.baselineS) / baselineS;
    for (const segment of part) {
      const offset = segment.effortShare - meanShare;
      covariance += (offset * segment.durationsS.moving * baselineS) / movingS;
      variance += offset * offset * segment.baselineS;
    }
  }
  if (!(covariance > 0 && variance > 0)) return segments;
  const slope = Math.min(covariance / variance, MAX_EXTRA_FADE / segments.at(-1).effortShare);
  return segments.map(segment => ({
    ...segment,
    baselineS: segment.baselineS * Math.exp(slope * segment.effortShare),
  }));
}

function measureSlope(segments, terrain) {
  const part = sumSegments(segments.filter(segment => segment.terrain === terrain));
  const {ratio, excessS} = compareWithRest(part, sumSegments(segments));
  if (ratio === null) return null;
  return {
    ratio,
    excessS,
    ability: classifyAbility(ratio),
    movingS: part.movingS,
    distanceM: part.distanceM,
    paceSPerKm: computePaceSPerKm(part.movingS, part.distanceM),
    verticalMPerH: (HOUR_S * Math.abs(part.riseM)) / part.movingS,
  };
}

/** Climbs and descents against the other terrain. Each is null when there is too little of it. */
export function measureTerrain(segments, fade) {
  const adjusted = fade?.level === 'heavy' ? allowForExtraFade(segments) : segments;
  return {climbing: measureSlope(adjusted, 'climb'), descending: measureSlope(adjusted, 'descent')};
}

/** Time-weighted climbing and descending ability over `recordings`, each a result of `measureSplits`. */
export function assessTerrainAbility(recordings) {
  const terrains = recordings.map(splits => {
    const segments = addBaseline(splits.segments, splits.startDelayS);
    return measureTerrain(segments, measureFade(listSegmentPoints(segments, splits.startDelayS)));
  });
  function combineSlopes(name) {
    const slopes = terrains.map(terrain => terrain[name]).filter(Boolean);
    if (slopes.length === 0) return null;
    const averageField = field =>
      sumBy(slopes, slope => slope[field] * slope.movingS) / sumBy(slopes, slope => slope.movingS);
    return {
      ratio: averageField('ratio'),
      ability: classifyAbility(averageField('ratio')),
      verticalMPerH: averageField('verticalMPerH'),
      recordingCount: slopes.length,
    };
  }
  return {climbing: combineSlopes('climbing'), descending: combineSlopes('descending')};
}
