import { useAtomValue, useSetAtom } from 'jotai';
import BringToFront from 'lucide-react-native/icons/bring-to-front';
import Copy from 'lucide-react-native/icons/copy';
import Images from 'lucide-react-native/icons/images';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Pencil from 'lucide-react-native/icons/pencil';
import SendToBack from 'lucide-react-native/icons/send-to-back';
import Trash from 'lucide-react-native/icons/trash';
import { View } from 'react-native';

import {
  copyElement,
  deleteElement,
  reorderElement,
  setElementLocked,
} from '@/domain/actions/element';
import type { BoardElement } from '@/domain/records';
import { useCommitAction } from '@/hooks/useCommitAction';
import { triggerImpactHaptic } from '@/services/haptics';
import {
  canBringForwardAtom,
  canSendBackwardAtom,
  lockedDragAtom,
  selectedElementAtom,
} from '@/store/selection';
import { createThemedStyles, radius, spacing } from '@/theme';

import { ToolButton } from './ToolButton';

const MENU_HEIGHT = 58;

/** Keeps its height while nothing is selected, so that selecting does not change the visible area. */
export function SelectionMenu({ onEdit }: { onEdit: (element: BoardElement) => void }) {
  const styles = useStyles();
  const element = useAtomValue(selectedElementAtom);
  const canBringForward = useAtomValue(canBringForwardAtom);
  const canSendBackward = useAtomValue(canSendBackwardAtom);
  const setLockedDrag = useSetAtom(lockedDragAtom);
  const commitAction = useCommitAction();
  if (!element) return <View style={styles.slot} />;

  const { id, kind, locked } = element;
  const isFloorplan = kind === 'floorplan';

  function toggleLock() {
    setLockedDrag(null);
    commitAction(setElementLocked(id, !locked));
    triggerImpactHaptic();
  }

  return (
    <View style={styles.slot}>
      <View role="toolbar" aria-label="Selection" style={styles.menu}>
        <ToolButton
          icon={isFloorplan ? Images : Pencil}
          caption={isFloorplan ? 'Replace' : 'Edit'}
          disabled={isFloorplan && locked}
          onPress={() => onEdit(element)}
          style={styles.button}
        />
        <ToolButton
          icon={Copy}
          caption="Copy"
          onPress={() => commitAction(copyElement(id))}
          style={styles.button}
        />
        <ToolButton
          icon={BringToFront}
          caption="Forward"
          label="Bring forward"
          disabled={!canBringForward}
          onPress={() => commitAction(reorderElement(id, 'forward'))}
          style={[styles.button, styles.reorderButton]}
        />
        <ToolButton
          icon={SendToBack}
          caption="Backward"
          label="Send backward"
          disabled={!canSendBackward}
          onPress={() => commitAction(reorderElement(id, 'backward'))}
          style={[styles.button, styles.reorderButton]}
        />
        <ToolButton
          icon={locked ? LockOpen : Lock}
          caption={locked ? 'Unlock' : 'Lock'}
          onPress={toggleLock}
          style={styles.button}
        />
        <ToolButton
          icon={Trash}
          caption="Delete"
          color="danger"
          disabled={locked}
          onPress={() => commitAction(deleteElement(id))}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  slot: {
    height: MENU_HEIGHT,
    alignItems: 'center',
    marginHorizontal: spacing.md,
    marginBottom: spacing.md,
    pointerEvents: 'box-none',
  },
  menu: {
    flex: 1,
    flexDirection: 'row',
    width: '100%',
    maxWidth: 400,
    paddingHorizontal: 2,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  button: { flex: 1, gap: 2 },
  // Keeps the two longest captions apart on the narrowest phone.
  reorderButton: { minWidth: 58 },
}));
