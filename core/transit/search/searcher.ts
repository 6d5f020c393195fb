import type { Ride } from "../run";
import type { Timetable } from "../timetable";
import type { Seconds } from "../transit-day";
import { Corridor } from "./corridor";
import { withEasiestChanges } from "./easiest-changes";
import type { Raptor } from "./raptor";
import { FORWARD, opposite, type Sense } from "./sense";
import { firstSettingOut } from "./setting-out";
import { type Access, type LowerBounds, type Sweep } from "./sweep";
import { toolsOf, type Tools } from "./tools";
import { TwinTimes } from "./twin-times";

/** In a smaller timetable, even a search of all stops is quick. */
const LARGE_FROM_STOPS = 20_000;

/** Between which stops to search. Neither list is empty, or holds a stop twice. */
export interface Relation {
  timetable: Timetable;
  starts: readonly Access[];
  ends: readonly Access[];
  sharedSearch?: SharedSearch;
}

/** The quickest connection forwards, with the help of what was found for other relations. Undefined if that is no help. */
export type SharedSearch = (searcher: Searcher, time: Seconds, limit: Seconds) => Connection | null | undefined;

/** Its times include the walks at both ends. */
export interface Connection {
  rides: Ride[];
  depart: Seconds;
  arrive: Seconds;
}

/** The end at which a search in this sense begins. */
export function nearEnd({ depart, arrive }: Omit<Connection, "rides">, sense: Sense): Seconds {
  return sense === FORWARD ? depart : arrive;
}

type Order = Pick<Sweep, "limit"> & Partial<Sweep>;

/** Begins the searches between the ends of one relation, which share its corridor and what is known of twins. */
export class Searcher {
  /** From door to door, if nobody ever waited. */
  readonly leastSeconds: number;
  /** What the last connection found lost on the way against that. */
  lostSeconds: number | undefined;
  /** Whether it has had to search a whole day of the corridor. */
  hasFlooded = false;
  readonly isLarge: boolean;
  readonly corridor: Corridor;
  private readonly tools: Tools;
  private readonly twins = new TwinTimes();

  constructor(readonly relation: Relation) {
    const { timetable, starts, ends } = relation;
    this.isLarge = timetable.stopCount >= LARGE_FROM_STOPS;
    this.tools = toolsOf(timetable);
    this.corridor = new Corridor(timetable.pointOf(starts[0]!.stop), timetable.pointOf(ends[0]!.stop));
    const ahead = this.aheadOf(FORWARD);
    this.leastSeconds = Math.min(...starts.map(({ stop, seconds }) => seconds + ahead.at(stop)));
  }

  search(sense: Sense, time: Seconds, order: Order): Raptor {
    const raptor = this.begin(sense, order);
    raptor.search(this.targetsOf(opposite(sense)), time);
    return raptor;
  }

  begin(sense: Sense, order: Order): Raptor {
    const [targets, ahead] = [this.targetsOf(sense), this.aheadOf(sense)];
    const twins = this.twins.isEmpty ? undefined : this.twins;
    const breadth = this.isLarge ? order.breadth : undefined;
    return this.tools.raptorFor(sense).begin({ targets, ahead, corridor: this.corridor, twins, ...order, breadth });
  }

  /** Nothing is missed by setting out only then. Where another feed may have a run leave sooner, that is at once. */
  firstSettingOut(sense: Sense, time: Seconds, limit: Seconds): Seconds {
    const sources = this.targetsOf(opposite(sense));
    return this.twins.isEmpty ? firstSettingOut(this.relation.timetable, sources, sense, time, limit) : time;
  }

  /** The soonest that a search has got to each stop, or could have got there past its limit if it never waited again. */
  prospectsOf(raptor: Raptor, time: Seconds, limit: Seconds): LowerBounds {
    const { sense, labels } = raptor;
    const ahead = this.aheadOf(sense);
    const cutOff = labels.touched.map((stop) => ({
      stop,
      seconds: Math.max(0, sense * (limit - time) - ahead.at(stop)),
    }));
    const beyond = this.tools.leastTimesToCut(cutOff);
    return { at: (stop) => Math.min(raptor.at(stop), sense * time + beyond.at(stop)) };
  }

  connectionOf(found: readonly Ride[]): Connection | null {
    const rides = found.map(({ run, from, to }) => ({
      run,
      from,
      to,
      depart: this.twins.departureAt(run, from),
      arrive: this.twins.arrivalAt(run, to),
    }));
    const [first, last] = [rides[0], rides.at(-1)];
    if (!first || !last) return null;
    const { starts, ends } = this.relation;
    return {
      rides,
      depart: first.depart - starts.find(({ stop }) => stop === first.run.stopAt(first.from))!.seconds,
      arrive: last.arrive + ends.find(({ stop }) => stop === last.run.stopAt(last.to))!.seconds,
    };
  }

  eased({ rides }: Connection): Connection {
    return this.connectionOf(withEasiestChanges(rides, this.twins))!;
  }

  /** Searches again until the connection holds by the times of every feed that has one of its vehicles. */
  byEveryFeed<Found extends Connection[] | Connection | null>(find: () => Found): Found {
    for (;;) {
      const found = find();
      if (![found ?? []].flat().some(({ rides }) => this.twins.learn(rides))) return found;
    }
  }

  private targetsOf(sense: Sense): readonly Access[] {
    return sense === FORWARD ? this.relation.ends : this.relation.starts;
  }

  private aheadOf(sense: Sense): LowerBounds {
    return this.tools.leastTimesToEnd(this.targetsOf(sense));
  }
}
