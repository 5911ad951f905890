import { minBy } from 'es-toolkit';
import { object, string, type ObjectSchema } from 'yup';

import { LABEL_COLORS, type NamedColor } from './colors';
import { UserFacingError } from './errors';
import { MAX_LABEL_COUNT, MAX_LABEL_NAME_LENGTH } from './limits';
import type { Label } from './records';
import { createTextSchema } from './text';

export type LabelInput = Pick<Label, 'name' | 'color'>;

export const LABEL_LIMIT_MESSAGE = `A board holds up to ${MAX_LABEL_COUNT} labels. Delete one to add another.`;
export const DUPLICATE_LABEL_MESSAGE = 'You already have a label with this name';

export function areLabelNamesEqual(first: string, second: string): boolean {
  const normalizeName = (name: string) => name.normalize('NFKC').trim().toLowerCase();
  return normalizeName(first) === normalizeName(second);
}

export function findLabelByName(labels: readonly Label[], name: string): Label | undefined {
  return labels.find((label) => areLabelNamesEqual(label.name, name));
}

/** Returns the first of the colours that `labels` use least. */
export function getNextLabelColor(labels: readonly Label[]): string {
  const countUses = (hex: string) => labels.filter(({ color }) => color === hex).length;
  return minBy<NamedColor>(LABEL_COLORS, ({ hex }) => countUses(hex)).hex;
}

/** Returns a label ordered after `labels`. Throws a `UserFacingError` at the limit. */
export function createNextLabel(labels: readonly Label[], id: string, input: LabelInput): Label {
  if (labels.length >= MAX_LABEL_COUNT) throw new UserFacingError(LABEL_LIMIT_MESSAGE);
  return { id, ...input, order: Math.max(-1, ...labels.map(({ order }) => order)) + 1 };
}

export function createLabelSchema(otherLabels: readonly Label[]): ObjectSchema<LabelInput> {
  return object({
    name: createTextSchema(MAX_LABEL_NAME_LENGTH)
      .required('Enter a name')
      .test('unique', DUPLICATE_LABEL_MESSAGE, (name) => !findLabelByName(otherLabels, name)),
    color: string().required(),
  });
}
