/**
 * Logs uncaught exceptions before React Native's handler, which ends a release build, receives them.
 * `errorUtils` is the global ErrorUtils.
 */
export function logUncaughtErrors({errorUtils, logger}) {
  const handleError = errorUtils.getGlobalHandler();
  errorUtils.setGlobalHandler((error, isFatal) =>
    logger.logError('app:uncaught', error).then(() => handleError(error, isFatal)),
  );
}
