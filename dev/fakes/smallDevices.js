// Fakes for the device services that only record what the app asked of them.
import {createAppearance} from '../../app/src/device/createAppearance.js';
import {createBatterySettings} from '../../app/src/device/createBatterySettings.js';
import {createRegion} from '../../app/src/device/createRegion.js';
import {createWakeLock} from '../../app/src/device/createWakeLock.js';

const getSecretKey = name => (name ? `fakeKeychain/${name}` : 'fakeKeychain');

export function createFakeSecureStorage(keyValueStorage) {
  return {
    readSecret: async name =>
      (await keyValueStorage.getMany([getSecretKey(name)]))[getSecretKey(name)],
    writeSecret: (secret, name) => keyValueStorage.setMany({[getSecretKey(name)]: secret}),
    deleteSecret: name => keyValueStorage.removeMany([getSecretKey(name)]),
  };
}

export function createFakeShareSheet() {
  const sharedItems = [];
  return {
    sharedItems,
    shareText: async item => void sharedItems.push(item),
    async shareFile({text = '', writeContent, ...item}) {
      await writeContent?.(async part => void (text += part));
      sharedItems.push({...item, text});
    },
    deleteSharedFiles: async () => void sharedItems.splice(0),
  };
}

export function createFakeHaptics() {
  const playedCues = [];
  return {playedCues, playCue: cue => void playedCues.push(cue)};
}

export function createFakeAppearance() {
  const appearance = createAppearance({
    nativeAppearance: {setColorScheme: colorScheme => (appearance.colorScheme = colorScheme)},
  });
  return appearance;
}

const DEFAULT_REGION = {languageCode: 'en', countryCode: 'GB', uses24HourClock: true};

/** The real adapter over the results of react-native-localize. */
export function createFakeRegion(deviceState) {
  const getRegion = () => ({...DEFAULT_REGION, ...deviceState.get('region')});
  return {
    setRegion: fields => deviceState.set('region', {...getRegion(), ...fields}),
    ...createRegion({
      localize: {
        getLocales: () => [{languageCode: getRegion().languageCode}],
        getCountry: () => getRegion().countryCode,
        uses24HourClock: () => getRegion().uses24HourClock,
      },
    }),
  };
}

/** As on a new Samsung, the app starts optimised. The runner lifts that when the settings open. */
export function createFakeBatterySettings({deviceState, platform}) {
  const isAndroid = platform === 'android';
  const setOptimized = isOptimized => void deviceState.set('isBatteryOptimized', isOptimized);
  const notifee = {
    isBatteryOptimizationEnabled: async () =>
      isAndroid && (deviceState.get('isBatteryOptimized') ?? true),
    openBatteryOptimizationSettings: async () => setOptimized(false),
    getPowerManagerInfo: async () => ({activity: isAndroid ? 'BatteryActivity' : null}),
    openPowerManagerSettings: async () => {},
  };
  return {...createBatterySettings({notifeeModule: {default: notifee}}), setOptimized};
}

export function createFakeWakeLock() {
  const wakeLock = {
    isHeld: false,
    ...createWakeLock({
      keepAwake: {
        activateKeepAwake: () => (wakeLock.isHeld = true),
        deactivateKeepAwake: () => (wakeLock.isHeld = false),
      },
    }),
  };
  return wakeLock;
}

export function createFakeLinking({openBrowser} = {}) {
  const listeners = new Set();
  const openedUrls = [];
  return {
    openedUrls,
    async openUrl(url) {
      openedUrls.push(url);
      openBrowser?.(url);
    },
    openSettings: async () => void openedUrls.push('app-settings:'),
    openStorageSettings: async () => void openedUrls.push('storage-settings:'),
    getInitialUrl: async () => null,
    subscribeToUrls(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    deliverUrl: url => listeners.forEach(listener => listener(url)),
  };
}
