import { expect, it } from "vitest";
import { wayFeatures } from "../import/way-features";

const HIKE = [{ route: "hiking" }];

function drawn(tags, routes) {
  return wayFeatures(tags, routes)
    .map(({ layer, properties: { kind, grade, marked, tunnel } }) =>
      [layer, kind, grade && `T${grade}`, marked && "marked", tunnel && "tunnel"].filter(Boolean).join(" "),
    )
    .join(" + ");
}

it.each([
  [{ highway: "path" }, [], "trail path"],
  [{ highway: "path" }, HIKE, "trail path marked"],
  [{ highway: "path", sac_scale: "yes" }, HIKE, "trail path marked"],
  [{ highway: "path", sac_scale: "hiking;alpine_hiking" }, [{ route: "mtb" }], "trail path T4"],
  [{ highway: "path" }, [{ route: "hiking", state: "proposed" }], "trail path"],
  [{ highway: "path", via_ferrata_scale: "2" }, [], "trail ferrata"],
  [{ highway: "path", access: "no" }, HIKE, "trail closed"],
  [{ highway: "path", access: "no", foot: "yes" }, [], "trail path"],
  [{ highway: "footway" }, [], "trail path"],
  [{ highway: "footway", sac_scale: "hiking" }, [], "trail path T1"],
  [{ highway: "footway", surface: "asphalt" }, [], "road footway"],
  [{ highway: "footway", footway: "sidewalk" }, [], ""],
  [{ highway: "track" }, HIKE, "trail road T1 marked + road track"],
  [{ highway: "track", sac_scale: "mountain_hiking" }, [], "trail road T2 + road track"],
  [{ highway: "primary", tunnel: "yes" }, [], "road main tunnel"],
  [{ highway: "proposed" }, HIKE, ""],
  [{ highway: "constructor" }, [], ""],
  [{ waterway: "stream", intermittent: "yes" }, [], "waterway seasonal"],
  [{ aerialway: "gondola" }, [], "transport cabin"],
  [{ aerialway: "goods" }, [], ""],
  [{ railway: "rail", service: "siding" }, [], ""],
])("draws %o in the routes %o as '%s'", (tags, routes, expected) => {
  expect(drawn(tags, routes)).toBe(expected);
});
