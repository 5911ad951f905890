import { fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '@test/render';

import { PermissionSheet } from '../PermissionSheet';

function renderLibrarySheet(onClose = jest.fn()) {
  return renderComponent(
    <PermissionSheet source="library" purpose="floorplan" onClose={onClose} />,
  );
}

describe('PermissionSheet', () => {
  it.each([
    ['library', 'floorplan', /needs your photo library to bring a floor plan onto the board/],
    ['library', 'product', /needs your photo library to add a photo of this item/],
    ['camera', 'product', /needs your camera to add a photo of this item/],
  ] as const)('explains why the %s is needed for a %s', async (source, purpose, explanation) => {
    await renderComponent(
      <PermissionSheet source={source} purpose={purpose} onClose={jest.fn()} />,
    );

    expect(screen.getByText(explanation)).toBeOnTheScreen();
  });

  it('is closed when no source is denied', async () => {
    await renderComponent(<PermissionSheet source={null} purpose="product" onClose={jest.fn()} />);

    expect(screen.queryByRole('button', { name: 'Open Settings' })).toBeNull();
  });

  it('opens the system settings', async () => {
    const { services } = await renderLibrarySheet();

    fireEvent.press(screen.getByRole('button', { name: 'Open Settings' }));

    expect(services.permissions.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it('reports a failure to open the system settings', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    const { services } = await renderLibrarySheet();
    jest
      .mocked(services.permissions.openSystemSettings)
      .mockRejectedValue(new Error('no activity'));

    fireEvent.press(screen.getByRole('button', { name: 'Open Settings' }));

    expect(await screen.findByText(/Couldn't open Settings/)).toBeOnTheScreen();
  });

  it('calls onClose for "Not now"', async () => {
    const onClose = jest.fn();
    await renderLibrarySheet(onClose);

    fireEvent.press(screen.getByRole('button', { name: 'Not now' }));

    expect(onClose).toHaveBeenCalledTimes(1);
  });
});
