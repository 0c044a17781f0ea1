import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { DevPage } from './page/DevPage';
import { createRig } from './rig';

const rig = createRig();

registerRootComponent(() => <DevPage rig={rig} />);
