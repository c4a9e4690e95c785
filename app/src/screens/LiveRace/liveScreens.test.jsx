import {act, fireEvent, screen} from '@testing-library/react-native';
import {View} from 'react-native';
import {buildLiveRace, listCourseFixes} from '../../../../test/builders/liveRace.js';
import {pressButton} from '../../../test/pressButton.js';
import {renderApp} from '../../../test/renderApp.jsx';
import {createMapView} from '../../device/createMapView.jsx';
import {navigationRef} from '../../navigation/navigationRef.js';

const {raceId, course, records} = buildLiveRace();

const openScreen = (route, params) => act(async () => navigationRef.navigate(route, params));
const runCourse = ({locationProvider}, toM) =>
  act(async () => locationProvider.emitFixes(listCourseFixes(course, {toM})));

async function renderLiveRace(prepareServices) {
  const app = await renderApp({records, prepareServices});
  const {database, liveRace} = app.runtime;
  await act(() => liveRace.startRace(database.getRecord('race', raceId)));
  await runCourse(app.services, 1500);
  await openScreen('LiveRace', {raceId});
  return app;
}

describe('live race', () => {
  test('shows progress, the next checkpoint and a warning while notifications are off', async () => {
    const {services} = await renderLiveRace(({notificationScheduler}) =>
      notificationScheduler.setPermission('denied'),
    );
    expect(screen.getByText('10.5 to go')).toBeOnTheScreen();
    expect(screen.getByText('Larch Refuge')).toBeOnTheScreen();
    expect(await screen.findByText(/^Notifications are off/)).toBeOnTheScreen();
    expect(await screen.findByText('Weather unavailable')).toBeOnTheScreen();
    expect(services.wakeLock.isHeld).toBe(true);
  });

  test('offers to save again when Finish cannot be stored, and questions an impossible time', async () => {
    const {services} = await renderLiveRace();
    services.keyValueStorage.writeError = new Error('SQLITE_FULL');
    fireEvent.press(screen.getByRole('button', {name: 'Finish'}));
    expect(screen.getByText(/There is still 10\.5\skm to go/)).toBeOnTheScreen();
    await pressButton('Finish race');
    await screen.findByRole('button', {name: 'Save again'});

    services.keyValueStorage.writeError = null;
    await pressButton('Save again');
    fireEvent.press(await screen.findByRole('button', {name: 'Save result'}));
    expect(await screen.findByText(/far faster than expected/)).toBeOnTheScreen();
    await pressButton('Check the time');
  });

  test('keeps a checkpoint beyond its typed distance until the runner confirms it', async () => {
    const {services} = await renderLiveRace();
    await act(async () =>
      services.locationProvider.emitFixes(listCourseFixes(course, {fromM: 1500, toM: 4400})),
    );
    expect(screen.getByTestId('due-station')).toHaveTextContent(/^Close toLarch Refuge/);
    await pressButton('I’m at this checkpoint');
    expect(screen.getByTestId('current-station')).toHaveTextContent(/^You are atLarch Refuge/);
    await pressButton('Undo, I’m not there');
    expect(screen.getByTestId('due-station')).toHaveTextContent(/^Close toLarch Refuge/);
  });

  test('keeps the undo and the cut-off of an early tap, and marks old figures', async () => {
    const {services, runtime} = await renderLiveRace();
    const runOn = (fromM, toM) =>
      act(async () => services.locationProvider.emitFixes(listCourseFixes(course, {fromM, toM})));
    const cutoff = {kind: 'elapsed', elapsedS: 2400};
    await act(() => runtime.database.saveRecord('checkpoint', {id: 'checkpoint-1', cutoff}));
    await runOn(1500, 3450);
    await pressButton('I’m at this checkpoint');
    await runOn(3450, 3900);
    expect(screen.getByTestId('passed-station')).toHaveTextContent(/Cut-off in 18\smin/);
    await pressButton('Undo, I’m not there');

    services.clock.advanceTime(2400_000);
    await act(async () => navigationRef.goBack());
    await openScreen('LiveRace', {raceId});
    expect(screen.getByTestId('live-hero')).toHaveTextContent(
      /^Figures from your last position.*Cut-off passed 22\smin ago/,
    );
  });

  test('after Finish in mid-race, "Did not finish" has the distance and time reached', async () => {
    const {services, runtime} = await renderLiveRace();
    services.clock.advanceTime(3600_000);
    fireEvent.press(screen.getByRole('button', {name: 'Finish'}));
    await pressButton('Finish race');
    expect(await screen.findByText('Did you finish?')).toBeOnTheScreen();
    fireEvent.press(screen.getByRole('radio', {name: 'Did not finish'}));
    expect(screen.getByDisplayValue('1.5')).toBeOnTheScreen();
    expect(screen.queryByDisplayValue('1')).toBeNull();
    expect(runtime.database.getRecord('raceResult', raceId)).toBeNull();
  });

  test('asks about an estimated lap, and takes another in two presses', async () => {
    const laps = buildLiveRace({elevGainM: 0, lapCount: 12});
    const {runtime, services} = await renderApp({records: laps.records});
    await act(async () => {
      await runtime.liveRace.startRace(runtime.database.getRecord('race', raceId));
      services.locationProvider.emitFixes(listCourseFixes(laps.course, {toM: 1500}));
      services.clock.advanceTime(660_000);
      services.locationProvider.emitFixes(listCourseFixes(laps.course, {fromM: 3500, toM: 3600}));
    });
    await openScreen('LiveRace', {raceId});
    expect(screen.getByText(/^Lap 2\s·\s1\.6\skm\. Is that right/)).toBeOnTheScreen();
    await pressButton('Change');
    await pressButton(/^Lap 4/);
    expect(screen.getByText('8.4 to go')).toBeOnTheScreen();
    expect(screen.queryByText(/Is that right/)).toBeNull();
  });

  test('keeps the recording of a deleted race', async () => {
    const {runtime} = await renderLiveRace();
    await act(() => runtime.database.deleteRecord('race', raceId));
    expect(await screen.findByText('This race was deleted')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Stop and save'})).toBeOnTheScreen();
  });
});

describe('Mapbox view', () => {
  /** Renders the live race with the real map adapter over a fake of @rnmapbox/maps. */
  async function renderMap(accessToken) {
    const calls = [];
    const componentNames = ['MapView', 'Camera', 'ShapeSource', 'LineLayer', 'CircleLayer'];
    const createComponent = name => props => {
      if (!calls.includes(name)) calls.push(name);
      return <View testID={props.id ?? name} {...props} style={null} />;
    };
    const mapbox = {
      ...Object.fromEntries(componentNames.map(name => [name, createComponent(name)])),
      setAccessToken: async token => calls.push(`token ${token}`),
      setTelemetryEnabled: isEnabled => calls.push(`telemetry ${isEnabled}`),
    };
    await renderLiveRace(
      services => (services.MapView = createMapView({...services, mapbox, accessToken})),
    );
    return calls;
  }

  test('is never configured or mounted without a token', async () => {
    expect(await renderMap('')).toEqual([]);
    expect(screen.getByTestId('route-outline')).toBeOnTheScreen();
  });

  test('draws the course after the token is set, and stays when a tile fails', async () => {
    const calls = await renderMap('pk.test');
    expect(calls.slice(0, 3)).toEqual(['token pk.test', 'telemetry false', 'MapView']);
    expect(screen.getByTestId('course').props.shape.coordinates[0]).toEqual([6.8694, 45.9237]);

    fireEvent(screen.getByTestId('MapView'), 'didFinishLoadingStyle');
    fireEvent(screen.getByTestId('MapView'), 'mapLoadingError');
    expect(screen.queryByTestId('route-outline')).toBeNull();

    await pressButton('Zoom to my position');
    const {coordinates} = screen.getByTestId('position').props.shape;
    expect(screen.getByTestId('Camera').props.centerCoordinate).toEqual(coordinates);
  });

  test('keeps loading behind the plain map after an error', async () => {
    await renderMap('pk.test');
    fireEvent(screen.getByTestId('MapView'), 'mapLoadingError');
    expect(screen.getByTestId('MapView')).toBeOnTheScreen();
    await pressButton('Zoom to my position');
    expect(screen.getByLabelText('Map around your position')).toBeOnTheScreen();
  });
});

describe('live workouts', () => {
  test('a run shows its distance and step, and pauses', async () => {
    const {services, runtime} = await renderApp();
    const planSession = {id: 'session', steps: [{kind: 'run', distanceM: 5000, paceSPerKm: 360}]};
    await act(() => runtime.workouts.run.startRun({planSession, name: 'Easy run'}));
    await openScreen('LiveRun');
    await runCourse(services, 600);
    expect(screen.getByTestId('run-distance')).toHaveTextContent(/0\.60/);
    expect(screen.getByTestId('run-step')).toHaveTextContent(/Aim for 6:00.*4\.40/);

    await pressButton('Pause');
    expect(screen.getByRole('button', {name: 'Resume'})).toBeOnTheScreen();
    expect(services.wakeLock.isHeld).toBe(false);
  });

  test('a strength workout can be skipped through to its end', async () => {
    const {services, runtime} = await renderApp();
    const planSession = {
      id: 'session',
      exercises: [{code: 'squat', sets: 1, workS: 600, restS: 60}],
    };
    await act(() => runtime.workouts.strength.startWorkout({planSession, name: 'Strength'}));
    await openScreen('LiveStrength');
    await pressButton('Skip');
    expect(screen.getByTestId('strength-timer')).toHaveTextContent(/Work.*Squat.*Set 1 of 1/);

    await pressButton('Skip');
    expect(screen.getByRole('button', {name: 'Save workout'})).toBeOnTheScreen();
    expect(services.haptics.playedCues).toEqual(['impact', 'success']);
  });
});
