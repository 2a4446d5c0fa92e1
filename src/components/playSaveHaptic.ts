import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';

async function playUnlessMotionIsReduced(): Promise<void> {
  if (await AccessibilityInfo.isReduceMotionEnabled()) return;
  await impactAsync(ImpactFeedbackStyle.Light);
}

/** Confirms a save by touch. A phone without a vibration motor stays silent. */
export function playSaveHaptic(): void {
  playUnlessMotionIsReduced().catch(() => undefined);
}
