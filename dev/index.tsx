import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { App } from '@/App';
import { deviceServices } from '@/services/deviceServices';

import { createBrowserServices } from './browserServices';
import { parseSwitches } from './switches';

const services =
  Platform.OS === 'web' ? createBrowserServices(parseSwitches(location.search)) : deviceServices;

registerRootComponent(() => <App services={services} />);
