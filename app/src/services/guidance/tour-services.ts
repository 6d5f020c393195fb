import type { Language } from "@gratweg/core/contract/account";
import type { Reading } from "@gratweg/core/guidance/reading";
import type { Clock } from "@gratweg/core/time/clock";
import type { Storage } from "../storage/storage";

export type TrackingFault = "refused" | "coarse" | "switchedOff" | "unavailable";

/** Android shows it for as long as it tracks. */
export interface TrackingNotice {
  title: string;
  body: string;
}

/** Precise positions that keep coming with the screen off. */
export interface Tracking {
  /** Called once as the bundle loads, since the system may start the app for a fix alone, with no screen. */
  deliverTo(take: (readings: Reading[]) => Promise<void>): void;
  askPermission(): Promise<void>;
  /** Never asks the user. Safe to repeat. */
  start(notice: TrackingNotice): Promise<TrackingFault | null>;
  stop(): Promise<void>;
}

export interface Speech {
  /** After what is already being said. */
  say(text: string, language: Language): void;
  stop(): void;
}

/** All of the outside world that a tour needs. */
export interface TourServices {
  clock: Clock;
  haptics: { play(effect: "prompt" | "alarm"): void };
  speech: Speech;
  storage: Storage;
  tracking: Tracking;
}
