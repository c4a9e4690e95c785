const STRAVA_HEADERS = [
  ...['Activity ID', 'Activity Date', 'Activity Name', 'Activity Type', 'Activity Description'],
  ...['Elapsed Time', 'Distance', 'Max Heart Rate', 'Relative Effort', 'Commute', 'Note', 'Gear'],
  ...['Filename', 'Athlete Weight', 'Bike Weight', 'Elapsed Time', 'Moving Time', 'Distance'],
  ...['Max Speed', 'Average Speed', 'Elevation Gain', 'Elevation Loss'],
  ...Array(8).fill('Unused'),
  ...['Max Heart Rate', 'Average Heart Rate'],
];

const quoteCell = (value = '') => `"${String(value).replaceAll('"', '""')}"`;

/**
 * Strava's `activities.csv`. An activity has `startMs` or the text `date`. With `isTranslated`, the headers
 * are in a language that the app does not know.
 */
export function buildStravaList(activities, {isTranslated = false} = {}) {
  const headers = STRAVA_HEADERS.map(header =>
    isTranslated ? [...header].reverse().join('') : header,
  );
  const rows = activities.map((activity, index) => {
    const {startMs, name = 'Run', type = 'Run', fileName, heartRateBpm} = activity;
    const {distanceM = 10_000, movingTimeS = 3000, elevGainM = 50} = activity;
    const {date = new Date(startMs).toISOString(), elapsedTimeS = movingTimeS} = activity;
    return [
      ...[9_000_000 + index, date, name, type, 'Cold,\nthen sun', elapsedTimeS, '6,21'],
      ...[...Array(5), fileName, '', '', elapsedTimeS, movingTimeS, distanceM],
      ...['', '', elevGainM, elevGainM, ...Array(9), heartRateBpm],
    ];
  });
  return [headers, ...rows].map(cells => cells.map(cell => quoteCell(cell)).join()).join('\n');
}

/** The `summarizedActivities.json` of Garmin's account export. */
export function buildGarminSummaries(activities) {
  const summarizedActivitiesExport = activities.map(
    ({startMs, type = 'running', distanceM = 10_000, movingTimeS = 3000, ...fields}) => ({
      activityType: type,
      startTimeGmt: startMs,
      distance: distanceM * 100,
      duration: movingTimeS * 1000,
      ...fields,
    }),
  );
  return JSON.stringify([{summarizedActivitiesExport}]);
}
