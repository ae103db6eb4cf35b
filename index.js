import {AppRegistry} from 'react-native';

import {name as appName} from './app.json';
import {App} from './src/app/App';
import {createNativeServices} from './src/native/createNativeServices';

const services = createNativeServices();

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
