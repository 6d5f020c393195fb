import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from "expo-haptics";

const EFFECTS = {
  pick: () => selectionAsync(),
  drop: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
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
