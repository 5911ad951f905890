import { number, object, string } from 'yup';

import { MAX_FONT_SIZE, MAX_NOTE_LENGTH, MIN_FONT_SIZE } from '../limits';
import { createTextSchema } from '../text';

export const noteSchema = object({
  text: createTextSchema(MAX_NOTE_LENGTH).required('Write something first'),
  color: string().required(),
  fontSize: number().required().integer().min(MIN_FONT_SIZE).max(MAX_FONT_SIZE),
});
