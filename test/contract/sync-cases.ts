import { randomUUID } from "node:crypto";
import { changeRoute, deleteRoute, listRoutes, saveRoute } from "@gratweg/core/contract/saved-routes";
import { baseOf } from "@gratweg/core/saved-routes/views";
import { beforeEach, describe, expect, test } from "vitest";
import { madeRoute } from "../support/made-routes";

export function syncCases({ signIn, refusalOf }) {
  describe("two devices edit one route", () => {
    let hiker, seen;
    beforeEach(async () => {
      hiker = await signIn();
      seen = await hiker(saveRoute, madeRoute({ name: "Tour", points: 3, visibility: "public" }));
    });

    // Each edit is made while the device still sees the route as it was first saved.
    const edit = (base) => ({ id: seen.id, editId: randomUUID(), base: { ...baseOf(seen), ...base } });
    const label = (changes) => [changeRoute, { ...edit(), ...changes }];
    const redraw = (points, base) => [saveRoute, madeRoute({ ...baseOf(seen), ...edit(base), points })];

    async function routesAfter(...edits) {
      for (const call of edits) await hiker(...call);
      const { items } = await hiker(listRoutes);
      const describeRoute = ({ name, geometry, visibility, conflictOf }) =>
        `${conflictOf === seen.id ? "copy " : ""}${name} ${geometry.length} ${visibility}`;
      return items.map(describeRoute).sort();
    }

    test("changes to different things merge, and a stale edit does not publish the route again", async () => {
      const edits = [label({ name: "Horn" }), label({ visibility: "private" }), redraw(5)];
      expect(await routesAfter(...edits)).toEqual(["Horn 5 private"]);
    });

    test("the same change on both is no conflict", async () => {
      const edits = [label({ name: "Horn" }), label({ name: "Horn" }), redraw(5), redraw(5)];
      expect(await routesAfter(...edits)).toEqual(["Horn 5 public"]);
    });

    test("two names are both kept", async () => {
      const edits = [label({ name: "Horn" }), label({ name: "Grat" })];
      expect(await routesAfter(...edits)).toEqual(["Horn 3 public", "copy Grat 3 private"]);
    });

    test("two lines are both kept, and further work goes into the copy", async () => {
      const late = redraw(5);
      const later = redraw(6, { contentVersion: late[1].editId });
      expect(await routesAfter(redraw(4), late, late, later, later)).toEqual(["Tour 4 public", "copy Tour 6 private"]);
    });

    test("a repeat changes nothing, even after the other device has edited on", async () => {
      const first = redraw(4);
      const second = redraw(5, { contentVersion: first[1].editId });
      expect(await routesAfter(first, second, first)).toEqual(["Tour 5 public"]);
    });

    test("a deleted route does not come back", async () => {
      const deletion = [deleteRoute, { id: seen.id }];
      await hiker(...deletion);
      for (const call of [redraw(4), label({ name: "Horn" }), [saveRoute, madeRoute({ id: seen.id })]]) {
        expect(await refusalOf(hiker(...call))).toBe("410 route_deleted");
      }
      expect(await routesAfter(deletion)).toEqual([]);
    });
  });
}
