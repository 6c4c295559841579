import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from '@/App';
import { createDeviceServices } from '@/services/createDeviceServices';
import { defineBackgroundTask } from '@/services/expoBackgroundTask';
import { createAppStore } from '@/store/createAppStore';

const services = createDeviceServices();
const store = createAppStore(services);

// `App` hides the splash screen once it can draw the cached rating.
void preventAutoHideAsync();
defineBackgroundTask(store.actions.checkConditions);
registerRootComponent(() => createElement(App, { store, services }));
