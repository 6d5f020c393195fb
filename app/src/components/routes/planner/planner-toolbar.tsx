import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { draftHistoryAtom } from "@/atoms/draft-atom";
import { IconButton } from "@/components/buttons/icon-button";
import { FloatingCard } from "@/components/map/floating-card";
import { useShowOnMap } from "@/hooks/map/useShowOnMap";
import { useCurrentPlan } from "@/hooks/routes/useCurrentPlan";
import { useDraftEdits } from "@/hooks/routes/useDraftEdits";
import { boundsAround } from "@/utils/map/camera";

export function PlannerToolbar(): ReactElement | null {
  const { t } = useTranslation(["planner", "common"]);
  const { past, future } = useAtomValue(draftHistoryAtom);
  const { draft, plan } = useCurrentPlan();
  const { discard, undo, redo } = useDraftEdits();
  const showOnMap = useShowOnMap();
  const isEmpty = draft.waypoints.length === 0;
  // It stays after one undo too many, or that step could not be redone.
  if (isEmpty && future.length === 0) return null;

  return (
    <FloatingCard role="toolbar" aria-label={t("tools.label")} style={styles.toolbar}>
      <IconButton icon="close" label={t("tools.discard")} onPress={discard} />
      <IconButton icon="undo" label={t("common:undo")} disabled={past.length === 0} onPress={undo} />
      <IconButton icon="redo" label={t("tools.redo")} disabled={future.length === 0} onPress={redo} />
      <IconButton
        icon="fit-to-screen-outline"
        label={t("tools.showAll")}
        disabled={isEmpty}
        onPress={() => showOnMap({ bounds: boundsAround(plan?.geometry ?? draft.waypoints) })}
      />
    </FloatingCard>
  );
}

const styles = StyleSheet.create({ toolbar: { flexDirection: "row", alignSelf: "flex-start" } });
