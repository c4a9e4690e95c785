import {findAwaitedStartMs, findImplausibility, selectFinishTimeMs} from '@ridgepace/shared';
import {savePreRacePrediction} from '../../prediction/savePreRacePrediction.js';
import {saveRaceResult} from '../../results/saveRaceResult.js';
import {createLivePlanLoader} from './createLivePlanLoader.js';
import {createProgressLocator, createRaceDetails} from './createProgressLocator.js';
import {createRaceTracker, getRaceScreenTarget} from './createRaceTracker.js';

/** The `raceResult` fields of an ended recording. */
function buildResultFields({id, startMs, endMs, details}) {
  const elapsedS = Math.max(1, Math.round((endMs - startMs) / 1000));
  const dnfKm = Math.floor(details.progress.progressM / 10) / 100;
  return details.outcome === 'finished'
    ? {activityId: id, finishS: elapsedS}
    : {activityId: id, dnfKm, dnfElapsedS: elapsedS};
}

/** Such a finish, as after a trial or a mistaken press, must not calibrate until the runner confirms it. */
const isImpossibleFinish = (race, result) =>
  result.finishS && findImplausibility({race, result, times: {}}) === 'tooFast';

/** `store.plan` describes the race being recorded; its progress is in the recording's `details`. */
export function createLiveRaceController(runtime) {
  const {database, recorder, sharing, services} = runtime;
  const planLoader = createLivePlanLoader(runtime);
  const locator = createProgressLocator();
  const tracker = createRaceTracker(runtime, locator);
  const {clock, getRecording} = recorder;

  recorder.registerKind('race', {
    getScreenTarget: getRaceScreenTarget,
    restoreRecording: ({details}) => planLoader.watchRace(details.raceId),
    trackPoint(recording, point) {
      const {plan} = planLoader.store.getState();
      return plan ? tracker.trackPoint(recording, plan, point) : recording.details;
    },
    async saveOutcome(recording) {
      const {raceId, outcome} = recording.details;
      await sharing.stopSharing(outcome);
      const race = database.getRecord('race', raceId);
      const isSaved = database.getRecord('raceResult', raceId)?.activityId === recording.id;
      const result = buildResultFields(recording);
      if (race && !isSaved && !isImpossibleFinish(race, result)) {
        await saveRaceResult(runtime, race, result);
      }
      planLoader.stopWatching();
      await tracker.cancelAlert();
    },
  });

  /** The `{startMs, endMs}` of the race if it ends now with `outcome`. */
  function getRaceInterval(outcome) {
    const {createdMs, startMs, odometer, details} = getRecording();
    const nowMs = clock.getNowMs();
    const endMs =
      outcome === 'finished'
        ? selectFinishTimeMs({...details.progress, distanceM: odometer.distanceM, nowMs})
        : nowMs;
    return {startMs: startMs < endMs ? startMs : Math.min(createdMs, endMs), endMs};
  }

  return {
    store: planLoader.store,
    clock,
    getRaceInterval,
    listCorrections: locator.listCorrections,

    async startRace(race) {
      recorder.assertNotRecording();
      await recorder.requestPermission();
      await savePreRacePrediction(runtime, race);
      await planLoader.watchRace(race.id);
      await recorder.startRecording({
        kind: 'race',
        name: race.name,
        startMs: findAwaitedStartMs(race, clock.getNowMs()),
        details: createRaceDetails(race.id),
      });
    },

    async setActualStart(startMs) {
      const points = await recorder.readPoints();
      const {plan} = planLoader.store.getState();
      const details = locator.replayPoints({...getRecording(), startMs}, plan, points);
      await recorder.updateRecording({startMs, details});
    },

    /** `correction` is one of `listCorrections`, or `{checkpointId, isWithdrawn?}` for an arrival at a station. */
    correctProgress(correction) {
      const {plan} = planLoader.store.getState();
      services.haptics.playCue('impact');
      return recorder.updateRecording({
        details: tracker.trackCorrection(getRecording(), plan, correction),
      });
    },

    /**
     * Saves the activity and the result, and resolves to the result's fields. `outcome` is 'finished' or
     * 'abandoned'. After a failure, another call completes the save with the first call's outcome.
     */
    async endRace(outcome, interval = getRaceInterval(outcome)) {
      const details = {outcome, ...getRecording().details};
      const [recording] = await Promise.all([
        recorder.finishRecording({...interval, details}),
        // Followers must lose access even if the save fails.
        sharing.stopSharing(details.outcome),
      ]);
      return buildResultFields(recording);
    },

    async discardRace() {
      await sharing.stopSharing('stopped');
      await recorder.discardRecording();
      planLoader.stopWatching();
      await tracker.cancelAlert();
    },

    start: () => recorder.saveIfEnded('race'),
    stop: planLoader.stopWatching,
  };
}
