import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ListRow } from "@/components/display/list-row";
import { usePreferences } from "@/hooks/usePreferences";
import { HomePicker } from "./home-picker";

interface Props {
  /** In place of the home's name. */
  title?: string;
  subtitle?: string;
  action?: ReactNode;
}

export function HomeRow({ title, ...row }: Props): ReactElement {
  const { t } = useTranslation("transit");
  const { home } = usePreferences();
  const [isPicking, setPicking] = useState(false);
  return (
    <>
      <ListRow
        {...row}
        icon="home-map-marker"
        title={title ?? home?.name ?? t("home.choose")}
        onPress={() => setPicking(true)}
      />
      {isPicking && <HomePicker onClose={() => setPicking(false)} />}
    </>
  );
}
