import * as Haptics from 'expo-haptics';

import type { HapticEffect } from './services';

const PLAY_BY_EFFECT: Record<HapticEffect, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export function playHaptic(effect: HapticEffect): void {
  void PLAY_BY_EFFECT[effect]();
}
