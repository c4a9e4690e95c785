import {createLocationProvider} from '../../app/src/device/createLocationProvider.js';
import {createFakeLocationLibraries} from './locationLibraries.js';

export const FIX_INTERVAL_MS = 5000;

/** The real adapter over fake libraries, with controls for the permission and the position. */
export function createFakeLocationProvider({clock, deviceState, platform}) {
  const getPermission = () => deviceState.get('locationPermission') ?? 'granted';
  const setPermission = permission => deviceState.set('locationPermission', permission);
  const libraries = createFakeLocationLibraries({platform, getPermission, setPermission});
  const {geolocation} = libraries;

  function emitFix({lat, lon, elevationM = null, accuracyM = 5, timeMs = clock.getNowMs()}) {
    const {crashName} = libraries.notifeeModule.default;
    if (crashName) throw new Error(`The process has ended with ${crashName}.`);
    if (getPermission() !== 'granted') return;
    geolocation.emitPosition({
      timestamp: timeMs,
      coords: {
        latitude: lat,
        longitude: lon,
        accuracy: accuracyM,
        altitude: elevationM ?? 0,
        altitudeAccuracy: elevationM === null ? -1 : accuracyM,
      },
    });
  }

  return {
    ...createLocationProvider(libraries),
    isWatching: () => geolocation.watchOptions !== null,
    setPermission(permission) {
      setPermission(permission);
      geolocation.emitPermissionError();
    },
    setAppState: libraries.appState.setState,
    emitFix,
    /** Advances the clock by FIX_INTERVAL_MS before each of `fixes`. */
    emitFixes(fixes) {
      for (const fix of fixes) {
        clock.advanceTime(FIX_INTERVAL_MS);
        emitFix(fix);
      }
    },
  };
}
