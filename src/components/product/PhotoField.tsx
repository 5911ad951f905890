import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import X from 'lucide-react-native/icons/x';
import { useController, type Control } from 'react-hook-form';
import { ActivityIndicator, Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { ProductFormValues } from '@/domain/product/productForm';
import type { SymbolId } from '@/domain/symbols';
import type { useImageImport } from '@/hooks/useImageImport';
import type { ImageSource } from '@/services/types';
import { createThemedStyles, layout, radius, spacing, useTheme } from '@/theme';

import { PermissionSheet } from '../images/PermissionSheet';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { SpringPressable } from '../ui/SpringPressable';
import { ProductImage } from './ProductImage';

const PREVIEW_SIZE = 104;
/** At the default text size. With less room, the buttons move below the preview. */
const MIN_BUTTON_WIDTH = 136;

interface PhotoFieldProps {
  control: Control<ProductFormValues>;
  /** Previewed while there is no photo. */
  symbolId: SymbolId;
  imageImport: ReturnType<typeof useImageImport>;
}

export function PhotoField({ control, symbolId, imageImport }: PhotoFieldProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const { importImage, isProcessing, deniedSource, dismissDenial } = imageImport;
  const { field: imagePath } = useController({ control, name: 'imagePath' });
  const { field: aspectRatio } = useController({ control, name: 'newPhotoAspectRatio' });
  const hasPhoto = imagePath.value !== null;

  async function pickPhoto(source: ImageSource) {
    Keyboard.dismiss();
    const image = await importImage(source);
    if (!image) return;
    imagePath.onChange(image.imagePath);
    aspectRatio.onChange(image.naturalWidth / image.naturalHeight);
  }

  function removePhoto() {
    imagePath.onChange(null);
    aspectRatio.onChange(null);
  }

  return (
    <View style={styles.row}>
      <View>
        <ProductImage
          imagePath={imagePath.value}
          symbolId={symbolId}
          height={PREVIEW_SIZE}
          borderRadius={radius.card}
        />
        {isProcessing && (
          <ActivityIndicator
            aria-label="Adding your photo"
            color={colors.primary}
            style={styles.progress}
          />
        )}
        {hasPhoto && !isProcessing && (
          <SpringPressable aria-label="Remove photo" onPress={removePhoto} style={styles.remove}>
            <View style={styles.removeBadge}>
              <Icon icon={X} size={16} />
            </View>
          </SpringPressable>
        )}
      </View>
      <View style={[styles.sources, { flexBasis: MIN_BUTTON_WIDTH * fontScale }]}>
        <Button
          label={hasPhoto ? 'Replace photo' : 'Choose photo'}
          icon={Images}
          variant="secondary"
          size="medium"
          onPress={() => pickPhoto('library')}
        />
        <Button
          label="Take photo"
          icon={Camera}
          variant="secondary"
          size="medium"
          onPress={() => pickPhoto('camera')}
        />
      </View>
      <PermissionSheet source={deniedSource} purpose="product" onClose={dismissDenial} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: spacing.md },
  sources: { flexGrow: 1, flexShrink: 1, gap: spacing.sm },
  progress: {
    ...StyleSheet.absoluteFill,
    borderRadius: radius.card,
    backgroundColor: colors.surfaceMuted,
  },
  remove: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: layout.minTouchTarget,
    height: layout.minTouchTarget,
    alignItems: 'flex-end',
    padding: spacing.xs,
  },
  removeBadge: {
    padding: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
}));
