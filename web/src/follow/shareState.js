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

function applyTrack(state, {track, positions, timing}) {
  const {lats, lons} = track === undefined ? state.track : decodeLine(track);
  return {
    timing,
    position: positions.at(-1) ?? (track === undefined ? state.position : null),
    track: {
      lats: [...lats, ...positions.map(position => position.lat)],
      lons: [...lons, ...positions.map(position => position.lon)],
    },
  };
}

const describeConnection = (state, {serverNowMs, expiresAtMs, mapboxToken}, browserNowMs) => ({
  expiresAtMs,
  mapboxToken,
  // Ages and tapped times must not depend on the follower's clock being right. An event that waited in
  // a weak network or a suspended tab gives too small an offset, so a connection keeps its largest.
  clockOffsetMs: Math.max(
    serverNowMs - browserNowMs,
    state?.connection === 'online' ? state.clockOffsetMs : -Infinity,
  ),
  updatedAtMs: serverNowMs,
  connection: 'online',
});

/** Returns `state` after a `position` event. */
export const applyPositions = (state, update) => ({
  ...state,
  ...applyTrack(state, update),
  race: update.race ?? state.race,
});

/** Returns `state`, which is null at first, after a `snapshot` event received at `browserNowMs`. */
export const applySnapshot = (state, snapshot, browserNowMs) => ({
  ...applyPositions(state ?? {course: snapshot.course}, snapshot),
  ...describeConnection(state, snapshot, browserNowMs),
});

/** An entry's HTTP response and the socket's events can arrive in either order. */
export const applyProgress = (state, {progress, version}) =>
  !progress || version < state.progressVersion
    ? state
    : {...state, progress, progressVersion: version};

/** Like `applySnapshot`, for the `race` event of a race link. */
export function applyRaceUpdate(state, update, browserNowMs) {
  const {role, cursor, progress, share} = update;
  const {plan = state.plan, course = state.course, crewDetails = state?.crewDetails} = update;
  return {
    ...applyProgress(state ?? {}, {progress, version: cursor.version}),
    ...applyTrack(state, share ?? {track: '', positions: [], timing: null}),
    ...describeConnection(state, update, browserNowMs),
    role,
    cursor,
    plan,
    race: plan.race,
    course,
    crewDetails,
  };
}
