import { object } from 'yup';

import { MAX_BOARD_NAME_LENGTH } from '../limits';
import { createTextSchema } from '../text';

export const boardSchema = object({
  name: createTextSchema(MAX_BOARD_NAME_LENGTH).required('Enter a name'),
});
