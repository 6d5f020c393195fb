import type { Tags } from "@gratweg/core/map/tags";
import { LIFT_STATIONS } from "../landmarks/stops";
import { VILLAGES } from "../landmarks/villages";
import { PATH, STREET, type Course, type WayPlan } from "./way";

const { cableCarBottom, cableCarTop, chairBottom, chairTop } = LIFT_STATIONS;
const TRAIL_HEAD = { x: 7_275, y: 12_550 };
const PISTE_GRADIENTS = { easy: 0.2, intermediate: 0.3, advanced: 0.42 };

/** In winter the forest road to the Köpflalm is the toboggan run. */
export const TOBOGGAN_RUN: Tags = { "piste:type": "sled", "piste:name": "Rodelbahn Köpflalm", lit: "yes" };

function piste(name: string, difficulty: keyof typeof PISTE_GRADIENTS, course: Course): WayPlan {
  return {
    build: { gradient: PISTE_GRADIENTS[difficulty], hairpinM: 500, leewayM: 300, isGraded: true },
    course,
    tags: { "piste:type": "downhill", "piste:difficulty": difficulty, name },
  };
}

/** These lie on snow alone, so they are no part of the network of ways. */
// prettier-ignore
export const PISTES: WayPlan[] = [
  piste("Panoramaabfahrt", "easy", [chairTop, [9_700, 11_450], cableCarTop]),
  piste("Almabfahrt", "intermediate", [cableCarTop, [9_400, 12_250], chairBottom]),
  piste("Gipfelabfahrt", "intermediate", [chairTop, [10_350, 11_750], chairBottom]),
  piste("Talabfahrt", "advanced", [cableCarTop, [8_900, 12_350], [8_400, 12_500], cableCarBottom]),
  {
    build: { ...STREET, gradient: 0.07 },
    course: [TRAIL_HEAD, [7_000, 12_300], { x: 7_225, y: 11_750 }, [7_280, 12_200], TRAIL_HEAD],
    tags: { "piste:type": "nordic", "piste:difficulty": "easy", "piste:grooming": "classic+skating", name: "Valdruner Dorfloipe" },
  },
  {
    build: { ...PATH, gradient: 0.2 },
    course: [VILLAGES.tschirl, [4_500, 12_250], { x: 3_650, y: 11_750 }],
    tags: { "piste:type": "hike", "piste:grooming": "backcountry", name: "Tschirler Schneeschuhpfad" },
  },
];
