import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";
import { Icon } from "@/components/display/icon";
import { SPACE } from "@/constants/layout";
import { useScreens } from "../hooks/useScreens";
import { CapButton } from "./cap-button";
import { Line } from "./line";
import { BOX, CAP, COLORS } from "./look";

const FADE = 8;

interface Props {
  /** One short word: the cap is narrow. */
  title: string;
  hasBack?: boolean;
  children: ReactNode;
}

/** Its content scrolls within the box, so the round edge cuts nothing off. */
export function Page({ title, hasBack = true, children }: Props): ReactElement {
  const { t } = useTranslation();
  const { back } = useScreens();
  return (
    <View style={styles.page}>
      <View style={styles.head}>
        <Line role="heading" variant="labelLarge" color={COLORS.primary} numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {title}
        </Line>
      </View>
      <View style={BOX}>
        <ScrollView tabIndex={0} persistentScrollbar contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        <Svg aria-hidden width={BOX.width} height={FADE} style={styles.fade}>
          <Defs>
            <LinearGradient id="fade" x2="0" y2="1">
              <Stop offset="0" stopColor={COLORS.background} stopOpacity={0} />
              <Stop offset="1" stopColor={COLORS.background} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill="url(#fade)" />
        </Svg>
      </View>
      {hasBack && (
        <CapButton label={t("back")} onPress={back}>
          <Icon name="arrow-left" size={20} />
        </CapButton>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: "center" },
  head: { width: 116, height: CAP, justifyContent: "flex-end", paddingBottom: SPACE.xs },
  content: { flexGrow: 1, justifyContent: "center", gap: SPACE.xs, paddingBottom: FADE },
  fade: { position: "absolute", bottom: -1, pointerEvents: "none" },
});
