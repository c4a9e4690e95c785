import {
  buildLine,
  buildTrack,
  classifyRunKind,
  encodeTrack,
  getActiveS,
  summarizeTrack,
} from '@ridgepace/shared';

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

/** Saves the `points` between the start and end of `recording` as an activity with the recording's id. */
export function saveRecordedActivity(database, recording, points) {
  const {id, name, startMs, endMs} = recording;
  const timedPoints = points.filter(({timeMs}) => timeMs >= startMs && timeMs <= endMs);
  const track = timedPoints.length >= 2 ? buildRecordedTrack(timedPoints) : null;
  const totals = track ? summarizeTrack(track) : NO_MOVEMENT;
  return database.runTransaction(transaction =>
    transaction.saveRecord('activity', {
      ...totals,
      id,
      name,
      source: 'live',
      kind: classifyRunKind(totals),
      startAt: new Date(startMs).toISOString(),
      elapsedTimeS: Math.round((endMs - startMs) / 1000),
      // Without measured movement, as on a treadmill, the timer is the only record of the effort.
      movingTimeS: totals.movingTimeS || Math.round(getActiveS(recording)),
      track: track && transaction.createBlob(encodeTrack(track)),
    }),
  );
}
