import fs from 'node:fs';
import path from 'node:path';
import {expect, test} from 'vitest';
import {contract} from '@ridgepace/shared';
import {routes} from '../src/routes/index.js';

const API_DOCS_DIRECTORY = path.join(import.meta.dirname, '../../docs/api');

const endpoints = Object.values(contract).flatMap(Object.values);
const formatEndpoint = endpoint => `${endpoint.method} ${endpoint.path}`;

test('routes and contract endpoints correspond one to one', () => {
  const expected = endpoints.map(formatEndpoint).sort();
  expect(new Set(expected).size).toBe(expected.length);
  expect(routes.map(route => formatEndpoint(route.endpoint)).sort()).toEqual(expected);
  expect(routes.filter(route => !endpoints.includes(route.endpoint))).toEqual([]);
});

test('every path parameter has a schema', () => {
  for (const endpoint of endpoints) {
    const names = [...endpoint.path.matchAll(/:(\w+)/g)].map(match => match[1]);
    expect(Object.keys(endpoint.params?.shape ?? {}), endpoint.path).toEqual(names);
  }
});

test('the API reference names every path', () => {
  const reference = fs
    .readdirSync(API_DOCS_DIRECTORY)
    .map(fileName => fs.readFileSync(path.join(API_DOCS_DIRECTORY, fileName), 'utf8'))
    .join('\n');
  const undocumented = endpoints.filter(endpoint => !reference.includes(endpoint.path));
  expect(undocumented.map(formatEndpoint)).toEqual([]);
});
