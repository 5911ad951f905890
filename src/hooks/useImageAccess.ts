import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { showErrorToast } from '@/services/toasts';
import type { ImageSource } from '@/services/types';

import { useServices } from './useServices';

/** Tracks a refusal of library or camera access until it is dismissed or access is granted. */
export function useImageAccess() {
  const { permissions } = useServices();
  const [deniedSource, setDeniedSource] = useState<ImageSource | null>(null);

  useEffect(() => {
    if (!deniedSource) return;
    const subscription = AppState.addEventListener('change', async (appState) => {
      if (appState !== 'active') return;
      try {
        if (await permissions.hasAccess(deniedSource)) setDeniedSource(null);
      } catch (error) {
        showErrorToast(error, "Couldn't check access. Try again.");
      }
    });
    return () => subscription.remove();
  }, [deniedSource, permissions]);

  async function requestAccess(source: ImageSource) {
    const isGranted = await permissions.requestAccess(source);
    setDeniedSource(isGranted ? null : source);
    return isGranted;
  }

  return { requestAccess, deniedSource, dismissDenial: () => setDeniedSource(null) };
}
