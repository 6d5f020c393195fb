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
  // Repeated for each key, so that ranking a long run of keys reads memory in order.
  keyLats: Float32Array;
  keyLons: Float32Array;
  keyFames: Uint8Array;
  entryCount: number;
}

export function fameAt({ keyFames }: NameIndex, key: number): number {
  return keyFames[key]! / FAME_STEPS;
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
  const keyEntries = order.map((key) => owners[key]!);
  const byKey = (read: (entry: NamedEntry) => number): number[] => {
    const values = entries.map(read);
    return keyEntries.map((entry) => values[entry]!);
  };
  return {
    units,
    keyStarts,
    keyEntries: new Uint32Array(keyEntries),
    keyIsName: new Uint8Array(keyStarts.map((start) => (start === 0 || units[start - 1] === 0 ? 1 : 0))),
    keyLats: new Float32Array(byKey(({ lat }) => lat)),
    keyLons: new Float32Array(byKey(({ lon }) => lon)),
    keyFames: new Uint8Array(byKey(({ fame }) => fame * FAME_STEPS)),
    entryCount: entries.length,
  };
}

function compareKeys(units: Uint16Array, a: number, b: number): number {
  while (units[a] === units[b] && units[a] !== 0) {
    a++;
    b++;
  }
  return units[a]! - units[b]!;
}
