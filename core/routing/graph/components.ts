import type { Edge, Edges, Junction } from "./graph-data";

/** For each junction, the lowest one that the chosen edges connect it with. */
export function findComponents(
  { junctions }: Pick<Edges, "junctions">,
  junctionCount: number,
  connects: (edge: Edge) => boolean,
): Uint32Array {
  const parents = new Uint32Array(junctionCount).map((_, junction) => junction);
  const rootOf = (start: Junction): Junction => {
    let junction = start;
    while (parents[junction] !== junction) junction = parents[junction] = parents[parents[junction]!]!;
    return junction;
  };
  for (let edge = 0; edge < junctions.length / 2; edge++) {
    if (!connects(edge)) continue;
    const a = rootOf(junctions[2 * edge]!);
    const b = rootOf(junctions[2 * edge + 1]!);
    parents[Math.max(a, b)] = Math.min(a, b);
  }
  for (let junction = 0; junction < junctionCount; junction++) parents[junction] = parents[parents[junction]!]!;
  return parents;
}
