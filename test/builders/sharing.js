/** A `createShare` body for a race without a course. */
export function buildShareRequest(fields) {
  return {
    raceId: 'shared-race',
    sharedFromMs: 0,
    race: {
      name: 'Ridge 50K',
      distanceM: 50_000,
      elevGainM: 3000,
      units: 'km',
      utcOffsets: [{fromMs: 0, offsetMinutes: 120}],
      checkpoints: [{name: 'Col', distanceM: 20_000}],
    },
    course: null,
    ...fields,
  };
}

/** A `position` payload with one position for each of `sequences`, 15 s and 40 m apart. */
export function buildPositionBatch(shareId, sequences, startMs = Date.UTC(2027, 7, 21, 5)) {
  return {
    shareId,
    positions: sequences.map(sequence => ({
      sequence,
      timeMs: startMs + sequence * 15_000,
      lat: 45.9 + sequence * 0.00036,
      lon: 6.87,
      progressM: sequence * 40,
    })),
    timing: {
      startMs,
      projectedFinishMs: startMs + 30_000_000 + sequences.at(-1),
      checkpointTimesMs: [startMs + 10_000_000],
    },
  };
}
