import {analyzeRace, measureSplits} from '@ridgepace/shared';
import {describeAnalysis} from '../../app/src/i18n/analysis/describeAnalysis.js';
import {createUnitFormatters} from '../../app/src/i18n/formatters.js';
import {planStart} from './startPlan.js';

/** `times` are those of `planStart`, `track` may be absent, and the other parameters are those of `analyzeRace`. */
export function buildDebrief({track, times, units = 'km', ...inputs}) {
  const splits = track ? measureSplits({...inputs, track}) : null;
  const analysis = analyzeRace({...inputs, splits, startPlan: planStart({...inputs, ...times})});
  return {analysis, text: describeAnalysis(analysis, createUnitFormatters(units))};
}
