import type { PlaceType } from "@gratweg/core/contract/places";
import type { Point } from "@gratweg/core/geo/point";
import { readMappedHeight } from "@gratweg/core/map/mapped-height";
import type { Tags } from "@gratweg/core/map/tags";
import { readEmail, readPhone, readWebsite } from "@gratweg/core/places/contact";
import { fameOf, isUnstaffedHut, isUntestedWater, namesOf } from "@gratweg/core/places/place-tags";
import type { PlaceRow } from "../place-repository";

const MAPPED_DECIMALS = 7;

export interface MappedPlace {
  row: PlaceRow;
  /** See `NamedEntry`. */
  fame: number;
}

type Origin = Pick<PlaceRow, "dataAt" | "isSample">;

/** All that an element's own tags say. What depends on its surroundings stays null. */
export function readPlace(id: string, type: PlaceType, point: Point, tags: Tags, origin: Origin): MappedPlace {
  const [name = "", ...otherNames] = namesOf(tags);
  const contact = (key: string): string | undefined => tags[key] ?? tags[`contact:${key}`];
  return {
    fame: fameOf(type, tags),
    row: {
      id,
      type,
      name,
      otherNames: otherNames.join("\n") || null,
      lat: Number(point.lat.toFixed(MAPPED_DECIMALS)),
      lon: Number(point.lon.toFixed(MAPPED_DECIMALS)),
      ele: readMappedHeight(tags),
      grade: null,
      gradeIsMinimum: false,
      untested: type === "water" && isUntestedWater(tags),
      unstaffed: type === "hut" && isUnstaffedHut(tags),
      description: tags.description || tags["description:en"] || tags["description:de"] || null,
      locality: null,
      country: null,
      beds: type === "hut" ? bedsOf(tags) : null,
      phone: readPhone(contact("phone") ?? contact("mobile")),
      email: readEmail(contact("email")),
      website: readWebsite(contact("website") ?? tags.url),
      openingHours: tags.opening_hours || null,
      dataAt: origin.dataAt,
      isSample: origin.isSample,
    },
  };
}

/** `capacity` counts the mattress rooms too, which `beds` leaves out. */
function bedsOf(tags: Tags): number | null {
  const counts = [tags.capacity, tags["capacity:persons"], tags.beds, tags["capacity:beds"]];
  const count = counts.find((text) => /^\d{1,3}$/.test(text ?? ""));
  return count === undefined ? null : Number(count);
}
