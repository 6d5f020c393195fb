import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from "expo-haptics";
import { Vibration } from "react-native";

const EFFECTS = {
  pick: () => selectionAsync(),
  drop: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  // These two must be felt through a pocket, and with the screen off, where an iPhone plays no haptics.
  prompt: async () => Vibration.vibrate(),
  alarm: async () => Vibration.vibrate([0, 500, 500, 500]),
} satisfies Record<string, () => Promise<void>>;

export interface Haptics {
  play(effect: keyof typeof EFFECTS): void;
}

export const deviceHaptics: Haptics = {
  play(effect) {
    // A device without a vibration motor rejects, and nothing depends on it.
    EFFECTS[effect]().catch(() => {});
  },
};
