import {formatDurationWithUnits} from '../formatters.js';
import {i18n} from '../index.js';
import {buildParagraphs, classifyTimeRatio, formatDeviationPct} from './analysisFormatters.js';
import {describeClimb, describeIncludedStop, describeStretch} from './describeLocations.js';

const SLOPE_TOLERANCE = 0.03;
const MIN_CLIMB_COST_S = 60;

function describeSlopeLegs(name, analysis, formatters) {
  if (!analysis.slopeLegs[name]) return [];
  const {count, differenceS, fastest} = analysis.slopeLegs[name];
  const values = {
    context: analysis.targetKind ?? 'none',
    legs: i18n.t(`analysis.terrain.legs.${name}.name`, {
      count,
      context: analysis.hasUntimedStops ? 'untimed' : undefined,
    }),
    time: formatDurationWithUnits(differenceS),
    stretch: describeStretch(fastest, analysis, formatters),
    rate: formatters.formatElevation(fastest.verticalMPerH),
    pace: formatters.formatPace(fastest.paceSPerKm),
  };
  return [
    i18n.t(
      `analysis.terrain.legs.${['gained', 'level', 'lost'][Math.sign(differenceS) + 1]}`,
      values,
    ),
    i18n.t(`analysis.terrain.legs.${name}.fastest`, {...values, count}),
  ];
}

function describeSlope(name, analysis, formatters) {
  if (analysis.slopeLegs) return describeSlopeLegs(name, analysis, formatters);
  const slope = analysis.terrain[name];
  if (!slope) return [];
  const values = {
    distance: formatters.formatDistance(slope.distanceM),
    rate: formatters.formatElevation(slope.verticalMPerH),
    pace: formatters.formatPace(slope.paceSPerKm),
    percent: formatDeviationPct(slope.ratio),
    time: formatDurationWithUnits(slope.excessS),
  };
  const level =
    slope.ability === 'balanced' ? classifyTimeRatio(slope.ratio, SLOPE_TOLERANCE) : slope.ability;
  return [
    i18n.t(`analysis.terrain.recorded.${name}`, values),
    i18n.t(`analysis.terrain.levels.${level}`, values),
  ];
}

function describeMainClimbs({climbs, targetKind}, formatters) {
  const findExtreme = field =>
    climbs.filter(({run}) => run).sort((left, right) => right.run[field] - left.run[field])[0];
  const [fastest, costliest] = ['verticalMPerH', 'differenceS'].map(findExtreme);
  const hasCost = costliest?.run.differenceS >= MIN_CLIMB_COST_S;
  const named = {
    fastest: climbs.length > 1 && (!hasCost || fastest !== costliest) && fastest,
    costliest: hasCost && costliest,
  };
  return Object.entries(named).map(
    ([name, climb]) =>
      climb &&
      i18n.t(`analysis.terrain.mainClimbs.${name}`, {
        context: targetKind ?? 'none',
        climb: describeClimb(climb, formatters),
        rate: formatters.formatElevation(climb.run.verticalMPerH),
        time: formatDurationWithUnits(climb.run.differenceS),
      }),
  );
}

/** Without a recording a climb has no time of its own, but the leg over it has. */
function describeClimbingLeg(analysis, formatters) {
  for (const leg of analysis.stationTable.costliest.filter(({kind}) => kind === 'leg')) {
    const climb = analysis.climbs.find(
      ({fromM, toM}) => Math.min(toM, leg.toM) - Math.max(fromM, leg.fromM) > 0.8 * (toM - fromM),
    );
    if (!climb) continue;
    return i18n.t('analysis.terrain.mainClimbs.leg', {
      context: analysis.targetKind ?? 'none',
      climb: describeClimb(climb, formatters),
      time: formatDurationWithUnits(leg.differenceS),
      stop: describeIncludedStop(leg, analysis, formatters),
    });
  }
  return null;
}

function selectMissingKey({hasSplits, hasProfile, recording, isLevel}) {
  if (isLevel) return 'level';
  if (!hasSplits) return 'totalsOnly';
  if (!hasProfile) return 'noProfile';
  return recording ? 'uniform' : 'mixedLegs';
}

export function describeTerrain(analysis, formatters) {
  const {race, hasSplits, recording, isLevel, effortPaceSPerKm} = analysis;
  const slopes = analysis.terrain ?? analysis.slopeLegs;
  const climbSentences = recording
    ? describeMainClimbs(analysis, formatters)
    : [hasSplits && describeClimbingLeg(analysis, formatters)];
  if (slopes?.climbing || slopes?.descending) {
    return buildParagraphs(
      [...describeSlope('climbing', analysis, formatters), ...climbSentences],
      describeSlope('descending', analysis, formatters),
    );
  }
  return buildParagraphs([
    race.elevGainM + race.elevLossM > 0 &&
      i18n.t('analysis.terrain.course', {
        gain: formatters.formatElevation(race.elevGainM),
        loss: formatters.formatElevation(race.elevLossM),
      }),
    !hasSplits &&
      !isLevel &&
      effortPaceSPerKm &&
      i18n.t('analysis.terrain.effortPace', {pace: formatters.formatPace(effortPaceSPerKm)}),
    i18n.t(`analysis.terrain.missing.${selectMissingKey(analysis)}`),
    ...climbSentences,
  ]);
}
