import { auditWalk } from "@gratweg/bench/suites/guidance/audit-walk";
import { driftingWalk, seededTours, START_AT } from "@gratweg/bench/suites/guidance/seeded-tours";
import { pointAt } from "@gratweg/core/guidance/course/manoeuvres";
import { buildPlaceIndex, PlaceIndex } from "@gratweg/core/places/place-index";
import { measureStep } from "@gratweg/core/routing/graph/position";
import { findLegs } from "@gratweg/core/routing/plan/find-legs";
import { travellerOf } from "@gratweg/core/routing/plan/wishes";
import { getRhumbLineBearing } from "geolib";
import { beforeAll, describe, expect, it } from "vitest";

const TOURS = 3;

/** Guided tours with a drifting position error. */
export function realWalkCases(graphOf) {
  /** From the router's own arcs and geolib's bearings, apart from the code that finds junctions for guidance. */
  function junctionsOf(course) {
    const graph = graphOf();
    const { profile, waypoints } = course.plan;
    const { legs } = findLegs({ graph, waypoints, traveller: travellerOf({ profile }, START_AT) });
    const bearing = (fromM, toM) => getRhumbLineBearing(pointAt(course, fromM), pointAt(course, toM));
    let atM = 0;
    return legs.flatMap(({ path }) =>
      path.arcs.flatMap((arc, step) => {
        atM += measureStep(graph, path, step).lengthCm / 100;
        const isAtWaypoint = step === path.arcs.length - 1;
        if (!isAtWaypoint && graph.arcsFrom(graph.endOf(arc)).length < 3) return [];
        return { atM, isAtWaypoint, angleDeg: ((bearing(atM, atM + 15) - bearing(atM - 15, atM) + 540) % 360) - 180 };
      }),
    );
  }

  describe.each([
    ["hike", "one way"],
    ["hike", "out and back"],
    ["hike", "loop"],
    ["run", "loop"],
    ["mtb", "out and back"],
  ])("guiding a %s, %s", (profile, shape) => {
    let courses;
    beforeAll(() => {
      const region = { graph: graphOf(), places: new PlaceIndex(buildPlaceIndex([])) };
      courses = seededTours(region, { profile, shape }, TOURS);
    });

    it("has a turn to the right side at each junction where the route turns, and none between junctions", () => {
      let checked = 0;
      for (const course of courses) {
        const junctions = [{ atM: 0, isAtWaypoint: true }, ...junctionsOf(course)];
        const turns = course.manoeuvres.filter(({ kind }) => kind === "turn");
        const near = (list, atM, withinM) => list.filter((other) => Math.abs(other.atM - atM) <= withinM);
        expect(course.guide.knowsAllJunctions).toBe(true);
        expect(turns.filter(({ atM }) => near(junctions, atM, 1).length === 0)).toEqual([]);

        for (const { atM, angleDeg, isAtWaypoint } of junctions) {
          // Where junctions crowd, an angle over 15 m belongs to several of them.
          if (isAtWaypoint || Math.abs(angleDeg) < 55 || near(junctions, atM, 16).length > 1) continue;
          expect(near(turns, atM, 1).map(({ turn }) => turn)).toEqual([
            expect.stringMatching(angleDeg < 0 ? /left/i : /right/i),
          ]);
          checked++;
        }
      }
      expect(checked).toBeGreaterThan(2 * TOURS);
    });

    it("says each cue once and in time, raises no false alarm, and arrives only at the end", () => {
      courses.forEach((course, seed) => {
        const audit = auditWalk(course, driftingWalk(course, seed));
        expect(audit).toMatchObject({ misses: 0, falseAlarms: 0 });
        expect(audit.turnLeadsM.filter((leadM) => leadM < 5 || leadM > (profile === "mtb" ? 300 : 160))).toEqual([]);
        expect(audit.steepLeadsM.filter((leadM) => leadM < 50)).toEqual([]);
        expect(audit.arrivedBeforeEndM).toBeLessThan(70);
      });
    });
  });
}
