import { render, screen } from '@testing-library/react-native';
import Svg, { Path } from 'react-native-svg';

import { SYMBOL_IDS } from '@/domain/symbols';

import { FurnitureSymbol } from '../FurnitureSymbol';

/** Each path is a native view, and a board may hold thousands of symbols. */
const MAX_PATH_COUNT = 10;

function getSvgProps() {
  return screen.UNSAFE_getByType(Svg).props;
}

describe('FurnitureSymbol', () => {
  it.each(SYMBOL_IDS)('renders %s within the path count limit', (symbolId) => {
    render(<FurnitureSymbol symbolId={symbolId} width={100} height={100} scale={1} />);

    expect(screen.UNSAFE_getAllByType(Path).length).toBeLessThanOrEqual(MAX_PATH_COUNT);
  });

  it('stretches the drawing to the requested size', () => {
    render(<FurnitureSymbol symbolId="sofa" width={30} height={300} scale={1} />);

    expect(getSvgProps()).toMatchObject({ width: 30, height: 300, preserveAspectRatio: 'none' });
  });

  it('pads the view box so that the outline is not clipped', () => {
    render(<FurnitureSymbol symbolId="sofa" width={200} height={90} scale={1} />);

    expect(getSvgProps()).toMatchObject({ strokeWidth: 1.5, viewBox: '-0.75 -0.75 201.5 91.5' });
  });

  it('halves the stroke width of a symbol resized to twice its default size', () => {
    render(<FurnitureSymbol symbolId="sofa" width={400} height={180} scale={1} />);

    expect(getSvgProps()).toMatchObject({ strokeWidth: 0.75 });
  });
});
