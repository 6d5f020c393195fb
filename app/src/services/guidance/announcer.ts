import type { Prompt } from "@gratweg/core/guidance/engine/prompt";
import { lineOf, type Line } from "@/utils/guidance/prompt-lines";
import { createWording, type Voice, type Wording } from "@/utils/guidance/wording";
import { readValue, writeValue } from "../storage/stored-values";
import type { TourServices, TrackingNotice } from "./tour-services";

const VOICE_KEY = "voice";

export interface Banner {
  text: string;
  tone: Line["tone"];
  /** Epoch milliseconds. */
  time: number;
}

/** Says lines aloud, shakes the phone, and gives the banners to show. It keeps its own copy of the user's settings. */
export class Announcer {
  private voice: Voice = { language: "en", units: "metric", isMuted: false };

  constructor(private readonly services: TourServices) {}

  async restore(): Promise<void> {
    this.voice = (await readValue<Voice>(this.services.storage, VOICE_KEY)) ?? this.voice;
  }

  setVoice(voice: Voice): Promise<void> {
    if (voice.isMuted && !this.voice.isMuted) this.services.speech.stop();
    this.voice = voice;
    return writeValue(this.services.storage, VOICE_KEY, voice);
  }

  sayPrompts(prompts: readonly Prompt[]): Banner[] {
    return this.say(prompts.map(lineOf));
  }

  say(lines: readonly Line[]): Banner[] {
    if (lines.length === 0) return [];
    const { clock, haptics, speech } = this.services;
    const [spoken, written] = [this.wording("spoken"), this.wording("written")];
    if (!this.voice.isMuted) for (const { text } of lines) speech.say(text(spoken), this.voice.language);
    haptics.play(lines.some(({ tone }) => tone === "danger") ? "alarm" : "prompt");
    return lines.map(({ text, tone }) => ({ text: text(written), tone, time: clock.now().getTime() }));
  }

  trackingNotice(): TrackingNotice {
    const { t } = this.wording("written");
    return { title: t("notification.title"), body: t("notification.body") };
  }

  private wording(manner: "spoken" | "written"): Wording {
    return createWording(this.voice, manner);
  }
}
