import {HOUR_S, getRaceStartMs} from '../core/index.js';
import {hasOwnSupplies} from '../nutrition/bags.js';
import {buildPackingList} from '../nutrition/packing.js';
import {assessCutoff, findTightestLeg} from './cutoffs.js';
import {findDarkPeriods} from './darkness.js';
import {summarizeLegWeather} from './legWeather.js';

// The last night is reported up to its sunrise, even when the race ends in the dark.
const SUNRISE_SEARCH_S = 24 * HOUR_S;

const getDepartureS = (schedule, legIndex) => schedule.legs[legIndex - 1]?.departureS ?? 0;
const hasWater = checkpoint => checkpoint.hasWater !== false;

/**
 * Everything that the race plan shows. `schedules` comes from `buildPlanSchedules`; `forecasts` and
 * `packingForecasts` answer `listForecastPoints` for its `target` and `packing`. Times are seconds
 * from `startMs`. A leg's `waterCarry` and `resupply` describe what to pick up at its start.
 */
export function buildRacePlan({
  race,
  profile,
  schedules,
  settings,
  food,
  units,
  forecasts = [],
  packingForecasts = forecasts,
}) {
  const {target, earliest, latest} = schedules;
  const startMs = getRaceStartMs(race);
  const darkPeriods = findDarkPeriods({
    profile,
    schedule: target,
    startMs,
    untilS: latest.finishS + SUNRISE_SEARCH_S,
  });
  const {sumSupplies, ...packing} = buildPackingList({
    profile,
    schedules,
    settings,
    food,
    units,
    forecasts: packingForecasts,
    expectedHighC: race.expectedHighC,
  });
  const includesDarkness = (fromS, toS) =>
    darkPeriods?.some(period => period.fromS < toS && period.toS > fromS);

  /** 'needed' on the target schedule, 'possible' elsewhere in the range, else null. */
  function assessHeadlamp(firstIndex, lastIndex) {
    const isDark = (fromSchedule, toSchedule) =>
      includesDarkness(
        getDepartureS(fromSchedule, firstIndex),
        toSchedule.legs[lastIndex].arrivalS,
      );
    if (isDark(target, target)) return 'needed';
    return isDark(earliest, latest) ? 'possible' : null;
  }

  function buildSection(firstIndex, lastIndex) {
    return {
      checkpoint: target.legs[lastIndex].checkpoint,
      legCount: lastIndex - firstIndex + 1,
      distanceM: target.legs[lastIndex].toM - target.legs[firstIndex].fromM,
      headlamp: assessHeadlamp(firstIndex, lastIndex),
      ...sumSupplies(firstIndex, lastIndex),
    };
  }

  /** The legs up to the next refill point; null unless leg `firstIndex` starts at one or at the start. */
  function buildCarry(firstIndex, isRefillPoint) {
    if (firstIndex > 0 && !isRefillPoint(target.legs[firstIndex - 1].checkpoint)) return null;
    let lastIndex = firstIndex;
    while (target.legs[lastIndex].checkpoint && !isRefillPoint(target.legs[lastIndex].checkpoint)) {
      lastIndex++;
    }
    return buildSection(firstIndex, lastIndex);
  }

  const legs = target.legs.map((leg, index) => {
    const [from, to] = [profile.getPointAt(leg.fromM), profile.getPointAt(leg.toM)];
    const details = {
      number: index + 1,
      gainM: Math.round(to.gainM) - Math.round(from.gainM),
      lossM: Math.round(to.lossM) - Math.round(from.lossM),
      lat: to.lat,
      lon: to.lon,
      elevationM: to.elevationM,
      movingS: leg.arrivalS - getDepartureS(target, index),
      earliestArrivalS: earliest.legs[index].arrivalS,
      latestArrivalS: latest.legs[index].arrivalS,
      cutoff: assessCutoff(leg, latest.legs[index]),
      weather: summarizeLegWeather(forecasts, leg),
      waterCarry: buildCarry(index, hasWater),
      resupply: buildCarry(index, hasOwnSupplies),
    };
    return Object.assign(details, leg, buildSection(index, index));
  });

  return {
    startMs,
    finishS: target.finishS,
    earliestFinishS: earliest.finishS,
    latestFinishS: latest.finishS,
    totalStopS: target.totalStopS,
    areStopsShortened: target.areStopsShortened,
    hasLocation: darkPeriods !== null,
    nights: darkPeriods?.filter(period => period.fromS < target.finishS) ?? [],
    packing,
    legs,
    firstRiskLeg: legs.find(leg => leg.cutoff && leg.cutoff.status !== 'clear') ?? null,
    tightestLeg: findTightestLeg(legs),
  };
}
