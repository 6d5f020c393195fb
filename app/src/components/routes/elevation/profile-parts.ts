import type { IconName } from "@/components/display/icon";
import type { ColorPair } from "@/constants/theme";

/** Something on the way, shown as a small disc over the profile. Of marks that would overlap, the first listed stays. */
export interface ProfileMark {
  atM: number;
  /** An icon, or a number. */
  symbol: IconName | number;
  colors: ColorPair;
}

/** A part of the strip under the profile. */
export interface ProfileSpan {
  fromM: number;
  toM: number;
  color: string;
}

/** The line's colour at a distance. It blends into the next. */
export interface ProfileTint {
  atM: number;
  color: string;
}
