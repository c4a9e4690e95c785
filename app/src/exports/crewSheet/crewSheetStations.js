// The crew sheet's table rows and packing lists. A station is the start, a checkpoint or the finish.
import {i18n} from '../../i18n/index.js';
import {
  describeFacilities,
  describeSlowMargin,
  describeStop,
  getStationName,
} from '../../i18n/racePlan/planLabels.js';
import {
  describeSupplies,
  formatGrams,
  summarizeSupplies,
} from '../../i18n/racePlan/supplyLabels.js';
import {formatFinishTime, formatSignedMargin} from '../../i18n/racePlan/timeLabels.js';

const {t} = i18n;

/** `[arrivingLeg, departingLeg]` for each station; the start has no arriving leg and the finish no departing one. */
const listStations = ({legs}) => [null, ...legs].map((leg, index) => [leg, legs[index]]);

function describeStation(leg, {labels, planning}) {
  if (!leg) {
    return {
      pin: t('racePlan.crewSheet.startPin'),
      name: t('racePlan.start'),
      location: planning.race.placeName,
    };
  }
  return {
    pin: leg.checkpoint ? leg.number : t('racePlan.crewSheet.finishPin'),
    name: getStationName(leg.checkpoint),
    location: labels.describeLocation(leg),
    flags: describeFacilities(leg.checkpoint),
  };
}

export function buildTableRows(view) {
  const {plan, labels, formatters} = view;
  return listStations(plan).map(([leg, nextLeg]) => ({
    station: describeStation(leg, view),
    isCrewPoint: leg?.checkpoint?.hasCrewAccess,
    arrival: {
      time: labels.formatClock(leg?.arrivalS ?? 0),
      details: [leg && labels.describeArrivalRange(leg)],
    },
    elapsed: leg && {
      time: formatFinishTime(leg.arrivalS),
      stop: describeStop(leg.departureS - leg.arrivalS),
    },
    cutoff: leg?.cutoff && {
      time: labels.formatClock(leg.cutoff.cutoffS),
      status: leg.cutoff.status,
      margin: formatSignedMargin(leg.cutoff.marginS),
      slowMargin: describeSlowMargin(leg.cutoff),
    },
    leg: nextLeg && {
      length: labels.describeLength(nextLeg),
      hills: labels.describeHills(nextLeg),
      supplies: summarizeSupplies(nextLeg.supplies, formatters),
      weather: nextLeg.weather && labels.describeWeather(nextLeg.weather),
      waterWarning: labels.describeWaterCarry(nextLeg),
      headlamp: nextLeg.headlamp && t(`racePlan.headlamp.${nextLeg.headlamp}`),
    },
  }));
}

function listPackingItems({resupply, waterCarry}, formatters) {
  const appendReserve = (item, amount, reserve) =>
    amount > 0 ? t('racePlan.crewSheet.withReserve', {item, reserve}) : item;
  // Water is refilled at every water point, so only the amount up to the next one is handed over.
  const supplies = {...resupply.supplies, waterMl: waterCarry?.supplies.waterMl ?? 0};
  const reserve = {...resupply.reserve, waterMl: waterCarry?.reserve.waterMl ?? 0};
  const amountFormatters = {gelCount: String, waterMl: formatters.formatVolume, saltG: formatGrams};
  const items = Object.entries(describeSupplies(supplies, formatters))
    .filter(([name]) => supplies[name] + reserve[name] > 0)
    .map(([name, item]) =>
      appendReserve(item, reserve[name], amountFormatters[name](reserve[name])),
    );
  return resupply.headlamp ? [...items, t(`racePlan.headlamp.${resupply.headlamp}`)] : items;
}

/** One packing list for the start and for each checkpoint with crew access or a drop bag. */
export function buildHandovers(view) {
  const {plan, planning, labels, formatters} = view;
  return listStations(plan)
    .filter(([, nextLeg]) => nextLeg?.resupply)
    .map(([leg, nextLeg]) => {
      const hasCrew = leg?.checkpoint.hasCrewAccess;
      const {checkpoint, distanceM} = nextLeg.resupply;
      return {
        station: describeStation(leg, view),
        readyBy:
          hasCrew &&
          t('racePlan.crewSheet.readyBy', {time: labels.formatClock(leg.earliestArrivalS)}),
        details: [
          hasCrew &&
            planning.course &&
            t('racePlan.crewSheet.position', {lat: leg.lat.toFixed(4), lon: leg.lon.toFixed(4)}),
          t('racePlan.crewSheet.lastsUntil', {
            distance: formatters.formatDistance(distanceM),
            name: getStationName(checkpoint),
          }),
        ],
        items: listPackingItems(nextLeg, formatters),
      };
    });
}
