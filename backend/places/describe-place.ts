import type { Place, PlaceType } from "@gratweg/core/contract/places";

type Facts = Omit<Place, "description" | "descriptionSource">;

const NOUNS: Record<PlaceType, string> = {
  summit: "Summit",
  hut: "Mountain hut",
  pass: "Pass",
  inn: "Inn",
  water: "Drinking water",
  sunspot: "Sun spot",
  photospot: "Photo spot",
  stop: "Stop",
  lift: "Lift station",
  village: "Settlement",
  viewpoint: "Viewpoint",
};

export function describeFromFacts(place: Facts): string {
  const noun = place.unstaffed ? "Unstaffed hut" : place.untested ? "Untested spring" : NOUNS[place.type];
  const height = place.ele === null ? "" : ` at ${place.ele} m`;
  return [
    `${noun}${height}${place.locality ? ` near ${place.locality}` : ""}.`,
    place.grade && `The easiest mapped approach is ${place.gradeIsMinimum ? "at least " : ""}${place.grade}.`,
    place.beds && `It sleeps ${place.beds}.`,
  ]
    .filter(Boolean)
    .join(" ");
}
