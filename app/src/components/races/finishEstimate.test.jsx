import {getRaceStartMs} from '@ridgepace/shared';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {
  buildRace,
  buildTrainingRecords,
  getRelativeDate,
} from '../../../../test/builders/records.js';
import {pressButton} from '../../../test/pressButton.js';
import {renderApp} from '../../../test/renderApp.jsx';
import {navigationRef} from '../../navigation/navigationRef.js';

// The prediction is 3,000 s × (87.5 / 10)^1.06 = 29,899 s. The fitness is 2,574 s and the course factor
// 9.101, so the estimate is 23,431 s × (23,431 / 7,200)^0.15 = 27,968 s.
const race = buildRace({date: getRelativeDate(-3)});
const params = {raceId: race.id};
const raceRecord = {type: 'race', fields: race};
const records = [...buildTrainingRecords(getRaceStartMs(race)), raceRecord];

async function expectText(route, routeParams, pattern) {
  await act(async () => navigationRef.navigate(route, routeParams));
  expect(await screen.findAllByText(pattern)).not.toHaveLength(0);
}

test('a finished race has the same estimate and prediction on every screen', async () => {
  const result = {type: 'raceResult', fields: {id: race.id, finishS: 36_000}};
  await renderApp({records: [...records, result]});
  for (const route of ['Tabs', 'RaceDetail', 'Analysis', 'ResultEntry']) {
    await expectText(route, route === 'Tabs' ? {screen: 'Profile'} : params, /\b7:46\b/);
    expect(screen.getAllByText(/8:18:19/)).not.toHaveLength(0);
  }
});

test('a goal does not replace the estimate on the live screen', async () => {
  const goal = {type: 'racePlan', fields: {id: race.id, goalS: 11 * 3600}};
  const {runtime} = await renderApp({records: [...records, goal]});
  await act(() => runtime.liveRace.startRace(runtime.database.getRecord('race', race.id)));
  await expectText('LiveRace', params, /Predicted 8:18\s·\sRealistic 7:46\s·\sGoal 11:00/);
});

test('the result form of a race that precedes all training names no time', async () => {
  const olderRecord = {type: 'race', fields: {...race, date: getRelativeDate(-60)}};
  await renderApp({records: [...buildTrainingRecords(), olderRecord]});
  await expectText('ResultEntry', params, 'Finish time');
  expect(screen.queryByText(/realistic finish|predicted/i)).toBeNull();
});

test('in miles the minimum distance is one that a run can be typed as', async () => {
  const profile = {type: 'profile', fields: {id: 'profile', units: 'mi'}};
  await renderApp({records: [profile, raceRecord]});
  await expectText('RaceDetail', params, /3\.11\smi or more/);
  await expectText('ImportActivities', undefined, /3\.11\smi/);
});

test('a past result is questioned if it contradicts the training or keeps the initial date', async () => {
  const {runtime} = await renderApp({records: buildTrainingRecords(), route: 'PastResult'});
  await pressButton('Marathon', 'radio');
  fireEvent.changeText(screen.getByLabelText(/^Elevation gain/), '0');
  fireEvent.changeText(screen.getByLabelText(/^Finish time, minutes/), '110');
  fireEvent.press(screen.getByRole('button', {name: 'Save result'}));
  expect(await screen.findByText(/^1.h 50.min is a pace of 2:36/)).toBeOnTheScreen();
  await pressButton('Yes, save it');
  await pressButton('Change the date');
  expect(runtime.database.listRecords('race')).toEqual([]);
});

test('a prediction that is slower than the estimate is not called too fast', async () => {
  // The prediction is the reference's 50:00, and the estimate is the fitness of 2,574 s.
  const totals = {type: 'road', distanceM: 10_000, elevGainM: 0, elevLossM: 0};
  const fields = buildRace({...totals, date: getRelativeDate(30)});
  await renderApp({records: [...buildTrainingRecords(), {type: 'race', fields}]});
  fireEvent.press(await screen.findByTestId('finish-times'));
  expect(await screen.findByText(/^50:00 stretches.*racing harder/)).toBeOnTheScreen();
});
