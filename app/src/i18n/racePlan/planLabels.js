import {classifyWeather, computePaceSPerKm} from '@ridgepace/shared';
import {formatDurationWithUnits, joinDetails} from '../formatters.js';
import {i18n} from '../index.js';
import {createClockFormatters, formatFinishTime, formatSignedMargin} from './timeLabels.js';

export const CHECKPOINT_FLAGS = ['hasWater', 'hasCrewAccess', 'hasDropBag'];

/** `checkpoint` is null for the finish. */
export const getStationName = checkpoint => checkpoint?.name ?? i18n.t('racePlan.finish');

export const listProfileMarkers = checkpoints =>
  checkpoints.map(({distanceM}, index) => ({distanceM, label: String(index + 1)}));

export const describeFacilities = checkpoint =>
  joinDetails(CHECKPOINT_FLAGS.map(flag => checkpoint?.[flag] && i18n.t(`racePlan.flags.${flag}`)));

export const describeStop = stopS =>
  stopS > 0 ? i18n.t('racePlan.station.stop', {duration: formatDurationWithUnits(stopS)}) : null;

export const describeSlowMargin = ({slowMarginS}) =>
  i18n.t('racePlan.cutoff.slowEnd', {margin: formatSignedMargin(slowMarginS)});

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
  const {formatClock, formatClockRange} = createClockFormatters(race);

  function describeWeather({
    minTemperatureC,
    maxTemperatureC,
    windSpeedMPerS,
    precipitationMmPerH,
  }) {
    const [from, to] = [minTemperatureC, maxTemperatureC].map(formatTemperature);
    const condition = classifyWeather({temperatureC: minTemperatureC, precipitationMmPerH});
    return joinDetails([
      from === to ? to : t('racePlan.leg.temperatureRange', {from: parseInt(from, 10), to}),
      windSpeedMPerS !== null && t('weather.wind', {speed: formatSpeed(windSpeedMPerS)}),
      condition && t(`weather.conditions.${condition}`),
    ]);
  }

  return {
    formatClock,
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
