import {once} from 'node:events';
import net from 'node:net';
import {Transform, pipeline} from 'node:stream';
import {onTestFinished} from 'vitest';
import {HOUR_MS} from '@ridgepace/shared';
import {startTcpRelay} from '../../../dev/backend/startTcpRelay.js';
import {joinShare} from '../../../server/test/sharing/sharingFixture.js';
import {buildLiveRace} from '../../builders/liveRace.js';
import {launchPhone} from '../../support/launchPhone.js';

/** A relay that, while `isDroppingResponses`, keeps connections open and forwards only requests. */
async function startLossyRelay(serverUrl) {
  const relay = {isDroppingResponses: false};
  const listener = net.createServer(socket => {
    const responseFilter = new Transform({
      transform: (chunk, encoding, callback) =>
        callback(null, relay.isDroppingResponses ? undefined : chunk),
    });
    const upstream = net.connect(Number(new URL(serverUrl).port), '127.0.0.1');
    pipeline(socket, upstream, responseFilter, socket, () => {});
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void listener.close());
  return Object.assign(relay, {port: listener.address().port});
}

/** A signed-in phone with a race, behind a network that the test controls. */
export async function launchSharingPhone(server) {
  const {clock} = server;
  const lossyRelay = await startLossyRelay(server.url);
  const network = await startTcpRelay({port: lossyRelay.port});
  const {raceId, records} = buildLiveRace({nowMs: clock.getNowMs()});
  const user = await server.createUser();
  const phone = await launchPhone({server, user, records, apiUrl: network.url});
  onTestFinished(async () => {
    await phone.stopApp();
    network.close();
  });
  const startMs = clock.getNowMs();
  let fixCount = 0;

  return Object.assign(phone, {
    user,
    raceId,
    network,
    lossyRelay,
    getSharingState: () => phone.runtime.sharing.store.getState(),

    /** Switches sharing on and resolves to a follower of the link in the share sheet. */
    async shareWithFollower(targetS = 2 * 3600) {
      const race = phone.runtime.database.getRecord('race', raceId);
      await phone.runtime.sharing.startSharing({race, targetS, startMs});
      return joinShare({
        url: phone.services.shareSheet.sharedItems.at(-1).message.split(' ').at(-1),
      });
    },

    /** Publishes `count` fixes 5 s apart. Each fix's `progressM` is its index. */
    async publishFixes(count, fields) {
      for (let index = 0; index < count; index++) {
        clock.advanceTime(5000);
        await phone.runtime.sharing.publishPosition({
          lat: 45.9,
          lon: 6.87,
          timeMs: clock.getNowMs(),
          progressM: fixCount++,
          computeTiming: () => ({
            startMs,
            projectedFinishMs: startMs + 3 * HOUR_MS,
            checkpointTimesMs: [startMs + HOUR_MS, startMs + 2 * HOUR_MS],
            ...fields,
          }),
          ...fields,
        });
      }
    },
  });
}
