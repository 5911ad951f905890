import { AccessibilityInfo } from 'react-native';
import { toast } from 'sonner-native';

import { UserFacingError } from '@/domain/errors';

/** Every toast has this id, so a new one replaces the visible one instead of stacking. */
const TOAST_ID = 'toast';
const MESSAGE_DURATION_MS = 2500;
const ERROR_DURATION_MS = 5000;

export function showToast(message: string): void {
  toast(message, { id: TOAST_ID, duration: MESSAGE_DURATION_MS });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Stays until another toast replaces it, so the operation must report its result in one. */
export function showProgressToast(message: string): void {
  toast.loading(message, { id: TOAST_ID, duration: Infinity });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Shows a `UserFacingError`'s message. Any other `error` is logged and shows `fallbackMessage`. */
export function showErrorToast(error: unknown, fallbackMessage: string): void {
  const isUserFacing = error instanceof UserFacingError;
  if (!isUserFacing) console.error(fallbackMessage, error);
  else if (error.cause !== undefined) console.warn(error.message, error.cause);

  const message = isUserFacing ? error.message : fallbackMessage;
  toast.error(message, { id: TOAST_ID, duration: ERROR_DURATION_MS });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Resolves to whether `operation` succeeded, after passing a rejection to `showErrorToast`. */
export async function reportFailure(
  operation: Promise<unknown>,
  fallbackMessage: string,
): Promise<boolean> {
  try {
    await operation;
    return true;
  } catch (error) {
    showErrorToast(error, fallbackMessage);
    return false;
  }
}
