import {RACE_LIMITS, parseCoordinate} from '@ridgepace/shared';
import {z} from 'zod';
import {createQuantitySchema, formatQuantityInput, raceNameSchema} from '../../components/index.js';
import {i18n} from '../../i18n/index.js';

export const formatTotalsInput = ({distanceM, elevGainM, elevLossM}, units) => ({
  distanceM: formatQuantityInput(distanceM, 'distance', units),
  elevGainM: formatQuantityInput(elevGainM, 'elevation', units),
  elevLossM: formatQuantityInput(elevLossM, 'elevation', units),
});

/**
 * The form's values for `race`, or for a new race on `today`. `location` is a chosen
 * `{startLat, startLon, placeName}`; while it is null, the runner types `placeText` or coordinates.
 */
export function buildFormValues({race, today, units}) {
  const {startLat = null, startLon, placeName} = race ?? {};
  return {
    name: race?.name ?? '',
    date: race?.date ?? today,
    startTime: race?.startTime ?? '08:00',
    type: race?.type ?? 'trail',
    ...formatTotalsInput(race ?? {}, units),
    // A loss that was left empty keeps following the gain.
    ...(!race?.course && race?.elevLossM === race?.elevGainM && {elevLossM: ''}),
    location: startLat === null ? null : {startLat, startLon, placeName},
    placeText: '',
    latText: '',
    lonText: '',
  };
}

function requireCoordinate(axis) {
  const name = `${axis}Text`;
  return z.refine(
    values =>
      (values.latText + values.lonText).trim() === '' ||
      parseCoordinate(values[name], axis) !== null,
    // Without `when`, an error in any other field would hide this one.
    {path: [name], error: i18n.t(`races.form.coordinates.${axis}.invalid`), when: () => true},
  );
}

/** Only a road race without a course may omit its gain, and is then flat. */
const requireGain = hasCourse =>
  z.refine(({type, elevGainM}) => elevGainM !== null || (type === 'road' && !hasCourse), {
    path: ['elevGainM'],
    error: i18n.t('common.validation.required'),
    when: () => true,
  });

/**
 * Turns the form's values into race fields. Untouched text gives back the exact value in `shownTotals`.
 * An edit of the saved `race` must not contradict its `result`.
 */
export function createRaceFormSchema({units, shownTotals, hasCourse, race, result, today}) {
  const createTotalSchema = (name, options) =>
    createQuantitySchema({
      quantity: 'elevation',
      minimum: 0,
      units,
      exactValues: shownTotals.map(totals => totals?.[name]),
      ...options,
    });
  return z
    .object({
      name: raceNameSchema,
      date: z
        .string()
        .refine(date => date >= RACE_LIMITS.minDate, i18n.t('races.form.dateTooEarly'))
        .refine(date => date <= RACE_LIMITS.maxDate, i18n.t('races.form.dateTooLate'))
        .refine(
          date => !result || date <= today || date <= race.date,
          i18n.t('races.form.dateAfterResult'),
        ),
      startTime: z.string(),
      type: z.string(),
      distanceM: createTotalSchema('distanceM', {
        quantity: 'distance',
        minimum: RACE_LIMITS.minDistanceM,
        maximum: RACE_LIMITS.maxDistanceM,
      }).refine(
        distanceM => !result?.dnfKm || distanceM >= Math.min(result.dnfKm * 1000, race.distanceM),
        i18n.t('races.form.distanceBeforeDnf'),
      ),
      elevGainM: createTotalSchema('elevGainM', {
        maximum: RACE_LIMITS.maxElevGainM,
        isOptional: true,
      }),
      elevLossM: createTotalSchema('elevLossM', {
        maximum: RACE_LIMITS.maxElevLossM,
        isOptional: true,
      }),
      location: z.unknown(),
      placeText: z.string().trim().max(0, i18n.t('races.form.placeNotChosen')),
      latText: z.string(),
      lonText: z.string(),
    })
    .check(requireGain(hasCourse), requireCoordinate('lat'), requireCoordinate('lon'))
    .transform(({location, placeText, latText, lonText, ...fields}) => ({
      ...fields,
      elevGainM: fields.elevGainM ?? 0,
      elevLossM: fields.elevLossM ?? fields.elevGainM ?? 0,
      startLat: parseCoordinate(latText, 'lat'),
      startLon: parseCoordinate(lonText, 'lon'),
      placeName: null,
      ...location,
    }));
}
