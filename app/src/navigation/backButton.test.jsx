import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {BackHandler, Modal} from 'react-native';
import {buildLiveRace} from '../../../test/builders/liveRace.js';
import {buildRace} from '../../../test/builders/records.js';
import {pressButton} from '../../test/pressButton.js';
import {renderApp} from '../../test/renderApp.jsx';
import {navigationRef} from './navigationRef.js';

const {raceId, records} = buildLiveRace();
const rankingProfile = {type: 'profile', fields: {id: 'profile', rankingOptIn: true}};
const addListenerSpy = jest.spyOn(BackHandler, 'addEventListener');
const getRouteName = () => navigationRef.getCurrentRoute().name;

/** Android sends the event to the top modal, or else to the listener of the navigation container. */
function pressBackButton() {
  const modal = screen.UNSAFE_queryAllByType(Modal).at(-1);
  const [, handleBackPress] = addListenerSpy.mock.lastCall;
  return act(async () => void (modal?.props.onRequestClose ?? handleBackPress)());
}

test.each([
  ['RaceForm', null, 'Race name'],
  ['ActivityForm', null, 'Distance'],
  ['ResultEntry', null, 'Gels eaten (optional)'],
  ['Ranking', null, 'Official race name'],
  ['Checkpoints', /^Add (by hand|checkpoint)$/, 'Name'],
  ['Checkpoints', /^Finish/, 'Time after the start, hours'],
  ['RacePlan', 'Goal time', 'Goal time, hours'],
  ['MentalLog', 'Add entry', 'Note'],
  ['Settings', /Personal details/, /^Birth year/],
])('asks before it discards text on %s (sheet: %s)', async (route, sheetButtonName, label) => {
  await renderApp({records: [...records, rankingProfile], route, params: {raceId}});
  if (sheetButtonName) await pressButton(sheetButtonName);
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, '12'));

  await pressBackButton();
  await pressButton('Keep editing');
  expect(screen.getByLabelText(label)).toHaveDisplayValue('12');

  await pressBackButton();
  await pressButton('Discard');
  expect(screen.queryByLabelText(label)).toBeNull();
  expect(getRouteName()).toBe(sheetButtonName ? route : 'Home');
});

test('leaves a recording running, with a banner that reopens it', async () => {
  await renderApp({route: 'Tabs', params: {screen: 'Training'}});
  await pressButton('Start a free run');
  await screen.findByTestId('screen-LiveRun');

  await pressBackButton();
  expect(getRouteName()).toBe('Training');
  await act(async () => fireEvent.press(screen.getByTestId('active-banner')));
  expect(await screen.findByRole('button', {name: 'Pause'})).toBeOnTheScreen();
});

test('keeps the tabs when it is pressed while a result is being saved', async () => {
  const pastRecords = [
    {type: 'race', fields: buildRace({id: 'past', date: '2020-06-06'})},
    {type: 'raceResult', fields: {id: 'past', finishS: 30_000}},
  ];
  const {services} = await renderApp({
    records: pastRecords,
    route: 'ResultEntry',
    params: {raceId: 'past'},
  });
  const input = await screen.findByLabelText('Finish time, seconds');
  await act(async () => fireEvent.changeText(input, '12'));
  const {setMany} = services.keyValueStorage;
  let resumeWrites;
  const writesResumed = new Promise(resolve => (resumeWrites = resolve));
  const writeSpy = jest
    .spyOn(services.keyValueStorage, 'setMany')
    .mockImplementation(entries => writesResumed.then(() => setMany(entries)));
  fireEvent.press(screen.getByRole('button', {name: 'Save result'}));
  await waitFor(() => expect(writeSpy).toHaveBeenCalled());

  await pressBackButton();
  await pressButton('Discard');
  await act(async () => resumeWrites());
  await act(() => new Promise(resolve => setTimeout(resolve, 200)));
  expect(navigationRef.getRootState().routes.map(({name}) => name)).toEqual(['Tabs']);
});
