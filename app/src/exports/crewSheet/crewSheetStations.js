// The crew sheet's table rows and packing lists. A station is the start, a checkpoint or the finish.
import {listBags} from '@ridgepace/shared';
import {i18n} from '../../i18n/index.js';
import {
  describeFacilities,
  describeSlowMargin,
  describeStop,
  getStationName,
} from '../../i18n/racePlan/planLabels.js';
import {
  describeBagReach,
  listBagContents,
  summarizeServings,
  summarizeSupplies,
} from '../../i18n/racePlan/supplyLabels.js';
import {formatFinishTime, formatSignedMargin} from '../../i18n/racePlan/timeLabels.js';
import {listOtherGoals} from '../listOtherGoals.js';

const {t} = i18n;

/** `[arrivingLeg, departingLeg]` for each station; the start has no arriving leg and the finish no departing one. */
const listStations = ({legs}) => [null, ...legs].map((leg, index) => [leg, legs[index]]);

function describeStation(leg, {labels, planning}) {
  if (!leg) {
    return {
      pin: t('planExports.crewSheet.startPin'),
      name: t('racePlan.start'),
      location: planning.race.placeName,
    };
  }
  return {
    pin: leg.checkpoint ? leg.number : t('planExports.crewSheet.finishPin'),
    name: getStationName(leg.checkpoint),
    location: labels.describeLocation(leg),
    flags: describeFacilities(leg.checkpoint),
  };
}

export function buildTableRows(view) {
  const {plan, labels, formatters} = view;
  const otherGoals = listOtherGoals(plan);
  return listStations(plan).map(([leg, nextLeg]) => ({
    station: describeStation(leg, view),
    isCrewPoint: leg?.checkpoint?.hasCrewAccess,
    arrival: {
      time: labels.formatClock(leg?.arrivalS ?? 0),
      details: [
        leg && labels.describeArrivalRange(leg),
        leg?.departureS > leg?.arrivalS &&
          t('planExports.crewSheet.leaveBy', {time: labels.formatClock(leg.departureS)}),
      ],
    },
    elapsed: leg && {
      time: formatFinishTime(leg.arrivalS),
      stop: describeStop(leg.departureS - leg.arrivalS),
    },
    cutoff: leg?.cutoff && {
      time: labels.formatClock(leg.cutoff.cutoffS),
      status: leg.cutoff.status,
      margin: leg.cutoff.fault
        ? t('racePlan.cutoff.status.suspect')
        : formatSignedMargin(leg.cutoff.marginS),
      slowMargin: !leg.cutoff.fault && describeSlowMargin(leg.cutoff),
    },
    meal:
      nextLeg?.meal.length > 0 &&
      t('planExports.crewSheet.meal', {servings: summarizeServings(nextLeg.meal)}),
    goalTimes: (leg ? otherGoals : []).map(({name, schedule}) =>
      t('planExports.crewSheet.goalTime', {
        name,
        time: labels.formatClock(schedule.legs[leg.number - 1].arrivalS),
      }),
    ),
    note: leg?.checkpoint?.note,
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

/** One packing list for the start and for each checkpoint with crew access or a drop bag. */
export function buildHandovers(view) {
  const {plan, planning, labels, formatters, checklistItems} = view;
  return listBags({raceId: planning.race.id, legs: plan.legs, checklistItems}).map(bag => {
    const leg = bag.arrivingLeg;
    const hasCrew = bag.checkpoint?.hasCrewAccess;
    return {
      station: describeStation(leg, view),
      readyBy:
        hasCrew &&
        t('planExports.crewSheet.readyBy', {time: labels.formatClock(leg.crewDeadlineS)}),
      details: [
        hasCrew &&
          planning.course &&
          t('planExports.crewSheet.position', {lat: leg.lat.toFixed(4), lon: leg.lon.toFixed(4)}),
        describeBagReach(bag, formatters),
      ],
      items: listBagContents(bag, formatters),
    };
  });
}
