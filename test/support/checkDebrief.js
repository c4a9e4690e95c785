import {
  computePaceSPerKm,
  formatDurationWithUnits,
  listActualSplits,
  sumBy,
} from '@ridgepace/shared';
import fc from 'fast-check';
import {expect} from 'vitest';
import {filterTrack} from '../builders/tracks.js';

// The world record for 1,000 m.
const RECORD_PACE_S_PER_KM = 132;

export const joinDebriefText = ({headline, summary, recordingNote, sections, advice}) =>
  [
    headline,
    summary,
    recordingNote ?? [],
    ...Object.values(sections),
    advice.map(item => `${item.title}. ${item.signal} ${item.action}`),
  ]
    .flat()
    .join('\n')
    .replaceAll('\u00a0', ' ');

function listPaces({recording, curve, stationTable}, fullText) {
  const splits = recording ? listActualSplits(curve, 'km').slice(0, -1) : [];
  const legRows = (stationTable?.rows ?? []).filter(
    ({leg, distanceM}) => distanceM - leg?.fromM > 2000,
  );
  return [
    ...Array.from(
      fullText.matchAll(/ (\d+):(\d\d) \/km/g),
      ([, minutes, seconds]) => 60 * minutes + Number(seconds),
    ),
    ...splits.flatMap(({splitS}) => splitS ?? []),
    ...legRows.map(({leg, distanceM}) => computePaceSPerKm(leg.actualS, distanceM - leg.fromM)),
  ];
}

function checkSums({stationTable, timeCategories, differenceS, elapsedS, precisionS}) {
  const expectTotal = (totalS, expectedS) =>
    expectedS === null ||
    expect(Math.abs(totalS - expectedS)).toBeLessThanOrEqual(precisionS / 2 + 0.01);
  if (timeCategories)
    expectTotal(
      sumBy(timeCategories, category => category.roundedS),
      differenceS,
    );
  if (!stationTable) return;
  const parts = stationTable.rows.flatMap(({leg, stop}) => [leg, stop].filter(Boolean));
  const {surplusS} = stationTable.totals;
  expectTotal(sumBy(parts, part => part.differenceS) + surplusS, differenceS);
  expectTotal(sumBy(parts, part => part.actualS) + surplusS, elapsedS);
  expect(Math.min(...parts.flatMap(part => [part.actualS, part.plannedS]))).toBeGreaterThanOrEqual(
    0,
  );
}

function checkSummary(
  {verdict, abandon, differenceS, targetS, limiters, reachedM},
  {headline, summary, advice},
) {
  if (verdict === 'dnf') {
    expect(summary).toMatch(/(limiter|reason).*: \w|^Not starting/);
    if (reachedM > 0) expect(advice[0].code).toBe(abandon.code);
    return;
  }
  if (Math.abs(differenceS) >= 600) {
    expect(headline).toContain(
      `${formatDurationWithUnits(differenceS)} ${differenceS > 0 ? 'over' : 'under'}`,
    );
  }
  if (/good day/.test(summary)) expect(differenceS).toBeLessThan(60);
  if (/well-run/.test(summary))
    expect(differenceS ?? 0).toBeLessThanOrEqual(Math.max(60, 0.02 * targetS));
  if (/You lost/.test(summary)) expect(differenceS).toBeGreaterThan(0);
  if (limiters.length > 0) expect(summary).toContain(`about ${advice[0].cost}`);
}

/** Asserts that a debrief is complete, that no pace in it is impossible, and that its words agree with its figures. */
export function checkDebrief({analysis, text}, minPaceSPerKm = RECORD_PACE_S_PER_KM) {
  const nonFiniteKeys = [];
  JSON.stringify(analysis, (key, value) => {
    if (typeof value === 'number' && !Number.isFinite(value)) nonFiniteKeys.push(key);
    return value;
  });
  expect(nonFiniteKeys).toEqual([]);
  const fullText = joinDebriefText(text);
  expect(fullText).not.toMatch(/NaN|null|undefined|false|∞|\{\{|analysis\.\w| {2}| [.,%]/);
  expect([text.sections.pace, text.sections.terrain, text.sections.fatigue]).not.toContainEqual([]);
  expect([2, 3, 4]).toContain(text.advice.length);
  expect(Math.min(...listPaces(analysis, fullText))).toBeGreaterThan(minPaceSPerKm);
  checkSums(analysis);
  checkSummary(analysis, text);
}

const shareArbitrary = fc.integer({min: 0, max: 100}).map(percent => percent / 100);
const createOptionalArbitrary = (arbitrary, value) =>
  fc.oneof(fc.constant(value), fc.noBias(arbitrary));

/** How a recording was cut, and what the runner typed and planned. */
export const damageArbitrary = fc.record({
  headShare: createOptionalArbitrary(
    shareArbitrary.map(share => 0.5 * share),
    0,
  ),
  tailShare: createOptionalArbitrary(
    shareArbitrary.map(share => 0.3 * share),
    0,
  ),
  gapShares: fc.tuple(
    shareArbitrary,
    createOptionalArbitrary(
      shareArbitrary.map(share => 0.15 * share),
      0,
    ),
  ),
  typedRatio: fc.constantFrom(1, 1, 1, 1, 0.88, 0.97, 0.99, 1.01, 1.06, 1.3),
  goalRatio: fc.constantFrom(null, 0.65, 0.9, 0.97, 1, 1.1),
  outcome: fc.constantFrom('finish', 'finish', 'dnf', 'timedDnf'),
  reportedGelCount: fc.constantFrom(null, 1),
  hasCourse: fc.boolean(),
});

/** The parameters of a debrief for a complete `track` of `race`, after the `damage` of `damageArbitrary`. */
export function applyDamage({race, course, track, ...inputs}, damage) {
  const {headShare, tailShare, gapShares, typedRatio, goalRatio, outcome, reportedGelCount} =
    damage;
  const totalS = (track.timesMs.at(-1) - track.timesMs[0]) / 1000;
  const endIndex = track.timesMs.findLastIndex(
    timeMs => timeMs - track.timesMs[0] <= 1000 * totalS * (1 - tailShare),
  );
  const dnfKm = ((race.distanceM / 1000) * track.distancesM[endIndex]) / track.distancesM.at(-1);
  const results = {
    finish: {finishS: Math.round(totalS * typedRatio)},
    dnf: {dnfKm},
    timedDnf: {dnfKm, dnfElapsedS: Math.round(totalS * (1 - tailShare) * typedRatio)},
  };
  const isKept = share =>
    share >= headShare &&
    share <= 1 - tailShare &&
    (share <= gapShares[0] || share >= gapShares[0] + gapShares[1]);
  return {
    ...inputs,
    race,
    course: damage.hasCourse ? course : null,
    track: filterTrack(track, ({elapsedS}) => isKept(elapsedS / totalS)),
    result: {...results[outcome], reportedGelCount},
    times: {goalS: goalRatio && 60 * Math.round((goalRatio * totalS) / 60)},
  };
}
