import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';
import type { HapticFeedback, Haptics } from '../haptics';

type FeedbackPlayers = Record<HapticFeedback, () => Promise<void>>;

const iosPlayers: FeedbackPlayers = {
  selection: () => selectionAsync(),
  impact: () => impactAsync(ImpactFeedbackStyle.Light),
  success: () => notificationAsync(NotificationFeedbackType.Success),
};

/** Unlike the vibrator, these respect the system's touch feedback setting and need no permission. */
const androidPlayers: FeedbackPlayers = {
  selection: () => performAndroidHapticsAsync(AndroidHaptics.Clock_Tick),
  impact: () => performAndroidHapticsAsync(AndroidHaptics.Virtual_Key),
  success: () => performAndroidHapticsAsync(AndroidHaptics.Confirm),
};

export const nativeHaptics: Haptics = {
  playFeedback(feedback) {
    const players = Platform.OS === 'ios' ? iosPlayers : androidPlayers;
    // Rejects where the system lacks the effect: `Confirm` needs Android 11.
    players[feedback]().catch(() => undefined);
  },
};
