import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { regionPack } from "@gratweg/backend/map/region-pack";
import { placesPack } from "@gratweg/backend/places/places-pack";
import { centreOf } from "@gratweg/core/geo/bounds";
import { alpineDayOf } from "@gratweg/core/time/day";
import { addWeeks } from "date-fns/addWeeks";
import { nextSaturday } from "date-fns/nextSaturday";
import type { WriteTodaysFiles } from "./todays-files";

const HOSTS_WITHIN_M = 50_000;
const HEADER = ["name", "sport", "date", "lat", "lon", "distance_km", "ascent_m", "sample"];

const RACES = [
  { title: "Vertical", sport: "trail", inWeeks: 0, km: 4.8, ascentM: 1000 },
  { title: "Evening Ten", sport: "road", inWeeks: 1, km: 10, ascentM: 60 },
  { title: "Hill Climb", sport: "bike", inWeeks: 3, km: 14, ascentM: 1120 },
  { title: "Skimo Sprint", sport: "ski", inWeeks: 5, km: 6.5, ascentM: 780 },
  { title: "Ridge Trail", sport: "trail", inWeeks: 8, km: 46, ascentM: 3100 },
  { title: "Triathlon", sport: "triathlon", inWeeks: 11, km: 51.5, ascentM: 640 },
  { title: "Half Marathon", sport: "road", inWeeks: 14, km: 21.1, ascentM: 140 },
  { title: "Gravel Day", sport: "bike", inWeeks: -3, km: 72, ascentM: 1850 },
];

export const writeSampleRaces: WriteTodaysFiles = async (folder, { packs, services }) => {
  const region = packs.find(regionPack);
  const hosts = region
    ? packs.require(placesPack).near(centreOf(region.bounds), HOSTS_WITHIN_M, { types: ["village"] })
    : [];
  if (hosts.length === 0) return;
  const rows = RACES.map(({ title, sport, inWeeks, km, ascentM }, index) => {
    const { name, lat, lon } = hosts[Math.floor((index * hosts.length) / RACES.length)]!;
    const day = alpineDayOf(addWeeks(nextSaturday(services.clock.now()), inWeeks));
    return [`"${name.replaceAll('"', '""')} ${title}"`, sport, day, lat, lon, km, ascentM, "yes"];
  });
  await writeFile(join(folder, "sample-races.csv"), [HEADER, ...rows].join("\n"));
};
