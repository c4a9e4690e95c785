import fs from 'node:fs';
import path from 'node:path';
import {defineConfig} from 'vite';

const pagePaths = fs
  .readdirSync(import.meta.dirname)
  .filter(fileName => fileName.endsWith('.html'))
  .map(fileName => path.join(import.meta.dirname, fileName));

export default defineConfig({
  root: import.meta.dirname,
  // An inlined asset is downloaded whether or not the page uses it.
  build: {assetsInlineLimit: 0, rolldownOptions: {input: pagePaths}},
});
