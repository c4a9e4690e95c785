import {describe, expect, onTestFinished, test} from 'vitest';
import {DAY_MS} from '@ridgepace/shared';
import {shareActivityGpx} from '../../app/src/data/activities/activityActions.js';
import {loadAllActivities} from '../../app/src/data/activities/listActivities.js';
import {createSourcesController} from '../../app/src/data/sources/createSourcesController.js';
import {openUserDatabase} from '../../app/src/data/storage/openUserDatabase.js';
import {createFakeDevices} from '../../dev/fakes/createFakeDevices.js';
import {buildGpx, buildLinePoints} from '../builders/gpx.js';

const NOW_MS = Date.UTC(2026, 5, 10, 12);

async function createRuntime(services = createFakeDevices({clock: {getNowMs: () => NOW_MS}})) {
  const runtime = {services, database: await openUserDatabase({...services, userId: 'runner'})};
  runtime.sources = createSourcesController(runtime);
  onTestFinished(runtime.sources.stop);
  return runtime;
}

describe('GPX recordings', () => {
  const buildRecording = ({type, ...line}) =>
    buildGpx({
      type,
      points: buildLinePoints({
        distanceM: 6000,
        durationS: 1800,
        startMs: NOW_MS - DAY_MS,
        ...line,
      }),
    });

  /** Resolves to the status or error code of each file. */
  async function importTexts({services, sources}, texts) {
    services.filePicker.queueFiles(
      texts.map(text => ({name: 'run.gpx', bytes: Buffer.from(text)})),
    );
    await sources.files.importFiles();
    return sources.files.store.getState().outcomes.map(({status, error}) => error?.code ?? status);
  }

  test('each file has its own outcome', async () => {
    const runtime = await createRuntime();
    const run = buildRecording({elevGainM: 300});
    const outcomesByText = [
      [run.slice(0, 2000), 'fileTruncated'],
      [run, 'imported'],
      [run, 'duplicate'],
      [buildRecording({type: 'cycling'}), 'otherSport'],
      [buildRecording({startMs: 0}), 'recordingDateImplausible'],
      [buildRecording({startMs: NOW_MS + 30 * DAY_MS}), 'recordingDateImplausible'],
      [buildRecording({startMs: NOW_MS - 2 * DAY_MS, distanceM: 0}), 'recordingStationary'],
    ];
    expect(
      await importTexts(
        runtime,
        outcomesByText.map(([text]) => text),
      ),
    ).toEqual(outcomesByText.map(([, outcome]) => outcome));
    expect(await loadAllActivities(runtime.database)).toMatchObject([
      {
        source: 'manual',
        externalId: '2026-06-09T12:00:00.000Z',
        kind: 'trail',
        distanceM: 6000,
        movingTimeS: 1800,
        elevGainM: 300,
        elevLossM: 0,
      },
    ]);
  });

  test('an old recording and its own export add nothing after a restart', async () => {
    const runtime = await createRuntime();
    const text = buildRecording({startMs: Date.UTC(2019, 6, 1)});
    await importTexts(runtime, [text]);
    await shareActivityGpx(runtime, (await loadAllActivities(runtime.database))[0], 'Run');
    const [exported] = runtime.services.shareSheet.sharedItems;
    expect(await importTexts(await createRuntime(runtime.services), [text, exported.text])).toEqual(
      ['duplicate', 'duplicate'],
    );
  });
});
