import {buildProfileLayout, countServings, needsSolidFood} from '@ridgepace/shared';
import {formatOdds} from '../../i18n/describeOdds.js';
import {
  formatClockTime,
  formatDate,
  formatDateTime,
  formatNumber,
  joinDetails,
} from '../../i18n/formatters.js';
import {i18n} from '../../i18n/index.js';
import {
  describeSlowDay,
  describeSlowMargin,
  describeSmallestMargin,
  getStationName,
  getTargetName,
  listProfileMarkers,
} from '../../i18n/racePlan/planLabels.js';
import {
  describeGels,
  summarizeFood,
  summarizeWaterAndSalt,
} from '../../i18n/racePlan/supplyLabels.js';
import {formatFinishTime, formatSignedMargin} from '../../i18n/racePlan/timeLabels.js';
import {listOtherGoals} from '../listOtherGoals.js';
import {buildQrCode} from '../../lib/buildQrCode.js';
import {buildHandovers, buildTableRows} from './crewSheetStations.js';
import {renderCrewSheet} from './renderCrewSheet.js';

const {t} = i18n;
// The narrow drawing replaces the wide one on a phone, where the wide one's labels would be too small.
const PROFILE_WIDTHS = {wide: 680, narrow: 310};
const PROFILE_HEIGHT = 130;

function buildFigures({planning: {schedules, times}, plan, labels, formatters}) {
  const {tightestLeg} = plan;
  const {supplies} = plan.packing;
  const hasProducts = supplies.products.length > 0;
  function buildTimeFigure(label, {kind, finishS, extraStopS}, detail) {
    const odds = kind === 'goal' && formatOdds(times.finishEstimate, finishS, extraStopS);
    return {
      label,
      value: formatFinishTime(finishS),
      details: [detail, odds && t('planExports.crewSheet.odds', {odds})],
    };
  }
  return [
    buildTimeFigure(getTargetName(schedules), schedules.target, labels.describeFinishRange(plan)),
    {
      label: t('racePlan.finish'),
      value: labels.formatClock(plan.finishS),
      details: [labels.describeArrivalRange(plan.legs.at(-1))],
    },
    tightestLeg && {
      label: t('racePlan.cutoff.tightest'),
      value: formatSignedMargin(tightestLeg.cutoff.marginS),
      status: tightestLeg.cutoff.status,
      details: [
        joinDetails([
          t(`racePlan.cutoff.status.${tightestLeg.cutoff.status}`),
          getStationName(tightestLeg.checkpoint),
        ]),
        describeSlowMargin(tightestLeg.cutoff, describeSlowDay(plan)),
        describeSmallestMargin(plan),
      ],
    },
    {
      label: t('planExports.crewSheet.total'),
      value: hasProducts
        ? t('planExports.crewSheet.servings', {count: countServings(supplies)})
        : describeGels(supplies.gelCount),
      details: [
        hasProducts && summarizeFood(supplies),
        summarizeWaterAndSalt(supplies, formatters),
      ],
    },
    ...listOtherGoals(plan).map(({name, schedule}) =>
      buildTimeFigure(name, schedule, labels.formatClock(schedule.finishS)),
    ),
  ].filter(Boolean);
}

function buildProfile({
  planning: {profile, checkpoints},
  plan,
  labels,
  formatters: {units, unitLabels},
}) {
  const markers = listProfileMarkers(checkpoints);
  const labelTick = tick => ({...tick, label: formatNumber(tick.value)});
  function buildLayout(width) {
    const layout = buildProfileLayout({profile, markers, units, width, height: PROFILE_HEIGHT});
    return {
      ...layout,
      elevationTicks: layout.elevationTicks.map(labelTick),
      distanceTicks: layout.distanceTicks.map(labelTick),
    };
  }
  const description = t('planExports.crewSheet.profile', unitLabels);
  return {
    description,
    nights: plan.nights,
    caption: joinDetails([
      description,
      plan.nights.length > 0 &&
        t('planExports.crewSheet.shaded', {nights: labels.describeNights(plan.nights)}),
    ]),
    layouts: {wide: buildLayout(PROFILE_WIDTHS.wide), narrow: buildLayout(PROFILE_WIDTHS.narrow)},
  };
}

/** The printable crew sheet as a file for the share sheet. */
export function buildCrewSheetFile(view) {
  const {planning, plan, labels, formatters, crewLinkUrl, clock} = view;
  const {race, course} = planning;
  const text = renderCrewSheet({
    language: i18n.language,
    title: t('planExports.crewSheet.title'),
    raceName: race.name,
    raceSummary: joinDetails([
      `${formatDate(race.date)}, ${formatClockTime(race.startTime)}`,
      formatters.formatDistance(race.distanceM),
      labels.describeHills({gainM: race.elevGainM, lossM: race.elevLossM}),
      race.timeZone &&
        t('planExports.crewSheet.timeZone', {
          timeZone: race.timeZone.split('/').at(-1).replaceAll('_', ' '),
        }),
    ]),
    link: crewLinkUrl && {
      url: crewLinkUrl,
      label: t('planExports.crewSheet.link'),
      ...buildQrCode(crewLinkUrl),
    },
    figures: buildFigures(view),
    profile: course && buildProfile(view),
    table: {
      columns: t('planExports.crewSheet.columns', {returnObjects: true}),
      rows: buildTableRows(view),
    },
    handoversTitle: t('planExports.crewSheet.handovers'),
    handovers: buildHandovers(view),
    safety: {title: t('nutrition.safety.title'), message: t('nutrition.safety.message')},
    notes: [
      !plan.isDarknessKnown && t('planExports.crewSheet.darknessUnknown'),
      needsSolidFood(plan.packing.durationS) && t('nutrition.solidFood'),
      t('planExports.crewSheet.note', {
        slowDay: describeSlowDay(plan),
        time: formatDateTime(clock.getNowMs(), 'medium'),
      }),
    ],
  });
  return {
    fileName: t('planExports.crewSheet.fileName', {name: race.name}),
    mimeType: 'text/html',
    text,
  };
}
