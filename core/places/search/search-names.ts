import FlatQueue from "flatqueue";
import { metresPerDegree } from "../../geo/plane";
import type { Point } from "../../geo/point";
import { lastIndexAtMost } from "../../math/interpolate";
import { foldWords } from "./fold";
import { matchKeys, type KeyRange } from "./match-keys";
import { fameAt, type NameIndex } from "./name-index";

/** How long a term must be to be allowed no, one and two typos. */
const LETTERS_FOR_TYPOS = [0, 4, 9];
const MAX_WORDS_APART = 6;

// A hit's score is the sum of these penalties, and 1 for each doubling of its distance beyond NEAR_M.
const NEAR_M = 10_000;
const TYPO_PENALTY = 7;
const UNFINISHED_PENALTY = 2;
const INNER_WORD_PENALTY = 1;
const WORDS_APART_PENALTY = 4;
const OBSCURITY_PENALTY = 2;

export interface NameQuery {
  text: string;
  near?: Point;
  limit: number;
  accept?: (entry: number) => boolean;
}

export interface NameHit {
  entry: number;
  /** Lower is better. Scores compare across indexes. */
  score: number;
}

interface Ranking {
  offer(key: number, penalty: number): void;
  /** Whether a hit with this penalty could still be listed. */
  hasRoomFor(penalty: number): boolean;
  hits(): NameHit[];
}

/** Best first. */
export function searchNames(index: NameIndex, query: NameQuery): NameHit[] {
  const words = foldWords(query.text);
  const joined = words.join("");
  if (!joined) return [];
  const ranking = startRanking(index, query);
  for (let maxTypos = 0; maxTypos <= typosAllowedIn(joined); maxTypos++) {
    // A typo is supposed only where that could give the best hit. Behind a good one, it would be clutter.
    if ((ranking.hits()[0]?.score ?? Infinity) < maxTypos * TYPO_PENALTY) break;
    offerRanges(index, matchKeys(index, joined, maxTypos), ranking);
    if (words.length > 1 && words.length <= MAX_WORDS_APART && ranking.hasRoomFor(WORDS_APART_PENALTY)) {
      const matches = words.map((word) => matchKeys(index, word, Math.min(maxTypos, typosAllowedIn(word))));
      offerWordsApart(index, matches, ranking);
    }
  }
  return ranking.hits();
}

function typosAllowedIn(term: string): number {
  return lastIndexAtMost(LETTERS_FOR_TYPOS, term.length);
}

function offerRanges({ keyIsName }: NameIndex, ranges: KeyRange[], { offer }: Ranking): void {
  for (const { from, to, typos, isWhole } of ranges) {
    const penalty = typos * TYPO_PENALTY + (isWhole ? 0 : UNFINISHED_PENALTY);
    for (let key = from; key < to; key++) offer(key, keyIsName[key] ? penalty : penalty + INNER_WORD_PENALTY);
  }
}

/** Entries that hold every word, in any order: "refugi juclar" for Refugi de Juclar. */
function offerWordsApart({ keyEntries, entryCount }: NameIndex, matches: KeyRange[][], { offer }: Ranking): void {
  const wordsFound = new Uint8Array(entryCount);
  const typosFound = new Uint8Array(entryCount);
  matches.forEach((ranges, wordsBefore) => {
    for (const { from, to, typos } of ranges.sort((a, b) => a.typos - b.typos)) {
      for (let key = from; key < to; key++) {
        const entry = keyEntries[key]!;
        if (wordsFound[entry] !== wordsBefore) continue;
        wordsFound[entry] = wordsBefore + 1;
        if (typos > 0) typosFound[entry]! += typos;
        if (wordsBefore === matches.length - 1) offer(key, WORDS_APART_PENALTY + typosFound[entry]! * TYPO_PENALTY);
      }
    }
  });
}

function startRanking(index: NameIndex, { near, limit, accept }: NameQuery): Ranking {
  const { keyLats, keyLons, keyEntries } = index;
  const { lat, lon } = near ?? { lat: 0, lon: 0 };
  const scale = near ? metresPerDegree(lat) : { lat: 0, lon: 0 };
  const scores = new Map<number, number>();
  const worstFirst = new FlatQueue<number>();
  let toBeat = Infinity;
  let reachM = Infinity;

  function offer(key: number, penalty: number): void {
    const northM = (keyLats[key]! - lat) * scale.lat;
    const eastM = (keyLons[key]! - lon) * scale.lon;
    const distanceM = Math.sqrt(northM * northM + eastM * eastM);
    if (distanceM > reachM) return;
    const score = penalty + OBSCURITY_PENALTY * (1 - fameAt(index, key)) + Math.log2(1 + distanceM / NEAR_M);
    if (score < toBeat) list(keyEntries[key]!, score);
  }

  function list(entry: number, score: number): void {
    if (score >= (scores.get(entry) ?? Infinity) || accept?.(entry) === false) return;
    scores.set(entry, score);
    worstFirst.push(entry, -score);
    while (scores.size > limit) {
      toBeat = -worstFirst.peekValue()!;
      reachM = NEAR_M * (2 ** toBeat - 1);
      const worst = worstFirst.pop()!;
      // An entry whose score has improved is in the queue twice.
      if (scores.get(worst) === toBeat) scores.delete(worst);
    }
  }

  const hits = (): NameHit[] =>
    [...scores].map(([entry, score]) => ({ entry, score })).sort((a, b) => a.score - b.score || a.entry - b.entry);
  return { offer, hits, hasRoomFor: (penalty) => penalty < toBeat };
}
