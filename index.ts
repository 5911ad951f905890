import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { deviceServices } from '@/services/deviceServices';
import { launchAppStore } from '@/store/startup';

const store = launchAppStore(deviceServices);

registerRootComponent(() => createElement(App, { store }));
