import {execFile} from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import {promisify} from 'node:util';

export const resolveAppPath = (...segments) =>
  path.resolve(import.meta.dirname, '../../app', ...segments);
export const readAppFile = filePath => fs.readFileSync(resolveAppPath(filePath), 'utf8');

/** Runs a build tool in app/ and resolves to its standard output. */
export async function runBuildTool(command, toolArguments) {
  const {stdout} = await promisify(execFile)(command, toolArguments, {
    cwd: resolveAppPath(),
    env: {...process.env, NODE_ENV: 'production'},
    maxBuffer: 64 * 1024 * 1024,
  });
  return stdout;
}
