import {DAY_MS, MINUTE_MS} from '@ridgepace/shared';

// The window covers travel before the race and the longest multi-day finish.
const DAYS_BEFORE_RACE = 7;
const DAYS_AFTER_RACE = 21;

// One per IANA zone. Each holds native memory, for which the garbage collector does not run.
const formatsByTimeZone = new Map();
let finderPromise;

/** `geo-tz/all` does not merge equivalent zones. */
async function loadFinder() {
  const {find, setCache} = await import('geo-tz/all');
  // The default cache keeps every decoded boundary tile, over 1.5 GB. Reading one takes under 1 ms.
  setCache({store: {get() {}, set() {}}});
  return find;
}

export async function findTimeZone(lat, lon) {
  const find = await (finderPromise ??= loadFinder());
  return find(lat, lon)[0];
}

function createOffsetReader(timeZone) {
  const format =
    formatsByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en', {timeZone, timeZoneName: 'longOffset'});
  formatsByTimeZone.set(timeZone, format);
  return function readOffsetMinutes(timeMs) {
    const [, sign, hours, minutes] = format.format(timeMs).match(/GMT(?:(.)(\d\d):(\d\d))?/);
    return sign ? (sign === '+' ? 1 : -1) * (hours * 60 + Number(minutes)) : 0;
  };
}

/** Binary search for the first minute after `fromMs` that has the offset of `toMs`. */
function findTransitionMs(readOffsetMinutes, fromMs, toMs) {
  const offsetMinutes = readOffsetMinutes(toMs);
  while (toMs - fromMs > MINUTE_MS) {
    const middleMs = Math.floor((fromMs + toMs) / 2 / MINUTE_MS) * MINUTE_MS;
    if (readOffsetMinutes(middleMs) === offsetMinutes) toMs = middleMs;
    else fromMs = middleMs;
  }
  return toMs;
}

export function listUtcOffsets(timeZone, date) {
  const readOffsetMinutes = createOffsetReader(timeZone);
  const startMs = Date.parse(date) - DAYS_BEFORE_RACE * DAY_MS;
  const utcOffsets = [{fromMs: startMs, offsetMinutes: readOffsetMinutes(startMs)}];
  for (let dayIndex = 1; dayIndex <= DAYS_BEFORE_RACE + DAYS_AFTER_RACE; dayIndex++) {
    const timeMs = startMs + dayIndex * DAY_MS;
    const offsetMinutes = readOffsetMinutes(timeMs);
    if (offsetMinutes === utcOffsets.at(-1).offsetMinutes) continue;
    const fromMs = findTransitionMs(readOffsetMinutes, timeMs - DAY_MS, timeMs);
    utcOffsets.push({fromMs, offsetMinutes});
  }
  return utcOffsets;
}

export async function resolveTimeZone({lat, lon, date}) {
  const timeZone = await findTimeZone(lat, lon);
  return {timeZone, utcOffsets: listUtcOffsets(timeZone, date)};
}
