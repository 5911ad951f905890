import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { App } from '@/App';
import { deviceServices } from '@/services/deviceServices';

import { applyBenchmarkSwitches } from './benchmark/applyBenchmarkSwitches';
import { createBrowserServices } from './browserServices';
import { parseSwitches } from './switches';

function createBrowserProps() {
  const switches = parseSwitches(location.search);
  return applyBenchmarkSwitches(createBrowserServices(switches), switches);
}

const appProps = Platform.OS === 'web' ? createBrowserProps() : { services: deviceServices };

registerRootComponent(() => <App {...appProps} />);
