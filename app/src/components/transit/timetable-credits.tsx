import type { TimetableNote } from "@gratweg/core/contract/transit";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "@/components/display/text";
import { useFormat } from "@/hooks/useFormat";

interface Props {
  timetables: TimetableNote[];
  color?: string;
}

export function TimetableCredits({ timetables, color }: Props): ReactElement | null {
  const { t } = useTranslation("transit");
  const format = useFormat();
  const lines = timetables.map(({ name, validFrom, validUntil }) =>
    t("credit", { name, from: format.date(validFrom), until: format.date(validUntil) }),
  );
  if (lines.length === 0) return null;
  return (
    <Text variant="bodySmall" muted color={color}>
      {[...new Set(lines)].join("\n")}
    </Text>
  );
}
