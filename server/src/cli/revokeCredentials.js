import {parseArgs} from 'node:util';
import {deleteCredentials} from '../repositories/restoreMarker.js';
import {runWithDatabase} from './runWithDatabase.js';

try {
  // Refuses any argument, so that --help signs nobody out.
  parseArgs();
  await runWithDatabase(({pool}) => deleteCredentials(pool));
  console.log('Every session, follow link and email link is revoked.');
} catch (error) {
  console.error(`Nothing was revoked. ${error.message || error.code}`);
  process.exitCode = 1;
}
