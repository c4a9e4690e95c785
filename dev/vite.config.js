import {hash} from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import {transformAsync} from '@babel/core';
import react from '@vitejs/plugin-react';
import {defineConfig} from 'vite';

const EXTENSIONS = [
  '.web.js',
  '.web.ts',
  '.web.tsx',
  '.mjs',
  '.js',
  '.jsx',
  '.ts',
  '.tsx',
  '.json',
];
const WORKLET_SOURCE_PATTERN =
  /(\/app\/src|react-native-(reanimated|worklets|gesture-handler|skia))\/.*\.jsx?$/;
const WORKLET_CODE_PATTERN = /worklet|useAnimated|useDerivedValue|Gesture/;

const TRANSFORM_CACHE_DIRECTORY = path.join(import.meta.dirname, '../node_modules/.cache/worklets');

/** Babel takes most of a build's time, so its output is cached by file name and content. */
async function transformWorklets(source, filename) {
  const cachePath = path.join(TRANSFORM_CACHE_DIRECTORY, hash('sha1', filename + source));
  if (fs.existsSync(cachePath)) return JSON.parse(fs.readFileSync(cachePath, 'utf8'));
  const {code, map} = await transformAsync(source, {
    filename,
    babelrc: false,
    configFile: false,
    sourceMaps: true,
    parserOpts: {plugins: ['jsx']},
    plugins: [['react-native-worklets/plugin', {omitNativeOnlyData: true}]],
  });
  fs.mkdirSync(TRANSFORM_CACHE_DIRECTORY, {recursive: true});
  fs.writeFileSync(cachePath, JSON.stringify({code, map}));
  return {code, map};
}

// Reanimated needs its Babel plugin in the browser as it does under Metro.
const workletsPlugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {id: WORKLET_SOURCE_PATTERN, code: WORKLET_CODE_PATTERN},
    handler: transformWorklets,
  },
};

// The preview server would gzip the whole bundle again for each page load, which gains nothing on loopback.
const uncompressedPreviewPlugin = {
  name: 'uncompressed-preview',
  configurePreviewServer({middlewares}) {
    middlewares.use((request, response, next) => {
      delete request.headers['accept-encoding'];
      next();
    });
  },
};

// react-native-toast-message ships JSX in .js files.
const moduleTypes = {'.js': 'jsx'};
const root = path.join(import.meta.dirname, 'app');

export default defineConfig(({command}) => ({
  root,
  logLevel: 'warn',
  appType: 'mpa',
  plugins: [workletsPlugin, react(), uncompressedPreviewPlugin],
  define: {global: 'globalThis', __DEV__: command === 'serve'},
  resolve: {
    alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    rolldownOptions: {moduleTypes, resolve: {extensions: EXTENSIONS}, plugins: [workletsPlugin]},
  },
  build: {
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {
      moduleTypes,
      input: ['index.html', 'phone.html', 'link.html'].map(page => path.join(root, page)),
    },
  },
}));
