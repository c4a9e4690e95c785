import {
  DAY_MS,
  addCalendarDays,
  encodeTrack,
  getLocalDate,
  getRaceStartMs,
  summarizeTrack,
} from '@ridgepace/shared';
import {act, fireEvent, screen, within} from '@testing-library/react-native';
import {listRoutePoints} from '../../../../dev/fakes/healthStore.js';
import {buildGpx} from '../../../../test/builders/gpx.js';
import {buildActivity, buildRace, buildTrainingRecords} from '../../../../test/builders/records.js';
import {buildLegTrack} from '../../../../test/builders/tracks.js';
import {pressButton} from '../../../test/pressButton.js';
import {renderApp} from '../../../test/renderApp.jsx';
import {saveResultOffer} from '../../data/live/race/resultOffer.js';

const date = addCalendarDays(getLocalDate(Date.now()), -3);
const race = buildRace({date, type: 'road', distanceM: 10_000, elevGainM: 0, elevLossM: 0});
const params = {raceId: race.id};
const track = buildLegTrack(getRaceStartMs(race), [
  {distanceM: 4000, durationS: 1200},
  {distanceM: 0, durationS: 300},
  {distanceM: 6000, durationS: 1800},
]);
const baseRecords = [
  ...buildTrainingRecords(Date.now() - 5 * DAY_MS),
  {type: 'race', fields: race},
  {type: 'racePlan', fields: {id: race.id, goalS: 3000}},
  {
    type: 'activity',
    fields: buildActivity({id: 'recording', name: 'Race day', ...summarizeTrack(track)}),
    blobs: {track: encodeTrack(track)},
  },
];
const finishedRecords = [
  ...baseRecords,
  {type: 'raceResult', fields: {id: race.id, finishS: 3300, activityId: 'recording'}},
  ...[date, addCalendarDays(date, -5)].map((entryDate, index) => ({
    type: 'mentalEntry',
    fields: {
      id: `entry-${index}`,
      date: entryDate,
      mood: 5 - index,
      confidence: 2,
      note: `Note ${index}`,
      raceId: index === 0 ? race.id : 'deleted-race',
    },
  })),
];

const layOutChart = async testId =>
  fireEvent(await screen.findByTestId(testId), 'layout', {nativeEvent: {layout: {width: 300}}});

test('a failed save is shown and keeps the suggested result for another attempt', async () => {
  const {services, runtime} = await renderApp({records: baseRecords, route: 'ResultEntry', params});
  expect(await screen.findByLabelText('Finish time, minutes')).toHaveDisplayValue('55');
  expect(screen.queryByLabelText('Gels eaten (optional)')).toBeNull();
  fireEvent.changeText(screen.getByLabelText('Finish time, seconds'), '2');
  services.keyValueStorage.writeError = new Error('The disk is full.');
  fireEvent.press(screen.getByLabelText('Save result'));
  await screen.findByText(/Could not save on this phone/);

  services.keyValueStorage.writeError = null;
  fireEvent.press(screen.getByLabelText('Save result'));
  await screen.findByTestId('time-categories');
  expect(screen.getByTestId('factor-change')).toHaveTextContent('Flat factor1.00 → 1.03');
  expect(runtime.database.getRecord('raceResult', race.id)).toMatchObject({
    finishS: 3302,
    activityId: 'recording',
  });
});

test('the analysis shows its chart, advice, linked entries and splits', async () => {
  await renderApp({records: finishedRecords, route: 'Analysis', params});
  await layOutChart('time-plot');
  expect(within(screen.getByTestId('time-plot')).getByText('0 km')).toBeOnTheScreen();
  expect(screen.getByTestId('time-readout')).toHaveTextContent(/Difference\+5:00/);
  expect(screen.getAllByTestId('advice-item')[0]).toHaveTextContent(/You stopped for 5 min/);
  expect(screen.getByTestId('mental-entry')).toHaveTextContent(/Note 0/);
  fireEvent.press(screen.getByLabelText('All your splits'));
  expect((await screen.findAllByTestId('actual-split'))[4]).toHaveTextContent(/30:00\+5:00/);
});

describe('the result form', () => {
  const longRace = {...race, distanceM: 30_000};
  const buildPart = (name, minutes, distanceM) => ({
    type: 'activity',
    fields: buildActivity({
      id: name,
      name,
      distanceM,
      movingTimeS: 0.3 * distanceM,
      startAt: new Date(getRaceStartMs(race) + minutes * 60_000).toISOString(),
    }),
  });
  const openForm = (fields, ...records) =>
    renderApp({records: [{type: 'race', fields}, ...records], route: 'ResultEntry', params});
  const expectTime = (hours, minutes) => {
    expect(screen.getByLabelText(/, hours$/)).toHaveDisplayValue(hours);
    expect(screen.getByLabelText(/, minutes$/)).toHaveDisplayValue(minutes);
  };

  test('suggests the recording that fits a typed DNF distance, while it fits', async () => {
    await openForm(longRace, buildPart('Warm-up', -30, 1000), buildPart('Watch', 0, 18_000));
    fireEvent.press(await screen.findByRole('radio', {name: 'Did not finish'}));
    for (const text of ['1', '17'])
      fireEvent.changeText(screen.getByLabelText('Distance reached'), text);
    expect(screen.getByRole('radio', {name: /Watch/})).toBeChecked();
    expect(screen.getByLabelText('Distance reached')).toHaveDisplayValue('17');
    expectTime('1', '30');
    fireEvent.changeText(screen.getByLabelText('Distance reached'), '27');
    expect(screen.getByRole('radio', {name: 'No recording'})).toBeChecked();
    expectTime('', '');
  });

  test('links two files, and takes no finish time from one of them', async () => {
    await openForm(longRace, buildPart('Watch', 0, 18_000), buildPart('Phone', 95, 12_000));
    const secondFile = await screen.findByRole('checkbox', {name: /Phone/});
    expect(secondFile).toBeChecked();
    expectTime('2', '35');
    fireEvent.press(secondFile);
    expectTime('', '');
    expect(screen.getByText(/covers only part of the race/)).toBeOnTheScreen();
  });

  test('does not take a saved finish time for that of a DNF', async () => {
    const fields = {id: race.id, finishS: 9000};
    const {runtime} = await openForm(longRace, {type: 'raceResult', fields});
    fireEvent.press(await screen.findByRole('radio', {name: 'Did not finish'}));
    expectTime('', '');
    fireEvent.press(screen.getByRole('radio', {name: 'Finished'}));
    expectTime('2', '30');
    fireEvent.changeText(screen.getByLabelText('Gels eaten (optional)'), '2');
    fireEvent.press(screen.getByLabelText('Save result'));
    await screen.findByTestId('analysis-hero');
    expect(runtime.database.getRecord('raceResult', race.id)).toMatchObject({
      ...fields,
      reportedGelCount: 2,
    });
  });

  test('takes the time from a recording that ended before Finish was pressed without GPS', async () => {
    const records = [{type: 'race', fields: longRace}, buildPart('Watch', 0, 30_000)];
    const {runtime} = await renderApp({records, route: 'Analysis', params});
    const reached = {distanceM: 15_000, elapsedS: 4500};
    const ending = {outcome: 'finished', finishS: 9720, reached, endMs: Date.now()};
    const recording = {id: 'live', isGpsOff: true, details: {...params, ending}};
    await act(() => saveResultOffer(runtime.database, recording));
    await pressButton('Enter result');
    await screen.findByText('Confirm result');
    expect(await screen.findByRole('radio', {name: /Watch/})).toBeChecked();
    expectTime('2', '30');
  });

  test('selects a recording that is imported while it is open', async () => {
    const {runtime, services} = await openForm(race);
    await screen.findByText('Import your recording');
    const bytes = Buffer.from(buildGpx({points: listRoutePoints(track)}));
    services.filePicker.queueFiles([{name: 'race.gpx', bytes}]);
    await act(() => runtime.sources.files.importFiles());
    expect(screen.getByRole('radio', {name: /55:00/})).toBeChecked();
    expectTime('0', '55');
  });

  test('saves the result of a race months ahead only by moving it to today', async () => {
    const {runtime} = await openForm({...race, date: addCalendarDays(date, 90)});
    fireEvent.changeText(await screen.findByLabelText('Finish time, minutes'), '55');
    fireEvent.press(screen.getByLabelText('Save result'));
    await pressButton('Cancel');
    expect(runtime.database.getRecord('raceResult', race.id)).toBeNull();
    fireEvent.press(screen.getByLabelText('Save result'));
    await pressButton('Move it to today and save');
    await screen.findByTestId('analysis-hero');
    expect(runtime.database.getRecord('race', race.id).date).toBe(getLocalDate(Date.now()));
  });
});

test('an imported recording is not offered again once the form has declined it', async () => {
  const records = [...baseRecords, {type: 'raceResult', fields: {id: race.id, finishS: 3300}}];
  await renderApp({records, route: 'Analysis', params});
  await pressButton('Use this recording');
  await screen.findByTestId('time-categories');
  await pressButton('Edit result');
  fireEvent.press(await screen.findByRole('radio', {name: 'No recording'}));
  await pressButton('Save result');
  expect(await screen.findByText('Totals only')).toBeOnTheScreen();
});

test('a half-typed note outlasts the deletion of the recording on another phone', async () => {
  const {runtime} = await renderApp({records: finishedRecords, route: 'Analysis', params});
  fireEvent.press(await screen.findByText('Add a note for next time'));
  fireEvent.changeText(await screen.findByLabelText('Your note on this leg'), 'Start slower');
  await act(() => runtime.database.deleteRecord('activity', 'recording'));
  await screen.findByText('Totals only', {includeHiddenElements: true});
  expect(screen.getByLabelText('Your note on this leg')).toHaveDisplayValue('Start slower');
});

test('the analysis of a race without a result asks for one', async () => {
  await renderApp({records: baseRecords, route: 'Analysis', params});
  expect(await screen.findByText('No result yet')).toBeOnTheScreen();
});

test('the profile shows the factors and goals, and opens the mental log', async () => {
  await renderApp({records: finishedRecords, route: 'Tabs', params: {screen: 'Profile'}});
  expect(await screen.findByTestId('flat-factor')).toHaveTextContent(/1\.03Adds 3%/);
  expect(screen.queryByText('Climbing and descending')).toBeNull();
  expect(screen.getByTestId('mountain-factor')).toHaveTextContent(/1\.00Not tuned yet/);
  expect(screen.getByText('1 of 15 unlocked')).toBeOnTheScreen();
  fireEvent.press(screen.getByText('Mental log'));
  await layOutChart('mental-plot');
  expect(screen.getByTestId('mental-trend')).toHaveTextContent(/Average mood4\.5.*Ridge 50K/);
  expect(await screen.findAllByTestId('mental-entry')).toHaveLength(2);
});
