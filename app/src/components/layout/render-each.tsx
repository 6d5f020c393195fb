import type { ComponentType, ReactElement } from "react";

/** Renders each component of a wiring list with the same props. */
export function renderEach<Props extends object>(parts: ComponentType<Props>[], props: Props): ReactElement[] {
  return parts.map((Part, index) => <Part key={index} {...props} />);
}
