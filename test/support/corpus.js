import path from 'node:path';

/** Resolves `segments` inside CORPUS_DIRECTORY, which holds gpx/, races/ and weather/. */
export function getCorpusPath(...segments) {
  if (!process.env.CORPUS_DIRECTORY) {
    throw new Error('Set CORPUS_DIRECTORY to the directory that holds gpx/, races/ and weather/.');
  }
  return path.resolve(process.env.CORPUS_DIRECTORY, ...segments);
}
