import type { ReactElement } from "react";
import { Text } from "@/components/display/text";
import { Notice } from "@/components/status/notice";
import { usePlanWarnings } from "@/hooks/routes/usePlanWarnings";
import { useTheme } from "@/hooks/useTheme";
import type { PlanProps } from "./plan-props";

export function PlanWarnings({ plan }: PlanProps): ReactElement | null {
  const { tones } = useTheme();
  const lines = usePlanWarnings(plan);
  if (lines.length === 0) return null;

  return (
    <Notice tone="caution">
      {lines.map((line, index) => (
        <Text key={index} color={tones.caution.text}>
          {line}
        </Text>
      ))}
    </Notice>
  );
}
