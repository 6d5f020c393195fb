import { act, fireEvent, screen } from "@testing-library/react-native";
import { DeviceEventEmitter, KeyboardAvoidingView, Modal, StyleSheet, Text } from "react-native";
import { Snackbar } from "react-native-paper";
import { initialWindowMetrics } from "react-native-safe-area-context";
import { isOnlineAtom } from "@/atoms/offline/connection-atom";
import { shownSnackbarAtom } from "@/atoms/snackbar-atom";
import { renderScreen } from "@/test/render-screen";
import { Screen } from "../layout/screen";
import { WindowModal } from "../layout/window-modal";
import { PlacePicker } from "../places/search/place-picker";

const STATUS_BAR = 59;
const BANNER = 87;
initialWindowMetrics.insets.top = STATUS_BAR;

jest.useFakeTimers();

async function goOffline(store) {
  await act(async () => store.set(isOnlineAtom, false));
  fireEvent(screen.UNSAFE_getAllByProps({ role: "status" })[0], "layout", {
    nativeEvent: { layout: { height: BANNER } },
  });
}

test("a form makes room for the whole keyboard, also when the offline banner pushes it down", async () => {
  const { store } = await renderScreen(<Screen title="Form" />);
  const offset = () => screen.UNSAFE_getByType(KeyboardAvoidingView).props.keyboardVerticalOffset;
  expect(offset()).toBe(0);
  await goOffline(store);
  expect(offset()).toBe(BANNER);
});

test("the search stays clear of the status bar when offline, and turns with the phone", async () => {
  const { store } = await renderScreen(<PlacePicker label="Search" onPick={jest.fn()} onClose={jest.fn()} />);
  await screen.findByPlaceholderText("Search");
  const top = () => StyleSheet.flatten(screen.UNSAFE_getByType(KeyboardAvoidingView).props.style).paddingTop;
  expect(top()).toBe(STATUS_BAR);
  await goOffline(store);
  expect(top()).toBe(STATUS_BAR);
  expect(screen.UNSAFE_getByType(Modal).props.supportedOrientations).toContain("landscape");
});

test("on an iPhone, a modal waits for the one that it replaces, and for the one around it", async () => {
  await renderScreen(
    <WindowModal>
      <Text>Photo</Text>
      <WindowModal>
        <Text>Question</Text>
      </WindowModal>
    </WindowModal>,
  );
  expect(screen.queryByText("Photo")).toBeNull();
  await act(() => jest.advanceTimersByTimeAsync(500));
  await act(() => jest.advanceTimersByTimeAsync(500));
  expect(screen.queryByText("Question")).toBeNull();
  fireEvent(screen.getByText("Photo"), "show");
  expect(await screen.findByText("Question")).toBeTruthy();
});

test("a message shows above the keyboard", async () => {
  const { store } = await renderScreen(<></>);
  const bottom = () => StyleSheet.flatten(screen.UNSAFE_getByType(Snackbar).props.wrapperStyle).bottom;
  act(() => DeviceEventEmitter.emit("keyboardDidShow", { endCoordinates: { height: 336 } }));
  await act(async () => store.set(shownSnackbarAtom, { text: "Not saved" }));
  const lifted = bottom();
  act(() => DeviceEventEmitter.emit("keyboardDidHide"));
  expect(lifted - bottom()).toBe(336);
});
