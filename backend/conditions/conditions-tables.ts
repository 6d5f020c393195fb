import type { BulletinDetails, BulletinHead } from "@gratweg/core/contract/avalanche";
import type { ForecastPoint, Series } from "@gratweg/core/contract/weather";
import type { WinterFacts } from "@gratweg/core/contract/winter";
import type { ColumnType, JSONColumnType } from "kysely";

type Instant = ColumnType<Date, Date | string, Date | string>;

interface SeriesColumns {
  firstHour: number;
  steps: JSONColumnType<Series["values"]>;
}

export interface ConditionsTables {
  forecasts: Omit<ForecastPoint, "issuedAt"> & SeriesColumns & { issuedAt: Instant; endHour: number };
  weatherHistory: SeriesColumns & { forecastId: string };
  avalancheRegions: { id: string; inForce: string; outline: string };
  avalancheRegionNames: { id: string; name: string };
  avalancheBulletins: Omit<BulletinHead, "issuedAt" | "validFrom" | "validTo"> & {
    issuedAt: Instant;
    validFrom: Instant;
    validTo: Instant;
    details: JSONColumnType<BulletinDetails>;
  };
  winterFeatures: { id: string; facts: JSONColumnType<WinterFacts>; lengthM: number | null; line: string };
  winterStatuses: { featureId: string; open: boolean; statusAt: Date; isSample: boolean };
}
