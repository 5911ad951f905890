import { fireEvent, screen } from '@testing-library/react-native';

import { enterText, pressButton } from '@test/interactions';
import { createDocument, createItemElement, createLabel, createProduct } from '@test/records';
import { renderEditor } from '@test/renderApp';

const LINK_URL = 'https://www.shop.example/sofa';
const living = createLabel({ name: 'Living' });
const product = createProduct({
  brand: 'Nordlund',
  priceMinor: 129_950,
  quantity: 2,
  url: LINK_URL,
  labelIds: [living.id],
});
const document = createDocument([createItemElement({ product })], [living]);

async function openDetails(options?: Parameters<typeof renderEditor>[1]) {
  const editor = await renderEditor(document, options);
  await pressButton('Cart');
  await pressButton('Sofa');
  return editor;
}

describe('ProductFormScreen in view mode', () => {
  it('shows the details of the product', async () => {
    await openDetails();

    for (const text of ['Sofa', 'Nordlund', '$1,299.50 each', 'Living', '$2,599.00']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('opens the link in the system browser', async () => {
    const { services } = await openDetails();

    fireEvent.press(screen.getByRole('link', { name: 'Open shop.example' }));

    expect(services.openLink).toHaveBeenCalledWith(LINK_URL);
  });

  it('shows an error if the browser cannot open', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    await openDetails({ services: { openLink: () => Promise.reject(new Error('No browser')) } });

    fireEvent.press(screen.getByRole('link'));

    expect(await screen.findByText("Couldn't open the link")).toBeOnTheScreen();
  });

  it('shows the edited product after Save', async () => {
    await openDetails();
    await pressButton('Edit');

    await enterText('Name', 'Couch');
    await pressButton('Save');

    expect(screen.getByRole('heading', { name: 'Couch' })).toBeOnTheScreen();
  });

  it('changes nothing when the fields are saved unedited', async () => {
    const { loadSavedDocument } = await openDetails();

    await pressButton('Edit');
    await pressButton('Save');

    expect(await loadSavedDocument()).toEqual(document);
  });
});
