import { runsOf } from "@gratweg/core/conditions/even-points";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/display/icon";
import { Text } from "@/components/display/text";
import { FloatingCard } from "@/components/map/floating-card";
import { MapMarker } from "@/components/map/map-marker";
import type { PlanProps } from "@/components/routes/planner/plan-props";
import { useConditionWords } from "@/hooks/conditions/useConditionWords";
import { useRouteOutlook } from "@/hooks/conditions/useRouteOutlook";
import { useFormat } from "@/hooks/useFormat";
import { useTheme } from "@/hooks/useTheme";
import { lookOf } from "./hazard-look";

/** Changes within the same part of the route share a flag, so that flags do not bury one another. */
const ROUTE_PARTS = 12;

export function ChangeMarkers({ plan, timeline }: PlanProps): ReactElement[] {
  const { colors, tones } = useTheme();
  const format = useFormat();
  const words = useConditionWords();
  const changes = useRouteOutlook(plan, timeline).data?.weather.changes.filter(({ spot }) => spot.atM > 0) ?? [];
  const partM = timeline.distancesM[timeline.distancesM.length - 1]! / ROUTE_PARTS;

  return runsOf(changes, ({ spot }) => Math.floor(spot.atM / partM)).map(({ first, last }) => {
    const group = changes.slice(first, last + 1);
    const { spot, time } = changes[first]!;
    return (
      <MapMarker key={first} point={spot} anchor="bottom">
        <View
          accessible
          role="note"
          aria-label={[format.clock(time), ...group.map(words.change)].join(", ")}
          style={styles.marker}
        >
          <FloatingCard style={styles.flag}>
            {group.map(lookOf).map(({ icon, tone }, index) => (
              <Icon key={index} name={icon} size={16} color={tones[tone].text} />
            ))}
            <Text variant="labelSmall" allowFontScaling={false}>
              {format.clock(time)}
            </Text>
          </FloatingCard>
          <View style={[styles.pole, { backgroundColor: colors.onSurface }]} />
        </View>
      </MapMarker>
    );
  });
}

const styles = StyleSheet.create({
  marker: { alignItems: "center" },
  flag: { flexDirection: "row", alignItems: "center", gap: 2, paddingHorizontal: 5, paddingVertical: 3 },
  pole: { width: 2, height: 12 },
});
