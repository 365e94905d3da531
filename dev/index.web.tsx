import { registerRootComponent } from 'expo';
import { createBrowserEnvironment } from './browser/createBrowserEnvironment';
import { createDevEnvironment } from './createDevEnvironment';
import { DevRoot } from './DevRoot';

// The browser has its own entry point, because react-native-pdf cannot be bundled for the web.
const pendingEnvironment = createBrowserEnvironment().then(createDevEnvironment);

registerRootComponent(() => <DevRoot pendingEnvironment={pendingEnvironment} />);
