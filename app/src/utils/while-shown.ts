import type { LayoutChangeEvent, LayoutRectangle } from "react-native";

/** An `onLayout` that passes over the empty box which a screen measures on the web while another one hides it. */
export function whileShown(onLayout: (layout: LayoutRectangle) => void): (event: LayoutChangeEvent) => void {
  return ({ nativeEvent: { layout } }) => {
    if (layout.width > 0) onLayout(layout);
  };
}
