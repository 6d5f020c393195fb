import { daylightAt } from "@gratweg/core/time/daylight";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon, type IconName } from "@/components/display/icon";
import { Row } from "@/components/layout/row";
import { SPACE } from "@/constants/layout";
import { useFormat } from "@/hooks/useFormat";
import { useNow } from "@/hooks/useNow";
import { useHeight } from "../../hooks/useHeight";
import { useHere } from "../../hooks/useHere";
import { useScreens } from "../../hooks/useScreens";
import { CapButton } from "../../kit/cap-button";
import { Line } from "../../kit/line";
import { COLORS } from "../../kit/look";
import { Ring } from "../../kit/ring";
import { FaceDeparture } from "./face-departure";

/** The ring is the daylight that is left. */
export function FaceScreen(): ReactElement {
  const { t } = useTranslation("watch");
  const format = useFormat();
  const now = useNow();
  const { open } = useScreens();
  const { position } = useHere();
  const height = useHeight(position);
  const day = position && daylightAt(position, now);
  const lightLeft =
    day && day.sunrise < now && now < day.sunset ? (+day.sunset - +now) / (+day.sunset - +day.sunrise) : 0;
  return (
    <View style={styles.face}>
      <Ring share={lightLeft} color={COLORS.accent} />
      <Line variant="labelMedium" muted allowFontScaling={false}>
        {format.day(now)}
      </Line>
      <Line role="heading" variant="displaySmall" allowFontScaling={false} style={styles.time}>
        {format.clock(now)}
      </Line>
      <Row gap={SPACE.md}>
        <Fact icon="weather-sunset-down" label={t("face.sunset")} value={day && format.clock(day.sunset)} />
        <Fact icon="image-filter-hdr" label={t("face.height")} value={height} />
      </Row>
      <FaceDeparture position={position} />
      <CapButton label={t("menu.title")} onPress={() => open({ name: "menu" })}>
        <Icon name="menu" size={20} color={COLORS.primary} />
      </CapButton>
    </View>
  );
}

function Fact({ icon, label, value }: { icon: IconName; label: string; value: string | null }): ReactElement {
  return (
    <Row role="group" aria-label={label} gap={SPACE.xs}>
      <Icon name={icon} size={17} color={COLORS.accent} />
      <Line variant="titleSmall" allowFontScaling={false}>
        {value ?? "–"}
      </Line>
    </Row>
  );
}

const styles = StyleSheet.create({
  face: { flex: 1, alignItems: "center", paddingTop: 22 },
  time: { fontSize: 50, lineHeight: 54, letterSpacing: -2 },
});
