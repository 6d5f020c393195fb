import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Text } from "@/components/display/text";
import { Row } from "@/components/layout/row";
import { CONTENT_MAX_WIDTH, SPACE } from "@/constants/layout";
import type { Sign } from "@/hooks/guidance/useSign";
import { useIsTextLarge } from "@/hooks/useFontScale";
import { SIGN_COLORS } from "./sign-colors";
import { SignSymbol } from "./sign-symbol";

const SYMBOL_SIZE = 84;
/** With large text on less, the turn after the next would push the figures out of view. It is still spoken. */
const HEIGHT_FOR_THEN = 700;

interface Props {
  sign: Sign;
}

export function SignPanel({ sign: { tone, symbol, distance, title, detail, then } }: Props): ReactElement {
  const { t } = useTranslation("guidance");
  const { top, left, right } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { height } = useWindowDimensions();
  const hasRoomForThen = !useIsTextLarge() || height >= HEIGHT_FOR_THEN;
  const colors = SIGN_COLORS[tone];
  const ink = { color: colors.text };
  const ground = { backgroundColor: colors.fill, paddingTop: top, paddingLeft: left, paddingRight: right };

  return (
    <View role="group" aria-label={t("sign.label")} style={ground}>
      {isFocused && top > 0 && <StatusBar style="light" />}
      <Row gap={SPACE.lg} style={[styles.content, styles.main]}>
        <SignSymbol symbol={symbol} size={SYMBOL_SIZE} color={colors.symbol} />
        <View style={styles.texts}>
          {distance ? (
            <Text {...ink} variant="displaySmall" style={styles.distance}>
              {distance}
            </Text>
          ) : null}
          <Text {...ink} role="heading" variant="headlineSmall">
            {title}
          </Text>
          {detail ? (
            <Text {...ink} variant="bodyLarge" numberOfLines={2}>
              {detail}
            </Text>
          ) : null}
        </View>
      </Row>
      {then && hasRoomForThen ? (
        <View style={styles.then}>
          <Text {...ink} variant="titleMedium" style={styles.content}>
            {then}
          </Text>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { alignSelf: "center", width: "100%", maxWidth: CONTENT_MAX_WIDTH, paddingHorizontal: SPACE.lg },
  main: { minHeight: 128, paddingVertical: SPACE.md },
  texts: { flex: 1 },
  distance: { fontSize: 44, lineHeight: 50, fontVariant: ["tabular-nums"] },
  then: { paddingVertical: SPACE.sm, backgroundColor: "rgba(0, 0, 0, 0.28)" },
});
