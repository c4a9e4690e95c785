import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {buildActivity, buildRace} from '../../../../test/builders/records.js';
import {pressButton} from '../../../test/pressButton.js';
import {renderApp} from '../../../test/renderApp.jsx';

const RUN = buildActivity({id: 'run', distanceM: 14_000, movingTimeS: 5000});
const RECORDS = Object.entries({
  activity: RUN,
  race: buildRace({id: 'race', date: '2024-06-15'}),
  raceResult: {id: 'race', finishS: 30_000},
  checkpoint: {id: 'refuge', raceId: 'race', name: 'Refuge', distanceM: 12_000},
}).map(([type, fields]) => ({type, fields}));

async function openForm(route, params) {
  const {database} = (await renderApp({records: RECORDS, route, params})).runtime;
  return {
    /** Has the effect of a sync on the open form. */
    receiveEdit: (type, fields) => act(() => database.saveRecord(type, fields)),
    expectRecord: (type, fields) =>
      waitFor(() => expect(database.getRecord(type, fields.id)).toMatchObject(fields)),
  };
}

const typeText = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

test('a checkpoint keeps a cut-off that arrived while its stop was edited', async () => {
  const {receiveEdit, expectRecord} = await openForm('Checkpoints', {raceId: 'race'});
  fireEvent.press(await screen.findByText(/Refuge/));
  await typeText(/^Planned stop/, '7');
  const cutoff = {kind: 'elapsed', elapsedS: 9000};
  await receiveEdit('checkpoint', {id: 'refuge', cutoff});
  await pressButton('Save');
  await expectRecord('checkpoint', {id: 'refuge', stopMinutes: 7, cutoff});
});

test('a form keeps its units when the setting changes', async () => {
  const {receiveEdit, expectRecord} = await openForm('ActivityForm', {activityId: 'run'});
  await typeText(/^Name/, 'Ridge loop');
  await receiveEdit('profile', {id: 'profile', units: 'mi'});
  expect(screen.getByHintText('km')).toHaveDisplayValue('14');
  await pressButton('Save activity');
  await expectRecord('activity', {id: 'run', name: 'Ridge loop', distanceM: 14_000});
});

test('a new distance is not saved into what has become a strength workout', async () => {
  const {receiveEdit, expectRecord} = await openForm('ActivityForm', {activityId: 'run'});
  await typeText(/^Distance/, '15');
  await receiveEdit('activity', {id: 'run', kind: 'strength', distanceM: 0, name: 'Gym'});
  await pressButton('Save activity');
  await expectRecord('activity', {id: 'run', kind: 'run', distanceM: 15_000, name: 'Gym'});
});

test('a result keeps a time that was corrected while its gels were entered', async () => {
  const {receiveEdit, expectRecord} = await openForm('ResultEntry', {raceId: 'race'});
  await typeText(/^Gels/, '12');
  await receiveEdit('raceResult', {id: 'race', finishS: 30_500});
  await pressButton('Save result');
  await expectRecord('raceResult', {id: 'race', finishS: 30_500, reportedGelCount: 12});
});

test('an untouched inline rename keeps a name that arrived meanwhile', async () => {
  const {receiveEdit} = await openForm('Tabs', {screen: 'Races'});
  const row = await screen.findByTestId('race-row');
  await act(async () =>
    fireEvent(row, 'accessibilityAction', {nativeEvent: {actionName: 'rename'}}),
  );
  await receiveEdit('race', {id: 'race', name: 'Larch Trail'});
  await pressButton('Save');
  expect(await screen.findByTestId('race-row')).toHaveTextContent(/Larch Trail/);
});

test('the preview of conditions includes those that arrived while the sheet was open', async () => {
  const records = [...RECORDS, {type: 'race', fields: buildRace({id: 'next', date: '2099-06-13'})}];
  const {runtime} = await renderApp({records, route: 'RaceDetail', params: {raceId: 'next'}});
  fireEvent.press(await screen.findByTestId('conditions'));
  await typeText(/^Expected high/, '32');
  await act(() => runtime.database.saveRecord('race', {id: 'next', ground: 'technical'}));
  // The same course took 30,000 s, and 30,000 s × 1.10 × 1.05 = 9:37:30.
  expect(screen.getByTestId('conditions-preview')).toHaveTextContent(/9:38/);
});
