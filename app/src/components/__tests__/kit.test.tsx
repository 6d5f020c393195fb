import { getReadiness } from "@gratweg/core/contract/health";
import { Refusal } from "@gratweg/core/contract/refusal";
import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { Text } from "@/components/display/text";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { renderScreen } from "@/test/render-screen";
import { answering, TEST_NOW } from "@/test/test-services";
import { MomentField } from "../form/moment-field";
import { OfflineLabel } from "../status/offline-label";
import { QueryState } from "../status/query-state";

jest.mock("@react-native-community/datetimepicker", () => ({ DateTimePickerAndroid: { open: jest.fn() } }));

function Probe() {
  return <QueryState query={useApiQuery(getReadiness, {})}>{() => <Text>Arrived</Text>}</QueryState>;
}

jest.useFakeTimers();

test("a slow call shows a spinner, and after 10 s a retry that makes the call again", async () => {
  const answer = jest
    .fn()
    .mockReturnValueOnce(new Promise(() => {}))
    .mockReturnValue({ ok: true });
  await renderScreen(<Probe />, { api: answering([[getReadiness, answer]]) });

  await act(() => jest.advanceTimersByTimeAsync(9_900));
  expect(screen.getByLabelText("Loading")).toBeOnTheScreen();
  expect(screen.queryByText("Retry")).toBeNull();

  await act(() => jest.advanceTimersByTimeAsync(100));
  fireEvent.press(screen.getByText("Retry"));
  expect(await screen.findByText("Arrived")).toBeOnTheScreen();
});

test("a refusal shows the server's message", async () => {
  const refuse = () => Promise.reject(new Refusal(422, "some_code", "That lies outside the map."));
  await renderScreen(<Probe />, { api: answering([[getReadiness, refuse]]) });
  expect(await screen.findByText("That lies outside the map.")).toBeOnTheScreen();
});

test("the offline label gives the time, and the date only when the update was not today in the Alps", async () => {
  const label = (time) => <OfflineLabel query={{ dataUpdatedAt: Date.parse(time), error: new Error() }} />;
  await renderScreen(label("2027-07-31T00:10+02:00"));
  expect(screen.getByText("offline – last update 00:10")).toBeOnTheScreen();
  expect(screen.queryByText(/Jul/)).toBeNull();

  screen.rerender(label("2027-07-30T23:50+02:00"));
  expect(screen.getByText("30 Jul 2027")).toBeOnTheScreen();
});

test("Android's time dialog opens on the Alps' clock", async () => {
  const onChange = jest.fn();
  const field = () => <MomentField label="Start" mode="datetime" value={TEST_NOW} onChange={onChange} />;
  await renderScreen(<Text>Loaded as on an iPhone</Text>);
  const platform = jest.replaceProperty(Platform, "OS", "android");
  screen.rerender(field());
  fireEvent.press(screen.getByRole("button", { name: "08:00" }));
  platform.restore();

  const [dialog] = DateTimePickerAndroid.open.mock.lastCall;
  expect(dialog).toMatchObject({ mode: "time", is24Hour: true, timeZoneName: "Europe/Vienna" });
  dialog.onValueChange({}, new Date(0));
  expect(onChange).toHaveBeenCalledWith(new Date(0));
});
