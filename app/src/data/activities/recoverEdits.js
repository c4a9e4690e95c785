import {deriveRecordedValues, isOwnActivity} from '@ridgepace/shared';
import {readTrackBlob} from './readTrackBlob.js';

/** Makes the edits that version 1.0 or 1.1 wrote into `records` recognisable, by measuring their tracks. */
export async function recoverEdits(runtime, records) {
  const {database, services} = runtime;
  const flags = [];
  for (const record of records) {
    const {id, recordedValues} = record;
    const isKnown = recordedValues ?? database.getRecord('activityFlag', id)?.recordedValues;
    if (isKnown || !record.track || !isOwnActivity(record)) continue;
    const track = await readTrackBlob(runtime, record.track).catch(
      services.logger.createErrorHandler('activities:recoverEdits', null),
    );
    flags.push({id, recordedValues: deriveRecordedValues(record, track)});
  }
  if (flags.length === 0) return;
  await database.runTransaction(transaction => {
    for (const flag of flags) transaction.saveRecord('activityFlag', flag);
  });
}
