import { routeOptionsSchema } from "@gratweg/core/contract/planning";
import { offsetPoint } from "@gratweg/core/geo/plane";
import { DEFAULT_PACE } from "@gratweg/core/pace/pace";
import { planAlong } from "@gratweg/core/saved-routes/plan-along";
import { simulateWalk } from "@gratweg/dev/simulator/walk";
import * as Audio from "expo-audio";
import * as Location from "expo-location";
import * as ExpoSpeech from "expo-speech";
import { defineTask } from "expo-task-manager";
import { eraseEverything } from "@/atoms/account/erase";
import { accountAtom } from "@/atoms/account/session-atom";
import { endSession } from "@/atoms/account/sign-in";
import { beginTour } from "@/atoms/guidance/tour-actions";
import { tourViewAtom } from "@/atoms/guidance/tour-atom";
import { outboxAtom } from "@/atoms/offline/outbox-atom";
import { startTestStore } from "@/test/start-test-store";
import { TEST_NOW, testServices } from "@/test/test-services";
import { deviceSpeech } from "../speech";
import { TourSession } from "../tour-session";
import { deviceTracking } from "../tracking";

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-speech", () => ({ speak: jest.fn(), stop: jest.fn() }));
jest.mock("expo-audio", () => ({ setAudioModeAsync: jest.fn(), setIsAudioActiveAsync: jest.fn() }));
jest.mock("expo-location", () => ({
  ...jest.requireActual("expo-location"),
  hasServicesEnabledAsync: jest.fn(async () => true),
  getForegroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
  requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
  hasStartedLocationUpdatesAsync: jest.fn(async () => true),
  startLocationUpdatesAsync: jest.fn(async () => {}),
  stopLocationUpdatesAsync: jest.fn(async () => {}),
}));

const at = (eastM, northM) => ({ ...offsetPoint({ lat: 47, lon: 9.5 }, eastM, northM), ele: 1000 });
const planOf = (...line) =>
  planAlong(line, { profile: "hike", options: routeOptionsSchema.parse({}), pace: DEFAULT_PACE });
const plan = planOf(at(0, 0), at(0, 500), at(-300, 500));
const choices = [{ fromIdx: 1, toIdx: 1, turn: "left", fork: null, angleDeg: -90, branchesDeg: [0] }];
const route = { name: "Tour", plan, guide: { choices, landmarks: [], knowsAllJunctions: true } };
const fixes = simulateWalk(plan, { seed: 1, startAt: TEST_NOW, everyS: 2, errorM: 3, heart: null }).slice(1);

const settle = () => new Promise((resolve) => setTimeout(resolve));
const spoken = () => ExpoSpeech.speak.mock.calls.map(([text]) => text);

/** The app's process as the system starts it, with no screen. */
function launch(overrides) {
  const services = testServices({ tracking: deviceTracking, speech: deviceSpeech, ...overrides });
  const session = new TourSession(services);
  const [, task] = defineTask.mock.lastCall;
  async function deliver(batch) {
    const locations = batch.map(({ lat, lon, ele, accuracyM, time }) => {
      return { timestamp: time, coords: { latitude: lat, longitude: lon, altitude: ele, accuracy: accuracyM } };
    });
    await task({ data: { locations }, error: null });
  }
  async function walk(some) {
    for (const fix of some) await deliver([fix]);
    await settle();
  }
  return { ...services, session, deliver, walk };
}

async function setOut() {
  const phone = launch();
  await phone.session.start({ id: "tour", sport: "hike", route });
  return phone;
}

beforeEach(async () => {
  deviceSpeech.stop();
  await settle();
  jest.clearAllMocks();
});

test("a process that is started for a fix alone carries on exactly, in the user's language and units", async () => {
  const first = await setOut();
  await first.session.setVoice({ language: "de", units: "imperial", isMuted: false });
  await first.walk(fixes.slice(0, 100));
  ExpoSpeech.speak.mockClear();
  const second = launch({ storage: first.storage });
  await second.walk(fixes.slice(100));
  expect(spoken()).toEqual([expect.stringMatching(/^Noch 1\d0 Fuß, dann links abbiegen\.$/), "Du bist am Ziel."]);
  expect(ExpoSpeech.speak.mock.lastCall[1].language).toBe("de-DE");
  expect(second.haptics.play).toHaveBeenCalledTimes(2);

  const unbroken = await setOut();
  await unbroken.walk(fixes);
  expect(second.session.view.tour.track).toEqual(unbroken.session.view.tour.track);
});

test("an iPhone's audio is held for a locked screen while it speaks, and let go after", async () => {
  await (await setOut()).walk(fixes.slice(0, 2));
  expect(Audio.setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ playsInSilentMode: true, shouldPlayInBackground: true }),
  );
  const isHeldAfterEach = [];
  for (const [, { onDone }] of ExpoSpeech.speak.mock.calls) {
    onDone();
    await settle();
    isHeldAfterEach.push(Audio.setIsAudioActiveAsync.mock.lastCall[0]);
  }
  expect(isHeldAfterEach).toEqual([true, false]);
});

test("a turn that a late batch of fixes has passed is not spoken", async () => {
  await (await setOut()).deliver(fixes.slice(0, 250));
  await settle();
  expect(spoken()).toEqual(["Head west."]);
});

test.each([
  ["switchedOff", () => Location.hasServicesEnabledAsync.mockResolvedValueOnce(false)],
  ["refused", () => Location.getForegroundPermissionsAsync.mockResolvedValueOnce({ granted: false })],
  [
    "coarse",
    () => Location.getForegroundPermissionsAsync.mockResolvedValueOnce({ granted: true, ios: { accuracy: "reduced" } }),
  ],
])("it names what is missing (%s), and starts once that is mended", async (fault, cause) => {
  cause();
  const { session } = await setOut();
  expect(session.view.trackingFault).toBe(fault);
  await session.wake();
  expect(session.view.trackingFault).toBeNull();
  expect(Location.startLocationUpdatesAsync.mock.calls).toMatchObject([
    [
      defineTask.mock.lastCall[0],
      { pausesUpdatesAutomatically: false, foregroundService: { notificationTitle: "Gratweg is recording your tour" } },
    ],
  ]);
});

test("a full storage is shown, and loses nothing once there is room again", async () => {
  const phone = await setOut();
  const { append, write } = phone.storage;
  phone.storage.append = phone.storage.write = () => Promise.reject(new Error("full"));
  await phone.walk(fixes.slice(0, 150));
  expect(phone.session.view.cannotStore).toBe(true);
  Object.assign(phone.storage, { append, write });
  await phone.walk(fixes.slice(150, 152));

  const { session } = launch({ storage: phone.storage });
  await session.wake();
  expect(session.view.tour.track).toEqual(phone.session.view.tour.track);
  expect(phone.session.view.cannotStore).toBe(false);
});

test("switching the route keeps the recording", async () => {
  const phone = await setOut();
  await phone.walk(fixes.slice(0, 100));
  await phone.session.switchRoute({ name: null, plan: planOf(at(0, 250), at(0, 450)), guide: null });
  await phone.walk(fixes.slice(100, 190));
  expect(spoken().at(-1)).toBe("You have arrived.");
  expect(phone.session.view.tour.track[0].time).toBe(fixes[0].time);
});

describe("with a tour under way", () => {
  const account = { userId: "anna", email: "anna@example.org" };
  async function underWay() {
    const app = await startTestStore();
    app.store.set(accountAtom, account);
    await beginTour(app.store, "hike", route);
    await app.services.tracking.deliverTo.mock.lastCall[0](fixes.slice(0, 100));
    app.services.tracking.stop.mockClear();
    return app;
  }

  test("signing out keeps the recording for its own account alone", async () => {
    const { store } = await underWay();
    await endSession(store);
    expect([store.get(tourViewAtom).tour, store.get(outboxAtom)]).toEqual([null, []]);
    store.set(accountAtom, account);
    expect(store.get(outboxAtom)).toMatchObject([{ kind: "recording", input: { name: "Tour" } }]);
  });

  test("deleting everything stops it and leaves nothing", async () => {
    const { store, services } = await underWay();
    await eraseEverything(store);
    await settle();
    expect(services.tracking.stop).toHaveBeenCalled();
    expect(await services.storage.keys("tour/")).toEqual([]);
  });
});
