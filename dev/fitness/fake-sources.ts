import type { FitnessSource, SourceActivity } from "@gratweg/backend/activities/import/fitness-source";
import type { ServerContext } from "@gratweg/backend/context";
import { writeActivityGpx } from "@gratweg/core/activities/gpx-outings";
import { toTrackPoints } from "@gratweg/core/activities/track";
import type { FootProfile } from "@gratweg/core/pace/pace";
import { atAlpineHour } from "@gratweg/core/time/alpine-day";
import { simulateWalk } from "../simulator/walk";
import { summitTours } from "./summit-tours";

const OUTINGS = { hike: { count: 3, hour: 8, daysAgo: 2 }, run: { count: 2, hour: 16, daysAgo: 5 } };
const DAYS_APART = 9;

/** Two services and a health store that give their permission, and a service that refuses. */
export function fakeFitnessSources(getContext: () => ServerContext): FitnessSource[] {
  const fake = (
    profile: FootProfile,
    everyS: number,
  ): Pick<FitnessSource, "isSample" | "connect" | "listActivities"> => ({
    isSample: true,
    connect: () => Promise.resolve("sample grant"),
    listActivities: async () => outingsOf(getContext(), profile, everyS),
  });
  return [
    { ...fake("hike", 10), provider: "sample-watch", name: "Sample watch service", source: "import-service" },
    { ...fake("run", 5), provider: "sample-running", name: "Sample running club", source: "import-service" },
    // The same hikes as the watch's, as the phone in the pocket recorded them.
    { ...fake("hike", 15), provider: "sample-health", name: "Sample health store", source: "health" },
    {
      ...fake("run", 5),
      provider: "sample-refusing",
      name: "Sample service that refuses",
      source: "import-service",
      connect: () => Promise.resolve(null),
    },
  ];
}

function outingsOf({ packs, services }: ServerContext, sport: FootProfile, everyS: number): SourceActivity[] {
  const now = services.clock.now();
  const { count, hour, daysAgo } = OUTINGS[sport];
  return summitTours(packs, sport, count, now).map((plan, seed, { length }) => {
    const startAt = atAlpineHour(now, hour, -daysAgo - DAYS_APART * (length - 1 - seed));
    const download = async (): Promise<Uint8Array> => {
      const track = toTrackPoints(simulateWalk(plan, { seed, startAt, everyS, errorM: 1, heightErrorM: 1 }));
      return Buffer.from(writeActivityGpx({ name: "", sport, track }));
    };
    return { id: String(seed), download };
  });
}
