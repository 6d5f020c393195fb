import type { Point } from "../../geo/point";
import { packTexts } from "../text-column";
import { foldWords } from "./fold";

/** German writes these onto a name, and people type them apart or alone. In folded spelling. */
const COMPOUND_ENDING = /(?:hutte|haus|alm|alpe?|spitze?|horn|kopf|kogel|berg|joch|pass|sattel|scharte|see|bahn)$/;
const FAME_STEPS = 255;

export interface NamedEntry extends Point {
  names: readonly string[];
  /** From 0 to 1: how likely this is meant, among entries that match as well and lie as near. */
  fame: number;
}

/**
 * A suffix array over the folded names, with one key for each word: the name from that word to its end.
 * Sorted keys are a trie without its pointers, so prefixes and typos are found by halving ranges.
 */
export interface NameIndex {
  /** The names' UTF-16 code units, each name ending with a 0. */
  units: Uint16Array;
  /** Where each key starts in `units`, in the order of the keys. */
  keyStarts: Uint32Array;
  keyEntries: Uint32Array;
  /** 1 where the key is a whole name. */
  keyIsName: Uint8Array;
  /** Of each entry: lat, lon, lat, lon, … */
  positions: Float32Array;
  fames: Uint8Array;
}

export function fameAt({ fames }: NameIndex, entry: number): number {
  return fames[entry]! / FAME_STEPS;
}

export function buildNameIndex(entries: readonly NamedEntry[]): NameIndex {
  const texts: string[] = [];
  const starts: number[] = [];
  const owners: number[] = [];
  let offset = 0;
  entries.forEach(({ names }, entry) => {
    const spellings = new Map(names.map(foldWords).map((words) => [words.join(""), words]));
    for (const [text, words] of spellings) {
      texts.push(text);
      for (const word of words) {
        const endingAt = word.search(COMPOUND_ENDING);
        for (const start of endingAt > 0 ? [offset, offset + endingAt] : [offset]) {
          starts.push(start);
          owners.push(entry);
        }
        offset += word.length;
      }
      offset++;
    }
  });

  const { units } = packTexts(texts);
  const order = starts.map((_, key) => key).sort((a, b) => compareKeys(units, starts[a]!, starts[b]!));
  const keyStarts = new Uint32Array(order.map((key) => starts[key]!));
  const positions = new Float32Array(entries.length * 2);
  entries.forEach(({ lat, lon }, entry) => positions.set([lat, lon], entry * 2));
  return {
    units,
    keyStarts,
    keyEntries: new Uint32Array(order.map((key) => owners[key]!)),
    keyIsName: new Uint8Array(keyStarts.map((start) => (start === 0 || units[start - 1] === 0 ? 1 : 0))),
    positions,
    fames: new Uint8Array(entries.map(({ fame }) => fame * FAME_STEPS)),
  };
}

function compareKeys(units: Uint16Array, a: number, b: number): number {
  while (units[a] === units[b] && units[a] !== 0) {
    a++;
    b++;
  }
  return units[a]! - units[b]!;
}
