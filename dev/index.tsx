import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { AppRoot } from '@/AppRoot';
import { createFakeBilling } from '@/dev/fakeBilling';

const dependencies = { billing: createFakeBilling() };

registerRootComponent(() => <AppRoot dependencies={dependencies} />);
