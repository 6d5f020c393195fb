import { buildCourse } from "@gratweg/core/guidance/course/course";
import type { Reading } from "@gratweg/core/guidance/reading";
import type { KeptPoint } from "@gratweg/core/guidance/recording/stay";
import { removeAll, type Storage } from "../storage/storage";
import { readValue, writeValue } from "../storage/stored-values";
import { applyFix, isNews, type LiveTour, type TourHead, type TourState } from "./live-tour";

const PREFIX = "tour/";
const KEYS = { checkpoint: `${PREFIX}checkpoint`, fixes: `${PREFIX}fixes`, track: `${PREFIX}track` };
const FIXES_PER_CHECKPOINT = 60;

interface Checkpoint {
  /** Heads take turns between two keys, so that a crash cannot pair a new route with an old state. */
  headSlot: number;
  state: TourState;
  trackLength: number;
}

interface TrackEntry {
  from: number;
  points: KeptPoint[];
}

/**
 * Keeps a tour on the device. Each fix is appended as it arrives, and now and then the state replaces those that led to
 * it, so that neither storing a fix nor replaying after a crash costs more as the hours pass.
 */
export class Journal {
  private stored: { head?: TourHead; headSlot: number; trackLength: number } = { headSlot: 0, trackLength: 0 };
  private looseFixes = 0;
  private checkpoints = 0;
  private lastTurn: Promise<unknown> = Promise.resolve();

  constructor(private readonly storage: Storage) {}

  async restore(): Promise<LiveTour | null> {
    const checkpoint = await readValue<Checkpoint>(this.storage, KEYS.checkpoint);
    const head = checkpoint && (await readValue<TourHead>(this.storage, headKey(checkpoint.headSlot)));
    if (!head) return null;

    const track: KeptPoint[] = [];
    for (const { from, points } of await this.entries<TrackEntry>(KEYS.track)) track.splice(from, Infinity, ...points);
    track.splice(checkpoint.trackLength);
    this.stored = { head, headSlot: checkpoint.headSlot, trackLength: track.length };

    const fixes = await this.entries<Reading>(KEYS.fixes);
    const tour: LiveTour = { head, course: head.route && buildCourse(head.route), state: checkpoint.state, track };
    return fixes.reduce((before, fix) => (isNews(before, fix) ? applyFix(before, fix).tour : before), tour);
  }

  /** `tour` is the result of the fix. */
  addFix(reading: Reading, tour: LiveTour): Promise<void> {
    if (++this.looseFixes >= FIXES_PER_CHECKPOINT) return this.save(tour);
    return this.unlessOvertaken(() => this.storage.append(KEYS.fixes, JSON.stringify(reading)));
  }

  save({ head, state, track }: LiveTour): Promise<void> {
    const trackLength = track.length;
    this.looseFixes = 0;
    this.checkpoints++;
    return this.unlessOvertaken(async () => {
      const { storage, stored } = this;
      const headSlot = head === stored.head ? stored.headSlot : 1 - stored.headSlot;
      if (head !== stored.head) await writeValue(storage, headKey(headSlot), head);
      const entry: TrackEntry = { from: stored.trackLength, points: track.slice(stored.trackLength, trackLength) };
      if (entry.points.length > 0) await storage.append(KEYS.track, JSON.stringify(entry));
      await writeValue(storage, KEYS.checkpoint, { headSlot, state, trackLength } satisfies Checkpoint);
      this.stored = { head, headSlot, trackLength };
      await storage.remove(KEYS.fixes);
    });
  }

  clear(): Promise<void> {
    return this.inTurn(async () => {
      await this.storage.remove(KEYS.checkpoint);
      await removeAll(this.storage, PREFIX);
      this.stored = { headSlot: 0, trackLength: 0 };
    });
  }

  private async entries<Entry>(key: string): Promise<Entry[]> {
    return (await this.storage.readLog(key)).map((entry) => JSON.parse(entry) as Entry);
  }

  /** A later checkpoint holds all that still waits before it, so a slow storage never falls further behind than one. */
  private unlessOvertaken(write: () => Promise<void>): Promise<void> {
    const { checkpoints } = this;
    return this.inTurn(async () => (checkpoints === this.checkpoints ? write() : undefined));
  }

  private inTurn(work: () => Promise<void>): Promise<void> {
    const turn = this.lastTurn.then(work);
    // After a failed write the log has a gap, which only a checkpoint closes.
    this.lastTurn = turn.catch(() => (this.looseFixes = FIXES_PER_CHECKPOINT));
    return turn;
  }
}

function headKey(slot: number): string {
  return `${PREFIX}head-${slot}`;
}
