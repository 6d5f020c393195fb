import type { IconName } from "@/components/display/icon";
import { BRAND, GRADE_COLORS } from "@/constants/theme";

const WHITE = "#FFFFFF";
const BLUE = GRADE_COLORS.T4.fill;

/** One is a disc and the other a ring, so they differ by more than colour. */
export const RACER_LOOKS: Record<"own" | "rival", { color: string; rim: string; icon: IconName }> = {
  own: { color: BRAND.spruce, rim: WHITE, icon: "circle" },
  rival: { color: WHITE, rim: BLUE, icon: "circle-outline" },
};
