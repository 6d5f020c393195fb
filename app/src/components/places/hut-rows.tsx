import type { ReactElement } from "react";
import { GrowingRows } from "@/components/layout/growing-rows";
import { HutRow, type HutRowProps } from "./hut-row";

interface Props {
  /** A place that a route passes twice has two. */
  rows: HutRowProps[];
}

export function HutRows({ rows }: Props): ReactElement {
  return (
    <GrowingRows items={rows}>
      {({ place, way, reach }) => <HutRow key={`${place.id} ${way[0]}`} place={place} way={way} reach={reach} />}
    </GrowingRows>
  );
}
