import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { shownLayersAtom } from "@/atoms/map-layers-atom";
import { MAP_LAYERS } from "@/components/map/wiring/map-layers";

export function ShownLayers(): (ReactElement | undefined)[] {
  const shown = useAtomValue(shownLayersAtom);
  return MAP_LAYERS.filter(({ id }) => shown.includes(id)).map(({ id, Overlay }) => Overlay && <Overlay key={id} />);
}
