import {expect, it} from 'vitest';
import {buildDebrief} from '../builders/debrief.js';
import {buildRace} from '../builders/records.js';
import {buildCheckpoints} from '../builders/startPlan.js';
import {checkDebrief, joinDebriefText} from '../support/checkDebrief.js';

/** The text for a flat race of four equal legs, which the official splits time as `legMinutes`. */
function describeLegs(distanceKm, legMinutes, goalMinutes) {
  const race = buildRace({distanceM: 1000 * distanceKm, elevGainM: 0, elevLossM: 0});
  const checkpoints = buildCheckpoints(
    ['Mill', 'Bridge', 'Lake'].map((name, index) => [name, (distanceKm * (index + 1)) / 4]),
  );
  let finishS = 0;
  const timesS = legMinutes.map(minutes => (finishS += 60 * minutes));
  const officialSplits = checkpoints.map(({id, name}, index) => ({
    name,
    checkpointId: id,
    distanceShare: (index + 1) / 4,
    elapsedS: timesS[index],
    departureS: null,
  }));
  const debrief = buildDebrief({
    race,
    checkpoints,
    result: {finishS, officialSplits},
    times: {goalS: 60 * goalMinutes},
  });
  checkDebrief(debrief);
  return joinDebriefText(debrief.text);
}

it('advises on a fade that has no limiter', () => {
  // Over 4 h the first half typically takes 47.435% of the time, which is 1:54.
  expect(describeLegs(40, [56, 50, 62, 72], 240)).toMatch(
    /You faded by.*Save more for the second half.*reach Bridge after 1:54 instead of 1:46/s,
  );
});

it('advises on a goal that was too fast throughout, and not on unknown training', () => {
  const text = describeLegs(40, [55, 59, 62, 64], 200);
  expect(text).toContain('Your 6:00 /km was 20% slower than your goal needed.');
  expect(text).not.toMatch(/build-up|departure times/);
});

it('says that the costliest leg of an ultra includes the untimed stop before it', () => {
  const text = describeLegs(100, [155, 240, 195, 205], 720);
  expect(text).toMatch(/from Mill to Bridge, took .* longer than planned, with any stop at Mill\./);
  expect(text).toMatch(/Learn from that stretch\. From Mill to Bridge you took 3\d% longer/);
});

it('states no effort pace that only a guess at the profile makes fast', () => {
  const race = buildRace({distanceM: 50_000, elevGainM: 3000, elevLossM: 3000});
  const results = [{race: buildRace({date: '2026-05-01'}), finishS: 30_000}];
  // 12 km in 46 min would be 21 effort km at 2:11.
  const debrief = buildDebrief({race, results, result: {dnfKm: 12, dnfElapsedS: 2760}});
  expect(joinDebriefText(debrief.text)).not.toContain('effort pace');
});

it.each([
  [[60, 60, 60, 60], true],
  [[57, 58, 61, 64], false],
])('says of the legs %j that the opening pace was held: %s', (legMinutes, expected) => {
  expect(describeLegs(40, legMinutes, 240).includes('You held your opening pace')).toBe(expected);
});
