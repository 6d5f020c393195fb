import type { Level } from "@gratweg/core/tour-check/finding";
import type { IconName } from "@/components/display/icon";
import type { Tone } from "@/constants/theme";

export const LEVEL_LOOK: Record<Level, { tone: Tone; icon: IconName }> = {
  danger: { tone: "danger", icon: "alert-octagon-outline" },
  caution: { tone: "caution", icon: "alert-outline" },
  unknown: { tone: "neutral", icon: "help-circle-outline" },
  ok: { tone: "good", icon: "check" },
};
