import {getLocalTimeMs} from '@ridgepace/shared';
import {act, fireEvent, screen, waitFor, within} from '@testing-library/react-native';
import {buildPlanRecords} from '../../../../test/builders/training.js';
import {pressButton} from '../../../test/pressButton.js';
import {renderApp} from '../../../test/renderApp.jsx';
import {navigationRef} from '../../navigation/navigationRef.js';

const TUESDAY = '2027-03-02';
const INTERVALS = {
  date: TUESDAY,
  kind: 'intervals',
  workout: 'tempo',
  steps: [
    {kind: 'repeat', repeatCount: 3, steps: [{kind: 'work', durationS: 150, paceSPerKm: 285}]},
  ],
};

const setClock = ({clock}) => clock.setNowMs(getLocalTimeMs(TUESDAY, '06:00'));

test('a plan is created from the empty Training tab', async () => {
  await renderApp({route: 'Training', prepareServices: setClock});
  expect(screen.getByLabelText('Start a free run')).toBeOnTheScreen();
  await pressButton('Create a plan');
  expect(await screen.findByText('Starting with run and walk')).toBeOnTheScreen();
  await pressButton('Create plan');
  expect(await screen.findByText('Week 1 of 12')).toBeOnTheScreen();
  expect(await screen.findByLabelText('Reminder time')).toHaveDisplayValue('07:00');
});

test('a reminder pressed before launch opens its workout, and the sheet closes if sync deletes it', async () => {
  const {runtime} = await renderApp({
    records: buildPlanRecords([INTERVALS]),
    async prepareServices(services) {
      const scheduler = services.notificationScheduler;
      setClock(services);
      await scheduler.requestPermission();
      await scheduler.showNotification({
        id: 'reminder:session-1',
        data: {route: 'Training', sessionId: 'session-1'},
      });
      await scheduler.pressNotification('reminder:session-1');
    },
  });
  expect(await screen.findByTestId('sheet')).toHaveTextContent(
    /Repeat 3 times.*2 min 30 s.*4:45 \/km/,
  );
  await act(() => runtime.database.deleteRecord('planSession', 'session-1'));
  expect(screen.queryByTestId('sheet')).toBeNull();
  expect(screen.getByLabelText('Reset plan')).toBeOnTheScreen();
});

test("Home shows today's workout, and a failed tick is reported and changes nothing", async () => {
  const {services, runtime} = await renderApp({
    records: buildPlanRecords([INTERVALS]),
    prepareServices: setClock,
  });
  fireEvent.press(within(await screen.findByTestId('today-workout')).getByText('Tempo intervals'));
  jest.spyOn(services.keyValueStorage, 'setMany').mockRejectedValue(new Error('Disk full'));
  await pressButton('Mark done');
  await waitFor(() =>
    expect(screen.getAllByText(/Could not save on this phone/)).not.toHaveLength(0),
  );
  expect(screen.getByTestId('sheet')).toBeOnTheScreen();
  expect(runtime.database.getRecord('planSession', 'session-1').done).toBe(false);
});

test('Back while a run is being saved leaves the tabs in place', async () => {
  const {runtime} = await renderApp({route: 'Training'});
  let finishSave;
  jest
    .spyOn(runtime.workouts.run, 'stopRun')
    .mockReturnValue(new Promise(resolve => (finishSave = resolve)));
  await pressButton('Start a free run');
  // `pressButton` would wait for the whole action, which ends only with the save.
  fireEvent.press(await screen.findByRole('button', {name: 'Stop'}));
  await pressButton('Stop and save');
  await act(async () => navigationRef.goBack());
  await act(async () => finishSave('activity'));
  expect(navigationRef.getRootState().routes.map(({name}) => name)).toEqual(['Tabs']);
});
