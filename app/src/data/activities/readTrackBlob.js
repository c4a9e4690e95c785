import {decodeTrackInSteps} from '@ridgepace/shared';
import {runStepsAsync} from '../../lib/runStepsAsync.js';

/** Resolves to the Track that `blobReference` names, or to null without a reference. */
export async function readTrackBlob({database, services}, blobReference) {
  if (!blobReference) return null;
  return runStepsAsync(decodeTrackInSteps(await database.readBlob(blobReference)), services);
}
