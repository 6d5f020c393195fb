import { createElement, type ReactNode } from "react";

/** With plain spaces, so that the text can be copied and searched for as it reads. */
export function unbroken(text: string): ReactNode {
  return createElement("span", { style: { whiteSpace: "pre" } }, text);
}
