import fs from 'node:fs';
import path from 'node:path';
import {PALETTE} from '@ridgepace/shared';
import {defineConfig} from 'vite';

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

export default defineConfig({
  root: import.meta.dirname,
  css: {postcss: {plugins: [palettePlugin]}},
  // An inlined asset is downloaded whether or not the page uses it.
  build: {assetsInlineLimit: 0, rolldownOptions: {input: pagePaths}},
});
