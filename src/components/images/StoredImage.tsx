import { Image } from 'expo-image';
import { useState } from 'react';
import type { ImageStyle, StyleProp } from 'react-native';

import { useServices } from '@/hooks/useServices';

import { MissingImagePlaceholder } from './MissingImagePlaceholder';

interface StoredImageProps {
  imagePath: string;
  contentFit: 'contain' | 'cover' | 'fill';
  /** Keeps every pixel, for an image that a transform enlarges. Costs up to 64 MiB. */
  isFullResolution?: boolean;
  /** Layout units per screen point, where an ancestor's transform scales this image. */
  placeholderScale?: number;
  /** Called when the image has loaded, or the placeholder has replaced it. */
  onLoadEnd?: () => void;
  style: StyleProp<ImageStyle>;
}

/** Shows a file from app storage, or the placeholder if it is missing or unreadable. */
export function StoredImage({
  imagePath,
  contentFit,
  isFullResolution = false,
  placeholderScale = 1,
  onLoadEnd,
  style,
}: StoredImageProps) {
  const { fileStore } = useServices();
  const [unreadablePath, setUnreadablePath] = useState<string | null>(null);
  const uri = fileStore.findFileUri(imagePath);

  if (uri === null || imagePath === unreadablePath) {
    return <MissingImagePlaceholder scale={placeholderScale} onMount={onLoadEnd} style={style} />;
  }

  return (
    <Image
      source={{ uri }}
      recyclingKey={imagePath}
      contentFit={contentFit}
      allowDownscaling={!isFullResolution}
      // Otherwise iOS decodes and caches the full image before it downscales.
      enforceEarlyResizing={!isFullResolution}
      // The disk cache would duplicate a local file, and hide its deletion.
      cachePolicy="memory"
      alt=""
      onLoad={onLoadEnd}
      onError={() => setUnreadablePath(imagePath)}
      style={style}
    />
  );
}
