import ImagePlus from 'lucide-react-native/icons/image-plus';
import Pentagon from 'lucide-react-native/icons/pentagon';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import Sofa from 'lucide-react-native/icons/sofa';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Type from 'lucide-react-native/icons/type';
import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';

import type { ElementKind } from '@/domain/records';

import { ToolButton } from './ToolButton';

const ADD_TOOLS = [
  { kind: 'floorplan', icon: ImagePlus, caption: 'Floor plan', label: 'Add floor plan' },
  { kind: 'room', icon: Pentagon, caption: 'Room', label: 'Add room' },
  { kind: 'item', icon: Sofa, caption: 'Item', label: 'Add item' },
  { kind: 'note', icon: StickyNote, caption: 'Sticky note' },
  { kind: 'text', icon: Type, caption: 'Text' },
] as const;

export interface ToolHandlers {
  onAddElement: (kind: ElementKind) => void;
  onOpenCart: () => void;
}

interface ToolsProps extends ToolHandlers {
  disabled?: boolean;
  toolStyle: ViewStyle;
  /** Shown before the Cart button. */
  children?: ReactNode;
}

/** The buttons that the bottom sheet and the side rail share. */
export function Tools({ onAddElement, onOpenCart, disabled, toolStyle, children }: ToolsProps) {
  return (
    <>
      {ADD_TOOLS.map(({ kind, ...tool }) => (
        <ToolButton
          key={kind}
          {...tool}
          tile="muted"
          disabled={disabled}
          onPress={() => onAddElement(kind)}
          style={toolStyle}
        />
      ))}
      {children}
      <ToolButton
        icon={ShoppingCart}
        caption="Cart"
        tile="primary"
        disabled={disabled}
        onPress={onOpenCart}
        style={toolStyle}
      />
    </>
  );
}
