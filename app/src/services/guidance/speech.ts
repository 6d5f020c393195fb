import { reloadAppAsync } from "expo";
import { setAudioModeAsync, setIsAudioActiveAsync } from "expo-audio";
import { speak, stop } from "expo-speech";
import { Platform } from "react-native";
import type { Speech } from "./tour-services";

// On Android, expo-speech takes the whole text for a language code.
const VOICES = Platform.OS === "android" ? { en: "en", de: "de" } : { en: "en-GB", de: "de-DE" };
/** No sentence takes this long. A phone call can halt the voice without a word of it, and all later ones would wait. */
const STUCK_AFTER_MS = 30_000;

let unfinished = 0;
let movedOnAt = 0;
let hadScreen = false;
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
  movedOnAt = performance.now();
  inTurn(() => (unfinished === 0 ? holdAudio(false) : undefined));
}

export const deviceSpeech: Speech = {
  say(text, language) {
    if (Platform.OS === "web" && !("speechSynthesis" in globalThis)) return;
    if (unfinished > 0 && performance.now() - movedOnAt > STUCK_AFTER_MS) deviceSpeech.stop();
    if (unfinished++ === 0) movedOnAt = performance.now();
    inTurn(() => holdAudio(true));
    inTurn(() => speak(text, { language: VOICES[language], onDone: onFinished, onError: onFinished }));
  },
  stop() {
    unfinished = 0;
    inTurn(stop);
    onFinished();
  },
};

/**
 * For each time that the app gets a screen. On Android, expo-speech shuts its engine down with the first one and never
 * starts another, while a tour keeps the process alive. Only a reload makes the module anew; the tour is stored.
 */
export function reviveSpeech(): void {
  if (Platform.OS === "android" && hadScreen) reloadAppAsync("The speech engine was shut down").catch(() => {});
  hadScreen = true;
}
