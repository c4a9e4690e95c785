import {
  buildPredictionRecord,
  encodeTrack,
  getRaceStartMs,
  roundToMultiple,
  summarizeTrack,
} from '@ridgepace/shared';
import {generateCourse} from './generateCourse.js';
import {createRaceSeedRecord, getSaturdayDate} from './races.js';
import {simulateRace} from './simulateRace.js';

const STOP_MINUTES = [4, 9, 13];
const PLANNED_STOP_MINUTES = 4;

// `timeRatio` is the finish time over the prediction.
const TYPED_RESULTS = [
  {
    race: {id: 'seed-half-marathon', name: 'Lakeside Half Marathon', type: 'road'},
    totals: {distanceM: 21_098, elevGainM: 90, elevLossM: 90},
    weeksAgo: 27,
    timeRatio: 0.945,
  },
  {
    race: {id: 'seed-first-trail', name: 'Larch Forest Trail', type: 'trail'},
    totals: {distanceM: 32_000, elevGainM: 1850, elevLossM: 1850},
    weeksAgo: 20,
    timeRatio: 1.16,
  },
  {
    race: {id: 'seed-dnf-race', name: 'Three Glaciers Ultra', type: 'ultra'},
    totals: {distanceM: 88_000, elevGainM: 5400, elevLossM: 5400},
    weeksAgo: 13,
    outcome: {
      dnfKm: 57,
      dnfElapsedS: 41_520,
      dnfReason: 'stomach',
      reportedGelCount: 14,
      officialSplits: [
        ['Moraine Hut', 14, 8160],
        ['Glacier Bridge', 29, 17_940],
        ['High Pastures', 43, 28_500],
      ].map(([name, distanceKm, elapsedS]) => ({name, distanceShare: distanceKm / 88, elapsedS})),
    },
  },
];

function getSchedule(nowMs, weeksAgo) {
  return {date: getSaturdayDate(nowMs, -weeksAgo), startTime: '07:45'};
}

/** A race with a course and a recording, run with careful descents and long stops. */
function createRecordedRaceSeed(nowMs, predictRace) {
  const course = generateCourse({distanceM: 44_000, elevGainM: 2500, waypointCount: 3, seed: 23});
  const id = 'seed-last-race';
  const raceRecord = createRaceSeedRecord(
    {id, name: 'Ibex Mountain Marathon', type: 'trail', ...getSchedule(nowMs, 5)},
    course,
  );
  const race = raceRecord.fields;
  const prediction = predictRace(race);
  const {track, elapsedS} = simulateRace({
    course,
    startMs: getRaceStartMs(race),
    movingS: prediction.predictedS * 0.92,
    stops: course.waypoints.map(({distanceM}, index) => ({
      distanceM,
      durationS: STOP_MINUTES[index] * 60,
    })),
    getPaceFactor: point => (point.gradePct < -5 ? 1.2 : 1),
    intervalS: 10,
  });
  const activity = {id: `${id}-recording`, source: 'live', kind: 'trail', name: race.name};
  return [
    raceRecord,
    ...course.waypoints.map(({name, distanceM}, index) => ({
      type: 'checkpoint',
      fields: {
        id: `${id}-${index}`,
        raceId: id,
        name,
        distanceM,
        stopMinutes: PLANNED_STOP_MINUTES,
      },
    })),
    {
      type: 'activity',
      fields: {...activity, ...summarizeTrack(track)},
      blobs: {track: encodeTrack(track)},
    },
    {type: 'prediction', fields: prediction},
    {type: 'racePlan', fields: {id, goalS: roundToMultiple(0.95 * elapsedS, 900)}},
    {
      type: 'legNote',
      fields: {
        id: `${id}:${id}-2`,
        raceId: id,
        stationId: `${id}-2`,
        stationName: course.waypoints[2].name,
        fromShare: course.waypoints[1].distanceM / course.distanceM,
        toShare: course.waypoints[2].distanceM / course.distanceM,
        text: 'Ran out of water. Take a third flask, and do not sit down at the top.',
      },
    },
    {
      type: 'raceResult',
      fields: {id, finishS: elapsedS, activityId: activity.id, reportedGelCount: 15},
    },
  ];
}

/** Four past races, oldest first. `records` must hold the training before them. */
export function createResultSeed({nowMs, records}) {
  const activities = records.filter(({type}) => type === 'activity').map(({fields}) => fields);
  const results = [];
  const predictRace = race => buildPredictionRecord({race, activities, results, nowMs});
  const typedRecords = TYPED_RESULTS.flatMap(seed => {
    const race = {...seed.race, ...seed.totals, ...getSchedule(nowMs, seed.weeksAgo)};
    const prediction = predictRace(race);
    const outcome = seed.outcome ?? {finishS: Math.round(prediction.predictedS * seed.timeRatio)};
    results.push({race, prediction, ...outcome});
    return [
      {type: 'race', fields: race},
      {type: 'prediction', fields: prediction},
      {type: 'raceResult', fields: {id: race.id, ...outcome}},
    ];
  });
  return [...typedRecords, ...createRecordedRaceSeed(nowMs, predictRace)];
}
