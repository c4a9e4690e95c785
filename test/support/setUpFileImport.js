import {onTestFinished} from 'vitest';
import {loadAllActivities} from '../../app/src/data/activities/listActivities.js';
import {createFakeDevices} from '../../dev/fakes/createFakeDevices.js';
import {createImportRuntime} from '../../dev/fakes/createImportRuntime.js';

export const IMPORT_NOW_MS = Date.UTC(2026, 5, 10, 12);

/** A phone without a server. Passing the `services` of an earlier one restarts it. */
export async function setUpFileImport(
  services = createFakeDevices({clock: {getNowMs: () => IMPORT_NOW_MS}, platform: 'android'}),
) {
  const runtime = await createImportRuntime(services);
  const {files} = runtime.sources;
  onTestFinished(runtime.sources.stop);
  const listOutcomes = () =>
    files.store.getState().outcomes.map(({status, error}) => error?.code ?? status);
  return {
    runtime,
    services,
    files,
    listActivities: () => loadAllActivities(runtime.database),
    /** Picks a file for each of `contents`, and resolves to the error code or status of each outcome. */
    async importContents(...contents) {
      services.filePicker.queueFiles(
        contents.map(content => ({name: 'file', bytes: Buffer.from(content)})),
      );
      await files.importFiles();
      return listOutcomes();
    },
    async answerQuestion(answer) {
      await files.answerQuestion(
        files.store.getState().outcomes.find(({question}) => question),
        answer,
      );
      return listOutcomes();
    },
  };
}
