import {getLocalTimeMs} from '@ridgepace/shared';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {buildPlanSettings} from '../../../../test/builders/training.js';
import {pressButton} from '../../../test/pressButton.js';
import {renderApp} from '../../../test/renderApp.jsx';
import {getActivePlan} from '../../data/training/planState.js';
import {navigationRef} from '../../navigation/navigationRef.js';

const TUESDAY = '2027-03-02';
const RUN_TEST_ID = `session-${TUESDAY}-easy`;

/** Renders `route` with a plan that has a run today. `revisePlan` replaces every session's record. */
async function renderWithPlan(route) {
  const {runtime} = await renderApp({
    route,
    prepareServices: ({clock}) => clock.setNowMs(getLocalTimeMs(TUESDAY, '06:00')),
  });
  const getRun = () =>
    getActivePlan(runtime.database).planSessions.find(
      ({date, kind}) => date === TUESDAY && kind === 'easy',
    );
  const revisePlan = fields =>
    act(async () => {
      const previousId = getRun()?.id;
      await runtime.training.savePlan(buildPlanSettings({availableDays: [1, 3, 5], ...fields}));
      await runtime.training.refreshPlan();
      expect(getRun()?.id).not.toBe(previousId);
      // The app deletes a replaced record after a sync, and this test has no server.
      if (previousId) await runtime.database.deleteRecord('planSession', previousId);
    });
  await revisePlan({format: 'full'});
  await act(() =>
    runtime.database.saveRecord('planSession', {id: getRun().id, targetElevGainM: 100}),
  );
  return {getRun, revisePlan};
}

test.each(['Home', 'Training'])('on %s, a typed edit survives a plan revision', async route => {
  const {getRun, revisePlan} = await renderWithPlan(route);
  fireEvent.press(await screen.findByTestId(RUN_TEST_ID));
  await pressButton('Edit');
  fireEvent.changeText(screen.getByLabelText('Time, minutes'), '15');
  await revisePlan({format: 'running'});
  expect(screen.getByLabelText('Time, minutes')).toHaveDisplayValue('15');
  await pressButton('Save');
  expect(getRun()).toMatchObject({targetDurationS: 900, editedElevGainM: null});
});

test('a reminder from before a plan revision opens its workout', async () => {
  const {getRun, revisePlan} = await renderWithPlan('Training');
  const sessionId = getRun().id;
  await revisePlan({format: 'running'});
  await act(async () => navigationRef.navigate('Training', {sessionId}));
  await pressButton('Mark done');
  expect(getRun().done).toBe(true);
});

test('a sheet whose workout left the plan stays closed when the workout returns', async () => {
  const {revisePlan} = await renderWithPlan('Training');
  fireEvent.press(await screen.findByTestId(RUN_TEST_ID));
  expect(await screen.findByTestId('sheet')).toBeOnTheScreen();
  await revisePlan({format: 'strength'});
  await revisePlan({format: 'running'});
  expect(screen.getByTestId(RUN_TEST_ID)).toBeOnTheScreen();
  expect(screen.queryByTestId('sheet')).toBeNull();
});
