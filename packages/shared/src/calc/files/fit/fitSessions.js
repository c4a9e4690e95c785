// In FIT, a "session" is the summary of one sport within an activity file.
import {MINUTE_MS, POINTS_PER_STEP, findFloorIndex} from '../../core/index.js';
import {selectSegmentsInSteps} from '../../track/pointList.js';
import {addLine} from '../trackDocument.js';
import {
  START_EVENT_TYPE,
  STOP_EVENT_TYPES,
  TIMER_EVENT,
  convertTime,
  describeSport,
} from './fitProfile.js';

// A watch that counts more than this during a pause has record times that leave its pauses out.
const MAX_PAUSED_DISTANCE_M = 10;

/** The periods between a stop of the timer and its next start, as `{fromMs, toMs}`. */
function listPauses(events) {
  const pauses = [];
  let fromMs = null;
  for (const {event, eventType, timestamp} of events) {
    if (event !== TIMER_EVENT) continue;
    const timeMs = convertTime(timestamp);
    if (STOP_EVENT_TYPES.includes(eventType)) fromMs ??= timeMs;
    if (eventType !== START_EVENT_TYPE) continue;
    if (fromMs !== null && timeMs > fromMs) pauses.push({fromMs, toMs: timeMs});
    fromMs = null;
  }
  return pauses.sort((left, right) => left.fromMs - right.fromMs);
}

/** Splits the point `indexes` into the segments between `pauses`, without the points recorded in them. */
function splitAtPauses({timesMs, distancesM}, indexes, pauses) {
  const segments = [];
  let segmentStart = 0;
  let listIndex = 0;
  for (const {fromMs, toMs} of pauses) {
    while (timesMs[indexes[listIndex]] <= fromMs) listIndex++;
    if (listIndex >= indexes.length) break;
    const pauseStart = listIndex;
    while (timesMs[indexes[listIndex]] < toMs) listIndex++;
    const pausedM = distancesM[indexes[listIndex - 1]] - distancesM[indexes[pauseStart]];
    if (listIndex === segmentStart || pausedM > MAX_PAUSED_DISTANCE_M) continue;
    segments.push(indexes.slice(segmentStart, pauseStart));
    segmentStart = listIndex;
  }
  return [...segments, indexes.slice(segmentStart)];
}

function convertSession(session) {
  return {
    sport: describeSport(session),
    totals: {
      startMs: convertTime(session.startTime) || undefined,
      distanceM: session.distanceCm / 100 || undefined,
      timerTimeS: session.timerMs / 1000 || undefined,
      elapsedTimeS: session.elapsedMs / 1000 || undefined,
      elevGainM: session.gainM,
      elevLossM: session.lossM,
      averageHeartRateBpm: session.heartRateBpm,
    },
  };
}

/** The sessions in order of time. A watch writes each at its end, so a file that is cut off lacks the last. */
function listSessions(messages, lastTimeMs, isPartial) {
  const lastSport = messages.sport.at(-1);
  const sessionsByStart = new Map(messages.session.map(session => [session.startTime, session]));
  const sessions = [...sessionsByStart.values()]
    .map(session => convertSession({...(session.sport === undefined && lastSport), ...session}))
    .sort((left, right) => left.totals.startMs - right.totals.startMs);
  const {startMs, elapsedTimeS} = sessions.at(-1)?.totals ?? {};
  const endMs = startMs + 1000 * elapsedTimeS;
  if (
    sessions.length === 0 ||
    (isPartial && lastTimeMs > endMs + MINUTE_MS && messages.sport.length > sessions.length)
  ) {
    sessions.push({sport: describeSport(lastSport), totals: {startMs: endMs || undefined}});
  }
  return sessions;
}

/** Adds a line per session to `document`. A session may precede or follow its records, so times assign them. */
export function* addSessionLinesInSteps(document, points, messages) {
  const {timesMs} = points;
  const lines = listSessions(messages, timesMs.at(-1), document.isPartial).map(session =>
    addLine(document, session),
  );
  const startsMs = lines.map(line => line.totals.startMs);
  const indexLists = lines.map(() => []);
  for (let index = 0; index < timesMs.length; index++) {
    if (index % POINTS_PER_STEP === 0) yield;
    if (Number.isNaN(timesMs[index])) continue;
    indexLists[lines.length > 1 ? findFloorIndex(startsMs, timesMs[index]) : 0].push(index);
  }
  const pauses = listPauses(messages.event);
  const pauseStartsMs = pauses.map(pause => pause.fromMs);
  for (const [lineIndex, indexes] of indexLists.entries()) {
    if (indexes.length === 0) continue;
    const findPauseIndex = index => findFloorIndex(pauseStartsMs, timesMs[index]);
    const linePauses = pauses.slice(findPauseIndex(indexes[0]), findPauseIndex(indexes.at(-1)) + 1);
    const segments = splitAtPauses(points, indexes, linePauses);
    Object.assign(lines[lineIndex], yield* selectSegmentsInSteps(points, segments));
  }
}
