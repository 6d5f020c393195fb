import { MAX_CAR_FREE_SUMMITS, type CarFreeDay, type CarFreeSummit } from "@gratweg/core/contract/car-free";
import type { Home, Journey } from "@gratweg/core/contract/journeys";
import type { FootProfile } from "@gratweg/core/pace/pace";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { DangerHere } from "@/components/conditions/avalanche/danger-here";
import { Text } from "@/components/display/text";
import { SummitList } from "@/components/reachability/summit-list";
import { SummitMap } from "@/components/reachability/summit-map";
import { useOpenPlanner } from "@/hooks/routes/useOpenPlanner";
import { usePreferences } from "@/hooks/usePreferences";
import { spotOfPlace, waypointAt } from "@/utils/places/spot";
import { OutingRow } from "./outing-row";

interface Props extends Pick<CarFreeDay, "items" | "journeys"> {
  home: Home;
  profile: FootProfile;
}

export function OutingList({ home, profile, items, journeys }: Props): ReactElement {
  const { t } = useTranslation(["carFree", "tours"]);
  const { gradeLimit } = usePreferences();
  const planner = useOpenPlanner();
  const journeysOf = ({ outIdx, backIdx }: CarFreeSummit): [Journey, Journey] => [
    journeys[outIdx]!,
    journeys[backIdx]!,
  ];
  const count = items.length;

  function open(summit: CarFreeSummit): void {
    const { start, place, end, startAt } = summit;
    planner.withWaypoints([start, waypointAt(spotOfPlace(place)), end], {
      profile,
      startAt,
      journeys: journeysOf(summit),
    });
  }

  return (
    <>
      <DangerHere place={home} goals={items} at={items[0]?.startAt} />
      <SummitMap from={home} summits={items} onPress={open} />
      <SummitList
        summits={items}
        title={count < MAX_CAR_FREE_SUMMITS ? t("tours:log.summitCount", { count }) : t("soonest", { total: count })}
      >
        {(summit) => (
          <OutingRow key={summit.place.id} summit={summit} journeys={journeysOf(summit)} onPress={() => open(summit)} />
        )}
      </SummitList>
      <Text variant="bodySmall" muted>
        {`${t(`note.${profile}`)} ${t("tours:reach.limit", { grade: gradeLimit })}`}
      </Text>
    </>
  );
}
