import {act, fireEvent, screen} from '@testing-library/react-native';
import {Modal} from 'react-native';
import {renderApp} from '../test/renderApp.jsx';
import {navigationRef} from './navigation/navigationRef.js';

test('a signed-in phone launches to Home without a server', async () => {
  await renderApp();
  expect(await screen.findByTestId('screen-Home')).toBeOnTheScreen();
  expect(screen.getAllByRole('tab')).toHaveLength(5);
});

const pressElement = (role, name) =>
  act(async () => fireEvent.press(screen.getByRole(role, {name})));

test('the chosen theme is applied to native views', async () => {
  const {services} = await renderApp({route: 'Settings'});
  expect(services.appearance.colorScheme).toBe('unspecified');
  await pressElement('radio', 'Dark');
  expect(services.appearance.colorScheme).toBe('dark');
});

test('every switch has a label that the native control reads', async () => {
  await renderApp({route: 'Settings'});
  for (const element of screen.getAllByRole('switch')) {
    expect(element).toHaveProp('accessibilityLabel', expect.stringMatching(/\w/));
  }
});

test.each([
  ['Welcome', {isSignedIn: false}],
  ['Sign-up', {isSignedIn: false, route: 'SignIn', params: {isNewAccount: true}}],
  ['Settings', {route: 'Settings'}],
])("%s links to the server's privacy page, or to the build's own", async (_, options) => {
  const {linking, config: defaultConfig} = (await renderApp(options)).services;
  await pressElement('link', 'Privacy policy');
  expect(linking.openedUrls).toEqual([`${defaultConfig.apiUrl}/privacy`]);
  screen.unmount();

  const privacyPolicyUrl = 'https://ridgepace.example/privacy';
  const {services} = await renderApp({
    ...options,
    prepareServices: ({config}) => Object.assign(config, {privacyPolicyUrl}),
  });
  await pressElement('link', 'Privacy policy');
  expect(services.linking.openedUrls).toEqual([privacyPolicyUrl]);
});

test('going back from a filled sign-in form asks first', async () => {
  await renderApp({isSignedIn: false, route: 'SignIn'});
  await act(async () => fireEvent.changeText(screen.getByLabelText('Email'), 'a@example.com'));
  await act(async () => navigationRef.goBack());
  await pressElement('button', 'Keep editing');
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('a@example.com');
});

test('leaving the screen of an edited sheet asks first, without a second modal on iOS', async () => {
  await renderApp({route: 'Settings', params: {sheet: 'details'}});
  await pressElement('radio', 'Other');
  await act(async () => navigationRef.goBack());
  expect(screen.getByTestId('confirmation')).toBeOnTheScreen();
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);

  await pressElement('button', 'Discard');
  expect(navigationRef.getCurrentRoute().name).toBe('Home');
});
