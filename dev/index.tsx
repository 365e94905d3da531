import { registerRootComponent } from 'expo';
import { createDevEnvironment } from './createDevEnvironment';
import { DevRoot } from './DevRoot';

const pendingEnvironment = createDevEnvironment();

registerRootComponent(() => <DevRoot pendingEnvironment={pendingEnvironment} />);
