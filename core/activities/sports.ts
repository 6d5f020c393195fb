import type { Sport, TrackFigures } from "../contract/activities";
import { profileSchema, type Profile } from "../contract/planning";
import { PROFILE_WORDS } from "../gpx/gpx-courses";

const WALKING_UP_TO_KMH = 6.5;
const RUNNING_UP_TO_KMH = 14;

/** The first that matches. Strava's export names sports in the account's language. */
const SPORT_WORDS: [Sport, RegExp][] = [
  ["skitour", /backcountry|ski[-_ ]?tour|tourenski|ski de randonn|sci ?alpinismo/i],
  ["xc", /cross[-_ ]?country[-_ ]?ski|nordic[-_ ]?ski|langlauf|ski nordi|ski de fond|sci di fondo/i],
  ["snowshoe", /snowshoe|schneeschuh|raquette|ciaspol/i],
  ["ski", /(?<!water[-_ ]?|roller[-_ ]?)ski|snowboard|\bsci\b/i],
  ["swim", /swim|schwimm|natation|nuot/i],
  ["other", /motor|driving|flying|glid|skat|rowing|paddl|kayak|canoe|sail|surf|golf|horse/i],
  ...PROFILE_WORDS,
  ["road", /radf|vélo|ciclismo/i],
  ["run", /lauf|course à pied|corsa/i],
  ["hike", /hik|walk|mountaineer|climb|wander|spazier|randonn|marche|escursion|cammin|^(4|10)$/i],
];

export const SPORT_TITLES: Record<Sport, string> = {
  hike: "Hike",
  run: "Run",
  road: "Ride",
  gravel: "Gravel ride",
  mtb: "Mountain bike ride",
  ebike: "E-bike ride",
  skitour: "Ski tour",
  ski: "Skiing",
  xc: "Cross-country skiing",
  snowshoe: "Snowshoe hike",
  swim: "Swim",
  other: "Activity",
};

export function sportNamed(words: string | null | undefined): Sport | null {
  return SPORT_WORDS.find(([, pattern]) => pattern.test(words ?? ""))?.[0] ?? null;
}

/** For a file that does not say. */
export function sportBySpeed({ distanceM, movingSeconds }: TrackFigures): Sport {
  const speedKmh = (3.6 * distanceM) / Math.max(1, movingSeconds);
  if (speedKmh <= WALKING_UP_TO_KMH) return "hike";
  return speedKmh <= RUNNING_UP_TO_KMH ? "run" : "road";
}

/** Null for a sport that the planner does not know. */
export function profileOf(sport: Sport | null): Profile | null {
  return profileSchema.safeParse(sport).data ?? null;
}
