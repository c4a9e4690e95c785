import {DAY_MS, DNF_REASONS, HOUR_MS, getRaceStartMs} from '@ridgepace/shared';
import fc from 'fast-check';
import {describe, expect, it} from 'vitest';
import {generateCourse} from '../../dev/seed/generateCourse.js';
import {simulateRace} from '../../dev/seed/simulateRace.js';
import {buildDebrief} from '../builders/debrief.js';
import {buildQualifyingActivities, buildRace} from '../builders/records.js';
import {buildCheckpoints} from '../builders/startPlan.js';
import {buildLegTrack} from '../builders/tracks.js';
import {
  applyDamage,
  checkDebrief,
  damageArbitrary,
  joinDebriefText,
} from '../support/checkDebrief.js';

const race = buildRace({name: 'A $t(common.save) {{cost}}'});
const course = generateCourse(race);
const startMs = getRaceStartMs(race);
const context = {
  race,
  course,
  checkpoints: buildCheckpoints([
    ['Mill', 12],
    ['Bridge', 25],
    ['Lake', 38],
  ]),
  activities: buildQualifyingActivities(startMs - 20 * DAY_MS),
  times: {predictedS: 29_000, estimatedS: 34_000},
  results: [{race: buildRace({date: '2026-05-01', distanceM: 30_000}), finishS: 22_000}],
  nextRace: {race: buildRace(), estimatedS: 30_000},
};

function simulateResult({fields, ...options}) {
  const {track, elapsedS} = simulateRace({
    course,
    startMs,
    movingS: 28_000,
    intervalS: 20,
    ...options,
  });
  return {...context, track, result: {finishS: elapsedS, ...fields}};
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
  function expectCompleteText(inputs) {
    const debrief = buildDebrief({...inputs, units});
    checkDebrief(debrief);
    expect(joinDebriefText(debrief.text)).not.toMatch(otherUnitsPattern);
    for (const {signal, action} of debrief.text.advice) expect(signal + action).toMatch(/\d/);
    return debrief.text;
  }

  it.each(Object.keys(SIMULATIONS))('describes the limiter %s', code => {
    const {advice} = expectCompleteText(simulateResult(SIMULATIONS[code]));
    expect(advice.map(item => item.code)).toContain(code);
  });

  it('praises an even race that beat its estimate', () => {
    const {headline, summary} = expectCompleteText(simulateResult({}));
    expect(headline).toMatch(/^1.h.\d\d.min under your realistic finish$/);
    expect(summary).toContain('A well-run race');
  });

  it.each(TOTALS)('describes the totals %j with and without a history', result => {
    expectCompleteText({...context, result});
    expectCompleteText({race, result});
  });
});

it('gives a sound debrief for any recording, passages and result', () => {
  const recordings = [{}, ...Object.values(SIMULATIONS)].map(simulateResult);
  const passage = fc.record({
    index: fc.nat(2),
    source: fc.constantFrom('gps', 'crew', 'tap'),
    offsetMinutes: fc.integer({min: -100, max: 100}),
    stopMinutes: fc.option(fc.nat(40)),
  });
  const buildPassage = ({index, source, offsetMinutes, stopMinutes}) => {
    const arrivalMs = startMs + (115 * (index + 1) + offsetMinutes) * 60_000;
    const departureMs = stopMinutes === null ? null : arrivalMs + stopMinutes * 60_000;
    return {stationId: context.checkpoints[index].id, source, arrivalMs, departureMs};
  };
  fc.assert(
    fc.property(
      fc.nat(recordings.length - 1),
      damageArbitrary,
      fc.array(passage, {maxLength: 4}),
      fc.nat(3),
      (index, damage, passages, trackChoice) => {
        const inputs = applyDamage(recordings[index], damage);
        checkDebrief(
          buildDebrief({
            ...inputs,
            passageRecords: passages.map(buildPassage),
            ...(trackChoice === 0 && {track: null}),
          }),
        );
      },
    ),
    {numRuns: Number(process.env.DEBRIEF_CASE_COUNT ?? 120)},
  );
});

it('compares the headline with the goal, and names stations and climbs', () => {
  const {text} = buildDebrief({
    ...simulateResult(SIMULATIONS.stops),
    times: {...context.times, goalS: 27_000},
  });
  const fullText = joinDebriefText(text);
  expect(fullText).toMatch(/^1 h [45]\d min over your goal\nYou lost 1 h 2\d min at Bridge/);
  expect(fullText).toMatch(/You stopped once, for 1 h 3[01] min at Bridge/);
  expect(fullText).toMatch(/the [\d,]+ m climb (to|after) [A-Z]/);
});

it('asks for hours and long days before a 100-miler, and for a long run before a marathon', () => {
  const adviseTraining = fields =>
    buildDebrief({race: buildRace(fields), result: {finishS: fields.distanceM / 2}}).text.advice[0]
      .action;
  expect(adviseTraining({distanceM: 172_000, elevGainM: 10_000})).toMatch(
    /6.h.40.min a week, 2,700.m of climbing a week and a long day of 5.h.20.min/,
  );
  expect(adviseTraining({distanceM: 42_195, elevGainM: 0})).toMatch(/a long run of 25.km/);
});

it('keeps the name of a race or a station as text', () => {
  const checkpoints = buildCheckpoints([[race.name, 25]]);
  const nextRace = {race, estimatedS: 30_000};
  const fullText = joinDebriefText(
    buildDebrief({...simulateResult(SIMULATIONS.stops), checkpoints, nextRace, activities: []})
      .text,
  );
  expect(fullText).toContain('A shorter stop at A $t(common.save) {{cost}} saves');
  expect(fullText).not.toContain('Save');
  expect(buildDebrief({race, nextRace, result: {finishS: 30_000}}).text.advice.at(-1).signal).toBe(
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
  ['an even race ahead of the plan', {}, false],
])('%s is called slow throughout only without another cause', (_, simulation, expected) => {
  const {summary} = buildDebrief(simulateResult(simulation)).text;
  expect(summary.includes('over much of the course')).toBe(expected);
});

it('does not speak of distance run or of recovery when the runner did not start', () => {
  const {summary, sections, advice} = buildDebrief({race, result: {dnfKm: 0}}).text;
  expect(summary).toMatch(/^Not starting/);
  expect(sections.abandon).toEqual(['You did not start.']);
  expect(sections.pace).toEqual(['You did not start, so there is no pace to compare.']);
  expect(advice.map(item => item.title)).toEqual(['Check your build-up', 'Ease back in']);
});

describe('a flat 10 km', () => {
  const roadRace = buildRace({type: 'road', distanceM: 10_000, elevGainM: 0, elevLossM: 0});
  const describeFinish = (finishS, inputs) =>
    joinDebriefText(buildDebrief({race: roadRace, result: {finishS}, ...inputs}).text);

  it('keeps the seconds of a goal', () => {
    expect(describeFinish(3990, {times: {goalS: 3570}})).toContain('7 min over your goal of 59:30');
  });

  it('mentions neither hills nor a plan that the runner never made', () => {
    expect(describeFinish(3525, {times: {estimatedS: 4100}})).not.toMatch(/hills|climbs|planned/);
  });

  it('names the wait behind the start line as the loss', () => {
    const track = buildLegTrack(startMs + 420_000, [{distanceM: 10_000, durationS: 3480}]);
    const fullText = describeFinish(3900, {track, times: {goalS: 3600}});
    expect(fullText).toContain('You lost 7 min behind the start line.');
    expect(fullText).not.toMatch(/effort|hours|stop|On the move/);
  });
});
