import {CodedError} from '../../../CodedError.js';
import {MIN_ACTIVITY_DATE} from '../../../schemas/activities.js';
import {DAY_MS} from '../../core/index.js';

export const MIN_START_MS = Date.parse(MIN_ACTIVITY_DATE);
// GPS transmits the week as a 10-bit number, so a receiver with old firmware is this far behind.
export const WEEK_ROLLOVER_MS = 1024 * 7 * DAY_MS;
const FIRST_ROLLOVER_MS = Date.UTC(1999, 7, 22);

const shiftTrack = (track, shiftMs) => ({
  ...track,
  timesMs: track.timesMs.map(timeMs => timeMs + shiftMs),
  omittedParts: track.omittedParts.map(part => ({
    ...part,
    points: shiftTrack(part.points, shiftMs),
  })),
});

/** A parsed `activity` with its track, moved in time to begin at `startAt`. */
export function moveActivityStart(activity, startAt) {
  const {fields, track} = activity;
  return {
    ...activity,
    fields: {...fields, startAt},
    track: track && shiftTrack(track, Date.parse(startAt) - Date.parse(fields.startAt)),
    correctedStartAt: null,
  };
}

/**
 * Adds `correctedStartAt` to `activity`, or applies it if the file's own date is impossible. Throws for
 * an unset clock, and for the times that route planners invent for the day of a future race.
 */
export function checkActivityDate(activity, nowMs) {
  const {startAt} = activity.fields;
  const startMs = Date.parse(startAt);
  const isPlausible = timeMs => timeMs >= MIN_START_MS && timeMs <= nowMs + DAY_MS;
  const correctedMs = startMs + WEEK_ROLLOVER_MS;
  const correctedStartAt =
    startMs >= FIRST_ROLLOVER_MS && isPlausible(correctedMs)
      ? new Date(correctedMs).toISOString()
      : null;
  if (isPlausible(startMs)) return {...activity, correctedStartAt};
  if (correctedStartAt) return moveActivityStart(activity, correctedStartAt);
  throw new CodedError('recordingDateImplausible', `startAt ${startAt} is out of range.`, {
    date: startAt.slice(0, 10),
  });
}
