import type { ViewProps } from "react-native";
import type { KeyPress } from "../buttons/tappable";

const STEPS: Partial<Record<string, number>> = {
  increment: 1,
  decrement: -1,
  ArrowRight: 1,
  ArrowUp: 1,
  ArrowLeft: -1,
  ArrowDown: -1,
  PageUp: 5,
  PageDown: -5,
};

interface Slider {
  label: string;
  value: number;
  max: number;
  /** The value in words. */
  reading: string;
  onStep: (steps: number) => void;
}

/** Lets a keyboard and a screen reader move what a finger drags. */
export function sliderProps({
  label,
  value,
  max,
  reading,
  onStep,
}: Slider): ViewProps & { onKeyDown: (event: KeyPress) => void } {
  return {
    accessible: true,
    collapsable: false,
    tabIndex: 0,
    // `role="slider"` gives iOS no trait, so VoiceOver could not adjust it.
    accessibilityRole: "adjustable",
    "aria-label": label,
    "aria-valuemin": 0,
    "aria-valuemax": Math.round(max),
    "aria-valuenow": Math.round(value),
    "aria-valuetext": reading,
    accessibilityActions: [{ name: "increment" }, { name: "decrement" }],
    onAccessibilityAction: ({ nativeEvent }) => onStep(STEPS[nativeEvent.actionName] ?? 0),
    onKeyDown(event) {
      const steps = STEPS[event.nativeEvent.key];
      if (!steps) return;
      event.preventDefault();
      onStep(steps);
    },
  };
}
