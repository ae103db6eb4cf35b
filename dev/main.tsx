import {LoadSkiaWeb} from '@shopify/react-native-skia/lib/module/web';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';
import {AppRegistry} from 'react-native';

import {createBrowserServices} from './services/createBrowserServices';

// Skia reads CanvasKit when it is imported, so CanvasKit loads before the app.
await LoadSkiaWeb({locateFile: () => canvasKitUrl});
const {App} = await import('@app/App');

const services = createBrowserServices(new URLSearchParams(location.search));

AppRegistry.registerComponent('Champa', () => () => (
  <App services={services} />
));
AppRegistry.runApplication('Champa', {
  rootTag: document.getElementById('root'),
});
