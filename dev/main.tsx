import {AppRegistry} from 'react-native';

import {App} from '@app/App';

import {createBrowserServices} from './services/createBrowserServices';

const services = createBrowserServices(new URLSearchParams(location.search));

AppRegistry.registerComponent('Champa', () => () => (
  <App services={services} />
));
AppRegistry.runApplication('Champa', {
  rootTag: document.getElementById('root'),
});
