import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "./empty-state";

interface Props {
  onRetry: () => void;
}

export function CrashView({ onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t("errors.title")}
      message={t("errors.crash")}
      action={{ label: t("retry"), onPress: onRetry }}
    />
  );
}
