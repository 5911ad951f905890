import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import type { CartGroup, CartLine } from '@/domain/cart';
import { contentColumn, spacing } from '@/theme';

import { CartGroupHeader } from './CartGroupHeader';
import { CartRow } from './CartRow';

interface CartCell {
  readonly group: CartGroup;
  /** `null` for the group's header. */
  readonly line: CartLine | null;
}

/** A product appears once for each of its labels, so the key includes the label. */
function getCellKey({ group, line }: CartCell): string {
  return `${group.label?.id ?? 'unlabeled'}/${line?.elementId ?? 'header'}`;
}

function getCellType({ line }: CartCell) {
  return line ? 'row' : 'header';
}

function renderCell({ item: { group, line } }: ListRenderItemInfo<CartCell>) {
  return (
    <View style={styles.cell}>
      {line ? (
        <CartRow {...line} isFirst={line === group.lines[0]} isLast={line === group.lines.at(-1)} />
      ) : (
        <CartGroupHeader group={group} />
      )}
    </View>
  );
}

export function CartList({ groups }: { groups: readonly CartGroup[] }) {
  const cells = groups.flatMap((group) => [null, ...group.lines].map((line) => ({ group, line })));

  return (
    <FlashList
      data={cells}
      keyExtractor={getCellKey}
      getItemType={getCellType}
      renderItem={renderCell}
      contentContainerStyle={styles.content}
      // By default, a group inserted at the top would stay scrolled out of view.
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.sm },
  cell: { ...contentColumn, paddingHorizontal: spacing.lg },
});
