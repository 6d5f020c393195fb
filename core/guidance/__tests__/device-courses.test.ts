import { spawnSync } from "node:child_process";
import { START_AT } from "@gratweg/bench/suites/guidance/seeded-tours";
import { hasRealData, realData } from "@gratweg/test/support/real-data";
import FitParser from "fit-file-parser";
import { expect, it } from "vitest";
import { way } from "../../routing/__tests__/tiny-network";
import { toDeviceCourse } from "../device/device-course";
import { writeFitCourse } from "../device/write-fit";
import { writeTcxCourse } from "../device/write-tcx";
import { courseOn } from "./tiny-courses";

const NAME = `Drei <Schwestern> & "Kühgrat" ${"🏔".repeat(90)}`;
const places = [
  ["water", "Brunnen", "20,100"],
  ["village", "Dorf", "0,0"],
  ["hut", "Pfälzer Hütte & Co", "-300,520"],
  ["summit", "Naafkopf", "-900,500"],
];
const course = courseOn([way("0,0 0,500 0,1500"), way("-900,500 0,500")], "0,0 -900,500", { places });
const label = (name) => ({ name, notes: name });
const labels = { name: NAME, ofManoeuvre: ({ turn }) => label(turn), ofPlace: ({ name }) => label(name) };
const deviceCourse = toDeviceCourse(course, labels, START_AT);

it("writes a FIT course whose points lie on its track", async () => {
  const fit = await new FitParser({ mode: "list", force: false }).parseAsync(Buffer.from(writeFitCourse(deviceCourse)));
  expect(fit.course_points.map(({ type, name, distance }) => [type, name, Math.round(distance)])).toEqual([
    ["water", "Brunnen", 100],
    ["left", "left", 500],
    ["shelter", "Pfälzer Hütte & Co", 800],
    ["summit", "Naafkopf", 1400],
  ]);
  for (const { timestamp, position_lat, position_long } of fit.course_points) {
    expect(fit.records).toContainEqual(expect.objectContaining({ timestamp, position_lat, position_long }));
  }
  expect(fit.records[0]).toMatchObject({
    position_lat: expect.closeTo(47, 6),
    position_long: expect.closeTo(9.5, 6),
    altitude: 1000,
  });
  expect(fit.laps[0].total_timer_time).toBeCloseTo(course.plan.durationMin * 60, -2);
});

it("writes a TCX course with names cut to the format's limits, and text as text", () => {
  const tcx = writeTcxCourse(deviceCourse);
  const all = (element) => [...tcx.matchAll(new RegExp(`<${element}>(.*?)</`, "g"))].map(([, text]) => text);
  expect(all("PointType")).toEqual(["Water", "Left", "Food", "Summit"]);
  expect(all("Name")).toEqual(["Drei &lt;Schwester", "Brunnen", "left", "Pfälzer Hü", "Naafkopf"]);
});

it.runIf(hasRealData)("writes TCX that is valid against Garmin's schema", () => {
  const schema = realData("schemas", "TrainingCenterDatabasev2.xsd");
  const { stderr } = spawnSync("xmllint", ["--noout", "--schema", schema, "-"], {
    input: writeTcxCourse(deviceCourse),
  });
  expect(String(stderr).trim()).toBe("- validates");
});
