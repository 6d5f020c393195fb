import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyNotice } from "./empty-notice";

interface Props {
  onRetry: () => void;
}

export function CrashView({ onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyNotice
      icon="alert-circle-outline"
      title={t("errors.title")}
      message={t("errors.crash")}
      action={{ label: t("retry"), onPress: onRetry }}
    />
  );
}
