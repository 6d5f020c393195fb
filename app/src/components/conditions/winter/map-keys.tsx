import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { FloatingCard } from "@/components/map/floating-card";
import { SPACE } from "@/constants/layout";
import { useMapLook } from "@/hooks/conditions/useMapLook";
import { DangerKey } from "./danger-key";
import { SnowKey } from "./snow-key";

/** Says what the colours over the map mean, and how old they are. */
export function MapKeys(): ReactElement | null {
  const { season, showsSnow } = useMapLook();
  if (season !== "winter" && !showsSnow) return null;
  return (
    <FloatingCard style={styles.keys}>
      {season === "winter" && <DangerKey />}
      {showsSnow && <SnowKey />}
    </FloatingCard>
  );
}

const styles = StyleSheet.create({
  keys: { alignSelf: "flex-start", maxWidth: "100%", gap: SPACE.xs, paddingHorizontal: SPACE.sm, paddingVertical: 6 },
});
