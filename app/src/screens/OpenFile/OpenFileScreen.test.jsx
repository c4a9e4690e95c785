import {act, screen, waitFor} from '@testing-library/react-native';
import {buildRecordingGpx} from '../../../../test/builders/gpx.js';
import {buildRace} from '../../../../test/builders/records.js';
import {pressButton} from '../../../test/pressButton.js';
import {renderApp} from '../../../test/renderApp.jsx';

const buildFile = (name, options) => ({
  name: `${name}.gpx`,
  bytes: new TextEncoder().encode(buildRecordingGpx({name, stepM: 100, ...options})),
});
const deliverFiles = (services, files) =>
  act(async () => services.fileReceiver.deliverFiles(files));
const waitForCleanup = ({filePicker}) =>
  waitFor(() => expect(filePicker.listCachedPaths()).toEqual([]));

test('a course that launches the app opens in a new race without a question', async () => {
  const {services} = await renderApp({
    prepareServices: ({fileReceiver}) =>
      fileReceiver.deliverFiles([buildFile('Crête 100%')], {isLaunch: true}),
  });
  await screen.findByText('Crête 100%.gpx');
  expect(screen.getByLabelText('Race name').props.value).toBe('Crête 100%');
  await waitForCleanup(services);
});

test('a GPX file with times can be left, imported or made the course of a race', async () => {
  const race = buildRace({name: 'Autumn Trail', date: '2099-10-01'});
  const {services, runtime} = await renderApp({records: [{type: 'race', fields: race}]});
  const files = [buildFile('Loop', {daysAgo: 2})];
  await deliverFiles(services, files);
  await screen.findByText('Is this a run or a course?');
  expect(services.filePicker.listCachedPaths()).toHaveLength(1);
  await pressButton('Back');
  await waitForCleanup(services);
  expect(runtime.database.listRecords('activity')).toEqual([]);

  await deliverFiles(services, files);
  await pressButton('Add it to History');
  await waitForCleanup(services);
  expect(runtime.database.listRecords('activity')).toMatchObject([{distanceM: 10_000}]);

  await deliverFiles(services, files);
  await pressButton(/Autumn Trail/);
  await screen.findByTestId('course-preview');
  expect(screen.getByLabelText('Race name').props.value).toBe('Autumn Trail');
  expect(runtime.database.getRecord('race', race.id).course).toBeNull();
});
