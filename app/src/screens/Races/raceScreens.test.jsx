import {getLocalTimeMs} from '@ridgepace/shared';
import {act, fireEvent, screen, within} from '@testing-library/react-native';
import {createRaceSeedRecord} from '../../../../dev/seed/races.js';
import {buildGpx, buildLinePoints, buildMultiTrackGpx} from '../../../../test/builders/gpx.js';
import {buildMeridianCourse} from '../../../../test/builders/meridianCourse.js';
import {
  buildRace,
  buildTrainingRecords,
  getRelativeDate,
} from '../../../../test/builders/records.js';
import {buildPlanRecords} from '../../../../test/builders/training.js';
import {pressButton} from '../../../test/pressButton.js';
import {renderApp} from '../../../test/renderApp.jsx';
import {LAST_SYNC_NAME} from '../../data/sync/createSyncController.js';
import {navigationRef} from '../../navigation/navigationRef.js';

// 5 km up at 12%, 1 km level, 4 km down at 15%.
const hillRecord = createRaceSeedRecord(
  {id: 'hill', name: 'Hill 10K', date: getRelativeDate(12), startTime: '09:00', type: 'trail'},
  buildMeridianCourse([
    [0, 400],
    [5000, 1000],
    [6000, 1000],
    [10_000, 400],
  ]),
);
const hillOptions = {records: [hillRecord], params: {raceId: 'hill'}};

const performAction = (element, actionName) =>
  act(async () => {
    fireEvent(element, 'accessibilityAction', {nativeEvent: {actionName}});
  });

describe('Home', () => {
  test('leads with the next race and asks for a recent result', async () => {
    const pastRace = buildRace({name: 'Valley Half', date: getRelativeDate(-2)});
    await renderApp({records: [hillRecord, {type: 'race', fields: pastRace}]});
    expect(screen.getByTestId('race-hero')).toHaveTextContent(/In 1[12] daysMountainHill 10K/);
    expect(screen.getByText('How did Valley Half go?')).toBeOnTheScreen();
  });

  // The slow end of the estimate is 10 h 24 min.
  test.each([
    ['03:00', 'Under way'],
    ['09:00', 'How did Ridge 50K go?'],
  ])('at %s after a 20:00 start without live tracking, shows "%s"', async (time, expectedText) => {
    const race = buildRace({date: '2026-09-04', startTime: '20:00'});
    await renderApp({
      records: [
        {type: 'race', fields: race},
        ...buildTrainingRecords(getLocalTimeMs(race.date)),
        ...buildPlanRecords([{date: '2026-09-15'}]),
      ],
      prepareServices: ({clock}) => clock.setNowMs(getLocalTimeMs('2026-09-05', time)),
    });
    expect(screen.getByText(/^(Under way|How did)/)).toHaveTextContent(expectedText);
    expect(screen.queryByText('Rest day') === null).toBe(expectedText === 'Under way');
  });

  test('waits for the first sync before it shows the empty state', async () => {
    const {runtime} = await renderApp();
    await act(runtime.sync.syncNow);
    runtime.sync.stop();
    await act(async () => runtime.sync.store.setState({status: 'syncing', error: null}));
    expect(screen.getByText('Restoring your data…')).toBeOnTheScreen();
    expect(screen.queryByText('Add your first race')).toBeNull();
    await act(async () => runtime.sync.store.setState({status: 'synced'}));
    expect(screen.getByText('Add your first race')).toBeOnTheScreen();
  });
});

test('Races renames and deletes through accessibility actions', async () => {
  const {runtime} = await renderApp({
    records: [hillRecord],
    route: 'Tabs',
    params: {screen: 'Races'},
  });
  await performAction(await screen.findByTestId('race-row'), 'rename');
  fireEvent.changeText(screen.getByDisplayValue('Hill 10K'), ' Spring 50K ');
  await pressButton('Save');
  expect(await screen.findByTestId('race-row')).toHaveTextContent(/Spring 50K/);

  await performAction(screen.getByTestId('race-row'), 'delete');
  expect(runtime.database.getRecord('race', 'hill').name).toBe('Spring 50K');
  await pressButton('Delete');
  await act(() => runtime.database.setLocalValue(LAST_SYNC_NAME, 0));
  expect(await screen.findByText('No races yet')).toBeOnTheScreen();
});

test('Race detail reads out its profile, lists the climb and survives the deletion of its race', async () => {
  const {runtime} = await renderApp({...hillOptions, route: 'RaceDetail'});
  const detail = within(screen.getByTestId('screen-RaceDetail'));
  for (const testId of ['profile-plot', 'route-outline']) {
    fireEvent(await detail.findByTestId(testId), 'layout', {nativeEvent: {layout: {width: 300}}});
  }
  expect(detail.getByText('0 km')).toBeOnTheScreen();
  await performAction(detail.getByRole('adjustable'), 'increment');
  expect(detail.getByTestId('profile-readout')).toHaveTextContent(
    'Distance0.5 kmElevation460 mGrade12%',
  );
  expect(detail.getByTestId('climb-row')).toHaveTextContent(/↑600 m5.0 km at 12%/);

  await act(() => runtime.database.deleteRecord('race', 'hill'));
  expect(screen.getByText('This race was deleted')).toBeOnTheScreen();
});

describe('the race form', () => {
  test('in miles, leaves untouched totals exact and converts edited ones', async () => {
    const records = [hillRecord, {type: 'profile', fields: {id: 'profile', units: 'mi'}}];
    const {runtime} = await renderApp({...hillOptions, records, route: 'RaceForm'});
    const savedRace = runtime.database.getRecord('race', 'hill');
    expect(await screen.findByLabelText('Distance')).toHaveDisplayValue('6.21');
    fireEvent.changeText(screen.getByLabelText('Elevation gain'), '2,500');
    await pressButton('Save race');
    await screen.findByTestId('screen-RaceDetail');
    expect(runtime.database.getRecord('race', 'hill')).toEqual({
      ...savedRace,
      elevGainM: 762,
      elevLossM: 762,
    });
  });

  test('needs a gain only off road, and Home then offers a training plan', async () => {
    const {runtime} = await renderApp({route: 'RaceForm'});
    fireEvent.changeText(await screen.findByLabelText('Race name'), 'City 10K');
    fireEvent.changeText(screen.getByLabelText('Date'), getRelativeDate(60));
    await pressButton('10K', 'radio');
    await pressButton('Save race');
    expect(screen.getAllByRole('alert')).toHaveLength(1);
    await pressButton('Road', 'radio');
    expect(screen.queryByRole('alert')).toBeNull();
    await pressButton('Save race');
    await screen.findByTestId('screen-RaceDetail');
    expect(runtime.database.listRecords('race')).toMatchObject([{elevGainM: 0, elevLossM: 0}]);
    await pressButton('Back');
    await pressButton(/^Train for this race/);
    expect(await screen.findByTestId('screen-PlanSetup')).toBeOnTheScreen();
  });

  test('refuses a future date and a distance that contradict the result', async () => {
    const race = buildRace({date: getRelativeDate(-30)});
    const {runtime} = await renderApp({
      records: [
        {type: 'race', fields: race},
        {type: 'raceResult', fields: {id: race.id, dnfKm: 42}},
      ],
      route: 'RaceForm',
      params: {raceId: race.id},
    });
    fireEvent.changeText(await screen.findByLabelText('Distance'), '40');
    fireEvent.changeText(screen.getByLabelText('Date'), getRelativeDate(335));
    await pressButton('Save race');
    expect(screen.getByText(/Add its next edition as a new race/)).toBeOnTheScreen();
    expect(screen.getByText(/you ran farther than this/)).toBeOnTheScreen();
    expect(runtime.database.getRecord('race', race.id)).toMatchObject(race);
  });

  test('asks which course of a file is the race, and corrects the loss with the gain', async () => {
    const {services} = await renderApp({route: 'RaceForm'});
    const climb = buildLinePoints({distanceM: 5000, elevGainM: 501});
    const text = buildMultiTrackGpx([
      {name: '5 km', points: climb},
      {name: '10 km', points: [...climb, ...[...climb].reverse()]},
    ]);
    services.filePicker.queueFiles([{name: 'all.gpx', bytes: Uint8Array.from(Buffer.from(text))}]);
    await pressButton('Choose course file');
    fireEvent.press(await screen.findByRole('radio', {name: /10 km/}));
    expect(screen.getByLabelText('Distance')).toHaveDisplayValue('10');

    const typeText = (label, value) =>
      act(async () => fireEvent.changeText(screen.getByLabelText(label), value));
    for (const value of ['', '4', '420']) await typeText('Elevation gain', value);
    expect(screen.getByLabelText('Elevation loss')).toHaveDisplayValue('420');
    await typeText('Elevation loss', '400');
    await typeText('Elevation gain', '430');
    expect(screen.getByLabelText('Elevation loss')).toHaveDisplayValue('400');
  });

  test('restores the figures of the file, and keeps everything when saving fails', async () => {
    const {services, runtime} = await renderApp({route: 'RaceForm'});
    const text = buildGpx({
      name: 'Vertical',
      points: buildLinePoints({distanceM: 4000, elevGainM: 1000}),
    });
    services.filePicker.queueFiles([{name: 'vk.gpx', bytes: Uint8Array.from(Buffer.from(text))}]);
    await pressButton('Choose course file');
    fireEvent.changeText(await screen.findByDisplayValue('1000'), '1100');
    await pressButton('Use the file’s figures');

    const writeSpy = jest
      .spyOn(services.keyValueStorage, 'setMany')
      .mockRejectedValue(new Error('Disk full'));
    await pressButton('Save race');
    expect(await screen.findByText(/Could not save on this phone/)).toBeOnTheScreen();
    writeSpy.mockRestore();
    await pressButton('Save race');
    await screen.findByTestId('screen-RaceDetail');
    expect(runtime.database.listRecords('race')).toMatchObject([
      {name: 'Vertical', type: 'trail', distanceM: 4000, elevGainM: 1000, elevLossM: 0},
    ]);
  });
});

test('a hidden tab does not render a change until it is selected again', async () => {
  const {runtime} = await renderApp({records: [hillRecord]});
  await act(() => runtime.database.setLocalValue(LAST_SYNC_NAME, 0));
  const selectTab = name => act(async () => navigationRef.navigate('Tabs', {screen: name}));
  const getHero = () => screen.getByTestId('race-hero', {includeHiddenElements: true});
  await selectTab('Races');
  await act(() => runtime.database.saveRecord('race', {id: 'hill', name: 'Summit 10K'}));
  expect(getHero()).toHaveTextContent(/Hill 10K/);

  await selectTab('Home');
  expect(getHero()).toHaveTextContent(/Summit 10K/);
  await selectTab('Races');
  await act(() => runtime.database.deleteRecord('race', 'hill'));
  await selectTab('Home');
  expect(screen.queryByTestId('race-hero')).toBeNull();
  expect(screen.queryByRole('button', {name: 'Retry'})).toBeNull();
});
