// The part of the FIT profile that the app reads.

export const TIMESTAMP_FIELD_NUMBER = 253;

/** By global message number: the message's name, and the names of its fields by field number. */
export const MESSAGE_TYPES = {
  0: {name: 'fileId', fields: {0: 'type', 1: 'manufacturer', 4: 'createdAt', 8: 'productName'}},
  12: {name: 'sport', fields: {0: 'sport', 1: 'subSport'}},
  18: {
    name: 'session',
    fields: {
      2: 'startTime',
      5: 'sport',
      6: 'subSport',
      7: 'elapsedMs',
      8: 'timerMs',
      9: 'distanceCm',
      16: 'heartRateBpm',
      22: 'gainM',
      23: 'lossM',
    },
  },
  20: {
    name: 'record',
    fields: {
      0: 'lat',
      1: 'lon',
      2: 'altitude',
      3: 'heartRateBpm',
      5: 'distanceCm',
      78: 'enhancedAltitude',
    },
  },
  21: {name: 'event', fields: {0: 'event', 1: 'eventType'}},
  31: {name: 'course', fields: {5: 'name'}},
  32: {name: 'coursePoint', fields: {2: 'lat', 3: 'lon', 5: 'type', 6: 'name'}},
};
export const STRING_FIELD_NAMES = ['name', 'productName'];

export const FILE_TYPES = {activity: 4, course: 6};
export const TIMER_EVENT = 0;
export const START_EVENT_TYPE = 0;
export const STOP_EVENT_TYPES = [1, 4, 8, 9];

export const MANUFACTURER_NAMES = {
  1: 'Garmin',
  23: 'Suunto',
  32: 'Wahoo',
  123: 'Polar',
  294: 'COROS',
};

export const COURSE_POINT_TYPES = {
  1: 'summit',
  2: 'valley',
  3: 'water',
  4: 'food',
  5: 'danger',
  9: 'first aid',
  28: 'aid station',
  29: 'rest area',
  35: 'checkpoint',
};

const SPORTS = {
  generic: 0,
  running: 1,
  fitnessEquipment: 4,
  mountaineering: 16,
  hiking: 17,
  multisport: 18,
};
const SUB_SPORTS = {treadmill: 1, trail: 3, indoorRunning: 45, virtual: 58};
const INDOOR_SUB_SPORTS = [SUB_SPORTS.treadmill, SUB_SPORTS.indoorRunning];

/** The sport in the words that GPX files use, or null if the message leaves it open. */
export function describeSport({sport = SPORTS.generic, subSport} = {}) {
  if (sport === SPORTS.generic || sport === SPORTS.multisport) return null;
  if (sport === SPORTS.hiking || sport === SPORTS.mountaineering) return 'hiking';
  const isIndoor = INDOOR_SUB_SPORTS.includes(subSport);
  if (sport !== SPORTS.running && !(sport === SPORTS.fitnessEquipment && isIndoor))
    return 'other sport';
  if (isIndoor || subSport === SUB_SPORTS.virtual) return 'indoor running';
  return subSport === SUB_SPORTS.trail ? 'trail running' : 'running';
}

const EPOCH_MS = Date.UTC(1989, 11, 31);

// An absent field is undefined, which these conversions turn into NaN.
export const DEGREES_PER_SEMICIRCLE = 180 / 2 ** 31;
export const convertTime = seconds => EPOCH_MS + 1000 * seconds;
export const convertAltitude = value => value / 5 - 500;
