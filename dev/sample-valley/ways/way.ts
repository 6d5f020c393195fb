import type { Tags } from "@gratweg/core/map/tags";
import type { Spot } from "../sheet";

/** How a kind of way takes a slope. */
export interface Build {
  /** The gradient that it aims at. Steeper ground makes it wind, and climb up to half as steeply again. */
  gradient: number;
  /** The detour that is worth avoiding one hairpin. */
  hairpinM: number;
  /** How far it may stray from its planned course. */
  leewayM: number;
  /** Built with cuttings and banks, so that small bumps do not turn it. */
  isGraded: boolean;
}

export const ROAD: Build = { gradient: 0.065, hairpinM: 450, leewayM: 600, isGraded: true };
export const STREET: Build = { gradient: 0.12, hairpinM: 150, leewayM: 200, isGraded: true };
export const TRACK: Build = { gradient: 0.1, hairpinM: 420, leewayM: 650, isGraded: true };
export const PATH: Build = { gradient: 0.26, hairpinM: 22, leewayM: 380, isGraded: false };

/** A way runs through a landmark, and only near a pair of metres east and north. */
export type Course = (Spot | [x: number, y: number])[];

export interface WayPlan {
  build: Build;
  tags: Tags;
  /** An end that is no landmark joins a way nearby. */
  course: Course;
  /** The tags of its route relations. Ways that share the object share the relation. */
  routes?: Tags[];
}

export interface Way {
  line: Spot[];
  tags: Tags;
  routes?: Tags[];
}
