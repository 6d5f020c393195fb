import { landmarkKind } from "./landmark";

const village = landmarkKind({ place: "village" });

export const VILLAGES = {
  sarnbruck: village("Sarnbruck", 8_625, 16_850, { place: "town", population: "4200" }),
  valdrun: village("Valdrun", 7_650, 12_600, { population: "1900" }),
  obersarn: village("Obersarn", 2_400, 17_775, { population: "760" }),
  untersarn: village("Untersarn", 12_600, 17_650, { population: "940" }),
  hintervaldrun: village("Hintervaldrun", 7_450, 7_775, { population: "520" }),
  valdrunAmSee: village("Valdrun am See", 7_800, 10_950, { place: "hamlet", population: "170" }),
  tschirl: village("Tschirl", 5_250, 12_625, { place: "hamlet", population: "140" }),
  gafrein: village("Gafrein", 10_700, 12_675, { place: "hamlet", population: "90" }),
};
