import pLimit from 'p-limit';
import {createRateLimitError} from '../services/account/attemptLimits.js';

const MAX_ACTIVE_REQUEST_COUNT = 4;
const MAX_WAITING_REQUEST_COUNT = 200;
const RETRY_AFTER_MS = 1000;

/**
 * Returns `runForUser(userId, task)`, which runs a few of a user's tasks at a time. One account then
 * holds neither every database connection nor more than a few parsed bodies.
 */
export function createUserQueue() {
  const queuesByUserId = new Map();

  return async function runForUser(userId, task) {
    const queue = queuesByUserId.get(userId) ?? {
      enqueueTask: pLimit(MAX_ACTIVE_REQUEST_COUNT),
      taskCount: 0,
    };
    if (queue.taskCount >= MAX_ACTIVE_REQUEST_COUNT + MAX_WAITING_REQUEST_COUNT) {
      throw createRateLimitError(RETRY_AFTER_MS);
    }
    queuesByUserId.set(userId, queue);
    queue.taskCount++;
    try {
      return await queue.enqueueTask(task);
    } finally {
      if (--queue.taskCount === 0) queuesByUserId.delete(userId);
    }
  };
}
