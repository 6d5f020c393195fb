import { winterStatus } from "@gratweg/core/conditions/winter-status";
import type { BoundsQuery } from "@gratweg/core/contract/common";
import { MAX_WINTER_FEATURES, type WinterFeature, type WinterKind } from "@gratweg/core/contract/winter";
import type { Db } from "../../db/database";
import { drawnForView, touchesView } from "../view-geometry";

/** One way can be both a toboggan run and a walking trail. */
export function winterFeatureId(wayId: string, kind: WinterKind): string {
  return `${wayId}-${kind}`;
}

export async function winterFeaturesInView(db: Db, view: BoundsQuery, now: Date): Promise<WinterFeature[]> {
  const rows = await db
    .selectFrom("winterFeatures")
    .leftJoin("winterStatuses", "featureId", "id")
    .select(["id", "facts", "lengthM", "open", "statusAt", "isSample"])
    .select(drawnForView<{ coordinates: [number, number][] }>("line", view).as("line"))
    .where(touchesView("line", view))
    .orderBy("lengthM", (order) => order.desc().nullsLast())
    .limit(MAX_WINTER_FEATURES)
    .execute();
  return rows.map(({ id, facts, lengthM, line, open, isSample, ...row }) => {
    const statusAt = row.statusAt?.toISOString() ?? null;
    return {
      id,
      ...facts,
      geometry: line.coordinates.map(([lon, lat]) => ({ lat, lon })),
      lengthM,
      open: winterStatus({ open, statusAt }, now) === "unknown" ? null : open,
      statusAt,
      isSampleStatus: isSample ?? false,
    };
  });
}
