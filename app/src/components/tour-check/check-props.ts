import type { FindingWords } from "@/hooks/tour-check/useFindingLines";
import type { CheckedTour } from "@/hooks/tour-check/useTourCheck";
import type { FindingLine } from "@/utils/tour-check/finding-line";

export interface CheckProps {
  check: CheckedTour;
  wordsOf: FindingWords;
  turnBacks: FindingLine[];
}
