import fs from 'node:fs';
import path from 'node:path';
import vm from 'node:vm';
import {resolveAppPath} from './appProject.js';

// A new context already lacks TextDecoder, structuredClone, Buffer, URL and crypto.
const HERMES_PRELUDE = `
  delete Array.prototype.toSorted;
  delete Array.fromAsync;
  delete Object.groupBy;
  delete Map.groupBy;
  delete Promise.withResolvers;
  delete globalThis.SharedArrayBuffer;
  delete globalThis.WebAssembly;
  Intl = {Collator: Intl.Collator, DateTimeFormat: Intl.DateTimeFormat, NumberFormat: Intl.NumberFormat};
  HermesInternal = {};
  window = self = globalThis;
  navigator = {product: 'ReactNative'};
`;

/** The repository paths of the files in the bundle at `bundlePath`, in bundle order. */
export function listBundleSources(bundlePath) {
  const {sources} = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'));
  return sources.map(source => path.relative(resolveAppPath('..'), source));
}

/**
 * Defines the bundle's modules in a V8 context that lacks the globals that Hermes lacks, without starting
 * the app. `requireModule(sourcePath)` runs one module, which must not need a native one.
 */
export function loadBundle(bundlePath) {
  const context = vm.createContext({TextEncoder, atob, btoa, setTimeout, clearTimeout});
  const definitions = fs.readFileSync(bundlePath, 'utf8').replace(/^__r\(\d+\);$/gm, '');
  vm.runInContext(HERMES_PRELUDE + definitions, context);
  const sourcePaths = listBundleSources(bundlePath);
  // Polyfills precede the entry module, whose id is 0.
  const modulePaths = sourcePaths.slice(sourcePaths.indexOf('app/index.js'));
  return {
    requireModule: sourcePath => context.__r(modulePaths.indexOf(sourcePath)),
    copyBytes: bytes => vm.runInContext('Uint8Array', context).from(bytes),
  };
}
