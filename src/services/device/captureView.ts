import type { View } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';

import type { ViewCapture } from '../types';

const FILE_SCHEME = 'file://';

export async function captureView(view: View): Promise<ViewCapture> {
  // A bare path on iOS and a file URI on Android. `releaseCapture` needs it unchanged.
  const location = await captureRef(view, { format: 'png', result: 'tmpfile' });
  return {
    uri: location.startsWith(FILE_SCHEME) ? location : FILE_SCHEME + location,
    release: () => releaseCapture(location),
  };
}
