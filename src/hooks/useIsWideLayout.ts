import { useWindowDimensions } from 'react-native';

import { layout } from '@/theme';

/** Depends on the window, not the device, because a tablet can show the app in a narrow split. */
export function useIsWideLayout(): boolean {
  return useWindowDimensions().width >= layout.minWideWindowWidth;
}
