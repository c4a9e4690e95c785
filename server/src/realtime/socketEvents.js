import pLimit from 'p-limit';
import {ApiError, createInternalError} from '../ApiError.js';
import {parseInput} from '../parseInput.js';

const MAX_PENDING_EVENT_COUNT = 8;

/** The `{code, message}` that a socket client receives for `error`. */
export function describeSocketError({logger}, error) {
  const isExpected = error instanceof ApiError;
  logger[isExpected ? 'debug' : 'error']({err: error}, 'socket request failed');
  const {code, message} = isExpected ? error : createInternalError();
  return {code, message};
}

/**
 * Validates the `events` of the socket contract that `socket` emits, and acknowledges each with the
 * result of `handleEvent(eventName, payload, {isAfterRefusal})`, one at a time in order of arrival.
 * `isAfterRefusal` is true once the client has been told to send one of them again.
 */
export function handleSocketEvents(context, socket, events, handleEvent) {
  const enqueueTask = pLimit(1);
  let pendingEventCount = 0;
  let isAfterRefusal = false;

  async function runEvent(eventName, payload) {
    try {
      return (await handleEvent(eventName, payload, {isAfterRefusal})) ?? {};
    } catch (error) {
      isAfterRefusal ||= !(error instanceof ApiError);
      throw error;
    } finally {
      pendingEventCount--;
    }
  }

  async function acceptEvent(eventName, input) {
    if (pendingEventCount >= MAX_PENDING_EVENT_COUNT) {
      isAfterRefusal = true;
      const message = `More than ${MAX_PENDING_EVENT_COUNT} events are unacknowledged.`;
      throw new ApiError(429, 'tooManyEvents', message);
    }
    const payload = parseInput(events[eventName].payload, input, eventName);
    pendingEventCount++;
    return enqueueTask(runEvent, eventName, payload);
  }

  for (const eventName of Object.keys(events)) {
    socket.on(eventName, (input, acknowledge) =>
      acceptEvent(eventName, input)
        .catch(error => ({error: describeSocketError(context, error)}))
        .then(response => typeof acknowledge === 'function' && acknowledge(response)),
    );
  }
}
