import {CodedError, wrapError} from '@ridgepace/shared';

/** Awaits `operation()`. A failure that the adapter has not classified becomes 'healthReadFailed'. */
export async function callHealthStore(operation) {
  try {
    return await operation();
  } catch (error) {
    throw error instanceof CodedError ? error : wrapError('healthReadFailed', error);
  }
}
