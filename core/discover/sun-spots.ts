import { addMinutes } from "date-fns/addMinutes";
import type { Circle, SunnyPlace, SunSpot } from "../contract/discover";
import type { PlaceSummary, PlaceType } from "../contract/places";
import type { Point } from "../geo/point";
import { paceOf } from "../pace/pace";
import type { Graph } from "../routing/graph/graph";
import { STATED_GAP_M } from "../routing/plan/snap";
import { tripsFrom, type TripQuery } from "../routing/plan/trips";
import { eyeAt, type Landscape } from "../terrain/eye";
import { sunSpellsBetween } from "../terrain/sun-times";
import { daylightAt } from "../time/daylight";

const SUN_SPOT_TYPES: readonly PlaceType[] = ["summit", "pass", "viewpoint"];
const MAX_WALK_MIN = 60;
const WITHIN_FLAT_HORIZON_MIN = 30;
/** The walk starts on the nearest way, which may lie towards the place. */
const START_SLACK_M = 600;
const SAME_SPOT_M = 30;
const MAX_JUDGED_IN_VIEW = 120;

/** `now` is any time of the day in question. */
export type Walker = Omit<TripQuery, "budgetMin" | "profile">;

/** Quickest first. */
export function sunSpotsNear(landscape: Landscape, graph: Graph, from: Point, walker: Walker): SunSpot[] {
  const reachM = (paceOf(walker).flatSpeedKmh * 1000 * MAX_WALK_MIN) / 60 + START_SLACK_M;
  const places = landscape.places
    .near(from, reachM, { types: SUN_SPOT_TYPES })
    .filter((place) => speaksForItsSpot(landscape, place));
  return tripsFrom(graph, from, places, { ...walker, profile: "hike", budgetMin: MAX_WALK_MIN })
    .flatMap((trip, index) => {
      if (!trip || trip.gapM > STATED_GAP_M || trip.steepUngraded) return [];
      const sunny = judgeSun(landscape, places[index]!, walker.now);
      return sunny ? { ...sunny, durationMin: trip.durationMin, distanceM: trip.distanceM } : [];
    })
    .sort((a, b) => a.durationMin - b.durationMin);
}

/** A map view has no start to walk from, so there a mapped approach is enough. */
export function sunnyPlacesIn(
  landscape: Landscape,
  view: Circle,
  day: Date,
): { items: SunnyPlace[]; isComplete: boolean } {
  const places = landscape.places.near(view, view.radiusM, {
    types: SUN_SPOT_TYPES,
    isGraded: true,
    limit: MAX_JUDGED_IN_VIEW + 1,
  });
  return {
    items: places
      .slice(0, MAX_JUDGED_IN_VIEW)
      .filter((place) => speaksForItsSpot(landscape, place))
      .flatMap((place) => judgeSun(landscape, place, day) ?? []),
    isComplete: places.length <= MAX_JUDGED_IN_VIEW,
  };
}

/** A summit is often mapped as a viewpoint too. Of such twins, a named one goes first, and then the summit. */
function speaksForItsSpot({ places }: Landscape, place: PlaceSummary): boolean {
  const rank = ({ name, type, id }: PlaceSummary): string => [name ? 0 : 1, SUN_SPOT_TYPES.indexOf(type), id].join();
  return places.near(place, SAME_SPOT_M, { types: SUN_SPOT_TYPES }).every((twin) => rank(twin) >= rank(place));
}

function judgeSun(landscape: Landscape, place: PlaceSummary, day: Date): SunnyPlace | null {
  const { terrain } = landscape;
  if (Number.isNaN(terrain.heightAt(place.lat, place.lon))) return null;
  const eye = eyeAt(landscape, place);
  const flat = daylightAt(place, day);
  const morning = sunSpellsBetween(terrain, eye, flat.dawn, addMinutes(flat.sunrise, WITHIN_FLAT_HORIZON_MIN));
  const evening = sunSpellsBetween(terrain, eye, addMinutes(flat.sunset, -WITHIN_FLAT_HORIZON_MIN), flat.dusk);
  const [sunrise, sunset] = [morning[0]?.from ?? null, evening.pop()?.to ?? null];
  return sunrise || sunset ? { place, sunrise, sunset } : null;
}
