import {HOUR_MS} from '@ridgepace/shared';
import {generateSampleWorkouts, generateWorkout} from '../sampleWorkouts.js';
import {buildActivityPayload, convertToActivityFields} from './activityPayloads.js';
import {answerConsent} from './oauthRouter.js';
import {sendWebhookEvent} from './webhooks.js';

const FIRST_ATHLETE_ID = 1001;
// Beyond 53 bits, so that only `id_str` tells activities apart.
const FIRST_ACTIVITY_ID = 2n ** 60n;

/** What the control panel and tests do on Strava's side. `isSilent` omits the webhook event. */
export function createControls(state, clock) {
  let nextActivityId = FIRST_ACTIVITY_ID;
  let generatedCount = 0;
  const getAthlete = athleteId => state.athletes.get(athleteId);

  function storeActivity(athleteId, {streams, ...fields}, activityId = String(nextActivityId++)) {
    const payload = buildActivityPayload(activityId, athleteId, fields);
    const startS = Date.parse(payload.start_date) / 1000;
    getAthlete(athleteId).activities.set(activityId, {payload, streams, startS});
    return activityId;
  }

  const controls = {
    /** Without `activities`, the athlete has ten runs and two rides. Returns the athlete id. */
    createStravaAthlete(
      activities = generateSampleWorkouts(clock.getNowMs()).map(convertToActivityFields),
    ) {
      const id = String(FIRST_ATHLETE_ID + state.athletes.size);
      state.athletes.set(id, {
        id,
        grant: null,
        activities: new Map(),
        queuedFaults: [],
        requestedUrls: [],
        refreshCount: 0,
      });
      for (const fields of activities) storeActivity(id, fields);
      return id;
    },

    describeDefaultStravaAthlete() {
      const {id, grant, activities} = getAthlete(String(FIRST_ATHLETE_ID));
      const activityIds = [...activities.keys()];
      return {id, isAuthorized: grant !== null, activityIds, outageFault: state.outageFault};
    },

    answerStravaConsent: (authorizationUrl, answer) =>
      answerConsent(state, Object.fromEntries(new URL(authorizationUrl).searchParams), answer),

    async addStravaActivity(athleteId, fields, {isSilent} = {}) {
      const activityId = storeActivity(athleteId, fields);
      if (!isSilent) await sendWebhookEvent(state, {athleteId, activityId, aspectType: 'create'});
      return activityId;
    },

    addGeneratedStravaActivity(athleteId, options) {
      const startMs = clock.getNowMs() - (2 * generatedCount++ + 1) * HOUR_MS;
      const fields = convertToActivityFields(generateWorkout({startMs, ...options}));
      return controls.addStravaActivity(athleteId, fields);
    },

    async updateStravaActivity(athleteId, activityId, fields) {
      const {payload, streams} = getAthlete(athleteId).activities.get(activityId);
      storeActivity(athleteId, {...payload, streams, ...fields}, activityId);
      await sendWebhookEvent(state, {athleteId, activityId, aspectType: 'update'});
    },

    async deleteStravaActivity(athleteId, activityId, {isSilent} = {}) {
      getAthlete(athleteId).activities.delete(activityId);
      if (!isSilent) await sendWebhookEvent(state, {athleteId, activityId, aspectType: 'delete'});
    },

    async revokeStravaAccess(athleteId, {isSilent} = {}) {
      getAthlete(athleteId).grant = null;
      const updates = {authorized: 'false'};
      if (!isSilent) await sendWebhookEvent(state, {athleteId, aspectType: 'update', updates});
    },

    expireStravaAccessToken(athleteId) {
      const {grant} = getAthlete(athleteId);
      if (grant) grant.expiresAtMs = 0;
    },

    /** The athlete's next requests get these faults in order; null lets a request through. */
    queueStravaFaults: (athleteId, faultNames) =>
      void getAthlete(athleteId).queuedFaults.push(...faultNames),

    /** Every request gets this fault until it is set to null. */
    setStravaOutage: faultName => void (state.outageFault = faultName),
  };
  return controls;
}
