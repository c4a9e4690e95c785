import fs from 'node:fs';
import path from 'node:path';

const ENVIRONMENT_FILE_PATH = path.join(import.meta.dirname, '../.env');

/** Adds the variables of server/.env, if it exists, that are not already set. */
export function loadEnvironmentFile() {
  if (fs.existsSync(ENVIRONMENT_FILE_PATH)) process.loadEnvFile(ENVIRONMENT_FILE_PATH);
}
