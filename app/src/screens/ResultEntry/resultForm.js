import {
  RACE_PLAN_LIMITS,
  getLinkFields,
  getResultTotals,
  hasMember,
  isWholeDistance,
  measureRecordings,
  roundToMultiple,
  suggestRecordings,
} from '@ridgepace/shared';
import {z} from 'zod';
import {
  createDurationSchema,
  createNumberSchema,
  createQuantitySchema,
  formatDurationInput,
  formatQuantityInput,
} from '../../components/form/fieldSchemas.js';

const MAX_GEL_COUNT = 999;

/** The form values for the time and distance of `recordings`. A part of the race gives no finish time. */
export function getRecordedValues(recordings, {race, units, outcome}) {
  if (recordings.length === 0) return {time: formatDurationInput(null), distance: ''};
  const {distanceM, elapsedS} = measureRecordings(recordings);
  const hasTime = outcome === 'dnf' || isWholeDistance(race, distanceM);
  return {
    time: formatDurationInput(hasTime ? Math.round(elapsedS) : null),
    distance: formatQuantityInput(
      Math.min(race.distanceM, roundToMultiple(distanceM, 100)),
      'distance',
      units,
    ),
  };
}

const createDistanceSchema = (race, units, exactValues) =>
  createQuantitySchema({
    quantity: 'distance',
    units,
    minimum: 0,
    maximum: race.distanceM,
    exactValues,
  });

/** Undefined while `text` is not a valid distance. */
export const readDnfDistanceM = (text, race, units) =>
  createDistanceSchema(race, units).safeParse(text).data;

export const getReachedValues = ({distanceM, elapsedS}, race, units) => ({
  time: formatDurationInput(elapsedS),
  distance: formatQuantityInput(
    Math.min(roundToMultiple(distanceM, 100), Math.floor(race.distanceM / 10) * 10),
    'distance',
    units,
  ),
});

/** The form values that the `offer` of a live race starts from. */
function getOfferValues({outcome, finishS, reached, activityId}, race, units) {
  return {
    ...getReachedValues(reached, race, units),
    ...(outcome === 'finished' ? {time: formatDurationInput(finishS)} : {outcome: 'dnf'}),
    ...(activityId && {activityId}),
  };
}

/** Whether the times of `offer` stand. Without GPS its finish is only a button press, which a recording can precede. */
export function hasOwnTimes(offer, recordings, race) {
  if (!offer) return false;
  if (offer.activityId || offer.outcome !== 'finished' || recordings.length === 0) return true;
  const {distanceM, elapsedS} = measureRecordings(recordings);
  return !isWholeDistance(race, distanceM) || elapsedS >= offer.finishS;
}

/** The recordings that fit the race. After a live race its own comes first, and others count only with it. */
function selectRecordings(race, candidates, offer) {
  const distanceM = offer?.outcome === 'abandoned' ? offer.reached.distanceM : race.distanceM;
  const suggested = suggestRecordings(race, candidates, distanceM);
  if (!offer?.activityId) return suggested;
  const own = suggested.find(activity => hasMember(activity, offer.activityId));
  return own ? [...new Set([own, ...suggested])] : [];
}

/** The form values for `result`, or for a new result, which starts from the `offer` and the `candidates` that fit. */
export function getInitialValues({race, result, candidates, offer, units}) {
  const recordings = selectRecordings(race, candidates, offer);
  const {elapsedS = null, distanceM} = result ? getResultTotals(race, result) : {};
  const isDnf = result?.dnfKm != null;
  return {
    outcome: isDnf ? 'dnf' : 'finished',
    time: formatDurationInput(elapsedS),
    distance: formatQuantityInput(isDnf ? distanceM : null, 'distance', units),
    dnfReason: result?.dnfReason ?? null,
    declinedActivityId: result?.declinedActivityId ?? null,
    gelCount: String(result?.reportedGelCount ?? ''),
    ...(result
      ? {activityId: result.activityId, extraActivityIds: result.extraActivityIds}
      : {...getLinkFields(recordings), ...getRecordedValues(recordings, {race, units})}),
    ...(hasOwnTimes(offer, recordings, race) && getOfferValues(offer, race, units)),
  };
}

/** Turns the form values into the fields of a `raceResult`. */
export function createResultSchema({race, result, units}) {
  const maximumS = RACE_PLAN_LIMITS.maxDurationS;
  const commonFields = {
    activityId: z.string().nullable(),
    extraActivityIds: z.array(z.string()),
    declinedActivityId: z.string().nullable(),
    gelCount: createNumberSchema({minimum: 0, maximum: MAX_GEL_COUNT, isOptional: true}),
  };
  const finishSchema = z.object({
    outcome: z.literal('finished'),
    time: createDurationSchema({maximumS}),
    ...commonFields,
  });
  const dnfSchema = z.object({
    outcome: z.literal('dnf'),
    distance: createDistanceSchema(race, units, result?.dnfKm ? [result.dnfKm * 1000] : []),
    time: createDurationSchema({maximumS, isOptional: true}),
    dnfReason: z.string().nullable(),
    ...commonFields,
  });
  return z
    .discriminatedUnion('outcome', [finishSchema, dnfSchema])
    .transform(({outcome, time, distance, dnfReason, gelCount, ...links}) => ({
      ...(outcome === 'dnf'
        ? {dnfKm: distance / 1000, dnfElapsedS: time, dnfReason}
        : {finishS: time}),
      ...links,
      reportedGelCount: gelCount,
    }));
}
