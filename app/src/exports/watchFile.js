import {buildWatchGpx} from '@ridgepace/shared';
import {joinDetails} from '../i18n/formatters.js';
import {i18n} from '../i18n/index.js';
import {describeFacilities} from '../i18n/racePlan/planLabels.js';

/** The course and its checkpoints as a file for the share sheet. */
export function buildWatchFile({planning: {race, course}, plan, labels, formatters}) {
  const describeLeg = ({toM, arrivalS, cutoff, checkpoint}) =>
    joinDetails([
      formatters.formatDistance(toM),
      i18n.t('racePlan.watch.arrival', {time: labels.formatClock(arrivalS)}),
      cutoff && i18n.t('racePlan.cutoff.at', {time: labels.formatClock(cutoff.cutoffS)}),
      describeFacilities(checkpoint),
    ]);
  return {
    fileName: `${race.name}.gpx`,
    mimeType: 'application/gpx+xml',
    text: buildWatchGpx({race, course, legs: plan.legs, describeLeg}),
  };
}
