import { getBoard, listNearbyStops } from "@gratweg/core/contract/transit";
import { MADE_BOARD } from "@gratweg/test/support/made-board";
import { registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";
import { createWidget } from "expo-widgets";
import { AppRegistry, PixelRatio } from "react-native";
import { AndroidWidget } from "react-native-android-widget/src/AndroidWidget";
import { eraseEverything } from "@/atoms/account/erase";
import { widgetAtom } from "@/atoms/widget-atom";
import { startWidgetRuntime } from "@/test/ios-widget-runtime";
import { startTestStore } from "@/test/start-test-store";
import { answering, TEST_NOW, testServices } from "@/test/test-services";
import { deviceWidget as android } from "../device-widget.android";
import { deviceWidget as ios } from "../device-widget.ios";
import { openWidget, WidgetKeeper } from "../widget-keeper";

jest.mock("react-native-android-widget", () => jest.requireActual("react-native-android-widget/src"));
jest.mock("react-native-android-widget/src/AndroidWidget", () => ({
  AndroidWidget: {
    drawWidgetById: jest.fn(),
    getWidgetInfo: async (widgetName) => [{ widgetName, widgetId: 7, width: 320, height: 160 }],
  },
}));
jest.mock("expo-widgets", () => ({ createWidget: jest.fn(() => ({ updateTimeline: jest.fn() })) }));
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-background-task", () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));

const WISH = { point: { lat: 47.001, lon: 9.5 }, language: "en", units: "metric" };
const STOP_LINK = "gratweg://app/stops/tal%3Adorf%201";
const on = (time) => new Date(`2027-${time}:00+02:00`);
const settle = () => new Promise((resolve) => setTimeout(resolve));
const serving = (board) =>
  answering([
    [listNearbyStops, () => ({ items: [{ id: "lift", departures: [] }, board] })],
    [getBoard, ({ id }) => id === board.id && board],
  ]);

const nodesOf = (node) => (node ? [node, ...[node.children ?? node.props.children].flat().flatMap(nodesOf)] : []);
const textsOf = (tree) => nodesOf(tree).flatMap(({ props }) => props.text || []);

async function turnedOn(host, board = MADE_BOARD) {
  const services = testServices({ api: serving(board) });
  await new WidgetKeeper(services, host).follow(WISH, null);
  return services;
}

describe("on Android", () => {
  const register = jest.spyOn(AppRegistry, "registerHeadlessTask").mockImplementation(() => {});
  jest.spyOn(PixelRatio, "getFontScale").mockReturnValue(1);
  const drawn = () => AndroidWidget.drawWidgetById.mock.lastCall[0];

  async function wakeOffline({ storage }, time) {
    new WidgetKeeper(testServices({ storage, clock: { now: () => on(time) } }), android);
    await register.mock.lastCall[1]()({ widgetAction: "WIDGET_UPDATE", widgetName: "Departures", widgetId: 7 });
    return textsOf(drawn().light).join("|");
  }

  test("it draws the next and last departures in words that stay true, and opens the stop", async () => {
    await turnedOn(android);
    const { light, dark } = drawn();
    expect(textsOf(light).join("|").replace(/\s/g, " ")).toBe(
      "Dorfplatz|Updated 08:00 · 111 m|↻|41|Stadt|Then 09:12 · Last 19:50|08:12|12 min from 08:00|" +
        "41|Pass|Last departure|16:30|8 h 30 min from 08:00",
    );
    expect(light.props).toMatchObject({ clickAction: "OPEN_URI", clickActionData: { uri: STOP_LINK } });
    expect(dark.props.backgroundColor).not.toBe(light.props.backgroundColor);
  });

  test("woken with no screen and no connection, it moves on and says how old it is", async () => {
    const device = await turnedOn(android);
    expect(await wakeOffline(device, "07-31T23:30")).toContain("Stadt|First departure|05:50|Sun 1 Aug");
    expect(await wakeOffline(device, "08-01T09:00")).toMatch(/Updated Sat 31 Jul 08:00.*09:12/);
    expect(await wakeOffline(device, "08-02T09:00")).toMatch(/out of date[^|]*$/);
  });

  test("offline in another valley, it takes a saved route's stop there", async () => {
    const { storage } = await turnedOn(android);
    const board = { ...MADE_BOARD, id: "alp", name: "Alp", lat: 47.2 };
    const spares = async () => [{ board, fetchedAt: TEST_NOW.getTime() }];
    await new WidgetKeeper(testServices({ storage }), android).follow(WISH, { lat: 47.19, lon: 9.5 }, spares);
    expect(textsOf(drawn().light)[0]).toBe("Alp");
  });

  test("it asks the server nothing until it is turned on, and is emptied with all other data", async () => {
    const services = testServices({ widget: android, api: serving(MADE_BOARD) });
    openWidget(services);
    const { store, stop } = await startTestStore(services);
    await settle();
    expect(drawn().light.props.clickActionData).toEqual({ uri: "gratweg://app/widget" });
    expect(services.api.call.mock.calls.map(([endpoint]) => endpoint)).not.toContain(listNearbyStops);

    store.set(widgetAtom, { point: WISH.point });
    await settle();
    expect(textsOf(drawn().light)).toContain("Dorfplatz");

    await eraseEverything(store);
    stop();
    await startTestStore(services);
    await settle();
    expect(textsOf(drawn().light)).toEqual(["Departures", "↻", "Tap to show your nearest stop."]);
    expect(await services.storage.read("widget")).not.toContain("47");
  });
});

describe("on iOS", () => {
  const timeline = () => createWidget.mock.results[0].value.updateTimeline.mock.lastCall[0];
  const entryAt = (time) => timeline().findLast(({ date }) => date <= on(time)).props;
  let render;
  beforeAll(() => void (render = startWidgetRuntime(createWidget.mock.calls[0][1])));

  test.each(["systemSmall", "systemMedium", "systemLarge"])(
    "%s runs through the night by itself",
    async (widgetFamily) => {
      await turnedOn(ios);
      const at = (time) => render(entryAt(time), { widgetFamily, colorScheme: "dark" });
      const morning = at("07-31T08:05");
      expect(textsOf(morning)).toEqual(expect.arrayContaining(["Dorfplatz", "08:12", "Then 09:12 · Last 19:50"]));
      expect(nodesOf(morning).find(({ props }) => props.dateStyle).props.date).toBe(on("07-31T08:12").getTime());
      expect(morning.props.modifiers).toContainEqual({ $type: "widgetURL", url: STOP_LINK });
      expect(textsOf(at("07-31T08:12"))).toContain("now");
      expect(textsOf(at("07-31T23:30"))).toEqual(expect.arrayContaining(["tomorrow", "05:50"]));
      expect(textsOf(at("08-01T00:30"))).toEqual(expect.arrayContaining(["today", "05:50"]));
      expect(textsOf(at("09-01T08:00")).join()).toContain("out of date");
      expect(textsOf(render({}, { widgetFamily }))).toEqual(["Gratweg"]);
    },
  );

  test("a busy stop's timeline is short, fits a property list, and ends by saying so", async () => {
    const departures = Array.from({ length: 600 }, (_, index) => {
      return { ...MADE_BOARD.departures[0], time: new Date(TEST_NOW.getTime() + index * 180_000).toISOString() };
    });
    await turnedOn(ios, { ...MADE_BOARD, departures });
    expect(timeline()).toHaveLength(151);
    expect(JSON.stringify(timeline(), (_, value) => value ?? null)).not.toContain("null");
    expect(timeline().at(-1).props).toMatchObject({ rows: [], message: expect.stringContaining("out of date") });
  });

  test("the system's background task renews the board", async () => {
    const services = await turnedOn(ios);
    new WidgetKeeper({ ...services, clock: { now: () => on("07-31T12:00") } }, ios);
    const [name, task] = defineTask.mock.lastCall;
    expect(await task()).toBe(1);
    expect(registerTaskAsync).toHaveBeenLastCalledWith(name, { minimumInterval: 60 });
    expect(timeline()[0].props.footer).toContain("Updated 12:00");
  });
});
