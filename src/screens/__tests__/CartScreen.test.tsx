import { fireEvent, screen, within } from '@testing-library/react-native';

import * as lineTotalModule from '@/components/product/LineTotal';
import type { Product } from '@/domain/records';
import { pressButton } from '@test/interactions';
import { createDocument, createItemElement, createLabel, createProduct } from '@test/records';
import { renderEditor } from '@test/renderApp';
import { advanceTime } from '@test/timers';

const living = createLabel({ name: 'Living' });
const kitchen = createLabel({ name: 'Kitchen' });
const sofa = createProduct({ name: 'Sofa', priceMinor: 89_000, labelIds: [living.id] });
const fridge = createProduct({
  name: 'Fridge',
  priceMinor: 150_000,
  labelIds: [kitchen.id, living.id],
});

async function openCart(products: readonly Product[]) {
  const items = products.map((product, index) => createItemElement({ product, createdAt: index }));
  await renderEditor(createDocument(items, [living, kitchen]));
  await pressButton('Cart');
}

async function toggleSofa() {
  fireEvent.press(screen.getByRole('switch', { name: 'Include Sofa in total' }));
  await advanceTime(0);
}

describe('CartScreen', () => {
  it('shows the empty message without a total', async () => {
    await openCart([]);

    expect(screen.getByText('No items yet — add furniture on the board')).toBeOnTheScreen();
    expect(screen.queryByText('Grand total')).not.toBeOnTheScreen();
  });

  it('shows a subtotal for each label, with Unlabelled last', async () => {
    await openCart([createProduct(), sofa, fridge]);

    const headers = screen.getAllByRole('heading', { name: /subtotal/ });

    expect(headers.map((header) => header.props['aria-label'])).toEqual([
      'Living, subtotal $2,390.00',
      'Kitchen, subtotal $1,500.00',
      'Unlabelled, subtotal $0.00',
    ]);
  });

  it('shows the grand total with the counted-once note', async () => {
    await openCart([sofa, fridge]);

    expect(screen.getByTestId('grand-total')).toHaveTextContent('$2,390.00');
    expect(screen.getByText('Items with several labels are counted once.')).toBeOnTheScreen();
  });

  it.each([
    [4999, '$49.99 × 6', '$299.94'],
    [0, '$0.00 × 6', '$0.00'],
    [null, '— × 6', '—'],
  ])('shows the price %s as %j with the line total %j', async (priceMinor, price, lineTotal) => {
    await openCart([createProduct({ priceMinor, quantity: 6 })]);

    const row = within(screen.getByTestId('cart-row'));

    expect(row.getByText(price)).toBeOnTheScreen();
    expect(row.getByText(lineTotal)).toBeOnTheScreen();
  });

  it('omits a product from the grand total when it is switched off', async () => {
    await openCart([sofa, fridge]);

    await toggleSofa();

    expect(screen.getByTestId('grand-total')).toHaveTextContent('$1,500.00');
    expect(screen.getByText('1 of 2 items included')).toBeOnTheScreen();
  });

  it('renders only the row that is toggled', async () => {
    const lineTotalSpy = jest.spyOn(lineTotalModule, 'LineTotal');
    await openCart([sofa, fridge]);
    lineTotalSpy.mockClear();

    await toggleSofa();

    expect(lineTotalSpy.mock.calls.map(([{ product }]) => product.name)).toEqual(['Sofa']);
  });

  it('mounts only a window of a long list', async () => {
    const products = Array.from({ length: 100 }, () => createProduct());

    await openCart(products);

    expect(screen.getAllByTestId('cart-row').length).toBeLessThan(products.length / 2);
  });
});
