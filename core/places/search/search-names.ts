import FlatQueue from "flatqueue";
import { metresPerDegree } from "../../geo/plane";
import type { Point } from "../../geo/point";
import { foldWords } from "./fold";
import { matchKeys, type KeyRange } from "./match-keys";
import { fameAt, type NameIndex } from "./name-index";

const ONE_TYPO_FROM_LETTERS = 4;
const TWO_TYPOS_FROM_LETTERS = 9;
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

type Offer = (entry: number, penalty: number) => void;

/** Best first. */
export function searchNames(index: NameIndex, query: NameQuery): NameHit[] {
  const words = foldWords(query.text);
  if (words.length === 0) return [];
  const { offer, hits } = collectBest(index, query);
  for (const { from, to, typos, isWhole } of matchTerm(index, words.join(""))) {
    const penalty = typos * TYPO_PENALTY + (isWhole ? 0 : UNFINISHED_PENALTY);
    for (let key = from; key < to; key++) {
      offer(index.keyEntries[key]!, index.keyIsName[key] ? penalty : penalty + INNER_WORD_PENALTY);
    }
  }
  if (words.length > 1 && words.length <= MAX_WORDS_APART) offerWordsApart(index, words, offer);
  return hits();
}

/** Fewest typos first. */
function matchTerm(index: NameIndex, term: string): KeyRange[] {
  const maxTypos = term.length >= TWO_TYPOS_FROM_LETTERS ? 2 : term.length >= ONE_TYPO_FROM_LETTERS ? 1 : 0;
  return matchKeys(index, term, maxTypos).sort((a, b) => a.typos - b.typos);
}

/** Entries that hold every word, in any order: "refugi juclar" for Refugi de Juclar. */
function offerWordsApart(index: NameIndex, words: string[], offer: Offer): void {
  const wordsFound = new Uint8Array(index.fames.length);
  const typosFound = new Uint8Array(index.fames.length);
  words.forEach((word, wordsBefore) => {
    for (const { from, to, typos } of matchTerm(index, word)) {
      for (let key = from; key < to; key++) {
        const entry = index.keyEntries[key]!;
        if (wordsFound[entry] !== wordsBefore) continue;
        wordsFound[entry] = wordsBefore + 1;
        if (typos > 0) typosFound[entry]! += typos;
        if (wordsBefore === words.length - 1) offer(entry, WORDS_APART_PENALTY + typosFound[entry]! * TYPO_PENALTY);
      }
    }
  });
}

function collectBest(index: NameIndex, { near, limit, accept }: NameQuery): { offer: Offer; hits(): NameHit[] } {
  const scores = new Map<number, number>();
  const worstFirst = new FlatQueue<number>();
  const scale = metresPerDegree(near?.lat ?? 0);
  let toBeat = Infinity;

  function distancePenalty(entry: number): number {
    if (!near) return 0;
    const northM = (index.positions[entry * 2]! - near.lat) * scale.lat;
    const eastM = (index.positions[entry * 2 + 1]! - near.lon) * scale.lon;
    return Math.log2(1 + Math.sqrt(northM * northM + eastM * eastM) / NEAR_M);
  }

  function offer(entry: number, penalty: number): void {
    if (penalty >= toBeat) return;
    const score = penalty + OBSCURITY_PENALTY * (1 - fameAt(index, entry)) + distancePenalty(entry);
    if (score >= toBeat || score >= (scores.get(entry) ?? Infinity) || accept?.(entry) === false) return;
    scores.set(entry, score);
    worstFirst.push(entry, -score);
    while (scores.size > limit) {
      toBeat = -worstFirst.peekValue()!;
      const worst = worstFirst.pop()!;
      // An entry whose score has improved is in the queue twice.
      if (scores.get(worst) === toBeat) scores.delete(worst);
    }
  }

  const hits = (): NameHit[] =>
    [...scores].map(([entry, score]) => ({ entry, score })).sort((a, b) => a.score - b.score || a.entry - b.entry);
  return { offer, hits };
}
