import {CodedError, PROFILE_ID, rankingEndpoints} from '@ridgepace/shared';
import {act, fireEvent, screen, within} from '@testing-library/react-native';
import {buildRace} from '../../../../test/builders/records.js';
import {pressButton} from '../../../test/pressButton.js';
import {renderApp} from '../../../test/renderApp.jsx';
import {getApplication} from '../../data/application.js';

async function enterText(label, text) {
  const element = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(element, text));
}

test('sign-up names the problem with each field', async () => {
  await renderApp({isSignedIn: false});
  await pressButton('Create account');
  await enterText('Email', 'runner@example');
  await enterText('Password', 'short');
  await pressButton('Create account');
  expect(await screen.findByText(/^Enter an email address/)).toBeOnTheScreen();
  expect(screen.getByText('Use 8 to 128 characters.')).toBeOnTheScreen();
});

test('resending a magic link without a connection shows the failure', async () => {
  await renderApp({isSignedIn: false, route: 'MagicLinkSent', params: {email: 'a@example.com'}});
  await pressButton('Send again');
  expect(await screen.findByText(/^No connection/)).toBeOnTheScreen();
});

test('onboarding reaches Home without a server', async () => {
  const {runtime} = await renderApp({needsOnboarding: true});
  await enterText('Birth year (optional)', '1979');
  await pressButton('Continue');
  await pressButton('Connect Apple Health');
  await pressButton('Continue');
  await pressButton('Done');
  expect(await screen.findByTestId('screen-Home')).toBeOnTheScreen();
  expect(runtime.database.getRecord('profile', PROFILE_ID).birthYear).toBe(1979);
});

test('a detail that is cleared after going back in onboarding is erased', async () => {
  const {runtime} = await renderApp({needsOnboarding: true});
  await enterText('Birth year (optional)', '1979');
  await pressButton('Continue');
  await pressButton('Back');
  await enterText('Birth year (optional)', '');
  await pressButton('Continue');
  expect(await screen.findByTestId('screen-OnboardingSources')).toBeOnTheScreen();
  expect(runtime.database.getRecord('profile', PROFILE_ID).birthYear).toBeNull();
});

test('a link that removed the password offers a new one after onboarding', async () => {
  const {services} = await renderApp({needsOnboarding: true});
  jest
    .spyOn(getApplication(services).account, 'openEmailLink')
    .mockResolvedValue('passwordRemoved');
  await act(async () => services.linking.deliverUrl('ridgepace://sign-in?token=token'));
  expect(screen.queryByText('Set a new password?')).toBeNull();
  await pressButton('Continue');
  await pressButton('Skip');
  await pressButton('Set password');
  expect(await screen.findByLabelText('New password')).toBeOnTheScreen();
});

test('after a failed first sync, every tab offers Retry and none claims to be empty', async () => {
  const {runtime} = await renderApp();
  await act(runtime.sync.syncNow);
  const syncNow = jest.spyOn(runtime.sync, 'syncNow').mockResolvedValue();
  for (const tabName of ['Home', 'Races', 'Training', 'History', 'Profile']) {
    await pressButton(tabName, 'tab');
    const tab = within(await screen.findByTestId(`screen-${tabName}`));
    expect(await tab.findByText('Could not restore your data')).toBeOnTheScreen();
    expect(tab.getByRole('button', {name: 'Retry'})).toBeOnTheScreen();
    expect(screen.queryByText('No races yet')).toBeNull();
  }
  await pressButton('Retry');
  expect(syncNow).toHaveBeenCalledTimes(1);
});

test('Home says that backup is off once there is data, and Settings that no link was sent', async () => {
  const {runtime} = await renderApp();
  const user = {
    ...runtime.session.store.getState().user,
    isEmailConfirmed: false,
    hasConfirmationLink: false,
  };
  await act(() => runtime.session.updateSession(user.id, {user}));
  expect(screen.queryByText('Backup is off')).toBeNull();
  await act(() => runtime.database.saveRecord('race', buildRace()));
  await pressButton(/^Backup is off/);
  expect(await screen.findByText(/could not be sent/)).toBeOnTheScreen();
  expect(screen.queryByText(/Open the link we sent/)).toBeNull();
});

test('Settings has no Subscription row without billing, and opens its sheets', async () => {
  const {runtime} = await renderApp({
    route: 'Settings',
    prepareServices: services => delete services.billing,
  });
  expect(screen.queryByText('Subscription')).toBeNull();

  await pressButton('Credits');
  expect(await screen.findByText(/GeoNames/)).toBeOnTheScreen();
  await pressButton('Close');
  await pressButton('Personal details');
  await pressButton('Other', 'radio');
  await pressButton('Save');
  expect(runtime.database.getRecord('profile', PROFILE_ID).sex).toBe('other');
});

test('Settings reports an unreadable record', async () => {
  await renderApp({
    route: 'Settings',
    records: [{type: 'race', fields: buildRace({id: 'damaged'})}],
    prepareServices({keyValueStorage: {entries}}) {
      const key = [...entries.keys()].find(candidate => candidate.endsWith('/race/damaged'));
      entries.set(key, '{"name":');
    },
  });
  expect(await screen.findByText('1 saved item could not be read')).toBeOnTheScreen();
});

test('Subscription lists the products', async () => {
  await renderApp({route: 'Subscription'});
  expect(await screen.findByText('€29.99 a year')).toBeOnTheScreen();
});

test('Ranking shows the position, and closes when its race is deleted', async () => {
  const {runtime} = await renderApp({
    route: 'Ranking',
    params: {raceId: 'ranked'},
    records: [
      {type: 'profile', fields: {id: PROFILE_ID, rankingOptIn: true}},
      {type: 'race', fields: buildRace({id: 'ranked'})},
      {type: 'raceResult', fields: {id: 'ranked', finishS: 30_000}},
    ],
  });
  const summary = rankingEndpoints.getSummary.response.parse({
    totalCount: 8,
    fasterCount: 2,
    slowerCount: 6,
    fastestS: 27_000,
    medianS: 31_000,
    histogram: {fromS: 27_000, binWidthS: 1800, counts: [1, 2, 5]},
  });
  jest
    .spyOn(runtime.api, 'callEndpoint')
    .mockImplementation(async endpoint =>
      endpoint === rankingEndpoints.getSummary
        ? summary
        : Promise.reject(new CodedError('network', 'Offline.')),
    );
  await pressButton('View without adding');
  expect(await screen.findByTestId('standing')).toHaveTextContent(
    'Your time would place3of 9Faster than 75% of runners',
  );

  await act(() => runtime.database.deleteRecord('race', 'ranked'));
  expect(await screen.findByTestId('screen-Home')).toBeOnTheScreen();
});
