import pino from 'pino';

const SECRET_KEYS = ['password', 'token', 'accessToken', 'refreshToken', 'authorization', 'email'];

export function createLogger(level, destination) {
  return pino(
    {
      level,
      redact: SECRET_KEYS.flatMap(key => [key, `*.${key}`]),
      // pg and axios errors carry row values and request headers, so only these fields are logged.
      serializers: {err: ({name, code, message, stack}) => ({name, code, message, stack})},
    },
    destination,
  );
}
