import { useAtomValue } from 'jotai';
import Scan from 'lucide-react-native/icons/scan';

import { zoomAtom } from '@/store/viewport';

import { Button } from '../ui/Button';

export function ZoomButton({ onPress }: { onPress: () => void }) {
  const percentage = `${Math.round(useAtomValue(zoomAtom) * 100)}%`;

  return (
    <Button
      label={percentage}
      aria-label={`Fit to content, zoom ${percentage}`}
      icon={Scan}
      variant="outline"
      size="small"
      onPress={onPress}
    />
  );
}
