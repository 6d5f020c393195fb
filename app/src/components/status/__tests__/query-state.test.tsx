import { getReadiness } from "@gratweg/core/contract/health";
import { Refusal } from "@gratweg/core/contract/refusal";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { Text } from "@/components/display/text";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { renderScreen } from "@/test/render-screen";
import { answering } from "@/test/test-services";
import { QueryState } from "../query-state";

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
