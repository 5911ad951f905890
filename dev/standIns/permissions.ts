import type { Permissions } from '@/services/types';

import type { Switches } from '../switches';

export function createBrowserPermissions(switches: Switches): Permissions {
  let isGranted = !switches.isPermissionDenied;

  return {
    requestAccess: async () => isGranted,
    hasAccess: async () => isGranted,

    /** Acts as a user who grants access in Settings and returns to the app. */
    async openSystemSettings() {
      isGranted = true;
      // react-native-web reports this event as the `active` app state.
      document.dispatchEvent(new Event('visibilitychange'));
    },
  };
}
