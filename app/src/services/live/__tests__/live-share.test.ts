import { reportLive, startLiveShare, stopLiveShare } from "@gratweg/core/contract/live";
import { notFound } from "@gratweg/core/contract/refusal";
import { offsetPoint } from "@gratweg/core/geo/plane";
import { answering, memoryStorage, TEST_NOW, testServices } from "@/test/test-services";
import { TourSession } from "../../guidance/tour-session";
import { REPORT_EVERY_MS, shareLive } from "../live-share";

beforeEach(() => jest.useFakeTimers({ now: TEST_NOW }));
afterEach(() => jest.useRealTimers());

const online = (report = () => {}) =>
  answering([
    [startLiveShare, () => ({ token: "seen", key: "kept", expiresAt: "2027-08-01T06:00:00Z" })],
    [reportLive, report],
    [stopLiveShare, () => {}],
  ]);

/** The app's process as the system starts it, with no screen and no account loaded. */
async function launch(api, storage = memoryStorage()) {
  jest.useFakeTimers({ now: Date.now() });
  const services = testServices({ api, storage, clock: { now: () => new Date() } });
  const session = new TourSession(services);
  const share = shareLive(session, services);
  await session.wake();
  await jest.advanceTimersByTimeAsync(0);
  /** North at 2 m/s, with no timer running. */
  async function walk(seconds) {
    for (let step = 0; step < seconds / 2; step++) {
      jest.setSystemTime(Date.now() + 2000);
      const point = offsetPoint({ lat: 47, lon: 9.5 }, 0, (Date.now() - TEST_NOW) / 500);
      await services.tracking.deliverTo.mock.lastCall[0]([{ ...point, time: Date.now(), ele: null, accuracyM: 4 }]);
      await jest.advanceTimersByTimeAsync(0);
    }
  }
  const sent = (endpoint) => api.call.mock.calls.flatMap(([called, input]) => (called === endpoint ? input : []));
  return { session, share, storage, walk, sent };
}

async function sharing(api = online()) {
  const app = await launch(api);
  await app.session.start({ id: "tour", sport: "hike", route: null });
  await app.walk(20);
  expect(api.call).not.toHaveBeenCalled();
  await app.share.start();
  return app;
}

test("it reports every ten seconds, goes on after a restart, and ends with the tour", async () => {
  const before = await sharing();
  await before.walk(60);
  expect(before.share.view.link.url).toBe("https://gratweg.test/app/live/seen");
  expect(before.sent(reportLive).map(({ status }) => status.state)).toEqual(Array(7).fill("hidden"));

  const { session, share, storage, walk, sent } = await launch(online(), before.storage);
  await walk(60);
  expect(sent(reportLive).at(-1)).toEqual({ key: "kept", status: expect.objectContaining({ state: "moving" }) });
  await session.pause();
  await jest.advanceTimersByTimeAsync(REPORT_EVERY_MS);
  expect(sent(reportLive).at(-1).status.state).toBe("paused");

  await session.end();
  await jest.advanceTimersByTimeAsync(0);
  expect(sent(stopLiveShare)).toEqual([{ key: "kept" }]);
  expect([share.view.link, await storage.keys("live")]).toEqual([null, []]);
});

test("a stop without a connection sends no further position, and reaches the server later", async () => {
  const { storage } = await sharing();
  const offline = await launch(answering(), storage);
  expect(offline.share.view.isBehind).toBe(true);
  await offline.share.stop();
  expect(offline.share.view).toEqual({ link: null, isBehind: false, isStopping: true });

  const { share, walk, sent } = await launch(online(), storage);
  await walk(30);
  expect([sent(reportLive), sent(stopLiveShare), share.view.isStopping]).toEqual([[], [{ key: "kept" }], false]);
});

test("a link that the server has ended is dropped", async () => {
  const { share, walk, sent } = await sharing(online(() => Promise.reject(notFound("live link"))));
  await walk(30);
  expect([share.view.link, sent(reportLive).length]).toEqual([null, 1]);
});
