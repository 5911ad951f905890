import { setProductIncluded } from '@/domain/actions/product';
import type { CartLine } from '@/domain/cart';
import { useCommitAction } from '@/hooks/useCommitAction';

import { Toggle } from '../ui/Toggle';

export function IncludeToggle({ elementId, product }: CartLine) {
  const commitAction = useCommitAction();

  return (
    <Toggle
      label={`Include ${product.name} in total`}
      value={product.includeInTotal}
      onValueChange={(isIncluded) => commitAction(setProductIncluded(elementId, isIncluded))}
    />
  );
}
