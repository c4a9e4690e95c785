import {FitBaseType, FitEncoder} from 'fit-file-parser/encoder';
import {clampNumber} from '../core/index.js';
import {hasOwnSupplies} from '../nutrition/bags.js';
import {buildWatchLine} from './watchLine.js';

const RECORDS_PER_STEP = 128;
// Many watches cut a name after this many bytes.
const MAX_POINT_NAME_BYTES = 15;
const MAX_COURSE_NAME_BYTES = 127;
const MIN_SHORTENED_NAME_LENGTH = 5;

const ENUM = {size: 1, baseType: FitBaseType.Enum, convert: Number};
const UINT16 = {size: 2, baseType: FitBaseType.Uint16, convert: Math.round};
const createUint32 = convert => ({size: 4, baseType: FitBaseType.Uint32, convert});
const TIME = createUint32(timeMs => FitEncoder.toFitTimestamp(new Date(timeMs)));
const DISTANCE = createUint32(distanceM => Math.round(distanceM * 100));
const DURATION = createUint32(durationS => Math.round(durationS * 1000));
const ALTITUDE = {
  ...UINT16,
  convert: elevationM => clampNumber(Math.round((elevationM + 500) * 5), 0, 0xfffe),
};
// 180° overflows to the equivalent -180°.
const DEGREES = {
  size: 4,
  baseType: FitBaseType.Sint32,
  convert: degrees => Math.round((degrees * 2 ** 31) / 180) | 0,
};
const TEXT = {baseType: FitBaseType.String, convert: FitEncoder.string};

// `[global message number, fields]`, each field as `[name, field number, type]`.
const MESSAGES = {
  fileId: [
    0,
    [
      ['type', 0, ENUM],
      ['manufacturer', 1, UINT16],
      ['product', 2, UINT16],
      ['timeMs', 4, TIME],
    ],
  ],
  course: [
    31,
    [
      ['sport', 4, ENUM],
      ['name', 5, TEXT],
    ],
  ],
  lap: [
    19,
    [
      ['endMs', 253, TIME],
      ['startMs', 2, TIME],
      ['startLat', 3, DEGREES],
      ['startLon', 4, DEGREES],
      ['endLat', 5, DEGREES],
      ['endLon', 6, DEGREES],
      ['finishS', 7, DURATION],
      ['finishS', 8, DURATION],
      ['distanceM', 9, DISTANCE],
      ['elevGainM', 21, UINT16],
      ['elevLossM', 22, UINT16],
    ],
  ],
  event: [
    21,
    [
      ['timeMs', 253, TIME],
      ['event', 0, ENUM],
      ['type', 1, ENUM],
    ],
  ],
  record: [
    20,
    [
      ['timeMs', 253, TIME],
      ['lat', 0, DEGREES],
      ['lon', 1, DEGREES],
      ['elevationM', 2, ALTITUDE],
      ['distanceM', 5, DISTANCE],
    ],
  ],
  coursePoint: [
    32,
    [
      ['index', 254, UINT16],
      ['timeMs', 1, TIME],
      ['lat', 2, DEGREES],
      ['lon', 3, DEGREES],
      ['distanceM', 4, DISTANCE],
      ['type', 5, ENUM],
      ['name', 6, TEXT],
    ],
  ],
};
const COURSE_FILE_ID = {type: 6, manufacturer: 255, product: 0};
const RUNNING_SPORT = 1;
const TIMER_START = {event: 0, type: 0};
const TIMER_STOP = {event: 0, type: 9};
const POINT_TYPES = {generic: 0, water: 3, food: 4};

const countBytes = text => new TextEncoder().encode(text).length;

/** The start of `name` that fits in `maxBytes` of UTF-8, ending with a whole word if that leaves enough. */
function shortenName(name, maxBytes) {
  const characters = Array.from(name.normalize('NFC'));
  let nextCharacter = null;
  while (countBytes(characters.join('')) > maxBytes) nextCharacter = characters.pop();
  const prefix = characters.join('');
  if (nextCharacter === null) return prefix;
  const words = (prefix + nextCharacter).match(/^(.*[^\s,(/-])[\s,(/-]/)?.[1];
  return words?.length >= MIN_SHORTENED_NAME_LENGTH ? words : prefix.trimEnd();
}

function getPointType(checkpoint) {
  if (checkpoint && hasOwnSupplies(checkpoint)) return POINT_TYPES.food;
  return checkpoint?.hasWater ? POINT_TYPES.water : POINT_TYPES.generic;
}

const locateLegEnd = ({lat, lon, elevationM, toM}) => ({lat, lon, elevationM, distanceM: toM});

/** The line in race distances, with a point at each arrival and departure, at strictly rising times. */
function listTimedPoints({race, course, schedule, plan: {legs, startMs}}) {
  const {lats, lons, elevationsM, distancesM} = buildWatchLine(course);
  const distanceScale = race.distanceM / course.distanceM;
  const points = [];
  function addPoint(point, elapsedS) {
    const timeMs = startMs + Math.round(elapsedS) * 1000;
    if (points.length === 0 || timeMs > points.at(-1).timeMs) points.push({...point, timeMs});
  }

  let index = 0;
  for (const leg of legs) {
    for (; distancesM[index] * distanceScale < leg.toM; index++) {
      const distanceM = distancesM[index] * distanceScale;
      const elapsedS = Math.round(schedule.getElapsedS(distanceM));
      const point = {lat: lats[index], lon: lons[index], elevationM: elevationsM[index], distanceM};
      if (elapsedS < leg.arrivalS) addPoint(point, elapsedS);
    }
    addPoint(locateLegEnd(leg), leg.arrivalS);
    addPoint(locateLegEnd(leg), leg.departureS);
  }
  return points;
}

/**
 * Returns the bytes of a FIT course that is timed by `schedule`, the target of `plan`. Each leg ends
 * at a course point, whose name is shortened so that `formatArrival(leg)` fits after it.
 */
export function* buildWatchFitInSteps({
  race,
  course,
  schedule,
  plan,
  nowMs,
  finishName,
  formatArrival,
}) {
  const encoder = new FitEncoder();
  function writeMessage([messageNumber, fields], values) {
    encoder.writeMessage(
      messageNumber,
      fields.map(([name, number, {size, baseType, convert}]) => {
        const value = convert(values[name]);
        return {number, size: size ?? value.length, baseType, value};
      }),
    );
  }

  const {legs, startMs, finishS} = plan;
  const points = listTimedPoints({race, course, schedule, plan});
  const [start, end] = [points[0], points.at(-1)];
  // A watch tells courses apart by their creation time.
  writeMessage(MESSAGES.fileId, {...COURSE_FILE_ID, timeMs: nowMs});
  writeMessage(MESSAGES.course, {
    sport: RUNNING_SPORT,
    name: shortenName(race.name, MAX_COURSE_NAME_BYTES),
  });
  writeMessage(MESSAGES.lap, {
    ...race,
    elevLossM: race.elevLossM ?? race.elevGainM,
    startMs,
    endMs: end.timeMs,
    startLat: start.lat,
    startLon: start.lon,
    endLat: end.lat,
    endLon: end.lon,
    finishS,
  });
  writeMessage(MESSAGES.event, {...TIMER_START, timeMs: startMs});
  for (let index = 0; index < points.length; index++) {
    if (index % RECORDS_PER_STEP === 0) yield index / points.length;
    writeMessage(MESSAGES.record, points[index]);
  }
  legs.forEach((leg, index) => {
    const suffix = ` ${formatArrival(leg)}`;
    const name = shortenName(
      leg.checkpoint?.name ?? finishName,
      MAX_POINT_NAME_BYTES - countBytes(suffix),
    );
    writeMessage(MESSAGES.coursePoint, {
      ...locateLegEnd(leg),
      index,
      timeMs: startMs + leg.arrivalS * 1000,
      type: getPointType(leg.checkpoint),
      name: name + suffix,
    });
  });
  writeMessage(MESSAGES.event, {...TIMER_STOP, timeMs: end.timeMs});
  yield 1;
  return encoder.close();
}
