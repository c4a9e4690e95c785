import fs from 'node:fs';
import path from 'node:path';
import {PALETTE} from '@ridgepace/shared';
import subsetFont from 'subset-font';
import {defineConfig} from 'vite';
import {LANGUAGE, createTranslator} from './src/i18n/createTranslator.js';

const WORKER_NAME = 'offlineWorker.js';
const readSource = name => fs.readFileSync(path.join(import.meta.dirname, 'src', name), 'utf8');

const pagePaths = fs
  .readdirSync(import.meta.dirname)
  .filter(fileName => fileName.endsWith('.html'))
  .map(fileName => path.join(import.meta.dirname, fileName));

const convertToProperty = name => `--${name.replace(/[A-Z]/g, '-$&').toLowerCase()}`;

// `@palette SCHEME [NAME…]` becomes one custom property for each named colour, or for all of them.
const palettePlugin = {
  postcssPlugin: 'palette',
  AtRule: {
    palette(rule) {
      const [scheme, ...names] = rule.params.split(/\s+/);
      const {grades, ...colors} = PALETTE[scheme];
      rule.replaceWith(
        ...(names.length > 0 ? names : Object.keys(colors)).map(name => ({
          prop: convertToProperty(name),
          value: colors[name],
          source: rule.source,
        })),
      );
    },
  },
};

// `{{key}}` in a page becomes that text, with its markup, of the catalogue named after the page.
const translationPlugin = {
  name: 'translation',
  transformIndexHtml(html, {filename}) {
    const name = path.parse(filename).name.replace(/-(\w)/g, (_, letter) => letter.toUpperCase());
    const catalogue = JSON.parse(readSource(`i18n/${LANGUAGE}/${name}.json`));
    const t = createTranslator({...catalogue, language: LANGUAGE});
    return html.replace(/{{\s*([\w.]+)\s*}}/g, (_, key) => t(key));
  },
};

// The fonts keep Latin-1 and some punctuation, which saves 17 KB. Other letters use the system's font.
const FONT_CHARACTERS = `${String.fromCodePoint(...Array(0x100).keys()).replace(/[\xa1-\xbf]/g, '')}°·Œœ–—‘’“”…`;
const fontSubsetPlugin = {
  name: 'fontSubset',
  async generateBundle(options, bundle) {
    const format = {targetFormat: 'woff2', noHinting: true, keepFeatures: ['kern', 'tnum']};
    for (const font of Object.values(bundle).filter(({fileName}) => fileName.endsWith('.woff2')))
      font.source = await subsetFont(Buffer.from(font.source), FONT_CHARACTERS, format);
  },
};

// Emits the service worker with the list of the follower page's assets, so each release changes it.
const offlineWorkerPlugin = {
  name: 'offlineWorker',
  enforce: 'post',
  generateBundle(options, bundle) {
    const pageAssetPaths = bundle['follow.html'].source.match(/\/assets\/[^"]+/g);
    const artworkPaths = Object.keys(bundle)
      .filter(name => /\.(svg|woff2)$/.test(name))
      .map(name => `/${name}`);
    const assetPaths = JSON.stringify([...new Set([...pageAssetPaths, ...artworkPaths])]);
    const source = `self.assetPaths = ${assetPaths};\n${readSource(`follow/${WORKER_NAME}`)}`;
    this.emitFile({type: 'asset', fileName: WORKER_NAME, source});
  },
};

export default defineConfig({
  root: import.meta.dirname,
  plugins: [translationPlugin, fontSubsetPlugin, offlineWorkerPlugin],
  oxc: {jsx: {runtime: 'automatic', importSource: 'preact'}},
  css: {postcss: {plugins: [palettePlugin]}},
  // An inlined asset is downloaded whether or not the page uses it.
  build: {assetsInlineLimit: 0, rolldownOptions: {input: pagePaths}},
});
