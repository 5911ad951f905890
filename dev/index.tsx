import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { App } from '@/App';
import { deviceServices } from '@/services/deviceServices';
import { launchAppStore } from '@/store/startup';

import { applyBenchmarkSwitches, type LaunchOptions } from './benchmark/applyBenchmarkSwitches';
import { createBrowserServices } from './browserServices';
import { parseSwitches } from './switches';

function createLaunchOptions(): LaunchOptions {
  if (Platform.OS !== 'web') return { services: deviceServices };
  const switches = parseSwitches(location.search);
  return applyBenchmarkSwitches(createBrowserServices(switches), switches);
}

const { services, initialNavigationState } = createLaunchOptions();
const store = launchAppStore(services);

registerRootComponent(() => <App store={store} initialNavigationState={initialNavigationState} />);
