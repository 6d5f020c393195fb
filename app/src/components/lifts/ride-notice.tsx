import type { ReactElement } from "react";
import type { PlanProps } from "@/components/routes/planner/plan-props";
import { Notice } from "@/components/status/notice";
import { useLiftChecks } from "@/hooks/lifts/useLiftChecks";
import { useRideWords } from "@/hooks/lifts/useRideWords";

/** The rides that the plan cannot count on. */
export function RideNotice({ plan, timeline }: PlanProps): ReactElement | null {
  const wordsOf = useRideWords();
  const doubtful = useLiftChecks(plan, timeline).filter(({ reach }) => reach.verdict !== "green");
  if (doubtful.length === 0) return null;

  const lines = doubtful
    .map(wordsOf)
    .map(({ title, verdict, note }) => `${title}: ${[verdict, note].filter(Boolean).join(", ")}`);
  const tone = doubtful.some(({ reach }) => reach.verdict === "red") ? "danger" : "caution";
  return <Notice tone={tone} icon="gondola" message={lines.join("\n")} />;
}
