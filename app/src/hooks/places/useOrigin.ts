import { planeDistanceM } from "@gratweg/core/geo/plane";
import { useAtomValue } from "jotai";
import { useState } from "react";
import { viewportAtom } from "@/atoms/home-map-atom";
import { chosenOriginAtom } from "@/atoms/places-atom";
import { usePosition } from "@/hooks/usePosition";
import { waypointAt } from "@/utils/places/spot";
import type { Waypoint } from "@/utils/routes/draft";

/** Each new start is a new search, so a position counts as new only after this far. */
const MOVED_M = 100;

export interface Origin {
  kind: "chosen" | "position" | "centre";
  waypoint: Waypoint;
}

/** Where the user sets out from: the start they chose, else their position, else the map's centre. */
export function useOrigin(): Origin | null {
  const chosen = useAtomValue(chosenOriginAtom);
  const viewport = useAtomValue(viewportAtom);
  const { position, isExpected } = usePosition();
  const [settled, setSettled] = useState(position);
  if (position && (!settled || planeDistanceM(settled, position) > MOVED_M)) setSettled(position);

  if (chosen) return { kind: "chosen", waypoint: waypointAt(chosen) };
  if (position && settled) return { kind: "position", waypoint: waypointAt(settled) };
  return viewport && !isExpected ? { kind: "centre", waypoint: viewport.center } : null;
}
