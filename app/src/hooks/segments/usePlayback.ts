import { least } from "d3-array";
import { useEffect, useState } from "react";
import { useReducedMotion } from "react-native-reanimated";

export const SPEEDS = [5, 15, 60, 300];
/** A replay opens at the speed that makes it last about this long. */
const PLEASANT_S = 40;
/** After a longer wait for a frame the app was out of sight, and the replay goes on where it was. */
const LONGEST_FRAME_MS = 500;

export interface Playback {
  seconds: number;
  isPlaying: boolean;
  speed: number;
  setSpeed: (speed: number) => void;
  toggle: () => void;
  /** Also pauses. */
  seek: (seconds: number) => void;
}

export function usePlayback(totalS: number): Playback {
  const [seconds, setSeconds] = useState(0);
  const [isStarted, setStarted] = useState(!useReducedMotion());
  const [speed, setSpeed] = useState(() => least(SPEEDS, (each) => Math.abs(Math.log(totalS / each / PLEASANT_S)))!);
  const isPlaying = isStarted && seconds < totalS;

  useEffect(() => {
    if (!isPlaying) return;
    let lastMs: number | undefined;
    let frame = requestAnimationFrame(function advance(nowMs) {
      const stepS = (Math.min(nowMs - (lastMs ?? nowMs), LONGEST_FRAME_MS) / 1000) * speed;
      lastMs = nowMs;
      setSeconds((before) => Math.min(totalS, before + stepS));
      frame = requestAnimationFrame(advance);
    });
    return () => cancelAnimationFrame(frame);
  }, [isPlaying, speed, totalS]);

  return {
    seconds,
    isPlaying,
    speed,
    setSpeed,
    toggle: () => {
      if (seconds >= totalS) setSeconds(0);
      setStarted(!isPlaying);
    },
    seek: (to) => {
      setStarted(false);
      setSeconds(to);
    },
  };
}
