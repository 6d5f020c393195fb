import type { SunEvent } from "@gratweg/core/contract/panorama";
import type { TimeFormat } from "@/utils/format/times";

/** A time that missing terrain could change is marked wherever it shows. */
export function sunClock(format: TimeFormat, { at, isCertain }: SunEvent): string {
  return `${isCertain ? "" : "≈\u202f"}${format.clock(at)}`;
}
