import { LABEL_COLORS } from './colors';
import { UserFacingError } from './errors';
import { MAX_LABEL_COUNT } from './limits';
import { findLeastUsedColor } from './palette';
import type { Label, Product } from './records';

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

export function listProductLabels(labels: readonly Label[], product: Product): Label[] {
  return labels.filter(({ id }) => product.labelIds.includes(id));
}

export function getNextLabelColor(labels: readonly Label[]): string {
  const usedColors = labels.map(({ color }) => color);
  return findLeastUsedColor(LABEL_COLORS, usedColors);
}

/** Returns a label ordered after `labels`. Throws a `UserFacingError` at the limit. */
export function createNextLabel(labels: readonly Label[], id: string, input: LabelInput): Label {
  if (labels.length >= MAX_LABEL_COUNT) throw new UserFacingError(LABEL_LIMIT_MESSAGE);
  return { id, ...input, order: Math.max(-1, ...labels.map(({ order }) => order)) + 1 };
}
