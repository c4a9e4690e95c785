import {
  EDITABLE_ACTIVITY_FIELDS,
  buildLine,
  buildTrack,
  classifyRunKind,
  encodeTrack,
  getActiveS,
  pickFields,
  recountActivityInSteps,
  summarizeTrack,
} from '@ridgepace/shared';
import {runStepsAsync} from '../../../lib/runStepsAsync.js';

const NO_MOVEMENT = {distanceM: 0, elevGainM: 0, elevLossM: 0};

function buildRecordedTrack(points) {
  return buildTrack({
    timesMs: points.map(point => point.timeMs),
    ...buildLine(points),
    elevationsM: points.map(point => point.elevationM),
    distancesM: points.map(point => point.distanceM - points[0].distanceM),
    segmentStarts: points.flatMap((point, index) => (point.isSegmentStart ? index : [])),
  });
}

/** Resolves to the `track` of `points` without rides and drift, and its `totals`. */
async function measureOnFoot(points, clock) {
  if (points.length < 2) return {track: null, totals: NO_MOVEMENT};
  const recorded = buildRecordedTrack(points);
  const totals = summarizeTrack(recorded);
  const steps = recountActivityInSteps({fields: totals, track: recorded}, {isOnFootOnly: true});
  const {fields, track} = await runStepsAsync(steps, {clock});
  return {track, totals: {...totals, ...fields}};
}

/**
 * Saves the `points` between the start and end of `recording` as an activity with the recording's id. With
 * `recording.indoorTotals` the points are only drift, and those totals count instead.
 */
export async function saveRecordedActivity({database, services}, recording, points) {
  const {id, name, startMs, endMs, indoorTotals} = recording;
  const timedPoints = points.filter(({timeMs}) => timeMs >= startMs && timeMs <= endMs);
  const {track, totals} = await measureOnFoot(indoorTotals ? [] : timedPoints, services.clock);
  const fields = {
    ...totals,
    ...(indoorTotals && {...indoorTotals, isIndoor: true}),
    id,
    name,
    source: 'live',
    kind: classifyRunKind(totals),
    startAt: new Date(startMs).toISOString(),
    elapsedTimeS: Math.round((endMs - startMs) / 1000),
    // Without measured movement, as on a treadmill, the timer is the only record of the effort.
    movingTimeS: totals.movingTimeS || Math.round(getActiveS(recording)),
  };
  return database.runTransaction(transaction =>
    transaction.saveRecord('activity', {
      ...fields,
      recordedValues: pickFields(fields, EDITABLE_ACTIVITY_FIELDS),
      track: track && transaction.createBlob(encodeTrack(track)),
    }),
  );
}
