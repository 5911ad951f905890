import { Path } from 'react-native-svg';

import type { Drawing } from './layers';

/** The paths inherit their stroke width, caps and joins from the enclosing `Svg` or `G`. */
export function DrawingPaths({ drawing }: { drawing: Drawing }) {
  return drawing.map((layer, index) => <Path key={index} {...layer} />);
}
