import jwt from 'jsonwebtoken';
import {ApiError} from '../ApiError.js';

const ACCESS_TOKEN_LIFETIME_S = 15 * 60;

export function signAccessToken({config, clock}, {userId}) {
  return jwt.sign(
    {sub: userId, iat: Math.floor(clock.getNowMs() / 1000)},
    config.accessTokenSecret,
    {
      expiresIn: ACCESS_TOKEN_LIFETIME_S,
    },
  );
}

/** Resolves to `{userId, expiresAtMs}` or rejects with a 401 ApiError. */
export async function verifyAccessToken({config, clock}, accessToken) {
  try {
    const claims = jwt.verify(accessToken, config.accessTokenSecret, {
      algorithms: ['HS256'],
      clockTimestamp: clock.getNowMs() / 1000,
    });
    return {userId: claims.sub, expiresAtMs: claims.exp * 1000};
  } catch {
    throw new ApiError(
      401,
      'invalidAccessToken',
      'The access token is missing, invalid or expired.',
    );
  }
}
