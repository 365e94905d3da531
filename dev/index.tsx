import { registerRootComponent } from 'expo';
import { createDeviceAdapters } from '../src/platform/device/createDeviceAdapters';
import { createDevEnvironment } from './createDevEnvironment';
import { DevRoot } from './DevRoot';

// The entry point of a development build on a phone.
const pendingEnvironment = createDevEnvironment({ adapters: createDeviceAdapters(), panelSections: [] });

registerRootComponent(() => <DevRoot pendingEnvironment={pendingEnvironment} />);
