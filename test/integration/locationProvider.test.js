import {describe, expect, test, vi} from 'vitest';
import {createLocationProvider} from '../../app/src/device/createLocationProvider.js';
import {createFakeLocationLibraries} from '../../dev/fakes/locationLibraries.js';

function createProvider(platform, permission = 'granted', apiLevel = 36) {
  const libraries = createFakeLocationLibraries({
    platform,
    apiLevel,
    getPermission: () => permission,
  });
  return {
    provider: createLocationProvider(libraries),
    geolocation: libraries.geolocation,
    appState: libraries.appState,
    notifee: libraries.notifeeModule.default,
    request: {
      onFix: vi.fn(),
      onPermissionLost: vi.fn(),
      notification: {channelName: 'Recording', title: 'Title', body: 'Body'},
    },
  };
}

describe.each(['ios', 'android'])('on %s', platform => {
  test.each(['granted', 'approximate', 'denied', 'disabled'])('reports %s', async permission => {
    expect(await createProvider(platform, permission).provider.requestPermission()).toBe(
      permission,
    );
  });

  test('keeps one precise watcher, whose id is 0, and clears it', async () => {
    const {provider, geolocation, request} = createProvider(platform);
    await provider.startUpdates(request);
    await provider.startUpdates(request);
    expect(geolocation.watchOptions).toMatchObject({
      accuracy: {android: 'high', ios: 'best'},
      distanceFilter: 0,
      interval: 5000,
    });

    geolocation.emitPosition({
      timestamp: 1000.4,
      coords: {
        latitude: 45,
        longitude: 6,
        accuracy: 4,
        altitude: 0,
        altitudeAccuracy: platform === 'ios' ? -1 : 0,
      },
    });
    expect(request.onFix.mock.calls).toEqual([
      [{lat: 45, lon: 6, accuracyM: 4, elevationM: null, timeMs: 1000}],
    ]);

    await provider.stopUpdates();
    expect(geolocation).toMatchObject({watchOptions: null, leakedRequestCount: 0});
  });

  test('keeps watching after an error, and reports those that need the runner', async () => {
    const {provider, geolocation, request} = createProvider(platform);
    await provider.startUpdates(request);
    [3, 2, 1].forEach(code => geolocation.emitError(code));
    expect(request.onPermissionLost.mock.calls.flat()).toEqual(
      platform === 'ios' ? ['denied'] : ['disabled', 'denied'],
    );
    expect(geolocation.watchOptions).not.toBeNull();
  });
});

test('Android runs a location foreground service for exactly as long as the updates', async () => {
  const {provider, notifee, request} = createProvider('android');
  await provider.startUpdates(request);
  const {notification, task} = notifee.service;
  expect(notification.android).toMatchObject({
    foregroundServiceTypes: [8],
    pressAction: {id: 'default'},
  });
  expect(await Promise.race([task, 'pending'])).toBe('pending');

  await provider.stopUpdates();
  expect(notifee.service).toBeNull();
  expect(await Promise.race([task, 'pending'])).toBeUndefined();
});

test.each([28, 36])(
  'API %i promotes a service again that the system has stopped',
  async apiLevel => {
    const {provider, notifee, request} = createProvider('android', 'granted', apiLevel);
    await provider.startUpdates(request);
    await provider.startUpdates(request);
    notifee.service = null;
    await provider.startUpdates(request);
    expect(notifee).toMatchObject({crashName: null, service: {notification: {id: 'recording'}}});
  },
);

test('Android starts no service once the phone is locked', async () => {
  const {provider, notifee, appState, request} = createProvider('android');
  const start = provider.startUpdates(request);
  appState.setState('background');
  await start;
  expect(notifee).toMatchObject({crashName: null, service: null});
});
