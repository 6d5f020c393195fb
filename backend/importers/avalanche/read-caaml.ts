import {
  ASPECTS,
  DANGER_LEVELS,
  dayPartSchema,
  problemTypeSchema,
  type BulletinDetails,
  type BulletinHead,
  type DangerScope,
} from "@gratweg/core/contract/avalanche";
import { instantSchema } from "@gratweg/core/contract/common";
import { readWebsite } from "@gratweg/core/places/contact";
import { greatest } from "d3-array";
import { compile } from "html-to-text";
import { z } from "zod";
import type { InputFile } from "../importer";
import { readJson } from "../json-files";
import { SAMPLE_SOURCE } from "../osm/pbf-header";

const RATINGS = ["low", "moderate", "considerable", "high", "very_high", "no_snow", "no_rating"] as const;

const plainText = compile({
  wordwrap: false,
  preserveNewlines: true,
  selectors: [
    ...["h1", "h2", "h3"].map((selector) => ({ selector, format: "paragraph" })),
    { selector: "img", format: "skip" },
  ],
});

const prose = z
  .string()
  .nullish()
  .transform((html) => plainText(html ?? "").trim() || null);
const texts = z.object({ highlights: prose, comment: prose });
const heightLimit = z.union([z.literal("treeline"), z.number(), z.string().regex(/^\d+$/).transform(Number)]).nullish();
const scoped = z.object({
  elevation: z.object({ lowerBound: heightLimit, upperBound: heightLimit }).nullish(),
  validTimePeriod: dayPartSchema.nullish(),
});
const author = z.object({ name: z.string().nullish(), website: z.string().nullish() }).nullish();

/** The parts of CAAML v6, EAWS profile, that we show. */
const caamlBulletin = z.object({
  publicationTime: instantSchema.nullish(),
  validTime: z.object({ startTime: instantSchema, endTime: instantSchema }),
  regions: z.array(z.object({ regionID: z.string().min(1), name: z.string().nullish() })),
  dangerRatings: z.array(scoped.extend({ mainValue: z.enum(RATINGS) })).default([]),
  avalancheProblems: z
    .array(scoped.extend({ problemType: problemTypeSchema, aspects: z.array(z.string()).default([]), comment: prose }))
    .default([]),
  highlights: prose,
  avalancheActivity: texts.nullish(),
  snowpackStructure: texts.nullish(),
  tendency: z.preprocess((one) => [one ?? []].flat(), z.array(texts)).default([]),
  source: z.object({ provider: author, person: author }).nullish(),
  customData: z.object({ CH: z.unknown().optional() }).nullish().catch(null),
});
type CaamlBulletin = z.infer<typeof caamlBulletin>;

export interface IssuedBulletin extends Omit<BulletinHead, "regionId"> {
  regions: CaamlBulletin["regions"];
  details: BulletinDetails;
}

export async function readCaaml(file: InputFile): Promise<IssuedBulletin[]> {
  const schema = z.object({ bulletins: z.array(caamlBulletin) });
  return (await readJson(file, schema, "an avalanche bulletin in CAAML v6")).bulletins.map(toBulletin);
}

function toBulletin(caaml: CaamlBulletin): IssuedBulletin {
  const { validTime, source, regions } = caaml;
  const details = detailsOf(caaml);
  // The Swiss bulletins name no source, and are known by their own extension.
  const publisher = source?.provider?.name ?? source?.person?.name ?? (caaml.customData?.CH ? "SLF" : null);
  return {
    level: greatest(details.ratings.map(({ level }) => level)) ?? null,
    issuedAt: new Date(caaml.publicationTime ?? validTime.startTime).toISOString(),
    validFrom: new Date(validTime.startTime).toISOString(),
    validTo: new Date(validTime.endTime).toISOString(),
    publisher,
    isSample: publisher === SAMPLE_SOURCE,
    regions,
    details,
  };
}

function detailsOf(caaml: CaamlBulletin): BulletinDetails {
  const joined = (parts: (string | null | undefined)[]): string | null => parts.filter(Boolean).join("\n\n") || null;
  return {
    ratings: caaml.dangerRatings.flatMap((rating) => {
      const level = DANGER_LEVELS.at(RATINGS.indexOf(rating.mainValue));
      return level ? { ...scopeOf(rating), level } : [];
    }),
    problems: caaml.avalancheProblems.map((problem) => ({
      ...scopeOf(problem),
      type: problem.problemType,
      aspects: ASPECTS.filter((aspect) => problem.aspects.includes(aspect)),
      text: problem.comment,
    })),
    headline: joined([caaml.highlights, caaml.avalancheActivity?.highlights]),
    assessment: caaml.avalancheActivity?.comment ?? null,
    snowpack: caaml.snowpackStructure?.comment ?? null,
    outlook: joined(caaml.tendency.flatMap(({ highlights, comment }) => [highlights, comment])),
    website: readWebsite(caaml.source?.provider?.website),
  };
}

function scopeOf({ elevation, validTimePeriod }: z.infer<typeof scoped>): DangerScope {
  return {
    above: elevation?.lowerBound ?? null,
    below: elevation?.upperBound ?? null,
    dayPart: validTimePeriod ?? "all_day",
  };
}
