import {FINISH_ID, assessEnding, createRaceStart, getRaceStartMs} from '@ridgepace/shared';
import {getRacePassages, listPassageRecords, writePassage} from '../../passages/passageRecords.js';
import {savePreRacePrediction} from '../../prediction/savePreRacePrediction.js';
import {subscribeToRecords} from '../../recordChanges.js';
import {createLivePlanLoader} from './createLivePlanLoader.js';
import {createPassageActions} from './createPassageActions.js';
import {createProgressLocator, createRaceDetails} from './createProgressLocator.js';
import {createRaceAlerts, getRaceScreenTarget} from './createRaceAlerts.js';
import {createRaceJournal} from './createRaceJournal.js';
import {createRaceTracker} from './createRaceTracker.js';
import {getLiveOutlook} from './getLiveOutlook.js';
import {saveResultOffer} from './resultOffer.js';

/** `store.plan` describes the race being recorded; its progress is in the recording's `details`. */
export function createLiveRaceController(runtime) {
  const {database, recorder, sharing, services} = runtime;
  const planLoader = createLivePlanLoader(runtime);
  const locator = createProgressLocator();
  const journal = createRaceJournal(runtime);
  const alerts = createRaceAlerts(runtime);
  const reportRecording = createRaceTracker(runtime, journal);
  const {clock, getRecording} = recorder;
  let unsubscribeFromResults;

  const getPlan = () => planLoader.store.getState().plan;
  const isRacing = () => getRecording()?.kind === 'race' && getRecording().endMs === null;

  /** Indoors no further fix may come, so a change is published with the last one. */
  function reportChange() {
    const [recording, plan] = [getRecording(), getPlan()];
    if (!isRacing() || !plan) return;
    reportRecording(
      recording,
      plan,
      recording.lastFix && {...recording.lastFix, isCorrection: true},
    );
  }

  async function updateRace(changes) {
    const writing = recorder.updateRecording(changes);
    reportChange();
    await writing;
  }

  function saveStartPlan() {
    if (isRacing() && getPlan())
      return journal.saveStartPlan(getRecording(), getPlan(), clock.getNowMs());
  }

  /** The result of `assessEnding` if the race ends at `nowMs`. A deleted race has only its interval. */
  function assessRace(outcome, nowMs = clock.getNowMs()) {
    const [recording, plan] = [getRecording(), getPlan()];
    if (!plan) return {outcome, startMs: Math.min(recording.startMs, nowMs), endMs: nowMs};
    const records = listPassageRecords(database, plan.race.id);
    const outlook = getLiveOutlook({recording, plan, records, nowMs});
    return assessEnding({recording, plan, outlook, outcome, nowMs});
  }

  const stopSharing = ({isFinish}) => sharing.stopSharing(isFinish ? 'finished' : 'stopped');

  async function saveEnding(recording, race) {
    const {id: recordingId, isGpsOff, details} = recording;
    const {isFinish, startMs, finishS, endMs} = details.ending;
    await saveResultOffer(database, recording);
    if (!isFinish && endMs < getRaceStartMs(race)) return journal.deleteRecords(recording);
    await journal.savePassages(recording, getPlan(), endMs);
    if (!isFinish)
      return database.saveRecord('withdrawal', {id: race.id, timeMs: clock.getNowMs()});
    if (getRacePassages(database, race.id)?.passages[FINISH_ID]) return;
    await database.runTransaction(transaction =>
      writePassage(transaction, {
        raceId: race.id,
        stationId: FINISH_ID,
        source: 'tap',
        arrivalMs: startMs + finishS * 1000,
        isEstimated: !isGpsOff && details.ending.question !== null,
        recordingId,
      }),
    );
  }

  /**
   * Saves the track, stops sharing and resolves to `ending`; only the runner saves a result. After a
   * failure, another call completes the save with the first call's ending.
   */
  async function endRace(outcome, ending) {
    // A result from another phone may have ended the race while the runner was being asked.
    if (!getRecording()) return ending;
    const details = {ending: ending ?? assessRace(outcome), ...getRecording().details};
    const {startMs, endMs} = details.ending;
    await Promise.all([
      recorder.finishRecording({startMs, endMs, details}),
      // Followers must lose access even if the save fails.
      stopSharing(details.ending),
    ]);
    return details.ending;
  }

  /** A result that is entered here or on another phone ends the race. */
  async function endIfResultSaved() {
    const result = isRacing() && database.getRecord('raceResult', getRecording().details.raceId);
    if (!result) return;
    const isFinish = result.finishS !== null;
    const outcome = isFinish ? 'finished' : 'abandoned';
    await endRace(outcome, {...assessRace(outcome), isFinish}).catch(
      services.logger.createErrorHandler('liveRace:end'),
    );
  }

  planLoader.store.subscribe(saveStartPlan);
  recorder.registerKind('race', {
    getScreenTarget: getRaceScreenTarget,
    restoreRecording: ({details}) => planLoader.watchRace(details.raceId),
    trackPoint(recording, point) {
      const plan = getPlan();
      if (!plan) return {};
      const changes = locator.advanceRecording(recording, plan, point);
      alerts.handleDetails(recording, changes.details);
      reportRecording({...recording, ...changes}, plan, point);
      return changes;
    },
    async saveOutcome(recording) {
      await stopSharing(recording.details.ending);
      const race = database.getRecord('race', recording.details.raceId);
      if (race) await saveEnding(recording, race);
      planLoader.stopWatching();
      await alerts.cancelAlerts();
    },
  });

  const passageActions = createPassageActions(runtime, reportChange);
  return {
    ...passageActions,
    store: planLoader.store,
    clock,
    assessRace,
    endRace,
    listCorrections: locator.listCorrections,

    /** With `isGpsOff` the race follows the runner's taps alone. */
    async startRace(race, {isGpsOff = false} = {}) {
      recorder.assertNotRecording();
      if (!isGpsOff) await recorder.requestPermission();
      await savePreRacePrediction(runtime, race);
      await planLoader.watchRace(race.id);
      const expectedMs = getRacePassages(database, race.id)?.startMs;
      const {startMs, start} = createRaceStart(race, clock.getNowMs(), expectedMs);
      await recorder.startRecording({
        kind: 'race',
        name: race.name,
        startMs: start.source === 'press' ? undefined : startMs,
        isGpsOff,
        details: createRaceDetails({raceId: race.id, start}),
      });
      reportChange();
      await saveStartPlan();
      await database
        .deleteRecord('withdrawal', race.id)
        .catch(services.logger.createErrorHandler('liveRace:resumeRacing'));
    },

    async setActualStart(startMs) {
      const points = await recorder.readPoints();
      const details = locator.replayPoints({...getRecording(), startMs}, getPlan(), points);
      await updateRace({startMs, details});
    },

    /** Takes one of `listCorrections`. */
    async correctProgress({progressM, checkpointId}) {
      services.haptics.playCue('impact');
      await updateRace({details: locator.addCorrection(getRecording(), getPlan(), progressM)});
      if (checkpointId) await passageActions.tapArrival(checkpointId);
    },

    async discardRace() {
      const recording = getRecording();
      await sharing.stopSharing('stopped');
      await recorder.discardRecording();
      planLoader.stopWatching();
      await Promise.all([journal.deleteRecords(recording), alerts.cancelAlerts()]);
    },

    async start() {
      alerts.start();
      unsubscribeFromResults = subscribeToRecords(database, ['raceResult'], endIfResultSaved);
      await recorder.saveIfEnded('race');
      await endIfResultSaved();
    },
    handleForeground() {
      if (isRacing() && getPlan()) reportRecording(getRecording(), getPlan());
    },
    stop() {
      alerts.stop();
      unsubscribeFromResults?.();
      planLoader.stopWatching();
    },
  };
}
