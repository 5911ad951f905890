import { string } from 'yup';

/** Counts Unicode code points after trimming, so that an emoji is not counted as two UTF-16 units. */
export function countCharacters(text: string): number {
  return [...text.trim()].length;
}

/** Returns a schema that trims text and limits it to `maxLength` characters. */
export function createTextSchema(maxLength: number) {
  return string()
    .trim()
    .defined()
    .test(
      'maxLength',
      `Use ${maxLength} characters or fewer`,
      (text) => countCharacters(text) <= maxLength,
    );
}
