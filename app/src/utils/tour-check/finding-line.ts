import type { Doubt } from "@gratweg/core/tour-check/deadline";

/** A finding in words. */
export interface FindingLine {
  /** Makes sense alone, as the folded card shows it. */
  title: string;
  reason?: string;
  /** Where the data is from, and how old it is. */
  basis?: string;
  doubt?: Doubt;
}

export function dotted(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(" · ");
}

export function doubtIfSample(source: { isSample: boolean } | null | undefined): Doubt | undefined {
  return source?.isSample ? "sample" : undefined;
}
