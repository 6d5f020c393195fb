import { landmarkKind } from "./landmark";

const summit = landmarkKind({ natural: "peak" });
const pass = landmarkKind({ natural: "saddle", mountain_pass: "yes" });
const viewpoint = landmarkKind({ tourism: "viewpoint" });
const CROSS = { "summit:cross": "yes" };

/** Each stands on a top of the generated terrain, which gives its height. */
export const SUMMITS = {
  hoherValdruner: summit("Hoher Valdruner", 6_050, 1_525, CROSS),
  kleinerValdruner: summit("Kleiner Valdruner", 6_350, 900),
  firnhorn: summit("Malfiner Firnhorn", 8_900, 3_150, CROSS),
  eisnadel: summit("Blaue Eisnadel", 8_500, 1_050),
  dohlenturm: summit("Dohlenturm", 9_900, 1_925),
  schartlkopf: summit("Welscher Schartlkopf", 10_450, 1_450),
  pizLavun: summit("Piz Lavun", 5_050, 1_500),
  fernerwaechter: summit("Fernerwächter", 5_800, 2_800),
  kristallzahn: summit("Kristallzahn", 5_150, 3_300),
  gamswarte: summit("Gamswarte", 6_200, 4_250),
  sulzeinerWand: summit("Sulzeiner Wand", 3_150, 3_150),
  pizMurtaun: summit("Piz Murtaun", 2_075, 2_350),
  hintererSaegezahn: summit("Hinterer Sägezahn", 3_425, 3_900),
  vordererSaegezahn: summit("Vorderer Sägezahn", 4_425, 5_050),
  grauerMoench: summit("Grauer Mönch", 1_600, 4_600),
  lavunspitze: summit("Lavunspitze", 1_000, 5_400),
  sulzeinkogel: summit("Sulzeinkogel", 1_500, 5_950, CROSS),
  murmelkopf: summit("Murmelkopf", 1_350, 7_200),
  malfinspitze: summit("Malfinspitze", 13_100, 3_975, CROSS),
  pizTschendra: summit("Piz Tschendra", 12_300, 2_450),
  tschendrahorn: summit("Tschendrahorn", 13_800, 2_400),
  seewand: summit("Malfiner Seewand", 11_200, 3_050),
  rostkogel: summit("Rostkogel", 12_450, 6_350),
  gafreinerTurm: summit("Gafreiner Turm", 11_600, 7_500),
  mittagswarte: summit("Mittagswarte", 9_475, 5_600, CROSS),
  gafreinspitze: summit("Gafreinspitze", 12_325, 9_300, CROSS),
  steinhuhnkopf: summit("Steinhuhnkopf", 11_050, 8_500),
  hoheRaune: summit("Hohe Raune", 14_650, 10_050),
  raunkogel: summit("Raunkogel", 13_100, 11_600),
  sonnwarte: summit("Sonnwarte", 10_325, 10_950, CROSS),
  spiegelhorn: summit("Spiegelhorn", 3_400, 8_550, CROSS),
  spiegelkopf: summit("Spiegelkopf", 3_800, 10_200),
  abendwarte: summit("Abendwarte", 4_600, 10_700, CROSS),
  dreiSennen: summit("Drei Sennen", 1_825, 9_050),
  lavunerSchafkopf: summit("Lavuner Schafkopf", 650, 10_950),
  tschirlkopf: summit("Tschirlkopf", 2_300, 11_850, CROSS),
  hochtschirl: summit("Hochtschirl", 2_050, 14_150, CROSS),
  arnikaberg: summit("Arnikaberg", 3_700, 13_750),
  obersarnerHorn: summit("Obersarner Horn", 2_800, 15_300),
  lavunerHirt: summit("Lavuner Hirt", 650, 15_000),
  valdrunerKoepfl: summit("Valdruner Köpfl", 6_275, 14_600, CROSS),
  sarnbruckerHorn: summit("Sarnbrucker Horn", 11_050, 14_450, CROSS),
  zirmwarte: summit("Zirmwarte", 12_050, 13_650),
  zirmkogel: summit("Hinterer Zirmstein", 14_700, 13_450),
  lavunerRoete: summit("Lavuner Röte", 200, 9_200),
  untersarnerKopf: summit("Untersarner Kopf", 12_150, 15_150),
};

export const PASSES = {
  tschirljoch: pass("Tschirljoch", 2_700, 13_050),
  sonnwartjoechl: pass("Sonnwartjöchl", 10_275, 9_875),
  malfinscharte: pass("Malfinscharte", 9_800, 5_050),
  spiegelscharte: pass("Spiegelscharte", 3_750, 9_700),
  gafreinscharte: pass("Gafreinscharte", 11_375, 8_825),
  zirmwartsattel: pass("Zirmwartsattel", 12_600, 13_425),
  murmeltoerl: pass("Murmeltörl", 1_400, 6_850),
  murtaunjoch: pass("Murtaunjoch", 3_525, 2_950),
  obersarnerSattel: pass("Obersarner Sattel", 2_425, 14_850),
};

export const VIEWPOINTS = {
  seekanzel: viewpoint("Seekanzel", 6_550, 10_250),
  fernerblick: viewpoint("Fernerblick", 6_650, 5_150),
  sarnblick: viewpoint("Sarnblick", 7_450, 18_900),
  malfinerEck: viewpoint("Malfiner Eck", 9_250, 8_250),
};
