import type { Import } from "@gratweg/core/contract/imports";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/buttons/button";
import { Icon } from "@/components/display/icon";
import { ListRow } from "@/components/display/list-row";
import { useTheme } from "@/hooks/useTheme";
import { SkippedLine } from "./skipped-line";

const SKIPPED_AT_FIRST = 3;

interface Props {
  report: Import;
}

export function ImportReport({ report }: Props): ReactElement {
  const { t } = useTranslation(["activities", "tours"]);
  const { tones } = useTheme();
  const [showsAll, setShowsAll] = useState(false);
  const { file, status, imported, duplicates, skipped, skippedCount } = report;
  const counts = [
    status === "failed" && t("report.failed"),
    imported > 0 && t("report.imported", { count: imported }),
    duplicates > 0 && t("report.duplicates", { count: duplicates }),
    status === "done" && skippedCount > 0 && t("report.skipped", { count: skippedCount }),
  ].filter(Boolean);
  return (
    <ListRow
      icon={skippedCount > 0 ? <Icon name="alert-outline" color={tones.caution.text} /> : "check-circle-outline"}
      title={file ?? t("sources.title")}
      subtitle={counts.join(" · ") || t("report.nothing")}
    >
      {(showsAll ? skipped : skipped.slice(0, SKIPPED_AT_FIRST)).map((each, index) => (
        <SkippedLine key={index} skipped={each} namesFile={each.file !== (file ?? "")} />
      ))}
      {!showsAll && skipped.length > SKIPPED_AT_FIRST && (
        <Button kind="text" label={t("tours:showMore")} onPress={() => setShowsAll(true)} />
      )}
    </ListRow>
  );
}
