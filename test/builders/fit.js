// A message is `[globalNumber, {fieldNumber: [type, value]}]`. Points are those of gpx.js, and may also
// have a `distanceM`.

const FIT_EPOCH_MS = Date.UTC(1989, 11, 31);
const BASE_TYPES = {
  enum: {code: 0x00, size: 1, absentValue: 0xff},
  uint8: {code: 0x02, size: 1, absentValue: 0xff},
  uint16: {code: 0x84, size: 2, absentValue: 0xffff},
  sint32: {code: 0x85, size: 4, absentValue: 0x7fffffff},
  uint32: {code: 0x86, size: 4, absentValue: 0xffffffff},
  string: {code: 0x07, size: 16},
};

function encodeValue(type, value, isBigEndian) {
  const {size, absentValue} = BASE_TYPES[type];
  const text = type === 'string' && new TextEncoder().encode(value);
  const integer = Number.isFinite(value) ? Math.round(value) : absentValue;
  return Array.from({length: size}, (_, index) =>
    text ? (text[index] ?? 0) : (integer >>> (8 * (isBigEndian ? size - 1 - index : index))) & 0xff,
  );
}

function computeChecksum(bytes) {
  let checksum = 0;
  for (const byte of bytes) {
    checksum ^= byte;
    for (let bit = 0; bit < 8; bit++) checksum = (checksum >>> 1) ^ (checksum & 1 ? 0xa001 : 0);
  }
  return checksum;
}

/** With `hasCompressedTimes`, consecutive records must be less than 32 s apart. */
export function encodeFit(
  messages,
  {isBigEndian = false, hasDeveloperField, hasCompressedTimes} = {},
) {
  let previousNumber = null;
  let previousDefinition = '';
  const data = messages.flatMap(([number, allFields]) => {
    const isCompressed = hasCompressedTimes && number === 20 && previousNumber === 20;
    const fields = Object.entries(allFields).filter(([key]) => !isCompressed || key !== '253');
    const definition = [
      ...[hasDeveloperField ? 0x60 : 0x40, 0, Number(isBigEndian)],
      ...encodeValue('uint16', number, isBigEndian),
      fields.length,
      ...fields.flatMap(([key, [type]]) => [
        Number(key),
        BASE_TYPES[type].size,
        BASE_TYPES[type].code,
      ]),
      ...(hasDeveloperField ? [1, 0, 3, 0] : []),
    ];
    const isDefined = definition.join() === previousDefinition;
    [previousNumber, previousDefinition] = [number, definition.join()];
    return [
      ...(isDefined ? [] : definition),
      isCompressed ? 0x80 | (allFields[253][1] & 0x1f) : 0,
      ...fields.flatMap(([, [type, value]]) => encodeValue(type, value, isBigEndian)),
      ...(hasDeveloperField ? [0x40, 0x80, 0xff] : []),
    ];
  });
  const header = [
    12,
    0x20,
    0x54,
    0x08,
    ...encodeValue('uint32', data.length),
    0x2e,
    0x46,
    0x49,
    0x54,
  ];
  const content = header.concat(data);
  return Uint8Array.from(content.concat(encodeValue('uint16', computeChecksum(content))));
}

const encodeTime = timeMs => ['uint32', Math.round((timeMs - FIT_EPOCH_MS) / 1000)];
const encodeDegrees = degrees => ['sint32', (degrees * 2 ** 31) / 180];

export const buildFileId = (type, createdAtMs) => [
  0,
  {0: ['enum', type], 1: ['uint16', 1], 4: encodeTime(createdAtMs)},
];

export const buildSport = (sport, subSport) => [12, {0: ['enum', sport], 1: ['enum', subSport]}];

export const buildTimerEvent = (timeMs, isStart) => [
  21,
  {0: ['enum', 0], 1: ['enum', isStart ? 0 : 4], 253: encodeTime(timeMs)},
];

export const buildRecord = ({lat, lon, elevationM, heartRateBpm, distanceM, timeMs}) => [
  20,
  {
    0: encodeDegrees(lat),
    1: encodeDegrees(lon),
    2: ['uint16', (elevationM + 500) * 5],
    3: ['uint8', heartRateBpm],
    5: ['uint32', distanceM * 100],
    253: encodeTime(timeMs),
  },
];

/** A session over the time of `points`. `totals` has the names of a track document's. */
export function buildSession(points, {sport = 1, subSport = 0, ...totals}) {
  const {startMs = points[0].timeMs, elapsedTimeS = (points.at(-1).timeMs - startMs) / 1000} =
    totals;
  return [
    18,
    {
      2: encodeTime(startMs),
      5: ['enum', sport],
      6: ['enum', subSport],
      7: ['uint32', elapsedTimeS * 1000],
      8: ['uint32', (totals.timerTimeS ?? elapsedTimeS) * 1000],
      9: ['uint32', totals.distanceM * 100],
      16: ['uint8', totals.averageHeartRateBpm],
      22: ['uint16', totals.elevGainM],
      23: ['uint16', totals.elevLossM],
    },
  ];
}

/** A FIT activity, by default a run. Without a `distanceM` in `session`, its totals are those of `points`. */
export const buildFitActivity = ({points, sport, subSport, session, ...options}) =>
  encodeFit(
    [
      buildFileId(4, points[0]?.timeMs),
      ...points.map(buildRecord),
      buildSession(points, {sport, subSport, ...session}),
    ],
    options,
  );

/** The `type` of a waypoint is FIT's number for it. */
export const buildFitCourse = ({name, points, waypoints = []}) =>
  encodeFit([
    buildFileId(6),
    [31, {5: ['string', name]}],
    ...points.map(buildRecord),
    ...waypoints.map(waypoint => [
      32,
      {
        2: encodeDegrees(waypoint.lat),
        3: encodeDegrees(waypoint.lon),
        5: ['enum', waypoint.type],
        6: ['string', waypoint.name],
      },
    ]),
  ]);
