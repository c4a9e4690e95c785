// Builds all that followers see. No training figure, reference activity or prediction is part of it.
import {
  SHARE_LIMITS,
  SHARE_POSITION_INTERVAL_MS,
  buildLine,
  createRaceProfile,
  encodeLine,
  getLocalOffsetMinutes,
  sampleRaceProfile,
  sharedInstantSchema,
  sharedPositionSchema,
  thinTrackToCount,
} from '@ridgepace/shared';

const LINE_SPACING_M = 15;
// The line is most of what a join costs the server and a follower's data plan.
const MAX_COURSE_POINT_COUNT = 2500;
const ELEVATION_SPACING_M = 100;
// Fixes are not exactly 5 s apart; without a tolerance the interval would often be 20 s.
const INTERVAL_TOLERANCE_MS = 500;

function sampleProfile(profile, spacingM, maxCount) {
  return sampleRaceProfile(
    profile,
    Math.min(maxCount - 1, Math.ceil(profile.distanceM / spacingM)),
  );
}

export function buildSharedCourse(race, course) {
  if (!course) return null;
  const profile = createRaceProfile(race, course);
  const linePoints = sampleProfile(profile, LINE_SPACING_M, MAX_COURSE_POINT_COUNT);
  return {
    line: encodeLine(buildLine(linePoints)),
    elevationsM: sampleProfile(profile, ELEVATION_SPACING_M, SHARE_LIMITS.maxElevationCount).map(
      point => Math.round(point.elevationM),
    ),
  };
}

/** A race without a resolved time zone uses the phone's UTC offset at `nowMs`. */
export function buildSharedRace({race, checkpoints, units, nowMs}) {
  return {
    name: race.name,
    distanceM: race.distanceM,
    elevGainM: race.elevGainM,
    units,
    utcOffsets: race.utcOffsets ?? [{fromMs: 0, offsetMinutes: getLocalOffsetMinutes(nowMs)}],
    checkpoints: checkpoints
      .slice(0, SHARE_LIMITS.maxCheckpointCount)
      .map(({name, distanceM}) => ({name, distanceM: Math.round(distanceM)})),
  };
}

/** The next position of `share`, or null when `update` predates it, is not yet due or is invalid. */
export function buildSharedPosition(share, {timeMs, lat, lon, progressM, isCorrection}) {
  const minIntervalMs = SHARE_POSITION_INTERVAL_MS - INTERVAL_TOLERANCE_MS;
  // Indoors no further fix may come, so a correction repeats the last one at once.
  const isDue =
    isCorrection || share.lastTimeMs === null || timeMs - share.lastTimeMs >= minIntervalMs;
  if (!isDue || timeMs < share.sharedFromMs) return null;
  const position = {
    sequence: share.lastSequence + 1,
    timeMs: Math.round(timeMs),
    lat,
    lon,
    progressM: Math.max(0, Math.round(progressM)),
  };
  return sharedPositionSchema.safeParse(position).data ?? null;
}

/** Each `{fromMs, toMs}` up to `endMs` during which `share`, or a link that it replaced, was on. */
export function listSharedPeriods(share, endMs) {
  const {earlierPeriods = [], firstSharedMs, expiresAtMs, lastTimeMs} = share;
  const toMs = Math.min(endMs, Math.max(expiresAtMs, lastTimeMs));
  return [...earlierPeriods, {fromMs: firstSharedMs, toMs}];
}

const isInPeriods = (periods, timeMs) =>
  periods.some(({fromMs, toMs}) => timeMs >= fromMs && timeMs < toMs);

/** The polyline of the recorded `points` within `periods`, or undefined without one. */
export function buildSharedTrack(points, periods) {
  const sharedPoints = thinTrackToCount(
    points.filter(point => isInPeriods(periods, point.timeMs)),
    SHARE_LIMITS.maxLinePointCount,
  );
  return sharedPoints.length > 1 ? encodeLine(buildLine(sharedPoints)) : undefined;
}

/** A checkpoint time from when sharing was off is a position, so it is withheld. */
export function buildSharedTiming({firstSharedMs, earlierPeriods = []}, sharedRace, timing) {
  const convertToInstant = timeMs =>
    sharedInstantSchema.safeParse(Math.round(timeMs ?? NaN)).data ?? null;
  return {
    startMs: convertToInstant(timing.startMs),
    projectedFinishMs: convertToInstant(timing.projectedFinishMs),
    finishedMs: convertToInstant(timing.finishedMs),
    effortShare: timing.effortShare >= 0 ? Math.min(1, timing.effortShare) : null,
    checkpointTimesMs: sharedRace.checkpoints.map((_, index) => {
      const timeMs = timing.checkpointTimesMs?.[index];
      const isShared = timeMs >= firstSharedMs || isInPeriods(earlierPeriods, timeMs);
      return isShared ? convertToInstant(timeMs) : null;
    }),
  };
}
