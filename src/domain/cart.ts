import type { Label, Product } from './records';

export interface CartLine {
  readonly elementId: string;
  readonly product: Product;
}

export interface CartGroup {
  /** `null` for the products that have no label. */
  readonly label: Label | null;
  readonly lines: readonly CartLine[];
  readonly subtotalMinor: bigint;
}

/** Sums are `bigint`: a full board in a currency with 3 decimal places can exceed 2^53. */
export interface Cart {
  readonly groups: readonly CartGroup[];
  readonly grandTotalMinor: bigint;
  readonly itemCount: number;
  readonly includedItemCount: number;
}

/** Returns price × quantity in minor units, or `null` if `product` has no price. */
export function calculateLineTotal({ priceMinor, quantity }: Product): number | null {
  return priceMinor === null ? null : priceMinor * quantity;
}

function sumIncludedLines(lines: readonly CartLine[]): bigint {
  return lines
    .filter(({ product }) => product.includeInTotal)
    .reduce((sum, { product }) => sum + BigInt(calculateLineTotal(product) ?? 0), 0n);
}

function createGroup(label: Label | null, allLines: readonly CartLine[]): CartGroup {
  const lines = allLines.filter(({ product }) =>
    label ? product.labelIds.includes(label.id) : product.labelIds.length === 0,
  );
  return { label, lines, subtotalMinor: sumIncludedLines(lines) };
}

/**
 * Groups follow the order of `labels`, with the unlabelled group last and empty groups omitted.
 * Lines follow the order of `productsByElementId`.
 */
export function calculateCart(
  productsByElementId: ReadonlyMap<string, Product>,
  labels: readonly Label[],
): Cart {
  const lines = [...productsByElementId].map(([elementId, product]) => ({ elementId, product }));
  const groups = [...labels, null].map((label) => createGroup(label, lines));
  return {
    groups: groups.filter((group) => group.lines.length > 0),
    grandTotalMinor: sumIncludedLines(lines),
    itemCount: lines.length,
    includedItemCount: lines.filter(({ product }) => product.includeInTotal).length,
  };
}

/** Returns "1 item", "2 items" and so on. */
export function formatItemCount(itemCount: number): string {
  return itemCount === 1 ? '1 item' : `${itemCount} items`;
}
