// Points are those of fit.js.
import {formatElement} from './gpx.js';

const formatTime = timeMs => (timeMs == null ? null : new Date(timeMs).toISOString());

const formatPosition = ({lat, lon}) =>
  lat == null
    ? ''
    : `<Position>${formatElement('LatitudeDegrees', lat.toFixed(7))}${formatElement('LongitudeDegrees', lon.toFixed(7))}</Position>`;

function formatTrackPoint(point) {
  const children = [
    formatElement('Time', formatTime(point.timeMs)),
    formatPosition(point),
    formatElement('AltitudeMeters', point.elevationM?.toFixed(2)),
    formatElement('DistanceMeters', point.distanceM),
    point.heartRateBpm && `<HeartRateBpm><Value>${point.heartRateBpm}</Value></HeartRateBpm>`,
  ];
  return `<Trackpoint>${children.join('')}</Trackpoint>\n`;
}

const formatTrack = points => `<Track>\n${points.map(formatTrackPoint).join('')}</Track>`;

const formatDocument = body => `<?xml version="1.0" encoding="UTF-8"?>
<TrainingCenterDatabase xmlns="http://www.garmin.com/xmlschemas/TrainingCenterDatabase/v2">${body}</TrainingCenterDatabase>`;

function formatLap({points, segments = [points], distanceM, timerTimeS}) {
  const totals =
    formatElement('TotalTimeSeconds', timerTimeS) + formatElement('DistanceMeters', distanceM);
  return `<Lap StartTime="${formatTime(segments[0][0].timeMs)}">${totals}${segments.map(formatTrack).join('')}</Lap>`;
}

const formatActivity = ({sport = 'Running', laps, ...lap}) =>
  `<Activity Sport="${sport}">${(laps ?? [lap]).map(formatLap).join('')}</Activity>`;

/** TCX text. An activity has a `sport` and `laps`, or is one lap: `{points or segments, distanceM, timerTimeS}`. */
export const buildTcx = (...activities) =>
  formatDocument(`<Activities>${activities.map(formatActivity).join('')}</Activities>`);

export function buildTcxCourse({name, points, waypoints}) {
  const coursePoints = waypoints.map(
    waypoint =>
      `<CoursePoint>${formatElement('Name', waypoint.name)}${formatPosition(waypoint)}${formatElement('PointType', waypoint.type)}</CoursePoint>`,
  );
  return formatDocument(
    `<Courses><Course>${formatElement('Name', name)}${formatTrack(points)}${coursePoints.join('')}</Course></Courses>`,
  );
}
