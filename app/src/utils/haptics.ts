import * as Haptics from 'expo-haptics';

const HAPTICS = {
  threshold: () => Haptics.selectionAsync(),
  pass: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  want: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

/** Does nothing on a device without haptics. */
export function playHaptic(name: keyof typeof HAPTICS): void {
  HAPTICS[name]().catch(() => undefined);
}
