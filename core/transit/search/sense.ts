import { CALL } from "../timetable-data";

/**
 * A search runs forwards from a departure or backwards from an arrival. It multiplies every time by its sense, so
 * that less is better either way, and one piece of code serves both. Its words are those of the forward search.
 */
export type Sense = 1 | -1;
export const FORWARD: Sense = 1;
export const BACKWARD: Sense = -1;

export function opposite(sense: Sense): Sense {
  return sense === FORWARD ? BACKWARD : FORWARD;
}

/** Which of a call's two times the search gets on at: the departure, or going backwards the arrival. */
export function entrySide(sense: Sense): number {
  return sense === FORWARD ? 1 : 0;
}

export function noEntryFlag(sense: Sense): number {
  return sense === FORWARD ? CALL.noPickUp : CALL.noDropOff;
}
