import {execFile} from 'node:child_process';
import path from 'node:path';
import {promisify} from 'node:util';

/**
 * Runs `vite build` for 'web' or 'dev'. It uses a child process, because a build sets NODE_ENV to
 * "production" for its whole process.
 */
export async function buildPages(directoryName) {
  await promisify(execFile)(
    'npx',
    ['vite', 'build', '--config', `${directoryName}/vite.config.js`],
    {
      cwd: path.join(import.meta.dirname, '../..'),
      env: {...process.env, NODE_ENV: 'production'},
      shell: process.platform === 'win32',
    },
  );
}
