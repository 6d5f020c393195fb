import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/components/buttons/icon-button";
import { Card } from "@/components/layout/card";
import { Section } from "@/components/layout/section";
import { useChangePreferences, usePreferences } from "@/hooks/usePreferences";
import { HomeRow } from "./home-row";

export function HomeSettings(): ReactElement {
  const { t } = useTranslation("transit");
  const { home } = usePreferences();
  const change = useChangePreferences();
  const forget = home && <IconButton icon="close" label={t("home.forget")} onPress={() => change({ home: null })} />;
  return (
    <Section title={t("home.title")}>
      <Card rows>
        <HomeRow subtitle={t("home.hint")} action={forget} />
      </Card>
    </Section>
  );
}
