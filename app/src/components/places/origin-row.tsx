import { useSetAtom } from "jotai";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { chosenOriginAtom } from "@/atoms/places-atom";
import { ListRow } from "@/components/display/list-row";
import type { Origin } from "@/hooks/places/useOrigin";
import { useTravel } from "@/hooks/places/useTravel";
import { coordinatesText } from "@/utils/places/spot";
import { PlacePicker } from "./search/place-picker";

interface Props {
  origin: Origin | null;
  /** In place of the profile and the start time. */
  subtitle?: string;
}

/** Says where times are counted from, and lets the user start elsewhere. */
export function OriginRow({ origin, subtitle }: Props): ReactElement {
  const { t } = useTranslation(["places", "planner"]);
  const { profile } = useTravel();
  const choose = useSetAtom(chosenOriginAtom);
  const [isPicking, setPicking] = useState(false);
  const name = origin && (origin.waypoint.name ?? coordinatesText(origin.waypoint));

  return (
    <>
      <ListRow
        icon={origin?.kind === "position" ? "crosshairs-gps" : "map-marker-outline"}
        title={t(`origin.${origin?.kind ?? "choose"}`, { name })}
        subtitle={
          subtitle ?? (origin ? t("origin.how", { profile: t(`planner:profile.${profile}`) }) : t("reach.needsStart"))
        }
        onPress={() => setPicking(true)}
      />
      {isPicking && (
        <PlacePicker
          label={t("origin.choose")}
          offersPosition
          onPick={(spot) => choose(spot.isOwnPosition ? null : spot)}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
