import {socketContract} from '@ridgepace/shared';
import {ApiError, createInternalError} from '../ApiError.js';
import {publishPositions, stopShare} from '../services/sharing.js';

const MAX_PENDING_EVENT_COUNT = 8;
const EVENT_HANDLERS = {position: publishPositions, stop: stopShare};

/** The `{code, message}` that a socket client receives for `error`. */
export function describeSocketError({logger}, error) {
  const isExpected = error instanceof ApiError;
  if (!isExpected) logger.error({err: error}, 'socket request failed');
  const {code, message} = isExpected ? error : createInternalError();
  return {code, message};
}

/** Answers each event of an authenticated runner through its acknowledgement, after the commit. */
export function handleRunnerEvents(context, socket, {userId, expiresAtMs}) {
  let pendingEventCount = 0;

  async function handleEvent(eventName, payload) {
    if (context.clock.getNowMs() >= expiresAtMs) {
      throw new ApiError(401, 'invalidAccessToken', "The connection's access token has expired.");
    }
    if (pendingEventCount > MAX_PENDING_EVENT_COUNT) {
      throw new ApiError(
        429,
        'tooManyEvents',
        `More than ${MAX_PENDING_EVENT_COUNT} events are unacknowledged.`,
      );
    }
    const result = socketContract.runner.emits[eventName].payload.safeParse(payload);
    if (!result.success) {
      const [{path, message}] = result.error.issues;
      throw new ApiError(400, 'invalidRequest', `${[eventName, ...path].join('.')}: ${message}`);
    }
    return (await EVENT_HANDLERS[eventName](context, userId, result.data)) ?? {};
  }

  for (const eventName of Object.keys(socketContract.runner.emits)) {
    socket.on(eventName, async (payload, acknowledge) => {
      pendingEventCount++;
      const response = await handleEvent(eventName, payload).catch(error => ({
        error: describeSocketError(context, error),
      }));
      pendingEventCount--;
      if (typeof acknowledge === 'function') acknowledge(response);
    });
  }
}
