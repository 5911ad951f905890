import { areLabelNamesEqual, listProductLabels } from '../labels';
import { formatPriceInput } from '../money/formatMoney';
import { parsePrice } from '../money/parsePrice';
import type { Label, Product } from '../records';
import type { SymbolId } from '../symbols';
import { inferSymbol } from './inferSymbol';
import { parseLink } from './link';
import { parseQuantity } from './quantity';

export interface ProductFormValues {
  name: string;
  brand: string;
  price: string;
  quantity: string;
  link: string;
  imagePath: string | null;
  /** Width ÷ height of a photo that was picked in this form. */
  newPhotoAspectRatio: number | null;
  /** `null` while the symbol follows the name. */
  symbolId: SymbolId | null;
  /** Labels are held by name, so that a new one exists only once the product is saved. */
  labelNames: string[];
  /** Typed, but not yet confirmed. Saving confirms it. */
  pendingLabelName: string;
}

export type ProductInput = Omit<Product, 'id' | 'includeInTotal' | 'labelIds'> &
  Pick<ProductFormValues, 'labelNames' | 'newPhotoAspectRatio'>;

export const NEW_PRODUCT_VALUES: ProductFormValues = {
  name: '',
  brand: '',
  price: '',
  quantity: '1',
  link: '',
  imagePath: null,
  newPhotoAspectRatio: null,
  symbolId: null,
  labelNames: [],
  pendingLabelName: '',
};

export function convertProductToFormValues(
  product: Product,
  labels: readonly Label[],
  currency: string,
  languageTag: string,
): ProductFormValues {
  return {
    ...NEW_PRODUCT_VALUES,
    name: product.name,
    brand: product.brand ?? '',
    price: formatPriceInput(product.priceMinor, currency, languageTag),
    quantity: String(product.quantity),
    link: product.url ?? '',
    imagePath: product.imagePath,
    symbolId: product.symbolId,
    labelNames: listProductLabels(labels, product).map(({ name }) => name),
  };
}

export function resolveSymbolId({ symbolId, name }: ProductFormValues): SymbolId {
  return symbolId ?? inferSymbol(name);
}

/** Returns `labelNames` with `name`, unless it is blank or already present. */
export function appendLabelName(labelNames: string[], name: string): string[] {
  const isPresent = labelNames.some((labelName) => areLabelNamesEqual(labelName, name));
  return isPresent || name.trim() === '' ? labelNames : [...labelNames, name.trim()];
}

/** `values` must be the output of the product schema. */
export function convertFormValuesToInput(
  values: ProductFormValues,
  currency: string,
  languageTag: string,
): ProductInput {
  return {
    name: values.name,
    brand: values.brand || null,
    priceMinor: parsePrice(values.price, currency, languageTag),
    quantity: parseQuantity(values.quantity),
    url: parseLink(values.link),
    imagePath: values.imagePath,
    newPhotoAspectRatio: values.newPhotoAspectRatio,
    symbolId: resolveSymbolId(values),
    labelNames: appendLabelName(values.labelNames, values.pendingLabelName),
  };
}
