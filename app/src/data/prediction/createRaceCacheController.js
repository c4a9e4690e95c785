import {sumBy} from '@ridgepace/shared';
import {createSerialQueue} from '../../lib/createSerialQueue.js';
import {yieldToEventLoop} from '../../lib/yieldToEventLoop.js';
import {isReceivingRecords} from '../progress/createGoalController.js';
import {loadCourse} from '../races/loadCourse.js';
import {getLoadedRaceDates, loadRaceActivities} from './loadRaceActivities.js';
import {listOutdatedIds, listStaleResults, writeTrainingSummary} from './trainingCache.js';

const DEBOUNCE_MS = 400;
const RESULTS_PER_TRANSACTION = 5;
const RACE_TYPES = ['race', 'raceResult', 'prediction'];

const computeMeanAltitudeM = ({profile: {elevationsM}}) =>
  Math.round(sumBy(elevationsM, Number) / elevationsM.length);

/** Keeps the course altitude and the training summary in each race's `raceCache` record up to date. */
export function createRaceCacheController(runtime) {
  const {database, services} = runtime;
  const enqueueTask = createSerialQueue();
  // A cache that could not be written stays stale, so the next change or launch tries again.
  const handleError = services.logger.createErrorHandler('prediction:refreshCache');
  const listStale = () => listStaleResults(database, services.clock.getNowMs());
  let unsubscribe;
  let timer;
  let isStopped = false;

  async function measureCourse(race) {
    const courseAltitudeM = computeMeanAltitudeM(await loadCourse(database, race));
    await database.runTransaction(transaction => {
      if (isStopped || !database.getRecord('race', race.id)) return;
      transaction.saveRecord('raceCache', {id: race.id, courseId: race.course.id, courseAltitudeM});
    });
  }

  async function measureCourses() {
    for (const race of database.listRecords('race')) {
      const measuredId = database.getRecord('raceCache', race.id)?.courseId;
      if (isStopped || !race.course || race.course.id === measuredId) continue;
      await measureCourse(race).catch(handleError);
    }
  }

  async function summarizeResults() {
    const staleResults = listStale();
    if (isStopped || staleResults.length === 0) return;
    await loadRaceActivities(
      database,
      staleResults.map(result => result.race),
    );
    if (isReceivingRecords(runtime)) return scheduleRefresh();
    for (let index = 0; index < staleResults.length; index += RESULTS_PER_TRANSACTION) {
      if (index > 0) await yieldToEventLoop();
      if (isStopped) return;
      await database.runTransaction(transaction => {
        const results = listStale().filter(({race}) => getLoadedRaceDates(database).has(race.date));
        for (const result of results.slice(0, RESULTS_PER_TRANSACTION)) {
          writeTrainingSummary(runtime, transaction, result);
        }
      });
    }
  }

  const refreshCaches = () =>
    enqueueTask(() => measureCourses().then(summarizeResults)).catch(handleError);

  function scheduleRefresh() {
    clearTimeout(timer);
    if (!isStopped) timer = setTimeout(refreshCaches, DEBOUNCE_MS);
  }

  // The summary is kept, and stands in until its activities are loaded.
  const invalidateSummaries = ids =>
    database.runTransaction(transaction => {
      for (const id of ids) {
        if (!database.getRecord('raceCache', id)?.trainingKey) continue;
        transaction.saveRecord('raceCache', {id, trainingKey: null});
      }
    });

  function handleCommit(changes) {
    const outdatedIds = listOutdatedIds(database, changes);
    if (outdatedIds.length > 0) invalidateSummaries(outdatedIds).catch(handleError);
    if (changes.some(({type}) => type === 'race')) enqueueTask(measureCourses);
    if (outdatedIds.length > 0 || changes.some(({type}) => RACE_TYPES.includes(type))) {
      scheduleRefresh();
    }
  }

  return {
    refreshCaches,
    start() {
      unsubscribe = database.store.subscribe(({lastCommit}, previous) => {
        if (lastCommit !== previous.lastCommit) handleCommit(lastCommit);
      });
      scheduleRefresh();
    },
    stop() {
      isStopped = true;
      clearTimeout(timer);
      unsubscribe?.();
    },
  };
}
