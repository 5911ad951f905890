import { useNavigation } from '@react-navigation/native';
import type { FallbackProps } from 'react-error-boundary';

import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const navigation = useNavigation();

  return (
    <Screen>
      <ErrorState
        title="Something went wrong"
        message="This screen couldn't be shown. Your boards are still on this device."
        onRetry={resetErrorBoundary}
        onBack={navigation.canGoBack() ? navigation.goBack : undefined}
      />
    </Screen>
  );
}
