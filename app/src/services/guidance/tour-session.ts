import type { RouteGuide } from "@gratweg/core/contract/guidance";
import { buildCourse } from "@gratweg/core/guidance/course/course";
import { checkSignal } from "@gratweg/core/guidance/engine/guide";
import { stillCurrent } from "@gratweg/core/guidance/engine/late-fixes";
import { NOT_STARTED, settingOutAgain, type GuidanceState, type Guided } from "@gratweg/core/guidance/engine/state";
import type { Reading } from "@gratweg/core/guidance/reading";
import { breakOff } from "@gratweg/core/guidance/recording/recorder";
import { millisecondsInHour } from "date-fns/constants";
import type { Line } from "@/utils/guidance/prompt-lines";
import type { Voice } from "@/utils/guidance/wording";
import { Announcer, type Banner } from "./announcer";
import { Journal } from "./journal";
import { applyFix, isNews, newTour, type LiveTour, type TourHead, type TourRoute, type TourState } from "./live-tour";
import type { TourServices, TrackingFault } from "./tour-services";

/** After a shorter absence the tour simply goes on. After a longer one it is offered back. */
const CARRIES_ON_WITHIN_MS = millisecondsInHour;

export interface TourView {
  tour: LiveTour | null;
  /** What was said last. */
  banners: Banner[];
  trackingFault: TrackingFault | null;
  /** The tour then goes on in memory, and is stored again as soon as there is room. */
  cannotStore: boolean;
}

export const NO_TOUR: TourView = { tour: null, banners: [], trackingFault: null, cannotStore: false };

/** The one tour under way. It lives outside React, because guidance and recording go on when no screen exists. */
export class TourSession {
  view = NO_TOUR;
  private readonly journal: Journal;
  private readonly announcer: Announcer;
  private readonly listeners = new Set<() => void>();
  private lastTakenAt: number | undefined;
  private restoring: Promise<void> | undefined;

  constructor(private readonly services: TourServices) {
    this.journal = new Journal(services.storage);
    this.announcer = new Announcer(services);
    services.tracking.deliverTo((readings) => this.take(readings));
  }

  /** Called after each fix, and after every other change of `view`. */
  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  /** Loads the stored tour, once, and makes sure that positions come while it runs. Asks the user nothing. */
  async wake(): Promise<void> {
    await this.restored();
    const { tracking } = this.services;
    if (!this.running) return tracking.stop().catch(() => {});
    const fault = await tracking.start(this.announcer.trackingNotice()).catch(() => "unavailable" as const);
    if (this.running) this.show({ trackingFault: fault });
  }

  async start(head: TourHead): Promise<void> {
    await this.restored();
    if (this.view.tour) return;
    void this.keep(this.journal.clear());
    await this.commit(newTour(head, this.now));
    await this.resume();
  }

  /** Stops guidance, recording and positions, and settles the whole track. */
  async pause(): Promise<void> {
    await this.halt("paused");
    this.services.speech.stop();
    await this.wake();
  }

  /** Asks for the location permission if need be, so call it from a tap. */
  async resume(): Promise<void> {
    if (!this.running) {
      await this.change(({ guidance }) => ({ phase: "running", time: this.now, guidance: settingOutAgain(guidance) }));
    }
    await this.services.tracking.askPermission().catch(() => {});
    await this.wake();
  }

  /** Guides along another route from here on, or along none. The recording and today's pace go on. */
  switchRoute(route: TourRoute | null, alongM: number = 0): Promise<void> {
    return this.guideAlong(route, ({ pace }) => ({ ...NOT_STARTED, pace, alongM }));
  }

  /** For junctions that could be fetched only after the start. */
  async addGuide(route: TourRoute, guide: RouteGuide): Promise<void> {
    if (this.view.tour?.head.route === route) await this.guideAlong({ ...route, guide }, settingOutAgain);
  }

  /** Removes the tour from the device. Its track must have been handed on before. */
  async end(): Promise<void> {
    this.services.speech.stop();
    this.show(NO_TOUR);
    await Promise.all([this.journal.clear(), this.wake()]);
  }

  say(...lines: Line[]): void {
    this.show({ banners: this.announcer.say(lines) });
  }

  /** Keeps small plain data in `state.notes`, across restarts. */
  remember(key: string, value: unknown): Promise<void> {
    return this.change(({ notes }) => ({ notes: { ...notes, [key]: value } }));
  }

  async setVoice(voice: Voice): Promise<void> {
    await this.restored();
    await this.announcer.setVoice(voice);
  }

  checkSignal(): void {
    const tour = this.running;
    if (!tour) return;
    // Fixes carry the satellites' time, from which a clock that was set by hand differs.
    const time = this.lastTakenAt === undefined ? this.now : tour.state.time + this.now - this.lastTakenAt;
    const { state: guidance, prompts } = checkSignal(tour.state.guidance, time);
    if (prompts.length === 0) return;
    void this.change(() => ({ guidance }));
    if (tour.course) this.show({ banners: this.announcer.sayPrompts(prompts) });
  }

  private async take(readings: readonly Reading[]): Promise<void> {
    await this.restored();
    let tour = this.running;
    if (!tour) return this.wake();
    const steps: Guided[] = [];
    const writes: Promise<void>[] = [];
    for (const reading of readings) {
      if (!isNews(tour, reading)) continue;
      const applied = applyFix(tour, reading);
      tour = applied.tour;
      this.lastTakenAt = this.now;
      steps.push({ state: tour.state.guidance, prompts: applied.prompts });
      writes.push(this.journal.addFix(reading, tour));
    }
    const banners = this.announcer.sayPrompts(tour.course ? stillCurrent(tour.course, steps) : []);
    this.show({ tour, ...(banners.length > 0 && { banners }) });
    if (writes.length > 0) await this.keep(Promise.all(writes));
  }

  private restored(): Promise<void> {
    return (this.restoring ??= this.restore().catch((error: unknown) => {
      this.restoring = undefined;
      throw error;
    }));
  }

  private async restore(): Promise<void> {
    const [tour] = await Promise.all([this.journal.restore(), this.announcer.restore()]);
    this.show({ tour });
    if (tour && this.now - tour.state.time > CARRIES_ON_WITHIN_MS) await this.halt("interrupted");
  }

  private async halt(phase: TourState["phase"]): Promise<void> {
    const tour = this.running;
    if (!tour) return;
    const { recorder, settled } = breakOff(tour.state.recorder);
    tour.track.push(...settled);
    await this.change(() => ({ phase, recorder }));
  }

  private async guideAlong(route: TourRoute | null, carryOver: (old: GuidanceState) => GuidanceState): Promise<void> {
    const { tour } = this.view;
    if (!tour) return;
    const state = { ...tour.state, guidance: carryOver(tour.state.guidance) };
    await this.commit({ ...tour, head: { ...tour.head, route }, course: route && buildCourse(route), state });
  }

  private async change(changes: (state: TourState) => Partial<TourState>): Promise<void> {
    const { tour } = this.view;
    if (tour) await this.commit({ ...tour, state: { ...tour.state, ...changes(tour.state) } });
  }

  private commit(tour: LiveTour): Promise<void> {
    // Queued first: a listener may change the tour again, and its version must be stored after this one.
    const saving = this.journal.save(tour);
    this.show({ tour });
    return this.keep(saving);
  }

  private async keep(writing: Promise<unknown>): Promise<void> {
    const cannotStore = await writing.then(
      () => false,
      () => true,
    );
    if (cannotStore !== this.view.cannotStore) this.show({ cannotStore });
  }

  private show(changes: Partial<TourView>): void {
    this.view = { ...this.view, ...changes };
    this.listeners.forEach((listener) => listener());
  }

  private get running(): LiveTour | null {
    return this.view.tour?.state.phase === "running" ? this.view.tour : null;
  }

  private get now(): number {
    return this.services.clock.now().getTime();
  }
}
