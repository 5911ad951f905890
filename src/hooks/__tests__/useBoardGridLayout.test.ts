import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { useBoardGridLayout } from '../useBoardGridLayout';

describe('useBoardGridLayout', () => {
  it.each([
    { width: 320, height: 568, fontScale: 1, columnCount: 2 },
    { width: 390, height: 844, fontScale: 1, columnCount: 2 },
    { width: 390, height: 844, fontScale: 0.8, columnCount: 2 },
    { width: 390, height: 844, fontScale: 3, columnCount: 1 },
    { width: 844, height: 390, fontScale: 1, columnCount: 3 },
    { width: 820, height: 1180, fontScale: 1, columnCount: 3 },
    { width: 1180, height: 820, fontScale: 1, columnCount: 4 },
  ])(
    'has $columnCount columns at $width × $height and font scale $fontScale',
    ({ columnCount, ...metrics }) => {
      Dimensions.set({ window: { ...metrics, scale: 2 } });

      const { result } = renderHook(useBoardGridLayout);

      expect(result.current.columnCount).toBe(columnCount);
    },
  );
});
