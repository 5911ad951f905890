import { Path } from 'react-native-svg';

import { ILLUSTRATION_COLORS } from './colors';

export function Walls({ path }: { path: string }) {
  return (
    <Path d={path} stroke={ILLUSTRATION_COLORS.outline} strokeWidth={4} strokeLinecap="butt" />
  );
}
