import { lerp } from "@gratweg/core/math/interpolate";
import { noiseFor } from "./chance";
import { distance, type Spot } from "./sheet";

const sway = noiseFor("sway", 1, 2);

export function between(from: Spot, to: Spot, share: number): Spot {
  return { x: lerp(from.x, to.x, share), y: lerp(from.y, to.y, share) };
}

export function pairs<Item>(items: readonly Item[]): [Item, Item][] {
  return items.slice(1).map((item, index) => [items[index]!, item]);
}

export function lengthOf(line: readonly Spot[]): number {
  return pairs(line).reduce((sum, [from, to]) => sum + distance(from, to), 0);
}

/** Adds points until none is further than `spacingM` from the next. */
export function densify(line: readonly Spot[], spacingM: number): Spot[] {
  const dense = pairs(line).flatMap(([from, to]) => {
    const count = Math.ceil(distance(from, to) / spacingM);
    return Array.from({ length: count }, (_, step) => between(from, to, step / count));
  });
  return [...dense, line.at(-1)!];
}

/** Chaikin's corner cutting. The ends stay, and no cut is longer than `maxCutM`, so that hairpins keep their reach. */
export function roundCorners(line: readonly Spot[], rounds: number, maxCutM: number = Infinity): Spot[] {
  if (rounds === 0) return [...line];
  const cut = pairs(line).flatMap(([from, to]) => {
    const share = Math.min(0.25, maxCutM / distance(from, to));
    return [between(from, to, share), between(from, to, 1 - share)];
  });
  return roundCorners([line[0]!, ...cut.slice(1, -1), line.at(-1)!], rounds - 1, maxCutM);
}

/** Bends a line by up to about `amplitudeM`, less towards its ends. */
export function meander(line: readonly Spot[], amplitudeM: number, wavelengthM: number): Spot[] {
  return line.map((spot) => {
    const reachM = Math.min(amplitudeM, distance(spot, line[0]!) / 3, distance(spot, line.at(-1)!) / 3);
    const [u, v] = [spot.x / wavelengthM, spot.y / wavelengthM];
    return { x: spot.x + reachM * sway(u, v), y: spot.y + reachM * sway(-v, u) };
  });
}

/** Cuts a line wherever the kind of its segments changes. */
export function splitLine<Item, Kind>(
  line: readonly Item[],
  kindOf: (from: Item, to: Item) => Kind,
): { kind: Kind; line: Item[] }[] {
  const parts: { kind: Kind; line: Item[] }[] = [];
  for (const [from, to] of pairs(line)) {
    const kind = kindOf(from, to);
    const last = parts.at(-1);
    if (last && last.kind === kind) last.line.push(to);
    else parts.push({ kind, line: [from, to] });
  }
  return parts;
}

/** The spot so far ahead and to the left, for someone at `from` who faces `towards`. */
export function stepFrom(from: Spot, towards: Spot, aheadM: number, leftM: number): Spot {
  const [east, north] = [
    (towards.x - from.x) / distance(from, towards),
    (towards.y - from.y) / distance(from, towards),
  ];
  return { x: from.x + aheadM * east - leftM * north, y: from.y + aheadM * north + leftM * east };
}

export function stepAtAngle(from: Spot, radians: number, distanceM: number): Spot {
  return { x: from.x + distanceM * Math.cos(radians), y: from.y + distanceM * Math.sin(radians) };
}
