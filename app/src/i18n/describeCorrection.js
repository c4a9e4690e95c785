import {joinDetails} from './formatters.js';
import {i18n} from './index.js';

/** A distance in a live race, with the lap or checkpoint by which the runner can recognise it. */
export function describeCorrection(
  {progressM, lapNumber, checkpointId},
  {checkpoints, course},
  {formatDistance},
) {
  const nextCheckpoint =
    course && !lapNumber && checkpoints.find(({distanceM}) => distanceM > progressM);
  return joinDetails([
    lapNumber && i18n.t('live.correction.lap', {lapNumber}),
    checkpoints.find(({id}) => id === checkpointId)?.name,
    formatDistance(progressM),
    nextCheckpoint && i18n.t('live.correction.before', {name: nextCheckpoint.name}),
  ]);
}
