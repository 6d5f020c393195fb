import { routeSpots } from "@gratweg/core/conditions/route-weather";
import { searchJourneys, type JourneyOptions } from "@gratweg/core/contract/journeys";
import type { RoutePlan } from "@gratweg/core/contract/planning";
import { planeDistanceM } from "@gratweg/core/geo/plane";
import type { DayFacts } from "@gratweg/core/tour-check/check-day";
import type { DayWalk } from "@gratweg/core/tour-check/day-walk";
import { SAME_PLACE_M } from "@gratweg/core/tour-check/turning-point";
import { returnDayOf, wayHomeRequest } from "@gratweg/core/transit/way-home";
import { hashKey, type FetchQueryOptions } from "@tanstack/react-query";
import { apiQuery } from "@/api/api-query";
import { conditionsQuery } from "@/api/conditions";
import { liftQuery } from "@/api/lifts";
import { placesAlongQuery, startingNow } from "@/api/places";
import { preferencesAtom } from "../preferences-atom";
import { queryClientAtom, servicesAtom } from "../services-atom";
import type { Store } from "../store";
import { readSnapshots } from "../transit/keep-timetables";
import { walkerAtom } from "../transit/walker-atom";
import { hasOwnWayHome, ownWayHomeAtom } from "./own-way-home-atom";

/** On a weak signal, what the device has kept serves. */
const ANSWER_WAIT_MS = 4000;

/** An escape that ends elsewhere than the tour does not end at the car. */
export function endsAtOwnWay(store: Store, tour: RoutePlan, { plan }: DayWalk): boolean {
  const endsAsPlanned = planeDistanceM(plan.geometry.at(-1)!, tour.geometry.at(-1)!) <= SAME_PLACE_M;
  return endsAsPlanned && hasOwnWayHome(store.get(ownWayHomeAtom), tour);
}

/** `tour` is the whole route, under which the device keeps what it knows of the day. */
export async function loadDayFacts(store: Store, tour: RoutePlan, walk: DayWalk): Promise<DayFacts> {
  const { api } = store.get(servicesAtom);
  const queryClient = store.get(queryClientAtom);

  async function answer<Data>(query: FetchQueryOptions<Data>): Promise<Data | undefined> {
    await Promise.race([
      queryClient.prefetchQuery(query),
      new Promise((resolve) => setTimeout(resolve, ANSWER_WAIT_MS)),
    ]);
    return queryClient.getQueryData<Data>(query.queryKey);
  }
  /** A tour may be walked on another day than planned, so hours from today come first. */
  async function fromToday<Data>(query: (plan: RoutePlan) => FetchQueryOptions<Data>): Promise<Data | undefined> {
    const [today, planned] = await Promise.all([answer(query(startingNow(tour))), answer(query(tour))]);
    return today ?? planned;
  }
  async function loadWayHome(): Promise<JourneyOptions | undefined> {
    const { home } = store.get(preferencesAtom);
    if (!home || endsAtOwnWay(store, tour, walk)) return undefined;
    const day = returnDayOf(walk.timeline.endAt);
    const asked = wayHomeRequest(walk.plan.geometry.at(-1)!, home, day, store.get(walkerAtom));
    const fresh = await answer(apiQuery(api, searchJourneys, asked, { keep: true }));
    if (fresh) return fresh;
    const kept = (await readSnapshots(store)).flatMap(({ waysHome }) => waysHome);
    return kept.find(({ request }) => hashKey([request]) === hashKey([asked]))?.options;
  }

  const [conditions, along, lifts, wayHome] = await Promise.all([
    answer(conditionsQuery(api, tour)),
    fromToday((plan) => placesAlongQuery(api, plan)),
    Promise.all(walk.plan.liftLegIds.map((id) => fromToday((plan) => liftQuery(api, id, plan)))),
    walk.plan.waypoints.at(-1)!.night ? null : loadWayHome(),
  ]);
  const spots = conditions && routeSpots(conditions.forecasts, walk.plan.geometry);
  return { spots, huts: along?.huts, lifts: lifts.filter((lift) => lift !== undefined), wayHome };
}
