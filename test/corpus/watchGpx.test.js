import fs from 'node:fs';
import {expect, test} from 'vitest';
import {
  buildWatchGpx,
  decodeCourse,
  encodeCourse,
  listWaypointChoices,
  parseCourse,
} from '@ridgepace/shared';
import {planRace} from '../builders/racePlan.js';
import {buildRace} from '../builders/records.js';
import {getCorpusPath} from '../support/corpus.js';

function loadRace(fileName) {
  const course = decodeCourse(
    encodeCourse(parseCourse(fs.readFileSync(getCorpusPath('gpx', fileName)))),
  );
  const {distanceM, elevGainM, elevLossM} = course;
  const race = buildRace({distanceM, elevGainM, elevLossM});
  return {race, course, choices: listWaypointChoices({race, course, checkpoints: []})};
}

test.each([
  ['leadville-100-2026.gpx', 7],
  ['marathon-des-etoiles-de-la-baie.gpx', 11],
  ['ultra-trail-de-la-ria-80k.gpx', 6],
  ['kosci-30.gpx', 2],
])('%s suggests %i aid stations', (fileName, expectedCount) => {
  expect(loadRace(fileName).choices.filter(choice => choice.isLikelyAidStation)).toHaveLength(
    expectedCount,
  );
});

test.each([
  'western-states-2025.gpx',
  'leadville-100-2026.gpx',
  'utmb-2025.gpx',
  'derived-sierre-zinal-2026-three-tracks.gpx',
])('the watch GPX of %s imports again', fileName => {
  const {race, course, choices} = loadRace(fileName);
  const checkpoints = choices.flatMap(({name, passes}) => passes.map(pass => ({name, ...pass})));
  const {legs} = planRace({race, course, checkpoints, estimatedS: 100_000});
  const imported = parseCourse(
    new TextEncoder().encode(buildWatchGpx({race, course, legs, finishName: 'Finish'})),
  );
  // The stored line is simplified, which shortens switchbacks by about 1%.
  expect(Math.abs(imported.distanceM / course.distanceM - 1)).toBeLessThan(0.015);
  expect(Math.abs(imported.elevGainM / course.elevGainM - 1)).toBeLessThan(0.05);
  expect(imported.waypoints).toHaveLength(checkpoints.length + 1);
});
