import { screen, userEvent } from '@testing-library/react-native';

import { pressButton } from '@test/interactions';
import { renderApp } from '@test/renderApp';

jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));

async function renderSettings() {
  const app = await renderApp({
    services: { locale: { languageTag: 'de-DE', currencyCode: 'EUR' } },
  });
  await pressButton('Settings');
  return app;
}

const getSnapToggle = () => screen.getByRole('switch', { name: 'Snap to grid' });

describe('SettingsScreen', () => {
  it("defaults to the locale's currency", async () => {
    await renderSettings();

    expect(screen.getByText('Euro (EUR)')).toBeOnTheScreen();
  });

  it('shows the app version', async () => {
    await renderSettings();

    expect(screen.getByText('Version 1.2.3')).toBeOnTheScreen();
  });

  it('stores the grid snap setting', async () => {
    const { repository } = await renderSettings();

    await userEvent.press(getSnapToggle());

    expect(await screen.findByRole('switch', { checked: true })).toBeOnTheScreen();
    expect(await repository.loadSettings()).toMatchObject({ snapToGrid: true });
  });

  it('leaves grid snap off when the write fails', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    const { repository } = await renderSettings();
    repository.failWrites(1);

    await userEvent.press(getSnapToggle());

    expect(await screen.findByText("Couldn't save this setting. Try again.")).toBeOnTheScreen();
    expect(getSnapToggle()).not.toBeChecked();
  });
});
