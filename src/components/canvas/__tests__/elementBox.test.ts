import { getCorners, RELATIVE_CORNERS } from '@/domain/geometry/frame';
import { rotatePoint, scalePoint } from '@/domain/geometry/point';
import { matchCloseValues } from '@test/matchers';

import { getBoxTransform } from '../elements/elementBox';

function applyOperation(
  { x, y },
  { translateX = 0, translateY = 0, scaleX = 1, scaleY = 1, rotate = '0deg' },
) {
  const point = { x: x * scaleX + translateX, y: y * scaleY + translateY };
  return rotatePoint(point, parseFloat(rotate), { x: 0, y: 0 });
}

it.each([0, 30, 270])(
  'maps the corners of a box to those of a frame rotated by %d°',
  (rotation) => {
    const frame = { x: -35, y: 120, width: 203, height: 91, rotation };
    const size = { width: 51, height: 23 };

    const transform = getBoxTransform(frame, size, 1 / 8);

    const corners = RELATIVE_CORNERS.map(({ x, y }) =>
      scalePoint(
        transform.reduceRight(applyOperation, { x: x * size.width, y: y * size.height }),
        8,
      ),
    );
    expect(corners).toEqual(getCorners(frame).map((corner) => matchCloseValues(corner)));
  },
);
