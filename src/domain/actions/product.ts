import { intersection, union, uniq } from 'es-toolkit';

import { createRectAround, getCenter } from '../geometry/frame';
import type { Point } from '../geometry/types';
import { createHistoryEntry } from '../history';
import { createNextLabel, findLabelByName, getNextLabelColor } from '../labels';
import { getDefaultItemSize, shouldResizeItem } from '../product/itemSize';
import type { ProductInput } from '../product/productForm';
import { addElement, createCenteredFrame, createElementBase } from './addElement';
import type { ActionContext, BoardAction } from './types';

/** Returns the ids for `labelNames`, and the board's labels extended by those that it lacked. */
function resolveLabels({ document, createId }: ActionContext, labelNames: readonly string[]) {
  const labels = [...document.labels.values()];
  const labelIds = labelNames.map((name) => {
    const existingLabel = findLabelByName(labels, name);
    if (existingLabel) return existingLabel.id;
    const label = createNextLabel(labels, createId(), { name, color: getNextLabelColor(labels) });
    labels.push(label);
    return label.id;
  });
  return { labels, labelIds: uniq(labelIds) };
}

export function addProduct(input: ProductInput, visibleCenter: Point): BoardAction {
  return (context) => {
    const { labelNames, newPhotoAspectRatio, ...fields } = input;
    const { labels, labelIds } = resolveLabels(context, labelNames);
    const size = getDefaultItemSize(input.symbolId, newPhotoAspectRatio);
    const base = createElementBase(context, createCenteredFrame(context, visibleCenter, size));
    const product = { ...fields, id: context.createId(), labelIds, includeInTotal: true };
    return addElement(context, { ...base, kind: 'item', product }, labels);
  };
}

export function editProduct(elementId: string, input: ProductInput): BoardAction {
  return (context) => {
    const item = context.document.elements.get(elementId);
    if (item?.kind !== 'item') return null;
    const { labelNames, newPhotoAspectRatio, ...fields } = input;
    const { labels, labelIds } = resolveLabels(context, labelNames);
    // Retained ids keep their order, so that deselecting and reselecting a label is not a change.
    const orderedLabelIds = union(intersection(item.product.labelIds, labelIds), labelIds);
    const product = { ...item.product, ...fields, labelIds: orderedLabelIds };
    const rect = shouldResizeItem(item, input)
      ? createRectAround(getCenter(item), getDefaultItemSize(input.symbolId, newPhotoAspectRatio))
      : item;
    return createHistoryEntry(context, `Edit ${product.name}`, {
      elements: [{ ...item, ...rect, product }],
      labels,
    });
  };
}

export function setProductIncluded(elementId: string, includeInTotal: boolean): BoardAction {
  return (context) => {
    const item = context.document.elements.get(elementId);
    if (item?.kind !== 'item') return null;
    const verb = includeInTotal ? 'Include' : 'Exclude';
    return createHistoryEntry(context, `${verb} ${item.product.name}`, {
      elements: [{ ...item, product: { ...item.product, includeInTotal } }],
    });
  };
}
