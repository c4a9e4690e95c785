import {act, fireEvent, screen, waitFor, within} from '@testing-library/react-native';
import {buildActivity} from '../../../../test/builders/records.js';
import {pressButton} from '../../../test/pressButton.js';
import {renderApp} from '../../../test/renderApp.jsx';

const MILES_PROFILE = {type: 'profile', fields: {id: 'profile', units: 'mi'}};
const RUN = buildActivity({
  id: 'run',
  name: 'Ridge loop',
  startAt: '2024-06-15T12:00:37.000Z',
  distanceM: 10_003,
  elevGainM: 301,
  elevLossM: 287,
});
const RECORDS = [
  RUN,
  buildActivity({kind: 'strength', distanceM: 0, startAt: '2024-06-17T12:00:00.000Z'}),
].map(fields => ({type: 'activity', fields}));

test('History totals a month, filters it and opens an activity', async () => {
  await renderApp({records: RECORDS, route: 'Tabs', params: {screen: 'History'}});
  expect(await screen.findByTestId('month-header')).toHaveTextContent(
    /June 2024.*2 activities.*10\.0 km.*1 h 40 min.*301 m/,
  );
  fireEvent.press(screen.getByRole('radio', {name: 'Hike'}));
  expect(await screen.findByText('No hikes yet')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('radio', {name: 'Strength'}));
  fireEvent.press(await screen.findByTestId('activity-row'));
  const detail = within(await screen.findByTestId('screen-ActivityDetail'));
  expect(detail.getByText('50:00')).toBeOnTheScreen();
  expect(detail.queryByText('Exclude from predictions')).toBeNull();
});

test('Activity detail converts to miles and survives the deletion of its record', async () => {
  const {runtime} = await renderApp({
    records: [...RECORDS, MILES_PROFILE],
    route: 'ActivityDetail',
    params: {activityId: 'run'},
  });
  await screen.findByText('Ridge loop');
  expect(screen.getByTestId('screen-ActivityDetail')).toHaveTextContent(
    /Distance, mi6\.22.*Pace, \/mi8:03.*Gain, ft988/,
  );
  await act(() => runtime.database.deleteRecord('activity', 'run'));
  expect(await screen.findByText('This activity is not here')).toBeOnTheScreen();
});

test('the form shows a failed save, and renaming in miles changes no figure', async () => {
  const {runtime, services} = await renderApp({
    records: [...RECORDS, MILES_PROFILE],
    route: 'ActivityForm',
    params: {activityId: 'run'},
  });
  fireEvent.changeText(await screen.findByLabelText('Name (optional)'), ' Summit loop ');
  // Another phone's edit arrives while the form is open.
  await act(() => runtime.database.saveRecord('activity', {id: 'run', kind: 'trail'}));
  services.keyValueStorage.writeError = new Error('The disk is full.');
  await pressButton('Save activity');
  expect(await screen.findByText(/Could not save on this phone/)).toBeOnTheScreen();

  services.keyValueStorage.writeError = null;
  await pressButton('Save activity');
  await waitFor(() =>
    expect(runtime.database.getRecord('activity', 'run')).toMatchObject({
      ...RUN,
      name: 'Summit loop',
      kind: 'trail',
    }),
  );
});

test('connecting Apple Health on Import activities leads to Import progress', async () => {
  await renderApp({route: 'ImportActivities'});
  await pressButton('Connect Apple Health');
  expect(await screen.findByText('The last import added 5 activities.')).toBeOnTheScreen();
  expect(screen.getByTestId('import-health')).toHaveTextContent(/Imported5Skipped1/);
});
