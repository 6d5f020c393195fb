import type { PlaceType } from "../contract/places";

export const HUT_OR_INN: readonly PlaceType[] = ["hut", "inn"];

export function isHutOrInn(type: PlaceType): boolean {
  return HUT_OR_INN.includes(type);
}

/** The places that people walk to, and that are given the grade of their approach. */
export function isDestination(type: PlaceType): boolean {
  return type === "summit" || type === "hut" || type === "pass" || type === "viewpoint";
}
