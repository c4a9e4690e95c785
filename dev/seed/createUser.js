import {randomUUID} from 'node:crypto';
import {signAccessToken} from '../../server/src/services/accessTokens.js';

// SLOT(account): must return {id, email, password, accessToken, refreshToken}; options {email, password, isEmailConfirmed = true}
export async function createUser(context, {email = `${randomUUID()}@ridgepace.test`} = {}) {
  const {rows} = await context.pool.query(
    'INSERT INTO users (email, email_confirmed_at, created_at) VALUES ($1, now(), now()) RETURNING id',
    [email],
  );
  return {id: rows[0].id, email, accessToken: signAccessToken(context, {userId: rows[0].id})};
}
