import {describe, expect, onTestFinished, test} from 'vitest';
import {HOUR_MS, MINUTE_MS, stravaEndpoints} from '@ridgepace/shared';
import {setUpStravaFixture} from '../../../test/support/setUpStravaFixture.js';
import {linkStravaAthlete} from '../../../test/support/stravaAuthorization.js';
import {convertStreams} from '../../src/services/strava/convertSeries.js';

const fixture = setUpStravaFixture();
const {callAsUser} = fixture;
const RUN = {start_date: '2026-05-01T07:00:00Z'};

const linkAthlete = (...activities) =>
  linkStravaAthlete(fixture, fixture.user, {
    activities: activities.map(fields => ({...RUN, ...fields})),
  });
const getStatus = async () => (await callAsUser(stravaEndpoints.getLink)).body.status;
const listActivities = async () =>
  (await callAsUser(stravaEndpoints.listActivities, {query: {afterS: 0, beforeS: 2e9, page: 1}}))
    .body;

describe('conversion', () => {
  test('keeps four sport types, and ids beyond 53 bits stay distinct', async () => {
    const sportTypes = [
      'Run',
      'VirtualRun',
      'TrailRun',
      'Hike',
      'Walk',
      'Ride',
      'WeightTraining',
      'FutureSport',
    ];
    const athlete = await linkAthlete(...sportTypes.map(sportType => ({sport_type: sportType})), {
      distance: null,
    });
    const {activities, skippedActivities} = await listActivities();
    expect(activities.map(({kind, isIndoor}) => [kind, isIndoor])).toEqual([
      ['run', false],
      ['run', true],
      ['trail', false],
      ['hike', false],
    ]);
    expect([...activities, ...skippedActivities].map(({id}) => id)).toEqual(
      [...athlete.activities.keys()].map(id => `strava:${id}`),
    );
  });

  test.each([
    [
      {start_date: '2018-02-16T14:56:25Z', start_date_local: '2018-02-16T06:56:25Z'},
      {startAt: '2018-02-16T14:56:25.000Z', isStartTimeHidden: false},
    ],
    [
      {
        start_date: '2026-05-01T00:00:01Z',
        start_date_local: '2026-05-01T00:00:01Z',
        utc_offset: -25_200,
      },
      {startAt: '2026-05-01T19:00:00.000Z', isStartTimeHidden: true},
    ],
    [
      {distance: 21_097.5, moving_time: 7000, elapsed_time: 7200, total_elevation_gain: 640},
      {
        distanceM: 21_097.5,
        movingTimeS: 7000,
        elapsedTimeS: 7200,
        elevGainM: 640,
        elevLossM: 640,
        isLossEstimated: true,
      },
    ],
    [{average_heartrate: 141.6}, {averageHeartRateBpm: 142}],
    [{average_heartrate: 0}, {averageHeartRateBpm: null}],
    [
      {trainer: true, manual: true, workout_type: 1},
      {isIndoor: true, isUnmeasured: true, isRace: true},
    ],
    [
      {map: {summary_polyline: '_p~iF~ps|U'}},
      {trackPolyline: '_p~iF~ps|U', deviceName: 'Garmin Forerunner 965'},
    ],
    [
      {name: 'x'.repeat(300), map: {summary_polyline: '?'.repeat(20_001)}},
      {name: 'x'.repeat(255), trackPolyline: null},
    ],
    [
      {
        id: 77,
        id_str: undefined,
        map: null,
        device_name: undefined,
        total_elevation_gain: undefined,
      },
      {id: 'strava:77', trackPolyline: null, deviceName: null, isElevationUnknown: true},
    ],
  ])('maps the fields of activity %#', async (fields, expected) => {
    await linkAthlete(fields);
    expect((await listActivities()).activities).toMatchObject([expected]);
  });

  const NO_SERIES = {distancesM: null, elevationsM: null, lats: null, lons: null};
  test.each([
    [
      'all streams',
      {
        streams: {
          time: [0, 5],
          distance: [2, 17],
          altitude: [900, 901],
          latlng: [
            [45, 6],
            [45.1, 6.1],
          ],
        },
      },
      {
        elapsedTimesS: [0, 5],
        distancesM: [0, 15],
        elevationsM: [900, 901],
        lats: [45, 45.1],
        lons: [6, 6.1],
      },
    ],
    [
      'missing and mismatched streams',
      {streams: {time: [0, 5], distance: [0, 15], altitude: [1, 2, 3]}},
      {...NO_SERIES, elapsedTimesS: [0, 5], distancesM: [0, 15]},
    ],
    [
      'splits only',
      {
        splits_metric: [
          {distance: 1000, elapsed_time: 300},
          {distance: 400, elapsed_time: 130},
        ],
      },
      {...NO_SERIES, elapsedTimesS: [0, 300, 430], distancesM: [0, 1000, 1400]},
    ],
    ['neither', {}, null],
  ])('reads the series of an activity with %s', async (title, fields, expected) => {
    const [activityId] = (await linkAthlete(fields)).activities.keys();
    const {body} = await callAsUser(stravaEndpoints.getActivitySeries, {params: {activityId}});
    expect(body.series).toEqual(expected);
  });

  test('accepts streams as an array', () => {
    const streams = [
      {type: 'time', data: [0, 5]},
      {type: 'distance', data: [0, 15]},
    ];
    expect(convertStreams(streams)).toEqual({
      ...NO_SERIES,
      elapsedTimesS: [0, 5],
      distancesM: [0, 15],
    });
  });
});

describe('tokens and refusals', () => {
  test('concurrent requests after expiry share one refresh, and its rotated token works next time', async () => {
    const athlete = await linkAthlete({});
    for (const expectedRefreshCount of [1, 2]) {
      await fixture.advanceTime(6 * HOUR_MS);
      const pages = await Promise.all(Array.from({length: 12}, listActivities));
      expect(pages.map(page => page.activities?.length)).toEqual(Array(12).fill(1));
      expect(athlete.refreshCount).toBe(expectedRefreshCount);
    }
  });

  test.each([
    [['accessTokenInvalid'], undefined, 'connected', 1],
    [['accessTokenInvalid', 'accessTokenInvalid'], 'stravaLinkExpired', 'expired', 1],
    [['scopeMissing'], 'stravaLinkExpired', 'expired', 0],
    [['applicationInvalid'], 'stravaMisconfigured', 'connected', 0],
    [['applicationInactive'], 'stravaMisconfigured', 'connected', 0],
    [['serverError'], 'stravaUnavailable', 'connected', 0],
    [['notFound'], 'stravaUnavailable', 'connected', 0],
  ])('%o gives error %s and leaves the link %s', async (faultNames, code, status, refreshCount) => {
    const athlete = await linkAthlete();
    fixture.strava.controls.queueStravaFaults(athlete.id, faultNames);
    expect((await listActivities()).error?.code).toBe(code);
    expect([await getStatus(), athlete.refreshCount]).toEqual([status, refreshCount]);
  });

  test('a failed refresh keeps the link, and a refused one expires it', async () => {
    const {controls} = fixture.strava;
    const athlete = await linkAthlete();
    await fixture.advanceTime(6 * HOUR_MS);
    for (const faultName of ['serverError', 'applicationInvalid']) {
      controls.setStravaOutage(faultName);
      expect((await listActivities()).error).toBeDefined();
      expect(await getStatus()).toBe('connected');
    }
    controls.setStravaOutage(null);
    await controls.revokeStravaAccess(athlete.id, {isSilent: true});
    expect((await listActivities()).error.code).toBe('stravaLinkExpired');
    expect(await getStatus()).toBe('expired');
  });
});

describe('the quota', () => {
  /** The UTC time of day, to the minute, at which `error` says to retry. */
  const getRetryTime = error =>
    new Date(fixture.clock.getNowMs() + error.details.retryAfterS * 1000)
      .toISOString()
      .slice(11, 16);

  test.each([
    ['X-RateLimit', [1, 2000], '12:15'],
    ['X-ReadRateLimit', [1, 1000], '12:15'],
    ['X-RateLimit', [200, 1], '00:00'],
    ['X-ReadRateLimit', [1, 1], '00:00'],
  ])('%s at %o stops every user until %s', async (prefix, limits, expectedTime) => {
    const {state} = fixture.strava;
    const defaultLimits = state.limits;
    onTestFinished(() => (state.limits = defaultLimits));
    state.limits = {...defaultLimits, [prefix]: limits};
    await linkAthlete({});
    expect((await listActivities()).activities).toHaveLength(1);

    fixture.user = await fixture.server.createUser();
    await linkAthlete({});
    const requestCount = state.requestTimesMs.length;
    const {error} = await listActivities();
    expect([error.code, getRetryTime(error)]).toEqual(['stravaRateLimited', expectedTime]);
    expect(state.requestTimesMs).toHaveLength(requestCount);

    await fixture.advanceTime(error.details.retryAfterS * 1000);
    expect((await listActivities()).activities).toHaveLength(1);
  });

  test('a 429 without usage headers waits for the next quarter of an hour', async () => {
    await linkAthlete();
    fixture.strava.controls.setStravaOutage('rateLimited');
    expect(getRetryTime((await listActivities()).error)).toBe('12:15');
  });

  test('one athlete gets at most 60 requests in a quarter of an hour', async () => {
    const athlete = await linkAthlete();
    await Promise.all(Array.from({length: 62}, listActivities));
    expect(athlete.requestedUrls).toHaveLength(60);
    await fixture.advanceTime(15 * MINUTE_MS);
    expect((await listActivities()).hasMore).toBe(false);
  });
});
