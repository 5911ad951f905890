import { createPricedDocument } from '@test/documents';
import { createBoard } from '@test/records';

import { openRepositoryWithBoard, REPOSITORIES } from './repositories';

describe.each(REPOSITORIES)('%s', (_name, openRepository) => {
  async function openRepositoryWithPrices(currency: string, prices: (number | null)[]) {
    const context = await openRepositoryWithBoard(openRepository, createPricedDocument(prices));
    await context.repository.saveSettings({ currency, snapToGrid: true });
    return context;
  }

  describe('settings', () => {
    it('has no settings initially', async () => {
      const repository = await openRepository();

      expect(await repository.loadSettings()).toBeNull();
    });

    it('loads the saved settings', async () => {
      const repository = await openRepository();

      await repository.saveSettings({ currency: 'JPY', snapToGrid: true });

      expect(await repository.loadSettings()).toEqual({ currency: 'JPY', snapToGrid: true });
    });

    it('keeps the currency when it saves snapToGrid', async () => {
      const { repository } = await openRepositoryWithPrices('JPY', []);

      await repository.saveSnapToGrid(false);

      expect(await repository.loadSettings()).toEqual({ currency: 'JPY', snapToGrid: false });
    });
  });

  describe('listPrices', () => {
    it('includes zero and omits products without a price', async () => {
      const { repository } = await openRepositoryWithPrices('USD', [0, null, 1999]);

      expect(await repository.listPrices()).toEqual([0, 1999]);
    });
  });

  describe('changeCurrency', () => {
    it('stores the currency and keeps snapToGrid', async () => {
      const { repository } = await openRepositoryWithPrices('JPY', []);

      await repository.changeCurrency('USD');

      expect(await repository.loadSettings()).toEqual({ currency: 'USD', snapToGrid: true });
    });

    it.each([
      ['JPY', 89_000, 'USD', 8_900_000],
      ['USD', 1999, 'EUR', 1999],
      ['USD', 1950, 'JPY', 20],
      ['JPY', 99_999_999, 'KWD', 99_999_999_000],
      ['KWD', 99_999_998_999, 'JPY', 99_999_999],
    ])('rescales %s %d to %s %d', async (fromCurrency, priceMinor, toCurrency, expected) => {
      const { repository } = await openRepositoryWithPrices(fromCurrency, [priceMinor, null]);

      await repository.changeCurrency(toCurrency);

      expect(await repository.listPrices()).toEqual([expected]);
    });

    it('rescales the prices of every board', async () => {
      const { repository } = await openRepositoryWithPrices('JPY', [1]);
      await repository.createBoard(createBoard(), createPricedDocument([100]));

      await repository.changeCurrency('USD');

      expect(await repository.listPrices()).toEqual([100, 10_000]);
    });

    it('rescales once when the same change is requested twice', async () => {
      const { repository } = await openRepositoryWithPrices('JPY', [500]);

      await Promise.all([repository.changeCurrency('USD'), repository.changeCurrency('USD')]);

      expect(await repository.listPrices()).toEqual([50_000]);
    });

    it('keeps updatedAt and the thumbnail of each board', async () => {
      const { repository, board } = await openRepositoryWithPrices('JPY', [500]);

      await repository.changeCurrency('USD');

      expect(await repository.listBoards()).toEqual([board]);
    });
  });
});
