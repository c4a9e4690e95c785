import {runSteps} from '../../core/index.js';
import {appendEmptyPoint, createPointList} from '../../track/pointList.js';
import {assertPointCount} from '../fileLimits.js';
import {addLine, addWaypoint, createDocument, parseLabel} from '../trackDocument.js';
import {decodeFitMessagesInSteps} from './decodeFitMessages.js';
import {
  COURSE_POINT_TYPES,
  DEGREES_PER_SEMICIRCLE,
  FILE_TYPES,
  MANUFACTURER_NAMES,
  convertAltitude,
  convertTime,
} from './fitProfile.js';
import {addSessionLinesInSteps} from './fitSessions.js';

/** Some watches spread the values of one second over several records, which become one point. */
function appendRecord(points, record) {
  const timeMs = convertTime(record.timestamp);
  const lat = record.lat * DEGREES_PER_SEMICIRCLE;
  const hasPosition = lat >= -90 && lat <= 90 && record.lon !== undefined;
  let index = points.lats.length - 1;
  if (
    index < 0 ||
    timeMs !== points.timesMs[index] ||
    (hasPosition && !Number.isNaN(points.lats[index]))
  ) {
    index = appendEmptyPoint(points);
    assertPointCount(index + 1);
    points.timesMs[index] = timeMs;
  }
  if (hasPosition) {
    points.lats[index] = lat;
    points.lons[index] = record.lon * DEGREES_PER_SEMICIRCLE;
  }
  const altitude = record.enhancedAltitude ?? record.altitude;
  if (altitude !== undefined) points.elevationsM[index] = convertAltitude(altitude);
  if (record.distanceCm !== undefined) points.distancesM[index] = record.distanceCm / 100;
  if (record.heartRateBpm !== undefined) points.heartRatesBpm[index] = record.heartRateBpm;
}

export function* readFitInSteps(bytes) {
  const points = createPointList();
  const messages = {fileId: [], sport: [], session: [], event: [], course: [], coursePoint: []};
  let messageCount = 0;
  const isIntact = yield* decodeFitMessagesInSteps(bytes, (name, message) => {
    if (name === 'record') return appendRecord(points, message);
    assertPointCount(++messageCount);
    return messages[name].push(message);
  });

  const {type = FILE_TYPES.activity, manufacturer, productName} = messages.fileId[0] ?? {};
  const document = {
    ...createDocument(),
    name: parseLabel(messages.course[0]?.name),
    deviceName: parseLabel(productName) ?? MANUFACTURER_NAMES[manufacturer] ?? null,
    isPartial: !isIntact,
  };
  if (type === FILE_TYPES.activity) yield* addSessionLinesInSteps(document, points, messages);
  else if (type === FILE_TYPES.course) addLine(document, {...points, isRoute: true});
  else document.isOtherData = true;

  for (const coursePoint of messages.coursePoint) {
    addWaypoint(document, {
      name: parseLabel(coursePoint.name),
      type: COURSE_POINT_TYPES[coursePoint.type] ?? null,
      lat: coursePoint.lat * DEGREES_PER_SEMICIRCLE,
      lon: coursePoint.lon * DEGREES_PER_SEMICIRCLE,
    });
  }
  return document;
}

/** `{isActivity, createdAtMs}` from the first bytes of a FIT file, or null if they hold no file id. */
export function peekFitFile(headBytes) {
  let fileId = null;
  runSteps(
    decodeFitMessagesInSteps(headBytes, (name, message) => {
      if (name === 'fileId') fileId ??= message;
    }),
  );
  if (fileId === null) return null;
  const {type = FILE_TYPES.activity, createdAt} = fileId;
  return {isActivity: type === FILE_TYPES.activity, createdAtMs: convertTime(createdAt) || null};
}
