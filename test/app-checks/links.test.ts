import { expect, test } from "vitest";
import { hasUsableParams } from "@/navigation/link-params";

const ID = "0b0e7c52-9f0a-4c8e-8f55-3d1c1f0a7b21";
const TRIP = { stopId: "tal:dorf 1", time: "2027-01-09T09:00:00+01:00", line: "21", headsign: "Malbun" };

test.each([
  ["Panorama", { lat: "47.1", lon: "9.6" }, undefined],
  ["Panorama", { lat: 47.1, lon: 9.6, name: "" }, { lat: "47.1", lon: "" }],
  ["AddPhotoSpot", { lat: 47.1, lon: 9.6 }, { lat: "91", lon: "9.6" }],
  ["Trip", TRIP, { stopId: TRIP.stopId }],
  ["Trip", { ...TRIP, headsign: "" }, { ...TRIP, time: "2027-01" }],
  ["Segment", { id: "1_2", sport: "run", activityId: ID }, { id: "1_2", sport: "ru" }],
  ["Replay", { id: ID, rivalId: ID }, { id: ID, rivalId: ID.slice(0, 20) }],
  ["Journey", undefined, { placeId: ["n1", "n2"] }],
])("%s opens with %j, but not with %j", (name, usable, broken) => {
  expect([usable, broken].map((params) => hasUsableParams({ name, params }))).toEqual([true, false]);
});
