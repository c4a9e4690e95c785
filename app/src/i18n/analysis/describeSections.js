// Each function returns the paragraphs of one section. `format` is a set of unit formatters.
import {formatDuration, formatDurationWithUnits} from '../formatters.js';
import {i18n} from '../index.js';
import {classifyTimeRatio, formatDeviationPct} from './analysisFormatters.js';

const START_TOLERANCE = 0.03;
const SLOPE_TOLERANCE = 0.03;
const STEADY_PACE_RATIO = 1.05;

const translate = (key, values) => i18n.t(`analysis.${key}`, values);

/** Joins the sentences of each paragraph, and leaves out absent sentences and empty paragraphs. */
export const buildParagraphs = (...paragraphs) =>
  paragraphs.map(sentences => sentences.filter(Boolean).join(' ')).filter(Boolean);

function describeTotals(analysis, format) {
  const {verdict, distanceM, elapsedS, predictedS, plannedS, differenceS, paceSPerKm} = analysis;
  const values = {
    context: verdict === 'dnf' ? 'dnf' : undefined,
    distance: format.formatDistance(distanceM),
    predicted: predictedS && formatDuration(predictedS),
  };
  if (!elapsedS) return [translate(predictedS ? 'pace.noTimePredicted' : 'pace.noTime', values)];
  const ratio = elapsedS / predictedS;
  return [
    translate('pace.total', {
      ...values,
      time: formatDuration(elapsedS),
      pace: format.formatPace(paceSPerKm),
    }),
    translate(`pace.prediction.${predictedS ? classifyTimeRatio(ratio) : 'none'}`, {
      ...values,
      difference: formatDurationWithUnits(differenceS),
      percent: predictedS && formatDeviationPct(ratio),
    }),
    plannedS && translate('pace.plan', {...values, planned: formatDurationWithUnits(plannedS)}),
  ];
}

export const getPaceContext = isLevel => (isLevel ? 'level' : undefined);

function describeQuarters({firstQuarter, lastQuarter, isLevel}, format) {
  if (!firstQuarter) return [];
  return [
    lastQuarter &&
      translate('pace.quarters', {
        context: getPaceContext(isLevel),
        first: format.formatPace(firstQuarter.paceSPerKm),
        last: format.formatPace(lastQuarter.paceSPerKm),
      }),
    translate(`pace.start.${classifyTimeRatio(firstQuarter.ratio, START_TOLERANCE)}`, {
      percent: formatDeviationPct(firstQuarter.ratio),
    }),
  ];
}

export const describeStretch = ({fromM, toM}, format) =>
  translate('stretch', {from: format.formatDistanceValue(fromM), to: format.formatDistance(toM)});

function describeStretches({fastestStretch, slowestStretch, isLevel}, format) {
  if (!fastestStretch) return null;
  const [fastestS, slowestS] = [fastestStretch.paceSPerKm, slowestStretch.paceSPerKm];
  return translate(slowestS / fastestS <= STEADY_PACE_RATIO ? 'pace.steady' : 'pace.stretches', {
    context: getPaceContext(isLevel),
    fastest: describeStretch(fastestStretch, format),
    slowest: describeStretch(slowestStretch, format),
    fastestPace: format.formatPace(fastestS),
    slowestPace: format.formatPace(slowestS),
  });
}

export function describePace(analysis, format) {
  const {pacing} = analysis;
  return buildParagraphs(
    describeTotals(analysis, format),
    pacing ? [...describeQuarters(pacing, format), describeStretches(pacing, format)] : [],
  );
}

function describeSlope(name, slope, format) {
  if (!slope) return [];
  const values = {
    distance: format.formatDistance(slope.distanceM),
    rate: format.formatElevation(slope.verticalMPerH),
    pace: format.formatPace(slope.paceSPerKm),
    percent: formatDeviationPct(slope.ratio),
    time: formatDurationWithUnits(slope.excessS),
  };
  const level =
    slope.ability === 'balanced' ? classifyTimeRatio(slope.ratio, SLOPE_TOLERANCE) : slope.ability;
  return [translate(`terrain.${name}`, values), translate(`terrain.levels.${level}`, values)];
}

export function describeTerrain({race, terrain, timeCategories, effortPaceSPerKm}, format) {
  if (terrain?.climbing || terrain?.descending) {
    return buildParagraphs(
      describeSlope('climbing', terrain.climbing, format),
      describeSlope('descending', terrain.descending, format),
    );
  }
  const hasElevation = timeCategories?.every(category => category.code !== 'unknown');
  const recordedKey = hasElevation ? 'terrain.uniform' : 'terrain.noElevation';
  return buildParagraphs([
    translate('terrain.course', {
      gain: format.formatElevation(race.elevGainM),
      loss: format.formatElevation(race.elevLossM),
    }),
    !terrain &&
      effortPaceSPerKm &&
      translate('terrain.effortPace', {pace: format.formatPace(effortPaceSPerKm)}),
    translate(terrain ? recordedKey : 'terrain.totalsOnly'),
  ]);
}

function describeFade({fade, verdict}, format) {
  if (!fade) return [translate('fatigue.halfwayUnknown')];
  const values = {
    context: verdict === 'dnf' ? 'dnf' : undefined,
    halfway: format.formatDistance(fade.halfwayM),
    first: formatDuration(fade.firstHalfS),
    second: formatDuration(fade.secondHalfS),
    percent: formatDeviationPct(fade.ratio),
    expected: formatDeviationPct(fade.expectedRatio),
    excess: formatDurationWithUnits(fade.excessS),
  };
  return [
    translate('fatigue.halfway', values),
    translate(`fatigue.secondHalf.${classifyTimeRatio(fade.ratio)}`, values),
    translate(`fatigue.expected.${classifyTimeRatio(fade.expectedRatio)}`, values),
    translate(`fatigue.fade.${fade.level}`, values),
  ];
}

function describeStops({count, stoppedS, longest}, format) {
  if (count === 0) return translate('fatigue.noStops');
  return translate('fatigue.stops', {
    count,
    time: formatDurationWithUnits(stoppedS),
    longest: formatDurationWithUnits(longest.durationS),
    location: longest.name ?? format.formatDistance(longest.distanceM),
  });
}

function describeIntake(intake) {
  return (
    intake &&
    translate('fatigue.intake', {
      count: intake.reportedGelCount,
      planned: Math.round(intake.plannedGelCount),
    })
  );
}

export function describeFatigue(analysis, format) {
  const {hasSplits, stops, heat, intake, timeCategories} = analysis;
  if (!hasSplits) return buildParagraphs([translate('fatigue.totalsOnly'), describeIntake(intake)]);
  const gapS = timeCategories.find(category => category.code === 'gap')?.actualS;
  return buildParagraphs(describeFade(analysis, format), [
    describeStops(stops, format),
    gapS >= 60 && translate('fatigue.gaps', {time: formatDurationWithUnits(gapS)}),
    heat &&
      translate('fatigue.heat', {
        distance: format.formatDistance(heat.distanceM),
        threshold: format.formatTemperature(heat.minTemperatureC),
        peak: format.formatTemperature(heat.maxTemperatureC),
      }),
    describeIntake(intake),
  ]);
}

export function describeComparison({comparison, effortPaceSPerKm}, format) {
  if (!comparison) return [];
  const ratio = 1 + comparison.deltaVsPrevPct / 100;
  const expectedRatio = 1 + comparison.expectedDeltaPct / 100;
  const expectedLevel = classifyTimeRatio(expectedRatio, 0.01);
  return buildParagraphs([
    translate(`comparison.${classifyTimeRatio(ratio)}`, {
      name: comparison.race.name,
      pace: format.formatPace(effortPaceSPerKm),
      previousPace: format.formatPace(comparison.effortPaceSPerKm),
      percent: formatDeviationPct(ratio),
    }),
    expectedLevel !== 'level' &&
      translate(`comparison.expected.${expectedLevel}`, {
        percent: formatDeviationPct(expectedRatio),
      }),
  ]);
}
