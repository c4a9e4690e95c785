import fs from 'node:fs';
import {describe, expect, test} from 'vitest';
import {
  METRES_PER_DEGREE,
  buildCourse,
  createRaceProfile,
  listWaypointChoices,
  mergeCheckpointTable,
  parseCourse,
  readCheckpointTable,
  relocateCheckpoints,
} from '@ridgepace/shared';
import {listUtcOffsets} from '../../server/src/services/places/timeZones.js';
import {getCorpusPath} from '../support/corpus.js';

const readText = name => fs.readFileSync(getCorpusPath('files', name), 'utf8');
const readCourse = name => parseCourse(fs.readFileSync(getCorpusPath('gpx', name)));
const addOffsets = race => ({...race, utcOffsets: listUtcOffsets(race.timeZone, race.date)});
const {tables} = JSON.parse(readText('manifest.json'));

const mapCells = joinCells => text => {
  const separator = [/\t/, /;/, / {2,}/, /,(?=[A-Z])/].findIndex(pattern => pattern.test(text));
  if (separator < 0) return text;
  const lines = text.split(/\r?\n/).filter(Boolean);
  return lines.map(line => joinCells(line.split(['\t', ';', / {2,}/, ','][separator]))).join('\n');
};

const VARIANTS = {
  'as published': text => text,
  'a title': text => `Aid stations 2026, 171 km\nUpdated 12 May 2026\n\n${text}`,
  'empty rows': text => text.replaceAll('\n', '\n\n'),
  tabs: mapCells(cells => cells.join('\t')),
  semicolons: mapCells(cells => cells.join(';')),
  commas: mapCells(cells => cells.map(cell => `"${cell}"`).join()),
  spaces: mapCells(cells => cells.filter(Boolean).join(' ')),
  'one cell per line': mapCells(cells => cells.filter(Boolean).join('\n')),
};

describe.each(tables)('$file', ({file, race, rows}) => {
  const expected = rows
    .filter(row => row.role !== 'start')
    .map(
      ({
        name,
        distanceM,
        cutoffElapsedS,
        alternativeCutoffElapsedS,
        hasCrewAccess,
        hasDropBag,
      }) => ({
        name,
        distanceM,
        cutoffS: expect.toBeOneOf([cutoffElapsedS, alternativeCutoffElapsedS ?? cutoffElapsedS]),
        ...(hasCrewAccess !== null && {hasCrewAccess, hasDropBag}),
      }),
    );

  test.each(Object.keys(VARIANTS))('%s', variant => {
    const text = VARIANTS[variant](readText(file));
    const {checkpoints, finish} = readCheckpointTable({text, race: addOffsets(race)});
    expect([...checkpoints, finish]).toMatchObject(expected);
  });
});

test('on a course file 4 km shorter than its table, UTMB’s stations are within 60 m of their altitudes', () => {
  const {file, race: listedRace} = tables.find(table => table.race.name === 'UTMB');
  const course = readCourse('utmb-2025.gpx');
  const race = addOffsets({...listedRace, distanceM: Math.round(course.distanceM)});
  const table = readCheckpointTable({text: readText(file), race});
  const {savedCheckpoints, raceDistanceM} = mergeCheckpointTable({
    table,
    race,
    course,
    checkpoints: [],
  });
  const {getPointAt} = createRaceProfile({distanceM: raceDistanceM}, course);
  const errorsM = savedCheckpoints.map(({distanceM}, index) =>
    Math.abs(getPointAt(distanceM).elevationM - table.checkpoints[index].altitude),
  );
  expect(errorsM).toHaveLength(14);
  expect(Math.max(...errorsM)).toBeLessThanOrEqual(60);
});

test('Western States’ stations follow their waypoints when 4 km are added near km 6', () => {
  const course = readCourse('western-states-2025.gpx');
  const points = course.distancesM.map(createRaceProfile(course, course).getPointAt);
  const index = points.findIndex(point => point.distanceM > 6000);
  const spur = Array.from({length: 40}, (_, step) => ({
    ...points[index],
    lat: points[index].lat + (2000 - Math.abs(2000 - 100 * step)) / METRES_PER_DEGREE,
  }));
  points.splice(index, 0, ...spur);
  const longerCourse = buildCourse({
    lats: points.map(point => point.lat),
    lons: points.map(point => point.lon),
    elevationsM: points.map(point => point.elevationM),
    waypoints: course.waypoints,
  });
  const [from, to] = [course, longerCourse].map(version => ({race: version, course: version}));
  const listPasses = options =>
    listWaypointChoices(options).flatMap(({name, passes}) => passes.map(pass => ({...pass, name})));
  const checkpoints = listPasses({...from, checkpoints: []}).map(pass => ({...pass, id: pass.key}));

  const moved = relocateCheckpoints({checkpoints, from, to});
  expect(moved).toHaveLength(20);
  expect(moved.map(({distanceM, needsReview}) => ({distanceM, isAdded: !needsReview}))).toEqual(
    listPasses({...to, checkpoints: moved}).map(({distanceM, isAdded}) => ({distanceM, isAdded})),
  );
  expect(moved[0].distanceM - checkpoints[0].distanceM).toBeCloseTo(4000, -3);
});
