import {describe, expect, test} from 'vitest';
import {buildGpx} from '../../../../../../test/builders/gpx.js';
import {parseCourse} from '../../../index.js';
import {CHUNK_SIZE_BYTES} from './decodeXmlChunks.js';

const points = [1000, 1100, 1040].map((elevationM, index) => ({
  lat: 45 + index / 100,
  lon: 6,
  elevationM,
}));
const waypoints = [{name: 'Col d’Été', lat: 45.01, lon: 6}];
const text = buildGpx({points, waypoints, name: 'Tête & Lac'});
const parseContent = content => parseCourse(Buffer.from(content));
const expectedCourse = parseContent(text);

const declareEncoding = name => text.replace('UTF-8', name);
const insertBeforeFirstPoint = markup => text.replace('<trkpt', `${markup}<trkpt`);
const encodeUtf16 = () => Buffer.from(`\ufeff${declareEncoding('UTF-16')}`, 'utf16le');

function captureError(content) {
  try {
    return parseContent(content);
  } catch ({code, details}) {
    return {code, ...details};
  }
}

test('reads the name, the length and the waypoints', () => {
  // 0.01° of latitude is 1,111.95 m.
  expect(expectedCourse).toMatchObject({
    name: 'Tête & Lac',
    distanceM: expect.closeTo(2223.9, 1),
    waypoints: [{name: 'Col d’Été', distanceM: expect.closeTo(1111.95, 1)}],
  });
});

test('reads every document of joined files', () => {
  const joinedText =
    buildGpx({points: points.slice(0, 2)}) + buildGpx({points: points.slice(1), waypoints});
  expect(parseContent(joinedText)).toMatchObject({
    distanceM: expect.closeTo(2223.9, 1),
    waypoints: [{name: 'Col d’Été'}],
  });
});

test.each(
  Object.entries({
    'a UTF-8 byte order mark': `\ufeff${text}`,
    'UTF-16 LE': encodeUtf16(),
    'UTF-16 BE': encodeUtf16().swap16(),
    'Windows-1252': Buffer.from(declareEncoding('windows-1252').replace('’', '\x92'), 'latin1'),
    'ISO-8859-1': Buffer.from(declareEncoding('ISO-8859-1').replace('’', '&#8217;'), 'latin1'),
    'UTF-8 declared as UTF-16': declareEncoding('utf-16'),
    'no declaration': text.replace(/<\?.*\?>/, ''),
    'blank lines before the declaration': `\n\n  ${text}`,
    'CRLF line ends': text.replaceAll('\n', '\r\n'),
    'CR line ends': text.replaceAll('\n', '\r'),
    'no line ends': text.replaceAll('\n', ''),
    'single quotes': text.replaceAll('"', "'"),
    'a namespace prefix': text.replace(/<(\/?)(\w)/g, '<$1g:$2').replace('xmlns=', 'xmlns:g='),
    'longitude first, on its own line': text.replace(/(lat="\S+") (lon="[^"]+")/g, '\n\t$2\n\t$1'),
    'spaces around "="': text.replace(/(lat|lon)=/g, '$1 = '),
    'padded values': text.replace(/<(ele|name)>([^<]+)/g, '<$1>\n  $2\n'),
    'CDATA values': text.replace(/<ele>([^<]+)/g, '<ele><![CDATA[$1]]>'),
    'decimal commas': text.replace(/(\d)\.(\d\d)/g, '$1,$2'),
    'a commented-out point': insertBeforeFirstPoint('<!-- <trkpt lat="1" lon="1"/> -->'),
    'a point without a position': insertBeforeFirstPoint('<trkpt><ele>5</ele></trkpt>'),
    'a point at 0°, 0°': insertBeforeFirstPoint('<trkpt lat="0" lon="0.0"><ele>0</ele></trkpt>'),
    'extensions with GPX element names': text.replaceAll(
      '</trkpt>',
      '<name>P</name><extensions><x:ele>1</x:ele><x:trkpt lat="1" lon="1"/></extensions></trkpt>',
    ),
    'markup after the end': `${text}<br><b>Warning`,
    'a closing tag after the end': `${text}</html>`,
    'a long text after the end': `${text}${'x'.repeat(6 * CHUNK_SIZE_BYTES)}`,
    'a route beside the track': text.replace(
      '<trk>',
      '<rte><name>R</name><rtept lat="1" lon="1"/><rtept lat="2" lon="2"/></rte><trk>',
    ),
    'a route and no track': buildGpx({points, waypoints, name: 'Tête & Lac', isRoute: true}),
    'empty segments': text
      .replace('<trkseg>', '<trkseg/><trkseg>')
      .replace('</trk>', '<trkseg/></trk>'),
    'the name only in the metadata': text.replace(
      /<trk>(<name>.*?<\/name>)/,
      '<metadata>$1</metadata><trk>',
    ),
  }),
)('a file with %s gives the same course', (label, content) => {
  expect(content).not.toBe(text);
  expect(parseContent(content)).toEqual(expectedCourse);
});

test('keeps a course that really starts at 0°, 0°', () => {
  const shiftedPoints = points.map(point => ({...point, lat: point.lat - 45, lon: 0}));
  expect(parseContent(buildGpx({points: shiftedPoints})).distanceM).toBeCloseTo(2223.9, 1);
});

test('resolves emoji references, drops control characters and leaves declared entities unexpanded', () => {
  const content = text
    .replace('<gpx', '<!DOCTYPE gpx [<!ENTITY race "Ultra">]><gpx')
    .replace('Tête &amp; Lac', '&#x1F3C3;&#0;&#127939; &race;');
  expect(parseContent(content).name).toBe('🏃 🏃 &race;');
});

describe('refusals name their cause', () => {
  test.each([
    ['an empty file', ' \n', {code: 'fileEmpty'}],
    ['PDF', '%PDF-1.7\n', {code: 'fileUnknownFormat'}],
    ['HTML', '<!DOCTYPE html><html lang=en><meta charset=utf-8>', {code: 'fileIsWebPage'}],
    ['an unsupported encoding', declareEncoding('ISO-2022-KR'), {code: 'fileUnknownFormat'}],
    ['other XML', '<svg/>', {code: 'fileUnknownFormat'}],
    ['mismatched tags', text.replace('</ele>', '</time>'), {code: 'fileMalformed', line: 5}],
    ['latitude 145', text.replace('45.02', '145.02'), {code: 'fileInvalidCoordinates', line: 7}],
    ['waypoints only', buildGpx({points: [], waypoints}), {code: 'fileTooFewPoints'}],
    ['one repeated point', buildGpx({points: [points[0], points[0]]}), {code: 'fileTooFewPoints'}],
    [
      'one elevation',
      text.replace(/<ele>10\d\d.00<\/ele>/g, '<ele/>'),
      {code: 'fileNoElevation', distanceM: expect.closeTo(2223.9, 1), startLat: 45, startLon: 6},
    ],
    ['33 levels', insertBeforeFirstPoint('<a>'.repeat(30)), {code: 'fileTooComplex'}],
  ])('%s', (label, content, expected) => {
    expect(captureError(content)).toMatchObject(expected);
  });

  test('a file cut at any character after "<gpx "', () => {
    for (let length = text.indexOf('<gpx ') + 5; length < text.trimEnd().length; length++) {
      expect(captureError(text.slice(0, length))).toEqual({code: 'fileTruncated'});
    }
  });

  test('one byte over 64 MB', () => {
    expect(captureError(new ArrayBuffer(64 * 2 ** 20 + 1)).code).toBe('fileTooLarge');
  });

  test('500,001 points', () => {
    const content = `<gpx><rte>${'<rtept lat="1" lon="1"/>'.repeat(500_001)}</rte></gpx>`;
    expect(captureError(content).code).toBe('fileTooManyPoints');
  });
});

describe('a chunk boundary at any byte', () => {
  const markup = '<!--\n<a>\n--><link href="a>b"/><desc><![CDATA[\n<!--<b>\n]]></desc><?x\n<y?>';
  const source = insertBeforeFirstPoint(markup).replaceAll('\n', '\r\n');

  /** The outcome of `content` with padding that moves the first boundary over each of its bytes. */
  const listOutcomes = content =>
    Array.from({length: Buffer.byteLength(content)}, (_, offset) =>
      captureError(content.replace('<gpx', `${' '.repeat(CHUNK_SIZE_BYTES - offset)}<gpx`)),
    );

  test('gives the same course', () => {
    for (const outcome of listOutcomes(`${source}<br><b>`)) expect(outcome).toEqual(expectedCourse);
  });

  test('gives the same line number', () => {
    // The third point is on line 7, and `markup` adds five line ends.
    for (const outcome of listOutcomes(source.replace('45.02', '145.02'))) {
      expect(outcome).toEqual({code: 'fileInvalidCoordinates', line: 12});
    }
  });
});

test('a comment that spans many chunks is skipped and its lines are counted', () => {
  const content = insertBeforeFirstPoint(`<!--${'<trkpt lat="1" lon="1"/>\n'.repeat(50_000)}-->`);
  expect(parseContent(content)).toEqual(expectedCourse);
  expect(captureError(content.replace('45.02', '145.02')).line).toBe(50_007);
  expect(captureError(content.replace('-->', '')).code).toBe('fileTruncated');
});
