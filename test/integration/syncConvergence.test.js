import fc from 'fast-check';
import {expect, onTestFinished, test} from 'vitest';
import {createSyncDevice} from '../support/createSyncDevice.js';
import {EDIT_KINDS, RACE_IDS, editRace, readRaceState} from '../support/raceEdits.js';
import {startTestServer} from '../support/startTestServer.js';

const commandArbitrary = fc.record({
  kind: fc.constantFrom(...EDIT_KINDS, 'sync', 'sync', 'loseResponse', 'repeatRequest', 'restart'),
  deviceIndex: fc.nat(1),
  raceId: fc.constantFrom(...RACE_IDS),
  requestIndex: fc.nat(50),
});

test('two devices converge on the state in which the later arrival wins each field', async () => {
  const server = await startTestServer();
  onTestFinished(() => server.close());

  await fc.assert(
    fc.asyncProperty(
      fc.array(commandArbitrary, {minLength: 15, maxLength: 45, size: 'max'}),
      async commands => {
        const user = await server.createUser();
        const devices = [
          await createSyncDevice(server, user),
          await createSyncDevice(server, user),
        ];
        // The model: each edit arrives exactly once, with the first push after it.
        const expectedStates = Object.fromEntries(RACE_IDS.map(id => [id, null]));
        const unsentNames = [new Map(), new Map()];

        async function syncDevice(deviceIndex, onResponse) {
          for (const [id, names] of unsentNames[deviceIndex]) {
            const state = await readRaceState(devices[deviceIndex].database, id);
            if (state && expectedStates[id])
              for (const name of names) expectedStates[id][name] = state[name];
            else expectedStates[id] = state;
          }
          unsentNames[deviceIndex].clear();
          await devices[deviceIndex].runSync(onResponse);
        }

        for (const [step, command] of commands.entries()) {
          const {kind, deviceIndex, raceId} = command;
          if (kind === 'sync') await syncDevice(deviceIndex);
          else if (kind === 'loseResponse') {
            await syncDevice(
              deviceIndex,
              (endpoint, {results}) =>
                results?.every(result => result.status === 'applied') && 'lost',
            );
          } else if (kind === 'repeatRequest')
            await devices[deviceIndex].repeatWrite(command.requestIndex);
          else if (kind === 'restart') await devices[deviceIndex].restartApp();
          else {
            const names = await editRace(devices[deviceIndex].database, command, step);
            unsentNames[deviceIndex].set(raceId, [
              ...(unsentNames[deviceIndex].get(raceId) ?? []),
              ...names,
            ]);
          }
        }
        for (const deviceIndex of [0, 1, 0]) await syncDevice(deviceIndex);

        for (const {database} of devices) {
          for (const id of RACE_IDS)
            expect(await readRaceState(database, id)).toEqual(expectedStates[id]);
          expect(await database.loadAllRecords('outbox')).toEqual([]);
        }
      },
    ),
    {numRuns: 40},
  );
});
