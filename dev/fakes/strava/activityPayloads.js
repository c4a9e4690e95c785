import {HOUR_MS} from '@ridgepace/shared';
import {formatId} from './protocol.js';

const formatTime = timeMs => new Date(timeMs).toISOString().replace(/\.\d+Z$/, 'Z');

/** A SummaryActivity. `fields` has `startMs` or `start_date`, and overrides any of Strava's fields. */
export function buildActivityPayload(id, athleteId, {startMs, ...fields}) {
  startMs ??= Date.parse(fields.start_date);
  const sportType = fields.sport_type ?? 'Run';
  return {
    ...formatId(id),
    athlete: formatId(athleteId),
    name: 'Morning Run',
    type: sportType === 'TrailRun' ? 'Run' : sportType,
    sport_type: sportType,
    workout_type: null,
    start_date: formatTime(startMs),
    start_date_local: formatTime(startMs + HOUR_MS),
    utc_offset: 3600,
    distance: 10_000,
    moving_time: 3000,
    elapsed_time: 3060,
    total_elevation_gain: 100,
    start_latlng: [],
    map: {summary_polyline: ''},
    device_name: 'Garmin Forerunner 965',
    trainer: false,
    manual: false,
    private: false,
    ...fields,
  };
}

/** The activity fields for a generated workout, with its `streams`. */
export function convertToActivityFields({sportType, name, track, summary}) {
  const [startMs] = track.timesMs;
  return {
    startMs,
    name,
    sport_type: sportType,
    distance: summary.distanceM,
    moving_time: summary.movingTimeS,
    elapsed_time: summary.elapsedTimeS,
    total_elevation_gain: summary.elevGainM,
    average_heartrate: sportType === 'Hike' ? 116.2 : 147.8,
    map: {summary_polyline: summary.trackPolyline},
    streams: {
      time: track.timesMs.map(timeMs => (timeMs - startMs) / 1000),
      distance: Array.from(track.distancesM),
      altitude: Array.from(track.elevationsM),
      latlng: track.lats.map((lat, index) => [lat, track.lons[index]]),
    },
  };
}
