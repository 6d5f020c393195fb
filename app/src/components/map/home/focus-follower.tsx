import { useIsFocused } from "@react-navigation/native";
import { useAtom } from "jotai";
import { useEffect } from "react";
import { mapFocusAtom } from "@/atoms/home-map-atom";
import { useCurrentPlan } from "@/hooks/routes/useCurrentPlan";
import { boundsAround } from "@/utils/map/camera";
import type { Padding } from "@/utils/map/map-types";
import { useMap } from "../map-context";

/** Room for the floating controls. */
const CLEARANCE: Padding = { top: 120, right: 64, bottom: 40, left: 32 };

interface Props {
  covered: Padding;
}

export function FocusFollower({ covered: { top, right, bottom, left } }: Props): null {
  const { camera } = useMap();
  const isFocused = useIsFocused();
  const [focus, setFocus] = useAtom(mapFocusAtom);
  const { draft, plan, isPending } = useCurrentPlan();
  const line = isPending ? undefined : plan?.geometry;

  useEffect(() => {
    if (!focus || !isFocused) return;
    const covered = { top, right, bottom, left };
    const edge = (side: keyof Padding): number => covered[side] + CLEARANCE[side];
    const padding = { top: edge("top"), right: edge("right"), bottom: edge("bottom"), left: edge("left") };
    if ("draft" in focus && focus.draft.waypoints === draft.waypoints) {
      camera.fit(boundsAround(line ?? draft.waypoints), { padding });
      return;
    }
    if ("bounds" in focus) camera.fit(focus.bounds, { padding });
    else if (!("draft" in focus)) camera.easeTo(focus, focus.center && { padding: covered });
    setFocus(null);
  }, [focus, isFocused, draft, line, top, right, bottom, left, camera, setFocus]);

  return null;
}
