import { formatItemCount } from '@/domain/cart';
import { useCartSummary } from '@/hooks/useCartSummary';

/** The running total, as the content of a `Text`. */
export function BoardSummary() {
  const { itemCount, formattedTotal } = useCartSummary();
  if (itemCount === 0) return 'No items yet';
  return `${formatItemCount(itemCount)} · ${formattedTotal}`;
}
