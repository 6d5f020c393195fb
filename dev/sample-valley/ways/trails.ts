import type { Tags } from "@gratweg/core/map/tags";
import { HUTS, INNS, SPRINGS } from "../landmarks/huts";
import { BUS_STOPS, LIFT_STATIONS, RAILWAY_STATIONS } from "../landmarks/stops";
import { PASSES, SUMMITS, VIEWPOINTS } from "../landmarks/summits";
import { VILLAGES } from "../landmarks/villages";
import { MTB_ROUTE } from "./roads";
import { PATH, type Course, type WayPlan } from "./way";

const KINDS = {
  T1: { gradient: 0.16, tags: { sac_scale: "hiking", surface: "fine_gravel" } },
  T2: { gradient: 0.24, tags: { sac_scale: "mountain_hiking", surface: "ground" } },
  T3: { gradient: 0.28, tags: { sac_scale: "demanding_mountain_hiking", surface: "ground" } },
  T4: { gradient: 0.42, tags: { sac_scale: "alpine_hiking", surface: "rock", trail_visibility: "intermediate" } },
  T5: { gradient: 0.65, tags: { sac_scale: "demanding_alpine_hiking", surface: "rock", trail_visibility: "bad" } },
  ungraded: { gradient: 0.3, tags: {} },
  footway: { gradient: 0.2, tags: { highway: "footway", surface: "paving_stones" } },
  ferrata: { gradient: 1.1, tags: { highway: "via_ferrata", via_ferrata_scale: "3", name: "Dohlen-Klettersteig" } },
  mtb: { gradient: 0.12, tags: { "mtb:scale": "1", bicycle: "designated", surface: "dirt" } },
};

const HIGH_TRAIL = { route: "hiking", network: "rwn", name: "Valdruner Höhenweg", ref: "700" };
const SUNNY_TRAIL = marked(740, "Sarner Sonnenweg");

function trail(kind: keyof typeof KINDS, course: Course, route?: Tags): WayPlan {
  const { gradient, tags } = KINDS[kind];
  return {
    build: { ...PATH, gradient },
    course,
    tags: { highway: "path", name: route?.name, ...tags },
    routes: route && [route],
  };
}

function marked(ref: number, name?: string): Tags {
  return { route: "hiking", network: "lwn", ref: String(ref), name };
}

const { valdrun, valdrunAmSee, hintervaldrun, tschirl, sarnbruck, obersarn, untersarn, gafrein } = VILLAGES;

// prettier-ignore
export const TRAILS: WayPlan[] = [
  trail("T2", [valdrun, [8_500, 12_850], [9_600, 12_750], gafrein], HIGH_TRAIL),
  trail("T2", [gafrein, [11_250, 11_750], SPRINGS.gafreinerBruendl, [10_850, 10_300], HUTS.gafreinerHuette, PASSES.sonnwartjoechl], HIGH_TRAIL),
  trail("T2", [PASSES.sonnwartjoechl, [9_700, 9_200], VIEWPOINTS.malfinerEck, [9_800, 7_750], INNS.malfinalm, SPRINGS.hirtenquelle, HUTS.malfinerHuette], HIGH_TRAIL),
  trail("T3", [HUTS.malfinerHuette, [11_200, 5_150], [10_400, 5_150], PASSES.malfinscharte, [8_700, 5_100], HUTS.fernerhaus], HIGH_TRAIL),
  trail("T3", [HUTS.fernerhaus, [7_150, 4_800], VIEWPOINTS.fernerblick, [6_050, 5_400], [6_150, 6_300], SPRINGS.rostwasser], HIGH_TRAIL),
  trail("T2", [SPRINGS.rostwasser, [5_000, 7_000], [4_300, 6_500], HUTS.sulzeinerHuette], HIGH_TRAIL),
  trail("T3", [HUTS.sulzeinerHuette, [3_700, 7_300], [4_150, 8_300], [4_450, 8_950], HUTS.spiegellackenhuette], HIGH_TRAIL),
  trail("T2", [HUTS.spiegellackenhuette, [5_700, 10_150], VIEWPOINTS.seekanzel, [6_900, 11_000], [7_100, 11_900], valdrun], HIGH_TRAIL),

  trail("T1", [valdrunAmSee, [7_500, 10_600], [7_550, 9_400], [7_350, 8_600], hintervaldrun], marked(1, "Seeuferweg")),
  trail("T1", [LIFT_STATIONS.cableCarBottom, [7_850, 11_600], valdrunAmSee], marked(2, "Wiesenweg")),
  trail("T1", [[8_000, 16_850], [8_000, 15_600], [8_150, 14_600], [7_600, 13_500], [7_250, 12_850]], marked(3, "Klammweg")),
  trail("T2", [LIFT_STATIONS.cableCarBottom, [8_500, 11_800], LIFT_STATIONS.cableCarTop, INNS.sonnwartstube, LIFT_STATIONS.chairTop, SUMMITS.sonnwarte, PASSES.sonnwartjoechl], marked(711, "Sonnwartsteig")),
  trail("T2", [[8_550, 9_300], VIEWPOINTS.malfinerEck], marked(712)),
  trail("T2", [hintervaldrun, [8_500, 7_250], [9_400, 7_050], INNS.malfinalm], marked(713, "Malfiner Steig")),
  trail("T2", [hintervaldrun, [6_950, 6_900], [7_050, 5_800], HUTS.fernerhaus], marked(714, "Achensteig")),
  trail("T2", [[7_350, 8_300], [6_300, 8_150], [5_400, 8_050], INNS.sulzeinalm, [4_200, 7_100], HUTS.sulzeinerHuette], marked(715, "Sulzeiner Steig")),
  trail("T2", [tschirl, [5_550, 11_600], [5_600, 10_800], HUTS.spiegellackenhuette], marked(716)),
  trail("T3", [HUTS.spiegellackenhuette, [4_350, 9_900], PASSES.spiegelscharte, [2_900, 10_100], [2_700, 11_000], [3_000, 12_100], HUTS.tschirljochhaus, PASSES.tschirljoch], marked(717, "Sennensteig")),
  trail("T2", [[7_500, 13_300], [6_800, 13_750], INNS.koepflalm, SUMMITS.valdrunerKoepfl], marked(721, "Köpflsteig")),
  trail("T3", [SUMMITS.valdrunerKoepfl, [5_400, 14_650], [4_700, 13_900], SUMMITS.arnikaberg, [2_900, 13_800], SUMMITS.hochtschirl], marked(722, "Tschirler Gratweg")),
  trail("T2", [PASSES.tschirljoch, SUMMITS.hochtschirl, PASSES.obersarnerSattel, [2_000, 15_600], [1_950, 16_800], obersarn], marked(723)),
  trail("T2", [INNS.gafreinalm, [12_200, 12_700], PASSES.zirmwartsattel, HUTS.zirmlackenhuette, [13_100, 14_800], [13_350, 16_300], untersarn], marked(731, "Zirmsteig")),
  trail("T2", [sarnbruck, [9_300, 15_700], [10_500, 15_150], SUMMITS.sarnbruckerHorn], marked(732, "Hornsteig")),
  trail("T3", [SUMMITS.sarnbruckerHorn, [11_300, 13_850], SUMMITS.zirmwarte, PASSES.zirmwartsattel], marked(733)),
  trail("T2", [[8_000, 17_900], [7_300, 18_200], VIEWPOINTS.sarnblick, INNS.sonnalm], marked(741)),
  trail("T2", [INNS.sonnalm, [6_000, 19_600], [4_000, 19_650], [2_700, 19_700], [1_500, 19_600], [100, 19_700]], SUNNY_TRAIL),
  trail("T2", [INNS.sonnalm, [8_400, 19_750], [10_000, 19_650], [12_200, 19_650], [14_900, 19_700]], SUNNY_TRAIL),
  trail("T2", [RAILWAY_STATIONS.obersarn, [2_200, 19_650]], marked(742)),
  trail("T2", [RAILWAY_STATIONS.untersarn, [12_650, 19_650]], marked(743)),

  trail("T3", [HUTS.gafreinerHuette, PASSES.gafreinscharte, SUMMITS.steinhuhnkopf], marked(751)),
  trail("T4", [PASSES.gafreinscharte, [11_900, 9_150], SUMMITS.gafreinspitze], marked(752)),
  trail("T3", [PASSES.malfinscharte, SUMMITS.mittagswarte], marked(753)),
  trail("T4", [HUTS.malfinerHuette, [12_500, 4_200], SUMMITS.malfinspitze], marked(754)),
  trail("T4", [HUTS.malfinerHuette, [11_500, 3_700], SUMMITS.seewand]),
  trail("T3", [HUTS.sulzeinerHuette, [2_400, 6_650], PASSES.murmeltoerl, SUMMITS.murmelkopf], marked(755)),
  trail("T4", [PASSES.murmeltoerl, SUMMITS.sulzeinkogel], marked(756)),
  trail("T5", [SUMMITS.sulzeinkogel, SUMMITS.lavunspitze, [100, 4_000]]),
  trail("T3", [[6_050, 5_400], [5_200, 4_600], HUTS.murtaunbiwak], marked(757)),
  trail("T4", [HUTS.murtaunbiwak, PASSES.murtaunjoch]),
  trail("T3", [PASSES.spiegelscharte, SUMMITS.spiegelkopf, SUMMITS.abendwarte, [5_550, 11_200]], marked(758)),
  trail("T4", [PASSES.spiegelscharte, SUMMITS.spiegelhorn], marked(759)),
  trail("T2", [HUTS.tschirljochhaus, SUMMITS.tschirlkopf], marked(724)),
  trail("T2", [PASSES.obersarnerSattel, SUMMITS.obersarnerHorn], marked(725)),
  trail("T3", [PASSES.zirmwartsattel, [13_100, 12_400], SUMMITS.raunkogel], marked(734)),
  trail("T5", [HUTS.fernerhaus, [7_650, 3_900], [7_300, 2_700], [6_800, 1_500], SUMMITS.hoherValdruner]),
  trail("T5", [HUTS.fernerhaus, [8_400, 4_050], SUMMITS.firnhorn]),
  trail("T4", [PASSES.murtaunjoch, [3_400, 1_600], [1_800, 700], [100, 300]], marked(761)),
  trail("T4", [SUMMITS.seewand, [11_100, 2_000], [12_400, 950], [14_900, 300]], marked(762)),
  trail("T3", [PASSES.gafreinscharte, [12_300, 7_900], [13_600, 7_600], [14_900, 7_500]], marked(763)),
  trail("T3", [PASSES.murmeltoerl, [100, 6_400]], marked(764)),
  trail("T3", [SUMMITS.raunkogel, [14_000, 11_700], [14_900, 12_100]], marked(765)),
  trail("T4", [SUMMITS.malfinspitze, [14_900, 4_200]]),
  trail("ferrata", [[3_750, 7_500], SUMMITS.spiegelhorn]),

  trail("ungraded", [HUTS.sulzeinerHuette, [3_100, 5_400], { x: 2_900, y: 4_650 }]),
  trail("ungraded", [SUMMITS.tschirlkopf, [2_000, 11_000], [1_200, 10_750], SUMMITS.lavunerSchafkopf, [300, 12_400]]),
  trail("ungraded", [SUMMITS.hochtschirl, [1_300, 14_600], SUMMITS.lavunerHirt]),
  trail("ungraded", [SUMMITS.sarnbruckerHorn, [11_400, 14_950], SUMMITS.untersarnerKopf, [12_900, 15_600]]),
  trail("ungraded", [[4_500, 15_900], [4_100, 15_000], PASSES.obersarnerSattel]),
  trail("ungraded", [LIFT_STATIONS.chairBottom, INNS.sonnwartstube]),
  trail("mtb", [LIFT_STATIONS.chairBottom, [10_800, 12_100], INNS.gafreinalm], MTB_ROUTE),

  trail("footway", [BUS_STOPS.sarnbruckStation, RAILWAY_STATIONS.sarnbruck]),
  ...[INNS.sarnbruckerHof, INNS.steinhuhn, INNS.seewirt, INNS.fernerwirt].map((inn) => trail("footway", [[inn.x, inn.y], inn])),
];
