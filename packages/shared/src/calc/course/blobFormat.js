// Course and track blobs are JSON objects with a `version`. A numeric series is stored as the
// differences between consecutive values, in integer multiples of 1 / scale.
import {CodedError} from '../../CodedError.js';

const BLOB_VERSION = 1;
export const DEGREE_SCALE = 1e6;
export const METRE_SCALE = 100;

export function encodeSeries(values, scale) {
  if (!values) return null;
  const deltas = [];
  let previous = 0;
  for (let index = 0; index < values.length; index++) {
    const current = Math.round(values[index] * scale);
    deltas[index] = current - previous;
    previous = current;
  }
  return deltas;
}

export function decodeSeries(deltas, scale) {
  if (!deltas) return null;
  const values = [];
  let current = 0;
  for (let index = 0; index < deltas.length; index++) {
    current += deltas[index];
    values[index] = current / scale;
  }
  return values;
}

export const serializeBlob = content => JSON.stringify({version: BLOB_VERSION, ...content});

export function parseBlob(text) {
  const {version, ...content} = JSON.parse(text);
  if (version !== BLOB_VERSION) {
    throw new CodedError('storageTooNew', `Blob version ${version}; expected ${BLOB_VERSION}.`);
  }
  return content;
}
