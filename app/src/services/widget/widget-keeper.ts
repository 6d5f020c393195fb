import type { Board } from "@gratweg/core/contract/transit";
import { planeDistanceM } from "@gratweg/core/geo/plane";
import type { Point } from "@gratweg/core/geo/point";
import { nearestKept } from "@gratweg/core/transit/board/glance";
import { millisecondsInMinute } from "date-fns/constants";
import { fetchNearestBoard } from "@/api/transit";
import type { FetchedBoard, WidgetContent, WidgetWish } from "@/utils/widget/widget-face";
import { openTourSession } from "../guidance/open-session";
import type { Services } from "../services";
import { readValue, writeValue } from "../storage/stored-values";
import type { WidgetHost } from "./widget-host";

const KEY = "widget";
const FRESH_MS = 30 * millisecondsInMinute;
const MOVED_M = 250;
const ON_TOUR_EVERY_MS = 5 * millisecondsInMinute;

export type SpareBoard = FetchedBoard & { board: Board };
type Kept = WidgetContent & { askedFrom?: Point };

/** Keeps the widget's board on the device and up to date, with or without a screen. */
export class WidgetKeeper {
  private queue: Promise<unknown> = Promise.resolve();
  private shown: string | undefined;

  constructor(
    private readonly services: Pick<Services, "api" | "clock" | "storage">,
    private readonly host: WidgetHost,
  ) {
    host.onWake(() => this.update((kept) => kept));
  }

  /** Without a position it stays where it was. `spares` are the device's other boards, for when the server is out of reach. */
  follow(wish: WidgetWish, position: Point | null, spares?: () => Promise<SpareBoard[]>): Promise<void> {
    return this.update((kept) => {
      const { lat, lon } = position ?? kept.point ?? wish.point;
      return { fetched: null, ...kept, ...wish, point: { lat, lon } };
    }, spares);
  }

  moveTo({ lat, lon }: Point): Promise<void> {
    return this.update((kept) => (kept.point ? { ...kept, point: { lat, lon } } : kept));
  }

  forget(language: WidgetWish["language"]): Promise<void> {
    return this.update(() => ({ language }));
  }

  private update(change: (kept: Kept) => Kept, spares?: () => Promise<SpareBoard[]>): Promise<void> {
    const done = this.queue.then(async () => {
      const kept = change((await readValue<Kept>(this.services.storage, KEY)) ?? { language: "en" });
      // First what the device has: the system may end the task before a slow server answers.
      await this.show(kept);
      if (kept.point && this.isDue(kept)) await this.show({ ...kept, ...(await this.fetch(kept, spares)) });
    });
    this.queue = done.catch(() => {});
    return done;
  }

  private isDue({ point, fetched, askedFrom }: Kept & WidgetWish): boolean {
    if (!fetched || !askedFrom || planeDistanceM(point, askedFrom) > MOVED_M) return true;
    return Math.abs(this.services.clock.now().getTime() - fetched.fetchedAt) >= FRESH_MS;
  }

  private async fetch(
    { point, fetched }: Kept & WidgetWish,
    spares?: () => Promise<SpareBoard[]>,
  ): Promise<{ fetched: FetchedBoard | null; askedFrom: Point | undefined }> {
    const now = this.services.clock.now();
    try {
      const board = await fetchNearestBoard(this.services.api, point);
      return { fetched: { board, fetchedAt: now.getTime() }, askedFrom: point };
    } catch {
      const own = fetched?.board ? [{ ...fetched, board: fetched.board }] : [];
      const nearest = nearestKept([...own, ...((await spares?.()) ?? [])], point, now);
      return { fetched: nearest ?? own[0] ?? null, askedFrom: undefined };
    }
  }

  private async show(kept: Kept): Promise<void> {
    const { storage, clock } = this.services;
    const board = kept.point && [kept.units, kept.fetched?.board?.id, kept.fetched?.fetchedAt];
    // A timeline holds only the start of a busy stop's board, so an unchanged one is still carried forward.
    const gist = JSON.stringify([kept.language, board, Math.floor(clock.now().getTime() / FRESH_MS)]);
    if (gist !== this.shown || !this.host.countsDown) await this.host.show(kept, clock.now());
    this.shown = gist;
    await writeValue(storage, KEY, kept);
  }
}

const keepers = new WeakMap<WidgetHost, WidgetKeeper>();

/** An entry point opens it as the bundle loads. Undefined where there is no home screen. */
export function openWidget(services: Services): WidgetKeeper | undefined {
  const { widget } = services;
  if (!widget || keepers.has(widget)) return widget && keepers.get(widget);
  const keeper = new WidgetKeeper(services, widget);
  keepers.set(widget, keeper);

  const session = openTourSession(services);
  let movedAt = -Infinity;
  session.subscribe(() => {
    const position = session.view.tour?.state.position;
    // A tour that was left unfinished holds a position from long ago.
    const since = Math.max(movedAt + ON_TOUR_EVERY_MS, services.clock.now().getTime() - ON_TOUR_EVERY_MS);
    if (!position || position.time < since) return;
    movedAt = position.time;
    keeper.moveTo(position).catch(console.error);
  });
  return keeper;
}
