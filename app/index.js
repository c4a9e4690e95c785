import 'intl-pluralrules';
import 'react-native-get-random-values';
import {AppRegistry} from 'react-native';
import appManifest from './app.json';
import {App} from './src/App.jsx';
import {createDeviceServices} from './src/device/index.js';

// Created before the component is registered, because Notifee's background handlers must exist
// when the system starts the process without a screen.
const services = createDeviceServices();

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appManifest.name, () => Root);
