import { AppRegistry } from 'react-native';
import manifest from './app.json';
import { App } from './src/App';
import { createNativeServices } from './src/native/createNativeServices';
import { createAppStore } from './src/store/appStore';

// The store starts outside React, because a notification action or a widget tap launches the app
// with no view. Metro inlines the import of `App`, so such a launch loads no screen.
const services = createNativeServices();
const store = createAppStore(services);

function Root() {
  return <App store={store} services={services} />;
}

AppRegistry.registerComponent(manifest.name, () => Root);
