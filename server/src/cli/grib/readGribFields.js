import {spawn} from 'node:child_process';
import path from 'node:path';
import {text} from 'node:stream/consumers';
import {assertSupportedMessage, convertGribMessage, createGribError} from './convertGribMessage.js';

const RULES_PATH = path.join(import.meta.dirname, 'printFields.rules');
// As set in the rules.
const MISSING_VALUE = -999_999;
const TEXT_KEYS = ['shortName', 'units', 'gridType', 'centre'];

function parseKeys(line) {
  const pairs = line.split(';').map(pair => pair.split('='));
  return Object.fromEntries(
    pairs.map(([key, value]) => [key, TEXT_KEYS.includes(key) ? value : Number(value)]),
  );
}

/** Unlike readline, this pauses `stream` while the consumer stores a field. */
async function* readLines(stream) {
  let remainder = '';
  for await (const chunk of stream.setEncoding('latin1')) {
    const lines = (remainder + chunk).split('\n');
    remainder = lines.pop();
    yield* lines;
  }
}

async function* parseMessages(sourceName, lines) {
  let message = null;
  let valueCount = 0;
  for await (const line of lines) {
    if (line.startsWith('shortName=') && !message) {
      const keys = parseKeys(line);
      assertSupportedMessage(sourceName, keys);
      message = {sourceName, keys, values: new Float64Array(keys.Ni * keys.Nj)};
      valueCount = 0;
    } else if (message && /^\s*-?\d/.test(line)) {
      for (const valueText of line.trim().split(' ')) {
        const value = Number(valueText);
        message.values[valueCount++] = value === MISSING_VALUE ? NaN : value;
      }
      if (valueCount !== message.values.length) continue;
      yield message;
      message = null;
    }
  }
  if (message) {
    throw createGribError(sourceName, `field ${message.keys.shortName} cannot be decoded.`);
  }
}

/** Yields the fields of the GRIB2 file at `filePath` one at a time, cropped to the optional `bounds`. */
export async function* readGribFields(filePath, bounds) {
  const child = spawn('grib_filter', [RULES_PATH, path.resolve(filePath)], {
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const errorOutput = text(child.stderr);
  const exit = new Promise(resolve => {
    child.on('error', spawnError => resolve({spawnError})).on('close', status => resolve({status}));
  });
  let fieldCount = 0;
  try {
    for await (const message of parseMessages(filePath, readLines(child.stdout))) {
      fieldCount++;
      yield convertGribMessage(message, bounds);
    }
    const {spawnError, status} = await exit;
    if (spawnError) {
      throw new Error(`Cannot run grib_filter (${spawnError.code}). Install the ecCodes tools.`);
    }
    if (status !== 0) {
      const reason = (await errorOutput).split('\n')[0] || `grib_filter exit status ${status}`;
      throw createGribError(
        filePath,
        `the file is truncated, unreadable or not GRIB2 (${reason}).`,
      );
    }
  } finally {
    child.kill();
  }
  if (fieldCount === 0) {
    throw createGribError(
      filePath,
      'the file has none of the fields 2t, 10u, 10v, tp, orog and z.',
    );
  }
}
