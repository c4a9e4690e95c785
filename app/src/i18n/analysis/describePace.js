import {formatDuration, formatDurationWithUnits} from '../formatters.js';
import {i18n} from '../index.js';
import {
  buildParagraphs,
  classifyTimeRatio,
  formatDeviationPct,
  formatTargetGap,
  formatTargetTime,
  includesStops,
} from './analysisFormatters.js';
import {
  describeIncludedStop,
  describeLocation,
  describeStation,
  describeStretch,
} from './describeLocations.js';

const START_TOLERANCE = 0.03;
const EVEN_START_TOLERANCE = 0.015;
const MIN_LEAD_SHARE = 0.01;
const STEADY_PACE_RATIO = 1.05;
// In a shorter race the extreme stretches only repeat the quarters.
const MIN_STRETCHED_DISTANCE_M = 15_000;

export const getPaceName = ({isLevel}) =>
  i18n.t(isLevel ? 'analysis.pace.plainPace' : 'analysis.pace.effortPace');

function describeTarget({verdict, targetKind, targetS, elapsedS, differenceS}) {
  if (!targetS) return null;
  const values = {
    target: formatTargetTime(targetS),
    difference: formatTargetGap({targetKind, differenceS}),
  };
  if (verdict !== 'dnf') return i18n.t(`analysis.pace.target.${targetKind}.${verdict}`, values);
  const level = elapsedS ? classifyTimeRatio(elapsedS / targetS) : 'untimed';
  return i18n.t(`analysis.pace.target.dnf.${level}`, values);
}

function describeOutcome(analysis, formatters) {
  const {verdict, distanceM, elapsedS, paceSPerKm} = analysis;
  if (distanceM === 0) return [i18n.t('analysis.pace.notStarted')];
  return [
    i18n.t(elapsedS ? 'analysis.pace.total' : 'analysis.pace.noTime', {
      context: verdict,
      distance: formatters.formatDistance(distanceM),
      time: formatDuration(elapsedS),
      pace: formatters.formatPace(paceSPerKm),
    }),
    describeTarget(analysis),
  ];
}

/** Most runners open above their average pace, so a start below theirs can still be the fastest part. */
function classifyStart({firstQuarter, lastQuarter, paceSPerKm}, fade) {
  const level = classifyTimeRatio(firstQuarter.ratio, START_TOLERANCE);
  if (level !== 'slower') return level;
  const isEasy =
    classifyTimeRatio(firstQuarter.paceSPerKm / paceSPerKm, EVEN_START_TOLERANCE) === 'slower';
  if (isEasy) return 'slower';
  const isHeld = lastQuarter?.paceSPerKm <= STEADY_PACE_RATIO * firstQuarter.paceSPerKm;
  return isHeld && fade?.level === 'light' ? 'held' : 'notFast';
}

function describeQuarters(analysis, formatters) {
  const {pacing, fade, isEffortKnown} = analysis;
  const {firstQuarter, lastQuarter, isByLeg} = pacing;
  if (!firstQuarter) return [];
  return [
    lastQuarter &&
      i18n.t(isByLeg ? 'analysis.pace.endLegs' : 'analysis.pace.quarters', {
        context: includesStops(analysis) ? 'withStops' : undefined,
        paceName: getPaceName(pacing),
        first: formatters.formatPace(firstQuarter.paceSPerKm),
        last: formatters.formatPace(lastQuarter.paceSPerKm),
        firstEnd: describeLocation(firstQuarter.toM, analysis, formatters),
        lastStart: describeLocation(lastQuarter.fromM, analysis, formatters),
      }),
    isEffortKnown &&
      i18n.t(`analysis.pace.start.${classifyStart(pacing, fade)}`, {
        percent: formatDeviationPct(firstQuarter.ratio),
      }),
  ];
}

function describeStretches(analysis, formatters) {
  const {fastestStretch, slowestStretch} = analysis.pacing;
  if (!fastestStretch || analysis.distanceM < MIN_STRETCHED_DISTANCE_M) return null;
  const [fastestS, slowestS] = [fastestStretch.paceSPerKm, slowestStretch.paceSPerKm];
  return i18n.t(
    slowestS / fastestS <= STEADY_PACE_RATIO ? 'analysis.pace.steady' : 'analysis.pace.stretches',
    {
      paceName: getPaceName(analysis.pacing),
      fastest: describeStretch(fastestStretch, analysis, formatters),
      slowest: describeStretch(slowestStretch, analysis, formatters),
      fastestPace: formatters.formatPace(fastestS),
      slowestPace: formatters.formatPace(slowestS),
    },
  );
}

/** The station with the largest lead over the plan, if most of that lead was lost again. */
function describeLostLead({stationTable, targetS, differenceS}, formatters) {
  if (!stationTable || !targetS) return null;
  const [row] = [...stationTable.rows].sort(
    (left, right) => left.arrival.differenceS - right.arrival.differenceS,
  );
  const leadS = -row.arrival.differenceS;
  if (leadS < MIN_LEAD_SHARE * targetS || -differenceS > leadS / 2) return null;
  return i18n.t('analysis.pace.lostLead', {
    station: describeStation(row, formatters),
    lead: formatDurationWithUnits(leadS),
  });
}

function describeLegs(analysis, formatters) {
  const {stationTable, targetKind} = analysis;
  if (!stationTable) return [];
  const legs = {
    worst: stationTable.costliest.find(({kind}) => kind === 'leg'),
    best: stationTable.bestLeg,
  };
  return Object.entries(legs).map(
    ([name, leg]) =>
      leg &&
      i18n.t(`analysis.pace.legs.${name}`, {
        context: targetKind ?? 'none',
        stretch: describeStretch(leg, analysis, formatters),
        difference: formatDurationWithUnits(leg.differenceS),
        stop: describeIncludedStop(leg, analysis, formatters),
      }),
  );
}

export function describePace(analysis, formatters) {
  const outcome = describeOutcome(analysis, formatters);
  if (!analysis.hasSplits) return buildParagraphs(outcome);
  return buildParagraphs(
    outcome,
    [...describeQuarters(analysis, formatters), describeStretches(analysis, formatters)],
    [describeLostLead(analysis, formatters), ...describeLegs(analysis, formatters)],
  );
}
