import { createSampleDocument } from '../sampleDocument';

const image = { imagePath: 'images/plan.png', naturalWidth: 2700, naturalHeight: 3210 };

describe('createSampleDocument', () => {
  const document = createSampleDocument(image, 1000);
  const products = [...document.elements.values()].flatMap((element) =>
    element.kind === 'item' ? [element.product] : [],
  );

  it('gives each product a distinct id', () => {
    expect(new Set(products.map(({ id }) => id)).size).toBe(products.length);
  });

  it('references exactly the labels of the document', () => {
    const referencedIds = new Set(products.flatMap(({ labelIds }) => labelIds));

    expect(referencedIds).toEqual(new Set(document.labels.keys()));
  });

  it('links only to hosts under the reserved .example domain', () => {
    const hostnames = products.flatMap(({ url }) => (url ? [new URL(url).hostname] : []));

    expect(new Set(hostnames.map((name) => name.split('.').at(-1)))).toEqual(new Set(['example']));
  });
});
