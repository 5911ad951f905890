import { object, string, type ObjectSchema } from 'yup';

import { DUPLICATE_LABEL_MESSAGE, findLabelByName, type LabelInput } from '../labels';
import { MAX_LABEL_NAME_LENGTH } from '../limits';
import type { Label } from '../records';
import { createTextSchema } from '../text';

export function createLabelSchema(otherLabels: readonly Label[]): ObjectSchema<LabelInput> {
  return object({
    name: createTextSchema(MAX_LABEL_NAME_LENGTH)
      .required('Enter a name')
      .test('unique', DUPLICATE_LABEL_MESSAGE, (name) => !findLabelByName(otherLabels, name)),
    color: string().required(),
  });
}
