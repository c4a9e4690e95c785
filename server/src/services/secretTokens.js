import {createHash, createHmac, randomBytes} from 'node:crypto';

/** 256 random bits as URL-safe text. */
export const generateToken = () => randomBytes(32).toString('base64url');

/** The SHA-256 digest under which a random token is stored. */
export const hashToken = token => createHash('sha256').update(token).digest();

/** A digest of `text` that only the server can compute. Each `purpose` has its own digests. */
export function computeKeyedHash(config, purpose, text) {
  return createHmac('sha256', config.accessTokenSecret).update(`${purpose}\n${text}`).digest();
}
