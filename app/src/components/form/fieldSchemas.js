// zod schemas that turn typed text into stored values, with messages from the catalogue.
import {
  HOUR_S,
  RACE_LIMITS,
  UNIT_SYMBOLS,
  clampNumber,
  convertFromMetric,
  convertToMetric,
  parseDecimal,
  parseWholeNumber,
  splitDuration,
} from '@ridgepace/shared';
import {z} from 'zod';
import {formatNumber} from '../../i18n/formatters.js';
import {i18n} from '../../i18n/index.js';

export const DURATION_PARTS = ['hours', 'minutes', 'seconds'];

function rejectValue(context, code, values) {
  context.addIssue({code: 'custom', message: i18n.t(`common.validation.${code}`, values)});
  return z.NEVER;
}

// Four-digit limits are often years, which take no separator.
const formatLimit = value => (Math.abs(value) < 10_000 ? String(value) : formatNumber(value));

/** An empty optional field gives null. */
export function createTextSchema({maximum, isOptional}) {
  return z
    .string()
    .trim()
    .transform((text, context) => {
      if (text === '') return isOptional ? null : rejectValue(context, 'required');
      return text.length > maximum ? rejectValue(context, 'tooLong', {maximum}) : text;
    });
}

export function createNumberSchema({minimum, maximum, isWhole, isOptional, unit}) {
  return z.string().transform((text, context) => {
    if (text.trim() === '') return isOptional ? null : rejectValue(context, 'required');
    const {value, errorCode} = isWhole ? parseWholeNumber(text) : parseDecimal(text);
    if (errorCode) return rejectValue(context, errorCode);
    if (value >= minimum && value <= maximum) return value;
    return rejectValue(context, 'outOfRange', {
      minimum: formatLimit(minimum),
      maximum: unit ? `${formatLimit(maximum)} ${unit}` : formatLimit(maximum),
    });
  });
}

/** The text that a field shows for a stored metric value. Only distances have decimals. */
export function formatQuantityInput(metricValue, quantity, units) {
  if (metricValue == null) return '';
  const distanceDigits = units === 'km' ? 3 : 2;
  return String(
    Number(
      convertFromMetric(metricValue, quantity, units).toFixed(
        quantity === 'distance' ? distanceDigits : 0,
      ),
    ),
  );
}

/**
 * Text in the runner's `units` to a metric value; `minimum` and `maximum` are metric. Text that shows
 * one of `exactValues` gives that value back, so that saving an untouched field does not round it.
 */
export function createQuantitySchema({
  quantity,
  units,
  minimum,
  maximum,
  isOptional,
  exactValues = [],
}) {
  const convertToInput = metricValue => Number(formatQuantityInput(metricValue, quantity, units));
  return createNumberSchema({
    minimum: convertToInput(minimum),
    maximum: convertToInput(maximum),
    isWhole: quantity !== 'distance',
    isOptional,
    unit: UNIT_SYMBOLS[units][quantity],
  }).transform(value => {
    if (value === null) return null;
    const exactValue = exactValues.find(
      candidate => candidate != null && convertToInput(candidate) === value,
    );
    return clampNumber(exactValue ?? convertToMetric(value, quantity, units), minimum, maximum);
  });
}

/** The value of a FormDurationField for `durationS`, which may be null. */
export function formatDurationInput(durationS) {
  if (durationS == null) return {hours: '', minutes: '', seconds: ''};
  const {hours, minutes, seconds} = splitDuration(durationS);
  return {hours: String(hours), minutes: String(minutes), seconds: String(seconds)};
}

/** A FormDurationField's value to seconds. Minutes may exceed 59 when there are no hours. */
export function createDurationSchema({maximumS, isOptional}) {
  return z.custom().transform((texts, context) => {
    if (isOptional && DURATION_PARTS.every(part => texts[part].trim() === '')) return null;
    const [hours, minutes, seconds] = DURATION_PARTS.map(
      part => parseWholeNumber(texts[part].trim() || '0').value,
    );
    const isValid =
      hours >= 0 && minutes >= 0 && seconds >= 0 && seconds < 60 && (hours === 0 || minutes < 60);
    if (!isValid) return rejectValue(context, 'durationInvalid');
    const durationS = hours * HOUR_S + minutes * 60 + seconds;
    if (durationS === 0) return isOptional ? null : rejectValue(context, 'durationRequired');
    return durationS > maximumS
      ? rejectValue(context, 'durationTooLong', {maximum: maximumS / HOUR_S})
      : durationS;
  });
}

export const raceNameSchema = createTextSchema({maximum: RACE_LIMITS.maxNameLength});
