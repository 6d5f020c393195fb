import { setAudioModeAsync, setIsAudioActiveAsync } from "expo-audio";
import { speak, stop } from "expo-speech";
import { Platform } from "react-native";
import type { Speech } from "./tour-services";

const VOICES = { en: "en-GB", de: "de-DE" };

let unfinished = 0;
let lastTurn = Promise.resolve();

/** In order, so that no sentence overtakes another. A device without speech stays silent, and the banners still show. */
function inTurn(work: () => void | Promise<void>): void {
  lastTurn = lastTurn.then(work).catch(() => {});
}

/** Without a playback session, an iPhone says nothing while it is muted or locked. Music is lowered while one is active. */
async function holdAudio(isHeld: boolean): Promise<void> {
  if (Platform.OS !== "ios") return;
  if (isHeld) {
    await setAudioModeAsync({ playsInSilentMode: true, shouldPlayInBackground: true, interruptionMode: "duckOthers" });
  }
  await setIsAudioActiveAsync(isHeld);
}

function onFinished(): void {
  unfinished = Math.max(0, unfinished - 1);
  inTurn(() => (unfinished === 0 ? holdAudio(false) : undefined));
}

export const deviceSpeech: Speech = {
  say(text, language) {
    if (Platform.OS === "web" && !("speechSynthesis" in globalThis)) return;
    unfinished++;
    inTurn(() => holdAudio(true));
    inTurn(() => speak(text, { language: VOICES[language], onDone: onFinished, onError: onFinished }));
  },
  stop() {
    unfinished = 0;
    inTurn(stop);
    onFinished();
  },
};
