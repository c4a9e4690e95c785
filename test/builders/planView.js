import {HOUR_S, STARTER_PRODUCTS} from '@ridgepace/shared';
import {createUnitFormatters} from '../../app/src/i18n/formatters.js';
import {createPlanLabels} from '../../app/src/i18n/racePlan/planLabels.js';
import {generateCourse} from '../../dev/seed/generateCourse.js';
import {buildCheckpoint, planRace} from './racePlan.js';
import {buildRace} from './records.js';

// Saturday 18:00 in Paris. Clocks go back at 03:00 that night.
export const START_MS = Date.parse('2027-10-30T16:00Z');
export const race = buildRace({
  id: 'race',
  name: 'Trail de l’Échaillon',
  date: '2027-10-30',
  startTime: '18:00',
  distanceM: 82_000,
  utcOffsets: [
    {fromMs: 0, offsetMinutes: 120},
    {fromMs: Date.parse('2027-10-31T01:00Z'), offsetMinutes: 60},
  ],
});
export const course = generateCourse({distanceM: 80_000, elevGainM: 3000});
export const FORMULA_NOTE = '=SUM(A1:A9);"<b>crew</b>",\n@second line';
export const checkpoints = [
  [14.3, {name: 'Champex-Lac', cutoff: {kind: 'clock', dayOffset: 0, time: '22:15'}}],
  [
    38,
    {
      name: 'Les Contamines',
      stopMinutes: 45,
      hasCrewAccess: true,
      hasPacer: true,
      note: FORMULA_NOTE,
    },
  ],
  [
    55.55,
    {
      name: '+Flégère 山小屋',
      hasWater: false,
      hasDropBag: true,
      cutoff: {kind: 'clock', dayOffset: 1, time: '12:30'},
    },
  ],
].map(([distanceKm, fields]) =>
  buildCheckpoint(distanceKm, {
    hasWater: true,
    hasCrewAccess: false,
    hasDropBag: false,
    hasPacer: false,
    stopMinutes: 0,
    note: '',
    cutoff: null,
    ...fields,
  }),
);
const food = {
  mix: [
    {
      product: {id: 'bar', name: '<i>Bar</i>', ...STARTER_PRODUCTS.carried.bar},
      intervalMinutes: 40,
    },
  ],
  meals: new Map([
    [
      checkpoints[1].id,
      [{product: {name: 'Crew soup', ...STARTER_PRODUCTS.station.soup}, count: 2}],
    ],
  ]),
};
const checklistItems = [
  {checkpointId: null, name: 'Whistle'},
  {checkpointId: checkpoints[2].id, name: '<u>Socks</u> for the pacer'},
];
const finishEstimate = {estimatedS: 17 * HOUR_S, lowS: 14 * HOUR_S, highS: 20 * HOUR_S};
const clock = {getNowMs: () => START_MS - 86_400_000};

/** The parameter of each plan export, for a night race with three goals, own food and awkward names. */
export function buildView({units = 'km', ...options} = {}) {
  const {profile, schedules, ...plan} = planRace({
    race,
    course,
    checkpoints,
    food,
    units,
    estimatedS: 17 * HOUR_S,
    goalS: 16 * HOUR_S,
    otherGoalsS: [14 * HOUR_S, 20 * HOUR_S],
    finishCutoff: {kind: 'elapsed', elapsedS: 26 * HOUR_S},
    ...options,
  });
  const formatters = createUnitFormatters(units);
  const planning = {race, course, profile, checkpoints, schedules, times: {finishEstimate}};
  return {
    planning,
    plan,
    formatters,
    labels: createPlanLabels(race, formatters),
    checklistItems,
    clock,
  };
}
