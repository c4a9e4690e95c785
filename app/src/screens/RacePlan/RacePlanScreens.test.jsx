import {getRaceStartMs} from '@ridgepace/shared';
import {act, fireEvent, screen, waitFor, within} from '@testing-library/react-native';
import {Modal} from 'react-native';
import {generateCourse} from '../../../../dev/seed/generateCourse.js';
import {createRaceSeedRecord} from '../../../../dev/seed/races.js';
import {buildCheckpoint} from '../../../../test/builders/racePlan.js';
import {buildRace, buildTrainingRecords} from '../../../../test/builders/records.js';
import {pressButton} from '../../../test/pressButton.js';
import {renderApp} from '../../../test/renderApp.jsx';

// Saturday evening in Paris, on the night when clocks go back one hour.
const race = buildRace({
  id: 'race',
  date: '2020-10-24',
  startTime: '20:00',
  timeZone: 'Europe/Paris',
  utcOffsets: [
    {fromMs: 0, offsetMinutes: 120},
    {fromMs: Date.parse('2020-10-25T01:00:00Z'), offsetMinutes: 60},
  ],
});
const checkpoint = buildCheckpoint(25, {raceId: 'race', name: '<b>A & B</b>', hasCrewAccess: true});
const RACE_RECORDS = [
  createRaceSeedRecord(race, generateCourse()),
  {type: 'checkpoint', fields: checkpoint},
  {
    type: 'racePlan',
    fields: {id: 'race', finishCutoff: {kind: 'clock', dayOffset: 1, time: '06:00'}},
  },
];
const MILES_RECORD = {type: 'profile', fields: {id: 'profile', units: 'mi'}};

function renderRaceScreen(route, {records = [], ...options} = {}) {
  return renderApp({
    records: [...buildTrainingRecords(getRaceStartMs(race)), ...RACE_RECORDS, ...records],
    route,
    params: {raceId: 'race'},
    ...options,
  });
}

const typeText = (label, text) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));

test('the race plan shows race-local times across a clock change, and exports names as text', async () => {
  const {services} = await renderRaceScreen('RacePlan');
  // The estimate is 7 h 46 min, and 06:00 is 11 h after the start.
  expect(await screen.findByTestId('station-2')).toHaveTextContent(
    /Sun 02:46.*Cut-off Sun 06:00\+3 h 14 min/,
  );

  await pressButton('Crew sheet');
  await pressButton('Export');
  await pressButton('Watch GPX');
  expect(services.shareSheet.sharedItems).toHaveLength(2);
  for (const {text} of services.shareSheet.sharedItems) {
    expect(text).toContain('&lt;b&gt;A &amp; B&lt;/b&gt;');
    expect(text).not.toMatch(/<b>|undefined|NaN|null/);
  }
});

test('a race without a course or a location has a plan and a crew sheet, and survives its deletion', async () => {
  const {runtime, services} = await renderApp({
    records: [
      {type: 'race', fields: {...race, distanceM: 20_000}},
      {type: 'checkpoint', fields: checkpoint},
      {type: 'racePlan', fields: {id: 'race', goalS: 7200}},
    ],
    route: 'RacePlan',
    params: {raceId: 'race'},
  });
  expect(
    screen.getByText('1 checkpoint lies beyond the finish and is left out.'),
  ).toBeOnTheScreen();
  await pressButton('Crew sheet');
  expect(screen.queryByText('Export')).toBeNull();
  await act(() => runtime.database.saveRecord('checkpoint', {id: checkpoint.id, distanceM: 9000}));
  await pressButton('Export');
  expect(screen.queryByText('Watch GPX')).toBeNull();
  expect(services.shareSheet.sharedItems[0].text).toMatch(/Sat\s22:00/);
  expect(services.shareSheet.sharedItems[0].text).not.toMatch(/<svg|undefined|NaN|null/);

  await act(() => runtime.database.deleteRecord('race', 'race'));
  expect(screen.getByText('This race was deleted')).toBeOnTheScreen();
  expect(runtime.database.listRecords('checkpoint')).toEqual([]);
});

test('a road half marathon’s plan gives its pace, finish and supplies once, and no ultra tools', async () => {
  await renderApp({
    records: [
      {type: 'race', fields: {...race, type: 'road', distanceM: 21_097}},
      {
        type: 'racePlan',
        fields: {id: 'race', goalS: 7200, finishCutoff: {kind: 'elapsed', elapsedS: 10_800}},
      },
    ],
    route: 'RacePlan',
    params: {raceId: 'race'},
  });
  await screen.findByTestId('station-1');
  expect(screen.getAllByText(/Sat\s22:00/)).toHaveLength(1);
  expect(screen.getAllByText(/5\sgels/)).toHaveLength(1);
  // 7,200 s / 21.097 km = 341 s.
  expect(screen.getAllByText(/5:41\s\/km/)).toHaveLength(1);
  expect(screen.queryByText(/Paste a table|Add checkpoints|Export|Crew sheet|Tightest/)).toBeNull();
  await pressButton('Splits');
  expect(await screen.findByText('Paced for 2:00.')).toBeOnTheScreen();
});

test('an impossible goal time is refused, an unlikely one is queried, and a failed save keeps the sheet open', async () => {
  const {runtime, services} = await renderRaceScreen('RacePlan');
  await screen.findByTestId('station-1');
  await pressButton('Goal time');
  await typeText('Goal time, minutes', '12');
  await pressButton('Save');
  expect(screen.getByText(/faster than any world record/)).toBeOnTheScreen();

  await typeText('Goal time, hours', '3');
  fireEvent.press(screen.getByLabelText('Save'));
  expect(await screen.findByText(/3:50 \/km, far faster than expected/)).toBeOnTheScreen();
  await pressButton('Check the time');

  await typeText('Goal time, hours', '9');
  jest.spyOn(services.keyValueStorage, 'setMany').mockRejectedValue(new Error('Disk full'));
  await pressButton('Save');
  expect(await screen.findByText(/Could not save on this phone/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Goal time, hours')).toHaveDisplayValue('9');
  expect(runtime.database.getRecord('racePlan', 'race').goalS).toBeNull();
});

test('editing a checkpoint in miles keeps its exact distance and refuses a cut-off before the start', async () => {
  const {runtime} = await renderRaceScreen('Checkpoints', {records: [MILES_RECORD]});
  fireEvent.press(await screen.findByText(checkpoint.name));
  await act(async () => fireEvent.press(screen.getByRole('radio', {name: 'Clock time'})));
  await act(async () => fireEvent.press(screen.getByRole('radio', {name: 'Sat 24 Oct'})));
  await typeText('Local closing time', '01:30');
  await pressButton('Save');
  expect(screen.getByText('The race starts at 20:00. Pick a later time or day.')).toBeOnTheScreen();

  await act(async () => fireEvent.press(screen.getByRole('radio', {name: 'Sun 25 Oct'})));
  await pressButton('Save');
  await waitFor(() => expect(screen.queryByTestId('sheet')).toBeNull());
  expect(runtime.database.getRecord('checkpoint', checkpoint.id)).toMatchObject({
    distanceM: 25_000,
    cutoff: {kind: 'clock', dayOffset: 1, time: '01:30'},
  });
});

test('sheets over a sheet share one modal, and close from the top without losing what was typed', async () => {
  await renderRaceScreen('Checkpoints');
  fireEvent.press(await screen.findByText(checkpoint.name));
  await typeText('Note', 'Socks');
  await act(async () => fireEvent.press(screen.getByText('I eat here')));
  await pressButton('New product');
  const closeModal = () => act(async () => screen.UNSAFE_getByType(Modal).props.onRequestClose());
  expect(screen.queryByLabelText('Note')).toBeNull();
  await closeModal();
  await pressButton('One more: Banana');
  await closeModal();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Socks');
  expect(await screen.findByText('1 × Banana')).toBeOnTheScreen();
});

test('the day of a closing time follows a distance that is typed after it', async () => {
  await renderApp({
    records: [{type: 'race', fields: {...race, distanceM: 170_000, elevGainM: 10_000}}],
    route: 'Checkpoints',
    params: {raceId: 'race'},
  });
  await pressButton('Add checkpoint');
  await act(async () => fireEvent.press(screen.getByRole('radio', {name: 'Clock time'})));
  await typeText('Local closing time', '06:30');
  expect(screen.getByRole('radio', {name: 'Sun 25 Oct'})).toBeChecked();
  await typeText('Distance from start', '130');
  expect(screen.getByRole('radio', {name: 'Mon 26 Oct'})).toBeChecked();
});

test('the waypoint picker refuses more than 100 checkpoints and keeps the selection', async () => {
  const {runtime} = await renderApp({
    records: [createRaceSeedRecord(race, generateCourse({waypointCount: 168}))],
    route: 'WaypointPicker',
    params: {raceId: 'race'},
  });
  await screen.findByText('168 waypoints');
  await pressButton('Select all');
  await pressButton('Add 168 checkpoints');
  expect(await screen.findByText(/up to 100 checkpoints/)).toBeOnTheScreen();
  expect(screen.getByText('Add 168 checkpoints')).toBeOnTheScreen();
  expect(runtime.database.listRecords('checkpoint')).toEqual([]);
});

test('nutrition takes water in fluid ounces and stores millilitres', async () => {
  const {runtime} = await renderRaceScreen('Nutrition', {records: [MILES_RECORD]});
  expect(await screen.findByLabelText('Water')).toHaveDisplayValue('17');
  await typeText('Water', '20');
  // 20 fl oz × 7.77 h
  expect(within(screen.getByTestId('packing-list')).getByText('155 fl oz')).toBeOnTheScreen();
  await waitFor(() =>
    expect(runtime.database.getRecord('nutritionSettings', 'race').waterMlPerH).toBe(591),
  );
});

test('splits are per mile for a runner who uses miles', async () => {
  await renderApp({
    records: [
      ...buildTrainingRecords(getRaceStartMs(race)),
      {type: 'race', fields: race},
      MILES_RECORD,
    ],
    route: 'Splits',
    params: {raceId: 'race'},
  });
  expect(await screen.findByRole('radio', {name: 'Realistic finish'})).toBeChecked();
  await act(async () => fireEvent.press(screen.getByRole('radio', {name: 'Prediction'})));
  // 29,899 s × 1,609.344 m / 50,000 m
  expect(await screen.findByLabelText(/^Mile 1: split 16:02, up 317 ft/)).toBeOnTheScreen();
});
