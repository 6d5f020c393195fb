import { findOrCreateAccount } from "@gratweg/backend/account/user-repository";
import type { ServerContext } from "@gratweg/backend/context";
import { publishSpot } from "@gratweg/backend/discover/photo-spot-service";
import { regionPack } from "@gratweg/backend/map/region-pack";
import { placesPack } from "@gratweg/backend/places/places-pack";
import { centreOf } from "@gratweg/core/geo/bounds";
import sharp from "sharp";
import { noiseFor } from "../sample-valley/chance";

const PAINTER_EMAIL = "samples@gratweg.example";
const WITHIN_M = 50_000;
const [WIDTH, HEIGHT] = [1200, 900];

/** The top of the sky, its foot, and the ground. */
const MOODS = [
  ["#31457a", "#f7b27a", "#1d1b33"],
  ["#5fa3dc", "#e8f2f8", "#15392c"],
  ["#8fb0d1", "#fbe3bd", "#28394d"],
  ["#59467e", "#f3a7a0", "#211a35"],
];

/** Drawn pictures, at summits in the middle of whichever region is loaded. */
export async function seedPhotoSpots(context: ServerContext): Promise<void> {
  const { db, packs } = context;
  const region = packs.find(regionPack);
  const painter = await findOrCreateAccount(context, PAINTER_EMAIL);
  const seeded = await db.selectFrom("photoSpots").select("id").where("ownerId", "=", painter.id).executeTakeFirst();
  if (!region || seeded) return;
  const summits = packs
    .require(placesPack)
    .near(centreOf(region.bounds), WITHIN_M, { types: ["summit"], limit: MOODS.length });
  for (const [index, { name, lat, lon }] of summits.entries()) {
    const picture = await sharp(Buffer.from(drawRidges(name, MOODS[index]!)))
      .jpeg()
      .toBuffer();
    await publishSpot(
      context,
      painter,
      { lat, lon, name: `${name} (sample)`, description: "A drawn sample, not the real view." },
      picture,
    );
  }
}

function drawRidges(seed: string, [zenith, horizon, ground]: string[]): string {
  const ridges = [0.2, 0.4, 0.65, 0.95].map((nearness) => {
    const noise = noiseFor(`${seed} ${nearness}`, 900, 6);
    const points = Array.from(
      { length: WIDTH / 6 + 1 },
      (_, step) => `${step * 6} ${HEIGHT * (0.3 + nearness / 2 + Math.abs(noise(step * 6, 0)) / 6)}`,
    );
    const path = `d="M${points.join("L")}V${HEIGHT}H0Z"`;
    return `<path ${path} fill="${horizon}"/><path ${path} fill="${zenith}" opacity="0.3"/><path ${path} fill="${ground}" opacity="${nearness}"/>`;
  });
  const sky = `<linearGradient id="sky" x2="0" y2="0.55"><stop stop-color="${zenith}"/><stop offset="1" stop-color="${horizon}"/></linearGradient>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">${sky}<rect width="100%" height="100%" fill="url(#sky)"/>${ridges.join("")}</svg>`;
}
