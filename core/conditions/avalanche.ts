import type { AvalancheRegion, Bulletin, BulletinHead, DangerLevel } from "../contract/avalanche";
import type { RouteConditions } from "../contract/conditions";
import { timeAtDistance, type Timeline } from "../pace/timeline";

/** Neighbouring countries' outlines leave slivers between them, just where ridge paths run. */
const UNRATED_SLACK_M = 250;

/** Only `rated` has a level. `notYet` is for a time that no bulletin reaches so far. */
export type DangerStatus = "rated" | "unrated" | "notYet" | "expired" | "none";

export interface Danger<B extends BulletinHead = Bulletin> {
  status: DangerStatus;
  level: DangerLevel | null;
  /** The one in force, or else the last. */
  bulletin: B | null;
}

export interface RegionDanger extends Danger {
  region: AvalancheRegion;
}

export interface RouteDanger extends Danger {
  /** Each region met, with its highest level while the route is in it. Worst first. */
  regions: RegionDanger[];
  /** Part of the way has no rating for the time of passing, so the level is "at least" this. */
  isPartial: boolean;
}

const STATUS_ORDER: readonly DangerStatus[] = ["rated", "notYet", "expired", "unrated", "none"];

/** One region's danger at a time, from the latest issue that is valid then. */
export function dangerAt<B extends BulletinHead>(bulletins: readonly B[], time: Date, now: Date = time): Danger<B> {
  const latestFirst = [...bulletins].sort((a, b) => Date.parse(b.issuedAt) - Date.parse(a.issuedAt));
  const valid = latestFirst.find(({ validFrom, validTo }) => new Date(validFrom) <= time && time < new Date(validTo));
  if (valid) return { status: valid.level ? "rated" : "unrated", level: valid.level, bulletin: valid };
  const [last] = latestFirst;
  if (!last) return { status: "none", level: null, bulletin: null };
  return { status: new Date(last.validTo) <= now ? "expired" : "notYet", level: null, bulletin: last };
}

/** The highest level that the route meets, each region judged for the time of passing it. */
export function dangerAlong(conditions: RouteConditions, timeline: Timeline, now: Date): RouteDanger {
  const { avalanche, pointCount, spacingM } = conditions;
  const isRated = new Uint8Array(pointCount);
  const regions = avalanche.map((region) => {
    const turns = region.bulletins.flatMap(({ validFrom, validTo }) => [new Date(validFrom), new Date(validTo)]);
    const dangers = region.runs.flatMap(({ first, last }) => {
      const [from, to] = [timeAtDistance(timeline, first * spacingM), timeAtDistance(timeline, last * spacingM)];
      const times = [from, ...turns.filter((turn) => turn > from && turn < to)];
      const met = times.map((time) => dangerAt(region.bulletins, time, now));
      if (met.every(({ level }) => level !== null)) isRated.fill(1, first, last + 1);
      return met;
    });
    return { ...dangers.sort(worstFirst)[0]!, region };
  });
  const { status, level, bulletin } = regions.sort(worstFirst)[0] ?? dangerAt<Bulletin>([], now);
  const unratedM = isRated.filter((rated) => !rated).length * spacingM;
  return { status, level, bulletin, regions, isPartial: level !== null && unratedM > UNRATED_SLACK_M };
}

function worstFirst(a: Danger, b: Danger): number {
  const byStatus = STATUS_ORDER.indexOf(a.status) - STATUS_ORDER.indexOf(b.status);
  return byStatus || (b.bulletin?.level ?? 0) - (a.bulletin?.level ?? 0);
}
