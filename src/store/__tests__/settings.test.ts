import { createPricedDocument } from '@test/documents';
import { createMemoryRepository, type MemoryRepository } from '@test/memoryRepository';
import { createBoard } from '@test/records';
import { startStore } from '@test/startStore';

import { enqueuePatchAtom } from '../saveQueue';
import {
  changeCurrencyAtom,
  previewCurrencyChangeAtom,
  setSnapToGridAtom,
  settingsAtom,
} from '../settings';

jest.mock('@/services/toasts');

function startStoreInLocale(repository: MemoryRepository, currencyCode: string | null) {
  return startStore(repository, { locale: { languageTag: 'en', currencyCode } });
}

async function startStoreWithPrices(currency: string, prices: (number | null)[] = []) {
  const repository = createMemoryRepository();
  const board = createBoard();
  await repository.createBoard(board, createPricedDocument(prices));
  return { repository, board, store: await startStoreInLocale(repository, currency) };
}

describe('default settings', () => {
  it.each([
    ['JPY', 'JPY'],
    [null, 'USD'],
  ])('maps the locale currency %s to %s, with grid snap off', async (currencyCode, expected) => {
    const store = await startStoreInLocale(createMemoryRepository(), currencyCode);

    expect(store.get(settingsAtom)).toEqual({ currency: expected, snapToGrid: false });
  });

  it('keeps the currency of the first launch after the locale changes', async () => {
    const { repository } = await startStoreWithPrices('JPY');

    const store = await startStoreInLocale(repository, 'EUR');

    expect(store.get(settingsAtom).currency).toBe('JPY');
  });
});

describe('setSnapToGridAtom', () => {
  it('changes the setting in memory and in storage', async () => {
    const { store, repository } = await startStoreWithPrices('USD');

    await store.set(setSnapToGridAtom, true);

    expect(store.get(settingsAtom).snapToGrid).toBe(true);
    expect(await repository.loadSettings()).toEqual(store.get(settingsAtom));
  });

  it('rejects and keeps the setting if the write fails', async () => {
    const { store, repository } = await startStoreWithPrices('USD');
    repository.failWrites(1);

    await expect(store.set(setSnapToGridAtom, true)).rejects.toThrow('Injected write failure');

    expect(store.get(settingsAtom).snapToGrid).toBe(false);
  });
});

describe('previewCurrencyChangeAtom', () => {
  it.each([
    ['JPY', 2],
    ['EUR', 0],
    ['KWD', 0],
  ])('counts the prices that a change from USD to %s rounds', async (currency, roundedCount) => {
    const { store } = await startStoreWithPrices('USD', [1999, 1, 2000, 0, null]);

    const preview = await store.set(previewCurrencyChangeAtom, currency);

    expect(preview).toEqual({ priceCount: 4, roundedCount });
  });

  it('counts a price that is still queued', async () => {
    const { store, board } = await startStoreWithPrices('USD');
    store.set(enqueuePatchAtom, board.id, createPricedDocument([1999]));

    const preview = await store.set(previewCurrencyChangeAtom, 'JPY');

    expect(preview).toEqual({ priceCount: 1, roundedCount: 1 });
  });
});

describe('changeCurrencyAtom', () => {
  it('rescales stored and queued prices with the setting', async () => {
    const { store, repository, board } = await startStoreWithPrices('JPY', [89_000]);
    store.set(enqueuePatchAtom, board.id, createPricedDocument([500]));

    await store.set(changeCurrencyAtom, 'USD');

    expect(store.get(settingsAtom).currency).toBe('USD');
    expect(await repository.listPrices()).toEqual([8_900_000, 50_000]);
  });

  it('is refused with a message if the queue cannot be flushed', async () => {
    const { store, repository, board } = await startStoreWithPrices('JPY', [89_000]);
    store.set(enqueuePatchAtom, board.id, createPricedDocument([500]));
    repository.failWrites(1);

    await expect(store.set(changeCurrencyAtom, 'USD')).rejects.toThrow("aren't saved yet");

    expect(store.get(settingsAtom).currency).toBe('JPY');
    expect(await repository.listPrices()).toEqual([89_000]);
  });

  it('is not reverted by a concurrent change of grid snap', async () => {
    const { store, repository } = await startStoreWithPrices('JPY');

    await Promise.all([store.set(changeCurrencyAtom, 'USD'), store.set(setSnapToGridAtom, true)]);

    expect(store.get(settingsAtom)).toEqual({ currency: 'USD', snapToGrid: true });
    expect(await repository.loadSettings()).toEqual(store.get(settingsAtom));
  });
});
