import { terrainPack } from "@gratweg/backend/map/terrain-pack";
import { offsetPoint, planeDistanceM } from "@gratweg/core/geo/plane";
import supertest from "supertest";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { startDevServer } from "../../server/dev-server";
import { createScratchStorage } from "../../server/scratch-storage";
import { HUTS, INNS, SPRINGS } from "../landmarks/huts";
import { BUS_STOPS, LIFT_STATIONS, RAILWAY_STATIONS } from "../landmarks/stops";
import { PASSES, SUMMITS, VIEWPOINTS } from "../landmarks/summits";
import { BIKE_BAN, GRAVEL_ONLY, HUT_TOUR, MTB_TRAIL } from "../landmarks/tours";
import { VILLAGES } from "../landmarks/villages";
import { pairs } from "../lines";
import { TRAILS } from "../ways/trails";

let storage, server;

beforeAll(async () => {
  storage = await createScratchStorage();
  server = await startDevServer({ storage: storage.config });
});

afterAll(async () => {
  await server?.close();
  await storage.remove();
});

async function plan(landmarks, options = {}) {
  const request = { profile: "hike", waypoints: landmarks.map(({ point }) => point), ...options };
  return (await supertest(server.url).post("/routes/route").send(request)).body;
}

function heightAt({ lat, lon }) {
  return server.context.packs.require(terrainPack).heightAt(lat, lon);
}

function risesAround({ point }, radiusM) {
  return Array.from({ length: 16 }, (_, step) => {
    const angle = (step * Math.PI) / 8;
    return heightAt(offsetPoint(point, radiusM * Math.cos(angle), radiusM * Math.sin(angle))) > heightAt(point);
  });
}

describe("the terrain fits the landmarks", () => {
  test("each summit is a top", () => {
    expect(Object.keys(SUMMITS).length).toBeGreaterThanOrEqual(30);
    for (const summit of Object.values(SUMMITS)) expect.soft(risesAround(summit, 120), summit.name).not.toContain(true);
  });

  test("each pass has higher ground on two sides, and lower between them", () => {
    for (const pass of Object.values(PASSES)) {
      const flanks = risesAround(pass, 100).filter((rises, index, all) => rises && !all.at(index - 1));
      expect.soft(flanks.length, pass.name).toBeGreaterThanOrEqual(2);
    }
  });
});

describe("on foot", () => {
  test("every hut, inn, village and stop is reached within the default limits", async () => {
    const kinds = [HUTS, INNS, SPRINGS, VIEWPOINTS, VILLAGES, BUS_STOPS, RAILWAY_STATIONS, LIFT_STATIONS];
    for (const landmark of kinds.flatMap(Object.values)) {
      const { waypoints } = await plan([SUMMITS.sonnwarte, landmark]);
      expect.soft(waypoints && planeDistanceM(waypoints[1], landmark.point), landmark.name).toBeLessThan(15);
    }
  });

  test("so are the passes and the summits with a trail, at every grade from T2 to T5", async () => {
    const climbed = Object.values(SUMMITS).filter((summit) => TRAILS.some(({ course }) => course.includes(summit)));
    const grades = new Set();
    for (const goal of [...climbed, ...Object.values(PASSES)]) {
      const route = await plan([VILLAGES.valdrun, goal], { gradeLimit: "T5", allowGlacier: true });
      expect.soft(route.waypoints && planeDistanceM(route.waypoints[1], goal.point), goal.name).toBeLessThan(15);
      grades.add(route.maxGrade);
    }
    expect(climbed.length).toBeGreaterThanOrEqual(20);
    expect([...grades]).toEqual(expect.arrayContaining(["T2", "T3", "T4", "T5"]));
  });

  test("the hut tour has four days that a hiker can manage", async () => {
    expect(pairs(HUT_TOUR)).toHaveLength(4);
    for (const day of pairs(HUT_TOUR)) {
      expect.soft((await plan(day)).durationMin / 60, day[1].name).toSatisfy((hours) => hours > 4 && hours < 10);
    }
  });

  test("the ferrata and the glacier need their opt-in", async () => {
    const warningsOf = async (...request) => (await plan(...request)).warnings?.map(({ kind }) => kind);
    const ferrata = [HUTS.sulzeinerHuette, SUMMITS.spiegelhorn];
    const glacier = [HUTS.fernerhaus, SUMMITS.hoherValdruner];
    expect(await warningsOf(ferrata, { gradeLimit: "T5" })).not.toContain("ferrata");
    expect(await warningsOf(ferrata, { gradeLimit: "T5", allowFerrata: true })).toContain("ferrata");
    expect((await plan(glacier, { gradeLimit: "T5" })).fix).toEqual({ allowGlacier: true });
    expect(await warningsOf(glacier, { gradeLimit: "T5", allowGlacier: true })).toContain("glacier");
  });
});

describe("by bike", () => {
  const ride = ({ from, to }, profile) => plan([from, to], { profile });
  const NO_ROUTE = "No route possible with this profile.";

  test("the pass road winds, and climbs evenly", async () => {
    const road = await ride({ from: VILLAGES.tschirl, to: PASSES.tschirljoch }, "road");
    expect(road.distanceM / planeDistanceM(...road.waypoints)).toBeGreaterThan(1.7);
    expect(road.ascentM / road.distanceM).toBeLessThan(0.12);
    expect(road.descentM).toBeLessThan(20);
  });

  test("only gravel leads to Gafrein", async () => {
    expect((await ride(GRAVEL_ONLY, "road")).message).toBe(NO_ROUTE);
    expect((await ride(GRAVEL_ONLY, "gravel")).stretches.map(({ surface }) => surface)).toContain("gravel");
  });

  test("a mountain bike takes the trail, and a gravel bike goes round", async () => {
    const wayTypes = async (profile) => (await ride(MTB_TRAIL, profile)).stretches.map(({ wayType }) => wayType);
    expect(await wayTypes("mtb")).toContain("path");
    expect(await wayTypes("gravel")).not.toContain("path");
  });

  test("no bike passes the ban", async () => {
    for (const profile of ["gravel", "mtb", "ebike"]) expect((await ride(BIKE_BAN, profile)).message).toBe(NO_ROUTE);
  });
});
