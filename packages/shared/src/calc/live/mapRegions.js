import {METRES_PER_DEGREE, RADIANS_PER_DEGREE, clampNumber} from '../core/index.js';
import {createRaceProfile, sampleRaceProfile} from '../course/raceProfile.js';

const SAMPLE_SPACING_M = 500;
// 2 km beside the line, wherever it runs between two samples.
const MARGIN_DEGREES = (2000 + SAMPLE_SPACING_M / 2) / METRES_PER_DEGREE;
const MAX_SPAN_DEGREES = 0.25;
// The limit of the Web Mercator projection.
const MAX_LAT = 85;

function extendBox(box, {lat, lon}) {
  return {
    south: Math.min(box?.south ?? lat, lat),
    north: Math.max(box?.north ?? lat, lat),
    west: Math.min(box?.west ?? lon, lon),
    east: Math.max(box?.east ?? lon, lon),
  };
}

function addMargin(box) {
  const south = clampNumber(box.south - MARGIN_DEGREES, -MAX_LAT, MAX_LAT);
  const north = clampNumber(box.north + MARGIN_DEGREES, -MAX_LAT, MAX_LAT);
  const lonMargin = MARGIN_DEGREES / Math.cos(Math.max(north, -south) * RADIANS_PER_DEGREE);
  return {
    south,
    north,
    west: Math.max(-180, box.west - lonMargin),
    east: Math.min(180, box.east + lonMargin),
  };
}

/** Boxes `{south, north, west, east}` that cover a corridor along `course`. None crosses the antimeridian. */
export function listMapRegions(course) {
  const stepCount = Math.ceil(course.distanceM / SAMPLE_SPACING_M);
  const boxes = [];
  for (const point of sampleRaceProfile(createRaceProfile(course, course), stepCount)) {
    const box = extendBox(boxes.at(-1), point);
    if (Math.max(box.north - box.south, box.east - box.west) > MAX_SPAN_DEGREES)
      boxes.push(extendBox(null, point));
    else boxes.splice(-1, 1, box);
  }
  return boxes.map(addMargin);
}
