import type { ReactNode } from "react";

export function unbroken(text: string): ReactNode {
  return text.replaceAll(" ", "\u00a0");
}
