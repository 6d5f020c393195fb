import type { ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FloatingCard } from "@/components/map/floating-card";
import { SPACE } from "@/constants/layout";
import { PANEL_WIDTH } from "@/hooks/map/useHomeLayout";
import { PlannerContent } from "./planner-content";

/** The planner on a wide screen: beside the map, where a phone has it beneath. */
export function PlannerPanel(): ReactElement {
  const { top, left } = useSafeAreaInsets();
  return (
    <FloatingCard style={[styles.panel, { top, left }]}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <PlannerContent />
      </ScrollView>
    </FloatingCard>
  );
}

const styles = StyleSheet.create({
  panel: { position: "absolute", bottom: 0, width: PANEL_WIDTH - SPACE.sm, margin: SPACE.sm, overflow: "hidden" },
  content: { paddingTop: SPACE.lg },
});
