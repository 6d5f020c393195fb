import { useStore } from "jotai";
import { useTransition, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { draftAtom } from "@/atoms/draft-atom";
import { Button } from "@/components/buttons/button";
import { Text } from "@/components/display/text";
import { useHere } from "@/hooks/map/useHere";
import { useShowOnMap } from "@/hooks/map/useShowOnMap";
import { useDraftEdits } from "@/hooks/routes/useDraftEdits";
import type { Waypoint } from "@/utils/routes/draft";

interface Props {
  waypoint: Waypoint;
}

/** With one waypoint set: go on from it, or come to it from where one is. */
export function NextStep({ waypoint }: Props): ReactElement {
  const { t } = useTranslation("planner");
  const { add } = useDraftEdits();
  const store = useStore();
  const findHere = useHere();
  const showOnMap = useShowOnMap();
  const [isLocating, startLocating] = useTransition();

  async function startHere(): Promise<void> {
    const here = await findHere();
    if (!here) return;
    add(here.point, 0);
    showOnMap({ draft: store.get(draftAtom) });
  }

  return (
    <>
      <View>
        <Text variant="titleMedium">{t("hint.next")}</Text>
        <Text variant="bodySmall" muted>
          {waypoint.name ? t("hint.startsAt", { place: waypoint.name }) : t("hint.edit")}
        </Text>
      </View>
      <Button
        kind="secondary"
        icon="crosshairs-gps"
        label={t("hint.fromHere")}
        busy={isLocating}
        onPress={() => startLocating(startHere)}
      />
    </>
  );
}
