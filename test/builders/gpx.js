// A point is `{lat, lon, elevationM, timeMs, heartRateBpm}`; the last three are optional.
import {DAY_MS, createRaceProfile} from '@ridgepace/shared';
import {getMeridianLat} from './meridianCourse.js';

export function formatElement(name, value) {
  if (value == null) return '';
  return `<${name}>${String(value).replaceAll('&', '&amp;').replaceAll('<', '&lt;')}</${name}>`;
}

function formatPoint(tagName, {lat, lon, elevationM, timeMs, heartRateBpm, name, type}) {
  const children = [
    formatElement('ele', elevationM?.toFixed(2)),
    formatElement('time', timeMs == null ? null : new Date(timeMs).toISOString()),
    formatElement('name', name),
    formatElement('type', type),
    heartRateBpm &&
      `<extensions><gpxtpx:TrackPointExtension><gpxtpx:hr>${heartRateBpm}</gpxtpx:hr></gpxtpx:TrackPointExtension></extensions>`,
  ];
  return `<${tagName} lat="${lat.toFixed(7)}" lon="${lon.toFixed(7)}">${children.join('')}</${tagName}>\n`;
}

/** GPX text with one track of `points`, or of several `segments`. With `isRoute` it has a route instead. */
export function buildGpx({points, segments = [points], waypoints = [], name, type, isRoute}) {
  const formatPoints = (tagName, items) => items.map(item => formatPoint(tagName, item)).join('');
  const header = formatElement('name', name) + formatElement('type', type);
  const formatSegment = segment => `<trkseg>\n${formatPoints('trkpt', segment)}</trkseg>`;
  const body = isRoute
    ? `<rte>${header}\n${formatPoints('rtept', segments.flat())}</rte>`
    : `<trk>${header}${segments.map(formatSegment).join('')}</trk>`;
  return `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Ridgepace tests" xmlns="http://www.topografix.com/GPX/1/1">
${formatPoints('wpt', waypoints)}${body}
</gpx>
`;
}

function samplePoints({distanceM, stepM = 20, startMs, durationS}, getPoint) {
  const stepCount = Math.max(1, Math.round(distanceM / stepM));
  return Array.from({length: stepCount + 1}, (_, index) => {
    const {lat, lon, elevationM, effortShare = index / stepCount} = getPoint(index / stepCount);
    const timeMs =
      startMs == null ? undefined : Math.round(startMs + effortShare * durationS * 1000);
    return {lat, lon, elevationM, timeMs};
  });
}

/**
 * Points due north from 45° N 6° E over `distanceM`, rising steadily by `elevGainM` from 1,000 m. With
 * `startMs` and `durationS` they are a recording at an even pace.
 */
export function buildLinePoints({elevGainM = 0, ...options}) {
  return samplePoints(options, share => ({
    lat: getMeridianLat(share * options.distanceM),
    lon: 6,
    elevationM: 1000 + share * elevGainM,
  }));
}

/** Points every `stepM` along `course`. With `startMs` and `durationS` they are a recording at an even effort. */
export function buildCoursePoints(course, options) {
  const {getPointAt, distanceM} = createRaceProfile(course, course);
  return samplePoints({distanceM, ...options}, share => getPointAt(share * distanceM));
}

/** GPX text of a 10 km run. Without `daysAgo` its points have no times. */
export function buildRecordingGpx({name, type, daysAgo, ...line}) {
  const startMs = daysAgo && Date.now() - daysAgo * DAY_MS;
  const points = buildLinePoints({distanceM: 10_000, durationS: 3000, startMs, ...line});
  return buildGpx({name, type, points});
}

/** GPX text with a track for each of `tracks`, which are options of `buildGpx`. */
export function buildMultiTrackGpx(tracks) {
  const elements = tracks.map(track => /<trk>.*<\/trk>/s.exec(buildGpx(track))[0]);
  return `<gpx version="1.1">${elements.join('\n')}</gpx>`;
}

/** A recording due north. Each phase is `{durationS, speedMPerS, climbMPerS, intervalS}`. */
export function buildPhasePoints(phases, startMs) {
  const points = [{lat: 45, lon: 6, elevationM: 1000, timeMs: startMs}];
  let northM = 0;
  for (const {durationS, speedMPerS = 0, climbMPerS = 0, intervalS = 5} of phases) {
    for (let elapsedS = 0; elapsedS < durationS; elapsedS += intervalS) {
      const {elevationM, timeMs} = points.at(-1);
      northM += speedMPerS * intervalS;
      points.push({
        lat: getMeridianLat(northM),
        lon: 6,
        elevationM: elevationM + climbMPerS * intervalS,
        timeMs: timeMs + 1000 * intervalS,
      });
    }
  }
  return points;
}
