import {createHttpClient} from '../../app/src/data/api/createHttpClient.js';
import {pushOutbox} from '../../app/src/data/sync/pushOutbox.js';
import {createFakeDevices} from '../fakes/createFakeDevices.js';
import {createActivitySeed} from './activities.js';
import {createUser} from './createUser.js';
import {createPackingSeed} from './packing.js';
import {createProgressSeed} from './progress.js';
import {createRacePlanSeed} from './racePlan.js';
import {createRaceSeed} from './races.js';
import {seedCommunityTimes} from './ranking.js';
import {createResultSeed} from './results.js';
import {seedPhone} from './seedPhone.js';
import {TEST_LOGIN} from './testLogin.js';
import {createTrainingPlanSeed} from './trainingPlan.js';
import {seedForecast} from './weather.js';

// Each factory receives the records of the factories before it.
const SEED_FACTORIES = [
  createActivitySeed,
  createRaceSeed,
  createRacePlanSeed,
  createPackingSeed,
  createResultSeed,
  createProgressSeed,
  createTrainingPlanSeed,
];

export function createSeedRecords(nowMs) {
  const allRecords = SEED_FACTORIES.reduce(
    (records, createSeed) => [...records, ...createSeed({nowMs, records})],
    [],
  );
  const raceDayTrainingIds = allRecords
    .filter(({type}) => type === 'race')
    .map(({fields}) => `seed-activity-${fields.date}`);
  return allRecords.filter(({fields}) => !raceDayTrainingIds.includes(fields.id));
}

/** Creates the test login once, by syncing generated records from a scratch phone, and refreshes the forecast. */
export async function seedTestAccount({context, serverUrl}) {
  await seedForecast(context);
  const {rowCount} = await context.pool.query('SELECT FROM users WHERE email = $1', [
    TEST_LOGIN.email,
  ]);
  if (rowCount > 0) return;

  const records = createSeedRecords(context.clock.getNowMs());
  // The account gets its address last, so that an interrupted seed is repeated at the next start.
  const user = await createUser(context, {password: TEST_LOGIN.password});
  const services = createFakeDevices({apiUrl: serverUrl, clock: context.clock});
  const sendRequest = createHttpClient(services.config);
  await pushOutbox({
    database: await seedPhone(services, {user, records}),
    api: {
      callEndpoint: (endpoint, options) =>
        sendRequest(endpoint, {...options, accessToken: user.accessToken}),
    },
  });
  await seedCommunityTimes(context, records);
  await context.pool.query('UPDATE users SET email = $1 WHERE id = $2', [
    TEST_LOGIN.email,
    user.id,
  ]);
}
