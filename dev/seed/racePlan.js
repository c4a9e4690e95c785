import {HOUR_S, decodeCourse, listWaypointChoices} from '@ridgepace/shared';

const createClockCutoff = time => ({kind: 'clock', dayOffset: 0, time});

// `checkpoints` holds the fields for the course's waypoints, in course order.
const PLANS_BY_RACE_ID = {
  'seed-target-race': {
    finishCutoff: {kind: 'elapsed', elapsedS: 20 * HOUR_S},
    otherGoalsS: [12, 13, 15].map(hours => hours * HOUR_S),
    checkpoints: [
      {stopMinutes: 3},
      {hasWater: false},
      {
        stopMinutes: 12,
        hasCrewAccess: true,
        hasDropBag: true,
        cutoff: createClockCutoff('13:00'),
        note: 'Dry socks and sun cream. Take the poles for the long climb.',
      },
      {stopMinutes: 5},
      {stopMinutes: 8, hasCrewAccess: true, hasPacer: true, cutoff: createClockCutoff('21:30')},
    ],
  },
  'seed-next-race': {
    finishCutoff: createClockCutoff('15:00'),
    checkpoints: [
      {stopMinutes: 2},
      {stopMinutes: 3, hasCrewAccess: true, cutoff: createClockCutoff('12:45')},
    ],
  },
};

export function createRacePlanSeed({records}) {
  return Object.entries(PLANS_BY_RACE_ID).flatMap(([raceId, {checkpoints, ...planFields}]) => {
    const {fields: race, blobs} = records.find(
      ({type, fields}) => type === 'race' && fields.id === raceId,
    );
    const choices = listWaypointChoices({
      race,
      course: decodeCourse(blobs.course),
      checkpoints: [],
    });
    return [
      {type: 'racePlan', fields: {id: raceId, ...planFields}},
      ...choices.map(({name, passes: [{distanceM, courseShare}]}, index) => ({
        type: 'checkpoint',
        fields: {
          id: `${raceId}-checkpoint-${index + 1}`,
          raceId,
          name,
          distanceM,
          courseShare,
          ...checkpoints[index],
        },
      })),
    ];
  });
}
