import type { Bounds } from "@gratweg/core/geo/bounds";
import { PbfReader } from "pbf";

/** The `source` by which the invented sample valley is told from real data. */
export const SAMPLE_SOURCE = "Gratweg sample";
export const SUPPORTED_FEATURES = ["OsmSchema-V0.6", "DenseNodes"];
export const NANODEGREES = 1e9;

export interface PbfHeader {
  requiredFeatures: string[];
  optionalFeatures: string[];
  bounds?: Bounds;
  source?: string;
  dataAt?: Date;
  /** Names the region, in the extracts of those who publish updates. */
  updatesUrl?: string;
}

export function decodeHeader(bytes: Uint8Array): PbfHeader {
  const pbf = new PbfReader(bytes);
  const header: PbfHeader = { requiredFeatures: [], optionalFeatures: [] };
  for (let field; (field = pbf.nextField());) {
    if (field === 1) header.bounds = decodeBounds(new PbfReader(pbf.readBytes()));
    else if (field === 4) header.requiredFeatures.push(pbf.readString());
    else if (field === 5) header.optionalFeatures.push(pbf.readString());
    else if (field === 17) header.source = pbf.readString();
    else if (field === 34) header.updatesUrl = pbf.readString();
    else if (field === 32) {
      const dataAt = new Date(pbf.readVarint(true) * 1000);
      if (dataAt.getTime() > 0) header.dataAt = dataAt;
    }
  }
  return header;
}

/** Why a file with this header cannot be imported, if so. */
export function unsupportedFeature({ requiredFeatures, optionalFeatures }: PbfHeader): string | undefined {
  if (requiredFeatures.includes("HistoricalInformation")) {
    return "is a history file. Take its present state with: osmium time-filter in.osh.pbf -o out.osm.pbf";
  }
  if (optionalFeatures.includes("LocationsOnWays")) {
    return "keeps its coordinates on the ways (LocationsOnWays). Import the extract that it was made from.";
  }
  const unknown = requiredFeatures.find((feature) => !SUPPORTED_FEATURES.includes(feature));
  return unknown === undefined ? undefined : `needs the feature ${JSON.stringify(unknown)}, which is not supported.`;
}

function decodeBounds(pbf: PbfReader): Bounds {
  const sides: Record<number, number> = {};
  for (let field; (field = pbf.nextField());) sides[field] = pbf.readSVarint() / NANODEGREES;
  const { 1: west = 0, 2: east = 0, 3: north = 0, 4: south = 0 } = sides;
  return [west, south, east, north];
}
