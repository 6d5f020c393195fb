import { useAtom } from "jotai";
import { useCallback, useEffect } from "react";
import { positionAtom } from "@/atoms/position-atom";
import type { Position } from "@/services/location";
import { useServices } from "./useServices";

interface OwnPosition {
  /** Follows the device once location is permitted, and is null until then. */
  position: Position | null;
  /** Asks for permission if need be, so call it from a tap. */
  locate: () => Promise<Position | null>;
}

export function usePosition(): OwnPosition {
  const { location } = useServices();
  const [position, setPosition] = useAtom(positionAtom);
  const located = position !== null;

  // The first position may come with a new permission, so it starts the watch afresh.
  useEffect(() => {
    const watching = location.isPermitted().then((permitted) => (permitted ? location.watch(setPosition) : null));
    return () => void watching.then((stop) => stop?.());
  }, [location, setPosition, located]);

  const locate = useCallback(async () => {
    const found = await location.locate();
    setPosition(found);
    return found;
  }, [location, setPosition]);

  return { position, locate };
}
