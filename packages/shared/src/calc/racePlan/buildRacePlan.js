import {HOUR_S, getRaceStartMs} from '../core/index.js';
import {hasOwnSupplies} from '../nutrition/bags.js';
import {buildPackingList} from '../nutrition/packing.js';
import {getCachedProfile} from './cachedProfile.js';
import {assessCutoff, findCutoffFaults, findTightestLeg} from './cutoffs.js';
import {findDarkPeriods} from './darkness.js';
import {summarizeLegWeather} from './legWeather.js';
import {sampleSchedule} from './splits.js';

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
  const {target, windows, latest} = schedules;
  const startMs = getRaceStartMs(race);
  const hasLocation = profile.getPointAt(0).lat != null;
  // Without the race's time zone `startMs` is in the phone's, and sunset could be hours off.
  const isDarknessKnown = hasLocation && Boolean(race.utcOffsets);
  const untilS = latest.finishS + SUNRISE_SEARCH_S;
  const darkPeriods = isDarknessKnown
    ? findDarkPeriods({profile, schedule: target, startMs, untilS})
    : [];
  const cutoffFaults = findCutoffFaults(
    target.legs.map(({toM, cutoffS}) => ({distanceM: toM, cutoffS})),
  );
  const {elapsedTimesS} = sampleSchedule(profile, target);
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
    darkPeriods.some(period => period.fromS < toS && period.toS > fromS);

  /** 'needed' on the target schedule, 'possible' elsewhere in the range, else null. */
  function assessHeadlamp(firstIndex, lastIndex) {
    const departureS = getDepartureS(target, firstIndex);
    if (includesDarkness(departureS, target.legs[lastIndex].arrivalS)) return 'needed';
    const earlyS = windows[firstIndex - 1]?.earlyS ?? 0;
    return includesDarkness(earlyS, latest.legs[lastIndex].arrivalS) ? 'possible' : null;
  }

  function buildSection(firstIndex, lastIndex) {
    const {supplies, reserve, meal, hasHeat} = sumSupplies(firstIndex, lastIndex);
    return {
      checkpoint: target.legs[lastIndex].checkpoint,
      legCount: lastIndex - firstIndex + 1,
      distanceM: target.legs[lastIndex].toM - target.legs[firstIndex].fromM,
      headlamp: assessHeadlamp(firstIndex, lastIndex),
      supplies,
      reserve,
      meal,
      hasHeat,
    };
  }

  /** The legs up to the next refill point; null unless leg `firstIndex` starts at one or at the start. */
  function buildCarry(firstIndex, firstSection, isRefillPoint) {
    if (firstIndex > 0 && !isRefillPoint(target.legs[firstIndex - 1].checkpoint)) return null;
    let lastIndex = firstIndex;
    while (target.legs[lastIndex].checkpoint && !isRefillPoint(target.legs[lastIndex].checkpoint)) {
      lastIndex++;
    }
    return lastIndex === firstIndex ? firstSection : buildSection(firstIndex, lastIndex);
  }

  const points = [0, ...target.legs.map(leg => leg.toM)].map(
    getCachedProfile(profile).cachePointAt,
  );
  const legs = target.legs.map((leg, index) => {
    const from = points[index];
    const to = points[index + 1];
    const section = buildSection(index, index);
    // Copying the fields by name is much faster than a spread without a JIT.
    return {
      checkpoint: leg.checkpoint,
      fromM: leg.fromM,
      toM: leg.toM,
      effortShare: leg.effortShare,
      arrivalS: leg.arrivalS,
      departureS: leg.departureS,
      usualStopS: leg.usualStopS,
      extraStopS: leg.extraStopS,
      cutoffS: leg.cutoffS,
      distanceM: section.distanceM,
      headlamp: section.headlamp,
      supplies: section.supplies,
      reserve: section.reserve,
      meal: section.meal,
      hasHeat: section.hasHeat,
      number: index + 1,
      gainM: Math.round(to.gainM) - Math.round(from.gainM),
      lossM: Math.round(to.lossM) - Math.round(from.lossM),
      lat: to.lat,
      lon: to.lon,
      elevationM: to.elevationM,
      movingS: leg.arrivalS - getDepartureS(target, index),
      earliestArrivalS: windows[index].earlyS,
      latestArrivalS: windows[index].lateS,
      crewDeadlineS: windows[index].crewDeadlineS,
      cutoff: assessCutoff(
        leg,
        latest.legs[index],
        cutoffFaults.find(fault => fault.index === index)?.code,
      ),
      weather: summarizeLegWeather({forecasts, elapsedTimesS, leg}),
      waterCarry: buildCarry(index, section, hasWater),
      resupply: buildCarry(index, section, hasOwnSupplies),
    };
  });

  const timedLegs = legs.filter(leg => leg.cutoff && !leg.cutoff.fault);
  const smallestMarginS = Math.min(...timedLegs.map(leg => leg.cutoff.marginS));

  return {
    startMs,
    targetKind: target.kind,
    goals: schedules.goals,
    finishS: target.finishS,
    earliestFinishS: windows.at(-1).earlyS,
    latestFinishS: windows.at(-1).lateS,
    extraStopS: target.extraStopS,
    totalStopS: target.totalStopS,
    areStopsShortened: target.areStopsShortened,
    hasLocation,
    isDarknessKnown,
    nights: darkPeriods.filter(period => period.fromS < target.finishS),
    packing,
    legs,
    firstRiskLeg: timedLegs.find(leg => leg.cutoff.status !== 'clear') ?? null,
    tightestLeg: findTightestLeg(timedLegs),
    smallestMarginLeg: timedLegs.find(leg => leg.cutoff.marginS === smallestMarginS) ?? null,
  };
}
