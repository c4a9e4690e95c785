import {decodeLine, interpolateSeries} from '@ridgepace/shared';

/** The part of a race profile that `buildProfileGeometry` needs, from evenly spaced `elevationsM`. */
export function createElevationProfile({race, course}) {
  if (!course) return null;
  const {distanceM} = race;
  const {elevationsM} = course;
  const distancesM = elevationsM.map((_, index) => (distanceM * index) / (elevationsM.length - 1));
  return {
    distanceM,
    minElevationM: Math.min(...elevationsM),
    maxElevationM: Math.max(...elevationsM),
    getPointAt: pointM => ({
      distanceM: pointM,
      elevationM: interpolateSeries(distancesM, elevationsM, pointM),
    }),
  };
}

/** Returns `state` after a `position` event. */
export function applyPositions(state, {positions, timing, race = state.race}) {
  return {
    ...state,
    race,
    timing,
    position: positions.at(-1) ?? state.position,
    track: {
      lats: [...state.track.lats, ...positions.map(position => position.lat)],
      lons: [...state.track.lons, ...positions.map(position => position.lon)],
    },
  };
}

/** Returns `state`, which is null at first, after a `snapshot` event received at `browserNowMs`. */
export function applySnapshot(state, snapshot, browserNowMs) {
  const {course, track, serverNowMs, expiresAtMs, mapboxToken} = snapshot;
  return {
    ...applyPositions(state ?? {course, track: decodeLine(track), position: null}, snapshot),
    expiresAtMs,
    mapboxToken,
    // The age of a position must not depend on the follower's clock being right.
    clockOffsetMs: serverNowMs - browserNowMs,
    isConnected: true,
  };
}
