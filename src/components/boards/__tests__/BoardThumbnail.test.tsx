import { useIsFocused } from '@react-navigation/native';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { useAtomValue } from 'jotai';

import type { BoardElement } from '@/domain/records';
import { boardsAtom, refreshBoardsAtom } from '@/store/boards';
import { deleteUnreferencedImagesAtom } from '@/store/imageCleanup';
import { createMemoryFileStore } from '@test/memoryFileStore';
import {
  createBoard,
  createDocument,
  createFloorplanElement,
  createRoomElement,
} from '@test/records';
import { renderComponent } from '@test/render';
import { advanceTime } from '@test/timers';

import { BoardThumbnail } from '../BoardThumbnail';

jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useIsFocused: jest.fn(),
}));

const CAPTURE_DELAY_MS = 500;
const THUMBNAIL_PATH = 'images/thumbnail.png';
const FLOORPLAN = createFloorplanElement();

function FirstBoardThumbnail() {
  const board = useAtomValue(boardsAtom)?.[0];
  return board && <BoardThumbnail board={board} size={{ width: 168, height: 160 }} />;
}

interface ThumbnailOptions {
  elements?: BoardElement[];
  thumbnailPath?: string | null;
  storedPaths?: string[];
}

async function renderThumbnail({
  elements = [createRoomElement()],
  thumbnailPath = null,
  storedPaths,
}: ThumbnailOptions = {}) {
  const environment = await renderComponent(<FirstBoardThumbnail />, {
    boards: [{ board: createBoard({ thumbnailPath }), document: createDocument(elements) }],
    services: { fileStore: createMemoryFileStore(storedPaths) },
  });
  const loadBoard = jest.spyOn(environment.repository, 'loadBoard');
  await act(() => environment.store.set(refreshBoardsAtom));
  await advanceTime(0);
  return { ...environment, loadBoard };
}

const getImage = () => screen.UNSAFE_getByType(Image);

beforeEach(() => {
  jest.mocked(useIsFocused).mockReturnValue(true);
});

describe('BoardThumbnail', () => {
  it('shows a stored thumbnail without loading the board', async () => {
    const { loadBoard } = await renderThumbnail({
      thumbnailPath: THUMBNAIL_PATH,
      storedPaths: [THUMBNAIL_PATH],
    });

    expect(screen.getByTestId('stored-thumbnail')).toBeOnTheScreen();
    expect(loadBoard).not.toHaveBeenCalled();
  });

  it('draws the board when the thumbnail file is missing', async () => {
    await renderThumbnail({ thumbnailPath: THUMBNAIL_PATH });

    expect(screen.getByTestId('drawn-thumbnail')).toBeOnTheScreen();
  });

  it('draws the board when the thumbnail file is unreadable', async () => {
    await renderThumbnail({ thumbnailPath: THUMBNAIL_PATH, storedPaths: [THUMBNAIL_PATH] });

    fireEvent(getImage(), 'error');

    expect(await screen.findByTestId('drawn-thumbnail')).toBeOnTheScreen();
  });

  it('shows EmptyThumbnail for an empty board', async () => {
    await renderThumbnail({ elements: [] });

    expect(screen.getByTestId('empty-thumbnail')).toBeOnTheScreen();
  });

  it('shows ThumbnailPlaceholder while the board is not loaded', async () => {
    jest.mocked(useIsFocused).mockReturnValue(false);

    await renderThumbnail();

    expect(screen.getByTestId('thumbnail-placeholder')).toBeOnTheScreen();
  });

  it('does not load the board while another screen is focused', async () => {
    jest.mocked(useIsFocused).mockReturnValue(false);

    const { loadBoard } = await renderThumbnail();

    expect(loadBoard).not.toHaveBeenCalled();
  });
});

describe('BoardThumbnail capture', () => {
  it("stores the capture as the board's thumbnail", async () => {
    const { repository, services } = await renderThumbnail();

    await advanceTime(CAPTURE_DELAY_MS);

    const [board] = await repository.listBoards();
    expect([...services.fileStore.storedFiles.keys()]).toEqual([board?.thumbnailPath]);
  });

  it('releases the temporary file of the capture', async () => {
    const { services } = await renderThumbnail();

    await advanceTime(CAPTURE_DELAY_MS);

    expect(services.captureView).toHaveBeenCalledTimes(1);
    expect(services.fileStore.temporaryFiles.size).toBe(0);
  });

  it('keeps the drawing until the stored capture has loaded', async () => {
    await renderThumbnail();
    await advanceTime(CAPTURE_DELAY_MS);
    expect(screen.getByTestId('drawn-thumbnail')).toBeOnTheScreen();

    fireEvent(getImage(), 'load');

    expect(screen.queryByTestId('drawn-thumbnail')).toBeNull();
  });

  it("waits for the board's images to load", async () => {
    const { services } = await renderThumbnail({
      elements: [FLOORPLAN],
      storedPaths: [FLOORPLAN.image.imagePath],
    });
    await advanceTime(CAPTURE_DELAY_MS);
    expect(services.captureView).not.toHaveBeenCalled();

    act(() => getImage().props.onLoad());
    await advanceTime(CAPTURE_DELAY_MS);

    expect(services.captureView).toHaveBeenCalledTimes(1);
  });

  it('is skipped while an image of the board is missing', async () => {
    const { services } = await renderThumbnail({ elements: [FLOORPLAN] });

    await advanceTime(CAPTURE_DELAY_MS);

    expect(services.captureView).not.toHaveBeenCalled();
  });

  it('is discarded if the card unmounts before it completes', async () => {
    const { services } = await renderThumbnail();
    const release = jest.fn();
    jest.mocked(services.captureView).mockImplementation(async () => {
      await new Promise((resolve) => setTimeout(resolve, 100));
      return { uri: services.fileStore.createTemporaryFile(new Uint8Array()), release };
    });
    await advanceTime(CAPTURE_DELAY_MS);

    screen.unmount();
    await advanceTime(100);

    expect(services.fileStore.storedFiles.size).toBe(0);
    expect(release).toHaveBeenCalled();
  });

  it('is not deleted by a clean-up that runs before its path is saved', async () => {
    const { repository, services, store } = await renderThumbnail();
    jest.spyOn(repository, 'saveThumbnailPath').mockImplementation(async () => {
      await store.set(deleteUnreferencedImagesAtom);
      return true;
    });

    await advanceTime(CAPTURE_DELAY_MS);

    expect(services.fileStore.storedFiles.size).toBe(1);
  });

  it('leaves the drawing in place when it fails', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const { services } = await renderThumbnail();
    jest.mocked(services.captureView).mockRejectedValue(new Error('view is not attached'));

    await advanceTime(CAPTURE_DELAY_MS);

    expect(screen.getByTestId('drawn-thumbnail')).toBeOnTheScreen();
  });
});
