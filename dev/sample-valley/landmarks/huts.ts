import { landmarkKind } from "./landmark";

const hut = landmarkKind({ tourism: "alpine_hut", operator: "Bergverein Valdrun" });
const shelter = landmarkKind({ tourism: "wilderness_hut", fee: "no" });
const inn = landmarkKind({ amenity: "restaurant", cuisine: "regional" });
const spring = landmarkKind({ natural: "spring" });

/** A telephone number might reach someone, so there are none. */
function contact(host: string): Record<string, string> {
  return { website: `https://${host}.example`, email: `info@${host}.example` };
}

/** The first three are the nights of the four-day tour. */
export const HUTS = {
  gafreinerHuette: hut("Gafreiner Hütte", 10_675, 9_750, {
    ...contact("gafreiner-huette"),
    beds: "64",
    opening_hours: "Mo-Su 07:00-22:00",
    description: "A stone hut in the cirque behind the Sonnwarte, staffed all year.",
  }),
  malfinerHuette: hut("Malfiner Hütte", 11_700, 4_600, {
    ...contact("malfiner-huette"),
    beds: "48",
    opening_hours: "Jun 15-Sep 30 06:00-22:00",
  }),
  sulzeinerHuette: hut("Sulzeiner Hütte", 3_550, 6_325, {
    ...contact("sulzeiner-huette"),
    beds: "72",
    opening_hours: "Jun-Oct 06:30-22:00; Dec-Apr 08:00-20:00",
  }),
  fernerhaus: hut("Valdruner Fernerhaus", 7_600, 4_950, {
    ...contact("fernerhaus"),
    beds: "36",
    opening_hours: "Jun-Sep",
  }),
  spiegellackenhuette: hut("Spiegellackenhütte", 4_750, 9_800, {
    ...contact("spiegellacke"),
    beds: "28",
    opening_hours: "Mo-Su 09:00-17:00",
  }),
  zirmlackenhuette: hut("Zirmlackenhütte", 13_175, 13_650, { beds: "22" }),
  tschirljochhaus: hut("Tschirljochhaus", 2_775, 12_950, {
    ...contact("tschirljoch"),
    beds: "30",
    opening_hours: "Tu-Su 08:00-20:00; PH 08:00-20:00",
  }),
  murtaunbiwak: shelter("Murtaunbiwak", 4_175, 3_500, { beds: "8" }),
};

export const INNS = {
  sarnbruckerHof: inn("Sarnbrucker Hof", 8_700, 16_890, {
    ...contact("sarnbrucker-hof"),
    opening_hours: "Mo-Sa 11:00-23:00; Su,PH 11:00-21:00",
  }),
  steinhuhn: inn("Gasthof Steinhuhn", 7_700, 12_650, { ...contact("steinhuhn"), opening_hours: "10:00-22:00" }),
  seewirt: inn("Valdruner Seewirt", 7_900, 10_810, { opening_hours: "We-Su 11:30-14:00,17:30-21:30" }),
  fernerwirt: inn("Fernerwirt", 7_500, 7_720, { opening_hours: "Tu off" }),
  sonnwartstube: inn("Sonnwartstube", 9_325, 11_675, { amenity: "cafe", opening_hours: "09:00-16:00" }),
  gafreinalm: inn("Gafreinalm", 11_550, 11_950, { ...contact("gafreinalm"), opening_hours: "10:00-17:00" }),
  malfinalm: inn("Malfinalm", 10_150, 7_175, { opening_hours: "Jun-Sep 09:00-18:00" }),
  sulzeinalm: inn("Sulzeinalm", 4_900, 7_550, { opening_hours: "May 15-Oct 26 Tu-Su 10:00-18:00" }),
  koepflalm: inn("Köpflalm", 6_050, 13_600, { opening_hours: "Th-Su 10:00-18:00; Dec-Mar Fr,Sa 10:00-23:00" }),
  sonnalm: inn("Sarner Sonnalm", 7_350, 19_450),
};

export const SPRINGS = {
  gafreinerBruendl: spring("Gafreiner Bründl", 11_250, 10_850, { drinking_water: "yes" }),
  hirtenquelle: spring("Malfiner Hirtenquelle", 11_250, 6_000, { drinking_water: "yes" }),
  rostwasser: spring("Rostwasser", 5_750, 6_850),
};
