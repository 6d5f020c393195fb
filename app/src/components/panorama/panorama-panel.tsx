import type { Peak } from "@gratweg/core/contract/panorama";
import type { Point } from "@gratweg/core/geo/point";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StepRow } from "@/components/discover/step-row";
import { SunDayRow } from "@/components/discover/sun/sun-day-row";
import { Row } from "@/components/layout/row";
import { useSunTimes } from "@/hooks/discover/useSunTimes";
import { useFormat } from "@/hooks/useFormat";
import { useTheme } from "@/hooks/useTheme";
import { compassPoint } from "@/utils/panorama/compass";
import { nearestPeak } from "@/utils/panorama/labels";
import { sunClock } from "@/utils/panorama/sun-clock";

interface Props {
  point: Point;
  peaks: readonly Peak[];
  headingDeg: number;
  onTurn: (azimuthDeg: number) => void;
}

/** Steps through every summit in sight, also those whose label found no room, and through the sun's days. */
export function PanoramaPanel({ point, peaks, headingDeg, onTurn }: Props): ReactElement {
  const { t } = useTranslation(["panorama", "discover"]);
  const navigation = useNavigation();
  const format = useFormat();
  const { colors } = useTheme();
  const paddingBottom = useSafeAreaInsets().bottom;
  const spells = useSunTimes(point).data;
  const peak = nearestPeak(peaks, headingDeg);
  const part = [styles.part, { borderColor: colors.outlineVariant }];
  const sunshine = spells?.[0]
    ? t("sunFromTo", { from: sunClock(format, spells[0].from), to: sunClock(format, spells[spells.length - 1]!.to) })
    : t(spells ? "discover:sun.none" : "sunPath");

  return (
    <Row wrap gap={0} style={{ backgroundColor: colors.surface, paddingBottom }}>
      <View style={part}>
        <StepRow
          title={peak?.name ?? t("noPeaks")}
          subtitle={
            peak &&
            [
              format.height(peak.ele),
              format.distance(peak.distanceM),
              t(`compass.${compassPoint(peak.azimuthDeg)}`),
            ].join(" · ")
          }
          onPress={peak && (() => navigation.navigate("Place", { id: peak.id }))}
          previous={{ label: t("previous"), disabled: !peak }}
          next={{ label: t("next"), disabled: !peak }}
          onStep={(side) => onTurn(nearestPeak(peaks, headingDeg, side)!.azimuthDeg)}
        />
      </View>
      <View style={part}>
        <SunDayRow subtitle={sunshine} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({ part: { flexGrow: 1, flexBasis: 280, maxWidth: "100%", borderTopWidth: 1 } });
