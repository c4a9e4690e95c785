import {fireEvent, screen} from '@testing-library/react-native';
import {buildLiveRace} from '../../../../test/builders/liveRace.js';
import {pressButton} from '../../../test/pressButton.js';
import {renderApp} from '../../../test/renderApp.jsx';
import {createMapStore} from '../../device/createMapStore.js';

const {raceId, records} = buildLiveRace();
const options = {records, route: 'RaceDetail', params: {raceId}};

test('the map is downloaded after a failure, and deleted after a confirmation', async () => {
  const {mapStore} = (await renderApp(options)).services;
  mapStore.setFetchResource(() => Promise.reject(new Error('No connection.')));
  await pressButton('Download the map');
  await screen.findByText(/^The download stopped/);

  mapStore.setFetchResource(async () => {});
  await pressButton('Download the map');
  await screen.findByText(/^Saved on this phone/);

  fireEvent.press(screen.getByLabelText('Delete the map'));
  await pressButton('Delete');
  await screen.findByText(/^For where there is no signal/);
  expect(await mapStore.listPacks('')).toEqual([]);
});

test('a build without a Mapbox token offers no download', async () => {
  await renderApp({
    ...options,
    prepareServices: services =>
      (services.mapStore = createMapStore({mapbox: {}, accessToken: ''})),
  });
  expect(await screen.findByLabelText('Race plan')).toBeOnTheScreen();
  expect(screen.queryByTestId('offline-map')).toBeNull();
});
