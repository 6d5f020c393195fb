import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { SAMPLE_REGION_PREFIX } from "@gratweg/backend/importers/avalanche/region-importer";
import { SAMPLE_SOURCE } from "@gratweg/backend/importers/osm/pbf-header";
import { lerp } from "@gratweg/core/math/interpolate";
import { atAlpineHour } from "@gratweg/core/time/alpine-day";
import type { SampleArea } from "./sample-area";
import { sampleIssueTime } from "./sample-weather";

const VALID_TO_HOUR = 17;

const BULLETINS = [
  {
    regions: [{ regionID: `${SAMPLE_REGION_PREFIX}-1`, name: "Sample region west" }],
    dangerRatings: [
      { mainValue: "low", elevation: { upperBound: "treeline" } },
      { mainValue: "moderate", elevation: { lowerBound: "treeline" } },
    ],
    avalancheProblems: [{ problemType: "wind_slab", aspects: ["N", "NE", "E"], elevation: { lowerBound: "treeline" } }],
    avalancheActivity: {
      highlights: "Small drifts lie behind the ridges.",
      comment: "This bulletin is made up. The drifts are easy to see, and can be avoided.",
    },
  },
  {
    regions: [{ regionID: `${SAMPLE_REGION_PREFIX}-2`, name: "Sample region east" }],
    dangerRatings: [
      { mainValue: "moderate", elevation: { upperBound: "2000" } },
      { mainValue: "considerable", elevation: { lowerBound: "2000" } },
    ],
    avalancheProblems: [
      {
        problemType: "persistent_weak_layers",
        aspects: ["W", "NW", "N", "NE", "E"],
        elevation: { lowerBound: "2000" },
      },
      {
        problemType: "wet_snow",
        aspects: ["SE", "S", "SW"],
        elevation: { upperBound: "2400" },
        validTimePeriod: "later",
      },
    ],
    avalancheActivity: {
      highlights: "One person can release a slab on steep, shady slopes.",
      comment: "This bulletin is made up. Sunny slopes lose their firmness from midday on.",
    },
    snowpackStructure: { comment: "Last week's snow lies on loose, sugary grains." },
    tendency: [{ highlights: "A front with wind and new snow will raise the danger in two days." }],
  },
];

/** Two regions side by side, as EAWS outlines, and a CAAML v6 bulletin for each. */
export async function writeSampleBulletin(
  folder: string,
  { bounds, now }: Omit<SampleArea, "heightAt">,
): Promise<void> {
  const [west, south, east, north] = bounds;
  const features = BULLETINS.map(({ regions }, index) => {
    const [left, right] = [index, index + 1].map((edge) => lerp(west, east, edge / BULLETINS.length));
    const ring = [left, right, right, left, left].map((lon, corner) => [
      lon,
      corner === 2 || corner === 3 ? north : south,
    ]);
    return {
      type: "Feature",
      properties: { id: regions[0]!.regionID },
      geometry: { type: "Polygon", coordinates: [ring] },
    };
  });
  await writeFile(
    join(folder, "sample_micro-regions.geojson"),
    JSON.stringify({ type: "FeatureCollection", features }),
  );

  const publicationTime = sampleIssueTime(now);
  const validTime = { startTime: publicationTime, endTime: atAlpineHour(now, VALID_TO_HOUR, 1) };
  const issue = { publicationTime, validTime, lang: "en", source: { provider: { name: SAMPLE_SOURCE } } };
  const bulletins = BULLETINS.map((bulletin) => ({ ...issue, ...bulletin }));
  await writeFile(join(folder, "sample-bulletin.json"), JSON.stringify({ bulletins }));
}
