import {preview} from 'vite';
import {findFreePort} from '../../dev/backend/findFreePort.js';
import {startBackend} from '../../dev/backend/startBackend.js';
import {createLogger} from '../../server/src/logger.js';
import {createScratchDatabase} from './scratchDatabase.js';

/** Serves the output of `buildPages('dev')` with its own backend and scratch database. */
export async function startBuiltApp() {
  const database = await createScratchDatabase();
  const backend = await startBackend({
    databaseUrl: database.url,
    logger: createLogger('error'),
    appPort: await findFreePort(),
  });
  const previewServer = await preview(backend.viteConfig);
  return {
    backend,
    async close() {
      await previewServer.close();
      await backend.close();
      await database.drop();
    },
  };
}
