import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';
import noop from 'lodash/noop';

import type { HapticEffect } from '../deviceServices';

const EFFECTS: Record<HapticEffect, () => Promise<void>> = {
  hit: () => impactAsync(ImpactFeedbackStyle.Heavy),
  bobble: () => impactAsync(ImpactFeedbackStyle.Light),
  building_fall: () => notificationAsync(NotificationFeedbackType.Warning),
  major_fall: () => notificationAsync(NotificationFeedbackType.Error),
  selection: () => selectionAsync(),
  card_earned: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export function playHaptic(effect: HapticEffect): void {
  // Older Android versions reject some effects, which must not interrupt logging.
  EFFECTS[effect]().catch(noop);
}
