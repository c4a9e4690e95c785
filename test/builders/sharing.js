import {randomUUID} from 'node:crypto';
import {computeTimeShare, getRaceWallClock} from '@ridgepace/shared';
import {buildRace} from './records.js';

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

/** A schedule of one station every 10 km, at a mean of 5 km/h and without stops. The last is the finish. */
function buildSchedule(startMs, checkpointCount) {
  const stationCount = checkpointCount + 1;
  const targetS = stationCount * 7200;
  return {
    startMs,
    kind: 'goal',
    targetS,
    baseS: targetS,
    targetSd: {early: 0.1, late: 0.1},
    stations: Array.from({length: stationCount}, (_, index) => {
      const [number, isFinish] = [index + 1, index === checkpointCount];
      const effortShare = number / stationCount;
      return {
        id: isFinish ? 'finish' : `checkpoint-${number}`,
        name: isFinish ? null : `Checkpoint ${number}`,
        distanceM: number * 10_000,
        effortShare,
        arrivalS: Math.round(targetS * computeTimeShare({effortShare, finishS: targetS})),
        ...{stopS: 0, usualStopS: 0, extraStopS: 0},
        cutoffS: number * 10_800,
        isClockCutoff: true,
      };
    }),
  };
}

/** The fields of a `createRaceLink` body other than `raceId` and `role`. Every second checkpoint has crew. */
export function buildPublication({startMs, checkpointCount = 4, ...fields}) {
  const schedule = buildSchedule(startMs, checkpointCount);
  const {cutoffS: limitS, distanceM} = schedule.stations.at(-1);
  const {checkpoints, ...race} = buildShareRequest().race;
  const locations = schedule.stations.map(({id, name}, index) => ({
    stationId: id,
    lat: 45.9,
    lon: 6.87,
    hasCrewAccess: name !== null && index % 2 === 1,
  }));
  return {
    source: {
      ...{revision: 1, digest: randomUUID(), courseKey: 'course', limitS},
      qualifyingCount: 3,
      finishEstimate: {estimatedS: 34_567, lowS: 31_234, highS: 39_876},
    },
    plan: {race: {...race, distanceM}, schedule, locations},
    crewDetails: locations
      .filter(location => location.hasCrewAccess)
      .map(({stationId}) => ({
        stationId,
        note: 'Tape the left heel',
        hasPacer: true,
        meal: ['1 × Soup'],
        bag: {distanceM: 20_000, contents: ['9 gels', 'Dry socks']},
      })),
    course: null,
    ...fields,
  };
}

/** A `pushChanges` body for the records or, where `record` is null, deletions `[type, id, record]`. */
export const buildPush = (...changes) => ({
  knownRevision: 0,
  changes: changes.map(([type, id, fields]) => {
    const stamp = {writerId: randomUUID(), sequence: 1};
    const edits = Object.fromEntries(Object.keys({id, ...fields}).map(name => [name, stamp]));
    return {type, id, record: fields && {...fields, id}, edits};
  }),
});

/** The race record of `buildPublication`. `startMs` is a whole minute. */
export function buildLinkedRace(startMs) {
  const {date, time: startTime} = getRaceWallClock(buildShareRequest().race, startMs);
  return buildRace({date, startTime});
}
