import fc from 'fast-check';
import {afterEach, expect, test, vi} from 'vitest';
import {CodedError, HOUR_MS, runWithErrorCode, wrapError} from '@ridgepace/shared';
import {createLocationWatch} from '../../app/src/data/live/recorder/createLocationWatch.js';
import {createLogger} from '../../app/src/device/createLogger.js';
import {logUncaughtErrors} from '../../app/src/device/logUncaughtErrors.js';
import {serializeError} from '../../app/src/lib/serializeError.js';
import {createFakeDevices} from '../../dev/fakes/createFakeDevices.js';
import {createFakeKeyValueStorage} from '../../dev/fakes/keyValueStorage.js';
import {createStrictLogger} from '../../dev/fakes/logger.js';

const START_MS = Date.parse('2026-08-28T16:00:00Z');

afterEach(() => vi.unstubAllGlobals());

function createLoggerFixture(keyValueStorage = createFakeKeyValueStorage()) {
  const clock = {nowMs: START_MS, getNowMs: () => clock.nowMs};
  const launchLogger = () => createLogger({keyValueStorage, clock, environment: 'Test 1.0'});
  return {clock, keyValueStorage, launchLogger, logger: launchLogger()};
}

test('an entry has the event, the causes and the stack, and survives a restart', async () => {
  const {logger, launchLogger} = createLoggerFixture();
  function writeToFullDisk() {
    throw new Error('database or disk is full (code 13 SQLITE_FULL)');
  }
  await runWithErrorCode('storageWriteFailed', writeToFullDisk).catch(error =>
    logger.logError('recorder:write', error),
  );
  const text = await launchLogger().readLog();
  expect(text).toContain('2026-08-28T16:00:00.000Z recorder:write\nCodedError storageWriteFailed');
  expect(text).toContain('caused by Error: database or disk is full (code 13 SQLITE_FULL)');
  expect(text).toMatch(/^ {2}at writeToFullDisk \d+:\d+$/m);

  await logger.clearLog();
  expect(await launchLogger().readLog()).toBe('Test 1.0');
});

test('the log is bounded, and a repeated error displaces no other', async () => {
  const {logger, clock, keyValueStorage} = createLoggerFixture();
  for (let index = 0; index < 300; index++) {
    logger.logError(`event${index}`, new Error('long '.repeat(10_000)));
  }
  await logger.readLog();
  const writeSpy = vi.spyOn(keyValueStorage, 'setMany');
  const networkError = new CodedError('network', 'Network Error');
  for (; clock.nowMs < START_MS + 40 * HOUR_MS; clock.nowMs += 60_000) {
    logger.logError('sharing:send', networkError);
  }
  const text = await logger.readLog();
  expect(text).toContain('sharing:send (2400 times since 2026-08-28T16:00:00.000Z)');
  expect(text.match(/ event\d+/g)).toHaveLength(99);
  expect(text.length).toBeLessThan(100_000);
  expect(writeSpy).toHaveBeenCalledTimes(40);
});

test('entries stay readable while the log cannot be written', async () => {
  const {logger, keyValueStorage} = createLoggerFixture();
  vi.spyOn(keyValueStorage, 'setMany').mockRejectedValue(new Error('disk is full'));
  await logger.logError('sync:run', new Error('first'));
  expect(await logger.readLog()).toMatch(/logger:storage\nError: disk is full[^]*sync:run/);
});

test('no position, address, token, file name or quoted text is kept', () => {
  const coordinate = fc.double({min: -90, max: 90, noNaN: true}).map(value => value.toFixed(5));
  const token = fc
    .uint8Array({minLength: 32, maxLength: 32})
    .map(bytes => Buffer.from(bytes).toString('base64url'));
  fc.assert(
    fc.property(coordinate, token, (lat, secret) => {
      const messages = [
        `Invalid fix lat=${lat},lon=${lat}`,
        `Location[fused ${lat.replace('.', ',')}]`,
        `Bearer ${secret} refused`,
        `Cannot open https://example.test/follow#${secret}`,
        '550 <camille@example.test> unknown',
        'connect ECONNREFUSED 192.0.2.17:443',
        'ENOENT: /storage/Download/Run with camille.gpx',
        `Race "Run with camille" is invalid`,
        `Bad body {"email":"camille","lat":${lat}`,
      ];
      for (const message of messages) {
        const text = serializeError(wrapError('failed', {name: 'Error', message}));
        for (const part of [lat.slice(-5), secret, 'camille', '192.0']) {
          expect(text).not.toContain(part);
        }
      }
    }),
  );
});

test('an uncaught exception is stored before the system handler runs', async () => {
  const {logger, launchLogger} = createLoggerFixture();
  let handler = async (error, isFatal) => ({error, isFatal, text: await launchLogger().readLog()});
  const errorUtils = {getGlobalHandler: () => handler, setGlobalHandler: next => (handler = next)};
  logUncaughtErrors({errorUtils, logger});
  const error = new TypeError('undefined is not a function');
  expect(await handler(error, true)).toEqual({
    error,
    isFatal: true,
    text: expect.stringContaining('app:uncaught\nTypeError: undefined is not a function'),
  });
});

test('the logger of tests throws each unexpected error again', () => {
  vi.stubGlobal('queueMicrotask', task => task());
  const logger = createStrictLogger(createLoggerFixture());
  const logLater = error => () => logger.createErrorHandler('sync:run')(error);
  expect(logLater(wrapError('network', new Error('timeout')))).not.toThrow();
  expect(logLater(wrapError('network', new TypeError('defect')))).toThrow('"sync:run"');
  expect(logLater(new Error('injected'))).toThrow('"sync:run"');
  logger.allowErrors('sync:run');
  expect(logLater(new Error('injected'))).not.toThrow();
});

test.each([
  ['failed', new Error('RNFusedLocation is null')],
  ['foregroundOnly', new CodedError('backgroundRefused', 'startForeground is not allowed')],
])('a GPS start that fails has the status "%s" and leaves its cause', async (status, error) => {
  const services = createFakeDevices({});
  services.logger.allowErrors('recorder:startUpdates');
  Object.assign(services.locationProvider, {
    getPermission: async () => 'granted',
    startUpdates: () => Promise.reject(error),
  });
  const onStatusChange = vi.fn();
  await createLocationWatch({services, onStatusChange}).startWatching({route: 'LiveRun'});
  expect(onStatusChange).toHaveBeenLastCalledWith(status);
  expect(await services.logger.readLog()).toContain(error.message);
});
