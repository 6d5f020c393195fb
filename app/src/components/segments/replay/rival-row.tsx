import type { Activity } from "@gratweg/core/contract/activities";
import type { Rival } from "@gratweg/core/contract/segments";
import { isSameTour } from "@gratweg/core/segments/rivals";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ListRow } from "@/components/display/list-row";
import { useFormat } from "@/hooks/useFormat";

interface Props {
  own: Pick<Activity, "id" | "distanceM" | "elapsedSeconds">;
  rival: Rival;
  /** Why it is offered. */
  reason?: string;
}

export function RivalRow({ own, rival, reason }: Props): ReactElement {
  const { t } = useTranslation("segments");
  const navigation = useNavigation();
  const format = useFormat();
  const date = format.date(rival.startedAt);
  const minutes = Math.round(rival.elapsedSeconds / 60);
  const slowerMin = minutes - Math.round(own.elapsedSeconds / 60);
  const gap =
    slowerMin === 0
      ? t("rivals.asFast")
      : t(slowerMin > 0 ? "rivals.slower" : "rivals.faster", { time: format.duration(Math.abs(slowerMin)) });
  const facts = isSameTour(own, rival)
    ? [format.duration(minutes), gap]
    : [rival.name, format.distance(rival.distanceM)];

  return (
    <ListRow
      icon="play-circle-outline"
      title={reason ? `${reason}: ${date}` : date}
      subtitle={facts.join(" · ")}
      onPress={() => navigation.navigate("Replay", { id: own.id, rivalId: rival.activityId })}
    />
  );
}
