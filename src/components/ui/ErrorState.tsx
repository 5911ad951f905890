import RotateCw from 'lucide-react-native/icons/rotate-cw';

import { useExclusiveTask } from '@/hooks/useExclusiveTask';

import { ErrorIllustration } from '../illustrations/ErrorIllustration';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title: string;
  message: string;
  /** Retry shows a spinner until a returned promise settles. */
  onRetry: () => Promise<void> | void;
  /** For a screen that shows no header. */
  onBack?: () => void;
}

export function ErrorState({ title, message, onRetry, onBack }: ErrorStateProps) {
  const { runTask: runRetry, isRunning: isRetrying } = useExclusiveTask(onRetry);

  return (
    <EmptyState
      illustration={<ErrorIllustration />}
      title={title}
      message={message}
      action={
        <>
          <Button label="Retry" icon={RotateCw} isLoading={isRetrying} onPress={() => runRetry()} />
          {onBack && <Button label="Back" variant="ghost" onPress={() => onBack()} />}
        </>
      }
    />
  );
}
