import {z} from 'zod';
import {RACE_TYPES, allowNull, blobReferenceSchema, recordTypes} from '@ridgepace/shared';
import {createSerialQueue} from '../../app/src/lib/createSerialQueue.js';
import {createSyncDevice} from './createSyncDevice.js';

const {schema, fieldGroups} = recordTypes.race;

// A later version adds a field to the group of the course, a blob field and an enum value.
const RACE_TYPES_BY_VERSION = {
  current: {schema, fieldGroups},
  later: {
    schema: schema.extend({
      surface: allowNull(z.string()),
      roadBook: allowNull(blobReferenceSchema),
      type: z.enum([...RACE_TYPES, 'sky']),
    }),
    fieldGroups: fieldGroups.map(names =>
      names.includes('course') ? [...names, 'surface'] : names,
    ),
  },
};

/** Phones and server share one process, so the `race` type is replaced while `operation` runs. */
async function runWithVersion(version, operation) {
  const previousType = {...recordTypes.race};
  Object.assign(recordTypes.race, RACE_TYPES_BY_VERSION[version]);
  try {
    return await operation();
  } finally {
    Object.assign(recordTypes.race, previousType);
  }
}

/**
 * `createSyncDevice` for an app of `version`, 'current' or 'later', and a server of `serverVersion`.
 * `accessDatabase(operation)` reads or edits as that app.
 */
export async function createVersionedDevice(server, user, version) {
  const syncDevice = await runWithVersion(version, () => createSyncDevice(server, user));
  const {callEndpoint} = syncDevice;
  // Concurrent requests would restore the versions in the wrong order.
  const enqueueRequest = createSerialQueue();
  syncDevice.callEndpoint = (...request) =>
    enqueueRequest(() => runWithVersion(device.serverVersion, () => callEndpoint(...request)));
  const device = {
    version,
    serverVersion: 'later',
    accessDatabase: operation =>
      runWithVersion(device.version, () => operation(syncDevice.database)),
    runSync: onResponse => runWithVersion(device.version, () => syncDevice.runSync(onResponse)),
    restartApp: () => runWithVersion(device.version, syncDevice.restartApp),
    repeatWrite: syncDevice.repeatWrite,
    upgradeApp() {
      device.version = 'later';
      return device.restartApp();
    },
  };
  return device;
}
