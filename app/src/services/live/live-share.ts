import type { AnswerOf } from "@gratweg/core/contract/endpoint";
import { reportLive, startLiveShare, stopLiveShare } from "@gratweg/core/contract/live";
import { Refusal } from "@gratweg/core/contract/refusal";
import { liveViewOf } from "@gratweg/core/live/live-view";
import { liveLink } from "@/utils/live/live-link";
import type { TourSession } from "../guidance/tour-session";
import type { Services } from "../services";
import { readValue, writeValue } from "../storage/stored-values";
import { sharedTourOf } from "./shared-tour";

export const REPORT_EVERY_MS = 10_000;
const KEY = "live-share";

type LiveServices = Pick<Services, "api" | "clock" | "storage">;

interface Kept {
  link: (AnswerOf<typeof startLiveShare> & { tourId: string }) | null;
  /** The keys of links that were stopped out of the server's reach. */
  stopping: string[];
}

export interface LiveShareView {
  link: { url: string; expiresAt: string } | null;
  /** The last report did not get through, so viewers see an older position. */
  isBehind: boolean;
  /** A stopped link shows its last position until the server can be told. */
  isStopping: boolean;
}

/** Reports the tour to its live link. Like the session, it needs no screen and outlives a restart. */
export class LiveShare {
  view: LiveShareView = { link: null, isBehind: false, isStopping: false };
  private kept: Kept = { link: null, stopping: [] };
  private readonly listeners = new Set<() => void>();
  private restoring: Promise<void> | undefined;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private triedAt = -Infinity;
  private isSending = false;
  private sentRoute: string | undefined;

  constructor(
    private readonly session: TourSession,
    private readonly services: LiveServices,
  ) {
    session.subscribe(() => void this.follow().catch(console.error));
  }

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  /** Needs a tour, an account and a connection. A screen passes its own client, which shows sign-in after a 401. */
  async start(api = this.services.api): Promise<void> {
    await this.restored();
    const { tour } = this.session.view;
    if (!tour || this.kept.link) return;
    const link = { ...(await api.call(startLiveShare, {})), tourId: tour.head.id };
    await this.keep({ link: this.kept.link ?? link });
    await this.send();
  }

  /** Nothing is reported from here on, whether or not the server can be told. */
  async stop(): Promise<void> {
    await this.restored();
    const { link, stopping } = this.kept;
    if (!link) return;
    await Promise.all([this.keep({ link: null, stopping: [...stopping, link.key] }), this.sendStops()]);
  }

  private async follow(): Promise<void> {
    await this.restored();
    const { link, stopping } = this.kept;
    if (link && link.tourId !== this.session.view.tour?.head.id) return this.stop();
    if (!link && stopping.length === 0) return;
    // Android runs no timers for an app out of sight, so there the fixes set the beat.
    if (Math.abs(this.services.clock.now().getTime() - this.triedAt) >= REPORT_EVERY_MS) await this.send();
    else this.sendLater();
  }

  private sendLater(): void {
    this.timer ??= setTimeout(() => void this.send(), REPORT_EVERY_MS);
  }

  private async send(): Promise<void> {
    clearTimeout(this.timer);
    this.timer = undefined;
    if (this.isSending) return this.sendLater();
    this.isSending = true;
    this.triedAt = this.services.clock.now().getTime();
    const [{ status }] = await Promise.allSettled([this.report(), this.sendStops()]);
    this.isSending = false;
    const isBehind = status === "rejected";
    if (isBehind) this.sendLater();
    if (isBehind !== this.view.isBehind) this.show(isBehind);
  }

  private async report(): Promise<void> {
    const { link } = this.kept;
    const { tour } = this.session.view;
    if (!link) return;
    if (tour?.head.id !== link.tourId) return this.stop();
    const { status, route } = liveViewOf(sharedTourOf(tour));
    const written = link.key + JSON.stringify(route);
    const isKnown = written === this.sentRoute;
    // A call whose answer is lost may still have replaced the route.
    if (!isKnown) this.sentRoute = undefined;
    try {
      await this.services.api.call(reportLive, { key: link.key, status, ...(!isKnown && { route }) });
      this.sentRoute = written;
    } catch (error) {
      if (!(error instanceof Refusal && error.code === "not_found")) throw error;
      if (this.kept.link === link) await this.keep({ link: null });
    }
  }

  private async sendStops(): Promise<void> {
    try {
      for (const key of this.kept.stopping) {
        await this.services.api.call(stopLiveShare, { key });
        await this.keep({ stopping: this.kept.stopping.filter((other) => other !== key) });
      }
    } catch {
      this.sendLater();
    }
  }

  private restored(): Promise<void> {
    return (this.restoring ??= readValue<Kept>(this.services.storage, KEY).then(
      (kept) => {
        this.kept = kept ?? this.kept;
        this.show(false);
      },
      (error: unknown) => {
        this.restoring = undefined;
        throw error;
      },
    ));
  }

  private keep(changes: Partial<Kept>): Promise<void> {
    const { storage } = this.services;
    const { link, stopping } = (this.kept = { ...this.kept, ...changes });
    this.show(this.view.isBehind);
    return link || stopping.length > 0 ? writeValue(storage, KEY, this.kept) : storage.remove(KEY);
  }

  private show(isBehind: boolean): void {
    const { link, stopping } = this.kept;
    this.view = {
      link: link && { url: liveLink(this.services.api.baseUrl, link.token), expiresAt: link.expiresAt },
      isBehind: isBehind && link !== null,
      isStopping: stopping.length > 0,
    };
    this.listeners.forEach((listener) => listener());
  }
}

const shares = new WeakMap<TourSession, LiveShare>();

/** One for each session. */
export function shareLive(session: TourSession, services: LiveServices): LiveShare {
  if (!shares.has(session)) shares.set(session, new LiveShare(session, services));
  return shares.get(session)!;
}
