import type { Place, PlaceSummary } from "@gratweg/core/contract/places";
import { isDestination } from "@gratweg/core/places/place-kinds";
import { useTranslation } from "react-i18next";
import { useFormat } from "@/hooks/useFormat";

interface PlaceWords {
  kind: (place: PlaceSummary) => string;
  /** Its name, or else its kind. */
  title: (place: PlaceSummary) => string;
  /** "Hut · 2,108 m · near Malbun" */
  facts: (place: Place) => string;
  description: (place: Place) => string;
}

export function usePlaceWords(): PlaceWords {
  const { t } = useTranslation(["places", "common"]);
  const format = useFormat();

  const kind = ({ type, unstaffed, untested }: PlaceSummary): string =>
    t(`kinds.${unstaffed ? "unstaffed" : untested ? "untested" : type}`);
  const near = ({ locality }: Place): string | null => locality && t("near", { locality });

  function description(place: Place): string {
    if (place.descriptionSource === "map") return place.description;
    const { ele, grade, beds } = place;
    const height = ele !== null && t("description.height", { height: format.height(ele) });
    return [
      `${[kind(place), height, near(place)].filter(Boolean).join(" ")}.`,
      grade && t("description.approach", { grade, scale: t(`common:grade.${grade}`) }),
      place.gradeIsMinimum && t("description.partlyUngraded"),
      !grade && isDestination(place.type) && t("description.noApproach"),
      beds && t("description.beds", { beds }),
      place.untested && t("description.untested"),
    ]
      .filter(Boolean)
      .join(" ");
  }

  return {
    kind,
    description,
    title: (place) => place.name || kind(place),
    facts: (place) =>
      [
        place.name && kind(place),
        place.ele !== null && format.height(place.ele),
        near(place),
        place.isSample && t("sample"),
      ]
        .filter(Boolean)
        .join(" · "),
  };
}
