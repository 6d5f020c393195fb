import { withAccountLock, type Account } from "@gratweg/backend/account/user-repository";
import { relearn } from "@gratweg/backend/activities/derived-records";
import { prepareOuting } from "@gratweg/backend/activities/prepare-outing";
import { findStored, storeActivity, type Origin } from "@gratweg/backend/activities/store-activity";
import type { ServerContext } from "@gratweg/backend/context";
import { regionPack } from "@gratweg/backend/map/region-pack";
import { placesPack } from "@gratweg/backend/places/places-pack";
import { graphPack } from "@gratweg/backend/routing/graph-pack";
import { centreOf } from "@gratweg/core/geo/bounds";
import { minutesAfter } from "@gratweg/core/pace/tour-days";
import { atAlpineHour } from "@gratweg/core/time/alpine-day";
import { randomFor } from "../sample-valley/chance";
import { recordOuting } from "./athlete";
import { favouriteTours, type Liking } from "./favourite-tours";

const DAYS = 3 * 365;
const SUMMER_MONTHS = { from: 4, to: 9 };
const SAMPLE: Origin = { source: "import-service", provider: "sample", isSample: true };
const LATEST = "latest";

const SUMMER: Liking[] = [
  { profile: "hike", goals: ["summit"], ascentM: [300, 1300], count: 6 },
  { profile: "mtb", goals: ["hut", "inn"], ascentM: [200, 1100], count: 1 },
];
const ALL_YEAR: Liking[] = [
  { profile: "run", goals: ["inn", "viewpoint", "hut"], ascentM: [200, 700], count: 1 },
  { profile: "hike", goals: ["inn", "hut"], ascentM: [200, 800], count: 1 },
  { profile: "run", goals: ["village"], ascentM: [0, 300], count: 1 },
];

/** Three years of someone who keeps returning to a few tours in the middle of the loaded region, and gets fitter. */
export async function seedOutings(context: ServerContext, owner: Account): Promise<void> {
  const { db, packs, services } = context;
  const region = packs.find(regionPack);
  if (!region || (await findStored(db, owner, SAMPLE, LATEST))) return;

  const now = services.clock.now();
  const [summer = [], allYear = []] = [SUMMER, ALL_YEAR].map((likings) =>
    likings.flatMap((liking) =>
      favouriteTours(packs.require(graphPack), packs.require(placesPack), centreOf(region.bounds), liking, now),
    ),
  );
  const random = randomFor("outings");
  for (let daysAgo = DAYS, count = 0; daysAgo > 0; count++) {
    const startAt = minutesAfter(atAlpineHour(now, 7, -daysAgo), Math.round(random(0, 180)));
    const month = startAt.getUTCMonth();
    const isSummer = month >= SUMMER_MONTHS.from && month <= SUMMER_MONTHS.to;
    const form = 0.8 * (1 - daysAgo / DAYS) + 0.2 * Math.sin((Math.PI * (month - 2)) / 12) ** 2;
    const tours = isSummer ? [...summer, ...allYear.slice(0, 1)] : allYear;
    // Most draws fall on the first few, as everyone has a home mountain.
    const tour = tours[Math.floor(random() ** 1.6 * tours.length)] ?? summer[0];
    if (!tour) return;

    daysAgo -= Math.round(isSummer ? random(4, 13) : random(12, 26));
    const id = daysAgo > 0 ? String(count) : LATEST;
    const outing = prepareOuting(recordOuting(tour, startAt, form, random), packs);
    await withAccountLock(db, owner.id, (locked) =>
      storeActivity({ ...context, db: locked }, owner, outing, { ...SAMPLE, id }),
    );
  }
  await relearn(context, owner);
}
