import {
  ACTIVITY_KINDS,
  HOUR_MS,
  HOUR_S,
  MAX_ACTIVITY_NAME_LENGTH,
  MIN_ACTIVITY_DATE,
  MIN_HUMAN_PACE_S_PER_KM,
  computeActivityPace,
  getLocalDate,
  getLocalTimeMs,
  getLocalWallClock,
} from '@ridgepace/shared';
import {z} from 'zod';
import {
  createDurationSchema,
  createQuantitySchema,
  createTextSchema,
  formatDurationInput,
  formatQuantityInput,
} from '../../components/form/fieldSchemas.js';
import {i18n} from '../../i18n/index.js';

const MIN_DISTANCE_M = 100;
const MAX_DISTANCE_M = 1_000_000;
const MAX_ELEVATION_M = 50_000;
const MAX_DURATION_S = 300 * HOUR_S;

/** The form's initial values for the stored `record`, or for a new activity if it is absent. */
export function buildActivityFormValues({record, units, nowMs}) {
  const {date, time} = getLocalWallClock(record?.startAt ?? nowMs - HOUR_MS);
  const formatElevation = (elevationM, isAbsent) =>
    formatQuantityInput(
      isAbsent || record?.isElevationUnknown ? null : elevationM,
      'elevation',
      units,
    );
  return {
    name: record?.name ?? '',
    kind: record?.kind ?? 'run',
    date,
    time: record ? time : `${time.slice(0, 2)}:00`,
    movingTimeS: formatDurationInput(record?.movingTimeS),
    distanceM: formatQuantityInput(record?.distanceM, 'distance', units),
    elevGainM: formatElevation(record?.elevGainM),
    elevLossM: formatElevation(record?.elevLossM, record?.isLossEstimated),
    isIndoor: record?.isIndoor ?? false,
  };
}

function createRouteShape({record, units}) {
  const createElevationSchema = exactValue =>
    createQuantitySchema({
      quantity: 'elevation',
      units,
      minimum: 0,
      maximum: MAX_ELEVATION_M,
      isOptional: true,
      exactValues: [exactValue],
    });
  const isRecordedRun = record?.source === 'live' && record.kind !== 'strength';
  return {
    distanceM: createQuantitySchema({
      quantity: 'distance',
      units,
      minimum: isRecordedRun || record?.track ? 0 : MIN_DISTANCE_M,
      maximum: MAX_DISTANCE_M,
      exactValues: [record?.distanceM],
    }),
    elevGainM: createElevationSchema(record?.elevGainM),
    elevLossM: createElevationSchema(record?.elevLossM),
    isIndoor: z.boolean(),
  };
}

function convertToRecordFields(values, record) {
  const {date, time, distanceM = 0, elevGainM = null, elevLossM = null, ...fields} = values;
  const storedStart = record && getLocalWallClock(record.startAt);
  // The form shows no seconds, so an untouched start keeps its stored instant.
  const isStartUnchanged = storedStart?.date === date && storedStart.time === time;
  return {
    isIndoor: false,
    ...fields,
    startAt: isStartUnchanged ? record.startAt : new Date(getLocalTimeMs(date, time)).toISOString(),
    distanceM,
    elevGainM: elevGainM ?? 0,
    elevLossM: elevLossM ?? elevGainM ?? 0,
    isElevationUnknown: elevGainM === null && elevLossM === null,
    isLossEstimated: elevLossM === null,
  };
}

/** Validates the form's values and converts them to the fields of the activity record. */
export function createActivityFormSchema({record, units, clock}) {
  const commonShape = {
    name: createTextSchema({maximum: MAX_ACTIVITY_NAME_LENGTH, isOptional: true}),
    date: z
      .string()
      .refine(date => date >= MIN_ACTIVITY_DATE, i18n.t('activities.form.dateTooEarly'))
      .refine(
        date => date <= getLocalDate(clock.getNowMs()),
        i18n.t('activities.form.dateInFuture'),
      ),
    time: z.string(),
    movingTimeS: createDurationSchema({maximumS: MAX_DURATION_S}),
  };
  return z
    .discriminatedUnion('kind', [
      z.object({kind: z.literal('strength'), ...commonShape}),
      z.object({
        kind: z.enum(ACTIVITY_KINDS).exclude(['strength']),
        ...commonShape,
        ...createRouteShape({record, units}),
      }),
    ])
    .transform((values, context) => {
      const fields = convertToRecordFields(values, record);
      const rejectField = (name, code) =>
        context.addIssue({
          code: 'custom',
          path: [name],
          message: i18n.t(`activities.form.${code}`),
        });
      if (Date.parse(fields.startAt) > clock.getNowMs()) rejectField('time', 'timeInFuture');
      if ((computeActivityPace(fields) ?? Infinity) < MIN_HUMAN_PACE_S_PER_KM) {
        rejectField('movingTimeS', 'tooFast');
      }
      return fields;
    });
}
