import type { PlaceAlong } from "@gratweg/core/contract/places";
import type { ProfileMark } from "@/components/routes/elevation/profile-parts";
import type { PlanProps } from "@/components/routes/planner/plan-props";
import { useHutVisits } from "@/hooks/places/useHutVisits";
import { usePlacesAlong } from "@/hooks/places/usePlacesAlong";
import { useTheme } from "@/hooks/useTheme";
import { iconOfPlace } from "../place-icon";
import { VERDICT_LOOK } from "../verdict-look";

/** For the elevation profile. Where room is short, huts win, then drinking water, then inns. */
export function usePlaceMarks({ plan, timeline }: PlanProps): ProfileMark[] {
  const { tones } = useTheme();
  const along = usePlacesAlong(plan).data;
  const visits = useHutVisits(along, timeline).flatMap(({ place, atM, reach }) =>
    reach ? { place, atM, colors: tones[VERDICT_LOOK[reach.verdict].tone] } : [],
  );
  const water = (along?.water ?? []).flatMap(({ place, passesM }) =>
    passesM.map((atM) => ({ place, atM, colors: place.untested ? tones.neutral : tones.info })),
  );
  return [...visits, ...water]
    .sort((a, b) => rankOf(a) - rankOf(b))
    .map(({ place, atM, colors }) => ({ atM, colors, symbol: iconOfPlace(place) }));
}

function rankOf({ place }: Pick<PlaceAlong, "place">): number {
  return ["hut", "water", "inn", "untested"].indexOf(place.untested ? "untested" : place.type);
}
