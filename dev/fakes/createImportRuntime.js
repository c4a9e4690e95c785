import {createSourcesController} from '../../app/src/data/sources/createSourcesController.js';
import {openUserDatabase} from '../../app/src/data/storage/openUserDatabase.js';

/** The part of the app's runtime that imports activities, over fake `services` and without a server. */
export async function createImportRuntime(services) {
  const runtime = {services, database: await openUserDatabase({...services, userId: 'runner'})};
  runtime.sources = createSourcesController(runtime);
  return runtime;
}
