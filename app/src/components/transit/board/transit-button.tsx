import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { isPlanningAtom } from "@/atoms/draft-atom";
import { MapButton } from "@/components/buttons/map-button";

/** Gives way to the planner, which needs the room and has the journey in its sheet. */
export function TransitButton(): ReactElement | null {
  const { t } = useTranslation("transit");
  const navigation = useNavigation();
  if (useAtomValue(isPlanningAtom)) return null;
  return <MapButton icon="bus-clock" label={t("board.title")} onPress={() => navigation.navigate("Transit")} />;
}
