import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Line } from "./line";
import { Page } from "./page";
import { Pill } from "./pill";

export function CrashPage({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Page title="Gratweg" hasBack={false}>
      <Line role="alert">{t("errors.crash")}</Line>
      <Pill kind="primary" label={t("retry")} onPress={onRetry} />
    </Page>
  );
}
