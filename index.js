import 'react-native-gesture-handler';
// Hermes has no crypto.getRandomValues, which uuid requires.
import 'react-native-get-random-values';

import {API_URL} from '@env';
import {AppRegistry} from 'react-native';

import {name as appName} from './app.json';
import {App} from './src/App';
import {createDeviceServices} from './src/device/native/createDeviceServices';

const deviceServices = createDeviceServices(API_URL);

function NativeApp() {
  return <App deviceServices={deviceServices} />;
}

AppRegistry.registerComponent(appName, () => NativeApp);
