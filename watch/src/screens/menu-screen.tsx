import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { tourHeadAtom } from "@/atoms/guidance/tour-atom";
import { useScreens } from "../hooks/useScreens";
import { Page } from "../kit/page";
import { Pill } from "../kit/pill";
import { Uploads } from "./uploads";

export function MenuScreen(): ReactElement {
  const { t } = useTranslation(["watch", "guidance", "conditions"]);
  const { open } = useScreens();
  const isUnderWay = useAtomValue(tourHeadAtom) !== null;
  return (
    <Page title={t("menu.title")}>
      <Uploads />
      <Pill icon="map-marker-path" label={t("menu.routes")} onPress={() => open({ name: "routes" })} />
      <Pill icon="bus-clock" label={t("menu.transit")} onPress={() => open({ name: "transit" })} />
      <Pill icon="weather-partly-cloudy" label={t("conditions:weather")} onPress={() => open({ name: "weather" })} />
      {isUnderWay ? (
        <Pill icon="clock-outline" label={t("face.title")} onPress={() => open({ name: "face" })} />
      ) : (
        <>
          <Pill
            icon="record-circle-outline"
            label={t("guidance:record.title")}
            onPress={() => open({ name: "record" })}
          />
          <Pill icon="account-outline" label={t("menu.account")} onPress={() => open({ name: "account" })} />
        </>
      )}
    </Page>
  );
}
