import {CodedError} from '../../CodedError.js';
import {
  MAX_ACTIVITY_NAME_LENGTH,
  MIN_ACTIVITY_DATE,
  normalizeHeartRate,
} from '../../schemas/activities.js';
import {classifyRunKind} from '../activities/index.js';
import {DAY_MS, HOUR_S, roundToDecimals} from '../core/index.js';
import {normalizeLabel} from '../course/normalizeLabel.js';

const MIN_START_MS = Date.parse(MIN_ACTIVITY_DATE);
const MAX_DURATION_S = 1000 * HOUR_S;
const MAXIMA = Object.entries({
  distanceM: 2_000_000,
  movingTimeS: MAX_DURATION_S,
  elevGainM: 100_000,
  elevLossM: 100_000,
});
// Faster than a sprint: a spreadsheet has dropped a decimal mark or the days of a duration.
const MAX_SPEED_M_PER_S = 12;
const MAX_SHOWN_LENGTH = 40;

function findInvalidName(values, nowMs) {
  const {startMs, distanceM, movingTimeS} = values;
  if (!(startMs >= MIN_START_MS && startMs <= nowMs + DAY_MS)) return 'startMs';
  const [name] =
    MAXIMA.find(([key, maximum]) => !(values[key] >= 0 && values[key] <= maximum)) ?? [];
  if (name) return name;
  if (Number.isNaN(values.elapsedTimeS)) return 'elapsedTimeS';
  if (!movingTimeS) return 'movingTimeS';
  return distanceM > MAX_SPEED_M_PER_S * movingTimeS ? 'speed' : null;
}

function createRowError(invalidName, {rowNumber, getCell, getTitle}) {
  const showCell = name =>
    String(getCell(name) ?? '')
      .trim()
      .slice(0, MAX_SHOWN_LENGTH);
  const message = `${invalidName} of row ${rowNumber} is invalid.`;
  if (invalidName === 'speed') {
    const details = {rowNumber, distance: showCell('distanceM'), time: showCell('movingTimeS')};
    return new CodedError('listRowTooFast', message, details);
  }
  const details = {rowNumber, column: getTitle(invalidName), value: showCell(invalidName)};
  return new CodedError('listRowInvalid', message, details);
}

function buildFigures({distanceM, movingTimeS, elapsedTimeS, elevGainM, elevLossM, heartRateBpm}) {
  return {
    distanceM: roundToDecimals(distanceM ?? 0, 2),
    movingTimeS: Math.round(movingTimeS),
    elapsedTimeS:
      elapsedTimeS > 0 && elapsedTimeS <= MAX_DURATION_S ? Math.round(elapsedTimeS) : null,
    elevGainM: roundToDecimals(elevGainM ?? 0, 1),
    elevLossM: roundToDecimals(elevLossM ?? elevGainM ?? 0, 1),
    isElevationUnknown: elevGainM === null && elevLossM === null,
    isLossEstimated: elevLossM === null,
    isGainStated: elevGainM !== null,
    averageHeartRateBpm: normalizeHeartRate(heartRateBpm),
  };
}

/** The activity's `kind` for a `sport` of `createLabelClassifier`. Lists call most trail runs plain runs. */
export function classifyListedSport(sport, figures) {
  return {kind: sport === 'run' ? classifyRunKind(figures) : sport, isKindStated: sport !== 'run'};
}

/**
 * One row of `readActivityListInSteps`. `values` has `startMs` and the figures in metres and seconds, each
 * null if it is absent. `getCell(name)` and `getTitle(name)` return the text and header behind one.
 */
export function buildListRow(
  {values, label, sport, name, flags, fileName = null, ...source},
  nowMs,
) {
  const {startMs} = values;
  const completeValues = {
    ...values,
    movingTimeS:
      values.movingTimeS === null || values.movingTimeS === 0
        ? values.elapsedTimeS
        : values.movingTimeS,
  };
  const invalidName = findInvalidName(completeValues, nowMs);
  const startAt = invalidName === 'startMs' ? null : new Date(startMs).toISOString();
  const row = {label, sport, startAt, fileName, fields: null, error: null};
  if (sport === 'other') return row;
  // The row's file can supply the date, so the figures are judged without it.
  const hasFigures = !(startAt
    ? invalidName
    : findInvalidName({...completeValues, startMs: nowMs}, nowMs));
  return {
    ...row,
    error: invalidName && createRowError(invalidName, source),
    fields: {
      ...flags,
      ...(hasFigures && buildFigures(completeValues)),
      name: normalizeLabel(
        name?.slice(0, 4 * MAX_ACTIVITY_NAME_LENGTH).normalize() ?? '',
        MAX_ACTIVITY_NAME_LENGTH,
      ),
    },
  };
}
