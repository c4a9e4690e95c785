import {randomUUID} from 'node:crypto';
import {act, waitFor} from '@testing-library/react-native';
import {TextInput} from 'react-native';
import {findFreePort} from '../../dev/backend/findFreePort.js';
import {createFakeServices} from '../../dev/fakes/createFakeServices.js';
import {seedPhone} from '../../dev/seed/seedPhone.js';
import {App} from '../src/App.jsx';
import {getApplication} from '../src/data/application.js';
import {navigationRef} from '../src/navigation/navigationRef.js';
import {renderWithTextCheck} from './renderWithTextCheck.jsx';

const applications = [];
afterEach(() =>
  act(() => Promise.all(applications.splice(0).map(application => application.stop()))),
);

function DateTimeInput({label, value, onChange}) {
  return <TextInput aria-label={label} value={value} onChangeText={onChange} />;
}

/**
 * Renders the whole app under the native preset, with fakes and an unreachable server. `records` are
 * seed records; `route` and `params` select the screen; `prepareServices` runs before launch.
 */
export async function renderApp({
  records = [],
  route,
  params,
  isSignedIn = true,
  needsOnboarding,
  prepareServices,
} = {}) {
  const services = {
    ...createFakeServices({apiUrl: `http://127.0.0.1:${await findFreePort()}`}),
    DateTimeInput,
  };
  if (isSignedIn) {
    const user = {
      id: randomUUID(),
      email: 'runner@ridgepace.test',
      accessToken: 'access',
      refreshToken: 'refresh',
    };
    await seedPhone(services, {user, records, needsOnboarding});
  }
  await prepareServices?.(services);
  const application = getApplication(services);
  applications.push(application);
  await application.start();
  // Otherwise the caches of the seeded races are written during the test, outside act().
  await application.store.getState().runtime?.raceCaches.refreshCaches();
  renderWithTextCheck(<App services={services} />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  await act(async () => route && navigationRef.navigate(route, params));
  // A screen mounts one frame after its route.
  await act(() => new Promise(requestAnimationFrame));
  return {services, runtime: application.store.getState().runtime};
}
