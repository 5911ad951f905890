import { View } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';

import { captureView } from '../captureView';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(), releaseCapture: jest.fn() }));

describe.each([
  { platform: 'iOS', location: '/tmp/capture.png' },
  { platform: 'Android', location: 'file:///tmp/capture.png' },
])('captureView on $platform', ({ location }) => {
  beforeEach(() => {
    jest.mocked(captureRef).mockResolvedValue(location);
  });

  it('returns a file URI', async () => {
    const capture = await captureView(new View({}));

    expect(capture.uri).toBe('file:///tmp/capture.png');
  });

  it('releases the capture by the string that view-shot returned', async () => {
    const capture = await captureView(new View({}));

    capture.release();

    expect(releaseCapture).toHaveBeenLastCalledWith(location);
  });
});
