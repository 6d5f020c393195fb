import { useEffect, useMemo, useRef } from "react";
import { DEFAULT_MOTION, FIT_PADDING } from "@/utils/map/camera";
import type { MapCamera, MapEngine } from "@/utils/map/map-types";

type Move = (engine: MapEngine) => void;

/** MapLibre Native throws on a move before its map exists, so the latest such move waits for it. */
export function useQueuedCamera(engine: MapEngine | null): MapCamera {
  const ready = useRef(engine);
  const waiting = useRef<Move | null>(null);

  useEffect(() => {
    ready.current = engine;
    if (!engine) return;
    waiting.current?.(engine);
    waiting.current = null;
  }, [engine]);

  return useMemo(() => {
    function run(move: Move): void {
      if (ready.current) move(ready.current);
      else waiting.current = move;
    }
    return {
      easeTo: (target, motion) => run((map) => map.easeTo(target, { ...DEFAULT_MOTION, ...motion })),
      fit: (bounds, motion) => run((map) => map.fit(bounds, { ...DEFAULT_MOTION, padding: FIT_PADDING, ...motion })),
    };
  }, []);
}
