import { without } from 'es-toolkit';

import { UserFacingError } from '../errors';
import { createHistoryEntry } from '../history';
import {
  createNextLabel,
  DUPLICATE_LABEL_MESSAGE,
  findLabelByName,
  type LabelInput,
} from '../labels';
import type { BoardDocument, Label } from '../records';
import type { BoardAction } from './types';

function assertUniqueName(document: BoardDocument, label: Label): void {
  const otherLabels = [...document.labels.values()].filter(({ id }) => id !== label.id);
  if (findLabelByName(otherLabels, label.name)) throw new UserFacingError(DUPLICATE_LABEL_MESSAGE);
}

export function addLabel(input: LabelInput): BoardAction {
  return (context) => {
    const label = createNextLabel([...context.document.labels.values()], context.createId(), input);
    assertUniqueName(context.document, label);
    return createHistoryEntry(context, `Add label ${label.name}`, { labels: [label] });
  };
}

export function editLabel(labelId: string, input: LabelInput): BoardAction {
  return (context) => {
    const currentLabel = context.document.labels.get(labelId);
    if (!currentLabel) return null;
    const label = { ...currentLabel, ...input };
    assertUniqueName(context.document, label);
    return createHistoryEntry(context, `Edit label ${label.name}`, { labels: [label] });
  };
}

/** Deletes the label and removes it from its products, which keep their other labels. */
export function deleteLabel(labelId: string): BoardAction {
  return (context) => {
    const label = context.document.labels.get(labelId);
    if (!label) return null;
    const elements = [...context.document.elements.values()]
      .filter((element) => element.kind === 'item')
      .filter(({ product }) => product.labelIds.includes(labelId))
      .map((item) => ({
        ...item,
        product: { ...item.product, labelIds: without(item.product.labelIds, labelId) },
      }));
    return createHistoryEntry(context, `Delete label ${label.name}`, {
      elements,
      deletedLabelIds: [labelId],
    });
  };
}
