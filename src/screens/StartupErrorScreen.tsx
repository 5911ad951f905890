import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';

interface StartupErrorScreenProps {
  message: string;
  onRetry: () => Promise<void>;
}

export function StartupErrorScreen({ message, onRetry }: StartupErrorScreenProps) {
  return (
    <Screen>
      <ErrorState title="Planstead couldn't start" message={message} onRetry={onRetry} />
    </Screen>
  );
}
