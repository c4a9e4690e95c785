import fs from 'node:fs';
import path from 'node:path';
import {expect, test} from 'vitest';
import {i18n} from '../../app/src/i18n/index.js';

// Codes without a message: the app handles them, or only an operator or a faulty client receives them.
const INTERNAL_ERROR_CODES = [
  'backgroundRefused',
  'bodyTooLarge',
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
const keys = Object.entries(catalogues).flatMap(([name, {errors, ...texts}]) =>
  listKeys(texts, name),
);

// A reference is a string or template that starts with a catalogue's name. It covers a key or a whole
// section, and each of its placeholders stands for one segment.
const appSource = readSourceText('app/src');
const prefixPattern = `(?:${Object.keys(catalogues).join('|')})\\.`;
const references = [
  ...listMatches(appSource, new RegExp(`'(${prefixPattern}[\\w.]+)'`, 'g')),
  ...listMatches(appSource, new RegExp(`\`(${prefixPattern}[\\w.]*\\$[^\`]+)\``, 'g')),
].map(text => ({
  text,
  pattern: new RegExp(`^${text.replace(/\$\{.*?\}/g, '\\w+').replaceAll('.', '\\.')}(\\.|$)`),
}));

test('every key that the app refers to is in a catalogue', () => {
  expect(references.length).toBeGreaterThan(500);
  const missing = references.filter(({pattern}) => !keys.some(key => pattern.test(key)));
  expect(missing.map(reference => reference.text)).toEqual([]);
});

test('the app refers to every key in the catalogues', () => {
  expect(keys.filter(key => !references.some(({pattern}) => pattern.test(key)))).toEqual([]);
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
