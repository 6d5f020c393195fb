import type { Sport } from "@gratweg/core/contract/activities";
import type { Effort, PublicEffort, Segment } from "@gratweg/core/contract/efforts";
import { isClimb } from "@gratweg/core/segments/listing";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { IconName } from "@/components/display/icon";
import { ListRow } from "@/components/display/list-row";
import { useSegmentWords } from "@/hooks/segments/useSegmentWords";
import { useFormat } from "@/hooks/useFormat";
import { EffortPlate } from "../effort-plate";
import { EffortTime } from "../effort-time";

interface Props {
  effort: Effort | PublicEffort;
  sport: Sport;
  /** Where it began, which tells segments of one name apart. */
  afterM?: number;
}

function slopeIcon(segment: Segment): IconName {
  if (isClimb(segment)) return "arrow-top-right";
  return isClimb({ ...segment, gainM: segment.lossM, lossM: segment.gainM }) ? "arrow-bottom-right" : "arrow-right";
}

export function EffortRow({ effort, sport, afterM }: Props): ReactElement {
  const { t } = useTranslation("segments");
  const format = useFormat();
  const navigation = useNavigation();
  const words = useSegmentWords();
  const { segment, activityId } = effort;
  const own = "ownerId" in effort ? effort : undefined;
  const where = afterM === undefined ? "" : t("after", { distance: format.distance(afterM) });

  return (
    <ListRow
      icon={<EffortPlate standing={own} icon={slopeIcon(segment)} />}
      title={words.name(segment)}
      subtitle={`${where}\n${words.extent(segment)}\n${words.strain(segment, effort)}`.trim()}
      value={<EffortTime seconds={effort.seconds} standing={own} />}
      onPress={own && (() => navigation.navigate("Segment", { id: segment.id, sport, activityId, effortId: own.id }))}
    />
  );
}
