import {encodeTrackInSteps} from '@ridgepace/shared';
import {runStepsAsync} from '../../lib/runStepsAsync.js';

/** Keeps the `track` of an imported activity on this phone. Null records that it has none. */
export async function saveCachedTrack({database, services: {clock}}, {id, distanceM}, track) {
  const text = track && (await runStepsAsync(encodeTrackInSteps(track), {clock}));
  await database.runTransaction(transaction => {
    // The source may have been disconnected while the track was fetched.
    if (!database.getRecord('activity', id)) return;
    transaction.saveRecord('cachedTrack', {
      id,
      distanceM,
      fetchedAtMs: clock.getNowMs(),
      track: text && transaction.createBlob(text),
    });
  });
}
