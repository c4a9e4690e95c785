import {loadAllActivities} from '../../app/src/data/activities/listActivities.js';
import {describeError} from '../../app/src/i18n/describeError.js';
import {pickFields, sumBy} from '@ridgepace/shared';
import {createFakeDevices} from '../fakes/createFakeDevices.js';
import {createImportRuntime} from '../fakes/createImportRuntime.js';
import {openLocalFile} from './openLocalFile.js';

const FIELD_NAMES = [
  ...['startAt', 'correctedStartAt', 'name', 'deviceName', 'kind', 'isIndoor', 'distanceM'],
  ...['movingTimeS', 'elapsedTimeS', 'elevGainM', 'elevLossM', 'isElevationUnknown'],
  ...['averageHeartRateBpm', 'omittedParts'],
];
const SKIPPED_STATUSES = ['otherSport', 'notActivity', 'unreadable', 'failed'];

const describeActivity = fields => pickFields(fields, FIELD_NAMES);

/**
 * Imports the file into an empty account. What the app would import only after a question is listed as
 * `plannedRoutes`, or with a `correctedStartAt`. `failures` are the rows and entries that were left out.
 */
export async function inspectActivities({filePath}) {
  const services = createFakeDevices({clock: {getNowMs: Date.now}});
  const {database, sources} = await createImportRuntime(services);
  services.filePicker.queueFiles([await openLocalFile(filePath)]);
  await sources.files.importFiles();

  const {outcomes, counts} = sources.files.store.getState();
  const listQuestioned = type =>
    outcomes.filter(({question}) => question?.type === type).map(({question}) => question.details);
  const activities = [...(await loadAllActivities(database)), ...listQuestioned('date')];
  const plannedRoutes = listQuestioned('plannedRoute').map(describeActivity);
  const failures = outcomes.filter(outcome => outcome.error);
  if (activities.length === 0 && failures.length > 0) throw failures[0].error;
  return {
    activities: activities
      .map(describeActivity)
      .sort((left, right) => left.startAt.localeCompare(right.startAt)),
    skippedCount: plannedRoutes.length + sumBy(SKIPPED_STATUSES, status => counts[status] ?? 0),
    ...(plannedRoutes.length > 0 && {plannedRoutes}),
    ...(failures.length > 0 && {
      failures: failures.map(({fileName, error}) => ({
        fileName,
        code: error.code,
        message: describeError(error),
      })),
    }),
  };
}
