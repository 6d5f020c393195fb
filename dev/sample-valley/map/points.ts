import { HUTS, INNS, SPRINGS } from "../landmarks/huts";
import type { Landmark } from "../landmarks/landmark";
import { BUS_STOPS, LIFT_STATIONS, RAILWAY_STATIONS } from "../landmarks/stops";
import { PASSES, SUMMITS, VIEWPOINTS } from "../landmarks/summits";
import { VILLAGES } from "../landmarks/villages";
import type { Land } from "../terrain/land";
import type { Way } from "../ways/way";
import type { ValleyMap } from "./osm-elements";
import { Segments } from "./segments";

const KINDS = [SUMMITS, PASSES, VIEWPOINTS, HUTS, INNS, SPRINGS, VILLAGES, RAILWAY_STATIONS, BUS_STOPS, LIFT_STATIONS];
/** Mappers note the springs that they walk past. */
const SPRING_SEEN_WITHIN_M = 50;
const LARGEST_SPRING_KM2 = 0.3;

/** The landmarks with their heights, a fountain in each village, and springs where streams rise beside a way. */
export function placePoints({ heights, catchmentKm2 }: Land, ways: Way[], streams: Way[]): ValleyMap["points"] {
  const walked = new Segments(ways);
  return [
    ...KINDS.flatMap(Object.values<Landmark>).map(({ x, y, tags }) => ({
      x,
      y,
      tags: { ...tags, ele: heights.at(x, y).toFixed(0) },
    })),
    ...Object.values(VILLAGES).map(({ x, y, name }) => ({
      x: x - 9,
      y: y + 9,
      tags: { amenity: "fountain", drinking_water: "yes", name: `Dorfbrunnen ${name}` },
    })),
    ...streams
      .map(({ line }) => line[0]!)
      .filter(
        (source) =>
          catchmentKm2.at(source.x, source.y) < LARGEST_SPRING_KM2 && walked.anyWithin(SPRING_SEEN_WITHIN_M, source),
      )
      .map((source) => ({ ...source, tags: { natural: "spring" } })),
  ];
}
