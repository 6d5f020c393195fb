import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyNotice } from "@/components/status/empty-notice";
import { HomePicker } from "./home-picker";

export function NoHome(): ReactElement {
  const { t } = useTranslation("transit");
  const [isPicking, setPicking] = useState(false);
  return (
    <>
      <EmptyNotice
        icon="home-map-marker"
        title={t("home.question")}
        message={t("home.why")}
        action={{ label: t("home.choose"), onPress: () => setPicking(true) }}
      />
      {isPicking && <HomePicker onClose={() => setPicking(false)} />}
    </>
  );
}
