import { findLiftsNear } from "@gratweg/core/contract/lifts";
import { offsetPoint } from "@gratweg/core/geo/plane";
import { liftsNear } from "@gratweg/core/lifts/lifts-near";
import { range } from "d3-array";
import { coveredM } from "@/services/guidance/covered-distance";
import { startTestStore } from "@/test/start-test-store";
import { answering, TEST_NOW } from "@/test/test-services";
import { beginTour } from "../tour-actions";
import { tourSessionAtom } from "../tour-atom";

const at = (northM) => ({ ...offsetPoint({ lat: 47.0043, lon: 9.5043 }, 0, northM), ele: 1000 });
const LIFT = { id: "w1", line: [at(300), at(1300)], carriesBikes: null };

/** Records 300 m on foot, 1,000 m under the cable at the given speed, and 300 m on foot. */
async function recordUnderCable(metresPerSecond) {
  const api = answering([[findLiftsNear, ({ course, profile }) => ({ items: liftsNear([LIFT], course, profile) })]]);
  const { store, services } = await startTestStore({ api });
  await beginTour(store, "hike", null);
  const [deliver] = services.tracking.deliverTo.mock.lastCall;
  let time = TEST_NOW.getTime();
  for (const northM of range(0, 1601, 10)) {
    time += 10_000 / (northM > 300 && northM <= 1300 ? metresPerSecond : 1);
    await deliver([{ ...at(northM), time, accuracyM: 3 }]);
  }
  await new Promise((resolve) => setTimeout(resolve));
  const asked = api.call.mock.calls.flatMap(([endpoint, input]) => (endpoint === findLiftsNear ? input.course : []));
  const session = store.get(tourSessionAtom);
  const distanceM = coveredM(session.view.tour.state);
  await session.end();
  return { distanceM, asked };
}

test("a ride that was not planned comes off the live distance, and the server learns only squares", async () => {
  const { distanceM, asked } = await recordUnderCable(4);
  expect(distanceM).toBeCloseTo(600, -2);
  expect(asked).toEqual([47, 47.01, 47.02].map((lat) => ({ lat, lon: 9.5 })));
});

test("a walk under the cable counts", async () => {
  expect((await recordUnderCable(0.8)).distanceM).toBeCloseTo(1600, -2);
});
