import { render, screen } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';

import { App } from '@/App';
import { UserFacingError } from '@/domain/errors';
import { pressButton, selectElement } from '@test/interactions';
import { createMemoryRepository } from '@test/memoryRepository';
import { createDocument, createNoteElement } from '@test/records';
import { renderApp, renderEditor } from '@test/renderApp';
import { advanceTime } from '@test/timers';

jest.mock('expo-splash-screen');

describe('App startup', () => {
  beforeEach(() => jest.mocked(SplashScreen.hide).mockClear());

  it('keeps the splash screen while storage is opening', async () => {
    await renderApp({ services: { openRepository: () => new Promise(() => {}) } });

    expect(SplashScreen.hide).not.toHaveBeenCalled();
  });

  it('hides the splash screen once fonts and storage are ready', async () => {
    await renderApp();

    expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
  });

  it('shows the reason when the database is from a newer version', async () => {
    const error = new UserFacingError('Update Planstead to open your boards.');

    await renderApp({ services: { openRepository: () => Promise.reject(error) } });

    expect(screen.getByText(error.message)).toBeOnTheScreen();
    expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
  });

  it('opens the Boards list when Retry succeeds', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    const openRepository = jest
      .fn()
      .mockRejectedValueOnce(new Error('SQLITE_CANTOPEN'))
      .mockResolvedValue(createMemoryRepository());
    await renderApp({ services: { openRepository } });

    await pressButton('Retry');

    expect(await screen.findByText('No boards yet')).toBeOnTheScreen();
  });
});

it('stores a queued edit after Android recreates the root view', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const note = createNoteElement();
  const { store, repository, loadSavedElements } = await renderEditor(createDocument([note]));
  repository.failWrites(Infinity);
  selectElement(note);
  await pressButton('Lock');
  screen.unmount();
  await advanceTime(0);
  repository.failWrites(0);

  render(<App store={store} />);
  await advanceTime(0);

  expect(await loadSavedElements()).toMatchObject([{ locked: true }]);
});
