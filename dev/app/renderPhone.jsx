import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {createRoot} from 'react-dom/client';
import {App} from '../../app/src/App.jsx';
import {getApplication} from '../../app/src/data/application.js';
import {navigationRef} from '../../app/src/navigation/navigationRef.js';
import {createFakeServices} from '../fakes/createFakeServices.js';
import {seedPhone} from '../seed/seedPhone.js';
import {BrowserDateTimeInput} from './BrowserDateTimeInput.jsx';
import {assertServerReachable, browserDeviceState, chooseBrowserFiles} from './browserDevice.js';
import {createFontScaleEmulation} from './fontScaleEmulation.js';
import {reportMissingTranslations} from './reportMissingTranslations.js';

export async function renderPhone() {
  reportMissingTranslations(reportError);
  const services = {
    ...createFakeServices({
      apiUrl: location.origin,
      platform: browserDeviceState.get('platform'),
      deviceState: browserDeviceState,
      keyValueStorage: createAsyncStorage('ridgepace'),
      openBrowser: url => window.open(url),
      chooseFiles: chooseBrowserFiles,
      fetchMapResource: assertServerReachable,
    }),
    DateTimeInput: BrowserDateTimeInput,
  };

  // An end-to-end test defines takePhoneSeed to start from a signed-in phone.
  const seed = await window.takePhoneSeed?.();
  if (seed) await seedPhone(services, JSON.parse(seed));

  // The control panel and the end-to-end tests operate the fakes through this object.
  const application = getApplication(services);
  window.phone = {
    services,
    application,
    navigationRef,
    ...createFontScaleEmulation(),
    getRuntime: () => application.store.getState().runtime,
    returnToForeground: () => document.dispatchEvent(new Event('visibilitychange')),
  };
  window.phone.setFontScale(browserDeviceState.get('fontScale') ?? 1);
  createRoot(document.getElementById('root')).render(<App services={services} />);
  new BroadcastChannel('appLinks').onmessage = event => services.linking.deliverUrl(event.data);
}
