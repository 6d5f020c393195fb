import type { SunEvent, SunSpell } from "@gratweg/core/contract/panorama";
import type { Point } from "@gratweg/core/geo/point";
import { middayOf } from "@gratweg/core/time/day";
import { daylightAt } from "@gratweg/core/time/daylight";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/display/text";
import { useSunDay } from "@/hooks/discover/useSunDay";
import { useFormat } from "@/hooks/useFormat";
import { useTheme } from "@/hooks/useTheme";

const HEIGHT = 8;

interface Props {
  point: Point;
  /** Without them the flat horizon's times still show, since the phone works those out. */
  spells?: readonly SunSpell[];
}

/** The day from dawn to dusk, with its sunshine. */
export function DaylightBar({ point, spells }: Props): ReactElement {
  const { t } = useTranslation("discover");
  const { colors } = useTheme();
  const { clock } = useFormat();
  const { dawn, sunrise, sunset, dusk } = daylightAt(point, middayOf(useSunDay().day));
  const percentAt = ({ at }: SunEvent): number =>
    (100 * (Date.parse(at) - dawn.getTime())) / (dusk.getTime() - dawn.getTime());

  return (
    <>
      {spells && (
        <View style={[styles.day, { backgroundColor: colors.outlineVariant }]}>
          {spells.map(({ from, to }) => (
            <View
              key={from.at}
              style={[
                styles.day,
                styles.spell,
                { left: `${percentAt(from)}%`, right: `${100 - percentAt(to)}%`, backgroundColor: colors.accent },
              ]}
            />
          ))}
        </View>
      )}
      <Text variant="bodySmall" muted>
        {t("sun.flat", { sunrise: clock(sunrise), sunset: clock(sunset), dusk: clock(dusk) })}
        {spells?.some(({ from, to }) => !from.isCertain || !to.isCertain) && `\n${t("sun.uncertain")}`}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  day: { height: HEIGHT, borderRadius: HEIGHT / 2 },
  spell: { position: "absolute" },
});
