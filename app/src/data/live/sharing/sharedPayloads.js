// Builds all that followers see. No training figure, reference activity or prediction is part of it.
import {
  SHARE_LIMITS,
  SHARE_POSITION_INTERVAL_MS,
  buildLine,
  createRaceProfile,
  encodeLine,
  sampleRaceProfile,
  sharedInstantSchema,
  sharedPositionSchema,
} from '@ridgepace/shared';

const LINE_SPACING_M = 15;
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
  const linePoints = sampleProfile(profile, LINE_SPACING_M, SHARE_LIMITS.maxLinePointCount);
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
    utcOffsets: race.utcOffsets ?? [
      {fromMs: 0, offsetMinutes: -new Date(nowMs).getTimezoneOffset()},
    ],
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

/** A checkpoint time from before `firstSharedMs` is an earlier position, so it is withheld. */
export function buildSharedTiming({firstSharedMs}, sharedRace, timing) {
  const convertToInstant = timeMs =>
    sharedInstantSchema.safeParse(Math.round(timeMs ?? NaN)).data ?? null;
  return {
    startMs: convertToInstant(timing.startMs),
    projectedFinishMs: convertToInstant(timing.projectedFinishMs),
    finishedMs: convertToInstant(timing.finishedMs),
    checkpointTimesMs: sharedRace.checkpoints.map((_, index) => {
      const timeMs = timing.checkpointTimesMs?.[index];
      return timeMs >= firstSharedMs ? convertToInstant(timeMs) : null;
    }),
  };
}
