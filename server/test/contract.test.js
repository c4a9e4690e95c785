import fs from 'node:fs';
import path from 'node:path';
import {expect, test} from 'vitest';
import {z} from 'zod';
import {contract, socketContract} from '@ridgepace/shared';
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

const OVERSIZED_LENGTH = 1001;
const CHILD_SCHEMA_KEYS = 'element valueType catchall rest innerType in out left right'.split(' ');

/** Whether `schema` refuses an oversized `collection`, which starts empty, without reading an element. */
function refusesUnread(schema, collection) {
  let isRead = false;
  const descriptor = {enumerable: true, get: () => (isRead = true)};
  for (let index = 0; index < OVERSIZED_LENGTH; index++) {
    Object.defineProperty(collection, index, descriptor);
  }
  return !schema.safeParse(collection).success && !isRead;
}

/** The paths of the collections in `schema` that lack such a bound. `outerSchema` is the pipe around it. */
function listUnboundedPaths(schema, fieldPath, outerSchema = schema) {
  const {def} = schema;
  const hasOpenKeys = def.type === 'record' || (def.catchall && def.catchall.def.type !== 'never');
  const collection = def.type === 'array' || def.rest ? [] : hasOpenKeys && {};
  const children = [...CHILD_SCHEMA_KEYS.map(key => def[key]), ...(def.options ?? def.items ?? [])];
  return [
    ...(collection && !refusesUnread(outerSchema, collection) ? [fieldPath] : []),
    ...children
      .filter(Boolean)
      .flatMap(child =>
        listUnboundedPaths(child, fieldPath, child === def.out ? outerSchema : child),
      ),
    ...Object.entries(def.shape ?? {}).flatMap(([key, child]) =>
      listUnboundedPaths(child, `${fieldPath}.${key}`),
    ),
  ];
}

test('the search for unbounded collections finds each kind', () => {
  const schema = z.object({
    bounded: z.array(z.int()).max(5),
    list: z.array(z.int()).nullish(),
    nested: z.array(z.object({inner: z.array(z.int())})).max(5),
    record: z.record(z.string(), z.int()),
    loose: z.union([z.null(), z.looseObject({})]),
  });
  expect(listUnboundedPaths(schema, '')).toEqual(['.list', '.nested.inner', '.record', '.loose']);
});

test('every collection that a client sends is refused by its size before an element is read', () => {
  const schemaEntries = [
    ...endpoints.flatMap(endpoint =>
      ['params', 'query', 'body'].map(part => [endpoint[part], `${endpoint.path} ${part}`]),
    ),
    ...Object.entries(socketContract).flatMap(([role, {auth, emits = {}}]) => [
      [auth, `${role} auth`],
      ...Object.entries(emits).map(([eventName, {payload}]) => [payload, `${role} ${eventName}`]),
    ]),
  ].filter(([schema]) => schema);
  expect(schemaEntries.flatMap(entry => listUnboundedPaths(...entry))).toEqual([]);
});

test('the API reference names every path', () => {
  const reference = fs
    .readdirSync(API_DOCS_DIRECTORY)
    .map(fileName => fs.readFileSync(path.join(API_DOCS_DIRECTORY, fileName), 'utf8'))
    .join('\n');
  const undocumented = endpoints.filter(endpoint => !reference.includes(endpoint.path));
  expect(undocumented.map(formatEndpoint)).toEqual([]);
});
