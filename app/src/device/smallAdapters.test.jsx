import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {AppState, View} from 'react-native';
import {PlainMap} from '../components/map/PlainMap.jsx';
import {subscribeToAppLinks} from '../lib/subscribeToAppLinks.js';
import {createDateTimeInput} from './createDateTimeInput.jsx';
import {createLinking} from './createLinking.js';
import {createMapView} from './createMapView.jsx';
import {createSecureStorage} from './createSecureStorage.js';
import {createShareSheet} from './createShareSheet.js';
import {createWakeLock} from './createWakeLock.js';

test('the secret is readable on a locked phone, and a refused write is an error', async () => {
  const keychain = {
    ACCESSIBLE: {AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlock'},
    STORAGE_TYPE: {AES_GCM_NO_AUTH: 'noAuthentication'},
    getGenericPassword: async () => false,
    setGenericPassword: jest.fn(async () => false),
  };
  const storage = createSecureStorage({keychain});
  expect(await storage.readSecret()).toBeNull();
  await expect(storage.writeSecret('secret')).rejects.toThrow('returned false');
  expect(keychain.setGenericPassword.mock.calls[0][2]).toMatchObject({
    accessible: 'afterFirstUnlock',
    storage: 'noAuthentication',
  });
});

test.each([
  ['Étoiles de la Baie 100%.gpx', 'Etoiles-de-la-Baie-100.gpx'],
  ['../北京/plan.html', 'ridgepace..-plan.html'],
  ['北京.gpx', 'ridgepace.gpx'],
])('the file %s is shared as %s', async (fileName, expectedName) => {
  const share = {open: jest.fn()};
  const fileSystem = {
    CachesDirectoryPath: '/cache',
    exists: async () => false,
    mkdir: jest.fn(),
    writeFile: jest.fn(),
  };
  await createShareSheet({share, fileSystem}).shareFile({
    fileName,
    mimeType: 'text/plain',
    text: 'content',
  });
  expect(fileSystem.writeFile).toHaveBeenCalledWith(
    `/cache/exports/${expectedName}`,
    'content',
    'utf8',
  );
  expect(share.open).toHaveBeenCalledWith({
    url: `file:///cache/exports/${expectedName}`,
    type: 'text/plain',
    failOnCancel: false,
  });
});

test('the display stays on until the last holder releases it', () => {
  const keepAwake = {activateKeepAwake: jest.fn(), deactivateKeepAwake: jest.fn()};
  const wakeLock = createWakeLock({keepAwake});
  const [releaseFirst, releaseSecond] = [wakeLock.acquireLock(), wakeLock.acquireLock()];
  releaseFirst();
  releaseFirst();
  expect(keepAwake.deactivateKeepAwake).not.toHaveBeenCalled();
  releaseSecond();
  expect(keepAwake.deactivateKeepAwake).toHaveBeenCalledTimes(1);
});

test('the launch link and later links reach the listener of their path', async () => {
  const nativeLinking = {
    getInitialURL: async () => 'ridgepace://sign-in?token=a_b-1',
    addEventListener: jest.fn(),
  };
  const listener = jest.fn();
  subscribeToAppLinks(createLinking({nativeLinking}), 'sign-in', listener);
  await new Promise(setImmediate);
  for (const url of [
    'ridgepace://strava?token=2',
    'https://sign-in?token=3',
    'ridgepace://sign-in/?token=4',
  ]) {
    nativeLinking.addEventListener.mock.calls[0][1]({url});
  }
  expect(listener.mock.calls).toEqual([[{token: 'a_b-1'}], [{token: '4'}]]);
});

test('both date pickers report local date parts', () => {
  const onChange = jest.fn();
  const lateEvening = new Date(2026, 7, 28, 23, 30);
  const libraries = {
    DateTimePicker: View,
    DateTimePickerAndroid: {open: options => options.onValueChange({}, lateEvening)},
  };
  const IosInput = createDateTimeInput({...libraries, platform: 'ios'});
  const AndroidInput = createDateTimeInput({...libraries, platform: 'android'});
  render(
    <>
      <IosInput label="Date" mode="date" value="2026-01-01" onChange={onChange} />
      <AndroidInput label="Time" mode="time" value="07:00" onChange={onChange} />
    </>,
  );
  fireEvent(screen.getByLabelText('Date'), 'valueChange', {}, lateEvening);
  fireEvent.press(screen.getByLabelText('Time'));
  expect(onChange.mock.calls).toEqual([['2026-08-28'], ['23:30']]);
});

test('the map retries a style that does not load, and is unmounted in the background', async () => {
  jest.useFakeTimers();
  const mapbox = {
    setAccessToken: async () => {},
    setTelemetryEnabled() {},
    MapView: props => <View testID="mapbox" {...props} />,
    Camera: props => <View testID="camera" {...props} />,
    ShapeSource: () => null,
    LineLayer: View,
    CircleLayer: View,
  };
  const MapView = createMapView({
    mapbox,
    accessToken: 'pk.test',
    logger: {createErrorHandler() {}},
  });
  render(<MapView height={190} position={{lat: 45, lon: 6}} />);
  await act(async () => {});
  const firstMap = screen.getByTestId('mapbox');
  expect(screen.getByTestId('camera').props.padding.paddingTop).toBe(0);
  await act(() => jest.advanceTimersByTimeAsync(100_000));
  expect(screen.getByTestId('mapbox') === firstMap).toBe(false);
  expect(screen.UNSAFE_queryByType(PlainMap)).not.toBeNull();
  fireEvent(screen.getByTestId('mapbox'), 'didFinishLoadingStyle');
  expect(screen.UNSAFE_queryByType(PlainMap)).toBeNull();

  AppState.currentState = 'background';
  act(() => AppState.addEventListener.mock.lastCall[1]());
  expect(screen.queryByTestId('mapbox')).toBeNull();
  jest.useRealTimers();
});
