import {sumBy} from '../../core/index.js';
import {appendEmptyPoint, measureStepM, startSegment} from '../../track/pointList.js';
import {assertPointCount} from '../fileLimits.js';
import {addLine, addWaypoint, createDocument, parseLabel} from '../trackDocument.js';
import {assertPositionIsAbsent, parseXmlNumber, parseXmlTime} from './xmlValues.js';

// A very long element name must not be copied into the key of each of its children.
const MAX_KEY_LENGTH = 64;
// Older watches also start a new track whenever they lose the signal, so only a real gap breaks the line.
const MIN_TRACK_GAP_M = 100;

function sumLaps(laps) {
  const sumField = (items, name) => sumBy(items, lap => lap[name] || 0);
  const measuredLaps = laps.filter(lap => lap.heartRateBpm > 0 && lap.timerTimeS > 0);
  return {
    startMs: laps[0]?.startMs || undefined,
    distanceM: sumField(laps, 'distanceM'),
    timerTimeS: sumField(laps, 'timerTimeS'),
    averageHeartRateBpm:
      sumBy(measuredLaps, lap => lap.heartRateBpm * lap.timerTimeS) /
        sumField(measuredLaps, 'timerTimeS') || undefined,
  };
}

export function createTcxReader({getLine}) {
  const document = createDocument();
  const lapsByLine = new Map();
  let line = null;
  let lineDepth = Infinity;
  let lap = null;
  let waypoint = null;
  let pointIndex = -1;
  let itemCount = 0;

  function parseDegrees(text, maximum) {
    const degrees = parseXmlNumber(text);
    if (!(Math.abs(degrees) <= maximum)) assertPositionIsAbsent(text, getLine);
    return degrees;
  }

  // Keyed by the path from a child of the activity or course. Extensions reuse some of the local names.
  const textReaders = new Map(
    Object.entries({
      name: text => (line.name = parseLabel(text)),
      // Polar writes its sport here, because TCX has only Running, Biking and Other.
      'training/plan/name': text => /^other$/i.test(line.sport) && (line.sport = parseLabel(text)),
      'creator/name': text => (document.deviceName ??= parseLabel(text)),
      'lap/totaltimeseconds': text => (lap.timerTimeS = parseXmlNumber(text)),
      'lap/distancemeters': text => (lap.distanceM = parseXmlNumber(text)),
      'lap/averageheartratebpm/value': text => (lap.heartRateBpm = parseXmlNumber(text)),
      'coursepoint/name': text => (waypoint.name = parseLabel(text)),
      'coursepoint/notes': text => (waypoint.description = parseLabel(text)),
      'coursepoint/pointtype': text => (waypoint.type = parseLabel(text)?.toLowerCase() ?? null),
      'coursepoint/position/latitudedegrees': text => (waypoint.lat = parseDegrees(text, 90)),
      'coursepoint/position/longitudedegrees': text => (waypoint.lon = parseDegrees(text, 180)),
      'trackpoint/time': text => (line.timesMs[pointIndex] = parseXmlTime(text)),
      'trackpoint/position/latitudedegrees': text =>
        (line.lats[pointIndex] = parseDegrees(text, 90)),
      'trackpoint/position/longitudedegrees': text =>
        (line.lons[pointIndex] = parseDegrees(text, 180)),
      'trackpoint/altitudemeters': text => (line.elevationsM[pointIndex] = parseXmlNumber(text)),
      'trackpoint/distancemeters': text => (line.distancesM[pointIndex] = parseXmlNumber(text)),
      'trackpoint/heartratebpm/value': text =>
        (line.heartRatesBpm[pointIndex] = parseXmlNumber(text)),
    }),
  );
  const keys = [];

  function openLine(name, depth, getAttributes) {
    const sport = parseLabel(getAttributes().Sport);
    line = addLine(document, {isRoute: name === 'course', sport});
    lineDepth = depth;
    lapsByLine.set(line, []);
  }

  function openElement(name, depth, getAttributes) {
    if (depth <= lineDepth) {
      lineDepth = Infinity;
      if (name === 'activity' || name === 'course') openLine(name, depth, getAttributes);
      return undefined;
    }
    const key =
      depth === lineDepth + 1 || name === 'trackpoint' ? name : `${keys[depth - 1]}/${name}`;
    keys[depth] = key.length > MAX_KEY_LENGTH ? '' : key;
    if (key === 'trackpoint') {
      pointIndex = appendEmptyPoint(line);
    } else if (key === 'coursepoint') {
      waypoint = addWaypoint(document, {lat: NaN, lon: NaN});
    } else if (key === 'lap') {
      lap = {startMs: parseXmlTime(getAttributes().StartTime ?? ''), trackCount: 0};
      lapsByLine.get(line).push(lap);
    } else {
      // A lap continues from the one before; a further track within it follows a pause.
      if (key === 'track' || (key === 'lap/track' && lap.trackCount++ > 0)) {
        startSegment(line);
      }
      return textReaders.get(key);
    }
    assertPointCount(++itemCount);
    return undefined;
  }

  function finishDocument() {
    for (const [item, laps] of lapsByLine) {
      item.totals = sumLaps(laps);
      item.segmentStarts = item.segmentStarts.filter(
        index => index === 0 || measureStepM(item, index - 1, index) > MIN_TRACK_GAP_M,
      );
    }
    return document;
  }

  return {openElement, finishDocument};
}
