import {classifyWeather, computePaceSPerKm} from '@ridgepace/shared';
import {formatDurationWithUnits, joinDetails} from '../formatters.js';
import {i18n} from '../index.js';
import {createClockFormatters, formatFinishTime, formatSignedMargin} from './timeLabels.js';

// A forecast for less of a leg than this is labelled as partial.
const MIN_FORECAST_SHARE = 0.9;

export const CHECKPOINT_FLAGS = ['hasWater', 'hasCrewAccess', 'hasDropBag', 'hasPacer'];

/** `checkpoint` is null for the finish. */
export const getStationName = checkpoint => checkpoint?.name ?? i18n.t('racePlan.finish');

/** The distance, time and pace of such a leg are those of the race. */
export const isOnlyLeg = leg => leg.number === 1 && !leg.checkpoint;

/** A shorter total of extra stops does not show in a time to the minute. */
export const hasExtraStops = schedule => schedule.extraStopS >= 60;

export const getGoalName = (index, goalCount) =>
  goalCount > 1
    ? i18n.t('racePlan.goal.lettered', {letter: 'ABC'[index]})
    : i18n.t('racePlan.goal.name');

export const getEstimateName = schedule =>
  i18n.t(hasExtraStops(schedule) ? 'racePlan.estimateWithStops' : 'prediction.estimate.title');

/** The name of the target among the result of `buildPlanSchedules`. */
export function getTargetName({goals, target}) {
  const index = goals.findIndex(goal => goal.isTarget);
  return index < 0 ? getEstimateName(target) : getGoalName(index, goals.length);
}

export const listProfileMarkers = checkpoints =>
  checkpoints.map(({distanceM}, index) => ({distanceM, label: String(index + 1)}));

export const describeFacilities = checkpoint =>
  joinDetails(CHECKPOINT_FLAGS.map(flag => checkpoint?.[flag] && i18n.t(`racePlan.flags.${flag}`)));

export const describeStop = stopS =>
  stopS > 0 ? i18n.t('racePlan.station.stop', {duration: formatDurationWithUnits(stopS)}) : null;

export const describeSlowMargin = ({slowMarginS}, slowDay = i18n.t('racePlan.cutoff.slowDay')) =>
  i18n.t('racePlan.cutoff.slowEnd', {margin: formatSignedMargin(slowMarginS), slowDay});

/** With a goal, the slow day of margins and reserve can lie beyond the goal's range, and is then named. */
export const describeSlowDay = ({packing: {reserveUntilS}, latestFinishS}) =>
  reserveUntilS > latestFinishS
    ? i18n.t('racePlan.cutoff.slowDayOf', {time: formatDurationWithUnits(reserveUntilS)})
    : i18n.t('racePlan.cutoff.slowDay');

/** Null unless a cut-off leaves fewer minutes than the tightest one. */
export const describeSmallestMargin = ({smallestMarginLeg: {checkpoint, cutoff}, tightestLeg}) =>
  cutoff.marginS < tightestLeg.cutoff.marginS
    ? i18n.t('racePlan.cutoff.smallest', {
        margin: formatSignedMargin(cutoff.marginS),
        name: getStationName(checkpoint),
      })
    : null;

/** The texts that the race plan screen and its exports share. */
export function createPlanLabels(race, formatters) {
  const {t} = i18n;
  const {
    formatDistance,
    formatElevation,
    formatPace,
    formatSpeed,
    formatTemperature,
    formatVolume,
  } = formatters;
  const {formatClock, formatClockRange, splitClock} = createClockFormatters(race);

  function describeWeather({
    minTemperatureC,
    maxTemperatureC,
    windSpeedMPerS,
    precipitationMmPerH,
    coveredShare,
    coveredS,
  }) {
    const [from, to] = [minTemperatureC, maxTemperatureC].map(formatTemperature);
    const condition = classifyWeather({temperatureC: minTemperatureC, precipitationMmPerH});
    return joinDetails([
      from === to ? to : t('racePlan.leg.temperatureRange', {from: parseInt(from, 10), to}),
      windSpeedMPerS !== null && t('weather.wind', {speed: formatSpeed(windSpeedMPerS)}),
      condition && t(`weather.conditions.${condition}`),
      coveredShare < MIN_FORECAST_SHARE &&
        t('racePlan.leg.partialForecast', {covered: formatDurationWithUnits(coveredS)}),
    ]);
  }

  return {
    formatClock,
    splitClock,
    describeWeather,
    describeArrivalRange: leg =>
      formatClockRange(leg.earliestArrivalS, leg.latestArrivalS, leg.arrivalS),
    describeFinishRange: ({earliestFinishS, latestFinishS}) =>
      t('prediction.interval', {
        from: formatFinishTime(earliestFinishS),
        to: formatFinishTime(latestFinishS),
      }),
    describeProgress: ({toM, arrivalS}) =>
      t('racePlan.station.progress', {
        distance: formatDistance(toM),
        time: formatFinishTime(arrivalS),
      }),
    describeLength: ({distanceM, movingS}) =>
      joinDetails([
        formatDistance(distanceM),
        formatDurationWithUnits(movingS),
        distanceM > 0 && formatPace(computePaceSPerKm(movingS, distanceM)),
      ]),
    describeNights: nights =>
      t('racePlan.dark', {
        periods: nights.map(night => formatClockRange(night.fromS, night.toS)).join(', '),
      }),
    describeLocation: ({toM, elevationM}) =>
      joinDetails([formatDistance(toM), elevationM !== null && formatElevation(elevationM)]),
    describeHills: ({gainM, lossM}) =>
      t('prediction.gainAndLoss', {gain: formatElevation(gainM), loss: formatElevation(lossM)}),
    /** Null unless the water picked up at the start of `leg` has to last beyond its end. */
    describeWaterCarry: ({waterCarry}) =>
      waterCarry?.legCount > 1
        ? t('racePlan.leg.waterCarry', {
            volume: formatVolume(waterCarry.supplies.waterMl),
            distance: formatDistance(waterCarry.distanceM),
          })
        : null,
  };
}
