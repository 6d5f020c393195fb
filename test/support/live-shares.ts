import { NO_FIX } from "@gratweg/core/live/live-view";

export const MADE_STATUS = {
  ...NO_FIX,
  state: "moving",
  fixAt: "2027-07-14T06:30:00.000Z",
  position: { lat: 47.161803, lon: 9.577215, accuracyM: 8 },
};
export const MADE_LINE = [
  { lat: 47.141421, lon: 9.57 },
  { lat: 47.173205, lon: 9.58 },
];

export async function shareByApi({ http }) {
  const link = (await http.post("/live").send({}).expect(200)).body;
  await http.put("/live").send({ key: link.key, status: MADE_STATUS, route: MADE_LINE }).expect(204);
  return link;
}

export async function liveRecords(hiker) {
  await shareByApi(hiker);
  return { secrets: [MADE_STATUS.position, ...MADE_LINE].map(({ lat }) => String(lat)), calls: {} };
}
