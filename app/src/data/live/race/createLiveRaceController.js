import {assessEnding, createRaceStart, rescheduleRaceStart} from '@ridgepace/shared';
import {getRacePassages, listPassageRecords} from '../../passages/passageRecords.js';
import {savePreRacePrediction} from '../../prediction/savePreRacePrediction.js';
import {subscribeToRecords} from '../../recordChanges.js';
import {createLivePlanLoader} from './createLivePlanLoader.js';
import {createPassageActions} from './createPassageActions.js';
import {createProgressLocator, createRaceDetails} from './createProgressLocator.js';
import {createRaceAlerts, getRaceScreenTarget} from './createRaceAlerts.js';
import {createRaceJournal} from './createRaceJournal.js';
import {createRaceTracker} from './createRaceTracker.js';
import {getLiveOutlook} from './getLiveOutlook.js';
import {deleteExpiredTrial, getResultOffer, saveResultOffer} from './resultOffer.js';

// An earlier recording that got no further was a false start.
const MIN_RESUMED_M = 400;

const getCourseKey = ({race, profile}) => `${race.course?.id}/${profile.distanceScale}`;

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

  /** Computes the race again from its points, with a new `startMs` and `start`. */
  async function replayRace({startMs, start}) {
    const {pointCount} = getRecording();
    const points = await recorder.readPoints();
    const recording = getRecording();
    if (!isRacing() || !getPlan()) return;
    if (recording.pointCount !== pointCount) return replayRace({startMs, start});
    const changed = {...recording, startMs, details: {...recording.details, start}};
    await updateRace({startMs, details: locator.replayPoints(changed, getPlan(), points)});
  }

  /** Follows an edit of the race's start time, distance or course. */
  async function applyRaceEdit(plan, previous) {
    if (!isRacing() || !plan || !previous) return;
    const recording = getRecording();
    const {startMs, start} = rescheduleRaceStart(plan, recording);
    if (startMs !== recording.startMs || getCourseKey(plan) !== getCourseKey(previous))
      await replayRace({startMs, start});
    else if (start !== recording.details.start)
      await updateRace({details: {...recording.details, start}});
  }

  /** The `{startMs, distanceM}` of what was run before a mistaken ending or on another phone, or null. */
  function findEarlierPart(race) {
    const {startMs, passages} = getRacePassages(database, race.id);
    const offer = getResultOffer(database, race, clock.getNowMs());
    const distanceM = offer?.startMs === startMs ? offer.reached.distanceM : 0;
    return distanceM > MIN_RESUMED_M || Object.keys(passages).length > 0
      ? {startMs, distanceM}
      : null;
  }

  const expireTrial = () =>
    deleteExpiredTrial(database, clock.getNowMs(), journal.deleteRecords).catch(
      services.logger.createErrorHandler('liveRace:expireTrial'),
    );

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

  planLoader.store.subscribe(({plan}, previous) =>
    applyRaceEdit(plan, previous.plan)
      .catch(services.logger.createErrorHandler('liveRace:applyEdit'))
      .then(saveStartPlan),
  );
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
      if (database.getRecord('race', recording.details.raceId)) {
        await saveResultOffer(database, recording);
        await journal.saveEnding(recording, getPlan(), clock.getNowMs());
      }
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
      await expireTrial();
      const earlier = findEarlierPart(race);
      const {startMs, start} = createRaceStart(getPlan(), clock.getNowMs(), {
        earlierMs: earlier?.startMs,
        isGpsOff,
      });
      const startDistanceM = start.source === 'resumed' ? -earlier.distanceM : 0;
      await recorder.startRecording({
        kind: 'race',
        name: race.name,
        startMs: start.source === 'press' ? undefined : startMs,
        isGpsOff,
        details: createRaceDetails({raceId: race.id, start}, startDistanceM),
      });
      reportChange();
      await saveStartPlan();
      await journal.deleteEnding(race.id);
    },

    setActualStart: startMs =>
      replayRace({startMs, start: {...getRecording().details.start, source: 'runner'}}),

    /** Takes one of `listCorrections`. */
    async correctProgress({progressM, checkpointId}) {
      services.haptics.playCue('impact');
      await updateRace({details: locator.addCorrection(getRecording(), getPlan(), progressM)});
      if (checkpointId) await passageActions.tapArrival(checkpointId);
    },

    async discardRace() {
      const {id} = getRecording();
      await sharing.stopSharing('stopped');
      await recorder.discardRecording();
      planLoader.stopWatching();
      await Promise.all([journal.deleteRecords(id), alerts.cancelAlerts()]);
    },

    async start() {
      alerts.start();
      unsubscribeFromResults = subscribeToRecords(database, ['raceResult'], endIfResultSaved);
      await recorder.saveIfEnded('race');
      await endIfResultSaved();
      await expireTrial();
    },
    handleForeground() {
      expireTrial();
      if (isRacing() && getPlan()) reportRecording(getRecording(), getPlan());
    },
    stop() {
      alerts.stop();
      unsubscribeFromResults?.();
      planLoader.stopWatching();
    },
  };
}
