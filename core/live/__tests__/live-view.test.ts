import { expect, test } from "vitest";
import { liveRouteSchema, liveStatusSchema } from "../../contract/live";
import { routeOptionsSchema } from "../../contract/planning";
import { planeDistanceM } from "../../geo/plane";
import { walk } from "../../guidance/__tests__/tiny-courses";
import { buildCourse } from "../../guidance/course/course";
import { advance, SETTING_OUT } from "../../guidance/under-way";
import { DEFAULT_PACE } from "../../pace/pace";
import { at, line } from "../../routing/__tests__/tiny-network";
import { planAlong } from "../../saved-routes/plan-along";
import { liveViewOf, NO_FIX } from "../live-view";

const HOME = at([0, 0]);
const LOOP = "0,0 1000,0 1000,600 0,600";

function planOf(points) {
  const corners = line(points);
  const steps = corners.slice(1).flatMap(([x, y], index) => {
    const [fromX, fromY] = corners[index];
    const length = Math.ceil(Math.hypot(x - fromX, y - fromY) / 20);
    return Array.from({ length }, (_, step) => [
      fromX + ((x - fromX) * step) / length,
      fromY + ((y - fromY) * step) / length,
    ]);
  });
  const geometry = [...steps, corners.at(-1)].map((point) => ({ ...at(point), ele: 1000 }));
  return planAlong(geometry, { profile: "hike", options: routeOptionsSchema.parse({}), pace: DEFAULT_PACE });
}

/** The tour after each fix. */
function toursAlong(plan, fixes = walk(plan, { everyS: 8 })) {
  const course = buildCourse({ plan, guide: null });
  const track = [];
  let state = SETTING_OUT;
  return fixes.map((position) => {
    state = advance(course, state, position);
    track.push(...state.settled);
    const walked = [...track, ...(state.recorder.stay?.points ?? [])];
    return { walked, position, course, guidance: state.guidance, isPaused: false, effort: null };
  });
}

const pointsIn = ({ status, route }) => [...route, ...(status.position ? [status.position] : [])];
const nearestM = (views, point) =>
  views.flatMap(pointsIn).reduce((least, each) => Math.min(least, planeDistanceM(each, point)), Infinity);

test.each([
  ["one way", "0,0 1500,0"],
  ["a round trip", `${LOOP} 0,0`],
  ["past the start again", `${LOOP} 0,-600`],
])("%s: nothing within 200 m of the start is told", (_, points) => {
  const views = toursAlong(planOf(points)).map(liveViewOf);
  expect(nearestM(views, HOME)).toBeGreaterThan(200);
  expect(nearestM(views, HOME)).toBeLessThan(240);
  const hidden = views.filter(({ status }) => !status.position);
  expect(hidden.length).toBeGreaterThan(15);
  const bare = { ...NO_FIX, state: expect.stringMatching(/^(hidden|arrived)$/), fixAt: expect.any(String) };
  for (const { status } of hidden) expect(status).toEqual(bare);
  expect(views.at(-1).route.filter(({ resumes }) => resumes)).toHaveLength(points.endsWith("-600") ? 1 : 0);
  for (const { status } of views) liveStatusSchema.parse(status);
});

test.each(["0,0 1500,0", `${LOOP} 0,0`])("the arrival is told, in the hidden part and in a pause too: %s", (points) => {
  const tours = toursAlong(planOf(points));
  expect(liveViewOf(tours.at(-12)).status.state).not.toBe("arrived");
  for (const isPaused of [false, true]) expect(liveViewOf({ ...tours.at(-1), isPaused }).status.state).toBe("arrived");
});

test("whoever walks on from the goal is under way again", () => {
  const tours = toursAlong(planOf("0,0 1500,0"), walk(planOf("0,0 1500,0 1500,600"), { everyS: 8 }));
  const states = tours.map((tour) => liveViewOf(tour).status.state);
  expect(states.filter((state, index) => state !== states[index - 1])).toEqual([
    "hidden",
    "moving",
    "arrived",
    "moving",
  ]);
});

test("a round trip's figures are the same whatever lies in its hidden end", () => {
  const [direct, winding] = ["0,0", "0,100 150,100 150,0 0,0"].map((end) => planOf(`${LOOP} ${end}`));
  const fixes = walk(direct, { everyS: 8 }).slice(0, 80);
  const [one, other] = [direct, winding].map((plan) => liveViewOf(toursAlong(plan, fixes).at(-1)));
  expect(other).toEqual(one);
  expect(Math.abs(one.status.remaining.distanceM - (2980 - fixes.at(-1).alongM))).toBeLessThan(30);
});

test("a receiver that wakes up where it was last used gives neither place away", () => {
  const fixes = walk(planOf("500,0 1500,0"), { everyS: 8 });
  const stale = { ...fixes[0], ...at([-3000, 0]), time: fixes[0].time - 600_000 };
  const views = toursAlong(planOf("0,0 1500,0"), [stale, ...fixes]).map(liveViewOf);
  expect(nearestM(views, fixes[0])).toBeGreaterThan(200);
  expect(views.at(-1).status.position).not.toBeNull();
});

test("a segment that touches the hidden part is not named, and a pause has no arrival", () => {
  const tour = toursAlong(planOf("0,0 1500,0"))[80];
  const told = (fromM) => {
    const segment = { fromJunction: at([fromM, 0]), toJunction: at([1500, 0]) };
    return liveViewOf({ ...tour, effort: { segment, fromM, climbEfficiency: 3.1 } }).status;
  };
  expect(told(150)).toMatchObject({ segment: null, climbEfficiency: null });
  expect(told(400)).toMatchObject({ segment: { fromJunction: at([400, 0]) }, climbEfficiency: 3.1 });
  expect(liveViewOf({ ...tour, isPaused: true }).status).toMatchObject({ state: "paused", remaining: null });
});

test("a route of 150 km fits the server's limit and keeps its end", () => {
  const { route } = liveViewOf(toursAlong(planOf("0,0 0,150000"), walk(planOf("0,0 0,500"), { everyS: 8 })).at(-1));
  expect(liveRouteSchema.safeParse(route).success).toBe(true);
  expect(planeDistanceM(route.at(-1), at([0, 150_000]))).toBeLessThan(2);
});

test("a round trip's planned start stays hidden when the recording began further on", () => {
  const plan = planOf(`${LOOP} 0,0`);
  const fixes = walk(plan, { everyS: 8 });
  const begun = fixes.slice(fixes.findIndex((fix) => planeDistanceM(fix, HOME) > 600));
  expect(nearestM(toursAlong(plan, begun).map(liveViewOf), HOME)).toBeGreaterThan(200);
});
