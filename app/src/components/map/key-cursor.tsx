import type { ReactElement } from "react";
import type { Padding } from "@/utils/map/map-types";

export interface KeyCursorProps {
  covered?: Partial<Padding>;
}

/** A phone's map takes no keys. */
export function KeyCursor(_props: KeyCursorProps): ReactElement | null {
  return null;
}
