import {createActivityEditController} from './activities/createActivityEditController.js';
import {createSharingController} from './live/sharing/createSharingController.js';
import {createRecorderController} from './live/recorder/createRecorderController.js';
import {createLiveRaceController} from './live/race/createLiveRaceController.js';
import {createOfflineMapController} from './offlineMaps/createOfflineMapController.js';
import {createStartPlanController} from './passages/startPlans.js';
import {createRaceCacheController} from './prediction/createRaceCacheController.js';
import {createGoalController} from './progress/createGoalController.js';
import {createRaceLinkController} from './raceLinks/createRaceLinkController.js';
import {createRaceTimeZoneController} from './races/createRaceTimeZoneController.js';
import {createRankingController} from './ranking/createRankingController.js';
import {createSourcesController} from './sources/createSourcesController.js';
import {openUserDatabase} from './storage/openUserDatabase.js';
import {createSyncController} from './sync/createSyncController.js';
import {createTrainingController} from './training/createTrainingController.js';
import {createWorkoutController} from './live/workouts/createWorkoutController.js';

// Controllers are created and started in this order. Each receives the runtime, with the controllers
// before it, and may implement `start`, `stop` and `handleForeground`. Launch awaits `start`, so it
// may read storage but must not wait for the network.
const CONTROLLER_FACTORIES = {
  raceCaches: createRaceCacheController,
  sync: createSyncController,
  recorder: createRecorderController,
  sharing: createSharingController,
  liveRace: createLiveRaceController,
  startPlans: createStartPlanController,
  raceLinks: createRaceLinkController,
  workouts: createWorkoutController,
  sources: createSourcesController,
  activityEdits: createActivityEditController,
  raceTimeZones: createRaceTimeZoneController,
  training: createTrainingController,
  goals: createGoalController,
  ranking: createRankingController,
  offlineMaps: createOfflineMapController,
};

/**
 * Everything that runs outside React while an account is signed in. It also has each controller, under its
 * name in CONTROLLER_FACTORIES.
 *
 * @typedef {object} Runtime
 * @property {Services} services
 * @property {object} session The sign-in; see createSession.
 * @property {string} userId
 * @property {object} database The account's records; see openUserDatabase.
 * @property {{callEndpoint: Function}} api Requests as this account, aborted by `stop`.
 * @property {Function} handleForeground
 * @property {Function} stop
 */

/** Opens the account's database, starts the controllers, and resolves to the Runtime. */
export async function createUserRuntime({services, session, userId}) {
  const database = await openUserDatabase({...services, userId});
  // Aborting on stop keeps this account's requests from being sent with the next account's token.
  const abortController = new AbortController();
  const controllers = [];
  const runtime = {
    services,
    session,
    userId,
    database,
    api: {
      callEndpoint: (endpoint, options) =>
        session.api.callEndpoint(endpoint, {...options, signal: abortController.signal}),
    },
    handleForeground() {
      for (const controller of controllers) controller.handleForeground?.();
    },
    async stop() {
      abortController.abort();
      const stopController = async controller => controller.stop?.();
      const handleError = services.logger.createErrorHandler('runtime:stop');
      await Promise.all(
        controllers
          .splice(0)
          .reverse()
          .map(controller => stopController(controller).catch(handleError)),
      );
    },
  };

  try {
    for (const [name, createController] of Object.entries(CONTROLLER_FACTORIES)) {
      runtime[name] = createController(runtime);
      controllers.push(runtime[name]);
    }
    for (const controller of controllers) await controller.start?.();
  } catch (error) {
    await runtime.stop();
    throw error;
  }
  return runtime;
}
