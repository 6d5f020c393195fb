import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SegmentedChoice } from "@/components/form/segmented-choice";
import { Screen } from "@/components/layout/screen";
import { DiscoverTools } from "./discover-tools";
import { PhotoSpotList } from "./photo-spots/photo-spot-list";
import { RaceCalendar } from "./races/race-calendar";
import { SunSpotList } from "./sun/sun-spot-list";

const KINDS = ["race", "photospot", "sunspot"] as const;
const LISTS = { race: RaceCalendar, photospot: PhotoSpotList, sunspot: SunSpotList };

export function DiscoverScreen(): ReactElement {
  const { t } = useTranslation(["discover", "common"]);
  const [kind, setKind] = useState<(typeof KINDS)[number]>("race");
  const List = LISTS[kind];

  return (
    <Screen title={t("common:tabs.Discover")}>
      <DiscoverTools />
      <SegmentedChoice
        label={t("show")}
        choices={KINDS.map((value) => ({ value, label: t(`kinds.${value}`) }))}
        value={kind}
        onChange={setKind}
      />
      <List />
    </Screen>
  );
}
