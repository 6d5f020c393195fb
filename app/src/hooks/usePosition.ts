import { useAtom } from "jotai";
import { useCallback, useEffect } from "react";
import { expectsPositionAtom, positionAtom } from "@/atoms/position-atom";
import type { Position } from "@/services/location";
import { useServices } from "./useServices";

const FIRST_POSITION_WITHIN_MS = 3000;

interface OwnPosition {
  /** Follows the device once location is permitted, and is null until then. */
  position: Position | null;
  /** The first one is likely to come in a moment: what is loaded for a stand-in now would be loaded twice. */
  isExpected: boolean;
  /** Asks for permission if need be, so call it from a tap. */
  locate: () => Promise<Position | null>;
}

export function usePosition(): OwnPosition {
  const { location } = useServices();
  const [position, setPosition] = useAtom(positionAtom);
  const [isExpected, setExpected] = useAtom(expectsPositionAtom);
  const located = position !== null;

  // The first position may come with a new permission, so it starts the watch afresh.
  useEffect(() => {
    const watching = location.isPermitted().then((permitted) => (permitted ? location.watch(setPosition) : null));
    void watching.then((stop) => stop ?? setExpected(false));
    const patience = setTimeout(() => setExpected(false), FIRST_POSITION_WITHIN_MS);
    return () => {
      clearTimeout(patience);
      void watching.then((stop) => stop?.());
    };
  }, [location, setPosition, setExpected, located]);

  const locate = useCallback(async () => {
    const found = await location.locate();
    setPosition(found);
    return found;
  }, [location, setPosition]);

  return { position, isExpected: isExpected && !located, locate };
}
