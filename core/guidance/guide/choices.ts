import type { Choice, Fork, Turn } from "../../contract/guidance";
import type { EdgeFacts, WayClass } from "../../routing/edge-facts";
import type { Branch, JunctionView } from "./junction-view";

const FROM_DEG = { slight: 25, turn: 50, sharp: 130 };
/** Ways that leave within this angle of each other can be mistaken for one another. */
const FORK_DEG = 50;

/** People stay on the wider way unless they are told otherwise. */
const WIDTHS: Record<WayClass, number> = {
  motorway: 4,
  mainRoad: 4,
  road: 4,
  lane: 3,
  street: 3,
  cycleway: 2,
  track: 2,
  footway: 1,
  path: 1,
  steps: 1,
  ferrata: 1,
};

const widthOf = ({ way }: EdgeFacts): number => WIDTHS[way];

/** Null where anyone would go the right way without being told. */
export function choiceAt(view: JunctionView): Choice | null {
  const { fromIdx, toIdx, taken, others } = view;
  if (others.length === 0) return null;
  const isTurn = Math.abs(taken.angleDeg) >= FROM_DEG.turn;
  if (!isTurn && !others.some((other) => misleads(other, view))) return null;

  const fork = forkAmong(taken, others);
  // "Bear left and keep right" would contradict itself: at a fork ahead, only the side counts.
  const turn = fork && !isTurn ? "straight" : turnOf(taken.angleDeg);
  return { fromIdx, toIdx, turn, fork, angleDeg: taken.angleDeg, branchesDeg: others.map(({ angleDeg }) => angleDeg) };
}

function misleads(other: Branch, { arrivesOn, taken }: JunctionView): boolean {
  const [width, takenWidth] = [widthOf(other.facts), widthOf(taken.facts)];
  const leavesWiderWay = takenWidth < width && takenWidth < widthOf(arrivesOn);
  const isSignpost = takenWidth === WIDTHS.path && other.facts.hikingRoute === true;
  const isStraighter = Math.abs(other.angleDeg) < Math.abs(taken.angleDeg);
  const looksAlike = width >= takenWidth && isBeside(taken, other);
  return leavesWiderWay || isSignpost || looksAlike || (isStraighter && width >= takenWidth - 1);
}

function isBeside(taken: Branch, other: Branch): boolean {
  return Math.abs(other.angleDeg - taken.angleDeg) <= FORK_DEG;
}

function forkAmong(taken: Branch, others: readonly Branch[]): Fork | null {
  const beside = others.filter((other) => isBeside(taken, other) || turnOf(other.angleDeg) === turnOf(taken.angleDeg));
  const hasLeft = beside.some(({ angleDeg }) => angleDeg < taken.angleDeg);
  const hasRight = beside.some(({ angleDeg }) => angleDeg > taken.angleDeg);
  if (hasLeft) return hasRight ? "middle" : "right";
  return hasRight ? "left" : null;
}

function turnOf(angleDeg: number): Turn {
  const size = Math.abs(angleDeg);
  if (size < FROM_DEG.slight) return "straight";
  if (size < FROM_DEG.turn) return angleDeg < 0 ? "slightLeft" : "slightRight";
  if (size < FROM_DEG.sharp) return angleDeg < 0 ? "left" : "right";
  return angleDeg < 0 ? "sharpLeft" : "sharpRight";
}
