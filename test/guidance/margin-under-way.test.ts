import { distancesAlong } from "@gratweg/core/geo/line";
import { at, tour } from "@gratweg/core/tour-check/__tests__/made-tours";
import { simulateWalk } from "@gratweg/dev/simulator/walk";
import { afterEach, expect, test } from "vitest";
import { isNearlyDone } from "@/services/guidance/live-tour";
import { rejoinRoute } from "@/services/guidance/rejoin-route";
import { TourSession } from "@/services/guidance/tour-session";
import { followRetreat } from "@/services/tour-check/follow-retreat";
import { liveTurnBack, rememberDeadlines } from "@/services/tour-check/live-turn-back";
import { watchMargin } from "@/services/tour-check/watch-margin";

const HOME = [0, 0, 0];
/** Four hours. */
const LOOP = tour(HOME, [4500, 0, 0], [4500, 4500, 0], [0, 4500, 0], HOME);
const CROSSING = tour(HOME, [4500, 0, 0], [18000, 0, 0]);
const TURN = [1500, 0, 0];
const nothing = async () => null;
let session;
afterEach(() => session.end());

async function setOut(plan, times) {
  const heard = [];
  let [now, deliver] = [at("14:00"), undefined];
  const services = {
    clock: { now: () => now },
    haptics: { play: nothing },
    speech: { say: (text) => heard.push(text), stop: nothing },
    storage: new Proxy({ keys: async () => [], readLog: async () => [] }, { get: (own, key) => own[key] ?? nothing }),
    tracking: { deliverTo: (take) => (deliver = take), askPermission: nothing, start: nothing, stop: nothing },
  };
  session = new TourSession(services);
  for (const accompany of [rejoinRoute, followRetreat, watchMargin]) accompany(session, services);
  const route = { plan, guide: null, name: "Tour" };
  await session.start({ id: "tour", sport: "hike", route });
  const atM = distancesAlong(plan.geometry).at(-1);
  const deadlines = Object.entries(times).map(([kind, clock]) => ({ kind, atM, by: +at(clock), time: +at(clock) }));
  await rememberDeadlines(session, route, { deadlines, uncounted: [] });

  async function walk(...corners) {
    for (const fix of simulateWalk(tour(...corners), { seed: 1, startAt: now, everyS: 3, errorM: 3 }).slice(1)) {
      now = new Date(fix.time);
      await deliver([fix]);
    }
  }
  const escape = (way, rejoins) => {
    const left = { route, alongM: session.view.tour.state.guidance.alongM };
    return session.switchRoute({ plan: way, guide: null, name: null, escape: { left, rejoins } });
  };
  return { heard, walk, escape, live: () => liveTurnBack(session.view.tour, now) };
}

test("a loop that is retraced as advised is guided home, with the margin of that way", async () => {
  const { heard, walk, live } = await setOut(LOOP, { dusk: "16:00" });
  await walk(HOME, TURN);
  expect(live().turn.late.kind).toBe("turnEarly");
  await walk(TURN, [1000, 0, 0]);
  expect(live().turn.marginMin).toBeCloseTo(80, -0.6);
  await walk([1000, 0, 0], HOME);
  expect(heard.join()).toMatch(/Guidance now follows the way back.*arrived/);
});

test("going on after all brings the loop back, with its margin", async () => {
  const { walk, live } = await setOut(LOOP, { dusk: "16:00" });
  await walk(HOME, TURN, [1300, 0, 0], [1800, 0, 0]);
  expect(session.view.tour.course.plan).toBe(LOOP);
  expect(live().turn.marginMin).toBeCloseTo(-125, -1);
});

test("with time to spare, turning round on a loop stays the wrong way", async () => {
  const { walk } = await setOut(LOOP, { dusk: "21:00" });
  await walk(HOME, TURN, [1000, 0, 0]);
  expect(session.view.tour.state.guidance.status).toBe("wrongWay");
});

test("the way back to the start of a crossing counts nothing of its far end", async () => {
  const { walk, live } = await setOut(CROSSING, { hut: "16:00", dusk: "21:00" });
  await walk(HOME, TURN, [1000, 0, 0]);
  expect(live()).toMatchObject({ turn: { deadline: { kind: "dusk" } }, uncounted: ["connection"] });
});

test("a tour that ends back at the start of a crossing is not done", async () => {
  const { walk } = await setOut(CROSSING, { hut: "16:00", dusk: "21:00" });
  await walk(HOME, TURN, HOME);
  expect(session.view.tour.state.guidance.status).toBe("arrived");
  expect(isNearlyDone(session.view.tour)).toBe(false);
});

test("on a way back to the route, the margin counts that way and the rest of the route", async () => {
  const { walk, escape, live } = await setOut(LOOP, { dusk: "19:00" });
  await walk(HOME, TURN, [1500, -750, 0]);
  await escape(tour([1500, -750, 0], TURN), true);
  expect(live().turn.marginMin).toBeCloseTo(40, -0.8);
  await walk([1500, -750, 0], TURN, [1800, 0, 0]);
  expect(live().turn.marginMin).toBeCloseTo(40, -0.8);
});

test("a late escape is told its margin, and neither to turn back nor to choose another time", async () => {
  const { heard, escape, live } = await setOut(LOOP, { dusk: "21:00" });
  await session.setVoice({ language: "de", units: "metric", isMuted: false });
  await escape(tour(HOME, [0, -4500, 0]), false);
  const deadlines = [{ kind: "dusk", atM: 4400, by: +at("14:30"), time: +at("14:30") }];
  await rememberDeadlines(session, session.view.tour.head.route, { deadlines, uncounted: [] });
  expect(live().turn).toMatchObject({ urgency: "gone", late: null, leave: null });
  expect(heard.at(-1)).toMatch(/^Deine Reserve ist aufgebraucht.*zu spät\.$/);
});
