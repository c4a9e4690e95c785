// Each function returns the paragraphs of one section.
import {formatDuration, formatDurationWithUnits} from '../formatters.js';
import {i18n} from '../index.js';
import {classifyTimeRatio, formatDeviationPct} from './analysisFormatters.js';

const START_TOLERANCE = 0.03;
const SLOPE_TOLERANCE = 0.03;
const STEADY_PACE_RATIO = 1.05;

/** Joins the sentences of each paragraph, and leaves out absent sentences and empty paragraphs. */
export const buildParagraphs = (...paragraphs) =>
  paragraphs.map(sentences => sentences.filter(Boolean).join(' ')).filter(Boolean);

function describeGoal({goalS, elapsedS}) {
  if (!goalS) return null;
  const outcome = ['beaten', 'met', 'missed'][Math.sign(elapsedS - goalS) + 1];
  return i18n.t(`analysis.pace.goal.${outcome}`, {
    goal: formatDuration(goalS),
    difference: formatDurationWithUnits(elapsedS - goalS),
  });
}

function describeOutcome(analysis, formatters) {
  const {verdict, distanceM, elapsedS, predictedS, estimatedS, differenceS, paceSPerKm} = analysis;
  const values = {
    context: verdict === 'dnf' ? 'dnf' : undefined,
    distance: formatters.formatDistance(distanceM),
    predicted: predictedS && formatDuration(predictedS),
  };
  const estimateSentence =
    estimatedS &&
    i18n.t('analysis.pace.estimate', {...values, estimated: formatDurationWithUnits(estimatedS)});
  if (distanceM === 0) return [i18n.t('analysis.pace.notStarted')];
  if (!elapsedS)
    return [
      i18n.t(predictedS ? 'analysis.pace.noTimePredicted' : 'analysis.pace.noTime', values),
      estimateSentence,
    ];
  const ratio = elapsedS / predictedS;
  return [
    i18n.t('analysis.pace.total', {
      ...values,
      time: formatDuration(elapsedS),
      pace: formatters.formatPace(paceSPerKm),
    }),
    estimateSentence,
    i18n.t(`analysis.pace.prediction.${predictedS ? classifyTimeRatio(ratio) : 'none'}`, {
      ...values,
      difference: formatDurationWithUnits(differenceS),
      percent: predictedS && formatDeviationPct(ratio),
    }),
    describeGoal(analysis),
    analysis.isUniformlySlow && i18n.t('analysis.pace.uniformlySlow'),
  ];
}

export const getPaceContext = isLevel => (isLevel ? 'level' : undefined);

function describeQuarters({firstQuarter, lastQuarter, isLevel}, formatters) {
  if (!firstQuarter) return [];
  return [
    lastQuarter &&
      i18n.t('analysis.pace.quarters', {
        context: getPaceContext(isLevel),
        first: formatters.formatPace(firstQuarter.paceSPerKm),
        last: formatters.formatPace(lastQuarter.paceSPerKm),
      }),
    i18n.t(`analysis.pace.start.${classifyTimeRatio(firstQuarter.ratio, START_TOLERANCE)}`, {
      percent: formatDeviationPct(firstQuarter.ratio),
    }),
  ];
}

export const describeStretch = ({fromM, toM}, formatters) =>
  i18n.t('analysis.stretch', {
    from: formatters.formatDistanceValue(fromM),
    to: formatters.formatDistance(toM),
  });

function describeStretches({fastestStretch, slowestStretch, isLevel}, formatters) {
  if (!fastestStretch) return null;
  const [fastestS, slowestS] = [fastestStretch.paceSPerKm, slowestStretch.paceSPerKm];
  return i18n.t(
    slowestS / fastestS <= STEADY_PACE_RATIO ? 'analysis.pace.steady' : 'analysis.pace.stretches',
    {
      context: getPaceContext(isLevel),
      fastest: describeStretch(fastestStretch, formatters),
      slowest: describeStretch(slowestStretch, formatters),
      fastestPace: formatters.formatPace(fastestS),
      slowestPace: formatters.formatPace(slowestS),
    },
  );
}

export function describePace(analysis, formatters) {
  const {pacing} = analysis;
  return buildParagraphs(
    describeOutcome(analysis, formatters),
    pacing ? [...describeQuarters(pacing, formatters), describeStretches(pacing, formatters)] : [],
  );
}

function describeSlope(name, slope, formatters) {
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
    i18n.t(`analysis.terrain.${name}`, values),
    i18n.t(`analysis.terrain.levels.${level}`, values),
  ];
}

export function describeTerrain({race, terrain, timeCategories, effortPaceSPerKm}, formatters) {
  if (terrain?.climbing || terrain?.descending) {
    return buildParagraphs(
      describeSlope('climbing', terrain.climbing, formatters),
      describeSlope('descending', terrain.descending, formatters),
    );
  }
  const hasElevation = timeCategories?.every(category => category.code !== 'unknown');
  const recordedKey = hasElevation ? 'analysis.terrain.uniform' : 'analysis.terrain.noElevation';
  return buildParagraphs([
    i18n.t('analysis.terrain.course', {
      gain: formatters.formatElevation(race.elevGainM),
      loss: formatters.formatElevation(race.elevLossM),
    }),
    !terrain &&
      effortPaceSPerKm &&
      i18n.t('analysis.terrain.effortPace', {pace: formatters.formatPace(effortPaceSPerKm)}),
    i18n.t(terrain ? recordedKey : 'analysis.terrain.totalsOnly'),
  ]);
}

function describeFade({fade, verdict}, formatters) {
  if (!fade) return [i18n.t('analysis.fatigue.halfwayUnknown')];
  const values = {
    context: verdict === 'dnf' ? 'dnf' : undefined,
    halfway: formatters.formatDistance(fade.halfwayM),
    first: formatDuration(fade.firstHalfS),
    second: formatDuration(fade.secondHalfS),
    percent: formatDeviationPct(fade.ratio),
    expected: formatDeviationPct(fade.expectedRatio),
    excess: formatDurationWithUnits(fade.excessS),
  };
  return [
    i18n.t('analysis.fatigue.halfway', values),
    i18n.t(`analysis.fatigue.secondHalf.${classifyTimeRatio(fade.ratio)}`, values),
    i18n.t(`analysis.fatigue.expected.${classifyTimeRatio(fade.expectedRatio)}`, values),
    i18n.t(`analysis.fatigue.fade.${fade.level}`, values),
  ];
}

function describeStops({count, stoppedS, longest}, formatters) {
  if (count === 0) return i18n.t('analysis.fatigue.noStops');
  return i18n.t('analysis.fatigue.stops', {
    count,
    time: formatDurationWithUnits(stoppedS),
    longest: formatDurationWithUnits(longest.durationS),
    location: longest.name ?? formatters.formatDistance(longest.distanceM),
  });
}

function describeIntake(intake) {
  return (
    intake &&
    i18n.t('analysis.fatigue.intake', {
      count: intake.reportedGelCount,
      planned: Math.round(intake.plannedGelCount),
    })
  );
}

export function describeFatigue(analysis, formatters) {
  const {hasSplits, stops, heat, intake, timeCategories} = analysis;
  if (!hasSplits)
    return buildParagraphs([i18n.t('analysis.fatigue.totalsOnly'), describeIntake(intake)]);
  const gapS = timeCategories.find(category => category.code === 'gap')?.actualS;
  return buildParagraphs(describeFade(analysis, formatters), [
    describeStops(stops, formatters),
    gapS >= 60 && i18n.t('analysis.fatigue.gaps', {time: formatDurationWithUnits(gapS)}),
    heat &&
      i18n.t('analysis.fatigue.heat', {
        distance: formatters.formatDistance(heat.distanceM),
        threshold: formatters.formatTemperature(heat.minTemperatureC),
        peak: formatters.formatTemperature(heat.maxTemperatureC),
      }),
    describeIntake(intake),
  ]);
}

export function describeComparison({comparison, effortPaceSPerKm}, formatters) {
  if (!comparison) return [];
  const ratio = 1 + comparison.deltaVsPrevPct / 100;
  const expectedRatio = 1 + comparison.expectedDeltaPct / 100;
  const expectedLevel = classifyTimeRatio(expectedRatio, 0.01);
  return buildParagraphs([
    i18n.t(`analysis.comparison.${classifyTimeRatio(ratio)}`, {
      name: comparison.race.name,
      pace: formatters.formatPace(effortPaceSPerKm),
      previousPace: formatters.formatPace(comparison.effortPaceSPerKm),
      percent: formatDeviationPct(ratio),
    }),
    expectedLevel !== 'level' &&
      i18n.t(`analysis.comparison.expected.${expectedLevel}`, {
        percent: formatDeviationPct(expectedRatio),
      }),
  ]);
}
