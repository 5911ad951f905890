import { impactAsync, ImpactFeedbackStyle, selectionAsync } from 'expo-haptics';

export function triggerSelectionHaptic(): void {
  void selectionAsync();
}

export function triggerImpactHaptic(): void {
  void impactAsync(ImpactFeedbackStyle.Light);
}
