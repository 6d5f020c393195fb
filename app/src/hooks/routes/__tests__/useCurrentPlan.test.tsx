import { MAX_WAYPOINTS, planRoute } from "@gratweg/core/contract/planning";
import { at, network, way } from "@gratweg/core/routing/__tests__/tiny-network";
import { act, waitFor } from "@testing-library/react-native";
import { shownSnackbarAtom } from "@/atoms/snackbar-atom";
import { renderScreen } from "@/test/render-screen";
import { answering } from "@/test/test-services";
import { useCurrentPlan } from "../useCurrentPlan";
import { useDraftEdits } from "../useDraftEdits";
import { useOpenPlanner } from "../useOpenPlanner";

const TRAIL = network([way("0,0 9000,0")]);
const km = (count) => at([count * 1000, 0]);

/** The planner's state, against a server whose every answer waits until the test lets it go. */
async function openPlanner() {
  const calls = [];
  const hold = (request) =>
    new Promise((resolve) => calls.push(() => act(async () => resolve(TRAIL.plan("0,0", request)))));
  const seen = jest.fn();
  function Probe() {
    seen({ ...useCurrentPlan(), ...useDraftEdits(), ...useOpenPlanner() });
    return null;
  }
  const { store } = await renderScreen(<Probe />, { api: answering([[planRoute, hold]]) });
  const planner = () => seen.mock.lastCall[0];
  const expectKm = (count) => waitFor(() => expect(planner().plan?.distanceM / 1000).toBeCloseTo(count, 1));
  return { store, calls, planner, expectKm, edit: (name, ...values) => act(async () => planner()[name](...values)) };
}

test("a late answer never replaces a newer one", async () => {
  const { calls, planner, edit, expectKm } = await openPlanner();
  await edit("withWaypoints", [km(0), km(1)]);
  await calls[0]();
  await expectKm(1);
  await edit("move", 1, km(2));
  await edit("move", 1, km(3));
  expect(planner().isPending).toBe(true);
  await expectKm(1);

  await calls[2]();
  await expectKm(3);
  await calls[1]();
  await edit("setOptions", { breaksMin: 15 });

  await expectKm(3);
  expect(planner().isPending).toBe(false);
  expect(calls).toHaveLength(3);
});

test("a track keeps its line through a new start time, and gets it back on undo", async () => {
  const { calls, planner, edit, expectKm } = await openPlanner();
  const track = TRAIL.plan("0,0 4000,0");
  await edit("withPlan", track, { name: "From a file", isTrack: true });
  await edit("setOptions", { startAt: "2027-08-01T06:00:00Z" });
  expect(planner().plan.geometry).toBe(track.geometry);
  expect(planner().plan.options.startAt).toBe("2027-08-01T06:00:00Z");
  expect(calls).toHaveLength(0);

  await edit("move", 1, km(5));
  await calls[0]();
  await expectKm(5);
  await edit("undo");
  expect(planner().plan.geometry).toBe(track.geometry);
  expect(calls).toHaveLength(1);
});

test("a saved route is checked again for another date", async () => {
  const { calls, edit, expectKm } = await openPlanner();
  await edit("withPlan", TRAIL.plan("0,0 4000,0"), { name: "Saved", routeId: "1" });
  expect(calls).toHaveLength(0);
  await edit("setOptions", { startAt: "2027-12-01T06:00:00Z" });
  await expectKm(4);
  expect(calls).toHaveLength(1);
});

test("consent to a ferrata or a harder grade ends with the route", async () => {
  const { planner, edit } = await openPlanner();
  await edit("add", km(0));
  await edit("applyFix", { gradeLimit: "T5", allowFerrata: true, profile: "run" });
  await edit("discard");
  expect(planner()).toMatchObject({ gradeLimit: "T3", draft: { profile: "run", options: { allowFerrata: false } } });
});

test("a waypoint beyond the limit is refused, and says so", async () => {
  const { store, planner, edit } = await openPlanner();
  await edit(
    "withWaypoints",
    Array.from({ length: MAX_WAYPOINTS }, (_, index) => km(index / 20)),
  );
  await edit("add", km(8));
  expect(planner().draft.waypoints).toHaveLength(MAX_WAYPOINTS);
  expect(store.get(shownSnackbarAtom).text).toBe("A route takes at most 100 waypoints.");
});
