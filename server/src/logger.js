import pino from 'pino';

const SECRET_KEYS = ['password', 'token', 'accessToken', 'refreshToken', 'authorization', 'email'];
const MAX_CAUSE_COUNT = 3;

/** pg and axios errors carry row values and request headers, so only these fields are logged. */
function serializeError({name, code, message, stack, cause}, causeCount = 0) {
  const isCauseLogged = cause instanceof Error && causeCount < MAX_CAUSE_COUNT;
  return {
    name,
    code,
    message,
    stack,
    cause: isCauseLogged ? serializeError(cause, causeCount + 1) : undefined,
  };
}

export function createLogger(level, destination) {
  return pino(
    {
      level,
      redact: SECRET_KEYS.flatMap(key => [key, `*.${key}`]),
      serializers: {err: serializeError},
    },
    destination,
  );
}
