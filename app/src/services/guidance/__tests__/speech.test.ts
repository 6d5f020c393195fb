import { reloadAppAsync } from "expo";
import { speak, stop } from "expo-speech";
import { Platform } from "react-native";
import { lineOf } from "@/utils/guidance/prompt-lines";
import { createWording } from "@/utils/guidance/wording";
import { deviceSpeech, reviveSpeech } from "../speech";

jest.mock("expo", () => ({ reloadAppAsync: jest.fn(async () => {}) }));
jest.mock("expo-speech", () => ({ speak: jest.fn(), stop: jest.fn() }));
jest.mock("expo-audio", () => ({ setAudioModeAsync: jest.fn(), setIsAudioActiveAsync: jest.fn() }));
jest.useFakeTimers();

async function sayAndWait(text, seconds) {
  deviceSpeech.say(text, "en");
  await jest.advanceTimersByTimeAsync(seconds * 1000);
}

test("a voice that never finishes is cut off for the next prompt, and one that is speaking is not", async () => {
  await sayAndWait("Head north.", 5);
  speak.mock.lastCall[1].onDone();
  await jest.advanceTimersByTimeAsync(600_000);
  await sayAndWait("Turn left.", 3);
  await sayAndWait("Turn right.", 60);
  expect(stop).not.toHaveBeenCalled();

  await sayAndWait("Keep left.", 1);
  expect(stop).toHaveBeenCalledTimes(1);
  expect(stop.mock.invocationCallOrder[0]).toBeLessThan(speak.mock.invocationCallOrder[3]);
});

test("Android's second screen in one process gets a new speech engine", () => {
  jest.replaceProperty(Platform, "OS", "android");
  reviveSpeech();
  expect(reloadAppAsync).not.toHaveBeenCalled();
  reviveSpeech();
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test.each([
  ["spoken", "Steg - Silum - Gaflei", "Sattel", "onto the path, towards Sattel"],
  ["written", "Steg - Silum - Gaflei", "Sattel", "towards Sattel, onto Steg - Silum - Gaflei"],
  ["spoken", "Steg - Gaflei", null, "onto Steg - Gaflei"],
  ["spoken", "Fürstin-Gina-Weg", "Sattel", "onto Fürstin-Gina-Weg, towards Sattel"],
  ["spoken", "Kleinsteg", "Kleinsteg", "onto the path, towards Kleinsteg"],
])("%s, a turn onto %s towards %s", (manner, name, towards, words) => {
  const turn = { kind: "turn", turn: "left", fork: null, wayType: "path", inM: 50, thenAfterM: null, name, towards };
  expect(lineOf(turn).text(createWording({ language: "en", units: "metric" }, manner))).toMatch(`turn left ${words}.`);
});
