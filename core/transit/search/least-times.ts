// Strasser and Zeitz, "A Fast and Tight Heuristic for A* in Road Networks" (2021).
import FlatQueue from "flatqueue";
import type { Shortcuts, Stop } from "../timetable-data";
import type { Access } from "./sweep";

const UNKNOWN = -Infinity;

/** How long it would take between each stop and one end of a journey if nobody ever waited. Worked out when asked for. */
export class LeastTimes {
  private readonly times: Float32Array;
  /** Along links that only lead up from the end. */
  private readonly upwards: Float32Array;
  private readonly touched: number[] = [];
  private readonly queue = new FlatQueue<number>();
  private end: readonly Access[] = [];

  constructor(private readonly shortcuts: Shortcuts) {
    this.times = new Float32Array(shortcuts.firstLinks.length).fill(UNKNOWN);
    this.upwards = new Float32Array(shortcuts.firstLinks.length).fill(Infinity);
  }

  isAimedAt(end: readonly Access[]): boolean {
    const isAlike = ({ stop, seconds }: Access, at: number): boolean =>
      stop === end[at]!.stop && seconds === end[at]!.seconds;
    return end === this.end || (end.length === this.end.length && this.end.every(isAlike));
  }

  aimAt(end: readonly Access[]): this {
    this.end = end;
    const { times, upwards, touched, queue } = this;
    const { stopNodes, firstLinks, nodes, seconds } = this.shortcuts;
    for (const node of touched) {
      times[node] = UNKNOWN;
      upwards[node] = Infinity;
    }
    touched.length = 0;
    for (const access of end) this.climbTo(stopNodes[access.stop]!, access.seconds);
    while (queue.length > 0) {
      const time = queue.peekValue()!;
      const node = queue.pop()!;
      if (time > upwards[node]!) continue;
      touched.push(node);
      for (let link = firstLinks[node]!; link < firstLinks[node + 1]!; link++) {
        this.climbTo(nodes[link]!, time + seconds[link]!);
      }
    }
    return this;
  }

  /** Infinity where no line leads, on any day. */
  at(stop: Stop): number {
    return this.from(this.shortcuts.stopNodes[stop]!);
  }

  private climbTo(node: number, time: number): void {
    if (time < this.upwards[node]!) this.queue.push(node, (this.upwards[node] = time));
  }

  private from(node: number): number {
    const known = this.times[node]!;
    return known === UNKNOWN ? this.workOut(node) : known;
  }

  private workOut(node: number): number {
    const { firstOfCore, firstLinks, nodes, seconds } = this.shortcuts;
    let least = this.upwards[node]!;
    for (let link = firstLinks[node]!; node < firstOfCore && link < firstLinks[node + 1]!; link++) {
      if (seconds[link]! < least) least = Math.min(least, seconds[link]! + this.from(nodes[link]!));
    }
    this.touched.push(node);
    return (this.times[node] = least);
  }
}
