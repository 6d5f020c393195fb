import { MAX_TRANSIT_TEXT } from "@gratweg/core/contract/transit";
import { packTexts, type TextColumn } from "@gratweg/core/places/text-column";
import type { Day } from "@gratweg/core/transit/transit-day";
import { millisecondsInDay } from "date-fns/constants";

const ZERO = "0".charCodeAt(0);
const TIME = /^\d{1,3}(?::[0-5]\d){1,2}$/;
const DATE = /^(\d{4})-?(\d\d)-?(\d\d)$/;

/** Seconds into the service day, which may run past 24:00. NaN if it is no time. */
export function readTime(text: string): number {
  if (!TIME.test(text)) return NaN;
  const colon = text.indexOf(":");
  return digits(text, 0, colon) * 3600 + digits(text, colon + 1, colon + 3) * 60 + digits(text, colon + 4, text.length);
}

/** Makes no string, since a national feed has a hundred million times. */
function digits(text: string, from: number, to: number): number {
  let value = 0;
  for (let at = from; at < to; at++) value = 10 * value + text.charCodeAt(at) - ZERO;
  return value;
}

/** NaN if it is no date. */
export function readDate(text: string): Day {
  const parts = DATE.exec(text);
  if (!parts) return NaN;
  const month = Number(parts[2]) - 1;
  const date = new Date(Date.UTC(Number(parts[1]), month, Number(parts[3])));
  return date.getUTCMonth() === month ? date.getTime() / millisecondsInDay : NaN;
}

export function readName(text: string): string {
  return text
    .replace(/[\p{Cc}\s]+/gu, " ")
    .slice(0, MAX_TRANSIT_TEXT)
    .trim();
}

/** Gives each new key the next number. */
export function numberOf<Key>(numbers: Map<Key, number>, key: Key): number {
  return numbers.get(key) ?? numbers.set(key, numbers.size).size - 1;
}

/** A feed's names, each held once. */
export class Texts {
  private readonly numbers = new Map([["", 0]]);

  add(text: string): number {
    return text ? numberOf(this.numbers, text) : 0;
  }

  pack(): TextColumn {
    return packTexts([...this.numbers.keys()].map(readName));
  }
}
