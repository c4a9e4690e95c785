import {DAY_MS} from '@ridgepace/shared';
import {act, screen} from '@testing-library/react-native';
import {
  buildRace,
  buildTrainingRecords,
  getRelativeDate,
} from '../../../../test/builders/records.js';
import {renderApp} from '../../../test/renderApp.jsx';
import {navigationRef} from '../../navigation/navigationRef.js';

// The prediction is 3,000 s × (87.5 / 10)^1.06 = 29,899 s, and × (29,899 / 10,800)^0.17 it is 35,549 s.
const PLAN_TIME_PATTERN = /9:52 with fatigue and stops/;
const race = buildRace({date: getRelativeDate(-3)});
const params = {raceId: race.id};
const records = [...buildTrainingRecords(Date.now() - 5 * DAY_MS), {type: 'race', fields: race}];

async function expectText(route, routeParams, pattern) {
  await act(async () => navigationRef.navigate(route, routeParams));
  expect(await screen.findByText(pattern)).toBeOnTheScreen();
}

test('the prediction of a finished race has its plan time on every screen', async () => {
  const result = {type: 'raceResult', fields: {id: race.id, finishS: 36_000}};
  await renderApp({records: [...records, result]});
  await expectText('Tabs', {screen: 'Profile'}, PLAN_TIME_PATTERN);
  for (const route of ['RaceDetail', 'Analysis', 'ResultEntry', 'Splits', 'Nutrition']) {
    await expectText(route, params, PLAN_TIME_PATTERN);
  }
});

test('a goal time does not replace the plan time on the live screen', async () => {
  const goal = {type: 'racePlan', fields: {id: race.id, goalS: 11 * 3600}};
  const {runtime} = await renderApp({records: [...records, goal]});
  await act(() => runtime.liveRace.startRace(runtime.database.getRecord('race', race.id)));
  await expectText('LiveRace', params, /Predicted 8:18\s·\sPlan 9:52\s·\sGoal 11:00/);
});
