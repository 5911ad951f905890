import { render, screen } from '@testing-library/react-native';
import Svg from 'react-native-svg';

import { FittedSymbol } from '../FittedSymbol';

describe('FittedSymbol', () => {
  it.each([
    { symbolId: 'sofa', width: 40, height: 18 },
    { symbolId: 'singleBed', width: 19, height: 40 },
    { symbolId: 'plant', width: 40, height: 40 },
  ] as const)('fits $symbolId in 40 pt at $width × $height', ({ symbolId, width, height }) => {
    render(<FittedSymbol symbolId={symbolId} size={40} />);

    expect(screen.UNSAFE_getByType(Svg).props).toMatchObject({ width, height });
  });
});
