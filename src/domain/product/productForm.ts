import { array, number, object, string, type ObjectSchema } from 'yup';

import { UserFacingError } from '../errors';
import { areLabelNamesEqual } from '../labels';
import { MAX_BRAND_LENGTH, MAX_LABEL_NAME_LENGTH, MAX_PRODUCT_NAME_LENGTH } from '../limits';
import { formatPriceInput } from '../money/formatMoney';
import { parsePrice } from '../money/parsePrice';
import type { Label, Product } from '../records';
import { SYMBOL_IDS, type SymbolId } from '../symbols';
import { createTextSchema } from '../text';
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

/** Returns a schema that reports the `UserFacingError` of `parseText` as its message. */
function createParsedTextSchema(parseText: (text: string) => unknown) {
  return string()
    .defined()
    .test((text, { createError }) => {
      try {
        parseText(text);
        return true;
      } catch (error) {
        if (error instanceof UserFacingError) return createError({ message: error.message });
        throw error;
      }
    });
}

export function createProductSchema(
  currency: string,
  languageTag: string,
): ObjectSchema<ProductFormValues> {
  return object({
    name: createTextSchema(MAX_PRODUCT_NAME_LENGTH).required('Enter a name'),
    brand: createTextSchema(MAX_BRAND_LENGTH),
    price: createParsedTextSchema((text) => parsePrice(text, currency, languageTag)),
    quantity: createParsedTextSchema(parseQuantity),
    link: createParsedTextSchema(parseLink),
    imagePath: string().nullable().defined(),
    newPhotoAspectRatio: number().nullable().defined(),
    symbolId: string().oneOf(SYMBOL_IDS).nullable().defined(),
    labelNames: array(string().defined()).defined(),
    pendingLabelName: createTextSchema(MAX_LABEL_NAME_LENGTH),
  });
}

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
    labelNames: labels.filter(({ id }) => product.labelIds.includes(id)).map(({ name }) => name),
  };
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
    symbolId: values.symbolId ?? inferSymbol(values.name),
    labelNames: appendLabelName(values.labelNames, values.pendingLabelName),
  };
}
