import {createSession} from '../../app/src/data/session/createSession.js';
import {openUserDatabase} from '../../app/src/data/storage/openUserDatabase.js';

/**
 * Leaves `services` as a phone on which `user` is signed in and has saved `records`. A seed record is
 * `{type, fields, blobs}`, where `blobs` maps a blob field to its text.
 */
export async function seedPhone(services, {user, records = [], needsOnboarding = false}) {
  const {id, email, isEmailConfirmed = true, hasPassword = true, accessToken, refreshToken} = user;
  await createSession(services).beginSession({
    user: {id, email, isEmailConfirmed, hasPassword},
    accessToken,
    refreshToken,
    needsOnboarding,
  });
  const database = await openUserDatabase({...services, userId: id});
  await database.runTransaction(transaction => {
    for (const {type, fields, blobs = {}} of records) {
      const references = Object.entries(blobs).map(([name, text]) => [
        name,
        transaction.createBlob(text),
      ]);
      transaction.saveRecord(type, {...fields, ...Object.fromEntries(references)});
    }
  });
  return database;
}
