import { useAtomValue } from "jotai";
import { formatAtom } from "@/atoms/preferences-atom";
import type { Format } from "@/utils/format/format";

/** Words figures and times in the user's language and units. */
export function useFormat(): Format {
  return useAtomValue(formatAtom);
}
