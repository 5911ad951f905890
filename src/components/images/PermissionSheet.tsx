import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/hooks/useServices';
import { reportFailure } from '@/services/toasts';
import type { ImageSource } from '@/services/types';
import { spacing } from '@/theme';

import { Button } from '../ui/Button';
import { IconBadge } from '../ui/IconBadge';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

const SOURCES = {
  library: { icon: Images, title: 'Allow access to your photos', name: 'photo library' },
  camera: { icon: Camera, title: 'Allow access to your camera', name: 'camera' },
};

const PURPOSES = {
  floorplan: 'bring a floor plan onto the board',
  product: 'add a photo of this item',
};

interface PermissionSheetProps {
  /** The source to which access was refused. `null` closes the sheet. */
  source: ImageSource | null;
  purpose: keyof typeof PURPOSES;
  onClose: () => void;
}

export function PermissionSheet({ source, purpose, onClose }: PermissionSheetProps) {
  const { permissions } = useServices();
  const { icon, title, name } = SOURCES[source ?? 'library'];

  const openSettings = () =>
    reportFailure(
      permissions.openSystemSettings(),
      "Couldn't open Settings. Open it from your home screen.",
    );

  return (
    <Sheet isVisible={source !== null} onClose={onClose}>
      <IconBadge icon={icon} />
      <Text role="heading" variant="title" style={styles.title}>
        {title}
      </Text>
      <Text color="textSecondary">
        Planstead needs your {name} to {PURPOSES[purpose]}. Your pictures stay on this device.
      </Text>
      <View style={styles.actions}>
        <Button label="Open Settings" onPress={openSettings} />
        <Button label="Not now" variant="secondary" onPress={onClose} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.md, marginBottom: spacing.sm },
  actions: { marginTop: spacing.xl, gap: spacing.md },
});
