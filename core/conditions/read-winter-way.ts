import { difficultySchema, type Difficulty, type WinterFacts, type WinterKind } from "../contract/winter";
import type { Tags } from "../map/tags";
import { byValue, valuesOf, worstOf } from "../routing/tags/values";

const KINDS = byValue<WinterKind>({ piste: "downhill", xc: "nordic", toboggan: "sled", snowshoe: "hike snowshoe" });
const DIFFICULTIES = byValue<Difficulty>({
  easy: "novice easy",
  intermediate: "intermediate",
  advanced: "advanced expert",
  freeride: "freeride extreme",
});
const LIFT_TYPES = byValue<NonNullable<WinterFacts["liftType"]>>({
  cabin: "cable_car gondola mixed_lift",
  chair: "chair_lift",
  drag: "drag_lift t-bar j-bar platter rope_tow",
  carpet: "magic_carpet",
});
const NOT_GROOMED = ["backcountry", "mogul", "no"];

/** All that a way is in winter, by its own tags and those of the routes that it belongs to. */
export function readWinterWay(tags: Tags, routes: readonly Tags[]): WinterFacts[] {
  const liftType = LIFT_TYPES.get(tags.aerialway);
  if (liftType) return tags.access === "private" ? [] : [{ ...factsOf("lift", [tags]), liftType }];

  const sources = [tags, ...routes].filter((each) => each["piste:type"] && each["piste:abandoned"] !== "yes");
  const kindsOf = (each: Tags): WinterKind[] => valuesOf(each["piste:type"]).flatMap((type) => KINDS.get(type) ?? []);
  return [...new Set(sources.flatMap(kindsOf))].map((kind) =>
    factsOf(
      kind,
      sources.filter((each) => kindsOf(each).includes(kind)),
    ),
  );
}

function factsOf(kind: WinterKind, sources: readonly Tags[]): WinterFacts {
  const first = (read: (tags: Tags) => string | undefined): string | undefined => sources.map(read).find(Boolean);
  // On a road, the plain name and number are the road's.
  const signed = (key: string): string | null =>
    first((tags) => tags[`piste:${key}`] ?? (tags.highway ? undefined : tags[key])) ?? null;
  const grooming = first((tags) => tags["piste:grooming"]);
  const difficulties = valuesOf(first((tags) => tags["piste:difficulty"])).map((value) => DIFFICULTIES.get(value));
  return {
    kind,
    name: signed("name"),
    ref: signed("ref"),
    difficulty: worstOf(difficultySchema.options, difficulties) ?? null,
    liftType: null,
    isGroomed: grooming === undefined ? null : !NOT_GROOMED.includes(grooming),
    isLit: first((tags) => tags["piste:lit"] ?? tags.lit) === "yes",
  };
}
