import type { Point } from "@gratweg/core/geo/point";
import { useLinkTo } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Tappable } from "@/components/buttons/tappable";
import { Text } from "@/components/display/text";
import { Row } from "@/components/layout/row";
import { QueryState } from "@/components/status/query-state";
import { FLOATING_SHADOW, RADIUS, SPACE } from "@/constants/layout";
import { BRAND } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import { useWidgetFace } from "@/hooks/widget/useWidgetFace";
import { APP_ORIGIN } from "@/utils/saved-routes/share-link";

const ROWS = 3;

interface Props {
  point: Point;
}

export function WidgetPreview({ point }: Props): ReactElement {
  const { colors, tones } = useTheme();
  const linkTo = useLinkTo();
  return (
    <QueryState query={useWidgetFace(point)} compact>
      {(face) => (
        <View style={styles.wallpaper}>
          <Tappable
            role="link"
            onPress={() => linkTo(face.url.replace(APP_ORIGIN, ""))}
            style={[styles.widget, { backgroundColor: colors.surface }]}
          >
            <View>
              <Text variant="titleMedium" numberOfLines={1}>
                {face.title}
              </Text>
              {face.warning ? (
                <Text variant="labelMedium" color={tones.caution.text}>
                  {face.warning}
                </Text>
              ) : null}
            </View>
            {face.message ? <Text muted>{face.message}</Text> : null}
            {face.rows.slice(0, ROWS).map((row) => (
              <Row key={row.line + row.headsign}>
                <Text
                  variant="labelLarge"
                  color={row.ink}
                  numberOfLines={1}
                  style={[styles.line, { backgroundColor: row.fill }]}
                >
                  {row.line}
                </Text>
                <View style={styles.direction}>
                  <Text numberOfLines={1}>{row.headsign}</Text>
                  <Text
                    variant="bodySmall"
                    color={row.isLast ? tones.caution.text : colors.onSurfaceVariant}
                    numberOfLines={1}
                  >
                    {row.note}
                  </Text>
                </View>
                <View style={styles.time}>
                  <Text variant="titleSmall" color={colors.primary}>
                    {row.wait}
                  </Text>
                  <Text variant="bodySmall">{row.clock}</Text>
                </View>
              </Row>
            ))}
            {face.footer ? (
              <Text variant="bodySmall" muted>
                {face.footer}
              </Text>
            ) : null}
          </Tappable>
        </View>
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({
  wallpaper: { padding: SPACE.lg, borderRadius: RADIUS, backgroundColor: BRAND.spruce },
  widget: { padding: SPACE.md, gap: SPACE.sm, borderRadius: 2 * RADIUS, boxShadow: FLOATING_SHADOW },
  line: { width: 44, padding: 2, borderRadius: RADIUS / 2, textAlign: "center" },
  direction: { flex: 1 },
  time: { alignItems: "flex-end" },
});
