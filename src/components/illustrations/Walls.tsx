import { Path } from 'react-native-svg';

import { INKS } from './inks';

export function Walls({ path }: { path: string }) {
  return <Path d={path} stroke={INKS.outline} strokeWidth={4} strokeLinecap="butt" />;
}
