import { useAtom } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { widgetAtom } from "@/atoms/widget-atom";
import { Button } from "@/components/buttons/button";
import { Text } from "@/components/display/text";
import { ToggleRow } from "@/components/form/toggle-row";
import { Card } from "@/components/layout/card";
import { Screen } from "@/components/layout/screen";
import { Section } from "@/components/layout/section";
import { OriginRow } from "@/components/places/origin-row";
import { switchRowInList } from "@/components/saved-routes/visibility-switch";
import { Notice } from "@/components/status/notice";
import { useOrigin } from "@/hooks/places/useOrigin";
import { useServices } from "@/hooks/useServices";
import { useSnackbar } from "@/hooks/useSnackbar";
import { WidgetPreview } from "./widget-preview";

const PHONES = ["android", "ios"] as const;

export function WidgetScreen(): ReactElement {
  const { t } = useTranslation("widget");
  const { widget, location } = useServices();
  const snackbar = useSnackbar();
  const origin = useOrigin();
  const [wish, setWish] = useAtom(widgetAtom);

  async function turnOn(): Promise<void> {
    const point = origin?.waypoint ?? (await location.locate());
    if (point) setWish({ point: { lat: point.lat, lon: point.lon } });
    else snackbar.show(t("needsPlace"));
  }

  async function add(): Promise<void> {
    await turnOn();
    if (!(await widget?.pin?.())) snackbar.show(t("cannotAdd"));
  }

  return (
    <Screen
      title={t("title")}
      footer={
        widget?.pin && <Button label={t("add")} icon="plus" onPress={() => void add().catch(snackbar.showError)} />
      }
    >
      <Section title={t("preview")}>
        {origin && <WidgetPreview point={origin.waypoint} />}
        <Card rows>
          <OriginRow origin={origin} subtitle={t("hint")} />
          {widget && (
            <ToggleRow
              icon="widgets-outline"
              label={t("switch")}
              hint={t("switchHint")}
              value={wish !== null}
              onChange={(isOn) => (isOn ? void turnOn() : setWish(null))}
              style={switchRowInList}
            />
          )}
        </Card>
        <Text variant="bodySmall" muted>
          {t("follows")}
        </Text>
      </Section>
      <Section title={t("howTo")}>
        {!widget && <Notice tone="info" message={t("phoneOnly")} />}
        {PHONES.filter((phone) => !widget || phone === Platform.OS).map((phone) => (
          <Card key={phone}>
            <Text variant="titleSmall">{t(`steps.${phone}.title`)}</Text>
            <Text muted>{t(`steps.${phone}.text`)}</Text>
          </Card>
        ))}
      </Section>
    </Screen>
  );
}
