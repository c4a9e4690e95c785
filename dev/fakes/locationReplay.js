import {
  METRES_PER_DEGREE,
  RADIANS_PER_DEGREE,
  clampNumber,
  interpolateSeries,
} from '@ridgepace/shared';
import {FIX_INTERVAL_MS} from './locationProvider.js';

const STATE_KEY = 'replay';
const ROUTE_KEY = 'replayRoute';
const INITIAL_STATE = {
  name: null,
  durationS: 0,
  offsetS: 0,
  speed: 60,
  isStanding: false,
  isSignalLost: false,
  isDetouring: false,
  isRiding: false,
  detourM: 0,
  lastFixMs: 0,
};
const DETOUR_STEP_M = 12;
const MAX_DETOUR_M = 240;
const RIDE_SPEED_FACTOR = 5;
const HEADING_WINDOW_S = 60;

/** The route's position at `offsetS`, moved `detourM` to its left. */
function locateFix(route, {offsetS, detourM}) {
  const getValue = (name, shiftS = 0) =>
    interpolateSeries(route.offsetsS, route[name], offsetS + shiftS);
  const getChange = name => getValue(name, HEADING_WINDOW_S) - getValue(name, -HEADING_WINDOW_S);
  const lonScale = Math.cos(getValue('lats') * RADIANS_PER_DEGREE);
  const heading = Math.atan2(getChange('lats'), getChange('lons') * lonScale);
  return {
    lat: getValue('lats') + (detourM * Math.cos(heading)) / METRES_PER_DEGREE,
    lon: getValue('lons') - (detourM * Math.sin(heading)) / METRES_PER_DEGREE / lonScale,
    elevationM: getValue('elevationsM'),
  };
}

/** Moves a fake phone along a route. Its state is in `deviceState`, so it survives a restart. */
export function createLocationReplay(deviceState) {
  let route = deviceState.get(ROUTE_KEY);
  let pendingMs = 0;
  const getState = () => ({...INITIAL_STATE, ...deviceState.get(STATE_KEY)});
  const updateState = changes => deviceState.set(STATE_KEY, {...getState(), ...changes});

  return {
    getState,
    updateState,

    /** Without arguments it ends the replay. */
    loadRoute(name = null, newRoute = null) {
      route = newRoute;
      deviceState.set(ROUTE_KEY, route);
      const durationS = route?.offsetsS.at(-1) ?? 0;
      updateState({...INITIAL_STATE, speed: getState().speed, name, durationS});
    },

    /** Plays `realElapsedMs` at the chosen speed by advancing the clock. Waits until the app records. */
    advanceReplay({clock, locationProvider}, realElapsedMs) {
      if (!route || !locationProvider.isWatching()) return;
      const state = getState();
      const isWaiting =
        state.isStanding || state.offsetS >= state.durationS || state.detourM === MAX_DETOUR_M;
      pendingMs += realElapsedMs * (isWaiting ? 1 : state.speed);
      for (; pendingMs >= FIX_INTERVAL_MS; pendingMs -= FIX_INTERVAL_MS) {
        const detourStepM = state.isDetouring ? DETOUR_STEP_M : -DETOUR_STEP_M;
        state.detourM = clampNumber(state.detourM + detourStepM, 0, MAX_DETOUR_M);
        const untilFixMs = state.lastFixMs + FIX_INTERVAL_MS - clock.getNowMs();
        clock.advanceTime(clampNumber(untilFixMs, 0, FIX_INTERVAL_MS));
        state.lastFixMs = clock.getNowMs();
        if (!state.isSignalLost) locationProvider.emitFix(locateFix(route, state));
        const stepS = ((state.isRiding ? RIDE_SPEED_FACTOR : 1) * FIX_INTERVAL_MS) / 1000;
        if (!state.isStanding && state.detourM === 0)
          state.offsetS = Math.min(state.durationS, state.offsetS + stepS);
      }
      updateState(state);
    },
  };
}
