import { render, screen } from '@testing-library/react-native';

import { advanceTime } from '@test/timers';

import { DoubleTapGuard } from '../DoubleTapGuard';

it.each([
  [200, true],
  [250, false],
])('covers its parent %d ms after mounting: %s', async (elapsedMs, isCovering) => {
  render(<DoubleTapGuard />);

  await advanceTime(elapsedMs);

  expect(screen.toJSON() !== null).toBe(isCovering);
});
