import { turnDegrees } from "@gratweg/core/terrain/sight";
import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useServices } from "@/hooks/useServices";

/** The share of the turn that is left which each frame makes. It also calms a compass's tremble. */
const EASING = 0.25;
const ARRIVED_DEG = 0.05;

export interface Heading {
  /** Runs on past north, below 0 and above 360. */
  shownDeg: number;
  /** Where the view will come to rest. */
  targetDeg: number;
  followsCompass: boolean;
  dragBy(degrees: number): void;
  turnTo(azimuthDeg: number): void;
  followCompass(): void;
}

/** Follows the compass, where there is one, until the user turns the view. */
export function useHeading(startDeg: number): Heading {
  const { location } = useServices();
  const isFocused = useIsFocused();
  const [view, setView] = useState({ shownDeg: startDeg, targetDeg: startDeg, followsCompass: false });
  // Each new object starts the compass afresh, and null stops it.
  const [watch, setWatch] = useState<object | null>({});

  useEffect(() => {
    if (!watch || !isFocused) return;
    return location.watchHeading((targetDeg) =>
      setView(({ shownDeg }) => ({ shownDeg, targetDeg, followsCompass: true })),
    );
  }, [location, watch, isFocused]);

  const isTurning = Math.abs(turnDegrees(view.shownDeg, view.targetDeg)) > ARRIVED_DEG;
  useEffect(() => {
    if (!isTurning) return;
    let frame = requestAnimationFrame(function ease() {
      setView((now) => ({ ...now, shownDeg: now.shownDeg + turnDegrees(now.shownDeg, now.targetDeg) * EASING }));
      frame = requestAnimationFrame(ease);
    });
    return () => cancelAnimationFrame(frame);
  }, [isTurning]);

  return {
    ...view,
    dragBy(degrees) {
      setWatch(null);
      setView(({ shownDeg }) => ({
        shownDeg: shownDeg + degrees,
        targetDeg: shownDeg + degrees,
        followsCompass: false,
      }));
    },
    turnTo(targetDeg) {
      setWatch(null);
      setView(({ shownDeg }) => ({ shownDeg, targetDeg, followsCompass: false }));
    },
    followCompass() {
      setWatch({});
      // A phone gives its heading only once location is permitted.
      void location.locate().then(() => setWatch((current) => current && {}));
    },
  };
}
