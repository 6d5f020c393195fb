import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { RecordButton } from "@/components/guidance/start/record-button";
import { EmptyNotice } from "@/components/status/empty-notice";

interface Props {
  /** Given while a filter hides the activities. */
  onClearFilter?: () => void;
}

export function NoActivities({ onClearFilter }: Props): ReactElement {
  const { t } = useTranslation("activities");
  const navigation = useNavigation();
  if (onClearFilter) {
    return (
      <EmptyNotice
        icon="magnify"
        title={t("feed.noMatch")}
        message={t("feed.noMatchHint")}
        action={{ label: t("feed.showAll"), onPress: onClearFilter }}
      />
    );
  }
  return (
    <EmptyNotice
      icon="shoe-print"
      title={t("feed.empty")}
      message={t("feed.emptyHint")}
      action={{ label: t("import.title"), onPress: () => navigation.navigate("Import") }}
    >
      <RecordButton kind="secondary" />
    </EmptyNotice>
  );
}
