import {CodedError, syncEndpoints} from '@ridgepace/shared';
import {createHttpClient} from '../../app/src/data/api/createHttpClient.js';
import {openUserDatabase} from '../../app/src/data/storage/openUserDatabase.js';
import {syncDatabase} from '../../app/src/data/sync/syncDatabase.js';
import {createFakeKeyValueStorage} from '../../dev/fakes/keyValueStorage.js';
import {createStrictLogger} from '../../dev/fakes/logger.js';

/** A phone's storage and sync without timers, so that a test decides when each request is sent. */
export async function createSyncDevice(
  server,
  user,
  keyValueStorage = createFakeKeyValueStorage(),
) {
  const sendRequest = createHttpClient({apiUrl: server.url});
  const sentWrites = [];

  const device = {
    database: null,
    callEndpoint: (endpoint, options) =>
      sendRequest(endpoint, {...options, accessToken: user.accessToken}),
    async restartApp() {
      device.database = await openUserDatabase({
        keyValueStorage,
        clock: server.clock,
        logger: createStrictLogger(server),
        userId: user.id,
      });
    },
    /** `onResponse(endpoint, response)` runs before the app sees a response; returning 'lost' drops it. */
    async runSync(onResponse) {
      const api = {
        async callEndpoint(endpoint, options) {
          const response = await device.callEndpoint(endpoint, options);
          if (endpoint === syncEndpoints.getProtocol) return response;
          if (options.body) sentWrites.push([endpoint, options]);
          if ((await onResponse?.(endpoint, response)) === 'lost')
            throw new CodedError('lostResponse', 'The test dropped the response.');
          return response;
        },
      };
      try {
        await syncDatabase({api, database: device.database});
      } catch (error) {
        if (error.code !== 'lostResponse') throw error;
      }
    },
    async repeatWrite(index) {
      if (sentWrites.length > 0)
        await device.callEndpoint(...sentWrites[index % sentWrites.length]);
    },
  };
  await device.restartApp();
  return device;
}
