import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, View } from 'react-native';

import { UserFacingError } from '@/domain/errors';
import { showErrorToast, showToast } from '@/services/toasts';
import { renderComponent } from '@test/render';
import { advanceTime } from '@test/timers';

describe('ToastHost', () => {
  // Every screen includes the host.
  beforeEach(() => renderComponent(<View />));

  it('shows a repeated message once', () => {
    act(() => showToast('Undid move'));
    act(() => showToast('Undid move'));

    expect(screen.getAllByText('Undid move')).toHaveLength(1);
  });

  it('replaces the previous message', () => {
    act(() => showToast('Undid move'));
    act(() => showToast('Redid move'));

    expect(screen.getByText(/move/)).toHaveTextContent('Redid move');
  });

  it('removes a message after its duration', async () => {
    act(() => showToast('Undid move'));

    await advanceTime(4000);

    expect(screen.queryByText('Undid move')).toBeNull();
  });

  it('announces a message to screen readers', () => {
    act(() => showToast('Board deleted'));

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Board deleted');
  });

  it('shows the message of a UserFacingError', () => {
    act(() => showErrorToast(new UserFacingError('Storage is full'), 'Fallback'));

    expect(screen.getByText('Storage is full')).toBeOnTheScreen();
  });

  it('logs any other error and shows the fallback message', () => {
    const logError = jest.spyOn(console, 'error').mockImplementation();
    const error = new Error('SQLITE_IOERR');

    act(() => showErrorToast(error, 'Fallback'));

    expect(screen.getByText('Fallback')).toBeOnTheScreen();
    expect(logError).toHaveBeenCalledWith('Fallback', error);
  });
});
