import { searchJourneys } from "@gratweg/core/contract/journeys";
import { deleteRoute, getRoute, getSharedRoute, saveRoute } from "@gratweg/core/contract/saved-routes";
import { listNearbyStops } from "@gratweg/core/contract/transit";
import { expect, test } from "vitest";
import { madeRoute } from "../support/made-routes";
import { stopAt } from "../support/tiny-feed";

export const FEED = { trips: ["E 08:00, F 08:30", "E 18:00, F 18:30"] };
const SEARCH = { from: stopAt("E"), to: stopAt("F"), departAt: "2027-07-05T12:00:00+02:00" };

export function transitCases({ visitor, signIn, refusalOf }) {
  test("nearby stops come nearest first, with tonight's last departure and tomorrow's first", async () => {
    const { items } = await visitor(listNearbyStops, { ...SEARCH.from, at: SEARCH.departAt });
    expect(items).toMatchObject([
      { name: "E", distanceM: 0 },
      { name: "F", departures: [] },
    ]);
    expect(items[0].departures.slice(0, 2)).toMatchObject([
      { stopId: items[0].id, line: "1", mode: "bus", headsign: "F", time: "2027-07-05T16:00:00.000Z", isLast: true },
      { time: "2027-07-06T06:00:00.000Z", isLast: false, isFirst: true },
    ]);
  });

  test("journeys are saved with a route, hidden from its link, and deleted with it", async () => {
    const hiker = await signIn();
    const route = madeRoute({ visibility: "public" });
    const { journeys } = await hiker(searchJourneys, { ...SEARCH, direction: "back" });
    expect(journeys).toMatchObject([{ routeId: null, direction: "back" }]);
    const { id, shareToken } = await hiker(saveRoute, { ...route, journeys });
    expect((await hiker(getRoute, { id })).journeys).toEqual([{ ...journeys[0], routeId: id }]);
    expect(await visitor(getRoute, { id })).not.toHaveProperty("journeys");
    expect(await visitor(getSharedRoute, { token: shareToken })).not.toHaveProperty("journeys");
    await hiker(deleteRoute, { id });
    expect(await refusalOf(hiker(getRoute, { id }))).toBe("404 not_found");
  });
}
