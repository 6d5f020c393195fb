import type { Verdict } from "@gratweg/core/contract/places";
import type { IconName } from "@/components/display/icon";
import type { Tone } from "@/constants/theme";

export const VERDICT_LOOK: Record<Verdict, { tone: Tone; icon: IconName }> = {
  green: { tone: "good", icon: "check-circle-outline" },
  amber: { tone: "caution", icon: "clock-alert-outline" },
  red: { tone: "danger", icon: "close-circle-outline" },
  unknown: { tone: "neutral", icon: "help-circle-outline" },
};
