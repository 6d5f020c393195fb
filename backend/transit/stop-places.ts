import type { Place } from "@gratweg/core/contract/places";
import type { Timetable } from "@gratweg/core/transit/timetable";
import type { Station } from "@gratweg/core/transit/timetable-data";
import { findIndexed } from "../places/find-indexed";
import type { PlaceSource } from "../places/place-source";
import { timetablePack } from "./timetable-pack";

export const stopPlaces: PlaceSource = {
  find({ packs }, query) {
    const timetable = packs.find(timetablePack);
    if (!timetable || (query.type && query.type !== "stop")) return [];
    return findIndexed(timetable.stations, timetable.data.stationNames, query);
  },
  load({ packs }, ids) {
    const timetable = packs.find(timetablePack);
    return ids.flatMap((id) => {
      const station = timetable?.findStation(id);
      return timetable && station !== undefined ? placeOf(timetable, station) : [];
    });
  },
};

function placeOf(timetable: Timetable, station: Station): Place {
  return {
    ...timetable.stations.at(station),
    description: "Public transport stop.",
    descriptionSource: "facts",
    locality: null,
    beds: null,
    phone: null,
    email: null,
    website: null,
    openingHours: null,
    statusOverride: null,
    isSample: timetable.notesAt(timetable.stopsOf(station)).some(({ kind }) => kind === "sample"),
  };
}
