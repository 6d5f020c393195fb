import { useStore } from "jotai";
import { use, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { draftAtom, selectedWaypointAtom } from "@/atoms/draft-atom";
import { PlacePicker } from "@/components/places/search/place-picker";
import { useShowOnMap } from "@/hooks/map/useShowOnMap";
import { useDraftEdits } from "@/hooks/routes/useDraftEdits";
import { useWaypointTitle } from "@/hooks/routes/useWaypointTitle";
import { waypointAt, type Spot } from "@/utils/places/spot";
import type { Waypoint } from "@/utils/routes/draft";
import { RaiseSheetContext } from "./raise-sheet";

interface Props {
  waypoints: Waypoint[];
  /** Of the one to move. Past the last, one is added. */
  index: number;
  onClose: () => void;
}

export function WaypointPicker({ waypoints, index, onClose }: Props): ReactElement {
  const { t } = useTranslation("planner");
  const store = useStore();
  const raiseSheet = use(RaiseSheetContext);
  const showOnMap = useShowOnMap();
  const titleOf = useWaypointTitle(waypoints.length);
  const { add, move } = useDraftEdits();
  const waypoint = waypoints[index];

  function pick(spot: Spot): void {
    if (waypoint) move(index, waypointAt(spot));
    else add(waypointAt(spot));
    showOnMap({ draft: store.get(draftAtom) });
  }

  function goToMap(): void {
    store.set(selectedWaypointAtom, waypoint ? index : null);
    raiseSheet(false);
  }

  const label = waypoint ? t("waypoints.moveTo", { name: waypoint.name ?? titleOf(index) }) : t("waypoints.add");
  return <PlacePicker label={label} offersPosition onPick={pick} onUseMap={goToMap} onClose={onClose} />;
}
