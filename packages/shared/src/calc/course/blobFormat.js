// Course and track blobs are JSON objects with a `version`. A numeric series is stored as the
// differences between consecutive values, in integer multiples of 1 / scale. Older apps ignore
// properties that they do not know, so adding one needs no new version.
import {z} from 'zod';
import {CodedError, wrapError} from '../../CodedError.js';
import {SERIES} from '../track/series.js';

const BLOB_VERSION = 1;

/** `decodeSeries` checks the elements, many times faster than a schema would. */
export const encodedSeriesSchema = z.custom(value => Array.isArray(value) && value.length > 0);

export function assertBlobIntact(condition, description) {
  if (!condition) throw new CodedError('blobUnreadable', `Invalid blob: ${description}.`);
}

/** `name` is a key of SERIES. */
export function encodeSeries(values, name) {
  const {scale} = SERIES[name];
  const deltas = [];
  let previous = 0;
  for (let index = 0; index < values.length; index++) {
    const current = Math.round(values[index] * scale);
    deltas[index] = current - previous;
    previous = current;
  }
  return deltas;
}

export function decodeSeries(deltas, name) {
  const {scale, minimum, maximum} = SERIES[name];
  const minDelta = name === 'distancesM' ? 0 : -Infinity;
  const values = [];
  let current = 0;
  for (let index = 0; index < deltas.length; index++) {
    const delta = deltas[index];
    const value = typeof delta === 'number' && delta >= minDelta ? (current += delta) / scale : NaN;
    if (!(value >= minimum && value <= maximum)) assertBlobIntact(false, `${name}[${index}]`);
    values[index] = value;
  }
  return values;
}

export const serializeBlob = content => JSON.stringify({version: BLOB_VERSION, ...content});

/** The content of the blob `text`, which must match `schema`. */
export function parseBlob(text, schema) {
  try {
    const {version, ...content} = JSON.parse(text);
    if (Number.isInteger(version) && version > BLOB_VERSION) {
      throw new CodedError('storageTooNew', `Blob version ${version}; expected ${BLOB_VERSION}.`);
    }
    assertBlobIntact(version === BLOB_VERSION, 'version');
    return schema.parse(content);
  } catch (error) {
    throw error instanceof CodedError ? error : wrapError('blobUnreadable', error);
  }
}
