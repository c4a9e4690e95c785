// Builds all that a race link shows of the plan.
import {
  FINISH_ID,
  INITIAL_RACE_PROGRESS,
  START_ID,
  buildRacePlan,
  computeRaceOutlook,
  getRaceStartMs,
  listBags,
  listForecastPoints,
  pickFields,
  readCellForecast,
  roundToDecimals,
} from '@ridgepace/shared';
import {v5 as createNameUuid} from 'uuid';
import {createUnitFormatters} from '../../i18n/formatters.js';
import {describeServings, listBagContents} from '../../i18n/racePlan/supplyLabels.js';
import {buildSharedCourse, buildSharedRace} from '../live/sharing/sharedPayloads.js';
import {getRaceFood, listChecklistItems} from '../packing/packingRecords.js';
import {PLAN_RECORD_TYPES, loadTargetPlan} from '../passages/loadTargetPlan.js';
import {listPassageRecords} from '../passages/passageRecords.js';
import {getRaceTimes} from '../prediction/raceTimes.js';
import {getProfile} from '../profile/getProfile.js';
import {getNutritionSettings} from '../racePlan/racePlanRecords.js';
import {getForecastCache} from '../weather/forecastCache.js';

export const PUBLISHED_RECORD_TYPES = [
  ...PLAN_RECORD_TYPES,
  'passage',
  ...['profile', 'nutritionSettings', 'product', 'mixItem', 'mealItem', 'checklistItem'],
];

const MIN_TRAINING_SHARE = 0.5;

/** Strava and Health activities do not sync, so a phone that lacks most of them keeps the published estimate. */
function selectEstimate({database, services, recorder}, race, published) {
  const own = getRaceTimes(database, race, services.clock.getNowMs());
  const isRacing = recorder.getRecording()?.details.raceId === race.id;
  const isOwnBetter =
    own.finishEstimate &&
    (isRacing || own.qualifyingCount >= MIN_TRAINING_SHARE * published?.qualifyingCount);
  const {finishEstimate, qualifyingCount} =
    isOwnBetter || !published?.finishEstimate ? own : published;
  return {
    qualifyingCount,
    finishEstimate: finishEstimate && pickFields(finishEstimate, ['estimatedS', 'lowS', 'highS']),
  };
}

function listLocations({course, profile, checkpoints}) {
  function locateStation(stationId, {lat, lon}, hasCrewAccess = false) {
    const roundDegrees = degrees => (degrees == null ? null : roundToDecimals(degrees, 5));
    return {stationId, lat: roundDegrees(lat), lon: roundDegrees(lon), hasCrewAccess};
  }
  // Without a course, the profile gives every point the start's coordinates.
  const getPoint = distanceM => (course ? profile.getPointAt(distanceM) : {});
  return [
    locateStation(START_ID, profile.getPointAt(0)),
    ...checkpoints.map(({id, distanceM, hasCrewAccess}) =>
      locateStation(id, getPoint(distanceM), hasCrewAccess),
    ),
    locateStation(FINISH_ID, getPoint(profile.distanceM)),
  ];
}

async function loadBags(runtime, {race, profile, schedules}, {food, units}) {
  if (!schedules) return [];
  const {database} = runtime;
  const cache = getForecastCache(runtime, race.id);
  await cache.loadCache();
  const packingForecasts = listForecastPoints({race, profile, schedule: schedules.packing}).map(
    point => readCellForecast(cache.store.getState().cellsByKey, point)?.forecast ?? null,
  );
  const settings = getNutritionSettings(database, race.id);
  const {legs} = buildRacePlan({race, profile, schedules, settings, food, units, packingForecasts});
  return listBags({raceId: race.id, legs, checklistItems: listChecklistItems(database, race.id)});
}

async function loadCrewDetails(runtime, plan, units) {
  const food = getRaceFood(runtime.database, plan.race.id);
  const bags = await loadBags(runtime, plan, {food, units});
  const formatters = createUnitFormatters(units);
  return [{id: START_ID}, ...plan.checkpoints].map(({id, note = '', hasPacer = false}) => {
    const bag = bags.find(({checkpoint}) => (checkpoint?.id ?? START_ID) === id);
    return {
      stationId: id,
      note,
      hasPacer,
      meal: (food.meals.get(id) ?? []).map(describeServings),
      bag: bag
        ? {distanceM: Math.round(bag.distanceM), contents: listBagContents(bag, formatters)}
        : null,
    };
  });
}

/**
 * Resolves to `{source, plan, crewDetails, buildCourse}`, or to null without the race. `publishedSource` is
 * that of the server's copy, if any.
 */
export async function buildPublication(runtime, raceId, publishedSource) {
  const race = runtime.database.getRecord('race', raceId);
  if (!race) return null;
  const courseKey = [race.course?.id, race.distanceM, race.elevGainM].join();
  const isSameCourse = publishedSource?.courseKey === courseKey;
  const estimate = selectEstimate(runtime, race, isSameCourse ? publishedSource : null);
  const targetPlan = await loadTargetPlan(runtime, raceId, estimate);
  const {units} = getProfile(runtime.database);
  const startMs = getRaceStartMs(race);
  // The live screen's schedule, which has each passed station where it was found.
  const {schedule} = computeRaceOutlook({
    plan: targetPlan,
    startMs,
    progress: INITIAL_RACE_PROGRESS,
    records: listPassageRecords(runtime.database, raceId),
    nowMs: startMs,
  });
  const content = {
    plan: {
      race: buildSharedRace({race, checkpoints: [], units, nowMs: startMs}),
      schedule,
      locations: listLocations(targetPlan),
    },
    crewDetails: await loadCrewDetails(runtime, targetPlan, units),
  };
  const limitS = schedule.stations.at(-1).cutoffS ?? targetPlan.schedules?.latest.finishS ?? 0;
  const digest = createNameUuid(JSON.stringify([content, courseKey, limitS]), createNameUuid.URL);
  return {
    ...content,
    source: {...estimate, digest, courseKey, limitS},
    buildCourse: () => buildSharedCourse(race, targetPlan.course),
  };
}
