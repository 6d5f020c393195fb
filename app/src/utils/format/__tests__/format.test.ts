import "@/i18n/intl";
import { createFormat } from "../format";

const metric = createFormat("en", "metric");
const german = createFormat("de", "metric");
const imperial = createFormat("en", "imperial");

test.each([
  [240, "4 h 00 min"],
  [239.6, "4 h 00 min"],
  [59.5, "1 h 00 min"],
  [45, "45 min"],
  [-65, "−1 h 05 min"],
  [-0.2, "0 min"],
])("%d minutes read %s", (minutes, text) => {
  expect(metric.duration(minutes)).toBe(text);
});

test("figures follow language and units", () => {
  expect([850, 999.7, 8000, 124_300].map(metric.distance)).toEqual(["850 m", "1.0 km", "8.0 km", "124 km"]);
  expect([100, 8047].map(imperial.distance)).toEqual(["328 ft", "5.0 mi"]);
  expect([metric, german, imperial].map(({ height }) => height(2108))).toEqual(["2,108 m", "2.108 m", "6,916 ft"]);
  expect([german.speed(4.5), imperial.speed(4.5)]).toEqual(["4,5 km/h", "2.8 mph"]);
  expect([metric.temperature(-0.3), metric.temperature(-4), imperial.temperature(20)]).toEqual([
    "0 °C",
    "−4 °C",
    "68 °F",
  ]);
});

test("times are those of the Alps on the phone's polyfilled Intl, across both clock changes", () => {
  const instants = ["2027-03-28T00:59Z", "2027-03-28T01:00Z", "2027-10-31T00:59Z", "2027-10-31T01:00Z"];
  expect(instants.map(metric.clock)).toEqual(["01:59", "03:00", "02:59", "02:00"]);
  expect(metric.day("2027-07-30T22:30Z")).toBe("Sat 31 Jul");
  expect(german.date("2027-07-31")).toBe("31. Juli 2027");
});
