import { useIsFocused } from "@react-navigation/native";
import { useAtom } from "jotai";
import { useEffect } from "react";
import { mapFocusAtom } from "@/atoms/home-map-atom";
import type { Padding } from "@/utils/map/map-types";
import { useMap } from "../map-context";

/** Room for the floating controls. */
const CLEARANCE: Padding = { top: 120, right: 64, bottom: 40, left: 32 };

interface Props {
  covered: Padding;
}

export function FocusFollower({ covered }: Props): null {
  const { camera } = useMap();
  const isFocused = useIsFocused();
  const [focus, setFocus] = useAtom(mapFocusAtom);

  useEffect(() => {
    if (!focus || !isFocused) return;
    const edge = (side: keyof Padding): number => covered[side] + CLEARANCE[side];
    const padding = { top: edge("top"), right: edge("right"), bottom: edge("bottom"), left: edge("left") };
    if ("bounds" in focus) camera.fit(focus.bounds, { padding });
    else camera.easeTo(focus, focus.center && { padding: covered });
    setFocus(null);
  }, [focus, isFocused, covered, camera, setFocus]);

  return null;
}
