import {DNF_REASONS, HOUR_MS, analyzeRace, getRaceStartMs, measureSplits} from '@ridgepace/shared';
import {describe, expect, it} from 'vitest';
import {describeAnalysis} from '../../app/src/i18n/analysis/describeAnalysis.js';
import {createUnitFormatters} from '../../app/src/i18n/formatters.js';
import {generateCourse} from '../../dev/seed/generateCourse.js';
import {simulateRace} from '../../dev/seed/simulateRace.js';
import {buildQualifyingActivities, buildRace} from '../builders/records.js';

const race = buildRace({name: 'A $t(common.save) {{cost}}'});
const course = generateCourse(race);
const startMs = getRaceStartMs(race);
const context = {
  race,
  course,
  activities: buildQualifyingActivities(startMs),
  times: {prediction: {predictedS: 29_000}, finishEstimate: {estimatedS: 34_000, highS: 40_000}},
  results: [{race: buildRace({date: '2026-05-01', distanceM: 30_000}), finishS: 22_000}],
  nextRace: {race: buildRace(), estimatedS: 30_000},
};

function analyzeSimulation({fields, ...options}) {
  const {track, elapsedS} = simulateRace({
    course,
    startMs,
    movingS: 28_000,
    intervalS: 20,
    ...options,
  });
  const result = {finishS: elapsedS, ...fields};
  return analyzeRace({...context, result, splits: measureSplits({race, result, course, track})});
}

const slowDownWhere = (isSlow, factor) => point => (isSlow(point) ? factor : 1);
const slowMiddle = slowDownWhere(point => Math.abs(point.effortShare - 0.5) < 0.08, 1.5);
const temperatures = [18, 20, 23, 26, 29, 26, 23, 20, 18].map((temperatureC, hour) => ({
  timeMs: startMs + hour * HOUR_MS,
  temperatureC,
}));
const SIMULATIONS = {
  fastStart: {getPaceFactor: point => 0.8 + 0.4 * point.effortShare},
  climbing: {getPaceFactor: slowDownWhere(point => point.gradePct >= 5, 1.2)},
  descending: {getPaceFactor: slowDownWhere(point => point.gradePct <= -5, 1.2)},
  stops: {stops: [{distanceM: 25_000, durationS: 5400}]},
  heat: {getPaceFactor: slowMiddle, fields: {temperatures}},
  fuelling: {getPaceFactor: slowMiddle, fields: {reportedGelCount: 4}},
  underTraining: {
    getPaceFactor: point => [1.1, 0.9, 1.2, 1.2][Math.ceil(point.effortShare * 4) - 1],
  },
};
const TOTALS = [
  ...[20_000, 29_000, 31_000, 34_000, 50_000].map(finishS => ({finishS})),
  ...DNF_REASONS.map(dnfReason => ({dnfKm: 30, dnfReason})),
  {dnfKm: 0, dnfElapsedS: 20},
  {dnfKm: 30},
  {dnfKm: 30, dnfElapsedS: 14_000},
  {dnfKm: 30, dnfElapsedS: 22_000, reportedGelCount: 1},
];

describe.each([
  ['km', /\d\s(mi|ft|°F)\b|\/mi\b/],
  ['mi', /\bkm\b|\d\s(m|°C)\b/],
])('text in %s', (units, otherUnitsPattern) => {
  function expectCompleteText(analysis) {
    const text = describeAnalysis(analysis, createUnitFormatters(units));
    const adviceTexts = text.advice.map(item => `${item.title}. ${item.signal} ${item.action}`);
    const {pace, terrain, fatigue} = text.sections;
    const fullText = [
      text.headline,
      text.summary,
      Object.values(text.sections),
      adviceTexts,
    ].join();
    expect(fullText).not.toMatch(/NaN|null|undefined|false|∞|\{\{|analysis\.\w| {2}| [.,%]/);
    expect(fullText).not.toMatch(otherUnitsPattern);
    expect([pace, terrain, fatigue]).not.toContainEqual([]);
    expect([2, 3, 4]).toContain(adviceTexts.length);
    for (const adviceText of adviceTexts) expect(adviceText).toMatch(/\d/);
    return text;
  }

  it.each(Object.keys(SIMULATIONS))('describes the limiter %s', code => {
    const {advice} = expectCompleteText(analyzeSimulation(SIMULATIONS[code]));
    expect(advice.map(item => item.code)).toContain(code);
  });

  it('praises an even race that beat its estimate', () => {
    const {headline, summary} = expectCompleteText(analyzeSimulation({}));
    expect(headline).toBe('Faster than expected');
    expect(summary).toContain('A well-run race');
  });

  it.each(TOTALS)('describes the totals %j with and without a history', result => {
    expectCompleteText(analyzeRace({...context, result}));
    expectCompleteText(analyzeRace({race, result}));
  });
});

it('keeps a race name as text', () => {
  const nextRace = {race, estimatedS: 30_000};
  const analysis = analyzeRace({race, result: {finishS: 30_000}, nextRace});
  expect(describeAnalysis(analysis, createUnitFormatters('km')).advice.at(-1).signal).toBe(
    'Your realistic finish at A $t(common.save) {{cost}} is now 8\u00a0h\u00a020\u00a0min.',
  );
});

it.each([
  ['an even race far behind the plan', {movingS: 45_000}, true],
  [
    'a race behind the plan by one long stop',
    {stops: [{distanceM: 25_000, durationS: 14_400}]},
    false,
  ],
  ['an even race on its prediction', {}, false],
])('%s is called slow throughout only without another cause', (_, simulation, expected) => {
  const {sections} = describeAnalysis(analyzeSimulation(simulation), createUnitFormatters('km'));
  expect(sections.pace.join(' ').includes('along the whole course')).toBe(expected);
});

it('does not speak of distance run or of recovery when the runner did not start', () => {
  const analysis = analyzeRace({race, result: {dnfKm: 0}});
  const {summary, sections, advice} = describeAnalysis(analysis, createUnitFormatters('km'));
  expect(summary).toMatch(/^Not starting/);
  expect(sections.pace).toEqual(['You did not start, so there is no pace to compare.']);
  expect(advice.map(item => item.title)).toEqual(['Check your build-up', 'Ease back in']);
});
