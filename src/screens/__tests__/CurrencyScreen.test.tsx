import { screen, userEvent } from '@testing-library/react-native';

import { enterText, pressButton } from '@test/interactions';
import { createBoard, createDocument, createItemElement, createProduct } from '@test/records';
import { renderApp } from '@test/renderApp';

const enterQuery = (query: string) => enterText('Search currencies', query);

/** `pricesMinor` are in USD. */
async function renderCurrencies(pricesMinor: readonly number[] = []) {
  const items = pricesMinor.map((priceMinor) =>
    createItemElement({ product: createProduct({ priceMinor }) }),
  );
  const app = await renderApp({
    boards: [{ board: createBoard(), document: createDocument(items) }],
  });
  await pressButton('Settings');
  await pressButton(/^Currency/);
  return app;
}

async function selectYen() {
  await userEvent.press(await screen.findByRole('radio', { name: 'Yen, JPY' }));
}

describe('list', () => {
  it('starts with the current currency, checked', async () => {
    await renderCurrencies();

    const [firstOption] = screen.getAllByRole('radio');

    expect(firstOption).toHaveAccessibleName('US Dollar, USD');
    expect(firstOption).toBeChecked();
  });

  it('shows only the matches of a query', async () => {
    await renderCurrencies();

    await enterQuery('swedish');

    expect(screen.getByRole('radio')).toHaveAccessibleName('Swedish Krona, SEK');
  });

  it('shows an empty state when nothing matches', async () => {
    await renderCurrencies();

    await enterQuery('zzz');

    expect(screen.getByText('No currency found')).toBeOnTheScreen();
  });

  it('restores the suggestions when the search is cleared', async () => {
    await renderCurrencies();
    await enterQuery('zzz');

    await pressButton('Clear search');

    expect(screen.getByText('Suggested')).toBeOnTheScreen();
  });
});

describe('change', () => {
  it('returns to Settings without confirmation when no price exists', async () => {
    await renderCurrencies();

    await selectYen();

    expect(await screen.findByText('Yen (JPY)')).toBeOnTheScreen();
  });

  it('states that no exchange rate is applied when a price exists', async () => {
    await renderCurrencies([1999]);

    await selectYen();

    expect(await screen.findByText(/No exchange rate.*\$100\.00 becomes ¥100\./)).toBeOnTheScreen();
  });

  it.each([
    [[2000], /No prices will be rounded/],
    [[2000, 1999], /1 price will be rounded/],
    [[2000, 1999, 50], /2 prices will be rounded/],
  ])('counts the rounded prices among %j', async (pricesMinor, expectedMessage) => {
    await renderCurrencies(pricesMinor);

    await selectYen();

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('keeps each amount as typed after confirmation', async () => {
    const { repository } = await renderCurrencies([8_900_000]);

    await selectYen();
    await pressButton('Change');

    expect(await screen.findByText('Yen (JPY)')).toBeOnTheScreen();
    expect(await repository.listPrices()).toEqual([89_000]);
  });

  it('keeps the currency when the confirmation is cancelled', async () => {
    const { repository } = await renderCurrencies([1999]);

    await selectYen();
    await pressButton('Cancel');

    expect(await repository.loadSettings()).toMatchObject({ currency: 'USD' });
  });

  it('stays on the list when the write fails', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    const { repository } = await renderCurrencies();
    repository.failWrites(Infinity);

    await selectYen();

    expect(await screen.findByText("Couldn't change the currency. Try again.")).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'US Dollar, USD' })).toBeChecked();
  });
});
