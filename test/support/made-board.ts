const bus = (day, clock, headsign, flags) => ({
  stopId: "tal:dorf 1",
  line: "41",
  mode: "bus",
  vehicle: "bus",
  headsign,
  tripName: null,
  booking: null,
  isApproximate: false,
  platform: null,
  time: `${day}T${clock}:00+02:00`,
  ...flags,
});

const daily = (headsign, clocks) =>
  ["2027-07-31", "2027-08-01"].flatMap((day) =>
    clocks.map((clock, at) => bus(day, clock, headsign, { isFirst: at === 0, isLast: at === clocks.length - 1 })),
  );

/** As fetched at 08:00 on 31 July 2027. */
export const MADE_BOARD = {
  id: "tal:dorf 1",
  name: "Dorfplatz",
  lat: 47,
  lon: 9.5,
  vehicles: ["bus"],
  from: "2027-07-31T08:00:00+02:00",
  departures: [...daily("Stadt", ["05:50", "08:12", "09:12", "19:50"]), ...daily("Pass", ["07:30", "16:30"])]
    .sort((a, b) => a.time.localeCompare(b.time))
    .slice(2),
  completeUntil: "2027-08-02T04:00:00+02:00",
  until: "2027-08-02T04:00:00+02:00",
  coverage: "covered",
  timetables: [{ id: "tal", name: "Talbus", kind: "published", validFrom: "2027-01-01", validUntil: "2027-12-31" }],
};
