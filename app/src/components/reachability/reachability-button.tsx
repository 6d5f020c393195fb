import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { isPlanningAtom } from "@/atoms/draft-atom";
import { MapButton } from "@/components/buttons/map-button";

export function ReachabilityButton(): ReactElement | null {
  const { t } = useTranslation("tours");
  const navigation = useNavigation();
  // The planner's sheet needs the room.
  if (useAtomValue(isPlanningAtom)) return null;
  return (
    <MapButton
      icon="timer-marker-outline"
      label={t("reach.title")}
      onPress={() => navigation.navigate("Reachability")}
    />
  );
}
