import fs from 'node:fs';
import path from 'node:path';
import {describe, expect, test} from 'vitest';
import {i18n} from '../../app/src/i18n/index.js';
import followCatalogue from '../../web/src/i18n/en/follow.json' with {type: 'json'};

// Codes without a message: the app handles them, or only an operator or a faulty client receives them.
const INTERNAL_ERROR_CODES = [
  'backgroundRefused',
  'bodyTooLarge',
  'changeRejected',
  'chunkNotFound',
  'crewLinkRequired',
  'databaseUnavailable',
  'emailUnconfirmed',
  'forecastIncomplete',
  'impossibleTime',
  'invalidAccessToken',
  'invalidGribFile',
  'invalidRefreshToken',
  'invalidRequest',
  'invalidWebhookSecret',
  'locationRefused',
  'mapDownloadFailed',
  'notFound',
  'revisionUnknown',
  'sequenceGap',
  'shareEnded',
  'tooManyEvents',
  'valueUnreadable',
];

function readSourceText(directory) {
  const root = path.join(import.meta.dirname, '../..', directory);
  return fs
    .readdirSync(root, {recursive: true})
    .filter(name => /(?<!\.test)\.jsx?$/.test(name))
    .map(name => fs.readFileSync(path.join(root, name), 'utf8'))
    .join('\n');
}

const listMatches = (text, pattern) => [
  ...new Set(Array.from(text.matchAll(pattern), match => match[1])),
];

/** The dotted key of each text, without its plural or context suffix. */
function listKeys(value, key) {
  if (typeof value === 'string') return [key.replace(/_\w+$/, '')];
  return Object.entries(value).flatMap(([name, child]) => listKeys(child, `${key}.${name}`));
}

const {errors: errorMessages, ...catalogues} = i18n.getResourceBundle('en', 'translation');
const appSource = readSourceText('app/src');
// The HTML's `{{key}}` becomes a string, like the scripts' references.
const followerPageHtml = fs
  .readFileSync(path.join(import.meta.dirname, '../../web/follow.html'), 'utf8')
  .replace(/{{|}}/g, "'");

describe.each([
  ['the app', catalogues, appSource, 500],
  ['the follower page', followCatalogue, readSourceText('web/src/follow') + followerPageHtml, 80],
])('%s', (_, sections, source, minReferenceCount) => {
  const keys = Object.entries(sections).flatMap(([name, {errors, ...texts}]) =>
    listKeys(texts, name),
  );

  // A reference is a string or template that starts with a catalogue's name. It covers a key or a whole
  // section, and each of its placeholders stands for one segment.
  const prefixPattern = `(?:${Object.keys(sections).join('|')})\\.`;
  const references = [
    ...listMatches(source, new RegExp(`'(${prefixPattern}[\\w.]+)'`, 'g')),
    ...listMatches(source, new RegExp(`\`(${prefixPattern}[\\w.]*\\$[^\`]+)\``, 'g')),
  ].map(text => ({
    text,
    pattern: new RegExp(`^${text.replace(/\$\{.*?\}/g, '\\w+').replaceAll('.', '\\.')}(\\.|$)`),
  }));

  test('refers only to keys in its catalogues', () => {
    expect(references.length).toBeGreaterThan(minReferenceCount);
    const missing = references.filter(({pattern}) => !keys.some(key => pattern.test(key)));
    expect(missing.map(reference => reference.text)).toEqual([]);
  });

  test('refers to every key in its catalogues', () => {
    expect(keys.filter(key => !references.some(({pattern}) => pattern.test(key)))).toEqual([]);
  });
});

test('each error code that can reach a runner has exactly one message', () => {
  const source = appSource + readSourceText('packages/shared/src') + readSourceText('server/src');
  const codes = listMatches(
    source,
    /(?:(?:CodedError|wrapError|runWithErrorCode)\(\s*|ApiError\(\s*\d+,\s*|\{error: )'(\w+)'/g,
  );
  const expectedCodes = ['unknown', ...codes.filter(code => !INTERNAL_ERROR_CODES.includes(code))];
  const describedCodes = Object.values(catalogues).flatMap(({errors = {}}) => Object.keys(errors));
  expect(describedCodes.sort()).toEqual(expectedCodes.sort());
  expect(Object.keys(errorMessages)).toHaveLength(describedCodes.length);
});
