import { MapMouseEvent } from "maplibre-gl";
import { use, useEffect, useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/display/icon";
import { Text } from "@/components/display/text";
import { SPACE } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";
import { FloatingCard } from "./floating-card";
import { GlContext } from "./gl-context";
import type { KeyCursorProps } from "./key-cursor";

const CROSS_SIZE = 32;

/** Shows while the keyboard is on the map: the arrow keys move the map beneath it, and Enter taps there. */
export function KeyCursor({ covered }: KeyCursorProps): ReactElement | null {
  const { t } = useTranslation("planner");
  const { colors } = useTheme();
  const { map } = use(GlContext);
  const frame = useRef<View>(null);
  const [isShown, setShown] = useState(false);

  useEffect(() => {
    if (!map) return;
    const canvas = map.getCanvas();
    const listening = new AbortController();
    const { signal } = listening;
    const tapCentre = (x: number, y: number, width: number, height: number): void => {
      const click = new MouseEvent("click", { clientX: x + width / 2, clientY: y + height / 2 });
      map.fire(new MapMouseEvent("click", map, click));
    };
    const handleKey = ({ key, repeat }: KeyboardEvent): void => {
      if (key.startsWith("Arrow")) setShown(true);
      if (key === "Enter" && !repeat) frame.current?.measureInWindow(tapCentre);
    };
    canvas.addEventListener("focus", () => setShown(canvas.matches(":focus-visible")), { signal });
    canvas.addEventListener("keydown", handleKey, { signal });
    for (const type of ["blur", "pointerdown"]) canvas.addEventListener(type, () => setShown(false), { signal });
    return () => listening.abort();
  }, [map]);

  if (!isShown) return null;
  return (
    <View ref={frame} style={[StyleSheet.absoluteFill, styles.frame, covered]}>
      <Icon name="crosshairs" size={CROSS_SIZE} color={colors.onSurface} />
      <FloatingCard role="status" style={styles.hint}>
        <Text variant="labelMedium">{t("map.keys")}</Text>
      </FloatingCard>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { zIndex: 1, alignItems: "center", justifyContent: "center", pointerEvents: "none" },
  hint: {
    position: "absolute",
    top: "50%",
    marginTop: CROSS_SIZE,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
  },
});
