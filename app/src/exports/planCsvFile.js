import {convertFromMetric, formatCsv, listBags, roundToDecimals} from '@ridgepace/shared';
import {formatHoursMinutes} from '../i18n/formatters.js';
import {i18n} from '../i18n/index.js';
import {CHECKPOINT_FLAGS, getStationName} from '../i18n/racePlan/planLabels.js';
import {listBagContents, summarizeFood, summarizeServings} from '../i18n/racePlan/supplyLabels.js';
import {listOtherGoals} from './listOtherGoals.js';

const {t} = i18n;
const replaceHardSpaces = text => text.replaceAll('\u00a0', ' ');

/**
 * `[header, getValue(station)]` for each column. A station is `{leg, nextLeg, checkpoint, bag}`, where
 * `leg` arrives at it. `readCheckpointTable` recognises the columns up to the note.
 */
function listColumns({plan, labels, formatters}) {
  const {units, unitLabels} = formatters;
  const getHeader = name => t(`planExports.csv.columns.${name}`, unitLabels);
  const formatClock = elapsedS =>
    elapsedS == null ? null : replaceHardSpaces(labels.formatClock(elapsedS));
  const convertQuantity = (value, quantity, fractionDigits = 0) =>
    value == null
      ? null
      : roundToDecimals(convertFromMetric(value, quantity, units), fractionDigits);
  return [
    [getHeader('name'), ({leg}) => (leg ? getStationName(leg.checkpoint) : t('racePlan.start'))],
    [getHeader('distance'), ({leg}) => convertQuantity(leg?.toM ?? 0, 'distance', 3)],
    [getHeader('arrival'), ({leg}) => formatClock(leg?.arrivalS)],
    [getHeader('departure'), ({leg, nextLeg}) => nextLeg && formatClock(leg?.departureS ?? 0)],
    [getHeader('cutoff'), ({leg}) => formatClock(leg?.cutoff?.cutoffS)],
    [
      getHeader('margin'),
      ({leg}) => (leg?.cutoff?.fault === null ? Math.round(leg.cutoff.marginS / 60) : null),
    ],
    [getHeader('stop'), ({checkpoint}) => checkpoint?.stopMinutes],
    ...CHECKPOINT_FLAGS.map(flag => [
      t(`racePlan.flags.${flag}`),
      ({checkpoint}) =>
        checkpoint && t(checkpoint[flag] ? 'planExports.csv.yes' : 'planExports.csv.no'),
    ]),
    [getHeader('note'), ({checkpoint}) => checkpoint?.note],
    [getHeader('elapsed'), ({leg}) => formatHoursMinutes(leg?.arrivalS ?? 0)],
    [getHeader('earliest'), ({leg}) => formatClock(leg?.earliestArrivalS)],
    [getHeader('latest'), ({leg}) => formatClock(leg?.latestArrivalS)],
    ...listOtherGoals(plan).map(({name, schedule}) => [
      t('planExports.csv.goal', {name, time: formatHoursMinutes(schedule.finishS)}),
      ({leg}) => leg && formatClock(schedule.legs[leg.number - 1].arrivalS),
    ]),
    [getHeader('legDistance'), ({nextLeg}) => convertQuantity(nextLeg?.distanceM, 'distance', 2)],
    [getHeader('legGain'), ({nextLeg}) => convertQuantity(nextLeg?.gainM, 'elevation')],
    [getHeader('legLoss'), ({nextLeg}) => convertQuantity(nextLeg?.lossM, 'elevation')],
    [
      getHeader('food'),
      ({nextLeg}) => nextLeg && replaceHardSpaces(summarizeFood(nextLeg.supplies)),
    ],
    [getHeader('water'), ({nextLeg}) => convertQuantity(nextLeg?.supplies.waterMl, 'volume')],
    [getHeader('salt'), ({nextLeg}) => nextLeg?.supplies.saltG],
    [
      getHeader('meal'),
      ({nextLeg}) => nextLeg && replaceHardSpaces(summarizeServings(nextLeg.meal)),
    ],
    [
      getHeader('bag'),
      ({bag}) => bag && replaceHardSpaces(listBagContents(bag, formatters).join(', ')),
    ],
  ];
}

/** The plan with one row for each station, as a file for the share sheet. */
export function buildPlanCsvFile(view) {
  const {
    planning: {race},
    plan: {legs},
    checklistItems,
  } = view;
  const bags = listBags({raceId: race.id, legs, checklistItems});
  const columns = listColumns(view);
  const rows = [null, ...legs].map((leg, index) => {
    const bag = bags.find(({arrivingLeg}) => arrivingLeg === leg);
    const station = {leg, nextLeg: legs[index], checkpoint: leg?.checkpoint, bag};
    return columns.map(([, getValue]) => getValue(station));
  });
  return {
    fileName: t('planExports.csv.fileName', {name: race.name}),
    mimeType: 'text/csv',
    text: formatCsv([columns.map(([header]) => replaceHardSpaces(header)), ...rows]),
  };
}
