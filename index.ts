import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { App } from './src/App';
import { createDeviceAdapters } from './src/platform/device/createDeviceAdapters';

void preventAutoHideAsync();
const adapters = createDeviceAdapters();

registerRootComponent(() => createElement(App, { adapters }));
