import { searchJourneys, type JourneyOptions, type JourneyRequest } from "@gratweg/core/contract/journeys";
import type { RouteContent } from "@gratweg/core/contract/saved-routes";
import { getBoard, listNearbyStops, type Board } from "@gratweg/core/contract/transit";
import type { Point } from "@gratweg/core/geo/point";
import { paceOf } from "@gratweg/core/pace/pace";
import { retime } from "@gratweg/core/pace/route-time";
import { buildTimeline } from "@gratweg/core/pace/timeline";
import { ridesOf } from "@gratweg/core/transit/journey/chosen";
import { instantOf, secondsOf, travelDayOf, travelDayStart, type Day } from "@gratweg/core/transit/transit-day";
import { returnDayOf, wayHomeRequest } from "@gratweg/core/transit/way-home";
import { preferencesAtom } from "../preferences-atom";
import { servicesAtom } from "../services-atom";
import type { Store } from "../store";
import { walkerAtom } from "./walker-atom";

const STOPS_AT_EACH_END = 2;

/** What the device keeps of the timetable for one saved route. */
export interface Snapshot {
  boards: Board[];
  waysHome: { request: JourneyRequest; options: JourneyOptions }[];
  updatedAt: number;
}

/** For the route's own days, or from today if it has none or they are over. */
export async function takeSnapshot({ get }: Store, route: RouteContent): Promise<Snapshot> {
  const { api, clock } = get(servicesAtom);
  const { home, ...preferences } = get(preferencesAtom);
  const { startAt = clock.now(), breaksMin } = route.options;
  const { endAt } = buildTimeline(retime(route, paceOf(preferences)), { startAt: new Date(startAt), breaksMin });
  const today = travelDayOf(secondsOf(clock.now()));
  const [firstDay, lastDay] = [Math.max(today, travelDayOf(secondsOf(startAt))), Math.max(today, returnDayOf(endAt))];
  const end = route.geometry.at(-1)!;

  const requests = home ? [lastDay, lastDay + 1].map((day) => wayHomeRequest(end, home, day, get(walkerAtom))) : [];
  const waysHome = [];
  for (const request of requests) waysHome.push({ request, options: await api.call(searchJourneys, request) });

  const wanted = new Map<string, { id: string; at: string }>();
  async function want({ lat, lon }: Point, day: Day, limit: number): Promise<void> {
    const at = instantOf(travelDayStart(day));
    for (const { id } of (await api.call(listNearbyStops, { lat, lon, limit })).items) wanted.set(id + at, { id, at });
  }
  await want(route.geometry[0]!, firstDay, STOPS_AT_EACH_END);
  await want(end, lastDay, STOPS_AT_EACH_END);
  const back = route.journeys?.find(({ direction }) => direction === "back") ?? waysHome[0]?.options.last;
  for (const { calls } of back ? ridesOf(back) : []) await want(calls[0]!, lastDay, 1);

  const boards = await Promise.all([...wanted.values()].map((input) => api.call(getBoard, input)));
  // React Query dates its answers by the device's own clock.
  return { boards, waysHome, updatedAt: Date.now() };
}
