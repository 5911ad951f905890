import { array, number, object, string, type ObjectSchema } from 'yup';

import { UserFacingError } from '../errors';
import { MAX_BRAND_LENGTH, MAX_LABEL_NAME_LENGTH, MAX_PRODUCT_NAME_LENGTH } from '../limits';
import { parsePrice } from '../money/parsePrice';
import { parseLink } from '../product/link';
import type { ProductFormValues } from '../product/productForm';
import { parseQuantity } from '../product/quantity';
import { SYMBOL_IDS } from '../symbols';
import { createTextSchema } from '../text';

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
