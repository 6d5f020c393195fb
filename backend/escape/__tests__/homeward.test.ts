import { Homeward } from "@gratweg/core/escape/kit/homeward";
import { StopTimes } from "@gratweg/core/escape/kit/stop-times";
import { serviceOnArrival } from "@gratweg/core/escape/stop-service";
import { secondsOf, travelDayOf } from "@gratweg/core/transit/transit-day";
import { stopAt } from "@gratweg/test/support/tiny-feed";
import { expect, test } from "vitest";
import { clock, instant, timetableOf } from "../../transit/__tests__/tiny-timetable";

// A valley's bus runs from its head A by B to the station C, where a train leaves for D.
const { timetable } = await timetableOf({
  trips: [
    "C 12:30, B 13:00, A 13:30",
    "A 14:00, B 14:30, C 15:00",
    "A 16:00, B 16:30, C 17:00",
    "A 18:00, B 18:30, C 19:00",
    { calls: "C 17:20, D 18:00", line: "S1", type: 2 },
  ],
});

function serviceAt(stop, home, arrival) {
  const now = new Date(instant("06:00"));
  const homeward = new Homeward({ timetable }, stopAt(stop), stopAt(home), now);
  const times = new StopTimes(timetable, travelDayOf(secondsOf(now)));
  const [packed] = times.pack(timetable.stations.indexesNear(stopAt(stop), 100), homeward);
  const { leadsHome, next, lastAt } = serviceOnArrival(packed, new Date(instant(arrival)));
  return [leadsHome, clock(next.time), clock(lastAt)];
}

test.each([
  ["passes over the bus up the valley, and the one that misses the train", "D", "12:00", [true, "14:30", "16:30"]],
  ["still offers a ride down after the last one home", "D", "16:30", [false, "18:30", "18:30"]],
  ["counts a bus to the door", "C", "16:30", [true, "18:30", "18:30"]],
  ["claims nothing at home", "B", "12:00", [null, "13:00", "18:30"]],
  ["claims nothing for a home outside the timetables", "Z", "12:00", [null, "13:00", "18:30"]],
  ["claims nothing for a day that was not checked", "D", "2027-07-10T12:00:00+02:00", [null, "13:00", "18:30"]],
])("an escape's stop %s", (_, home, arrival, expected) => {
  expect(serviceAt("B", home, arrival)).toEqual(expected);
});
